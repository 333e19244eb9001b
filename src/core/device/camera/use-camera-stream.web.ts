// Opens a browser camera with getUserMedia, and feeds its events and frames to
// a `CameraMonitor`.
import { useEffect, useState } from "react";
import { CameraMonitor } from "./camera-monitor";
import type { CameraFault } from "./contract";

const FAULTS: Partial<Record<string, CameraFault>> = {
  NotAllowedError: "denied",
  NotFoundError: "missing",
  OverconstrainedError: "missing",
  NotReadableError: "busy",
};

export const stopTracks = (stream: MediaStream | null) =>
  stream?.getTracks().forEach((track) => track.stop());

async function openStream(
  constraints: MediaTrackConstraints,
  monitor: CameraMonitor,
  closed: AbortSignal,
): Promise<MediaStream | null> {
  try {
    // Left to itself, Chromium crops a frame to the shape that was asked for.
    const video = { ...constraints, resizeMode: "none" };
    const stream = await navigator.mediaDevices.getUserMedia({ video });
    const [track] = stream.getVideoTracks();
    const on = (event: string, listener: () => void) =>
      track.addEventListener(event, listener, { signal: closed });
    on("ended", () => monitor.fail("failed", "The camera's track ended"));
    on("mute", () => monitor.fail("busy", "The camera's track was muted"));
    on("unmute", () => monitor.start());
    return stream;
  } catch (error) {
    const fault = FAULTS[(error as Error).name] ?? "failed";
    if (!closed.aborted) monitor.fail(fault, error);
    return null;
  }
}

/**
 * Holds the camera open while `constraints`, which must keep its identity, is given.
 * Show `stream` in a `StreamView` that reports its element to `setVideo`.
 */
export function useCameraStream(constraints: MediaTrackConstraints | null) {
  const [monitor] = useState(() => new CameraMonitor());
  const [stream, setStream] = useState<MediaStream | null>(null);
  const [video, setVideo] = useState<HTMLVideoElement | null>(null);
  const [attempt, setAttempt] = useState(0);
  const [retry] = useState(() => () => setAttempt((count) => count + 1));

  useEffect(() => {
    if (!constraints) return undefined;
    const closing = new AbortController();
    monitor.start();
    const opening = openStream(constraints, monitor, closing.signal);
    void opening.then((opened) => closing.signal.aborted || setStream(opened));
    return () => {
      closing.abort();
      monitor.stop();
      setStream(null);
      void opening.then(stopTracks);
    };
  }, [constraints, attempt, monitor]);

  useEffect(() => {
    if (!video) return undefined;
    let request = video.requestVideoFrameCallback(function onFrame() {
      monitor.onFrame();
      request = video.requestVideoFrameCallback(onFrame);
    });
    return () => video.cancelVideoFrameCallback(request);
  }, [video, monitor]);

  return { monitor, stream, video, setVideo, retry };
}
