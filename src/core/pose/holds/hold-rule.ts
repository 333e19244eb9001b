// The hold rule: five frames in a row, each within 3° of their median.
export const HOLD_FRAMES = 5;
const HOLD_TOLERANCE_DEG = 3;

/** At most 15 frames a second count, or a glitch would pass for a hold at 60. */
export const HOLD_STEP_MS = 66;

/** The index of the median angle if they make a hold, else -1. */
export function heldIndex(angles: readonly number[]): number {
  "worklet";
  if (angles.length < HOLD_FRAMES) return -1;
  const order = angles.map((_, i) => i).sort((a, b) => angles[a] - angles[b]);
  const median = order[order.length >> 1];
  // Angles have one decimal, and 93.4 - 90.4 is a little over 3 in binary.
  const isNear = (deg: number) =>
    Math.abs(deg - angles[median]) <= HOLD_TOLERANCE_DEG + 1e-9;
  return angles.every(isNear) ? median : -1;
}
