import { roundToTenth, turnDeg } from "@/core/geometry/angles";
import { inverse, mapPoint } from "@/core/geometry/homography";
import { distance, type Point, type Size } from "@/core/geometry/point";
import { partWay, shows, type Picture } from "./picture";

/** The protractor. Its three points are spots on the photo. */
export interface Vee {
  readonly vertex: Point;
  readonly armA: Point;
  readonly armB: Point;
  readonly reflex: boolean;
}

export const VEE_POINTS = ["vertex", "armA", "armB"] as const;

export type VeePoint = (typeof VEE_POINTS)[number];

const SHORTEST_ARM_PX = 20;

/** A right angle in the middle of a picture, in its pixels. */
function rightAngleIn({ width, height }: Size, share: number): Point[] {
  const reach = share * Math.min(width, height);
  const vertex = { x: (width - reach) / 2, y: (height + reach) / 2 };
  return [
    vertex,
    { x: vertex.x + reach, y: vertex.y },
    { x: vertex.x, y: vertex.y - reach },
  ];
}

/** Reads exactly 90°. */
export function openingVee({ size, fromSpot }: Picture, share = 0.45): Vee {
  const [vertex, armA, armB] = rightAngleIn(size, share).map((pixel) =>
    mapPoint(inverse(fromSpot), pixel),
  );
  return { vertex, armA, armB, reflex: false };
}

/**
 * Counter-clockwise on screen from arm A to arm B, or the rest of the circle
 * when flipped. Null when an arm is too short to have a direction.
 */
export function readingOf(vee: Vee, { fromSpot }: Picture): number | null {
  const [vertex, a, b] = VEE_POINTS.map((key) => mapPoint(fromSpot, vee[key]));
  const shortest = Math.min(distance(vertex, a), distance(vertex, b));
  if (!(shortest >= SHORTEST_ARM_PX)) return null;
  const degrees = roundToTenth((turnDeg(vertex, b, a) + 360) % 360) % 360;
  return vee.reflex ? roundToTenth(360 - degrees) : degrees;
}

/**
 * A view from above leaves out the far floor. An arm that ends there is drawn
 * back along itself, which keeps its direction; a vertex there starts anew.
 */
export function broughtIntoView(vee: Vee, picture: Picture): Vee {
  const { vertex, reflex } = vee;
  if (!shows(picture, vertex)) return { ...openingVee(picture, 0.2), reflex };
  const shortened = (end: Point): Point => {
    let spot = end;
    while (!shows(picture, spot) && distance(vertex, spot) > 1e-6) {
      spot = partWay(vertex, spot, 0.9);
    }
    return spot;
  };
  return {
    vertex,
    armA: shortened(vee.armA),
    armB: shortened(vee.armB),
    reflex,
  };
}
