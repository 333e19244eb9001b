// Records one video through a VisionCamera video output.
import { Platform } from "react-native";
import type {
  CameraVideoOutput,
  RecordingFinishedReason,
  Recorder as NativeRecorder,
} from "react-native-vision-camera";
import { absolutePath } from "@/core/device/files/paths.native";
import { logError } from "@/core/log/error-log";
import type { Recording, RecordingEnd, RecordingRequest } from "./contract";

const ENDS: Record<RecordingFinishedReason, RecordingEnd> = {
  // Android reports a lost camera as an ordinary stop. A stop that the app made
  // is told apart by `requestedEnd`.
  stopped: "interrupted",
  "max-duration-reached": "timeLimit",
  "max-file-size-reached": "sizeLimit",
};

// Keeps each recorder reachable: on Android, garbage collection would stop it.
const running = new Set<NativeRecorder>();

/** `output` must be attached to a running camera. */
export async function recordFrom(
  output: CameraVideoOutput,
  request: RecordingRequest,
): Promise<Recording> {
  // An iPhone would write HEVC, which some receivers cannot play.
  await output.setOutputSettings({ codec: "h264" });
  const recorder = await output.createRecorder({
    filePath: absolutePath(request.path),
    maxDuration: request.maxSeconds,
    maxFileSize: request.maxBytes,
  });

  let requestedEnd: RecordingEnd | undefined;
  let failure: unknown;
  let finish: (end: RecordingEnd) => void = () => {};
  const ended = new Promise<RecordingEnd>((resolve) => (finish = resolve));
  // Android can finish a take without ever answering that it started.
  await Promise.race([
    ended,
    recorder.startRecording(
      (_path, reason) => finish(requestedEnd ?? ENDS[reason]),
      // iOS calls every interruption an error, though the file is often whole.
      (error) => {
        logError("camera.record", error);
        failure = error;
        finish(requestedEnd ?? "failed");
      },
    ),
  ]);
  running.add(recorder);
  void ended.then(() => running.delete(recorder));
  const zeroMs = performance.now();
  let clockedMs: number | undefined;

  function stop(reason: RecordingEnd = "stopped"): void {
    // Android rejects a stop once it has been stopped, by us or by a limit.
    if (requestedEnd || !running.has(recorder)) return;
    requestedEnd = reason;
    // CameraX begins at a key frame, whenever one comes, but ends at this call.
    if (Platform.OS === "android" && reason !== "interrupted") {
      clockedMs = performance.now() - zeroMs;
    }
    recorder
      .stopRecording()
      .catch((error) => logError("camera.stopRecording", error));
  }

  return {
    zeroMs,
    clockedMs: () => clockedMs,
    ended,
    failure: () => failure,
    stop,
  };
}
