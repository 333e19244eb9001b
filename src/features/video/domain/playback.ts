export interface Playback {
  /** `poster` until she first plays or seeks, so no player is held for nothing. */
  readonly stage: "poster" | "loading" | "ready" | "failed";
  readonly playing: boolean;
  readonly atSec: number;
  /** Paused where she put it. The player's late or rounded reports do not move it. */
  readonly pinned: boolean;
}

export type PlaybackEvent =
  | { readonly kind: "play" | "pause" | "ready" | "failed" | "putAway" }
  | { readonly kind: "seek" | "time" | "ended"; readonly atSec: number };

export const AT_REST: Playback = {
  stage: "poster",
  playing: false,
  atSec: 0,
  pinned: false,
};

export function playbackAfter(now: Playback, event: PlaybackEvent): Playback {
  const stage = now.stage === "ready" ? "ready" : "loading";
  switch (event.kind) {
    case "play":
      return { ...now, stage, playing: true, pinned: false };
    case "pause":
      return { ...now, playing: false };
    case "seek":
      return { ...now, stage, atSec: event.atSec, pinned: !now.playing };
    case "time":
      return now.stage === "ready" && !now.pinned
        ? { ...now, atSec: event.atSec }
        : now;
    case "ended":
      return { ...now, playing: false, atSec: event.atSec, pinned: true };
    case "ready":
      return { ...now, stage: "ready" };
    case "failed":
      return { ...now, stage: "failed", playing: false };
    case "putAway":
      return { ...now, stage: "poster", playing: false };
  }
}
