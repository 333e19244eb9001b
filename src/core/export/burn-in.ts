import {
  Conversion,
  CustomSource,
  EncodedPacketSink,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  Quality,
  StreamTarget,
  type InputVideoTrack,
  type StreamTargetChunk,
} from "mediabunny";
import { parseTrack } from "@/core/overlay/track";
import { framePainter, showPreview } from "./frames";
import {
  BEST_MOMENT_SEC,
  failure,
  VIDEO_BITS_PER_SEC,
  type ExportIo,
  type ExportJob,
  type ExportOutcome,
} from "./job";
import { bestMomentSpan, type Span } from "./span";

const WRITE_PIECE_BYTES = 1 << 19;
const REPORT_EVERY_MS = 200;

async function spanOf(
  job: ExportJob,
  video: InputVideoTrack,
): Promise<Span | null> {
  if (job.part === "whole") {
    return { start: 0, end: await video.computeDuration() };
  }
  if (!job.best) return null;
  // A browser's take has no index, so look no further than the clip can reach.
  const last = await new EncodedPacketSink(video).getPacket(
    job.best.atSec + BEST_MOMENT_SEC,
    { metadataOnly: true },
  );
  return last && bestMomentSpan(job.best.atSec, last.timestamp + last.duration);
}

function mp4Output(io: ExportIo<Uint8Array>): Output {
  const file = new WritableStream<StreamTargetChunk>({
    write: ({ position, data }) => io.write(position, data),
  });
  return new Output({
    // The index goes last, so that no more than a piece is ever in memory.
    format: new Mp4OutputFormat({ fastStart: false }),
    target: new StreamTarget(file, {
      chunked: true,
      chunkSize: WRITE_PIECE_BYTES,
    }),
  });
}

async function convert(
  job: ExportJob,
  io: ExportIo<Uint8Array>,
  input: Input,
  preview: HTMLCanvasElement,
): Promise<ExportOutcome> {
  const track = parseTrack(await io.read("track", 0, job.trackBytes));
  if (!track) return failure("noTrack");
  const video = await input.getPrimaryVideoTrack().catch(() => null);
  if (!video) return failure("noVideo");
  // Asked before any drawing: an iOS without codecs has no OffscreenCanvas either.
  if (!(await video.canDecode())) return failure("unsupported");
  const span = await spanOf(job, video);
  if (!span) return failure("noMoment");

  const durationSec = span.end - span.start;
  const painter = framePainter(job, track, {
    width: await video.getDisplayWidth(),
    height: await video.getDisplayHeight(),
  });
  let reportedMs = -Infinity;
  const conversion = await Conversion.init({
    input,
    output: mp4Output(io),
    tracks: "primary",
    trim: span,
    // Sound from before the start would put players that ignore edit lists out of step.
    copy: { boundaryPolicy: "shrink" },
    // In place of the original's tags, so that none of those is passed on.
    tags: { creationTime: new Date(job.startedAt) },
    showWarnings: false,
    video: {
      codec: "avc",
      quality: new Quality({ bitrate: VIDEO_BITS_PER_SEC }),
      keyFrameInterval: 2,
      allowTransformationMetadata: false,
      processedWidth: painter.canvas.width,
      processedHeight: painter.canvas.height,
      async process(frame) {
        // Frame times restart at 0 after a trim.
        painter.paint(frame, span.start + frame.timestamp);
        if (performance.now() - reportedMs >= REPORT_EVERY_MS) {
          showPreview(painter.canvas, preview);
          await io.progress(frame.timestamp / durationSec);
          reportedMs = performance.now();
        }
        return painter.canvas;
      },
    },
  });
  // A conversion that has dropped the sound or the picture still calls itself valid.
  if (
    conversion.discardedTracks.some(
      ({ reason }) => reason !== "discarded_by_user",
    )
  ) {
    return failure("unsupported");
  }
  await conversion.execute();
  const hasSound = conversion.utilizedTracks.some((t) => t.isAudioTrack());
  return { kind: "written", durationSec, hasSound };
}

/**
 * Writes the take as an upright H.264 MP4 with its overlay drawn in and its
 * sound copied. It needs WebCodecs, so on a phone it runs inside a WebView.
 */
export async function burnIn(
  job: ExportJob,
  io: ExportIo<Uint8Array>,
  preview: HTMLCanvasElement,
): Promise<ExportOutcome> {
  const input = new Input({
    formats: [MP4, QTFF],
    source: new CustomSource({
      getSize: () => job.videoBytes,
      read: (start, end) => io.read("video", start, end),
      prefetchProfile: "fileSystem",
      // If bytes read ahead are ever needed, they are asked for again.
      handleUnhandledError: () => {},
    }),
  });
  try {
    return await convert(job, io, input, preview);
  } catch {
    return failure("failed");
  } finally {
    input.dispose();
  }
}
