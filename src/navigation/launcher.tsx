import { useEffect, useState } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { onAppReturn } from "@/core/device/app-state";
import { prepareSkiaPainter } from "@/core/overlay/paint-skia";
import { openRecords, sweepStrayFiles } from "@/core/records/all-records";
import { sweepShareCopies } from "@/core/sharing/share-copies";
import { recoverTakes } from "@/features/measure/takes/finish-take";
import { followDeviceLanguage } from "@/i18n/i18n";
import { RootStack } from "./root-stack";

async function launch(): Promise<void> {
  await Promise.all([openRecords(), prepareSkiaPainter()]);
  await recoverTakes();
  // A sweep that fails is tried again at the next launch.
  await Promise.allSettled([sweepStrayFiles(), sweepShareCopies()]);
}

/** Shows the screens once what is stored has been read and put in order. */
export function Launcher() {
  const [ready, setReady] = useState(false);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    launch().then(() => setReady(true), showBoundary);
  }, [showBoundary]);
  useEffect(() => onAppReturn(followDeviceLanguage), []);
  return ready ? <RootStack /> : null;
}
