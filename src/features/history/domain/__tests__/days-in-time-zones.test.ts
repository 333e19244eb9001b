import { execFileSync } from "node:child_process";
import { sessionsOf } from "@/core/takes/sessions";
import { aTake } from "@/testing/records";
import { dailyBests } from "../daily-bests";
import { filterSessions, NO_FILTER } from "../history-filter";

const STAMP = `
  const { localTimestamp } = require("./src/core/records/fields.ts");
  for (const instant of process.argv.slice(1)) {
    console.log(localTimestamp(new Date(instant)));
  }`;

/** Jest cannot change its time zone, so a process in that zone takes the times. */
function sessionsIn(zone, anglesByInstant) {
  const stamps = execFileSync(
    process.execPath,
    ["--require", "tsx/cjs", "-e", STAMP, ...Object.keys(anglesByInstant)],
    { env: { ...process.env, TZ: zone }, encoding: "utf8" },
  ).split("\n");
  return Object.values(anglesByInstant).flatMap((angleDeg, index) =>
    sessionsOf(aTake({ startedAt: stamps[index], holds: [{ angleDeg }] })),
  );
}

const listed = (sessions, range = "all", today = "2027-01-06") =>
  filterSessions(sessions, { ...NO_FILTER, range }, today).map(
    ({ bestAngleDeg }) => bestAngleDeg,
  );

test("a Seoul morning is not counted to the day before", () => {
  const sessions = sessionsIn("Asia/Seoul", {
    "2027-01-05T14:59:59Z": 60, // 23:59 on the 5th
    "2027-01-05T22:30:00Z": 85, // 07:30 on the 6th
    "2027-01-06T10:00:00Z": 70, // 19:00 on the 6th
  });
  expect(dailyBests(sessions)).toEqual([
    { day: "2027-01-05", angleDeg: 60 },
    { day: "2027-01-06", angleDeg: 85 },
  ]);
});

test("a Los Angeles evening is not counted to the day after", () => {
  const sessions = sessionsIn("America/Los_Angeles", {
    "2027-01-06T17:00:00Z": 70, // 09:00 on the 6th
    "2027-01-07T04:30:00Z": 85, // 20:30 on the 6th
    "2027-01-07T08:00:00Z": 60, // midnight, so the 7th
  });
  expect(dailyBests(sessions)).toEqual([
    { day: "2027-01-06", angleDeg: 85 },
    { day: "2027-01-07", angleDeg: 60 },
  ]);
});

test("a 25-hour day is one day, and its repeated hour stays in order", () => {
  const sessions = sessionsIn("America/Los_Angeles", {
    "2026-11-01T07:00:00Z": 70, // 00:00, summer time
    "2026-11-01T08:45:00Z": 71, // 01:45, summer time
    "2026-11-01T09:15:00Z": 72, // 01:15, winter time
    "2026-11-02T07:59:00Z": 85, // 23:59, winter time
  });
  expect(dailyBests(sessions)).toEqual([{ day: "2026-11-01", angleDeg: 85 }]);
  expect(listed(sessions)).toEqual([85, 72, 71, 70]);
});

test("30 days are 30 dates, also when one of them has 23 hours", () => {
  const sessions = sessionsIn("Europe/Paris", {
    "2027-03-11T22:59:00Z": 60, // 23:59 on 11 March
    "2027-03-11T23:00:00Z": 70, // 00:00 on 12 March
    "2027-04-09T22:00:00Z": 85, // 00:00 on 10 April, summer time
  });
  expect(listed(sessions, 30, "2027-04-10")).toEqual([85, 70]);
});

test("after a flight west, the session from tomorrow is older and still shown", () => {
  const sessions = [
    ...sessionsIn("Asia/Seoul", { "2027-01-06T16:00:00Z": 70 }),
    ...sessionsIn("America/Los_Angeles", { "2027-01-07T06:00:00Z": 85 }),
  ];
  expect(listed(sessions, 30, "2027-01-06")).toEqual([85, 70]);
  expect(dailyBests(sessions)).toEqual([
    { day: "2027-01-06", angleDeg: 85 },
    { day: "2027-01-07", angleDeg: 70 },
  ]);
});
