// Reports a monitored camera's status as the contract's `CameraState`.
import { useEffect } from "react";
import type { CameraMonitor } from "./camera-monitor";
import type { CameraState, Recorder } from "./contract";

/**
 * A change is reported at once, not after a render, so that a closed camera is
 * never taken for a live one. Every argument must keep its identity.
 */
export function useReportCameraState(
  monitor: CameraMonitor,
  recorder: Recorder | null,
  retry: () => void,
  onState: (state: CameraState) => void,
): void {
  useEffect(() => {
    function report() {
      const status = monitor.status.getState();
      if (status === "off" || status === "starting") onState({ kind: status });
      else if (status === "live") {
        onState({
          kind: "live",
          recorder: recorder && monitor.interruptWhenLost(recorder),
        });
      } else onState({ kind: "unavailable", fault: status, retry });
    }
    report();
    return monitor.status.subscribe(report);
  }, [monitor, recorder, retry, onState]);
  useEffect(() => () => onState({ kind: "off" }), [onState]);
}
