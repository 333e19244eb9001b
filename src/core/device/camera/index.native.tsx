import { useEffect, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import {
  Camera,
  CommonDynamicRanges,
  type Constraint,
  type InterruptionReason,
} from "react-native-vision-camera";
import { usePoseOutput } from "@/core/device/pose-feed/frame-output.native";
import type { PoseFeed } from "@/core/device/pose-feed/pose-feed";
import type { CameraFault, LiveCameraProps } from "./contract";
import { usePhoneRecorder } from "./use-phone-recorder.native";
import { VIDEO_FPS } from "./video-format";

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

export function LiveCamera({ facing, feed, onState }: LiveCameraProps) {
  const { output: videoOutput, sound, controls } = usePhoneRecorder();
  const [canRecord, setCanRecord] = useState(true);
  const [status, setStatus] = useState<"starting" | "live" | CameraFault>(
    "starting",
  );

  const watchedFeed = useMemo(
    (): PoseFeed => ({
      ...feed,
      onSample(sample) {
        controls.onFrame();
        feed.onSample(sample);
      },
    }),
    [feed, controls],
  );
  const frameOutput = usePoseOutput(watchedFeed);
  const outputs = useMemo(
    () => (canRecord ? [frameOutput, videoOutput] : [frameOutput]),
    [canRecord, frameOutput, videoOutput],
  );

  useEffect(() => {
    if (status === "live") {
      onState({ kind: "live", recorder: canRecord ? controls.recorder : null });
    } else if (status !== "starting") {
      onState({ kind: "unavailable", fault: status });
    }
    return () => onState({ kind: "off" });
  }, [status, canRecord, controls, onState]);

  function onConfigured() {
    controls.onConfigured();
    // A session that refused the microphone is whole again without it.
    if (status === "failed") setStatus("live");
  }

  function onError() {
    controls.interrupt();
    // Some phones cannot run preview, frames and video together.
    if (status === "starting" && canRecord) setCanRecord(false);
    else setStatus("failed");
  }

  function onInterruptionStarted(reason: InterruptionReason) {
    controls.interrupt();
    // Losing the microphone ends the take, and the picture goes on without it.
    const microphoneOnly =
      sound && reason === "audio-device-in-use-by-another-client";
    if (!microphoneOnly) setStatus("busy");
  }

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      // Android's preview may be 4:3 beside 16:9 frames. Cropped to the frames'
      // shape, it shows the same scene.
      resizeMode="cover"
      // Unlike the default surface, this one can be clipped and drawn over.
      implementationMode="compatible"
      isActive
      device={facing}
      outputs={outputs}
      constraints={CONSTRAINTS}
      orientationSource="interface"
      mirrorMode={facing === "front" ? "on" : "off"}
      allowBackgroundAudioPlayback
      onConfigured={onConfigured}
      onStarted={() => setStatus("live")}
      onError={onError}
      onInterruptionStarted={onInterruptionStarted}
      onInterruptionEnded={() => setStatus("live")}
    />
  );
}
