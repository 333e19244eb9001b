import { aTake } from "@/testing/records";
import { comparedSessions, takesBefore } from "../comparison";

const on = (day, angleDeg, kind = {}) =>
  aTake({
    startedAt: `2027-01-${day}T18:30:00+09:00`,
    holds: [{ angleDeg, ...kind }],
  });

const compare = (take, others) =>
  comparedSessions(take, takesBefore(take, [...others, take]))[0].comparison;

const OTHERS = [
  on(12, 90.2),
  on(10, 95.4),
  on(13, 140, { mode: "back" }),
  on(14, 165, { split: true }),
  on(15, 150, { struck: true }),
  on(25, 170),
];

test.each([
  [98.4, { kind: "personalBest", byDeg: 3 }],
  [98.3, { kind: "higher", byDeg: 8.1 }],
  [93.1, { kind: "same" }],
  [87.3, { kind: "same" }],
  [87.2, { kind: "lower", byDeg: 3 }],
])("after 95.4° and then 90.2°, %s° is %o", (degrees, expected) => {
  expect(compare(on(20, degrees), OTHERS)).toEqual(expected);
});

test("other kinds and later sessions do not count", () => {
  const first = { kind: "first" };
  expect(compare(on(20, 80, { mode: "front" }), OTHERS)).toEqual(first);
  expect(compare(on(13, 160, { split: true }), OTHERS)).toEqual(first);
  expect(compare(on("09", 80), OTHERS)).toEqual(first);
});

test("last time is by the instant, whatever the time zone", () => {
  const tokyo = aTake({ startedAt: "2027-01-11T01:00:00+09:00" });
  const paris = { ...on(10, 70), startedAt: "2027-01-10T20:00:00+01:00" };
  expect(compare(on(20, 80), [paris, tokyo])).toEqual({
    kind: "higher",
    byDeg: 10,
  });
});

test.each([
  [101, { kind: "personalBest", byDeg: 4.6 }],
  [110, { kind: "lower", byDeg: 10 }],
])(
  "a try of %s° before Record counts only if it stays in History",
  (degrees, expected) => {
    const tried = on(20, degrees);
    const take = { ...on(20, 100), earlierId: tried.id };
    expect(compare(take, [...OTHERS, tried])).toEqual(expected);
  },
);
