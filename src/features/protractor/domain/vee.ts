// The V-shaped protractor: its three points, and the angle between its arms.
import { roundToTenth, turnDeg } from "@/core/geometry/angles";
import { mapPoint } from "@/core/geometry/homography";
import { distance, type Point, type Size } from "@/core/geometry/point";
import type { PhotoView } from "./photo-view";

/** Its points are in normalized photo coordinates. */
export interface Vee {
  readonly vertex: Point;
  readonly armA: Point;
  readonly armB: Point;
  readonly reflex: boolean;
}

export const VEE_POINTS = ["vertex", "armA", "armB"] as const;

const MIN_ARM_PX = 20;

/** A right angle in the middle of the photo. */
export function initialVee({ width, height }: Size): Vee {
  const armPx = 0.45 * Math.min(width, height);
  const [dx, dy] = [armPx / width / 2, armPx / height / 2];
  return {
    vertex: { x: 0.5 - dx, y: 0.5 + dy },
    armA: { x: 0.5 + dx, y: 0.5 + dy },
    armB: { x: 0.5 - dx, y: 0.5 - dy },
    reflex: false,
  };
}

/**
 * Counter-clockwise on screen from arm A to arm B, or the rest of the circle
 * when flipped. Null when an arm is too short to have a direction.
 */
export function measureAngle(vee: Vee, { toPixels }: PhotoView): number | null {
  const [vertex, a, b] = VEE_POINTS.map((key) => mapPoint(toPixels, vee[key]));
  const shortest = Math.min(distance(vertex, a), distance(vertex, b));
  if (!(shortest >= MIN_ARM_PX)) return null;
  const degrees = roundToTenth((turnDeg(vertex, b, a) + 360) % 360) % 360;
  return vee.reflex ? roundToTenth(360 - degrees) : degrees;
}
