// Reports a monitored camera's status as the contract's `CameraState`.
import { useEffect } from "react";
import { useStore } from "zustand";
import type { CameraMonitor } from "./camera-monitor";
import type { CameraState } from "./contract";
import type { InterruptibleRecorder } from "./recorder";

/** Every argument must keep its identity. */
export function useReportCameraState(
  monitor: CameraMonitor,
  recorder: InterruptibleRecorder | null,
  retry: () => void,
  onState: (state: CameraState) => void,
): void {
  const status = useStore(monitor.status);
  useEffect(() => {
    if (status === "off" || status === "starting") onState({ kind: status });
    else if (status === "live") {
      onState({
        kind: "live",
        recorder: recorder && monitor.interruptWhenLost(recorder),
      });
    } else onState({ kind: "unavailable", fault: status, retry });
  }, [status, monitor, recorder, retry, onState]);
  useEffect(() => () => onState({ kind: "off" }), [onState]);
}
