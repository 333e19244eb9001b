// Places the drawn dancer's limbs, in body heights from the hips' midpoint, y down.
import { distance, type Point } from "@/core/geometry/point";

export interface LegJoints {
  readonly hip: Point;
  readonly knee: Point;
  readonly ankle: Point;
}

export interface ArmJoints {
  readonly shoulder: Point;
  readonly elbow: Point;
  readonly wrist: Point;
}

export const ORIGIN = { x: 0, y: 0 };
const LEG_LENGTH = 0.49;
/** The thigh's fraction of the leg's length. */
export const THIGH = 0.51;

/** The point `length` away, `deg` clockwise from straight up. */
export function pointAt(from: Point, deg: number, length: number): Point {
  const turn = (deg * Math.PI) / 180;
  return {
    x: from.x + Math.sin(turn) * length,
    y: from.y - Math.cos(turn) * length,
  };
}

/**
 * A leg whose ankle lies at `deg` from the origin, by two-bone inverse
 * kinematics. `fold` is how much nearer than a straight leg's the ankle is to
 * the hip, from 0 to 1. It is positive to put the knee clockwise of that line.
 */
export function legAt(hip: Point, deg: number, fold = 0): LegJoints {
  const span = LEG_LENGTH * (1 - Math.abs(fold));
  const ray = pointAt(ORIGIN, deg, 1);
  const along = ray.x * hip.x + ray.y * hip.y;
  const aside = ray.x * hip.y - ray.y * hip.x;
  const ankle = pointAt(ORIGIN, deg, along + Math.sqrt(span ** 2 - aside ** 2));
  const bulge =
    Math.sign(fold) * THIGH * Math.sqrt((LEG_LENGTH / span) ** 2 - 1);
  const [dx, dy] = [ankle.x - hip.x, ankle.y - hip.y];
  const knee = {
    x: hip.x + dx * THIGH - dy * bulge,
    y: hip.y + dy * THIGH + dx * bulge,
  };
  return { hip, knee, ankle };
}

export function isBent({ hip, knee, ankle }: LegJoints): boolean {
  return (
    distance(hip, knee) + distance(knee, ankle) > 1.001 * distance(hip, ankle)
  );
}

export function armAt(
  shoulder: Point,
  upperDeg: number,
  foreDeg: number,
): ArmJoints {
  const elbow = pointAt(shoulder, upperDeg, 0.16);
  return { shoulder, elbow, wrist: pointAt(elbow, foreDeg, 0.14) };
}
