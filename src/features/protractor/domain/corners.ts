// The four corners of a rectangle on the floor, in normalized photo coordinates.
import { turnDeg } from "@/core/geometry/angles";
import { mapPoint, scaling, type Quad } from "@/core/geometry/homography";
import { distance, midpoint } from "@/core/geometry/point";
import type { ManualMeasurement } from "@/core/records/measurements";
import type { PhotoInfo } from "./photo";

export type TopDownFix = Pick<
  Required<ManualMeasurement>,
  "topDownMethod" | "corners" | "cornerZooms" | "square" | "sideLengths"
>;

/** A quad that is nearly a triangle, or has a shorter side, defines no plane. */
const MIN_CORNER_DEG = 3;
const MIN_SIDE_PX = 20;

/** The corners in clockwise order, starting from the first. */
export function clockwise(corners: Quad): Quad {
  const [p, q, r, s] = corners;
  const middle = midpoint(midpoint(p, q), midpoint(r, s));
  const [a, b, c] = [q, r, s].sort(
    (one, other) =>
      ((turnDeg(middle, p, one) + 360) % 360) -
      ((turnDeg(middle, p, other) + 360) % 360),
  );
  return [p, a, b, c];
}

export function isConvex({ size }: PhotoInfo, corners: Quad): boolean {
  const toPixels = scaling(size.width, size.height);
  const quad = clockwise(corners).map((at) => mapPoint(toPixels, at));
  return quad.every((corner, index) => {
    const next = quad[(index + 1) % 4];
    const insideDeg = turnDeg(corner, next, quad[(index + 3) % 4]);
    return (
      insideDeg > MIN_CORNER_DEG &&
      insideDeg < 180 - MIN_CORNER_DEG &&
      distance(corner, next) >= MIN_SIDE_PX
    );
  });
}

/** The first side over the second as the user gave it, or null if not given. */
export function statedAspect({ square, sideLengths }: TopDownFix) {
  return square ? 1 : sideLengths && sideLengths[0] / sideLengths[1];
}
