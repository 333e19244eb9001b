// The shapes that describe an overlay, for either painter to draw.
import type { Point, Size } from "@/core/geometry/point";
import { colors } from "@/theme/tokens";

/** Angles are in degrees, clockwise on screen from the x axis. */
export interface Sweep {
  readonly center: Point;
  readonly radius: number;
  readonly startDeg: number;
  /** Negative turns counter-clockwise. */
  readonly sweepDeg: number;
}

export interface Label {
  readonly kind: "label";
  readonly text: string;
  /** The middle of the pill, unless that would push it out of `within`. */
  readonly center: Point;
  /** Puts that end of the pill at `center`, in place of its middle. */
  readonly align?: "left" | "right";
  readonly within: Size;
  readonly fontSize: number;
  readonly color: string;
}

/** All that is drawn over a picture. Lines and arcs have round ends. */
export type Shape =
  | {
      readonly kind: "line";
      readonly from: Point;
      readonly to: Point;
      readonly width: number;
      readonly color: string;
    }
  | ({
      readonly kind: "arc";
      readonly width: number;
      readonly color: string;
    } & Sweep)
  | ({ readonly kind: "wedge"; readonly color: string } & Sweep)
  | {
      readonly kind: "dot";
      readonly center: Point;
      readonly radius: number;
      readonly color: string;
    }
  | Label;

/** A pill's height, and its padding at each end, in font sizes. */
export const PILL = { height: 1.35, padding: 0.4 };

/** Where a painter puts a label's pill and text, once it has measured the text. */
export function layOutLabel(label: Label, textWidth: number) {
  const { center, align, within, fontSize } = label;
  const width = textWidth + 2 * fontSize * PILL.padding;
  const height = fontSize * PILL.height;
  const shift = align ? { left: width / 2, right: -width / 2 }[align] : 0;
  const margin = fontSize * 0.25;
  const inside = (middle: number, length: number, room: number) =>
    Math.max(margin, Math.min(middle - length / 2, room - length - margin));
  const x = inside(center.x + shift, width, within.width);
  const y = inside(center.y, height, within.height);
  return {
    pill: { x, y, width, height },
    pillRadius: height / 2,
    pillColor: colors.pill,
    baseline: { x: x + fontSize * PILL.padding, y: y + fontSize },
  };
}

/** Puts a dark edge under lines, arcs and dots, so that they show on any wall. */
export function withEdges(shapes: readonly Shape[], edge: number): Shape[] {
  const color = colors.lineEdge;
  const edges = shapes.flatMap((shape): Shape[] => {
    if (shape.kind === "line" || shape.kind === "arc") {
      return [{ ...shape, color, width: shape.width + 2 * edge }];
    }
    return shape.kind === "dot"
      ? [{ ...shape, color, radius: shape.radius + edge }]
      : [];
  });
  return [...edges, ...shapes];
}

/** The shaded arc that marks a measured angle. */
export function angleMark(sweep: Sweep, width: number): Shape[] {
  return [
    { kind: "wedge", ...sweep, color: colors.arcFill },
    { kind: "arc", ...sweep, width, color: colors.arc },
  ];
}

/** The point that fraction of the way from `a` to `b`. */
export const lerp = (a: Point, b: Point, fraction: number): Point => ({
  x: a.x + (b.x - a.x) * fraction,
  y: a.y + (b.y - a.y) * fraction,
});

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** The point at `reach` from the centre, halfway round the sweep. */
export function alongBisector(sweep: Sweep, reach: number): Point {
  const radians = toRadians(sweep.startDeg + sweep.sweepDeg / 2);
  return {
    x: sweep.center.x + reach * Math.cos(radians),
    y: sweep.center.y + reach * Math.sin(radians),
  };
}
