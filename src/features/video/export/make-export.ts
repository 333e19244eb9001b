// One attempt at an export: checks what it needs, runs the exporter, and proves
// the file whole before it is cached.
import { files } from "@/core/device/files";
import type { ExportPaths } from "@/core/device/video-export";
import { dancingSpan, liftSpan } from "@/core/overlay/spans";
import { angleText } from "@/core/records/angle-text";
import { isDiskFull, spaceShortfall } from "@/core/records/disk-space";
import { openTrack } from "@/core/records/overlay-track";
import { probeVideo } from "@/core/records/probe-video";
import { trackPathOf } from "@/core/records/record-files";
import { checkNewVideo } from "@/core/sharing/check-new-video";
import {
  failure,
  type ExportJob,
  type ExportOutcome,
  type ExportStop,
  type VideoJob,
} from "@/core/video-export/job";
import { VIDEO_BITS_PER_SECOND } from "@/core/video-file/bit-rate";
import { cachedExport } from "./export-cache";
import {
  overlayStyleOf,
  type DrawnVersion,
  type ExportRequest,
} from "./export-plan";

type AttemptOutcome =
  { readonly kind: "ready"; readonly path: string } | ExportStop;

export type RunExporter = (
  job: ExportJob,
  paths: ExportPaths,
) => Promise<ExportOutcome>;

/** Covers the sound, and an encoder that overshoots its rate. */
const SIZE_MARGIN = 1.25;

/** Carries an export's end out through the cache, which then keeps no file. */
class ExportStopped extends Error {
  constructor(readonly stop: ExportStop) {
    super("The export stopped");
  }
}

function fail(...why: Parameters<typeof failure>): never {
  throw new ExportStopped(failure(...why));
}

async function prepareJob(request: ExportRequest<DrawnVersion>) {
  const { take, hold, version } = request;
  const { videoPath, startedAt } = take;
  if (videoPath === null) fail("noVideo", "The take has no video");
  const video = await probeVideo(videoPath);
  if (video.kind === "broken") fail("noVideo", "The video is missing or empty");
  if (video.kind === "unknown") fail("disk", "The video could not be read");
  if (video.kind === "unparsed")
    fail("unsupported", "The video has no readable index");

  const trackPath = trackPathOf(take.id);
  const track = await openTrack(trackPath);
  const trackBytes = await files.size(trackPath);
  if (!track || !trackBytes) fail("noTrack", "The track does not open");

  const span =
    version === "withAngle"
      ? dancingSpan(track, video.durationSec, take.holds)
      : hold && liftSpan(track, video.durationSec, hold.atSec);
  if (!span) fail("noMoment", "The video ends before the hold");
  const bytes = ((span.end - span.start) * VIDEO_BITS_PER_SECOND) / 8;
  const shortfall = await spaceShortfall(bytes * SIZE_MARGIN);
  if (shortfall > 0) fail("noSpace", `${Math.ceil(shortfall / 1e6)} MB short`);

  const { showSkeleton, caption } = overlayStyleOf(request);
  const job: VideoJob = {
    kind: "video",
    videoBytes: video.bytes,
    trackBytes,
    span,
    startedAt,
    showSkeleton,
    caption,
    angleTexts: Array.from({ length: 1801 }, (_, at) => angleText(at / 10)),
  };
  const wanted = { ...video, durationSec: span.end - span.start };
  return { job, wanted, inputs: { video: videoPath, track: trackPath } };
}

const diskFailure = async (cause: unknown) =>
  failure((await isDiskFull(cause)) ? "noSpace" : "disk", cause);

/** Finds or makes the export. It never rejects, and leaves no partial file. */
export async function makeExport(
  request: ExportRequest<DrawnVersion>,
  run: RunExporter,
): Promise<AttemptOutcome> {
  try {
    const path = await cachedExport(request, async (output) => {
      const { job, wanted, inputs } = await prepareJob(request);
      const outcome = await run(job, { ...inputs, output });
      if (outcome.kind === "written") {
        return checkNewVideo(output, wanted).catch((error: unknown) =>
          fail("failed", error),
        );
      }
      // Asked here, while the partial file still fills the disk.
      const isDisk = outcome.kind === "failed" && outcome.fault === "disk";
      throw new ExportStopped(
        isDisk ? await diskFailure(outcome.cause) : outcome,
      );
    });
    return { kind: "ready", path };
  } catch (error) {
    return error instanceof ExportStopped ? error.stop : diskFailure(error);
  }
}
