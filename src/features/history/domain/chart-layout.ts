// Lays out the progress chart in pixels: axes, ticks, dots and line.
import type { Point, Size } from "@/core/geometry/point";
import { peakOf, type DailyBest, type Series } from "./daily-bests";
import { daysBetween, shiftDay, type Day } from "./days";
import type { DaySpan } from "./history-filter";

/** Room round the plot, for the axis labels and for a dot on its edge. */
export const PLOT_INSET = { left: 44, right: 10, top: 10, bottom: 28 };

const ANGLE_STEPS = [10, 20, 30, 45];
const MAX_ANGLE_STEPS = 4;
/** Above this many days, a line through each one would be unreadable. */
const MAX_JOINED_DAYS = 90;
const CROWDED_LINE_POINTS = 30;

export interface SeriesLayout {
  readonly split: boolean;
  /** One for each day. */
  readonly dots: readonly Point[];
  readonly peak: Point;
  /** Through every dot, or when `crowded` through the highest of each bucket of days. */
  readonly line: readonly Point[];
  readonly crowded: boolean;
}

export interface ChartLayout {
  readonly left: number;
  readonly right: number;
  readonly angleTicks: readonly { angleDeg: number; y: number }[];
  readonly dayTicks: readonly { day: Day; x: number }[];
  readonly series: readonly SeriesLayout[];
}

/** The chosen range, grown to hold every day. Without one, just those days. */
export function chartSpan(
  series: readonly Series[],
  range: DaySpan | null,
): DaySpan {
  const ends = series
    .flatMap(({ bests }) => [bests[0].day, bests[bests.length - 1].day])
    .sort();
  const last = ends[ends.length - 1];
  return {
    first: range?.first ?? ends[0],
    last: range && range.last > last ? range.last : last,
  };
}

/** Round angles, from just under the lowest best to just over the highest. */
function angleAxis(bests: readonly DailyBest[]): number[] {
  const angles = bests.map(({ angleDeg }) => angleDeg);
  const low = Math.max(0, Math.min(...angles) - 1);
  const high = Math.min(180, Math.max(...angles) + 1);
  const axes = ANGLE_STEPS.map((step) => {
    const first = Math.floor(low / step);
    const length = Math.ceil(high / step) - first + 1;
    return Array.from({ length }, (_, index) => (first + index) * step);
  });
  return axes.filter(({ length }) => length <= MAX_ANGLE_STEPS + 1)[0];
}

/** Evenly spaced days, counted back from the last, with `gaps` gaps at most. */
function dayAxis({ first, last }: DaySpan, gaps: number): Day[] {
  const days = daysBetween(first, last);
  const wholeGaps = Math.max(1, Math.floor(gaps));
  const step = Math.max(
    1,
    Math.ceil(days / gaps),
    Math.floor(days / wholeGaps),
  );
  return Array.from({ length: Math.floor(days / step) + 1 }, (_, index) =>
    shiftDay(last, -index * step),
  ).reverse();
}

function bucketPeaks(dots: readonly Point[]): Point[] {
  const bucket = Math.ceil(dots.length / CROWDED_LINE_POINTS);
  return Array.from({ length: Math.ceil(dots.length / bucket) }, (_, index) =>
    dots
      .slice(index * bucket, (index + 1) * bucket)
      .reduce((top, dot) => (dot.y < top.y ? dot : top)),
  );
}

/** Places at least one day's best on a time axis, where rest days take room. */
export function layOutChart(
  series: readonly Series[],
  span: DaySpan,
  size: Size,
  dayLabelWidth: number,
): ChartLayout {
  const { left, top } = PLOT_INSET;
  const width = size.width - left - PLOT_INSET.right;
  const height = size.height - top - PLOT_INSET.bottom;

  const days = daysBetween(span.first, span.last);
  const xOf = (day: Day) =>
    left + width * (days === 0 ? 0.5 : daysBetween(span.first, day) / days);

  const angles = angleAxis(series.flatMap(({ bests }) => bests));
  const highest = angles[angles.length - 1];
  const yOf = (angleDeg: number) =>
    top + (height * (highest - angleDeg)) / (highest - angles[0]);

  const place = ({ day, angleDeg }: DailyBest) => ({
    x: xOf(day),
    y: yOf(angleDeg),
  });
  return {
    left,
    right: left + width,
    angleTicks: angles.map((angleDeg) => ({ angleDeg, y: yOf(angleDeg) })),
    dayTicks: dayAxis(span, width / dayLabelWidth).map((day) => ({
      day,
      x: xOf(day),
    })),
    series: series.map(({ split, bests }) => {
      const dots = bests.map(place);
      const crowded = dots.length > MAX_JOINED_DAYS;
      const line = crowded ? bucketPeaks(dots) : dots;
      return { split, dots, peak: place(peakOf(bests)), line, crowded };
    }),
  };
}
