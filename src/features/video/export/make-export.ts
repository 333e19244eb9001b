import { files } from "@/core/device/files";
import type { ExportPaths } from "@/core/device/video-export";
import {
  BEST_MOMENT_SEC,
  failure,
  VIDEO_BITS_PER_SEC,
  type ExportJob,
  type ExportOutcome,
  type ExportStop,
} from "@/core/video-export/job";
import { angleText } from "@/core/records/angle-text";
import { newId } from "@/core/records/fields";
import {
  exportFolderOf,
  trackPathOf,
  usingFilesOf,
} from "@/core/records/record-files";
import type { Session, VideoVersion } from "@/core/records/sessions";
import { settings } from "@/core/records/settings";
import { probeVideo } from "@/core/records/probe-video";
import { i18n } from "@/i18n/i18n";

export type DrawnVersion = Exclude<VideoVersion, "original">;

export type Made =
  { readonly kind: "ready"; readonly path: string } | ExportStop;

type RunExport = (job: ExportJob, paths: ExportPaths) => Promise<ExportOutcome>;

/** Covers the sound, and an encoder that overshoots its rate. */
const SIZE_MARGIN = 1.25;
/** Left free, so that records can still be saved. */
const SPARE_BYTES = 20e6;
const LENGTH_TOLERANCE_SEC = 0.5;

/** Holds all that changes the drawing, so that a file of this name can be reused. */
function fileNameOf(version: DrawnVersion): string {
  const { decimals, showSkeleton } = settings.current();
  const lines = showSkeleton ? "legs" : "arc";
  return `${version}-${i18n.language}-${decimals}-${lines}.mp4`;
}

function bytesNeeded({ durationSec }: Session, version: DrawnVersion): number {
  const seconds = version === "bestMoment" ? BEST_MOMENT_SEC : durationSec;
  return (seconds * VIDEO_BITS_PER_SEC * SIZE_MARGIN) / 8 + SPARE_BYTES;
}

function jobOf(session: Session, version: DrawnVersion) {
  const { bestAtSec: atSec, bestAngleDeg: angleDeg, startedAt } = session;
  return {
    part: version === "bestMoment" ? "bestMoment" : "whole",
    best: angleDeg > 0 ? { atSec, angleDeg } : null,
    startedAt,
    showSkeleton: settings.current().showSkeleton,
    bestLabel: i18n.t("best"),
    angleTexts: Array.from({ length: 1801 }, (_, at) => angleText(at / 10)),
  } satisfies Partial<ExportJob>;
}

/** A file gets its real name only once it has proved whole. */
async function writeChecked(
  job: ExportJob,
  paths: ExportPaths,
  path: string,
  run: RunExport,
): Promise<Made> {
  await files.write(paths.output, new Uint8Array());
  const outcome = await run(job, paths);
  if (outcome.kind !== "written") return outcome;
  const found = await probeVideo(paths.output);
  const whole =
    found.kind === "playable" &&
    found.hasSound === outcome.hasSound &&
    Math.abs(found.durationSec - outcome.durationSec) <= LENGTH_TOLERANCE_SEC;
  if (!whole) return failure("failed");
  await files.move(paths.output, path);
  return { kind: "ready", path };
}

async function reuseOrWrite(
  session: Session,
  version: DrawnVersion,
  run: RunExport,
): Promise<Made> {
  const folder = exportFolderOf(session.id);
  const name = fileNameOf(version);
  const path = `${folder}/${name}`;
  const earlier = await files.list(folder);
  if (earlier.includes(name)) return { kind: "ready", path };
  for (const stale of earlier.filter((old) => old.startsWith(version))) {
    await files.remove(`${folder}/${stale}`);
  }

  const video = session.videoPath;
  const videoBytes = video && (await files.size(video));
  if (!video || !videoBytes) return failure("noVideo");
  const track = trackPathOf(session.id);
  const trackBytes = await files.size(track);
  if (!trackBytes) return failure("noTrack");
  if ((await files.freeBytes()) < bytesNeeded(session, version)) {
    return failure("noSpace");
  }

  const job = { ...jobOf(session, version), videoBytes, trackBytes };
  const output = `scratch/${newId()}.mp4`;
  try {
    return await writeChecked(job, { video, track, output }, path, run);
  } finally {
    // What cannot be removed now goes at the next launch.
    await files.remove(output).catch(() => {});
  }
}

/** Finds or makes the export. It never rejects, and leaves no partial file. */
export function makeExport(
  session: Session,
  version: DrawnVersion,
  run: RunExport,
): Promise<Made> {
  return usingFilesOf(session.id, () =>
    reuseOrWrite(session, version, run).catch(() => failure("failed")),
  );
}
