// The player's state, as a pure reducer. It plays one span of the take, so a
// trimmed version is previewed from the recorded file with no export.
import type { Span } from "@/core/overlay/track";

/**
 * What a tap asks of the player: to `show` the poster, to `play` from the start,
 * or to `jump` to the hold. Each is a new object, so a second tap acts again.
 */
export interface Cue {
  readonly kind: "show" | "play" | "jump";
}

interface Playback {
  readonly span: Span;
  /** `released`: no native player is held, so neither sound nor a decoder. */
  readonly surface: "released" | "loading" | "ready" | "failed";
  /**
   * - `poster`: it rests on the hold's frame, before play and after the end.
   * - `paused`: stopped in play; the last frames' times may still arrive.
   * - `seeked`: paused by a seek; late or rounded times do not move it.
   */
  readonly state: "poster" | "playing" | "paused" | "seeked";
  readonly atSec: number;
  /** Where the surface must go. Each seek makes a new object. */
  readonly seek: { readonly toSec: number };
  /** How many more times from before that seek may still be ignored. */
  readonly staleTimesLeft: number;
}

type PlaybackEvent =
  | {
      readonly kind:
        "play" | "pause" | "ended" | "load" | "ready" | "failed" | "release";
    }
  | { readonly kind: "seek" | "time"; readonly atSec: number }
  /** `choose` starts another version; `adjust` corrects the span of the same one. */
  | { readonly kind: "choose" | "adjust"; readonly span: Span };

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

function rewound(current: Playback, span = current.span): Playback {
  return { ...initialPlayback(span), surface: current.surface };
}

/** Play may be tapped before the file's length and track are known, and must go on. */
function adjusted(current: Playback, span: Span): Playback {
  const { state, atSec } = current;
  if (state !== "poster" && atSec >= span.start && atSec < span.end) {
    return { ...current, span };
  }
  const playsOn = state === "playing" && span.end > span.start;
  return { ...rewound(current, span), state: playsOn ? "playing" : "poster" };
}

function afterTime(current: Playback, atSec: number): Playback {
  const moving = current.state === "playing" || current.state === "paused";
  if (current.surface !== "ready" || !moving) return current;
  if (
    current.staleTimesLeft > 0 &&
    Math.abs(atSec - current.seek.toSec) > SEEK_REACHED_SEC
  ) {
    return { ...current, staleTimesLeft: current.staleTimesLeft - 1 };
  }
  if (atSec >= current.span.end) return rewound(current);
  // The frame on show at the span's start may have begun just before it.
  return {
    ...current,
    atSec: Math.max(atSec, current.span.start),
    staleTimesLeft: 0,
  };
}

export function playbackReducer(
  current: Playback,
  event: PlaybackEvent,
): Playback {
  const { span } = current;
  const paused = current.state === "playing" ? "paused" : current.state;
  const retried = current.surface === "failed" ? "loading" : current.surface;
  switch (event.kind) {
    case "play": {
      const from =
        current.atSec >= span.end - END_SEC ? rewound(current) : current;
      return { ...from, surface: retried, state: "playing" };
    }
    case "pause":
      return { ...current, state: paused };
    case "seek":
      return {
        ...current,
        ...positionAt(Math.max(span.start, Math.min(event.atSec, span.end))),
        surface: retried,
        state: current.state === "playing" ? "playing" : "seeked",
      };
    case "time":
      return afterTime(current, event.atSec);
    case "choose":
      return rewound(current, event.span);
    case "adjust":
      return adjusted(current, event.span);
    case "ended":
      return current.state === "playing" ? rewound(current) : current;
    case "load":
      return { ...current, surface: "loading" };
    case "ready":
      return current.surface === "loading"
        ? { ...current, ...positionAt(current.atSec), surface: "ready" }
        : current;
    case "failed":
      return { ...current, surface: "failed", state: paused };
    case "release":
      return { ...current, surface: "released", state: paused };
  }
}
