import type { Point } from "@/core/geometry/point";
import type { Shape } from "@/core/overlay/shapes";
import type {
  ChartLayout,
  SeriesLayout,
} from "@/features/history/domain/chart-layout";
import { colors } from "@/theme/tokens";

const TICK_LENGTH = 5;
const CROWDED_RADIUS = 1.25;

export const seriesColors = (split: boolean) =>
  split
    ? { line: colors.splitLine, faint: colors.splitFaint, peak: colors.caution }
    : { line: colors.accent, faint: colors.bright, peak: colors.text };

/** One dot for each grid cell of a dot's size, so that drawing costs no more as years pass. */
function thinned(dots: readonly Point[]): Point[] {
  const cell = (value: number) => Math.round(value / (2 * CROWDED_RADIUS));
  const byCell = dots.map(
    (dot) => [`${cell(dot.x)} ${cell(dot.y)}`, dot] as const,
  );
  return [...new Map(byCell).values()];
}

function seriesShapes({
  split,
  dots,
  line,
  peak,
  crowded,
}: SeriesLayout): Shape[] {
  const ink = seriesColors(split);
  const dot = crowded
    ? { radius: CROWDED_RADIUS, color: ink.faint }
    : { radius: dots.length > 31 ? 2 : 3.5, color: ink.line };
  return [
    ...(crowded ? thinned(dots) : dots).map((center): Shape => ({
      kind: "dot",
      center,
      ...dot,
    })),
    ...line.slice(1).map((to, index): Shape => ({
      kind: "line",
      from: line[index],
      to,
      width: 2,
      color: ink.line,
    })),
    { kind: "dot", center: peak, radius: 7.5, color: colors.card },
    { kind: "dot", center: peak, radius: 5.5, color: ink.peak },
  ];
}

/** The chart's grid, dots and lines as overlay shapes, back to front. */
export function chartShapes(layout: ChartLayout): Shape[] {
  const { left, right, angleTicks, dayTicks, series } = layout;
  const floor = angleTicks[0].y;
  const rule = { kind: "line", width: 1, color: colors.outline } as const;
  return [
    ...angleTicks.map(({ y }) => ({
      ...rule,
      from: { x: left, y },
      to: { x: right, y },
    })),
    ...dayTicks.map(({ x }) => ({
      ...rule,
      from: { x, y: floor },
      to: { x, y: floor + TICK_LENGTH },
    })),
    ...series.flatMap(seriesShapes),
  ];
}
