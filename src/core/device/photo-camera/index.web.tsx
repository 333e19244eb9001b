// The protractor's camera in a browser. A photo is the video's current frame.
import { useEffect } from "react";
import { useStore } from "zustand";
import { StreamView } from "@/core/device/camera/stream-view.web";
import { useCameraStream } from "@/core/device/camera/use-camera-stream.web";
import { encodeJpeg } from "@/core/device/photo-decoder/encode-jpeg.web";
import type { PhotoCameraProps } from "./contract";

/** A phone sensor's own 4:3 shape, to which the assumed lens refers. */
const CONSTRAINTS = { facingMode: "environment", width: 2048, height: 1536 };

export function PhotoCamera({ onState }: PhotoCameraProps) {
  const { monitor, stream, video, setVideo } = useCameraStream(CONSTRAINTS);
  const status = useStore(monitor.status);

  useEffect(() => {
    if (status === "off" || status === "starting") return undefined;
    if (status !== "live") onState({ kind: "unavailable", fault: status });
    else if (stream && video) {
      const { facingMode } = stream.getVideoTracks()[0].getSettings();
      onState({
        kind: "ready",
        isBackCamera: facingMode === "environment",
        shoot(onExposure) {
          onExposure();
          const { videoWidth: width, videoHeight: height } = video;
          return encodeJpeg(video, { width, height });
        },
      });
    }
    return () => onState({ kind: "opening" });
  }, [status, stream, video, onState]);

  return stream && <StreamView stream={stream} onElement={setVideo} />;
}
