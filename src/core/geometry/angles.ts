// Angles between points in screen coordinates, as worklets.
import type { Point } from "./point";

/** Direction of the ray, in degrees clockwise from the x axis as seen on screen. */
export function bearingDeg(from: Point, to: Point): number {
  "worklet";
  return (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
}

/** The shorter turn from ray `a` to ray `b`: -180 to 180, clockwise positive. */
export function turnDeg(vertex: Point, a: Point, b: Point): number {
  "worklet";
  const turn = bearingDeg(vertex, b) - bearingDeg(vertex, a);
  return turn - 360 * Math.round(turn / 360);
}

/** Angles are stored with one decimal. */
export function roundToTenth(value: number): number {
  "worklet";
  return Math.round(value * 10) / 10;
}
