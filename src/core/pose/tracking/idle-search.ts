// Paces the search while nobody is tracked. Frame differencing on a coarse grid
// wakes it, so that a still, empty room costs little and an entrance is not missed.
import type { CameraFrame } from "@/core/pose/pose-frame";
import { SEARCH_CROPS } from "./framing";

export interface IdleSearch {
  /** Searches since someone was last read. Each takes another crop. */
  count: number;
  lastAtMs: number;
  /** The grid's brightness when a change was last noticed. */
  reference: number[];
  /** Searches since that change. */
  sinceChange: number;
}

const GRID = 32;
const MIN_BRIGHTNESS_CHANGE = 28;
const MIN_CHANGED_CELLS = 6;

const CHANGING_INTERVAL_MS = 160;
const STILL_INTERVAL_MS = 1500;

export function createIdleSearch(): IdleSearch {
  "worklet";
  return { count: 0, lastAtMs: -Infinity, reference: [], sinceChange: 0 };
}

/** Each cell is the mean green of two pixels, which evens out sensor noise. */
function sampleGrid({ words, stride, width, height }: CameraFrame): number[] {
  "worklet";
  const cells = [];
  for (let row = 0; row < GRID; row++) {
    const y = Math.floor(((row + 0.5) * (height - 1)) / GRID);
    for (let column = 0; column < GRID; column++) {
      const at = y * stride + Math.floor(((column + 0.5) * (width - 1)) / GRID);
      cells.push(((words[at] & 0xfe00) + (words[at + 1] & 0xfe00)) >> 9);
    }
  }
  return cells;
}

function hasChanged(reference: number[], cells: number[]): boolean {
  "worklet";
  const changed = cells.filter(
    (cell, i) => Math.abs(cell - reference[i]) > MIN_BRIGHTNESS_CHANGE,
  );
  return reference.length === 0 || changed.length >= MIN_CHANGED_CELLS;
}

/** Which search crop to try in this frame, or null to leave the frame out. */
export function nextSearch(
  state: IdleSearch,
  frame: CameraFrame,
): number | null {
  "worklet";
  const cells = sampleGrid(frame);
  if (hasChanged(state.reference, cells)) {
    if (state.sinceChange >= SEARCH_CROPS) state.count = 0;
    state.reference = cells;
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
