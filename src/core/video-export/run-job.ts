// The exporter's entry: opens the take for WebCodecs through mediabunny, and runs
// a job on it. On a phone it runs inside a WebView, as Hermes has no WebCodecs.
import type { Input } from "mediabunny";
import { openVideo, skipTo } from "@/core/video-file/open-video";
import { burnIn } from "./burn-in";
import { extractFrame } from "./extract-frame";
import {
  failure,
  type ExportIo,
  type ExportJob,
  type ExportOutcome,
} from "./job";
import { remux } from "./remux";

/** A fragment's sound may start after its picture. */
const LOOK_BACK_SEC = 2;

/** Never rejects. A failure's cause is text, so that it can leave a WebView. */
export async function runJob(
  job: ExportJob,
  io: ExportIo<Uint8Array>,
  preview: HTMLCanvasElement,
): Promise<ExportOutcome> {
  let input: Input | undefined;
  try {
    io.onStatus({ stage: "opening", encoder: null, progress: 0 });
    const startSec = job.kind === "frame" ? job.atSec : job.span.start;
    const source = await skipTo(startSec - LOOK_BACK_SEC, {
      bytes: job.videoBytes,
      read: (start, end) => io.read("video", start, end),
    });
    input = openVideo(source, { readAhead: job.kind !== "frame" });
    if (job.kind === "remux") return await remux(job, input, io);
    const video = await input.getPrimaryVideoTrack();
    if (!video) return failure("noVideo", "The file has no video track");
    if (!(await video.canDecode())) {
      const codec = await video.getCodecParameterString();
      return failure("unsupported", `No decoder for ${codec}`);
    }
    return await (job.kind === "video"
      ? burnIn({ job, io, preview, input, video })
      : extractFrame(video, job.atSec, io));
  } catch (error) {
    return failure("failed", String(error));
  } finally {
    input?.dispose();
  }
}
