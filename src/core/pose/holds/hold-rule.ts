// The hold rule: five frames in a row, each within 3° of their median.
export const HOLD_FRAMES = 5;
const HOLD_TOLERANCE_DEG = 3;

/** At most 15 frames a second count, or a glitch would pass for a hold at 60. */
export const HOLD_STEP_MS = 66;

/** The median of the frames if they make a hold. */
export function heldFrame<Frame extends { readonly correctedDeg: number }>(
  frames: readonly Frame[],
): Frame | null {
  "worklet";
  if (frames.length < HOLD_FRAMES) return null;
  const sorted = frames.slice().sort((a, b) => a.correctedDeg - b.correctedDeg);
  const median = sorted[sorted.length >> 1];
  // Angles have one decimal, and 93.4 - 90.4 is a little over 3 in binary.
  const limit = HOLD_TOLERANCE_DEG + 1e-9;
  return sorted.every(
    (f) => Math.abs(f.correctedDeg - median.correctedDeg) <= limit,
  )
    ? median
    : null;
}
