// The latest verifications of the current subject, kept while they still show her pose.
import {
  type Body,
  type Legs,
  minJointScore,
  poseGapDeg,
  spreadDeg,
} from "@/core/pose/body";
import type { Crop } from "@/core/pose/crop";
import { uprightCrop } from "@/core/pose/models/blazepose";
import { type CameraFrame, SAME_POSE_DEG } from "@/core/pose/pose-frame";
import {
  isPerson,
  isSure,
  startTracking,
  type TrackedVerification,
  trackVerification,
  type Verification,
} from "./verification";

interface BufferedResult extends TrackedVerification {
  /** MoveNet's own angle in the result's frame. */
  readonly moveNetDeg: number;
}

export interface VerificationBuffer {
  /** Oldest first. */
  results: BufferedResult[];
  /** MoveNet's own angle in the latest frame in which it saw her. */
  moveNetDeg: number;
  /** How many there have been for this subject. */
  total: number;
  /** Whether any of those found a person. */
  hasSeenPerson: boolean;
}

export const MAX_RESULTS = 3;
const MAX_AGE_MS = 4000;
const TOGETHER_DEG = 20;
const VERY_SURE_SCORE = 0.7;

export function createVerificationBuffer(): VerificationBuffer {
  "worklet";
  return { results: [], moveNetDeg: 0, total: 0, hasSeenPerson: false };
}

export function addVerification(
  buffer: VerificationBuffer,
  verification: Verification,
  moveNetDeg: number,
): void {
  "worklet";
  buffer.results = buffer.results
    .concat({ ...startTracking(verification), moveNetDeg })
    .slice(-MAX_RESULTS);
  buffer.total++;
  buffer.hasSeenPerson ||= isPerson(verification.body);
}

/** Legs that were together leave both patches on the one that stays, so MoveNet must tell. */
function haveLegsParted(result: BufferedResult, moveNetDeg: number): boolean {
  "worklet";
  return (
    spreadDeg(result.verification.body.legs) < TOGETHER_DEG &&
    moveNetDeg > result.moveNetDeg + TOGETHER_DEG
  );
}

/**
 * Moves each result on to this frame. One whose patches are lost, as they can be
 * in poor light, stays for as long as MoveNet sees its pose.
 */
export function trackVerifications(
  buffer: VerificationBuffer,
  frame: CameraFrame,
  seen: Body | null,
): void {
  "worklet";
  if (seen) buffer.moveNetDeg = spreadDeg(seen.legs);
  buffer.results = buffer.results
    .filter((result) => !haveLegsParted(result, buffer.moveNetDeg))
    .filter(
      ({ verification }) =>
        frame.timestampMs - verification.timestampMs < MAX_AGE_MS,
    )
    .map((result) => ({ ...result, ...trackVerification(result, frame) }))
    .filter(
      ({ shifts, body }) =>
        shifts !== null ||
        (seen !== null && poseGapDeg(seen.legs, body.legs) < SAME_POSE_DEG),
    );
}

/** The results whose patches were found in this frame. */
function trackedBodies(buffer: VerificationBuffer): Body[] {
  "worklet";
  return buffer.results
    .filter(({ shifts }) => shifts !== null)
    .map(({ body }) => body);
}

/**
 * An unsure result counts against the pose, unless its crop was evidently bad:
 * another result is sure, or it saw a person of whose legs MoveNet is very sure.
 */
export function bodiesToFuse(
  buffer: VerificationBuffer,
  seen: Body | null,
): Body[] {
  "worklet";
  const bodies = trackedBodies(buffer);
  const isOverruled =
    bodies.some(isSure) ||
    (bodies.every(isPerson) &&
      seen !== null &&
      minJointScore(seen.legs) >= VERY_SURE_SCORE);
  return isOverruled ? bodies.filter(isSure) : bodies;
}

/** Enough tries to give up on a body that has given no reading. */
export function hasUsedAllAttempts({
  total,
  hasSeenPerson,
}: VerificationBuffer): boolean {
  "worklet";
  return total >= (hasSeenPerson ? MAX_RESULTS : 2);
}

/** A result has arrived since the last frame that was analysed. */
export function hasNewResult({ results }: VerificationBuffer): boolean {
  "worklet";
  return results.some(({ shifts }) => shifts?.length === 0);
}

/** The latest result that is sure of both legs in this frame. */
export function latestSureBody(buffer: VerificationBuffer): Body | null {
  "worklet";
  return trackedBodies(buffer).filter(isSure).pop() ?? null;
}

/** The sure results that show these legs. */
export function agreeingWith(
  buffer: VerificationBuffer,
  legs: Legs,
): TrackedVerification[] {
  "worklet";
  return buffer.results.filter(
    ({ body }) => isSure(body) && poseGapDeg(legs, body.legs) < SAME_POSE_DEG,
  );
}

/** BlazePose frames her better than MoveNet can, once it has seen her. */
export function nextCrop(buffer: VerificationBuffer, body: Body): Crop {
  "worklet";
  const last = buffer.results
    .filter((result) => result.shifts !== null && isPerson(result.body))
    .pop();
  const crop = last ? last.verification.nextCrop : uprightCrop(body);
  const shift = last?.shifts?.[0] ?? { x: 0, y: 0 };
  return {
    x: crop.x + shift.x,
    y: crop.y + shift.y,
    side: crop.side,
    turn: crop.turn,
    // Every other crop is a mirror image, on which the model errs in other ways.
    mirrored: buffer.total % 2 === 1,
  };
}
