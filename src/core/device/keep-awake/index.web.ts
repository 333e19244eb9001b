// Keeps the screen on with the Screen Wake Lock API.
import { useEffect } from "react";
import { logError } from "@/core/log/error-log";
import type * as contract from "./contract";

export const useKeepAwake: typeof contract.useKeepAwake = (active) => {
  useEffect(() => {
    if (!active) return undefined;
    // A browser may refuse, as on a low battery; measuring goes on regardless.
    const lock = navigator.wakeLock
      .request("screen")
      .catch((error: unknown) => logError("screen.keepAwake", error));
    return () => void lock.then((held) => held?.release());
  }, [active]);
};
