import fc from "fast-check";
import { scriptedEstimator } from "@/testing/scripted-poses";
import { createScorekeeper, scoreFrame } from "../scorekeeper";

const times = (count, entry) => Array(count).fill(entry);

/** Plays a script. A still is the number of its frame. `change` alters single frames. */
function play(script, { stepMs = 67, change = (_index) => ({}) } = {}) {
  const estimator = scriptedEstimator(script);
  const keeper = createScorekeeper();
  const live = new Set();
  const outcomes = script.map((_, i) => {
    const { round, ...frame } = {
      width: 720,
      height: 1280,
      source: "front",
      timestampMs: i * stepMs,
      round: 0,
      ...change(i),
    };
    const outcome = scoreFrame(
      keeper,
      round,
      frame,
      estimator.estimate(frame),
      {
        take: () => (live.add(i), i),
        release: (still) => expect(live.delete(still)).toBe(true),
      },
    );
    if (outcome.best) expect(live).toContain(outcome.best.still);
    expect(live.size).toBeLessThanOrEqual(6);
    return outcome;
  });
  const bests = outcomes.flatMap(({ best }) => best ?? []);
  return { outcomes, bests, angles: bests.map(({ held }) => held.angleDeg) };
}

test("five frames within 3° of their median are a hold, and the median's frame is kept", () => {
  expect(play([90, 91, 89, 90]).bests).toEqual([]);
  expect(play([93.4, 87.4, 90.4, 91, 89]).bests).toMatchObject([
    { still: 2, held: { angleDeg: 90.4, timestampMs: 134, confidence: 0.9 } },
  ]);
  expect(play([93.5, 87.4, 90.4, 91, 89]).bests).toEqual([]);
});

test("a kick or a glitch sets no best", () => {
  expect(play([20, 60, 100, 134, 136, 135, 100, 60, 20]).angles).toEqual([]);
  expect(play([...times(5, 80), 150, ...times(5, 80)]).angles).toEqual([80]);
});

test("a 200 ms glitch is no hold at 60 frames a second, though every frame is read", () => {
  const { angles, outcomes } = play([...times(12, 150), ...times(20, 80)], {
    stepMs: 1000 / 60,
  });
  expect(angles).toEqual([80]);
  expect(outcomes.every(({ sample }) => sample.angleDeg !== null)).toBe(true);
});

test("hidden joints grey the frame out and leave the best alone", () => {
  const hidden = { angleDeg: 120, scores: { leftHip: 0.3 } };
  const { angles, outcomes } = play([
    ...times(5, 70),
    ...times(6, hidden),
    null,
  ]);
  expect(angles).toEqual([70]);
  expect(outcomes[10].sample).toMatchObject({ angleDeg: null, legs: [{}, {}] });
  expect(outcomes[11].sample).toMatchObject({ angleDeg: null, legs: null });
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
  ["a gap", (i) => ({ timestampMs: i * 67 + 1000 })],
  ["a clock set back", (i) => ({ timestampMs: i * 67 - 9000 })],
  ["a rotation", () => ({ width: 1280, height: 720 })],
  ["another camera", () => ({ source: "back" })],
])("%s restarts the hold and keeps the best", (_name, changed) => {
  const script = [
    ...times(5, 70),
    ...times(8, 90),
    ...times(5, 60),
    ...times(5, 75),
  ];
  const change = (i) => (i >= 9 ? changed(i) : {});
  expect(play(script, { change }).angles).toEqual([70, 75]);
});

test("a new round starts the hold and the best from nothing", () => {
  const change = (i) => ({ round: i < 8 ? 0 : 1 });
  const { outcomes, angles } = play([...times(5, 90), ...times(8, 60)], {
    change,
  });
  expect(angles).toEqual([90, 60]);
  expect(outcomes[12]).toMatchObject({ round: 1, best: {} });
});

describe("a hold that no second opinion has confirmed", () => {
  const hold = times(5, { angleDeg: 120, confirmed: false });
  const lowered = (look) => ({
    angleDeg: 40,
    confirmed: false,
    secondLook: { timestampMs: 67, angleDeg: 122, direction: "back", ...look },
  });

  test("counts when one arrives after she has lowered her leg", () => {
    expect(play([...hold, null, lowered({}), lowered({})]).bests).toMatchObject(
      [{ held: { angleDeg: 120, direction: "back" } }],
    );
  });

  test("never counts without one that agrees and is of that moment", () => {
    expect(play([...hold, ...hold]).angles).toEqual([]);
    expect(play([...hold, lowered({ angleDeg: 100 })]).angles).toEqual([]);
    expect(play([...hold, lowered({ timestampMs: -2000 })]).angles).toEqual([]);
  });
});

test("a direction is sent once for each hold, best or not", () => {
  const back = (angleDeg) => times(8, { angleDeg, direction: "back" });
  const { outcomes } = play([...back(90), ...times(6, 10), ...back(80)]);
  expect(outcomes.flatMap(({ direction }) => direction ?? [])).toEqual([
    "back",
    "back",
  ]);
});

test("the best is the highest hold of any script, with that frame's still", () => {
  const entry = fc.option(fc.integer({ min: 86, max: 94 }), { freq: 20 });
  fc.assert(
    fc.property(fc.array(entry, { maxLength: 60, size: "max" }), (script) => {
      const holds = script.flatMap((_, i) => {
        const five = script.slice(i, i + 5).sort();
        const isHold =
          five.length === 5 &&
          !five.includes(null) &&
          five.every((deg) => Math.abs(deg - five[2]) <= 3);
        return isHold ? [five[2]] : [];
      });
      const { bests, angles } = play(script);
      expect(Math.max(...angles)).toBe(Math.max(...holds));
      bests.forEach(({ held, still }) =>
        expect(script[still]).toBe(held.angleDeg),
      );
    }),
  );
});
