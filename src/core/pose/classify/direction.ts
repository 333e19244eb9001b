// Tells side, front and back extensions apart, and keeps quiet when in doubt.
import { turnDeg } from "@/core/geometry/angles";
import { distance, midpoint, type Point } from "@/core/geometry/point";
import type { Mode } from "@/core/pose/live-sample";
import type { Landmarks } from "./landmarks";

export function classifyDirection(body: Landmarks): Mode | null {
  "worklet";
  const { nose, ears, shoulders, ankles } = body;
  const hips = midpoint(body.hips[0], body.hips[1]);
  const neck = midpoint(shoulders[0], shoulders[1]);
  const torso = distance(hips, neck);
  const working = ankles[0].y < ankles[1].y ? 0 : 1;
  const below = { x: hips.x, y: hips.y + 1 };
  if (
    Math.abs(turnDeg(hips, below, ankles[1 - working])) > 15 ||
    Math.abs(turnDeg(hips, ankles[0], ankles[1])) < 35
  )
    return null;
  const width = distance(shoulders[0], shoulders[1]) / torso;
  if (width > 0.45) {
    const offCentre =
      (distance(nose, ears[0]) ** 2 - distance(nose, ears[1]) ** 2) /
      (2 * distance(ears[0], ears[1]) ** 2);
    return Math.abs(offCentre) < 0.33 ? "side" : null;
  }
  const aside = (from: Point, to: Point) =>
    ((to.x - from.x) * (hips.y - neck.y) +
      (to.y - from.y) * (neck.x - hips.x)) /
    torso ** 2;
  const facing = Math.sign(
    shoulders[0].z - shoulders[1].z + body.hips[0].z - body.hips[1].z,
  );
  const noseAhead = facing * aside(midpoint(ears[0], ears[1]), nose);
  const legAhead = facing * aside(hips, ankles[working]);
  if (width > 0.42 || noseAhead < 0.02 || Math.abs(legAhead) < 0.4) return null;
  return legAhead > 0 ? "front" : "back";
}
