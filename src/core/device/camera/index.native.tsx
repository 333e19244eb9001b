// The measuring camera on a phone: one VisionCamera session for the app's life,
// with a frame output for the pose pipeline and a video output for recording.
import { useDeferredValue, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import {
  Camera,
  CommonDynamicRanges,
  type Constraint,
  useVideoOutput,
} from "react-native-vision-camera";
import { useStore } from "zustand";
import { usePoseOutput } from "@/core/device/pose-feed/frame-output.native";
import { VIDEO_BITS_PER_SECOND } from "@/core/video-file/bit-rate";
import type { LiveCameraProps } from "./contract";
import { CameraLifecycle } from "./camera-lifecycle.native";
import { useReportCameraState } from "./use-report-camera-state";
import { useInterfaceOrientationSource } from "./use-interface-orientation.native";
import { VIDEO_FPS, VIDEO_SIZE } from "./video-format";

// Stabilising crops and delays one stream against the others, which would pull
// the lines off the legs.
const CONSTRAINTS: Constraint[] = [
  { videoStabilizationMode: "off" },
  { previewStabilizationMode: "off" },
  { videoDynamicRange: CommonDynamicRanges.ANY_SDR },
  { fps: VIDEO_FPS },
];

/** The front camera mirrors its preview, frames and recording alike. */
export const previewIsFlipped = () => false;

export function LiveCamera({ active, facing, feed, onState }: LiveCameraProps) {
  const [lifecycle] = useState(() => new CameraLifecycle());
  const { mounts, restarts, withVideo, withSound } = useStore(lifecycle.config);
  const orientationSource = useInterfaceOrientationSource();
  const frameOutput = usePoseOutput(feed, lifecycle.onFrame, facing);
  const videoOutput = useVideoOutput({
    targetResolution: VIDEO_SIZE,
    targetBitRate: VIDEO_BITS_PER_SECOND,
    enableAudio: withSound,
  });

  // The library starts a session only when `isActive` changes, so a restart
  // turns it off for the one render in which the deferred value lags. A flip
  // restarts too, as the other camera's fault may have stopped the session.
  const run = `${facing} ${restarts}`;
  const running = useDeferredValue(run) === run && active;
  // It binds the camera again only when the outputs change, and on Android any
  // other camera unbinds this one. So a stopped session gives its outputs up.
  const outputs = !running
    ? []
    : withVideo
      ? [frameOutput, videoOutput]
      : [frameOutput];

  useEffect(
    () => (active ? lifecycle.open() : undefined),
    [lifecycle, active, facing],
  );
  useReportCameraState(
    lifecycle.monitor,
    withVideo ? lifecycle.recorder : null,
    lifecycle.retry,
    onState,
  );

  return (
    <Camera
      key={mounts}
      style={StyleSheet.absoluteFill}
      // Android's preview may be 4:3 beside 16:9 frames. Cropped to the frames'
      // shape, it shows the same scene.
      resizeMode="cover"
      // Unlike the default surface, this one can be clipped and drawn over.
      implementationMode="compatible"
      isActive={running}
      device={facing}
      outputs={outputs}
      constraints={CONSTRAINTS}
      // A stopped camera need not follow the screen, and reads it anew on return.
      orientationSource={running ? orientationSource : "custom"}
      mirrorMode={facing === "front" ? "on" : "off"}
      allowBackgroundAudioPlayback
      onConfigured={() => running && lifecycle.onConfigured(videoOutput)}
      onError={lifecycle.onError}
      onInterruptionStarted={lifecycle.onInterruptionStarted}
      onInterruptionEnded={lifecycle.onInterruptionEnded}
    />
  );
}
