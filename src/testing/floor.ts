// A pinhole camera over a tiled floor. It shares no maths with the top-down fix,
// so that a wrong sign there cannot cancel out here.
import type { Point, Size } from "@/core/geometry/point";

type Vec = readonly [number, number, number];

interface FloorCamera {
  readonly size: Size;
  readonly focal35Mm: number;
  /** From straight down. The lens is one unit above the floor. */
  readonly tiltDeg: number;
  /** About the lens axis. */
  readonly spinDeg: number;
}

export interface FloorScene {
  readonly camera: FloorCamera;
  /** Counter-clockwise from arm A to arm B, as seen from above. */
  readonly angleDeg: number;
  /** How far the V and the tiles are turned on the floor. */
  readonly turnDeg: number;
  /** The marked rectangle's long side over its short one. */
  readonly aspect: number;
  /** The V's vertex, from the rectangle's middle, along its sides. */
  readonly feet: Point;
}

/** Each marked point is a disc of its own colour. */
export const MARK_COLOURS = {
  vertex: [255, 0, 0],
  armA: [0, 255, 0],
  armB: [0, 0, 255],
  corner1: [255, 0, 255],
  corner2: [255, 128, 0],
  corner3: [128, 0, 255],
  corner4: [255, 0, 128],
} as const;

export type Mark = keyof typeof MARK_COLOURS;

const MARKS = Object.keys(MARK_COLOURS) as Mark[];
const RADIANS = Math.PI / 180;
const MARK_RADIUS = 0.014;
const TILE = 0.3;

const dot = (a: Vec, b: Vec) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

/** The picture's axes in the room, where x is east, y north and z up. */
function axesOf({ tiltDeg, spinDeg }: FloorCamera) {
  const [sin, cos] = [Math.sin(tiltDeg * RADIANS), Math.cos(tiltDeg * RADIANS)];
  const [s, c] = [Math.sin(spinDeg * RADIANS), Math.cos(spinDeg * RADIANS)];
  const right: Vec = [c, -s * cos, -s * sin];
  const down: Vec = [-s, -c * cos, -c * sin];
  const ahead: Vec = [0, sin, -cos];
  return { right, down, ahead };
}

const focalPx = ({ size, focal35Mm }: FloorCamera) =>
  (focal35Mm * Math.hypot(size.width, size.height)) / Math.hypot(36, 24);

/** What the sensor reads: x right, y up and z out of the screen, in m/s². */
export function gravityOf(camera: FloorCamera) {
  const { right, down, ahead } = axesOf(camera);
  return { x: -9.81 * right[2], y: 9.81 * down[2], z: 9.81 * ahead[2] };
}

/** Converts between room axes and the scene's own, which are off-centre and rotated. */
function layoutOf({ camera, turnDeg }: FloorScene) {
  const origin = { x: 0.07, y: 0.85 * Math.tan(camera.tiltDeg * RADIANS) };
  const [sin, cos] = [Math.sin(turnDeg * RADIANS), Math.cos(turnDeg * RADIANS)];
  return {
    toRoom: ({ x, y }: Point): Vec => [
      origin.x + x * cos - y * sin,
      origin.y + x * sin + y * cos,
      -1,
    ],
    fromRoom: (east: number, north: number): Point => ({
      x: (east - origin.x) * cos + (north - origin.y) * sin,
      y: (north - origin.y) * cos - (east - origin.x) * sin,
    }),
  };
}

function marksOnFloor({
  angleDeg,
  aspect,
  feet: vertex,
}: FloorScene): Record<Mark, Point> {
  const arm = (degrees: number) => ({
    x: vertex.x + 0.36 * Math.cos(degrees * RADIANS),
    y: vertex.y + 0.36 * Math.sin(degrees * RADIANS),
  });
  const [x, y] = [TILE, TILE / aspect];
  return {
    vertex,
    armA: arm(15),
    armB: arm(15 + angleDeg),
    corner1: { x: -x, y },
    corner2: { x, y },
    corner3: { x, y: -y },
    corner4: { x: -x, y: -y },
  };
}

/** Where a ray from the lens meets the photo, from 0 to 1. Not finite if it points back. */
export function project(camera: FloorCamera, ray: Vec): Point {
  const { right, down, ahead } = axesOf(camera);
  const scale = focalPx(camera) / Math.max(0, dot(ray, ahead));
  return {
    x: 0.5 + (scale * dot(ray, right)) / camera.size.width,
    y: 0.5 + (scale * dot(ray, down)) / camera.size.height,
  };
}

/** Where each mark is on the photo, from 0 to 1. */
export function markPoints(scene: FloorScene): Record<Mark, Point> {
  const marks = marksOnFloor(scene);
  const pointOf = (mark: Mark) =>
    project(scene.camera, layoutOf(scene).toRoom(marks[mark]));
  const entries = MARKS.map((mark) => [mark, pointOf(mark)]);
  return Object.fromEntries(entries) as Record<Mark, Point>;
}

/** The photo, as rows of RGB bytes. Each pixel's ray is followed to the floor. */
export function renderFloor(scene: FloorScene): Uint8Array {
  const { width, height } = scene.camera.size;
  const { right, down, ahead } = axesOf(scene.camera);
  const focal = focalPx(scene.camera);
  const { fromRoom } = layoutOf(scene);
  const marks = marksOnFloor(scene);
  const { abs, floor } = Math;

  function colourAt({ x, y }: Point): readonly number[] {
    const mark = MARKS.find(
      (key) =>
        (x - marks[key].x) ** 2 + (y - marks[key].y) ** 2 < MARK_RADIUS ** 2,
    );
    if (mark) return MARK_COLOURS[mark];
    const onRectangle = abs(x) < TILE && abs(y) < TILE / scene.aspect;
    if (onRectangle) return [225, 215, 200];
    return (floor(x / TILE) + floor(y / TILE)) & 1
      ? [150, 135, 120]
      : [185, 170, 150];
  }

  const pixels = new Uint8Array(width * height * 3).fill(235);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const u = (column + 0.5 - width / 2) / focal;
      const v = (row + 0.5 - height / 2) / focal;
      const fall = -(u * right[2] + v * down[2] + ahead[2]);
      if (fall <= 0) continue;
      const east = (u * right[0] + v * down[0]) / fall;
      const north = (u * right[1] + v * down[1] + ahead[1]) / fall;
      pixels.set(colourAt(fromRoom(east, north)), 3 * (row * width + column));
    }
  }
  return pixels;
}
