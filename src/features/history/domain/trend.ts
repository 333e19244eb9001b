// Compares the latest two weeks of a chart's line with its first two.
import { roundToTenth } from "@/core/geometry/angles";
import { PRECISION_DEG } from "@/core/takes/sessions";
import type { DailyBest } from "./daily-bests";
import { daysBetween, shiftDay } from "./days";

const PERIOD_DAYS = 14;
const MIN_SPAN_DAYS = 21;
const MIN_DAYS_IN_PERIOD = 2;

/** The median, so that one odd day does not decide. */
function typicalDeg(bests: readonly DailyBest[]): number {
  const angles = bests.map(({ angleDeg }) => angleDeg).sort((a, b) => a - b);
  const middle = (angles.length - 1) / 2;
  return (angles[Math.floor(middle)] + angles[Math.ceil(middle)]) / 2;
}

/** Of at least one day, oldest first. Null until there is enough to say. */
export function trendOf(bests: readonly DailyBest[]) {
  const [first, last] = [bests[0].day, bests[bests.length - 1].day];
  if (daysBetween(first, last) < MIN_SPAN_DAYS) return null;
  const beforeLatest = shiftDay(last, -PERIOD_DAYS);
  const afterFirst = shiftDay(first, PERIOD_DAYS);
  const latest = bests.filter(({ day }) => day > beforeLatest);
  const early = bests.filter(
    ({ day }) => day < afterFirst && day <= beforeLatest,
  );
  if (Math.min(early.length, latest.length) < MIN_DAYS_IN_PERIOD) return null;

  const changeDeg = roundToTenth(typicalDeg(latest) - typicalDeg(early));
  const byDeg = Math.abs(changeDeg);
  if (byDeg < PRECISION_DEG) return { verdict: "same", byDeg } as const;
  return { verdict: changeDeg > 0 ? "higher" : "lower", byDeg } as const;
}
