// A rate limit on the reading. When MoveNet takes an arm for a leg, the angle
// jumps further than a leg can turn, and is then doubted until BlazePose agrees.

export interface JumpFilter {
  /** The last angle that was believed. */
  believedDeg: number | null;
}

export interface Reading {
  /** Null when a joint is unsure. */
  readonly angleDeg: number | null;
  /** Since the previous frame. */
  readonly elapsedMs: number;
  readonly isVerified: boolean;
  /** MoveNet scored every joint well. */
  readonly isClear: boolean;
}

const NOISE_DEG = 15;
/** A grand battement's top speed. */
const MAX_DEG_PER_MS = 0.7;
/** On a slow phone, any angle would otherwise be within reach. */
const MAX_STEP_DEG = 70;

export function createJumpFilter(): JumpFilter {
  "worklet";
  return { believedDeg: null };
}

export function isJump(
  filter: JumpFilter,
  { angleDeg, elapsedMs, isVerified, isClear }: Reading,
): boolean {
  "worklet";
  if (angleDeg === null) return false;
  const { believedDeg } = filter;
  const limitDeg = Math.min(
    MAX_STEP_DEG,
    NOISE_DEG + MAX_DEG_PER_MS * elapsedMs,
  );
  const stepDeg = angleDeg - (believedDeg ?? 0);
  // A clear first reading needs no past, and a clear lower one can do no harm.
  const isBelieved =
    isVerified ||
    Math.abs(stepDeg) <= limitDeg ||
    (isClear && (believedDeg === null || stepDeg < 0));
  if (isBelieved) filter.believedDeg = angleDeg;
  return !isBelieved;
}
