import { shiftDay } from "../days";
import { trendOf } from "../trend";

test.each([
  ["one day", { 0: 90 }, null],
  ["under three weeks", { 0: 90, 1: 90, 19: 99, 20: 99 }, null],
  ["one day back after a break", { 0: 90, 1: 90, 2: 90, 60: 70 }, null],
  ["one day long ago", { 0: 70, 58: 90, 59: 90, 60: 90 }, null],
  ["a class a week", { 0: 90, 7: 92, 14: 96, 21: 98 }, "higher 6"],
  ["a fall", { 0: 100, 3: 100, 40: 120, 80: 90, 83: 92 }, "lower 9"],
  ["just under 3°", { 0: 90, 1: 90, 30: 92.9, 31: 92.9 }, "same 2.9"],
  ["exactly 3°", { 0: 61.1, 1: 61.1, 30: 64.1, 31: 64.1 }, "higher 3"],
  ["a day of tendus", { 0: 90, 1: 90, 30: 91, 31: 35, 32: 91 }, "same 1"],
])("%s", (_name, anglesByDay, expected) => {
  const trend = trendOf(
    Object.entries(anglesByDay).map(([day, angleDeg]) => ({
      day: shiftDay("2026-12-01", Number(day)),
      angleDeg,
    })),
  );
  expect(trend && `${trend.verdict} ${trend.byDeg}`).toBe(expected);
});
