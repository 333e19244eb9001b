import { useEffect, useState } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { onAppReturn } from "@/core/device/app-state";
import { followDeviceLanguage } from "@/i18n/i18n";
import { expireCopies, launch } from "./launch";
import { RootStack } from "./root-stack";

/** Shows the screens once what is stored has been read and put in order. */
export function Launcher() {
  const [ready, setReady] = useState(false);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    launch(() => setReady(true)).catch(showBoundary);
  }, [showBoundary]);
  useEffect(() => onAppReturn(followDeviceLanguage), []);
  useEffect(() => onAppReturn(() => void expireCopies()), []);
  return ready ? <RootStack /> : null;
}
