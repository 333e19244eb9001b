// Estimates the dancer's size and outline from her legs, which are all that a
// track holds of her.
import { distance, midpoint, type Point } from "@/core/geometry/point";
import type { Leg } from "@/core/pose/live-sample";

export type LegPair = readonly [Leg, Leg];

export interface Box {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

// All in leg lengths.
/** From the hips to the fingertips of a raised arm. */
const ARM_REACH = 1.45;
/** How far below the hips a penché carries her head and hands. */
const TRUNK_DROP = 0.6;
/** Around a knee or an ankle: half a shin, or a pointed foot. */
const JOINT_RADIUS = 0.27;

export const hipCenter = (legs: LegPair) => midpoint(legs[0].hip, legs[1].hip);

/** The longer leg, bone by bone, so that a bent or foreshortened one is ignored. */
export function legLength(legs: LegPair): number {
  const [a, b] = legs.map(
    ({ hip, knee, ankle }) => distance(hip, knee) + distance(knee, ankle),
  );
  return Math.max(a, b);
}

function distanceToBox({ x, y }: Point, box: Box): number {
  return Math.hypot(
    Math.max(box.left - x, 0, x - box.right),
    Math.max(box.top - y, 0, y - box.bottom),
  );
}

/** Whether any part of her may be in the box. It errs towards yes. */
export function mayTouch(legs: LegPair, box: Box): boolean {
  const length = legLength(legs);
  const hips = hipCenter(legs);
  const reaches = (point: Point, radius: number) =>
    distanceToBox(point, box) < radius * length;
  return (
    (box.top < hips.y + TRUNK_DROP * length && reaches(hips, ARM_REACH)) ||
    legs.some(
      ({ knee, ankle }) =>
        reaches(knee, JOINT_RADIUS) || reaches(ankle, JOINT_RADIUS),
    )
  );
}
