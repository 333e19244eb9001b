// Decides, frame by frame, what the large figures and the framing hint say.
import type { LiveSample } from "@/core/pose/live-sample";
import { PRECISION_DEG } from "@/core/takes/sessions";

/** One unsure frame greys the number; only a longer loss takes it away. */
const LOST_AFTER_MS = 700;

export interface LiveView {
  /** Null until the first frame. */
  readonly sample: LiveSample | null;
  /** The last frame that counted, unless she has been lost since. */
  readonly counted: LiveSample | null;
  /** When the frames stopped counting; null while they count. */
  readonly lostAtMs: number | null;
  /** A lift has begun since a hold was last reported. */
  readonly liftedSinceHold: boolean;
  /** Frames have stopped coming, so `sample` is no longer live. */
  readonly stale: boolean;
}

export const EMPTY_VIEW: LiveView = {
  sample: null,
  counted: null,
  lostAtMs: null,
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
    liftedSinceHold: view.liftedSinceHold || liftBegins,
    stale: false,
  };
}

export interface Reading {
  /** What the line over the figures says. `moving`: the leg has left its held angle. */
  readonly status:
    "waiting" | "live" | "keepHolding" | "moving" | "held" | "lastHeld";
  readonly angleDeg: number | null;
  /** The angle is a hold's, and not the live one. */
  readonly showsHold?: boolean;
  /** The figures are greyed. */
  readonly isUnsure?: boolean;
  readonly isNewBest?: boolean;
}

/** She may not see the screen with her leg up, so a hold shows until her next lift. */
export function readingOf(
  { sample, counted, liftedSinceHold, stale }: LiveView,
  latest: { readonly angleDeg: number; readonly isBest: boolean } | undefined,
): Reading {
  if (!sample) return { status: "waiting", angleDeg: null };
  const ofLastLift = latest !== undefined && !liftedSinceHold;
  // "Step back" shows alone, without praise or a call to keep holding.
  const isNewBest = ofLastLift && latest.isBest && !sample.footOutside;
  if (latest && sample.lift === "none") {
    // A lift that was not held may be a kick, or only a wobble on the way down.
    const status = ofLastLift ? "held" : "lastHeld";
    return { status, angleDeg: latest.angleDeg, showsHold: true, isNewBest };
  }
  const live = {
    angleDeg: counted?.angleDeg ?? null,
    isUnsure: stale || sample.angleDeg === null,
    isNewBest,
  };
  if (sample.lift === "held" && ofLastLift && live.angleDeg !== null) {
    const isStill = Math.abs(live.angleDeg - latest.angleDeg) <= PRECISION_DEG;
    return { ...live, status: isStill ? "held" : "moving" };
  }
  const canCount = counted && !stale && !sample.footOutside;
  const status = sample.lift === "unheld" && canCount ? "keepHolding" : "live";
  return { ...live, status };
}

export function framingHintOf({ sample, counted }: LiveView) {
  if (sample?.footOutside) return "stepBack";
  if (!sample || counted) return null;
  return sample.isInView ? "unread" : "stepIn";
}
