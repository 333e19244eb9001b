// The latest verifications of the current subject, kept while they still show her pose.
import type { Size } from "@/core/geometry/point";
import { type Body, type Legs, poseGapDeg, spreadDeg } from "@/core/pose/body";
import type { Crop } from "@/core/pose/crop";
import { MIN_LIFT_DEG } from "@/core/pose/leg-angle";
import { uprightCrop } from "@/core/pose/models/blazepose";
import { type CameraFrame, SAME_POSE_DEG } from "@/core/pose/pose-frame";
import {
  type BrightnessGrid,
  hasChanged,
} from "@/core/pose/tracking/frame-difference";
import {
  hasSureAnkles,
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
  /** When the live pose was last sent to BlazePose. */
  requestedAtMs: number;
  /** The picture around her at that time. Null once it has changed. */
  unchanged: BrightnessGrid | null;
  /** How many results there have been for this subject. */
  total: number;
  /** Whether any of those found a person. */
  hasSeenPerson: boolean;
}

export const MAX_RESULTS = 3;
export const MAX_AGE_MS = 4000;
/** Of the frame's short side. */
const WIDE_CROP = 0.8;

export function createVerificationBuffer(): VerificationBuffer {
  "worklet";
  return {
    results: [],
    requestedAtMs: -Infinity,
    unchanged: null,
    total: 0,
    hasSeenPerson: false,
  };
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
  buffer.hasSeenPerson ||= isPerson(verification.body);
}

/**
 * Moves each result on to this frame. Legs that are together leave both patches
 * on the one that stays, so their result lapses when the picture changes.
 */
export function trackVerifications(
  buffer: VerificationBuffer,
  frame: CameraFrame,
): void {
  "worklet";
  if (buffer.unchanged && hasChanged(buffer.unchanged, frame))
    buffer.unchanged = null;
  buffer.results = buffer.results
    .filter(
      ({ verification }) =>
        frame.timestampMs - verification.timestampMs < MAX_AGE_MS,
    )
    .map((result) =>
      buffer.unchanged || spreadDeg(result.body.legs) >= MIN_LIFT_DEG
        ? trackVerification(result, frame)
        : { ...result, shifts: null },
    );
}

/** A result whose patches are lost, as in poor light, stays while MoveNet sees its pose. */
export function dropLostResults(
  buffer: VerificationBuffer,
  seen: Body | null,
): void {
  "worklet";
  buffer.results = buffer.results.filter(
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

/** A result that misses an ankle counts against the pose, unless another has found both. */
export function bodiesToFuse(buffer: VerificationBuffer): Body[] {
  "worklet";
  const bodies = trackedBodies(buffer);
  return bodies.some(hasSureAnkles) ? bodies.filter(hasSureAnkles) : bodies;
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
export function nextCrop(
  buffer: VerificationBuffer,
  body: Body,
  { width, height }: Size,
): Crop {
  "worklet";
  const last = buffer.results
    .filter((result) => result.shifts !== null && isPerson(result.body))
    .pop();
  const crop = last ? last.verification.nextCrop : uprightCrop(body);
  const shift = last?.shifts?.[0] ?? { x: 0, y: 0 };
  // Both models fold the legs that they miss, so a crop that fits those cuts off the real ones.
  const wide = Math.min(2 * crop.side, WIDE_CROP * Math.min(width, height));
  return {
    x: crop.x + shift.x,
    y: crop.y + shift.y,
    side: hasSureAnkles(last?.body ?? body)
      ? crop.side
      : Math.max(crop.side, wide),
    turn: crop.turn,
    // Every other crop is a mirror image, on which the model errs in other ways.
    mirrored: buffer.total % 2 === 1,
  };
}
