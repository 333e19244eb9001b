// What the preview and the export both take from a take and its chosen hold: the
// caption, the overlay's style, and the key that tells one file from another.
import { v5 } from "uuid";
import type { Caption } from "@/core/overlay/caption";
import type { OverlayStyle } from "@/core/overlay/video-shapes";
import { angleText } from "@/core/records/angle-text";
import { settings } from "@/core/records/settings";
import type { Hold, Take, VideoVersion } from "@/core/records/takes";
import { kindName } from "@/core/takes/kind-name";
import { formatDayAndMonth } from "@/i18n/format";
import { i18n } from "@/i18n/i18n";

export type Version = VideoVersion | "picture";
export type DrawnVersion = Exclude<VideoVersion, "original">;

/** One file to make. Original and With angle ignore the chosen hold. */
export interface ExportRequest<Wanted extends Version = Version> {
  readonly take: Take;
  readonly hold: Hold | null;
  readonly version: Wanted;
}

/** Null for the versions that show the whole take. */
const onlyHoldOf = ({ hold, version }: ExportRequest) =>
  version === "bestMoment" || version === "picture" ? hold : null;

/** The holds that the file presents as results, in time order. */
export function countedHoldsIn(request: ExportRequest): Hold[] {
  const only = onlyHoldOf(request);
  return (only ? [only] : request.take.holds).filter((hold) => !hold.struck);
}

/** A hold that is struck out gets the date alone, as its reading may be wrong. */
function captionOf(request: ExportRequest): Caption {
  const date = formatDayAndMonth(request.take.startedAt);
  const partsOf = (hold: Hold | null) => {
    if (!hold || hold.struck) return [date];
    const angle = angleText(hold.angleDeg);
    return [kindName(hold), i18n.t("export:held", { angle }), date];
  };
  const only = onlyHoldOf(request);
  return {
    parts: partsOf(only),
    lifts: (only ? [] : request.take.holds).map((hold) => ({
      atSec: hold.atSec,
      parts: partsOf(hold),
    })),
  };
}

/** Follows the current language and settings. */
export function overlayStyleOf(request: ExportRequest): OverlayStyle {
  const { showSkeleton } = settings.current();
  return { showSkeleton, angleText, caption: captionOf(request) };
}

/** A hold's kind in file names and keys, in every language. */
export function kindSlug({ mode, split }: Hold): string {
  if (!split) return mode;
  return mode === "side" ? "straddle" : "front-split";
}

const holdKey = (hold: Hold) =>
  [
    hold.struck ? "struck" : kindSlug(hold),
    Math.round(hold.angleDeg * 10),
    Math.round(hold.atSec * 1000),
  ].join("-");

/** Format version 1's key for a thumbnail that was saved as the picture. */
const VERSION_1_THUMBNAIL = "picture";

/** With no video to give a better picture, it is still what Save would save. */
const isSavedThumbnail = ({ take, hold, version }: ExportRequest) =>
  version === "picture" &&
  hold?.id === take.id &&
  take.videoPath === null &&
  take.savedVersions.includes(VERSION_1_THUMBNAIL);

/**
 * Changes whenever the file would, starts with the version, and is safe in a file
 * name. Takes store these keys in `savedVersions`, so their form must not change.
 */
export function exportKey(request: ExportRequest): string {
  if (request.version === "original") return request.version;
  if (isSavedThumbnail(request)) return VERSION_1_THUMBNAIL;
  const { decimals, showSkeleton } = settings.current();
  const only = onlyHoldOf(request);
  const holds = (only ? [only] : request.take.holds).map(holdKey);
  return [
    request.version,
    i18n.language,
    decimals,
    showSkeleton ? "legs" : "arc",
    holds.length === 1 ? holds[0] : v5(holds.join(), v5.URL),
  ].join("-");
}
