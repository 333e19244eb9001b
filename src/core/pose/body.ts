// The joints that either model finds, and measures taken on them.
import { bearingDeg, turnDeg } from "@/core/geometry/angles";
import { distance, midpoint, type Point } from "@/core/geometry/point";
import type { Keypoint, PoseFrame } from "./pose-frame";

export interface LegPoints {
  readonly hip: Keypoint;
  readonly knee: Keypoint;
  readonly ankle: Keypoint;
}

export type Legs = readonly [LegPoints, LegPoints];

/** What one run of one model found, in frame pixels, with its raw scores. */
export interface Body {
  readonly legs: Legs;
  /** Midway between the shoulders. */
  readonly neck: Keypoint;
}

export function keypoint(at: Point, score: number): Keypoint {
  "worklet";
  return { x: at.x, y: at.y, score };
}

/** New legs, joint by joint. */
export function buildLegs(
  jointAt: (side: number, joint: keyof LegPoints) => Keypoint,
): Legs {
  "worklet";
  const leg = (side: number) => ({
    hip: jointAt(side, "hip"),
    knee: jointAt(side, "knee"),
    ankle: jointAt(side, "ankle"),
  });
  return [leg(0), leg(1)];
}

export function keypointsOf([left, right]: Legs): PoseFrame["keypoints"] {
  "worklet";
  return {
    leftHip: left.hip,
    leftKnee: left.knee,
    leftAnkle: left.ankle,
    rightHip: right.hip,
    rightKnee: right.knee,
    rightAnkle: right.ankle,
  };
}

/** The legs as a mirror shows them. */
export function mirrorLegs(legs: Legs, width: number): Legs {
  "worklet";
  return buildLegs((side, joint) => {
    const { x, y, score } = legs[side][joint];
    return { x: width - x, y, score };
  });
}

export function hipsOf(legs: Legs): Point {
  "worklet";
  return midpoint(legs[0].hip, legs[1].hip);
}

export function torsoOf(body: Body): number {
  "worklet";
  return distance(hipsOf(body.legs), body.neck);
}

/** How far from the hips a straight leg could reach, found or not. */
export function reachOf(body: Body): number {
  "worklet";
  const hips = hipsOf(body.legs);
  const lengthOf = ({ knee, ankle }: LegPoints) =>
    distance(hips, knee) + distance(knee, ankle);
  const spanOf = ({ ankle }: LegPoints) =>
    ankle.score > 0.2 ? distance(hips, ankle) : 0;
  const [a, b] = body.legs;
  // A knee found on the other leg makes one length far too long.
  const length = Math.min(lengthOf(a), lengthOf(b));
  return Math.max(1.6 * torsoOf(body), length, spanOf(a), spanOf(b), 1);
}

/** The ankle, or a clear knee when the ankle is hidden. */
export function legEnd({ knee, ankle }: LegPoints): Keypoint {
  "worklet";
  return ankle.score < 0.15 && knee.score > 0.5 ? knee : ankle;
}

export function spreadDeg(legs: Legs): number {
  "worklet";
  return Math.abs(turnDeg(hipsOf(legs), legEnd(legs[0]), legEnd(legs[1])));
}

const MIN_RAY_RATIO = 0.25;
const MAX_RETIRE_DEG = 70;

/** An ankle found beside the hips, and not below them as in retiré, can give any angle. */
export function hasShortRay(legs: Legs): boolean {
  "worklet";
  const [a, b] = legs.map(({ ankle }) => distance(hipsOf(legs), ankle));
  return (
    legs.every((leg) => legEnd(leg) === leg.ankle) &&
    Math.min(a, b) < MIN_RAY_RATIO * Math.max(a, b) &&
    spreadDeg(legs) > MAX_RETIRE_DEG
  );
}

/** Below this mean score, a body may be a shadow or a chair. */
export const MIN_CLEAR_SCORE = 0.45;

export function meanJointScore({ legs, neck }: Body): number {
  "worklet";
  return (
    legs.reduce(
      (sum, { hip, knee, ankle }) => sum + hip.score + knee.score + ankle.score,
      neck.score,
    ) / 7
  );
}

/** The weakest score among the joints that give the angle. */
export function minJointScore([a, b]: Legs): number {
  "worklet";
  return Math.min(a.hip.score, b.hip.score, legEnd(a).score, legEnd(b).score);
}

/** The larger of the two legs' differences in direction, leg for leg. */
export function legGapDeg(a: Legs, b: Legs): number {
  "worklet";
  const gapOf = (side: number) => {
    const turn =
      bearingDeg(hipsOf(a), legEnd(a[side])) -
      bearingDeg(hipsOf(b), legEnd(b[side]));
    return Math.abs(turn - 360 * Math.round(turn / 360));
  };
  return Math.max(gapOf(0), gapOf(1));
}

/** Models mix up left and right, so legs are paired by where they point. */
export function pairedWith(reference: Legs, legs: Legs): Legs {
  "worklet";
  const swapped: Legs = [legs[1], legs[0]];
  return legGapDeg(reference, swapped) < legGapDeg(reference, legs)
    ? swapped
    : legs;
}

/** The larger difference in a leg's direction, whichever leg each calls left. */
export function poseGapDeg(a: Legs, b: Legs): number {
  "worklet";
  return legGapDeg(a, pairedWith(a, b));
}
