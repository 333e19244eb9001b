// Decides when the live pose is worth a run of BlazePose, which costs as much as
// seven frames of MoveNet.
import {
  type Body,
  legGapDeg,
  type Legs,
  minJointScore,
} from "@/core/pose/body";
import type { PoseStatus } from "@/core/pose/pose-frame";
import { MAX_RESULTS, type VerificationBuffer } from "./verification-buffer";

export interface Schedule {
  /** The pose that the legs have stayed near, and since when. */
  stillLegs: Legs | null;
  stillSinceMs: number;
}

export interface LivePose {
  readonly status: PoseStatus;
  /** Null when a joint is unsure. */
  readonly angleDeg: number | null;
  readonly legs: Legs;
  /** What MoveNet found by itself. */
  readonly seen: Body | null;
  /** How many of the buffer's results show this pose. */
  readonly agreeing: number;
}

const STANDING_DEG = 24;
/** A raised leg that MoveNet has lost also looks like standing, but its ankle scores lower. */
const CLEARLY_STANDING_SCORE = 0.45;
/** MoveNet confuses a leg this high with the torso or an arm. */
const HIGH_LIFT_DEG = 130;
const ENOUGH_AGREEING = 2;
const REFRESH_MS = 1500;

const STILL_DEG = 3;
const STILL_MS = 190;

export function createSchedule(): Schedule {
  "worklet";
  return { stillLegs: null, stillSinceMs: -Infinity };
}

function updateStillness(schedule: Schedule, legs: Legs, nowMs: number) {
  "worklet";
  schedule.stillLegs ??= legs;
  if (legGapDeg(schedule.stillLegs, legs) <= STILL_DEG) return;
  schedule.stillLegs = legs;
  schedule.stillSinceMs = nowMs;
}

/** Takes in one frame's pose. A moving leg would have left it before the result came. */
export function needsVerification(
  schedule: Schedule,
  { results }: VerificationBuffer,
  { status, angleDeg, legs, seen, agreeing }: LivePose,
  nowMs: number,
): boolean {
  "worklet";
  updateStillness(schedule, legs, nowMs);
  // A result's arrival moves the pose too, but its patches show that she is still.
  const isMoving =
    nowMs - schedule.stillSinceMs < STILL_MS &&
    results.every(({ shifts }) => shifts === null);
  const latest = results[results.length - 1];
  const isFresh =
    latest !== undefined &&
    nowMs - latest.verification.timestampMs < REFRESH_MS;
  const hasEnough =
    isFresh &&
    (results.length === MAX_RESULTS ||
      (agreeing >= ENOUGH_AGREEING && agreeing === results.length));
  if (angleDeg === null || status === "unknownBody" || status === "suspect")
    return !hasEnough;
  if (angleDeg < STANDING_DEG) {
    const isClear =
      seen !== null && minJointScore(seen.legs) >= CLEARLY_STANDING_SCORE;
    return !isClear && !isMoving && agreeing === 0 && !hasEnough;
  }
  return !hasEnough && (!isMoving || angleDeg >= HIGH_LIFT_DEG);
}
