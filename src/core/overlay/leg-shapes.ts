// The legs, the arc between them and its number, as shapes.
import { bearingDeg, turnDeg } from "@/core/geometry/angles";
import { fitInside } from "@/core/geometry/fit";
import {
  distance,
  midpoint,
  type Point,
  type Size,
} from "@/core/geometry/point";
import type { Leg, LegView } from "@/core/pose/live-sample";
import { colors } from "@/theme/tokens";
import {
  alongBisector,
  angleMark,
  lerp,
  withEdges,
  type Shape,
} from "./shapes";

export interface LegStyle {
  /** The canvas. The frame is fitted whole and centred in it. */
  readonly target: Size;
  /** Mirrors the lines, for a mirrored preview. Text is never mirrored. */
  readonly flipped?: boolean;
  /** Off leaves only the arc, its rays and its number. */
  readonly showSkeleton: boolean;
  readonly angleText: (degrees: number) => string;
}

/** Below this the number would cover the legs, so it stands beside them. */
const NARROW_DEG = 50;

function dashes(from: Point, to: Point, width: number, color: string): Shape[] {
  const count = Math.max(1, Math.round(distance(from, to) / (width * 4)));
  return Array.from({ length: count }, (_, index) => ({
    kind: "line",
    from: lerp(from, to, (index + 0.3) / count),
    to: lerp(from, to, (index + 0.7) / count),
    width,
    color,
  }));
}

/** A leg that is measured to its knee is dashed. */
function skeleton(leg: Leg, unit: number, color: string): Shape[] {
  const width = 1.1 * unit;
  const bone = (from: Point, to: Point): Shape[] =>
    leg.end === "knee"
      ? dashes(from, to, width, color)
      : [{ kind: "line", from, to, width, color }];
  return [
    ...bone(leg.hip, leg.knee),
    ...bone(leg.knee, leg.ankle),
    ...[leg.hip, leg.knee, leg.ankle].map((center): Shape => ({
      kind: "dot",
      center,
      radius: 1.2 * unit,
      color,
    })),
  ];
}

/**
 * The overlay of the live view, the thumbnail, the player and the export. The
 * arc and its rays start at the hips' midpoint, to show what is measured.
 */
export function legShapes(view: LegView, style: LegStyle): Shape[] {
  if (!view.legs) return [];
  const frame = fitInside(view.size, style.target);
  const unit = Math.min(frame.width, frame.height) / 100;
  const place = ({ x, y }: Point): Point => ({
    x: frame.x + frame.scale * (style.flipped ? view.size.width - x : x),
    y: frame.y + frame.scale * y,
  });
  const legs = view.legs.map(({ hip, knee, ankle, end }) => ({
    hip: place(hip),
    knee: place(knee),
    ankle: place(ankle),
    end,
  }));

  const color = view.angleDeg === null ? colors.greyLine : colors.legLine;
  const bones = withEdges(
    style.showSkeleton ? legs.flatMap((leg) => skeleton(leg, unit, color)) : [],
    0.35 * unit,
  );
  if (view.angleDeg === null) return bones;

  const center = midpoint(legs[0].hip, legs[1].hip);
  const [a, b] = legs.map((leg) => leg[leg.end]);
  const sweep = {
    center,
    radius: 0.4 * Math.min(distance(center, a), distance(center, b)),
    startDeg: bearingDeg(center, a),
    sweepDeg: turnDeg(center, a, b),
  };
  const rays = [a, b].map((to): Shape => ({
    kind: "line",
    from: center,
    to,
    width: 0.45 * unit,
    color: colors.arc,
  }));
  return [
    ...withEdges([...angleMark(sweep, 0.9 * unit), ...rays], 0.2 * unit),
    ...bones,
    {
      kind: "label",
      text: style.angleText(view.angleDeg),
      center:
        view.angleDeg < NARROW_DEG
          ? { x: center.x + 24 * unit, y: center.y }
          : alongBisector(sweep, sweep.radius + 12 * unit),
      within: style.target,
      fontSize: 6.5 * unit,
      color: colors.onRoom,
    },
  ];
}
