import { useEffect, useState } from "react";
import { useVideoFeed } from "@/core/device/pose-feed/video-feed.web";
import type { Facing, LiveCameraProps } from "./contract";
import { recorderFor } from "./recorder.web";
import { StreamView } from "./stream-view.web";
import { useCameraStream } from "./use-camera-stream.web";
import { VIDEO_FPS, VIDEO_SIZE } from "./video-format";

const WANTED = {
  front: { ...VIDEO_SIZE, frameRate: VIDEO_FPS, facingMode: "user" },
  back: { ...VIDEO_SIZE, frameRate: VIDEO_FPS, facingMode: "environment" },
};

export const previewIsFlipped = (facing: Facing) => facing === "front";

export function LiveCamera({ facing, feed, onState }: LiveCameraProps) {
  const camera = useCameraStream(WANTED[facing]);
  const [video, setVideo] = useState<HTMLVideoElement | null>(null);
  useVideoFeed(video, feed);

  useEffect(() => {
    if (camera.kind === "unavailable") onState(camera);
    if (camera.kind === "open") {
      onState({ kind: "live", recorder: recorderFor(camera.stream) });
    }
    return () => onState({ kind: "off" });
  }, [camera, onState]);

  return camera.kind === "open" ? (
    <StreamView
      stream={camera.stream}
      flipped={previewIsFlipped(facing)}
      onElement={setVideo}
    />
  ) : null;
}
