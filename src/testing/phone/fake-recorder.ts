// VisionCamera's recorder, writing a small real video to the fake disk.
import type {
  RecorderSettings,
  RecordingFinishedReason,
} from "react-native-vision-camera";
import { fakeVideoBytes } from "@/testing/video-bytes";
import { fakeCamera, type FakeRecording } from "./fake-camera";
import { disk } from "./fake-disk";
import { onAnotherThread, phone } from "./fake-phone";

type Why = Parameters<FakeRecording["end"]>[0] | "stop";

/** How each system reports an ending: a reason, or null for an error. */
const REPORTS: Record<Why, Record<string, RecordingFinishedReason | null>> = {
  stop: { ios: "stopped", android: "stopped" },
  duration: { ios: "max-duration-reached", android: "max-duration-reached" },
  size: { ios: "max-file-size-reached", android: "max-file-size-reached" },
  diskFull: { ios: null, android: null },
  cameraLost: { ios: null, android: "stopped" },
};

/** Follows HybridVideoRecorder.kt, HybridVideoRecorder.swift and VideoDelegate.swift. */
export function fakeRecorder(
  settings: RecorderSettings,
  output: { readonly codec: string; readonly withSound: boolean },
) {
  const path = settings.filePath ?? "/tmp/recording";
  const ios = phone.os === "ios";
  disk.makeFolder(path.slice(0, path.lastIndexOf("/")));
  let end: ((why: Why) => Promise<void>) | null = null;

  return {
    async startRecording(
      onFinished: (path: string, reason: RecordingFinishedReason) => void,
      onError: (error: Error) => void,
    ): Promise<void> {
      const { videoSeconds } = fakeCamera;
      const film = (seconds: number) =>
        fakeVideoBytes({
          seconds: videoSeconds ?? seconds,
          sound: output.withSound,
          container: ios ? "mov" : "mp4",
        });
      const beginning = await film(1);
      const startMs = performance.now();
      phone.step("recorder.start");
      // The file plays after a kill: an iPhone writes fragments, and CameraX
      // rewrites its index about every second.
      disk.put(path, Buffer.from(beginning));

      end = async (why) => {
        end = null;
        fakeCamera.recording = null;
        // The file is closed some time after `stopRecording` has answered.
        await onAnotherThread();
        const video = await film((performance.now() - startMs) / 1000);
        let reason = REPORTS[why][phone.os];
        let cause: unknown;
        try {
          phone.step("recorder.close");
          if (why === "diskFull")
            disk.put(path, Buffer.from(video.subarray(0, 40)));
          else disk.put(path, Buffer.from(video));
        } catch (error) {
          cause = error;
          reason = null;
        }
        if (reason) onFinished(path, reason);
        else onError(new Error(`Recording error: ${why}`, { cause }));
      };
      const { codec, withSound } = output;
      fakeCamera.recording = { path, settings, codec, withSound, end };
    },

    stopRecording(): Promise<void> {
      if (!end && !ios)
        return Promise.reject(new Error("Not currently recording!"));
      void end?.("stop");
      return Promise.resolve();
    },
  };
}
