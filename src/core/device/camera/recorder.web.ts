import { files } from "@/core/device/files";
import type {
  Recorder,
  Recording,
  RecordingEnd,
  RecordingRequest,
} from "./contract";
import { stopTracks } from "./use-camera-stream.web";
import { VIDEO_BITS_PER_SECOND, VIDEO_FPS } from "./video-format";

/** A chunk is stored this often, so a reload loses about this much. */
const CHUNK_MS = 1000;

// Plain "video/mp4" gives VP9 in Chromium, so the codecs are always named.
const mp4With = (...sound: string[]) =>
  `video/mp4;codecs=${["avc1.42E01F", ...sound].join(",")}`;

/** A call's voice filters would chop up the music. */
const RAW_SOUND = {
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
  let writes = Promise.resolve();

  function stop(reason: RecordingEnd): void {
    end ??= reason;
    if (recorder.state !== "inactive") recorder.stop();
  }

  recorder.ondataavailable = ({ data }) => {
    bytes += data.size;
    // After a failed write the rest is skipped: a gap would spoil the file.
    writes = writes.then(async () =>
      files.append(request.path, new Uint8Array(await data.arrayBuffer())),
    );
    writes.catch(() => stop("failed"));
    if (bytes >= request.maxBytes) stop("sizeLimit");
  };
  recorder.onerror = () => stop("failed");
  recorder.start(CHUNK_MS);
  // On average, the first frame arrives half a frame from now.
  const zeroMs = Date.now() + 500 / VIDEO_FPS;
  const limit = setTimeout(() => stop("timeLimit"), request.maxSeconds * 1000);

  const ended = new Promise<RecordingEnd>((resolve) => {
    recorder.onstop = () => {
      clearTimeout(limit);
      stopTracks(microphone);
      writes.then(
        () => resolve(end ?? "interrupted"),
        () => resolve("failed"),
      );
    };
  });
  return { zeroMs, ended, stop: () => stop("stopped") };
}

/** Null in a browser that cannot write H.264 MP4. */
export function recorderFor(camera: MediaStream): Recorder | null {
  if (!MediaRecorder.isTypeSupported(mp4With())) return null;
  return {
    extension: "mp4",
    async start(request) {
      const microphone = request.withSound
        ? await navigator.mediaDevices
            .getUserMedia({ audio: RAW_SOUND })
            .catch(() => null)
        : null;
      try {
        return record(camera, microphone, request);
      } catch (error) {
        stopTracks(microphone);
        throw error;
      }
    },
  };
}
