// 3×3 perspective transforms of the plane: building, composing and applying them.
import type { Point } from "./point";

/** Row by row, as Skia takes it. */
export type Homography = readonly number[];

export type Quad = readonly [Point, Point, Point, Point];

export function scaling(x: number, y = x): Homography {
  return [x, 0, 0, 0, y, 0, 0, 0, 1];
}

export function translation(x: number, y: number): Homography {
  return [1, 0, x, 0, 1, y, 0, 0, 1];
}

/** Clockwise on screen. */
export function rotation(degrees: number): Homography {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return [cos, -sin, 0, sin, cos, 0, 0, 0, 1];
}

/** The matrix product that applies `steps` first to last. */
export function compose(...steps: readonly Homography[]): Homography {
  return steps.reduce((before, after) =>
    before.map((_, index) => {
      const column = index % 3;
      const row = index - column;
      return (
        after[row] * before[column] +
        after[row + 1] * before[column + 3] +
        after[row + 2] * before[column + 6]
      );
    }),
  );
}

export function inverse([a, b, c, d, e, f, g, h, i]: Homography): Homography {
  const adjugate = [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ].flat();
  const determinant = a * adjugate[0] + b * adjugate[3] + c * adjugate[6];
  return adjugate.map((value) => value / determinant);
}

/**
 * The perspective divisor. For a mapping from a photo to the floor, it is
 * inversely proportional to depth: zero at the horizon, negative above it.
 */
export function homogeneousW(mapping: Homography, { x, y }: Point): number {
  return mapping[6] * x + mapping[7] * y + mapping[8];
}

/** Valid only where `homogeneousW` is positive. */
export function mapPoint(mapping: Homography, point: Point): Point {
  const [a, b, c, d, e, f] = mapping;
  const divisor = homogeneousW(mapping, point);
  return {
    x: (a * point.x + b * point.y + c) / divisor,
    y: (d * point.x + e * point.y + f) / divisor,
  };
}

/** Maps (0,0), (1,0), (1,1) and (0,1) to the corners of a convex quad. */
export function unitSquareToQuad([p, q, r, s]: Quad): Homography {
  const skew = { x: p.x - q.x + r.x - s.x, y: p.y - q.y + r.y - s.y };
  const u = { x: q.x - r.x, y: q.y - r.y };
  const v = { x: s.x - r.x, y: s.y - r.y };
  const area = u.x * v.y - u.y * v.x;
  const g = (skew.x * v.y - skew.y * v.x) / area;
  const h = (u.x * skew.y - u.y * skew.x) / area;
  return [
    [q.x * (1 + g) - p.x, s.x * (1 + h) - p.x, p.x],
    [q.y * (1 + g) - p.y, s.y * (1 + h) - p.y, p.y],
    [g, h, 1],
  ].flat();
}
