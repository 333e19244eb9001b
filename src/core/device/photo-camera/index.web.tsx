import { useEffect, useState } from "react";
import { StreamView } from "@/core/device/camera/stream-view.web";
import { useCameraStream } from "@/core/device/camera/use-camera-stream.web";
import { jpegOf } from "@/core/device/photo-decoder/jpeg-of.web";
import type { PhotoCameraProps } from "./contract";

/** A phone sensor's own 4:3 shape, to which the assumed lens refers. */
const WANTED = { facingMode: "environment", width: 2048, height: 1536 };

export function PhotoCamera({ onState }: PhotoCameraProps) {
  const camera = useCameraStream(WANTED);
  const [video, setVideo] = useState<HTMLVideoElement | null>(null);

  useEffect(() => {
    if (camera.kind === "unavailable") onState(camera);
    const ready = () => {
      if (!video || camera.kind !== "open") return;
      const { facingMode } = camera.stream.getVideoTracks()[0].getSettings();
      onState({
        kind: "ready",
        isBackCamera: facingMode === "environment",
        shoot(onExposure) {
          onExposure();
          const { videoWidth: width, videoHeight: height } = video;
          return jpegOf(video, { width, height });
        },
      });
    };
    const firstFrame = video?.requestVideoFrameCallback(ready);
    return () => {
      if (firstFrame) video?.cancelVideoFrameCallback(firstFrame);
      onState({ kind: "opening" });
    };
  }, [camera, video, onState]);

  return camera.kind === "open" ? (
    <StreamView stream={camera.stream} onElement={setVideo} />
  ) : null;
}
