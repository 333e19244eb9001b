// The top-down fix: a homography from normalized photo coordinates to the floor
// as seen from above, at any scale. It comes from the camera's tilt (a pinhole
// camera, rotated) or from the four corners of a rectangle on the floor.
import { bearingDeg, turnDeg } from "@/core/geometry/angles";
import {
  compose,
  inverse,
  mapPoint,
  rotation,
  scaling,
  translation,
  unitSquareToQuad,
  type Homography,
  type Quad,
} from "@/core/geometry/homography";
import { distance, midpoint } from "@/core/geometry/point";
import { gravityDirection, type Tilt } from "@/core/geometry/tilt";
import type { ManualMeasurement } from "@/core/records/measurements";
import type { PhotoInfo } from "./photo";

export type TopDownFix = Pick<
  ManualMeasurement,
  "topDownMethod" | "corners" | "square" | "sideLengths"
>;

/** Assumed when a photo names no lens. */
export const MAIN_LENS_MM = 26;
const FILM_DIAGONAL_MM = 43.27;
/** A quad that is nearly a triangle, or has a shorter side, defines no plane. */
const MIN_CORNER_DEG = 3;
const MIN_SIDE_PX = 20;

/** The inverse camera matrix: from a point of the photo to its ray. */
function toRays({ size, focal35Mm }: PhotoInfo): Homography {
  const focalPx =
    ((focal35Mm ?? MAIN_LENS_MM) * Math.hypot(size.width, size.height)) /
    FILM_DIAGONAL_MM;
  return compose(
    translation(-0.5, -0.5),
    scaling(size.width / focalPx, size.height / focalPx),
  );
}

/** Rotates the camera the shortest way until it looks straight down. */
function rectifyByTilt(photo: PhotoInfo, tilt: Tilt): Homography {
  const { x, y, z } = gravityDirection(tilt);
  const k = 1 / (1 + z);
  const toVertical = [
    [1 - k * x * x, -k * x * y, -x],
    [-k * x * y, 1 - k * y * y, -y],
    [x, y, z],
  ];
  return compose(toRays(photo), toVertical.flat());
}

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

/**
 * The shape in space that the lens implies for a convex quad: its first side over
 * its second, and how far they are from perpendicular. In ray coordinates, the
 * homography's first two columns are those sides.
 */
export function shapeFromLens(photo: PhotoInfo, corners: Quad) {
  const m = compose(unitSquareToQuad(clockwise(corners)), toRays(photo));
  const first = Math.hypot(m[0], m[3], m[6]);
  const second = Math.hypot(m[1], m[4], m[7]);
  const cosine = (m[0] * m[1] + m[3] * m[4] + m[6] * m[7]) / (first * second);
  return {
    aspect: first / second,
    skewDeg: Math.abs((Math.asin(cosine) * 180) / Math.PI),
  };
}

/** The first side over the second as the user gave it, or null if not given. */
export function statedAspect({ square, sideLengths }: TopDownFix) {
  return square ? 1 : sideLengths && sideLengths[0] / sideLengths[1];
}

function rectifyByCorners(corners: Quad, aspect: number): Homography {
  const toPhoto = unitSquareToQuad(clockwise(corners));
  const toFloor = compose(inverse(toPhoto), scaling(aspect, 1));

  // Rotate the result so that left to right on the photo stays left to right.
  const middle = mapPoint(toPhoto, { x: 0.5, y: 0.5 });
  const beside = { x: middle.x + 0.001, y: middle.y };
  const slant = bearingDeg(
    mapPoint(toFloor, middle),
    mapPoint(toFloor, beside),
  );
  return compose(toFloor, rotation(-slant));
}

/** Null when the fix is off, or lacks its tilt or corners. Corners must be convex. */
export function rectify(photo: PhotoInfo, fix: TopDownFix): Homography | null {
  switch (fix.topDownMethod) {
    case "none":
      return null;
    case "tilt":
      return photo.tilt && rectifyByTilt(photo, photo.tilt);
    case "fourPoint":
      return (
        fix.corners &&
        rectifyByCorners(
          fix.corners,
          statedAspect(fix) ?? shapeFromLens(photo, fix.corners).aspect,
        )
      );
  }
}
