// Fuses the models' estimates by weighted consensus. Those that agree on where the
// legs point are averaged, and the others lower the joints' scores.
import type { Size } from "@/core/geometry/point";
import {
  buildLegs,
  poseGapDeg,
  type Legs,
  pairedWith,
  minJointScore,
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

/** The support at which a joint scores 0.5. A knee misleads when the leg is bent. */
const TRUSTED = { hip: 0.3, knee: 0.7, ankle: 0.33 };

function calibrateScore(support: number, trusted: number): number {
  "worklet";
  return support < trusted
    ? (MIN_SCORE * Math.max(0, support)) / trusted
    : MIN_SCORE + ((1 - MIN_SCORE) * (support - trusted)) / (1 - trusted);
}

/** A leg that ends at its knee may be the other leg found twice, so it carries little. */
function strengthOf(poses: readonly WeightedPose[]): number {
  "worklet";
  return poses.reduce(
    (sum, { legs, weight }) =>
      sum +
      weight *
        Math.min(legs[0].ankle.score, legs[1].ankle.score, minJointScore(legs)),
    0,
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
  return buildLegs((side, joint) => {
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
}
