// The player's state, as a pure reducer. It plays one span of the take, so a
// trimmed version is previewed from the recorded file with no export.
import type { Span } from "@/core/overlay/track";

export interface Playback {
  readonly span: Span;
  /** `released`: no native player is held, so neither sound nor a decoder. */
  readonly surface: "released" | "loading" | "ready" | "failed";
  /**
   * - `poster`: the best frame covers the video, before play and after the end.
   * - `paused`: stopped in play; the last frames' times may still arrive.
   * - `placed`: paused by a seek; late or rounded times do not move it.
   */
  readonly state: "poster" | "playing" | "paused" | "placed";
  readonly atSec: number;
  /** Where the surface must go. Each seek makes a new object. */
  readonly seek: { readonly toSec: number };
  /** How many more times from before that seek may still be passed over. */
  readonly staleTimesLeft: number;
}

export type PlaybackEvent =
  | {
      readonly kind:
        "play" | "pause" | "ended" | "load" | "ready" | "failed" | "release";
    }
  | { readonly kind: "seek" | "time"; readonly atSec: number }
  | { readonly kind: "span"; readonly span: Span };

/** Play from this near the end starts again. */
const END_SEC = 0.1;

// After a seek a phone still delivers the times that it had queued, and Android
// does not always say when a seek is done. A time far from the target is stale.
const SEEK_REACHED_SEC = 0.5;
const MAX_STALE_TIMES = 10;

function positionAt(atSec: number) {
  return { atSec, seek: { toSec: atSec }, staleTimesLeft: MAX_STALE_TIMES };
}

export function initialPlayback(span: Span): Playback {
  return {
    span,
    surface: "released",
    state: "poster",
    ...positionAt(span.start),
  };
}

function rewound(now: Playback, span = now.span): Playback {
  return { ...initialPlayback(span), surface: now.surface };
}

function afterTime(now: Playback, atSec: number): Playback {
  const moving = now.state === "playing" || now.state === "paused";
  if (now.surface !== "ready" || !moving) return now;
  if (
    now.staleTimesLeft > 0 &&
    Math.abs(atSec - now.seek.toSec) > SEEK_REACHED_SEC
  ) {
    return { ...now, staleTimesLeft: now.staleTimesLeft - 1 };
  }
  if (atSec >= now.span.end) return rewound(now);
  // The frame on show at the span's start may have begun just before it.
  return { ...now, atSec: Math.max(atSec, now.span.start), staleTimesLeft: 0 };
}

export function playbackReducer(now: Playback, event: PlaybackEvent): Playback {
  const { span } = now;
  const paused = now.state === "playing" ? "paused" : now.state;
  const retried = now.surface === "failed" ? "loading" : now.surface;
  switch (event.kind) {
    case "play": {
      const from = now.atSec >= span.end - END_SEC ? rewound(now) : now;
      return { ...from, surface: retried, state: "playing" };
    }
    case "pause":
      return { ...now, state: paused };
    case "seek":
      return {
        ...now,
        ...positionAt(Math.max(span.start, Math.min(event.atSec, span.end))),
        surface: retried,
        state: now.state === "playing" ? "playing" : "placed",
      };
    case "time":
      return afterTime(now, event.atSec);
    case "span":
      return rewound(now, event.span);
    case "ended":
      return now.state === "playing" ? rewound(now) : now;
    case "load":
      return { ...now, surface: "loading" };
    case "ready":
      return now.surface === "loading"
        ? { ...now, ...positionAt(now.atSec), surface: "ready" }
        : now;
    case "failed":
      return { ...now, surface: "failed", state: paused };
    case "release":
      return { ...now, surface: "released", state: paused };
  }
}
