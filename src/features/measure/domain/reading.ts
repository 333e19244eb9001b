// Decides, frame by frame, what the large figures and the framing hint say.
import type { LiveSample } from "@/core/pose/live-sample";
import type { ReportedHold } from "./hold-group";

/** One unsure frame greys the number; only a longer loss takes it away. */
const LOST_AFTER_MS = 700;

/** A foot that is misread for a frame or two must not flash "Step back". */
const FOOT_OUTSIDE_AFTER_MS = 300;

export interface LiveView {
  /** Null until the first frame. */
  readonly sample: LiveSample | null;
  /** The last frame that counted, unless she has been lost since. */
  readonly counted: LiveSample | null;
  /** When the frames stopped counting; null while they count. */
  readonly lostAtMs: number | null;
  /** When a foot left the picture; null while both are inside. */
  readonly footOutsideAtMs: number | null;
  /** A lift has begun since a hold was last reported. */
  readonly liftedSinceHold: boolean;
  /** Frames have stopped coming, so `sample` is no longer live. */
  readonly stale: boolean;
}

export const EMPTY_VIEW: LiveView = {
  sample: null,
  counted: null,
  lostAtMs: null,
  footOutsideAtMs: null,
  liftedSinceHold: false,
  stale: false,
};

export function nextView(view: LiveView, sample: LiveSample): LiveView {
  // Timed from the first lost frame, so that one alone never counts, however slow.
  const { timestampMs: nowMs } = sample;
  const lostAtMs = sample.angleDeg === null ? (view.lostAtMs ?? nowMs) : null;
  const lost = lostAtMs !== null && nowMs - lostAtMs >= LOST_AFTER_MS;
  const last = lostAtMs === null ? sample : view.counted;
  const liftBegins =
    sample.lift !== "none" && (view.sample?.lift ?? "none") === "none";
  return {
    sample,
    counted: lost ? null : last,
    lostAtMs,
    footOutsideAtMs: sample.footOutside
      ? (view.footOutsideAtMs ?? nowMs)
      : null,
    liftedSinceHold: view.liftedSinceHold || liftBegins,
    stale: false,
  };
}

export interface Reading {
  readonly kind:
    "waiting" | "live" | "unsure" | "keepHolding" | "held" | "lastHeld";
  readonly angleDeg: number | null;
  readonly isNewBest: boolean;
}

/** She may not see the screen with her leg up, so a hold shows until her next lift. */
export function readingOf(
  { sample, counted, liftedSinceHold, stale }: LiveView,
  latest: ReportedHold | null,
): Reading {
  if (!sample) return { kind: "waiting", angleDeg: null, isNewBest: false };
  const ofLastLift = latest !== null && !liftedSinceHold;
  const isNewBest = ofLastLift && latest.isBest;
  if (latest && sample.lift === "none") {
    // A lift that was not held may be a kick, or only a wobble on the way down.
    const kind = ofLastLift ? "held" : "lastHeld";
    return { kind, angleDeg: latest.draft.bestAngleDeg, isNewBest };
  }
  const angleDeg = counted?.angleDeg ?? null;
  if (stale || angleDeg === null)
    return { kind: "unsure", angleDeg, isNewBest };
  if (sample.lift === "unheld") {
    return { kind: "keepHolding", angleDeg, isNewBest };
  }
  const kind = sample.angleDeg === null ? "unsure" : "live";
  return { kind, angleDeg, isNewBest };
}

export function framingHintOf({ sample, counted, footOutsideAtMs }: LiveView) {
  if (!sample) return null;
  const outsideMs = sample.timestampMs - (footOutsideAtMs ?? Infinity);
  if (outsideMs >= FOOT_OUTSIDE_AFTER_MS) return "stepBack";
  return counted ? null : "stepIn";
}
