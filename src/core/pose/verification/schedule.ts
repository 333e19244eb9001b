// Decides when the live pose is worth a run of BlazePose, which costs as much as
// seven frames of MoveNet.
import { legGapDeg, type Legs } from "@/core/pose/body";
import { MIN_LIFT_DEG } from "@/core/pose/leg-angle";
import type { PoseStatus } from "@/core/pose/pose-frame";
import {
  MAX_AGE_MS,
  MAX_RESULTS,
  type VerificationBuffer,
} from "./verification-buffer";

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
  /** How many of the buffer's results show this pose. */
  readonly agreeing: number;
}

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
  { results, requestedAtMs, unchanged }: VerificationBuffer,
  { status, angleDeg, legs, agreeing }: LivePose,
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
  // With a leg by her head, MoveNet can be sure that both ankles are on the floor.
  if (angleDeg < MIN_LIFT_DEG) {
    const intervalMs = unchanged || isMoving ? MAX_AGE_MS : REFRESH_MS;
    const isDisputed = agreeing < results.length && !hasEnough;
    return isDisputed || nowMs - requestedAtMs >= intervalMs;
  }
  return !hasEnough && (!isMoving || angleDeg >= HIGH_LIFT_DEG);
}
