// One run of BlazePose on a crop: the request, its decoded result, and that result
// carried forward to later frames.
import { midpoint, type Point } from "@/core/geometry/point";
import {
  BLAZEPOSE_SIDE,
  type BlazePoseOutputs,
  decodeBlazePose,
  suggestedCrop,
} from "@/core/pose/models/blazepose";
import {
  type Body,
  buildLegs,
  hipsOf,
  keypoint,
  reachOf,
  legEnd,
  legGapDeg,
  minJointScore,
} from "@/core/pose/body";
import { type Crop, type Pixels, sampleCrop } from "@/core/pose/crop";
import { type Facing, readFacing } from "@/core/pose/classify/facing";
import type { CameraFrame } from "@/core/pose/pose-frame";
import {
  cutPatch,
  findPatch,
  type Patch,
  type ModelInput,
} from "./patch-tracking";

/** A crop for BlazePose, which runs on another thread. */
export interface VerifyRequest extends ModelInput {
  /** Of the frame that was cropped. */
  readonly timestampMs: number;
}

/** Plain data, as it crosses between threads. */
export interface Verification {
  readonly timestampMs: number;
  readonly body: Body;
  readonly facing: Facing;
  readonly nextCrop: Crop;
  /** The hips, then each shin. */
  readonly patches: readonly Patch[];
}

export interface TrackedVerification {
  readonly verification: Verification;
  /** How far each patch has moved. Empty before the first search; null once one is lost. */
  readonly shifts: readonly Point[] | null;
  /** Where its joints are by now. */
  readonly body: Body;
}

const MIN_SURE_SCORE = 0.4;
/** A patch can slide on to an arm, so a result is not carried further than this. */
const MAX_DRIFT_DEG = 7;

/** BlazePose's neck carries its score for there being a person in the crop. */
export function isPerson(body: Body): boolean {
  "worklet";
  return body.neck.score > 0.5;
}

export function isSure(body: Body): boolean {
  "worklet";
  return minJointScore(body.legs) > MIN_SURE_SCORE;
}

export function hasSureAnkles({ legs }: Body): boolean {
  "worklet";
  return legs.every(({ ankle }) => ankle.score > MIN_SURE_SCORE);
}

export function createRequest(frame: CameraFrame, crop: Crop): VerifyRequest {
  "worklet";
  // Its own buffer, as it outlives the frame.
  const input = new Int32Array(BLAZEPOSE_SIDE * BLAZEPOSE_SIDE);
  sampleCrop(frame, crop, input);
  const size = { width: frame.width, height: frame.height };
  return { input, crop, size, timestampMs: frame.timestampMs };
}

/** The same crop as a mirror image, on which the model errs in other ways. */
export function mirrorRequest(request: VerifyRequest): VerifyRequest {
  "worklet";
  const input = request.input.slice();
  for (let at = 0; at < input.length; at += BLAZEPOSE_SIDE)
    input.subarray(at, at + BLAZEPOSE_SIDE).reverse();
  const crop = { ...request.crop, mirrored: !request.crop.mirrored };
  return { ...request, input, crop };
}

export function decodeVerification(
  request: VerifyRequest,
  outputs: BlazePoseOutputs,
): Verification {
  "worklet";
  const body = decodeBlazePose(outputs, request.crop);
  const reach = reachOf(body);
  const hips = hipsOf(body.legs);
  const pelvis = {
    x: hips.x - (body.neck.x - hips.x) * 0.2,
    y: hips.y - (body.neck.y - hips.y) * 0.2,
  };
  const shins = body.legs.map((leg) => {
    const tip = legEnd(leg);
    const from =
      tip === leg.knee ? midpoint(leg.hip, tip) : midpoint(leg.knee, tip);
    return cutPatch(request, from, tip, 0.14 * reach);
  });
  return {
    timestampMs: request.timestampMs,
    body,
    facing: readFacing(outputs, request.crop),
    nextCrop: suggestedCrop(outputs, request.crop),
    patches: [
      cutPatch(request, midpoint(hips, body.neck), pelvis, 0.36 * reach),
      shins[0],
      shins[1],
    ],
  };
}

export function startTracking(verification: Verification): TrackedVerification {
  "worklet";
  return { verification, shifts: [], body: verification.body };
}

export function trackVerification(
  tracked: TrackedVerification,
  frame: Pixels,
): TrackedVerification {
  "worklet";
  if (!tracked.shifts) return tracked;
  const { verification } = tracked;
  const shifts: Point[] = [];
  for (let i = 0; i < verification.patches.length; i++) {
    const shift = findPatch(
      frame,
      verification.patches[i],
      tracked.shifts[i] ?? null,
    );
    if (!shift) return { verification, shifts: null, body: tracked.body };
    shifts.push(shift);
  }
  const moved = ({ x, y, score }: Body["neck"], by: Point) =>
    keypoint({ x: x + by.x, y: y + by.y }, score);
  const legs = buildLegs((side, joint) => {
    const leg = verification.body.legs[side];
    const shin = shifts[side + 1];
    if (joint === "hip") return moved(leg.hip, shifts[0]);
    const isTip = joint === "ankle" || legEnd(leg) === leg.knee;
    return moved(leg[joint], isTip ? shin : midpoint(shifts[0], shin));
  });
  const body = { legs, neck: moved(verification.body.neck, shifts[0]) };
  return legGapDeg(verification.body.legs, legs) > MAX_DRIFT_DEG
    ? { verification, shifts: null, body: tracked.body }
    : { verification, shifts, body };
}
