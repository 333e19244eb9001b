// Frames the photo or its rectified floor as a view, and maps points to and from it.
import {
  compose,
  homogeneousW,
  inverse,
  mapPoint,
  scaling,
  translation,
  type Homography,
} from "@/core/geometry/homography";
import type { Point, Size } from "@/core/geometry/point";

/**
 * The image that the V is measured on: the photo itself, or the floor seen from
 * above. Points are kept in normalized photo coordinates (0 to 1 along each
 * side), so switching between views never changes them.
 */
export interface PhotoView {
  readonly size: Size;
  /** From normalized photo coordinates to this view's pixels. */
  readonly toPixels: Homography;
}

/**
 * The rectified floor reaches to infinity, so the view ends at a multiple of the
 * depth of the photo's middle or nearest corner, whichever is closer. It always
 * reaches the given multiple of the V's depth.
 */
const MAX_DEPTH = { middle: 2, nearest: 5, vee: 1.25 };
/** A point over this many times as deep as the nearest corner counts as off the floor. */
const HORIZON_DEPTH = 16;
/** The view is at most this many times the V's size, and this much of the floor at least. */
const FRAME = { veeSizes: 4, minFloorFraction: 0.1 };
/** Absorbs rounding at a view's edge. */
const EDGE_PX = 0.01;

const PHOTO_CORNERS = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

export function plainView(size: Size): PhotoView {
  return { size, toPixels: scaling(size.width, size.height) };
}

const nearestW = (toFloor: Homography) =>
  Math.max(...PHOTO_CORNERS.map((corner) => homogeneousW(toFloor, corner)));

/** False for a point above the horizon or just below it. */
export const isOnFloor = (toFloor: Homography, point: Point) =>
  homogeneousW(toFloor, point) > Math.max(0, nearestW(toFloor) / HORIZON_DEPTH);

/** The photo's outline, clipped to where the perspective divisor is at least `minW`. */
function clipOutline(toFloor: Homography, minW: number): Point[] {
  return PHOTO_CORNERS.flatMap((from, index) => {
    const to = PHOTO_CORNERS[(index + 1) % 4];
    const here = homogeneousW(toFloor, from) - minW;
    const there = homogeneousW(toFloor, to) - minW;
    const fraction = here / (here - there);
    const crossing = {
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    };
    return [
      ...(here >= 0 ? [from] : []),
      ...(here * there < 0 ? [crossing] : []),
    ];
  });
}

function boundsOnFloor(toFloor: Homography, points: readonly Point[]) {
  const mapped = points.map((point) => mapPoint(toFloor, point));
  const xs = mapped.map(({ x }) => x);
  const ys = mapped.map(({ y }) => y);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const longSide = Math.max(right - left, bottom - top);
  return { left, right, top, bottom, longSide };
}

/**
 * The floor around the V's `points`, at the photo's own long side. Null when one
 * of them is above the horizon, where no view from above can hold it.
 */
export function overheadView(
  photoSize: Size,
  toFloor: Homography,
  points: readonly Point[],
): PhotoView | null {
  const minW = Math.min(
    Math.max(
      homogeneousW(toFloor, { x: 0.5, y: 0.5 }) / MAX_DEPTH.middle,
      nearestW(toFloor) / MAX_DEPTH.nearest,
    ),
    ...points.map((point) => homogeneousW(toFloor, point) / MAX_DEPTH.vee),
  );
  if (!(minW > 0)) return null;

  const vee = boundsOnFloor(toFloor, points);
  const floor = boundsOnFloor(toFloor, [
    ...clipOutline(toFloor, minW),
    ...points,
  ]);
  const radius =
    Math.max(
      FRAME.veeSizes * vee.longSide,
      FRAME.minFloorFraction * floor.longSide,
    ) / 2;
  const x = (vee.left + vee.right) / 2;
  const y = (vee.top + vee.bottom) / 2;
  const left = Math.max(floor.left, x - radius);
  const top = Math.max(floor.top, y - radius);
  const width = Math.min(floor.right, x + radius) - left;
  const height = Math.min(floor.bottom, y + radius) - top;

  const scale =
    Math.max(photoSize.width, photoSize.height) / Math.max(width, height);
  const inPixels = (length: number) => Math.ceil(length * scale - EDGE_PX / 2);
  return {
    size: { width: inPixels(width), height: inPixels(height) },
    toPixels: compose(toFloor, translation(-left, -top), scaling(scale)),
  };
}

export function isInView({ size, toPixels }: PhotoView, point: Point): boolean {
  const { x, y } = mapPoint(toPixels, point);
  return (
    homogeneousW(toPixels, point) > 0 &&
    Math.min(x, y, size.width - x, size.height - y) >= -EDGE_PX
  );
}

export const clampToSize = ({ x, y }: Point, size: Size): Point => ({
  x: Math.max(0, Math.min(x, size.width)),
  y: Math.max(0, Math.min(y, size.height)),
});

/** The photo's point under a pixel of the view, clamped to the photo. Null if none. */
export function photoPointAt(view: PhotoView, pixel: Point): Point | null {
  const toPhoto = inverse(view.toPixels);
  const inside = clampToSize(pixel, view.size);
  const point = clampToSize(mapPoint(toPhoto, inside), { width: 1, height: 1 });
  return homogeneousW(toPhoto, inside) > 0 && isInView(view, point)
    ? point
    : null;
}
