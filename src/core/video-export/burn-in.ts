import {
  canEncodeVideo,
  CanvasSource,
  EncodedPacketSink,
  Quality,
  VideoSampleSink,
  type Input,
  type InputVideoTrack,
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
import { mp4Output, soundCopy } from "./mp4";
import {
  openVideo,
  skipTo,
  type VideoSource,
} from "@/core/video-file/open-video";
import { bestMomentSpan, type Span } from "./span";

const QUALITY = new Quality({ bitrate: VIDEO_BITS_PER_SEC });
const REPORT_EVERY_MS = 200;
/** The clip may end at the best, and a fragment's sound may start after its picture. */
const LOOK_BACK_SEC = BEST_MOMENT_SEC + 2;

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
  // H.264 encoders refuse odd sizes.
  const size = {
    width: (await video.getDisplayWidth()) & ~1,
    height: (await video.getDisplayHeight()) & ~1,
  };
  const able =
    (await video.canDecode()) &&
    (await canEncodeVideo("avc", { ...size, quality: QUALITY }));
  if (!able) return failure("unsupported");
  const span = await spanOf(job, video);
  if (!span) return failure("noMoment");

  const output = mp4Output(job, io);
  const painter = framePainter(job, track, size);
  const picture = new CanvasSource(painter.canvas, {
    codec: "avc",
    quality: QUALITY,
  });
  output.addVideoTrack(picture);
  const sound = await soundCopy(input, output, span);
  const hasSound = sound.utilizedTracks.length > 0;
  if (!hasSound && (await input.getPrimaryAudioTrack())) {
    return failure("unsupported");
  }

  const durationSec = span.end - span.start;
  let reportedMs = -Infinity;
  try {
    await output.start();
    // The library's own video conversion would draw a turned frame twice.
    for await (const frame of new VideoSampleSink(video).samples(
      span.start,
      span.end,
    )) {
      const from = Math.max(frame.timestamp - span.start, 0);
      const until =
        Math.min(frame.timestamp + frame.duration, span.end) - span.start;
      try {
        painter.paint(frame);
      } finally {
        frame.close();
      }
      await picture.add(from, Math.max(until - from, 0));
      await sound.execute({ until });
      if (performance.now() - reportedMs >= REPORT_EVERY_MS) {
        showPreview(painter.canvas, preview);
        await io.progress(from / durationSec);
        reportedMs = performance.now();
      }
    }
    await sound.execute();
    await output.finalize();
  } catch (error) {
    await Promise.allSettled([sound.cancel(), output.cancel()]);
    throw error;
  }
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
  const whole: VideoSource = {
    bytes: job.videoBytes,
    read: (start, end) => io.read("video", start, end),
  };
  let input: Input | undefined;
  try {
    input = openVideo(
      job.part === "bestMoment" && job.best
        ? await skipTo(job.best.atSec - LOOK_BACK_SEC, whole)
        : whole,
    );
    return await convert(job, io, input, preview);
  } catch {
    return failure("failed");
  } finally {
    input?.dispose();
  }
}
