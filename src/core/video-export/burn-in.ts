// Decodes a span of the take, draws the overlay on each frame, encodes H.264 and
// copies the sound.
import {
  VideoSample,
  VideoSampleSink,
  VideoSampleSource,
  type Input,
  type InputVideoTrack,
} from "mediabunny";
import { parseTrack } from "@/core/overlay/track";
import { videoShapes } from "@/core/overlay/video-shapes";
import {
  encoderSettings,
  evenSize,
  isSupported,
  type EncoderSetting,
} from "./encoder-settings";
import {
  framePainter,
  loadOverlayFonts,
  type FramePainter,
} from "./frame-painter";
import {
  failure,
  type ExportIo,
  type ExportOutcome,
  type ExportStage,
  type VideoJob,
} from "./job";
import { copyTracks, indexRoom, mp4Output } from "./mp4-output";

const REPORT_EVERY_MS = 200;

interface ExportContext {
  readonly job: VideoJob;
  readonly io: ExportIo<Uint8Array>;
  readonly preview: HTMLCanvasElement;
  readonly input: Input;
  readonly video: InputVideoTrack;
}

/** Marks the failures that another encoder setting may not have. */
class EncoderError extends Error {}

const asEncoderError = (cause: unknown): never => {
  throw new EncoderError(String(cause), { cause });
};

/** Writes the whole output with one encoder setting. */
async function encode(
  { job, io, preview, input, video }: ExportContext,
  setting: EncoderSetting,
  painter: FramePainter,
): Promise<ExportOutcome> {
  const { start, end } = job.span;
  const report = (stage: ExportStage, progress: number) =>
    io.onStatus({ stage, encoder: setting.name, progress });
  report("encoding", 0);
  await io.truncate();

  const output = mp4Output(job, io);
  const frames = new VideoSampleSource(setting.config);
  output.addVideoTrack(frames, {
    ...indexRoom(job.span),
    rotation: setting.isRotated ? 90 : 0,
  });
  const sound = await copyTracks(job, input, output);
  const hasSound = sound.utilizedTracks.length > 0;
  if (!hasSound && (await input.getPrimaryAudioTrack())) {
    return failure("unsupported", "The sound cannot be copied to an MP4");
  }

  let reportedMs = -Infinity;
  try {
    await output.start();
    // The library's own video conversion would draw a turned frame twice.
    for await (const frame of new VideoSampleSink(video).samples(start, end)) {
      const from = Math.max(frame.timestamp - start, 0);
      const until = Math.min(frame.timestamp + frame.duration, end) - start;
      const canvas = await painter.paint(frame).finally(() => frame.close());
      const painted = new VideoSample(canvas, {
        timestamp: from,
        duration: Math.max(until - from, 0),
      });
      await frames
        .add(painted)
        .catch(asEncoderError)
        .finally(() => painted.close());
      await sound.execute({ until });
      if (performance.now() - reportedMs >= REPORT_EVERY_MS) {
        painter.showIn(preview);
        report("encoding", from / (end - start));
        reportedMs = performance.now();
      }
    }
    report("finishing", 1);
    await sound.execute();
    await output.finalize().catch(asEncoderError);
  } catch (error) {
    // eslint-disable-next-line no-restricted-syntax -- clean-up: frees the codecs
    await Promise.allSettled([sound.cancel(), output.cancel()]);
    throw error;
  }
  return { kind: "written" };
}

/** Steps down through the encoder settings until one is supported and works. */
export async function burnIn(context: ExportContext): Promise<ExportOutcome> {
  const { job, io, video } = context;
  const track = parseTrack(await io.read("track", 0, job.trackBytes));
  if (!track) return failure("noTrack", "The track has no whole frame");
  const size = evenSize({
    width: await video.getDisplayWidth(),
    height: await video.getDisplayHeight(),
  });
  await loadOverlayFonts();
  const shapesAt = videoShapes(track, job.span, {
    ...job,
    angleText: (degrees) => job.angleTexts[Math.round(degrees * 10)],
  });

  let outcome = failure(
    "unsupported",
    `No H.264 encoder for ${size.width}×${size.height}`,
  );
  for (const setting of encoderSettings(size)) {
    if (!(await isSupported(setting))) continue;
    try {
      const painter = framePainter(shapesAt, size, setting);
      return await encode(context, setting, painter);
    } catch (error) {
      if (!(error instanceof EncoderError)) throw error;
      io.onEncoderError(`${setting.name}: ${error.message}`);
      outcome = failure("failed", error.message);
    }
  }
  return outcome;
}
