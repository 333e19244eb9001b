import { useEffect, useMemo, useState } from "react";
import { Platform } from "react-native";
import {
  useVideoOutput,
  type CameraVideoOutput,
} from "react-native-vision-camera";
import { createStore } from "zustand";
import { until } from "@/core/device/waiting";
import type { Recorder } from "./contract";
import { recordFrom, type PhoneRecording } from "./recorder.native";
import { VIDEO_BITS_PER_SECOND, VIDEO_SIZE } from "./video-format";

const READY_WITHIN_MS = 8000;

interface Wiring {
  readonly output: CameraVideoOutput | null;
  readonly sound: boolean;
  readonly stage: "changing" | "configured" | "flowing";
  readonly recording: PhoneRecording | null;
}

/**
 * Sound belongs to the camera's output, not to a take. It is switched on for
 * each take and off after it, so that measuring alone never opens the microphone
 * or stops the dancer's music. Each switch rebuilds the output, so a take waits
 * until frames flow again.
 */
export function usePhoneRecorder() {
  const [sound, setSound] = useState(false);
  const output = useVideoOutput({
    targetResolution: VIDEO_SIZE,
    targetBitRate: VIDEO_BITS_PER_SECOND,
    enableAudio: sound,
  });
  const [wiring] = useState(() =>
    createStore<Wiring>(() => ({
      output: null,
      sound,
      stage: "changing",
      recording: null,
    })),
  );
  useEffect(() => {
    wiring.setState({ output, sound, stage: "changing" });
  }, [wiring, output, sound]);

  const controls = useMemo(() => {
    const recorder: Recorder = {
      // An iPhone writes QuickTime, whatever the file is called.
      extension: Platform.OS === "ios" ? "mov" : "mp4",
      async start(request) {
        try {
          setSound(request.withSound);
          const ready = await until(
            wiring,
            (now) =>
              now.sound === request.withSound && now.stage === "flowing"
                ? now.output
                : null,
            READY_WITHIN_MS,
          );
          const recording = await recordFrom(ready, request);
          wiring.setState({ recording });
          void recording.ended.then(() => {
            wiring.setState({ recording: null });
            setSound(false);
          });
          return recording;
        } catch (error) {
          setSound(false);
          throw error;
        }
      },
    };
    return {
      recorder,
      onConfigured: () => wiring.setState({ stage: "configured" }),
      onFrame() {
        if (wiring.getState().stage === "configured") {
          wiring.setState({ stage: "flowing" });
        }
      },
      interrupt: () => wiring.getState().recording?.interrupt(),
    };
  }, [wiring]);

  return { output, sound, controls };
}
