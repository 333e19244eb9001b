// Homographies from normalized photo coordinates to the floor as seen from above,
// at any scale.
import { bearingDeg } from "@/core/geometry/angles";
import {
  compose,
  inverse,
  mapPoint,
  rotation,
  scaling,
  unitSquareToQuad,
  type Homography,
} from "@/core/geometry/homography";
import type { Point, Size } from "@/core/geometry/point";
import { gravityDirection, type Tilt } from "@/core/geometry/tilt";
import { clockwise, statedAspect, type TopDownFix } from "./corners";
import type { PhotoInfo } from "./photo";

/** A pinhole camera's intrinsics. */
interface Lens {
  readonly size: Size;
  readonly focal35Mm: number;
  /** Where the lens axis meets the photo. A crop moves it. */
  readonly centre: Point;
}

const MAIN_LENS_MM = 26;
const FILM_DIAGONAL_MM = 43.27;
const MIDDLE = { x: 0.5, y: 0.5 };

/** The lens that the photo names, or else a phone's usual one, with no crop. */
export const nominalLens = ({ size, focal35Mm }: PhotoInfo): Lens => ({
  size,
  focal35Mm: focal35Mm ?? MAIN_LENS_MM,
  centre: MIDDLE,
});

/** The inverse camera matrix: from a point of the photo to its ray. */
export function toRays({ size, focal35Mm, centre }: Lens): Homography {
  const focalPx =
    (focal35Mm * Math.hypot(size.width, size.height)) / FILM_DIAGONAL_MM;
  const [x, y] = [size.width / focalPx, size.height / focalPx];
  return [x, 0, -x * centre.x, 0, y, -y * centre.y, 0, 0, 1];
}

/** Rotates the camera the shortest way until it looks straight down. */
export function rectifyByTilt(lens: Lens, tilt: Tilt): Homography {
  const { x, y, z } = gravityDirection(tilt);
  const k = 1 / (1 + z);
  const toVertical = [
    [1 - k * x * x, -k * x * y, -x],
    [-k * x * y, 1 - k * y * y, -y],
    [x, y, z],
  ];
  return compose(toRays(lens), toVertical.flat());
}

/**
 * The fix of a measurement that was stored without its view. Its angle was read
 * with the corners taken as exact, and must not change when it is opened.
 */
export function rectifyExactly(
  photo: PhotoInfo,
  fix: TopDownFix,
): Homography | null {
  const lens = nominalLens(photo);
  if (fix.topDownMethod === "tilt") {
    return photo.tilt && rectifyByTilt(lens, photo.tilt);
  }
  if (fix.topDownMethod === "none" || !fix.corners) return null;

  const toPhoto = unitSquareToQuad(clockwise(fix.corners));
  // In ray coordinates, the first two columns are the rectangle's sides in space.
  const m = compose(toPhoto, toRays(lens));
  const aspect =
    statedAspect(fix) ??
    Math.hypot(m[0], m[3], m[6]) / Math.hypot(m[1], m[4], m[7]);
  const toFloor = compose(inverse(toPhoto), scaling(aspect, 1));

  // Rotate the result so that left to right on the photo stays left to right.
  const middle = mapPoint(toPhoto, MIDDLE);
  const beside = { x: middle.x + 0.001, y: middle.y };
  const slant = bearingDeg(
    mapPoint(toFloor, middle),
    mapPoint(toFloor, beside),
  );
  return compose(toFloor, rotation(-slant));
}
