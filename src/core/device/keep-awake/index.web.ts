import { useEffect } from "react";

export function useKeepAwake(active: boolean): void {
  useEffect(() => {
    if (!active) return undefined;
    // A browser may refuse, as on a low battery; measuring goes on regardless.
    const lock = navigator.wakeLock.request("screen").catch(() => null);
    return () => void lock.then((held) => held?.release());
  }, [active]);
}
