// The latest verifications of the current subject, kept while they still show her pose.
import { type Body, type Legs, poseGapDeg } from "@/core/pose/body";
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

export interface VerificationBuffer {
  /** Oldest first. */
  results: TrackedVerification[];
  /** How many there have been for this subject. */
  total: number;
}

export const MAX_RESULTS = 3;
const MAX_AGE_MS = 4000;

export function createVerificationBuffer(): VerificationBuffer {
  "worklet";
  return { results: [], total: 0 };
}

export function addVerification(
  buffer: VerificationBuffer,
  verification: Verification,
): void {
  "worklet";
  buffer.results = buffer.results
    .concat(startTracking(verification))
    .slice(-MAX_RESULTS);
  buffer.total++;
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
  buffer.results = buffer.results
    .filter(
      ({ verification }) =>
        frame.timestampMs - verification.timestampMs < MAX_AGE_MS,
    )
    .map((result) => trackVerification(result, frame))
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

/** If one result is sure, another that found nobody had a bad crop and is left out. */
export function bodiesToFuse(buffer: VerificationBuffer): Body[] {
  "worklet";
  const bodies = trackedBodies(buffer);
  return bodies.some(isSure) ? bodies.filter(isPerson) : bodies;
}

/** Two results, and nobody in either. */
export function seesNobody(buffer: VerificationBuffer): boolean {
  "worklet";
  return (
    buffer.results.length >= 2 &&
    !buffer.results.some(({ body }) => isPerson(body))
  );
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
