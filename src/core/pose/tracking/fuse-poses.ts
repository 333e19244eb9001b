// Fuses the models' estimates by weighted consensus. Those that agree on where the
// legs point are averaged, and the others lower the joints' scores.
import { turnDeg } from "@/core/geometry/angles";
import type { Size } from "@/core/geometry/point";
import {
  buildLegs,
  poseGapDeg,
  hipsOf,
  keypoint,
  type Legs,
  pairedWith,
  spreadDeg,
  minJointScore,
  legEnd,
} from "@/core/pose/body";
import { isInside } from "@/core/pose/crop";
import { MIN_SCORE } from "@/core/pose/leg-angle";

export interface WeightedPose {
  readonly legs: Legs;
  readonly weight: number;
  /** In place of `weight`, for where the hips are. */
  readonly hipWeight: number;
}

// BlazePose heavy is the better model, but its hips make the angle about 3° high.
export const BLAZEPOSE_WEIGHTS = { weight: 2, hipWeight: 2 };
export const MOVENET_WEIGHTS = { weight: 1, hipWeight: 2 };

export const AGREE_DEG = 12;
const DISAGREEMENT_PENALTY = 0.5;
const CONTINUITY_BONUS = 0.2;
const STEP_DEG = 15;
const COLLAPSED_DEG = 5;
const ANKLES_APART_DEG = 40;

/** The support at which a joint scores 0.5. A knee misleads when the leg is bent. */
const TRUSTED = { hip: 0.3, knee: 0.7, ankle: 0.33 };

function calibrateScore(support: number, trusted: number): number {
  "worklet";
  return support < trusted
    ? (MIN_SCORE * Math.max(0, support)) / trusted
    : MIN_SCORE + ((1 - MIN_SCORE) * (support - trusted)) / (1 - trusted);
}

/**
 * While MoveNet is alone, the last frame is its check. A faint ankle is believed
 * if it carries on from a sure pose. Legs that snap shut are not: that is how a
 * lost leg looks.
 */
export function scoreByContinuity(last: Legs, legs: Legs): Legs {
  "worklet";
  const follows =
    minJointScore(last) >= MIN_SCORE && poseGapDeg(last, legs) < STEP_DEG;
  const isCollapse = !follows && spreadDeg(legs) < COLLAPSED_DEG;
  return buildLegs((side, joint) => {
    const point = legs[side][joint];
    if (isCollapse) return keypoint(point, point.score / 4);
    const isHelped =
      follows && joint === "ankle" && legEnd(legs[side]) === point;
    return isHelped
      ? keypoint(point, Math.min(1, point.score + CONTINUITY_BONUS))
      : point;
  });
}

function strengthOf(poses: readonly WeightedPose[]): number {
  "worklet";
  return poses.reduce(
    (sum, { legs, weight }) => sum + weight * minJointScore(legs),
    0,
  );
}

/** With the ankles apart and the knees together, one knee is on the wrong leg. */
function distrustSharedKnee(legs: Legs): Legs {
  "worklet";
  const hips = hipsOf(legs);
  const apartDeg = (joint: "knee" | "ankle") =>
    Math.abs(turnDeg(hips, legs[0][joint], legs[1][joint]));
  if (apartDeg("knee") > AGREE_DEG || apartDeg("ankle") < ANKLES_APART_DEG)
    return legs;
  return buildLegs((side, joint) =>
    joint === "knee" ? keypoint(legs[side].knee, 0) : legs[side][joint],
  );
}

/** The mean of the strongest cluster, with calibrated scores. */
export function fusePoses(poses: readonly WeightedPose[], size: Size): Legs {
  "worklet";
  const clusters = poses.map(({ legs }) =>
    poses.filter((other) => poseGapDeg(legs, other.legs) < AGREE_DEG),
  );
  const strongest = clusters.reduce((a, b) =>
    strengthOf(b) > strengthOf(a) ? b : a,
  );
  const penalty =
    DISAGREEMENT_PENALTY * (strengthOf(poses) - strengthOf(strongest));
  const totalWeight = poses.reduce((sum, { weight }) => sum + weight, 0);
  const paired = strongest.map(({ legs }) =>
    pairedWith(strongest[0].legs, legs),
  );
  const legs = buildLegs((side, joint) => {
    let support = 0;
    let sum = 0;
    let x = 0;
    let y = 0;
    for (let i = 0; i < strongest.length; i++) {
      const { weight, hipWeight } = strongest[i];
      const point = paired[i][side][joint];
      const pull = (joint === "hip" ? hipWeight : weight) * point.score + 1e-6;
      support += weight * point.score;
      sum += pull;
      x += pull * point.x;
      y += pull * point.y;
    }
    x /= sum;
    y /= sum;
    const score = calibrateScore(
      Math.min(1, (support - penalty) / totalWeight),
      TRUSTED[joint],
    );
    return { x, y, score: isInside(size, { x, y }) ? score : 0 };
  });
  return distrustSharedKnee(legs);
}
