// Judges a hold from BlazePose's results on the hold's own frame.
import {
  keypointsOf,
  type Legs,
  mirrorLegs,
  poseGapDeg,
} from "@/core/pose/body";
import { classifyPose } from "@/core/pose/classify/classify-pose";
import type { HeldPose } from "@/core/pose/holds/lift";
import { readLegs } from "@/core/pose/leg-angle";
import {
  AGREE_DEG,
  fusePoses,
  BLAZEPOSE_WEIGHTS,
} from "@/core/pose/tracking/fuse-poses";
import {
  isSure,
  mirrorRequest,
  type Verification,
  type VerifyRequest,
} from "./verification";

export interface HoldCheck {
  readonly request: VerifyRequest;
  /** The live pose in that frame. */
  readonly legs: Legs;
  readonly isShownMirrored: boolean;
  readonly results: Verification[];
}

/** The crop, then its mirror image. */
const MAX_ATTEMPTS = 2;
/** MoveNet reads a raised leg a few degrees low, but places the hips well. */
const LIVE_HIPS_ONLY = { weight: 0, hipWeight: 1.5 };

export function nextRequest({ request, results }: HoldCheck): VerifyRequest {
  "worklet";
  return results.length === 0 ? request : mirrorRequest(request);
}

/** The sure results that agree with the live pose or, failing that, with each other. */
function trustedResults({ legs, results }: HoldCheck): Verification[] {
  "worklet";
  const sure = results.filter(({ body }) => isSure(body));
  const agreeWith = (other: Legs) =>
    sure.filter(({ body }) => poseGapDeg(other, body.legs) < AGREE_DEG);
  return sure.length > 1 && agreeWith(sure[0].body.legs).length > 1
    ? sure
    : agreeWith(legs);
}

/** An accepted hold takes its legs, and so its angle, from BlazePose. */
export function judgeHold(check: HoldCheck): HeldPose | "retry" | "refused" {
  "worklet";
  const trusted = trustedResults(check);
  if (trusted.length === 0)
    return check.results.length < MAX_ATTEMPTS ? "retry" : "refused";
  const { size, timestampMs } = check.request;
  const poses = trusted
    .map(({ body }) => ({ legs: body.legs, ...BLAZEPOSE_WEIGHTS }))
    .concat({ legs: check.legs, ...LIVE_HIPS_ONLY });
  const fused = fusePoses(poses, size);
  const poseClass = classifyPose(
    { legs: fused, neck: trusted[0].body.neck },
    size,
    trusted.map(({ facing }) => facing),
  );
  if (!poseClass) return "refused";
  const { direction, isSplit, isOversplit } = poseClass;
  const { legs, angleDeg, confidence } = readLegs(
    keypointsOf(check.isShownMirrored ? mirrorLegs(fused, size.width) : fused),
    isOversplit,
  );
  if (angleDeg === null) return "refused";
  return { timestampMs, size, legs, angleDeg, confidence, direction, isSplit };
}
