// Which versions of a take can be saved or shared, given the state of its files.
import { dancingSpan, liftSpan } from "@/core/overlay/spans";
import type { OverlayTrack, Span } from "@/core/overlay/track";
import type { Hold, Take } from "@/core/records/takes";
import type { Version } from "@/features/video/export/export-plan";

export interface ShareOption {
  readonly version: Version;
  /** The part of the take that a video shows; null for the picture. */
  readonly span: Span | null;
  /** The lift is too long for its clip to show all of it. */
  readonly cut?: boolean;
}

export type StoredVideo =
  | { readonly kind: "none" | "missing"; readonly track?: undefined }
  | {
      /** `unparsed`: our parser finds no picture in it, though a gallery may. */
      readonly kind: "inspecting" | "unparsed" | "playable";
      readonly path: string;
      readonly durationSec: number;
      readonly track?: OverlayTrack;
    };

/** The versions of the whole take. Finding the dancing reads all of its track. */
export function takeOptions(
  video: StoredVideo,
  holds: Take["holds"],
): ShareOption[] {
  if (!("path" in video)) return [];
  const { kind, track, durationSec } = video;
  const whole = { start: 0, end: durationSec };
  const options: ShareOption[] = [{ version: "original", span: whole }];
  // Save works before the files have been looked at, on the version last used.
  if (track || kind === "inspecting") {
    const span = track ? dancingSpan(track, durationSec, holds) : whole;
    options.push({ version: "withAngle", span });
  }
  return options;
}

function liftOf(video: StoredVideo, { atSec }: Hold) {
  return video.kind === "inspecting"
    ? { start: 0, end: video.durationSec, isWhole: true }
    : video.track && liftSpan(video.track, video.durationSec, atSec);
}

/** The versions of one hold. A picture that was not stored can come from the video. */
export function holdOptions(
  video: StoredVideo,
  hold: Hold,
  hasStoredPicture: boolean,
): ShareOption[] {
  const lift = liftOf(video, hold);
  const picture = { version: "picture", span: null } as const;
  if (!lift) return hasStoredPicture ? [picture] : [];
  return [{ version: "bestMoment", span: lift, cut: !lift.isWhole }, picture];
}

/** Why some versions are not among the options; null when all are. */
export function unavailableReasonOf(
  video: StoredVideo,
  hold: Hold | null,
  options: readonly ShareOption[],
) {
  if (options.some(({ version }) => version === "bestMoment")) return null;
  if (hold && options.length === 0) return "noFiles";
  switch (video.kind) {
    case "none":
      return "noVideo";
    case "missing":
      return "brokenVideo";
    case "unparsed":
      return "unparsedVideo";
    case "inspecting":
      return null;
    case "playable":
      return video.track ? hold && "noMoment" : "noTrack";
  }
}
