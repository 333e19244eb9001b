// The magnifier, which shows the spot that a dragging finger covers.
import { compose, scaling, translation } from "@/core/geometry/homography";
import { distance, type Point } from "@/core/geometry/point";
import { withEdges, type Shape } from "@/core/overlay/shapes";
import { colors } from "@/theme/tokens";
import type { DrawTarget } from "./vee-shapes";

export type Magnifier = ReturnType<typeof magnifierAt>;

const POWER = 3;
const RADIUS = 44;
/** From the handle to the magnifier's middle, which clears a fingertip. */
const REACH = 84;

/** It stands above the handle, or to its side where the stage ends. */
export function magnifierAt(at: Point, { size, toPixels }: DrawTarget) {
  const y = Math.max(RADIUS, at.y - REACH);
  const aside = Math.sqrt(Math.max(0, REACH ** 2 - (at.y - y) ** 2));
  const wanted = at.x + (at.x < size.width / 2 ? aside : -aside);
  const x = Math.max(RADIUS, Math.min(wanted, size.width - RADIUS));
  const ring = (radius: number): Shape => ({
    kind: "arc",
    center: { x, y },
    radius,
    startDeg: 0,
    sweepDeg: 360,
    width: 1.5,
    color: colors.onRoom,
  });
  const rect = {
    x: x - RADIUS,
    y: y - RADIUS,
    width: 2 * RADIUS,
    height: 2 * RADIUS,
  };
  const shift = translation(x - POWER * at.x, y - POWER * at.y);
  return {
    outline: { rect, rx: RADIUS, ry: RADIUS },
    toPixels: compose(toPixels, scaling(POWER), shift),
    covers: (handle: Point) => distance(handle, { x, y }) < 1.3 * RADIUS,
    // The rim, and a sight that leaves the point itself uncovered.
    shapes: withEdges([ring(RADIUS), ring(5)], 0.75),
  };
}
