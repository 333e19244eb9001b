// The measuring camera in a browser: a getUserMedia stream in a video element.
import { useEffect, useMemo } from "react";
import { useVideoFeed } from "@/core/device/pose-feed/video-feed.web";
import type { Facing, LiveCameraProps } from "./contract";
import { recorderFor } from "./recorder.web";
import { StreamView } from "./stream-view.web";
import { useReportCameraState } from "./use-report-camera-state";
import { useCameraStream } from "./use-camera-stream.web";
import { VIDEO_FPS, VIDEO_SIZE } from "./video-format";

const CONSTRAINTS = {
  front: { ...VIDEO_SIZE, frameRate: VIDEO_FPS, facingMode: "user" },
  back: { ...VIDEO_SIZE, frameRate: VIDEO_FPS, facingMode: "environment" },
};

export const previewIsFlipped = (facing: Facing) => facing === "front";

export function LiveCamera({ active, facing, feed, onState }: LiveCameraProps) {
  const { monitor, stream, video, setVideo, retry } = useCameraStream(
    active ? CONSTRAINTS[facing] : null,
  );
  const recorder = useMemo(() => stream && recorderFor(stream), [stream]);
  useVideoFeed(video, feed);
  useReportCameraState(monitor, recorder, retry, onState);

  // An MP4 has one frame size: whatever follows a change would not decode.
  useEffect(() => {
    const onResize = () => monitor.interruptRecording();
    video?.addEventListener("resize", onResize);
    return () => video?.removeEventListener("resize", onResize);
  }, [video, monitor]);

  return (
    stream && (
      <StreamView
        stream={stream}
        flipped={previewIsFlipped(facing)}
        onElement={setVideo}
      />
    )
  );
}
