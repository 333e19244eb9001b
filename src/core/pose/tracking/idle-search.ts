// Paces the search while nobody is tracked. A change in the picture wakes it,
// so that a still, empty room costs little and an entrance is not missed.
import { type Body, meanJointScore, MIN_CLEAR_SCORE } from "@/core/pose/body";
import type { CameraFrame } from "@/core/pose/pose-frame";
import {
  type BrightnessGrid,
  hasChanged,
  sampleGrid,
} from "./frame-difference";
import { SEARCH_CROPS, wholeFrame } from "./framing";

export interface IdleSearch {
  /** Searches since someone was last read. Each takes another crop. */
  count: number;
  lastAtMs: number;
  /** The picture when a change was last noticed. */
  reference: BrightnessGrid | null;
  /** Searches since that change. */
  sinceChange: number;
  /** When a body was last tracked in vain. */
  falsePositiveAtMs: number;
}

const CHANGING_INTERVAL_MS = 160;
const STILL_INTERVAL_MS = 1500;

const FALSE_POSITIVE_MS = 10_000;

export function createIdleSearch(): IdleSearch {
  "worklet";
  return {
    count: 0,
    lastAtMs: -Infinity,
    reference: null,
    sinceChange: 0,
    falsePositiveAtMs: -Infinity,
  };
}

/** Someone is about: the next search starts afresh. */
export function wakeSearch(state: IdleSearch): void {
  "worklet";
  state.count = 0;
  state.sinceChange = 0;
}

/** Which search crop to try in this frame, or null to leave the frame out. */
export function nextSearch(
  state: IdleSearch,
  frame: CameraFrame,
): number | null {
  "worklet";
  if (!state.reference || hasChanged(state.reference, frame)) {
    if (state.sinceChange >= SEARCH_CROPS) wakeSearch(state);
    state.reference = sampleGrid(frame, wholeFrame(frame));
    state.sinceChange = 0;
  }
  const intervalMs =
    state.sinceChange < SEARCH_CROPS ? CHANGING_INTERVAL_MS : STILL_INTERVAL_MS;
  // After losing someone, and after stillness, every crop is tried without a pause.
  const isDue =
    state.count < SEARCH_CROPS ||
    frame.timestampMs - state.lastAtMs >= intervalMs;
  if (!isDue) return null;
  state.lastAtMs = frame.timestampMs;
  state.sinceChange++;
  return state.count++;
}

/** Soon after a false positive, a faint body is probably the same furniture again. */
export function isWorthTracking(
  state: IdleSearch,
  body: Body,
  nowMs: number,
): boolean {
  "worklet";
  return (
    meanJointScore(body) >= MIN_CLEAR_SCORE ||
    nowMs - state.falsePositiveAtMs >= FALSE_POSITIVE_MS
  );
}
