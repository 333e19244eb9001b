import fc from "fast-check";
import { sessionsOf } from "@/core/takes/sessions";
import { chartShapes } from "@/features/history/components/chart-shapes";
import { aTake } from "@/testing/records";
import { chartSpan, layOutChart, PLOT_INSET } from "../chart-layout";
import { seriesOf } from "../daily-bests";
import { shiftDay } from "../days";
import { filterSessions, RANGES, spanOfRange } from "../history-filter";

const TODAY = "2027-01-06";
const SIZE = { width: 294, height: 168 };
const LABEL_WIDTH = 84;

const sessionOf = ([daysAgo, angleDeg, split = false]) =>
  sessionsOf(
    aTake({
      startedAt: `${shiftDay(TODAY, -daysAgo)}T18:30:00+09:00`,
      holds: [{ angleDeg, split }],
    }),
  )[0];

/** The chart, with its first line's parts beside its own. */
function chartOf(entries, range = "all") {
  const filter = { mode: "all", range };
  const series = seriesOf(
    filterSessions(entries.map(sessionOf), filter, TODAY),
  );
  const span = chartSpan(series, spanOfRange(range, TODAY));
  const chart = layOutChart(series, span, SIZE, LABEL_WIDTH);
  return { ...chart, ...series[0], ...chart.series[0] };
}

/** What a reader takes from the axis at this height. */
function angleAt({ angleTicks: [low, next] }, y) {
  const perPixel = (next.angleDeg - low.angleDeg) / (next.y - low.y);
  return low.angleDeg + (y - low.y) * perPixel;
}

test("one day is one dot in the middle, over its date", () => {
  const chart = chartOf([
    [0, 70],
    [0, 85],
  ]);
  const middle = (chart.left + chart.right) / 2;
  expect(chart.dots).toEqual([{ x: middle, y: expect.any(Number) }]);
  expect(angleAt(chart, chart.dots[0].y)).toBeCloseTo(85);
  expect(chart.dayTicks).toEqual([{ day: TODAY, x: middle }]);
});

test("splits are a second line, on the same axes", () => {
  const chart = chartOf([
    [4, 171, true],
    [2, 100],
    [2, 173, true],
    [0, 104],
  ]);
  const read = ({ x, y }) => [
    (x - chart.left) / (chart.right - chart.left),
    Math.round(angleAt(chart, y)),
  ];
  expect(chart.series.map(({ line }) => line.flatMap(read))).toEqual([
    [0.5, 100, 1, 104],
    [0, 171, 0.5, 173],
  ]);
});

test("rest days take room and add no point", () => {
  const { line, left, right } = chartOf([
    [10, 80],
    [9, 82],
    [0, 90],
  ]);
  expect(line.map(({ x }) => (x - left) / (right - left))).toEqual([0, 0.1, 1]);
});

test("years of days keep every dot, under a line through the highs", () => {
  const chart = chartOf(
    Array.from({ length: 1500 }, (_, day) => [day, 70 + ((day * 7) % 23)]),
  );
  expect(chart.dots).toHaveLength(1500);
  expect(chart.line).toHaveLength(30);
  for (const { y } of chart.line) expect(angleAt(chart, y)).toBeCloseTo(92);
});

test("every dot is inside the plot and reads as its day's best", () => {
  const angle = fc.integer({ min: 0, max: 1800 }).map((tenths) => tenths / 10);
  const entries = fc
    .constantFrom(1, 4, 29, 200, 4000)
    .chain((max) => fc.array(fc.tuple(fc.integer({ min: -1, max }), angle)));
  fc.assert(
    fc.property(
      entries,
      angle,
      fc.constantFrom(...RANGES),
      (some, a, range) => {
        const all = [[0, a], ...some];
        const chart = chartOf(all, range);
        chart.dots.forEach(({ x, y }, index) => {
          const thatDay = all
            .filter(([ago]) => shiftDay(TODAY, -ago) === chart.bests[index].day)
            .map(([, angleDeg]) => angleDeg);
          expect(angleAt(chart, y)).toBeCloseTo(Math.max(...thatDay));
          expect(x).toBeGreaterThan(chart.dots[index - 1]?.x ?? chart.left - 1);
          expect(x).toBeLessThanOrEqual(chart.right);
          expect(y).toBeGreaterThanOrEqual(PLOT_INSET.top);
          expect(y).toBeLessThanOrEqual(SIZE.height - PLOT_INSET.bottom);
        });
        expect(chart.angleTicks.at(-1).angleDeg).toBeLessThanOrEqual(180);
        chart.dayTicks.slice(1).forEach(({ x }, index) => {
          expect(x - chart.dayTicks[index].x).toBeGreaterThan(
            LABEL_WIDTH - 0.01,
          );
        });
      },
    ),
    { numRuns: 500 },
  );
});

test("decades of days are drawn as few dots, with one beside each day's place", () => {
  const days = Array.from({ length: 5000 }, (_, day) => [day, 80 + (day % 3)]);
  const chart = chartOf(days);
  const drawn = chartShapes(chart).filter(({ kind }) => kind === "dot");
  expect(drawn.length).toBeLessThan(500);
  const isCovered = ({ x, y }) =>
    drawn.some(({ center }) => Math.hypot(center.x - x, center.y - y) < 4);
  expect(chart.dots.every(isCovered)).toBe(true);
});
