import { bearingDeg, turnDeg } from "@/core/geometry/angles";
import {
  inTurn,
  inverse,
  mapPoint,
  scaling,
  shifting,
  squareOnto,
  turning,
  type Homography,
  type Quad,
} from "@/core/geometry/homography";
import { distance, midpoint, type Size } from "@/core/geometry/point";
import { downward, leanDeg, type Tilt } from "@/core/geometry/tilt";

// Each fix is a mapping from the photo's pixels to the floor as seen from above,
// at any scale.

export interface Shot {
  readonly size: Size;
  /** The lens's 35 mm equivalent, or null when the photo did not say. */
  readonly focal35Mm: number | null;
}

const STEEPEST_DEG = 60;
const MAIN_LENS_MM = 26;
const FILM_DIAGONAL_MM = 43.27;
/** A quad that is all but a triangle, or has a shorter side, settles no plane. */
const LEAST_BEND_DEG = 3;
const SHORTEST_SIDE_PX = 20;

/** From a pixel to the direction in which it looks. */
function sightLines({ size, focal35Mm }: Shot): Homography {
  const focalPx =
    ((focal35Mm ?? MAIN_LENS_MM) * Math.hypot(size.width, size.height)) /
    FILM_DIAGONAL_MM;
  return inTurn(
    shifting(-size.width / 2, -size.height / 2),
    scaling(1 / focalPx),
  );
}

/** The margin keeps rounding from calling exactly 60° too steep. */
export const isTooSteep = (tilt: Tilt) => leanDeg(tilt) > STEEPEST_DEG + 1e-6;

/** Turns the camera the shortest way until it looks straight down. */
export function floorByTilt(shot: Shot, tilt: Tilt): Homography {
  const { x, y, z } = downward(tilt);
  const k = 1 / (1 + z);
  const rotation = [
    [1 - k * x * x, -k * x * y, -x],
    [-k * x * y, 1 - k * y * y, -y],
    [x, y, z],
  ];
  return inTurn(sightLines(shot), rotation.flat());
}

/** The same corners in clockwise order, whatever order they were placed in. */
export function clockwise(corners: Quad): Quad {
  const [p, q, r, s] = corners;
  const middle = midpoint(midpoint(p, q), midpoint(r, s));
  const [a, b, c, d] = [...corners].sort(
    (one, other) => bearingDeg(middle, one) - bearingDeg(middle, other),
  );
  return [a, b, c, d];
}

function isConvex(quad: Quad): boolean {
  return quad.every((corner, index) => {
    const next = quad[(index + 1) % 4];
    const insideDeg = turnDeg(corner, next, quad[(index + 3) % 4]);
    return (
      insideDeg > LEAST_BEND_DEG &&
      insideDeg < 180 - LEAST_BEND_DEG &&
      distance(corner, next) >= SHORTEST_SIDE_PX
    );
  });
}

/**
 * Null unless the corners form a convex quad. Four corners alone do not tell a
 * square from a long mat, so the lens gives the ratio of the sides: seen along
 * sight lines, the mapping's first two columns are the two sides in space.
 */
export function floorByCorners(
  shot: Shot,
  corners: Quad,
  square: boolean,
): Homography | null {
  const quad = clockwise(corners);
  if (!isConvex(quad)) return null;

  const onPhoto = squareOnto(quad);
  const inSpace = inTurn(onPhoto, sightLines(shot));
  const side = (column: number) =>
    Math.hypot(inSpace[column], inSpace[column + 3], inSpace[column + 6]);
  const floor = inTurn(
    inverse(onPhoto),
    scaling(square ? 1 : side(0) / side(1), 1),
  );

  // Left to right stays left to right, so that she knows the picture again.
  const middle = mapPoint(onPhoto, { x: 0.5, y: 0.5 });
  const beside = { x: middle.x + 1, y: middle.y };
  const slant = bearingDeg(mapPoint(floor, middle), mapPoint(floor, beside));
  return inTurn(floor, turning(-slant));
}
