// Decides, frame by frame, what the large figures and the framing hint say.
import type { LiveSample } from "@/core/pose/live-sample";
import type { ReportedHold } from "./hold-group";

/** One unsure frame greys the number; only a longer loss takes it away. */
const LOST_AFTER_MS = 700;

export interface LiveView {
  /** Null until the first frame. */
  readonly sample: LiveSample | null;
  /** The last frame that counted, unless she has been lost since. */
  readonly counted: LiveSample | null;
  /** When her latest lift began. */
  readonly liftStartMs: number;
  /** Frames have stopped coming, so `sample` is no longer live. */
  readonly stale: boolean;
}

export const EMPTY_VIEW: LiveView = {
  sample: null,
  counted: null,
  liftStartMs: -Infinity,
  stale: false,
};

export function nextView(view: LiveView, sample: LiveSample): LiveView {
  const last = sample.angleDeg === null ? view.counted : sample;
  const recent = last && sample.timestampMs - last.timestampMs < LOST_AFTER_MS;
  const liftBegins =
    sample.lift !== "none" && (view.sample?.lift ?? "none") === "none";
  return {
    sample,
    counted: recent ? last : null,
    liftStartMs: liftBegins ? sample.timestampMs : view.liftStartMs,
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
  { sample, counted, liftStartMs, stale }: LiveView,
  latest: ReportedHold | null,
): Reading {
  if (!sample) return { kind: "waiting", angleDeg: null, isNewBest: false };
  const ofLastLift = latest !== null && latest.hold.timestampMs >= liftStartMs;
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

export function framingHintOf({ sample, counted }: LiveView) {
  if (!sample) return null;
  if (sample.footOutside) return "stepBack";
  return counted ? null : "stepIn";
}
