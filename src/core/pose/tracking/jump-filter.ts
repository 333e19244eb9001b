// A rate limit on the reading. When MoveNet takes an arm for a leg, or loses a
// raised leg, the angle jumps, and is then doubted until BlazePose agrees.
import {
  type Body,
  meanJointScore,
  MIN_CLEAR_SCORE,
  minJointScore,
} from "@/core/pose/body";

export interface JumpFilter {
  /** The last angle that was believed. */
  believedDeg: number | null;
  believedAtMs: number;
  /** A reading has been doubted since then. */
  isDoubting: boolean;
}

export interface Reading {
  /** Null when a joint is unsure. */
  readonly angleDeg: number | null;
  readonly timestampMs: number;
  readonly isVerified: boolean;
  /** What MoveNet found by itself. */
  readonly seen: Body | null;
}

// A real kick nearly always scores this much, and a misplaced ankle less.
const CONFIDENT_MIN_SCORE = 0.5;
const CONFIDENT_MEAN_SCORE = 0.77;

const NOISE_DEG = 15;

// The caps matter on a slow phone, where any angle is within reach of a frame.
const KICK = { degPerMs: 0.7, maxDeg: 70 };
const SLOW_LIFT = { degPerMs: 0.1, maxDeg: 28 };

/** BlazePose is not always sure of a standing dancer, so doubt about a drop ends. */
const MAX_DROP_DOUBT_MS = 700;

export function createJumpFilter(): JumpFilter {
  "worklet";
  return { believedDeg: null, believedAtMs: -Infinity, isDoubting: false };
}

function isPlausible(
  { believedDeg, believedAtMs, isDoubting }: JumpFilter,
  angleDeg: number,
  { timestampMs, seen }: Reading,
): boolean {
  "worklet";
  if (!seen || meanJointScore(seen) < MIN_CLEAR_SCORE) return false;
  const isConfident =
    minJointScore(seen.legs) >= CONFIDENT_MIN_SCORE &&
    meanJointScore(seen) >= CONFIDENT_MEAN_SCORE;
  if (believedDeg === null && !isDoubting && isConfident) return true;
  const elapsedMs = timestampMs - believedAtMs;
  const stepDeg = angleDeg - (believedDeg ?? 0);
  if (stepDeg < 0 && elapsedMs >= MAX_DROP_DOUBT_MS) return true;
  const { degPerMs, maxDeg } =
    isConfident && (!isDoubting || stepDeg < 0) ? KICK : SLOW_LIFT;
  return (
    Math.abs(stepDeg) <= Math.min(maxDeg, NOISE_DEG + degPerMs * elapsedMs)
  );
}

/** Takes in one frame's reading. True when it is not to be shown. */
export function isJump(filter: JumpFilter, reading: Reading): boolean {
  "worklet";
  const { angleDeg, timestampMs, isVerified } = reading;
  if (angleDeg === null) return false;
  filter.isDoubting = !isVerified && !isPlausible(filter, angleDeg, reading);
  if (!filter.isDoubting) {
    filter.believedDeg = angleDeg;
    filter.believedAtMs = timestampMs;
  }
  return filter.isDoubting;
}
