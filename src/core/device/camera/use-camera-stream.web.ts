import { useEffect, useState } from "react";
import type { CameraFault } from "./contract";

export type CameraStream =
  | { readonly kind: "opening" }
  | { readonly kind: "open"; readonly stream: MediaStream }
  | { readonly kind: "unavailable"; readonly fault: CameraFault };

const FAULTS: Partial<Record<string, CameraFault>> = {
  NotAllowedError: "denied",
  NotFoundError: "missing",
  OverconstrainedError: "missing",
  NotReadableError: "busy",
};

const OPENING = { kind: "opening" } as const;

export const stopTracks = (stream: MediaStream | null) =>
  stream?.getTracks().forEach((track) => track.stop());

/** Holds the camera open while mounted. `wanted` must keep its identity. */
export function useCameraStream(wanted: MediaTrackConstraints): CameraStream {
  const [state, setState] = useState<CameraStream>(OPENING);

  useEffect(() => {
    let mounted = true;
    const report = (next: CameraStream) => mounted && setState(next);
    const fail = (fault: CameraFault = "failed") =>
      report({ kind: "unavailable", fault });

    // Left to itself, Chromium crops a frame to the shape that was asked for.
    const video = { ...wanted, resizeMode: "none" };
    const opening = navigator.mediaDevices.getUserMedia({ video }).then(
      (stream) => {
        const [track] = stream.getVideoTracks();
        track.onended = () => fail();
        track.onmute = () => fail("busy");
        track.onunmute = () => report({ kind: "open", stream });
        report({ kind: "open", stream });
        return stream;
      },
      (error: Error) => {
        fail(FAULTS[error.name]);
        return null;
      },
    );
    return () => {
      mounted = false;
      setState(OPENING);
      void opening.then(stopTracks);
    };
  }, [wanted]);

  return state;
}
