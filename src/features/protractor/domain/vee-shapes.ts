// The V and the corner outline, as overlay shapes.
import { bearingDeg } from "@/core/geometry/angles";
import {
  mapPoint,
  type Homography,
  type Quad,
} from "@/core/geometry/homography";
import {
  distance,
  midpoint,
  type Point,
  type Size,
} from "@/core/geometry/point";
import {
  alongBisector,
  angleMark,
  PILL,
  withEdges,
  type Shape,
} from "@/core/overlay/shapes";
import { colors } from "@/theme/tokens";
import { clockwise } from "./corners";
import { VEE_POINTS, type Vee } from "./vee";

/** The screen or the exported picture. */
export interface DrawTarget {
  readonly size: Size;
  readonly toPixels: Homography;
  /** In pixels. Line widths and font sizes are multiples of it. */
  readonly unit: number;
}

export interface Reading {
  readonly degrees: number;
  readonly text: string;
}

/** Below this the number would cover the arms, so it stands behind the vertex. */
const NARROW_DEG = 50;

/** A handle's ring and a gap, in units. */
const HANDLE_CLEARANCE = 5;

const stroke = (
  from: Point,
  to: Point,
  unit: number,
  color: string,
): Shape => ({
  kind: "line",
  from,
  to,
  width: 0.6 * unit,
  color,
});

export function veeShapes(
  vee: Vee,
  reading: Reading | null,
  { size, toPixels, unit }: DrawTarget,
): Shape[] {
  const [center, a, b] = VEE_POINTS.map((key) => mapPoint(toPixels, vee[key]));
  const color = reading ? colors.legLine : colors.greyLine;
  const arms = [a, b].map((end) => stroke(center, end, unit, color));
  if (!reading) return withEdges(arms, 0.25 * unit);

  const shortest = Math.min(distance(center, a), distance(center, b));
  const sweep = {
    center,
    radius: Math.min(0.6 * shortest, 12 * unit),
    startDeg: bearingDeg(center, a),
    sweepDeg: vee.reflex ? reading.degrees : -reading.degrees,
  };
  const narrow = reading.degrees < NARROW_DEG;
  return [
    ...withEdges([...angleMark(sweep, 0.6 * unit), ...arms], 0.25 * unit),
    {
      kind: "label",
      text: reading.text,
      center: alongBisector(sweep, (narrow ? -16 : 23) * unit),
      within: size,
      fontSize: 5.5 * unit,
      color: colors.onRoom,
    },
  ];
}

/** `sideLabels` stand outside the first two sides, whose lengths the user can enter. */
export function outlineShapes(
  corners: Quad,
  style: { readonly valid: boolean; readonly sideLabels: readonly string[] },
  { size, toPixels, unit }: DrawTarget,
): Shape[] {
  const points = clockwise(corners).map((at) => mapPoint(toPixels, at));
  const color = style.valid ? colors.arc : colors.roomDanger;
  const sides = points.map((from, index) =>
    stroke(from, points[(index + 1) % 4], unit, color),
  );
  const fontSize = 4 * unit;
  const labels = style.sideLabels.map((text, index): Shape => {
    const [from, to] = [points[index], points[index + 1]];
    const outward = Math.atan2(from.x - to.x, to.y - from.y);
    const [dx, dy] = [Math.cos(outward), Math.sin(outward)];
    // A digit is about half as wide as its font is high.
    const width = text.length / 2 + 2 * PILL.padding;
    const depth = Math.abs(dx) * width + Math.abs(dy) * PILL.height;
    const reach = HANDLE_CLEARANCE * unit + (depth * fontSize) / 2;
    const { x, y } = midpoint(from, to);
    const center = { x: x + reach * dx, y: y + reach * dy };
    return { kind: "label", text, center, within: size, fontSize, color };
  });
  return [...withEdges(sides, 0.25 * unit), ...labels];
}
