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
/** Wider, as a hand stays on the floor through a whole penché. */
const FLOOR_REACH = 1.8;
/** How far below her hips her hands appear, on the floor in front of a split. */
const HAND_DROP = 0.6;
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

/**
 * How deep the box lies in the space that she may fill: 0 when it is certainly
 * clear of her, and 1 when it covers a joint. Her hands may be anywhere within
 * reach, down to the floor.
 */
export function intrusion(legs: LegPair, box: Box): number {
  const length = legLength(legs) || 1;
  const hips = hipCenter(legs);
  const depth = (point: Point, radius: number) =>
    1 - distanceToBox(point, box) / (radius * length);
  const floorY = Math.max(
    hips.y + HAND_DROP * length,
    Math.max(legs[0].ankle.y, legs[1].ankle.y) + JOINT_RADIUS * length,
  );
  const legDepth = ({ knee, ankle }: Leg) =>
    Math.max(depth(knee, JOINT_RADIUS), depth(ankle, JOINT_RADIUS));
  const reach = box.top > hips.y ? FLOOR_REACH : ARM_REACH;
  const armDepth = box.top < floorY ? depth(hips, reach) : 0;
  return Math.max(0, armDepth, legDepth(legs[0]), legDepth(legs[1]));
}
