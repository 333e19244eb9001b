// Decides when the live pose is worth a run of BlazePose, which costs as much as
// seven frames of MoveNet.
import { type Body, minJointScore } from "@/core/pose/body";
import type { PoseStatus } from "@/core/pose/pose-frame";
import { MAX_RESULTS, type VerificationBuffer } from "./verification-buffer";

export interface LivePose {
  readonly status: PoseStatus;
  /** Null when a joint is unsure. */
  readonly angleDeg: number | null;
  readonly isMoving: boolean;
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

export function needsVerification(
  { results }: VerificationBuffer,
  { status, angleDeg, isMoving, seen, agreeing }: LivePose,
  nowMs: number,
): boolean {
  "worklet";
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
