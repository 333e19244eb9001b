// The measures of a pose by which it is classified.
import { turnDeg } from "@/core/geometry/angles";
import {
  distance,
  midpoint,
  type Point,
  type Size,
} from "@/core/geometry/point";
import { isInside } from "@/core/pose/crop";
import type { Leg } from "@/core/pose/live-sample";

export interface LegShape {
  readonly knee: Point;
  readonly ankle: Point;
  /** How far the shin turns from the thigh's line, clockwise. */
  readonly bendDeg: number;
  /** From hip to ankle, as a fraction of the longer leg's length. */
  readonly reach: number;
}

export interface PoseShape {
  readonly hips: Point;
  readonly neck: Point;
  readonly legLength: number;
  /** By the height of the ankle in the picture. */
  readonly lower: LegShape;
  readonly upper: LegShape;
  readonly spreadDeg: number;
}

/** The models bend a straight knee by up to 20°. */
const MAX_STRAIGHT_BEND_DEG = 25;
const MIN_STRAIGHT_REACH = 0.85;

/** From the vertical. */
const MIN_LYING_DEG = { torso: 55, leg: 35 };

/**
 * A leg that runs out of the picture is taken to be straight. For an ankle that
 * is merely unsure the model's guess stands, or a retiré would pass for a lift.
 */
function ankleOf({ hip, knee, ankle, end }: Leg, size: Size): Point {
  "worklet";
  if (end === "ankle") return ankle;
  const straight = { x: 2 * knee.x - hip.x, y: 2 * knee.y - hip.y };
  return isInside(size, straight) ? ankle : straight;
}

/** Points are in the upright frame's pixels. `neck` is the shoulders' midpoint. */
export function shapeOf(
  legs: readonly [Leg, Leg],
  neck: Point,
  size: Size,
): PoseShape {
  "worklet";
  const ankles = legs.map((leg) => ankleOf(leg, size));
  const [lengthA, lengthB] = legs.map(
    ({ hip, knee }, side) => distance(hip, knee) + distance(knee, ankles[side]),
  );
  const legLength = Math.max(lengthA, lengthB);
  const [lower, upper] = legs
    .map(({ hip, knee }, side) => {
      const innerDeg = turnDeg(knee, ankles[side], hip);
      return {
        knee,
        ankle: ankles[side],
        bendDeg: (innerDeg < 0 ? -180 : 180) - innerDeg,
        reach: distance(hip, ankles[side]) / legLength,
      };
    })
    .sort((a, b) => b.ankle.y - a.ankle.y);
  const hips = midpoint(legs[0].hip, legs[1].hip);
  const spreadDeg = Math.abs(turnDeg(hips, lower.ankle, upper.ankle));
  return { hips, neck, legLength, lower, upper, spreadDeg };
}

/** How far the line from `top` to `bottom` swings to the right of straight down. */
export function swingDeg(top: Point, bottom: Point): number {
  "worklet";
  return turnDeg(top, bottom, { x: top.x, y: top.y + 1 });
}

/** The reach matters too: MoveNet often puts a lunge's bent knee on the straight line. */
export function isStraight({ bendDeg, reach }: LegShape): boolean {
  "worklet";
  return (
    Math.abs(bendDeg) <= MAX_STRAIGHT_BEND_DEG && reach >= MIN_STRAIGHT_REACH
  );
}

/** Or is on all fours. Folded over a split, she is as level but has no foot above her. */
export function liesWithLegRaised(pose: PoseShape): boolean {
  "worklet";
  const { hips, neck, lower, upper } = pose;
  const torsoDeg = swingDeg(neck, hips);
  const legDeg = Math.sign(torsoDeg) * swingDeg(hips, lower.ankle);
  return (
    Math.abs(torsoDeg) >= MIN_LYING_DEG.torso &&
    legDeg >= MIN_LYING_DEG.leg &&
    upper.ankle.y < Math.min(neck.y, hips.y, lower.knee.y)
  );
}
