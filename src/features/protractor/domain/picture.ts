import {
  inTurn,
  inverse,
  mapPoint,
  nearness,
  scaling,
  shifting,
  type Homography,
} from "@/core/geometry/homography";
import type { Point, Size } from "@/core/geometry/point";

/**
 * What the V is measured on: the photo, or its view from above. A "spot" is a
 * place on the photo, from 0 to 1 along each side; it is the same in both.
 */
export interface Picture {
  readonly size: Size;
  /** From a spot to this picture's pixels. */
  readonly fromSpot: Homography;
}

/**
 * Seen from above, the far floor would dwarf the feet. So the view ends at this
 * many times the depth of the photo's middle, or of its nearest corner.
 */
const DEPTH_RANGE = { middle: 1.5, nearest: 4 };
/** Absorbs rounding at a picture's edge. */
const EDGE_PX = 0.01;

const PHOTO_CORNERS = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

export const partWay = (from: Point, to: Point, share: number): Point => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

export function plainPicture(size: Size): Picture {
  return { size, fromSpot: scaling(size.width, size.height) };
}

/** The photo's outline, less all that lies farther than `least` allows. */
function nearPart(toFloor: Homography, least: number): Point[] {
  return PHOTO_CORNERS.flatMap((corner, index) => {
    const next = PHOTO_CORNERS[(index + 1) % 4];
    const here = nearness(toFloor, corner) - least;
    const there = nearness(toFloor, next) - least;
    return [
      ...(here >= 0 ? [corner] : []),
      ...(here * there < 0
        ? [partWay(corner, next, here / (here - there))]
        : []),
    ];
  });
}

/**
 * Frames the near floor, and the spots in `keep`, at the photo's own long side.
 * Null when the photo shows no floor.
 */
export function overheadPicture(
  photo: Size,
  floor: Homography,
  keep: readonly Point[] = [],
): Picture | null {
  const toFloor = inTurn(plainPicture(photo).fromSpot, floor);
  const nearnessOf = (spot: Point) => nearness(toFloor, spot);
  const least = Math.min(
    Math.max(
      nearnessOf({ x: 0.5, y: 0.5 }) / DEPTH_RANGE.middle,
      ...PHOTO_CORNERS.map((spot) => nearnessOf(spot) / DEPTH_RANGE.nearest),
    ),
    ...keep.map((spot) => 0.8 * nearnessOf(spot)),
  );
  if (!(least > 0)) return null;

  const outline = nearPart(toFloor, least).map((at) => mapPoint(toFloor, at));
  const xs = outline.map(({ x }) => x);
  const ys = outline.map(({ y }) => y);
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const [width, height] = [Math.max(...xs) - left, Math.max(...ys) - top];
  const scale = Math.max(photo.width, photo.height) / Math.max(width, height);
  const whole = (length: number) => Math.ceil(length * scale - EDGE_PX / 2);
  return {
    size: { width: whole(width), height: whole(height) },
    fromSpot: inTurn(toFloor, shifting(-left, -top), scaling(scale)),
  };
}

export function shows({ size, fromSpot }: Picture, spot: Point): boolean {
  const { x, y } = mapPoint(fromSpot, spot);
  return (
    nearness(fromSpot, spot) > 0 &&
    Math.min(x, y, size.width - x, size.height - y) >= -EDGE_PX
  );
}

export const within = ({ x, y }: Point, { width, height }: Size): Point => ({
  x: Math.max(0, Math.min(x, width)),
  y: Math.max(0, Math.min(y, height)),
});

/** The spot at a pixel, held to the photo's edge. Null where there is none. */
export function spotAt(picture: Picture, pixel: Point): Point | null {
  const toSpot = inverse(picture.fromSpot);
  const inside = within(pixel, picture.size);
  const spot = within(mapPoint(toSpot, inside), { width: 1, height: 1 });
  return nearness(toSpot, inside) > 0 && shows(picture, spot) ? spot : null;
}
