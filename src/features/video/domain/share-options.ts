// Which versions of a session can be saved or shared, given the state of its files.
import {
  bestMomentSpan,
  dancingSpan,
  type TakeTimes,
} from "@/core/overlay/spans";
import type { OverlayTrack, Span } from "@/core/overlay/track";
import { VIDEO_VERSIONS, type VideoVersion } from "@/core/records/sessions";

/** A version of the video, or the picture of the best frame. */
export type ShareVariant = VideoVersion | "picture";

export interface ShareOption {
  readonly variant: ShareVariant;
  /** The part of the take that a video shows; null for the picture. */
  readonly span: Span | null;
}

/** A tap on a version. Each is a new object, so tapping one again replays it. */
export interface Choice {
  readonly variant: ShareVariant;
}

export type StoredVideo =
  | { readonly kind: "none" | "missing" }
  /** `unparsed`: our parser finds no picture in it, though a gallery may. */
  | { readonly kind: "inspecting" | "unparsed"; readonly path: string }
  | {
      readonly kind: "playable";
      readonly path: string;
      readonly durationSec: number;
      readonly track: OverlayTrack | null;
    };

type UnavailableReason =
  | "noVideo"
  | "brokenVideo"
  | "unparsedVideo"
  | "noTrack"
  | "noAngle"
  | "noMoment";

export interface ShareOptions {
  readonly options: readonly ShareOption[];
  /** Why some versions are not offered. */
  readonly unavailableReason: UnavailableReason | null;
}

/** `take` comes from the session's record; a probed length replaces its own. */
export function shareOptionsOf(
  video: StoredVideo,
  take: TakeTimes,
): ShareOptions {
  const held = take.bestAtSec !== null;
  const optionsFor = (
    spans: Partial<Record<VideoVersion, Span | null>>,
    unavailableReason: UnavailableReason | null,
  ): ShareOptions => ({
    options: [
      ...VIDEO_VERSIONS.flatMap((variant) => {
        const span = spans[variant];
        return span ? [{ variant, span }] : [];
      }),
      ...(held ? [{ variant: "picture", span: null } as const] : []),
    ],
    unavailableReason,
  });

  const { durationSec } = video.kind === "playable" ? video : take;
  const original = { start: 0, end: durationSec };
  switch (video.kind) {
    case "none":
      return optionsFor({}, "noVideo");
    case "missing":
      return optionsFor({}, "brokenVideo");
    case "unparsed":
      return optionsFor({ original }, "unparsedVideo");
    // Save works before the files have been looked at, on the version last used.
    case "inspecting": {
      const bestMoment = held ? original : null;
      return optionsFor({ original, withAngle: original, bestMoment }, null);
    }
    case "playable": {
      const { track } = video;
      if (!track) return optionsFor({ original }, "noTrack");
      const withAngle = dancingSpan(track, { ...take, durationSec });
      const bestMoment = bestMomentSpan(track, { ...take, durationSec });
      const reason = held ? "noMoment" : "noAngle";
      return optionsFor(
        { original, withAngle, bestMoment },
        bestMoment ? null : reason,
      );
    }
  }
}

/** The wanted version if it is offered, else the first; null when there is none. */
export function chooseOption(
  options: readonly ShareOption[],
  wanted: ShareVariant,
): ShareOption | null {
  return (
    options.find(({ variant }) => variant === wanted) ?? options.at(0) ?? null
  );
}
