import fc from "fast-check";
import { lift, scriptedEstimator, STAND } from "@/testing/scripted-poses";
import {
  commitHold,
  createHoldTracker,
  snapshotsInUse,
  trackHolds,
} from "../holds/hold-tracker";

const times = (count, entry) => Array(count).fill(entry);

/** Plays a script. A snapshot is its frame's number. `change` alters single frames. */
function play(script, { stepMs = 67, change = (_index) => ({}) } = {}) {
  const estimator = scriptedEstimator(script);
  const tracker = createHoldTracker(1);
  const results = script.map((_, i) => {
    const frame = {
      width: 720,
      height: 1280,
      source: "front",
      timestampMs: i * stepMs,
      ...change(i),
    };
    const pose = estimator.estimate(frame);
    const result = trackHolds(tracker, frame, pose, () => i);
    expect(snapshotsInUse(tracker).length).toBeLessThanOrEqual(11);
    return result;
  });
  const updates = results.flatMap((result) => result.updates);
  const holds = [
    ...new Map(updates.map(({ hold }) => [hold.id, hold])).values(),
  ];
  return {
    tracker,
    samples: results.map(({ sample }) => sample),
    updates,
    holds,
    angles: holds.map(({ angleDeg }) => angleDeg),
  };
}

test("five frames within 3° of their median are a hold, and the median's frame is kept", () => {
  expect(play([90, 91, 89, 90]).holds).toEqual([]);
  expect(play([93.4, 87.4, 90.4, 91, 89]).updates).toMatchObject([
    {
      snapshot: 2,
      hold: { angleDeg: 90.4, timestampMs: 134, confidence: 0.9 },
    },
  ]);
  expect(play([93.5, 87.4, 90.4, 91, 89]).holds).toEqual([]);
});

test("a kick, a glitch and a plié are no holds", () => {
  expect(play([20, 60, 100, 134, 136, 135, 100, 60, 20]).angles).toEqual([]);
  expect(play([...times(5, 80), 150, ...times(5, 80)]).angles).toEqual([80]);
  const plie = play(times(8, { angleDeg: 85, isExtension: false }));
  expect(plie.holds).toEqual([]);
  expect(plie.samples.at(-1)).toMatchObject({ angleDeg: 85, lift: "none" });
});

test("a 200 ms glitch is no hold at 60 frames a second, though every frame is read", () => {
  const { angles, samples } = play([...times(12, 150), ...times(20, 80)], {
    stepMs: 1000 / 60,
  });
  expect(angles).toEqual([80]);
  expect(samples.every(({ angleDeg }) => angleDeg !== null)).toBe(true);
});

test("a hold counts on a phone that manages one frame a second", () => {
  expect(play(times(5, 90), { stepMs: 1000 }).angles).toEqual([90]);
});

test("hidden joints grey the frame out and leave the hold alone", () => {
  const hidden = { angleDeg: 120, scores: { leftHip: 0.3 } };
  const { angles, samples } = play([
    ...times(5, 70),
    ...times(6, hidden),
    null,
  ]);
  expect(angles).toEqual([70]);
  expect(samples[10]).toMatchObject({ angleDeg: null, legs: [{}, {}] });
  expect(samples[11]).toMatchObject({ angleDeg: null, legs: null });
});

test.each([
  ["an empty frame", null],
  ["an unsure frame", { angleDeg: 90, scores: { rightHip: 0.4 } }],
  ["a change to the knee", { angleDeg: 90, scores: { rightAnkle: 0.4 } }],
  ["another person", { angleDeg: 90, person: 2 }],
])("%s restarts the hold", (_name, entry) => {
  expect(play([...times(4, 90), entry, ...times(4, 90)]).angles).toEqual([]);
});

test.each([
  ["a gap", (i) => ({ timestampMs: i * 67 + 2500 })],
  ["a clock set back", (i) => ({ timestampMs: i * 67 - 9000 })],
  ["a rotation", () => ({ width: 1280, height: 720 })],
  ["another camera", () => ({ source: "back" })],
])("%s restarts the hold and ends the lift", (_name, changed) => {
  const script = [...times(5, 70), ...times(8, 90), ...times(5, 60)];
  const change = (i) => (i >= 9 ? changed(i) : {});
  expect(play(script, { change }).holds).toMatchObject([
    { angleDeg: 70, liftEndMs: 8 * 67 },
    { angleDeg: 60, liftEndMs: null },
  ]);
});

test("every lift is reported with its span, best or not", () => {
  const { holds, samples } = play([...lift(90), ...lift(70)]);
  expect(holds).toMatchObject([
    { id: 1, angleDeg: 90, liftStartMs: 0, liftEndMs: 7 * 67 },
    { id: 2, angleDeg: 70, liftStartMs: 14 * 67, liftEndMs: 21 * 67 },
  ]);
  expect([0, 4, 5, 13].map((i) => samples[i].lift)).toEqual([
    "none",
    "unheld",
    "held",
    "none",
  ]);
});

test("after a kick, the lift is over as soon as the leg is down", () => {
  expect(play([10, 90, 10]).samples.map(({ lift }) => lift)).toEqual([
    "none",
    "unheld",
    "none",
  ]);
});

test("a développé's lift starts before its retiré, and pauses on the way are one hold", () => {
  const retire = times(9, { angleDeg: 30, isExtension: false });
  const script = [10, ...retire, ...times(5, 70), ...times(5, 110)];
  expect(play([...script, ...times(9, 50), ...STAND]).holds).toMatchObject([
    { angleDeg: 110, liftStartMs: 0, liftEndMs: 29 * 67 },
  ]);
});

test("a leg carried to another direction makes another hold, even a lower one", () => {
  const at = (angleDeg, direction) => times(6, { angleDeg, direction });
  expect(play([...at(110, "front"), ...at(85, "back")]).holds).toMatchObject([
    { angleDeg: 110, direction: "front" },
    { angleDeg: 85, direction: "back" },
  ]);
  expect(play([...times(5, 90), ...at(88, "side")]).holds).toMatchObject([
    { angleDeg: 90, direction: "side" },
  ]);
});

test.each([
  [
    "her knee gives for a second",
    times(15, { angleDeg: 85, isExtension: false }),
  ],
  ["she is unread for a second", times(15, null)],
  ["her leg sinks", times(15, { angleDeg: 70, direction: "side" })],
  ["her hips turn", times(6, { angleDeg: 97, direction: "front" })],
  ["she is taken for a split", times(6, { angleDeg: 97, isSplit: true })],
])("one lift gives one hold when %s", (_name, waver) => {
  const side = (angleDeg) => times(8, { angleDeg, direction: "side" });
  expect(
    play([...side(100), ...waver, ...side(104), ...STAND]).holds,
  ).toMatchObject([{ angleDeg: 104, direction: "side", isSplit: false }]);
});

test("a hold takes the direction that most of its frames show, not its highest one's", () => {
  const script = [
    ...times(5, { angleDeg: 102, direction: "front" }),
    ...times(12, { angleDeg: 100, direction: "side" }),
  ];
  expect(play(script).holds).toMatchObject([
    { angleDeg: 102, direction: "side" },
  ]);
});

test("an extension is not lost to the split that she slides into", () => {
  const script = [
    ...times(6, { angleDeg: 100, direction: "front" }),
    ...times(6, { angleDeg: 170, direction: "front", isSplit: true }),
  ];
  expect(play(script).holds).toMatchObject([
    { angleDeg: 100, isSplit: false },
    { angleDeg: 170, isSplit: true },
  ]);
});

test("she is told to keep holding only while the pose can count", () => {
  const script = [90, { angleDeg: 90, isExtension: false }, null, 90];
  expect(play(script).samples.map(({ lift }) => lift)).toEqual([
    "unheld",
    "none",
    "none",
    "unheld",
  ]);
});

test.each([true, false])(
  "a lower hold in the same lift waits for its check (higher one verified: %s)",
  (confirmed) => {
    const { tracker } = play([
      ...times(6, { angleDeg: 110, direction: "front", confirmed }),
      ...times(6, { angleDeg: 85, confirmed: false }),
    ]);
    const verify = ({ lift, pose, snapshot }, direction) =>
      commitHold(tracker, lift, { ...pose, direction }, snapshot);
    if (!confirmed) verify(tracker.unverified[0], "front");
    expect(tracker.unverified).toMatchObject([{ pose: { angleDeg: 85 } }]);
    verify(tracker.unverified[0], "back");
    expect(tracker.lift.holds).toMatchObject([
      { angleDeg: 110, direction: "front" },
      { angleDeg: 85, direction: "back" },
    ]);
  },
);

test("a verification that corrects the reading by 6° does not restart the hold", () => {
  const early = times(2, { angleDeg: 114, confirmed: false });
  expect(play([...early, ...times(3, 120)]).angles).toEqual([120]);
});

test("unverified holds wait with their frames, highest first, and keep their lifts' spans", () => {
  const unverified = (angleDeg) => lift({ angleDeg, confirmed: false });
  const { tracker, holds } = play([...unverified(90), ...unverified(120)]);
  expect(holds).toEqual([]);
  expect(tracker.unverified).toMatchObject([
    { pose: { angleDeg: 120 }, snapshot: 18 },
    { pose: { angleDeg: 90 }, snapshot: 4 },
  ]);
  const { lift: first, pose, snapshot } = tracker.unverified[1];
  expect(commitHold(tracker, first, pose, snapshot)).toMatchObject([
    { snapshot: 4, hold: { liftStartMs: 0, liftEndMs: 7 * 67 } },
  ]);
});

test("the highest hold of any script is reported, with that frame's snapshot", () => {
  const entry = fc.option(fc.integer({ min: 86, max: 94 }), { freq: 20 });
  fc.assert(
    fc.property(fc.array(entry, { maxLength: 60, size: "max" }), (script) => {
      const medians = script.flatMap((_, i) => {
        const five = script.slice(i, i + 5).sort();
        const isHold =
          five.length === 5 &&
          !five.includes(null) &&
          five.every((deg) => Math.abs(deg - five[2]) <= 3);
        return isHold ? [five[2]] : [];
      });
      const { updates, angles } = play(script);
      expect(Math.max(...angles)).toBe(Math.max(...medians));
      for (const { hold, snapshot } of updates)
        if (snapshot !== null) expect(script[snapshot]).toBe(hold.angleDeg);
    }),
    { seed: 10 },
  );
});
