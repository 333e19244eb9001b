// Decides from joint geometry whether a pose may set a best. An extension or a
// split may; a plié, a lunge, a retiré, sitting, standing and walking may not.
import { turnDeg } from "@/core/geometry/angles";
import {
  distance,
  midpoint,
  type Point,
  type Size,
} from "@/core/geometry/point";
import type { Leg } from "@/core/pose/live-sample";

export function isExtensionOrSplit(
  legs: readonly [Leg, Leg],
  _neck: Point | null,
  _size: Size,
): boolean {
  "worklet";
  if (legs[0].end === "knee" && legs[1].end === "knee") return false;
  const hips = midpoint(legs[0].hip, legs[1].hip);
  const [a, b] = legs.map(({ hip, knee, ankle, end }) =>
    end === "ankle" ? ankle : { x: 2 * knee.x - hip.x, y: 2 * knee.y - hip.y },
  );
  const length = Math.max(
    distance(legs[0].hip, legs[0].knee) + distance(legs[0].knee, a),
    distance(legs[1].hip, legs[1].knee) + distance(legs[1].knee, b),
  );
  const reach =
    Math.min(distance(legs[0].hip, a), distance(legs[1].hip, b)) / length;
  const spreadDeg = Math.abs(turnDeg(hips, a, b));
  if (spreadDeg >= 120) return reach > 0.35;
  if (spreadDeg >= 60 && reach > 0.9) return true;
  const slope = Math.abs(a.y - b.y) / distance(a, b);
  return spreadDeg >= 22 && reach > 0.6 && slope > 0.17;
}
