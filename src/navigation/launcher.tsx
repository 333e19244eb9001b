import { useEffect, useState } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { onAppReturn } from "@/core/device/app-state";
import { retryWrites } from "@/core/records/storage";
import { followDeviceLanguage } from "@/i18n/i18n";
import { expireCopies, launch } from "./launch";
import { RootStack } from "./root-stack";

/** Shows the screens once what is stored has been read and put in order. */
export function Launcher() {
  const [ready, setReady] = useState(false);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    // The process can outlive the screens, with changes that a full disk refused.
    retryWrites()
      .then(() => launch(() => setReady(true)))
      .catch(showBoundary);
  }, [showBoundary]);
  useEffect(() => onAppReturn(followDeviceLanguage), []);
  useEffect(() => onAppReturn(() => void expireCopies()), []);
  return ready ? <RootStack /> : null;
}
