import { aSession } from "@/testing/records";
import { compareWithEarlier } from "../comparison";

const on = (day, bestAngleDeg, mode = "side") =>
  aSession({
    startedAt: `2027-01-${day}T18:30:00+09:00`,
    bestAngleDeg,
    mode,
  });

const EARLIER = [on(12, 90.2), on(10, 95.4), on(13, 140, "back"), on(25, 170)];

test.each([
  [97.5, 1, { kind: "personalBest", byDeg: 2.1 }],
  [95.4, 1, { kind: "higher", byDeg: 5.2 }],
  [90.2, 1, { kind: "same" }],
  [88, 1, { kind: "lower", byDeg: 2.2 }],
  [95.49, 0, { kind: "higher", byDeg: 5 }],
  [89.9, 0, { kind: "same" }],
])("%s° with %s decimals is %o", (degrees, decimals, expected) => {
  const today = on(20, degrees);
  expect(compareWithEarlier(today, [...EARLIER, today], decimals)).toEqual(
    expected,
  );
});

test("other modes and later sessions do not count", () => {
  const first = { kind: "first" };
  expect(compareWithEarlier(on(20, 80, "front"), EARLIER, 1)).toEqual(first);
  expect(compareWithEarlier(on("09", 80), EARLIER, 1)).toEqual(first);
});

test("last time is by the instant, whatever the time zone", () => {
  const tokyo = aSession({ startedAt: "2027-01-11T01:00:00+09:00" });
  const paris = aSession({
    startedAt: "2027-01-10T20:00:00+01:00",
    bestAngleDeg: 70,
  });
  expect(compareWithEarlier(on(20, 80), [paris, tokyo], 1)).toEqual({
    kind: "higher",
    byDeg: 10,
  });
});
