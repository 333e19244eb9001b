// What the preview and the export both take from a session: its best's time, its
// caption and overlay style, and the key that tells one export from another.
import type { Caption } from "@/core/overlay/caption";
import type { OverlayStyle } from "@/core/overlay/video-shapes";
import { angleText } from "@/core/records/angle-text";
import {
  holdsAngle,
  type Session,
  type VideoVersion,
} from "@/core/records/sessions";
import { settings } from "@/core/records/settings";
import { formatDate } from "@/i18n/format";
import { i18n } from "@/i18n/i18n";

export type DrawnVersion = Exclude<VideoVersion, "original">;

/** Null when no angle was held. */
export const bestTimeOf = (session: Session): number | null =>
  holdsAngle(session) ? session.bestAtSec : null;

function captionOf(session: Session): Caption {
  const mode = i18n.t(`mode.${session.mode}`);
  const best = `${i18n.t("best")} ${angleText(session.bestAngleDeg)}`;
  return [
    holdsAngle(session) ? `${mode} · ${best}` : mode,
    formatDate(session.startedAt),
  ];
}

/** Follows the current language and settings. */
export function overlayStyleOf(session: Session): OverlayStyle {
  const { showSkeleton } = settings.current();
  return { showSkeleton, angleText, caption: captionOf(session) };
}

/**
 * Changes whenever the file of this content would, and starts with the content.
 * It is safe in a file name.
 */
export function exportKey(
  session: Session,
  content: DrawnVersion | "picture",
): string {
  const { decimals, showSkeleton } = settings.current();
  return [
    content,
    i18n.language,
    decimals,
    showSkeleton ? "legs" : "arc",
    session.mode,
    Math.round(session.bestAngleDeg * 10),
    Math.round(session.bestAtSec * 1000),
  ].join("-");
}

/**
 * The picture of a session with no full-size frame is its thumbnail, which no
 * setting changes. Format version 1 saved every picture so, under this key.
 */
export const THUMBNAIL_KEY = "picture";
