// The spec's leg angle, with its score threshold and its fallback to the knee.
import { roundToTenth, turnDeg } from "@/core/geometry/angles";
import { distance, midpoint } from "@/core/geometry/point";
import type { Leg } from "./live-sample";
import type { Keypoint, PoseFrame } from "./pose-frame";

export const MIN_SCORE = 0.5;

/** A 30° dégagé, less the models' error. Below it she is standing. */
export const MIN_LIFT_DEG = 24;

export interface LegReading {
  readonly legs: readonly [Leg, Leg];
  /** Null when a joint that the angle needs is unsure. */
  readonly angleDeg: number | null;
  /** The lowest score among the joints used. */
  readonly confidence: number;
}

function legOf(hip: Keypoint, knee: Keypoint, ankle: Keypoint): Leg {
  "worklet";
  return {
    hip: { x: hip.x, y: hip.y },
    knee: { x: knee.x, y: knee.y },
    ankle: { x: ankle.x, y: ankle.y },
    end: ankle.score >= MIN_SCORE ? "ankle" : "knee",
  };
}

/**
 * The angle at the hips' midpoint between the ankles, or an unsure ankle's knee.
 * That folds back past the straight line, so an oversplit stays at 180°.
 */
export function readLegs(
  k: PoseFrame["keypoints"],
  isOversplit = false,
): LegReading {
  "worklet";
  const left = legOf(k.leftHip, k.leftKnee, k.leftAnkle);
  const right = legOf(k.rightHip, k.rightKnee, k.rightAnkle);
  const a = left.end === "ankle" ? k.leftAnkle : k.leftKnee;
  const b = right.end === "ankle" ? k.rightAnkle : k.rightKnee;
  const vertex = midpoint(k.leftHip, k.rightHip);
  const confidence = Math.min(
    k.leftHip.score,
    k.rightHip.score,
    a.score,
    b.score,
  );
  const counts =
    confidence >= MIN_SCORE &&
    distance(vertex, a) > 0 &&
    distance(vertex, b) > 0;
  const angleDeg = isOversplit ? 180 : Math.abs(turnDeg(vertex, a, b));
  return {
    legs: [left, right],
    angleDeg: counts ? roundToTenth(angleDeg) : null,
    confidence,
  };
}
