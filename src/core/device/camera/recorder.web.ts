// Records the camera with MediaRecorder, appending MP4 fragments to a file.
import PQueue from "p-queue";
import { files } from "@/core/device/files";
import { logError } from "@/core/log/error-log";
import { VIDEO_BITS_PER_SECOND } from "@/core/video-file/bit-rate";
import type {
  Recorder,
  Recording,
  RecordingEnd,
  RecordingRequest,
} from "./contract";
import { stopTracks } from "./use-camera-stream.web";
import { VIDEO_FPS } from "./video-format";

/** A chunk is stored this often, so a reload loses about this much. */
const CHUNK_MS = 1000;

// Plain "video/mp4" gives VP9 in Chromium, so the codecs are always named.
const mp4With = (...audioCodecs: string[]) =>
  `video/mp4;codecs=${["avc1.42E01F", ...audioCodecs].join(",")}`;

/** A call's voice filters would chop up the music. */
const UNPROCESSED_AUDIO = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};

function mimeTypeFor(microphone: MediaStream | null): string {
  if (!microphone) return mp4With();
  const aac = mp4With("mp4a.40.2");
  return MediaRecorder.isTypeSupported(aac) ? aac : mp4With("opus");
}

function record(
  camera: MediaStream,
  microphone: MediaStream | null,
  request: RecordingRequest,
): Recording {
  const tracks = [
    ...camera.getVideoTracks(),
    ...(microphone?.getTracks() ?? []),
  ];
  const options = {
    mimeType: mimeTypeFor(microphone),
    videoBitsPerSecond: VIDEO_BITS_PER_SECOND,
    // MP4 chunks are handed over only at key frames.
    videoKeyFrameIntervalDuration: CHUNK_MS,
  };
  const recorder = new MediaRecorder(new MediaStream(tracks), options);
  let end: RecordingEnd | undefined;
  let bytes = 0;
  const writes = new PQueue({ concurrency: 1 });
  let writeError: unknown;
  let recorderError: unknown;

  function stop(reason: RecordingEnd = "stopped"): void {
    end ??= reason;
    if (recorder.state !== "inactive") recorder.stop();
  }

  async function append(chunk: Blob): Promise<void> {
    // After a failed write the rest is skipped: a gap would spoil the file.
    if (writeError) return;
    try {
      const content = new Uint8Array(await chunk.arrayBuffer());
      await files.append(request.path, content);
    } catch (error) {
      logError("camera.writeVideo", error);
      writeError = error;
      stop("failed");
    }
  }

  recorder.ondataavailable = ({ data }) => {
    bytes += data.size;
    void writes.add(() => append(data));
    if (bytes >= request.maxBytes) stop("sizeLimit");
  };
  recorder.onerror = ({ error }) => {
    logError("camera.record", error);
    recorderError = error;
    stop("failed");
  };
  recorder.start(CHUNK_MS);
  // On average, the first frame arrives half a frame from now.
  const zeroMs = performance.now() + 500 / VIDEO_FPS;
  const limit = setTimeout(() => stop("timeLimit"), request.maxSeconds * 1000);

  const ended = new Promise<RecordingEnd>((resolve) => {
    recorder.onstop = () => {
      clearTimeout(limit);
      stopTracks(microphone);
      void writes
        .onIdle()
        .then(() => resolve(writeError ? "failed" : (end ?? "interrupted")));
    };
  });
  return {
    zeroMs,
    ended,
    failure: () => writeError ?? recorderError,
    stop,
  };
}

/** Null when it cannot be opened: a silent video is better than none. */
async function openMicrophone(): Promise<MediaStream | null> {
  try {
    return await navigator.mediaDevices.getUserMedia({
      audio: UNPROCESSED_AUDIO,
    });
  } catch (error) {
    logError("camera.microphone", error);
    return null;
  }
}

/** Null in a browser that cannot write H.264 MP4. */
export function recorderFor(camera: MediaStream): Recorder | null {
  if (!MediaRecorder.isTypeSupported(mp4With())) return null;
  return {
    extension: "mp4",
    async start(request) {
      const microphone = request.withSound ? await openMicrophone() : null;
      try {
        return record(camera, microphone, request);
      } catch (error) {
        stopTracks(microphone);
        throw error;
      }
    },
  };
}
