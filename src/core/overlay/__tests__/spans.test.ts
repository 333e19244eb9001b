import fc from "fast-check";
import { withWalks } from "@/testing/dancer/timeline";
import { dancerFrames, dancerView, version1Best } from "@/testing/tracks";
import { dancingSpan as spanOfHolds, liftSpan } from "../spans";
import { parseTrack } from "../track";
import { encodeHold } from "../track-format";

const dancingSpan = (track, durationSec, atSec) =>
  spanOfHolds(
    track,
    durationSec,
    atSec === null ? [] : [{ atSec, struck: false }],
  );

const [stand, hold, lower, away] = ["stand", "hold", "lower", "away"].map(
  (kind) => (seconds) => ({ kind, seconds }),
);
const rise = (toDeg, seconds = 2) => ({ kind: "rise", seconds, toDeg });
const dance = (...steps) => ({ direction: "back", facing: "right", steps });
const lift = (toDeg, holdSec = 2) => [rise(toDeg), hold(holdSec), lower(2)];

const holdAt = (atSec, angleDeg, [start, end]) =>
  encodeHold({
    id: atSec * 10,
    atMs: atSec * 1000,
    angleDeg,
    confidence: 0.8,
    direction: null,
    liftStartMs: start * 1000,
    liftEndMs: end * 1000,
  });
const trackOf = (timeline, options = {}, ...more) =>
  parseTrack(Buffer.concat([...dancerFrames(timeline, options), ...more]));

const mapJoints = (view, move) => ({
  ...view,
  legs: view.legs?.map(({ hip, knee, ankle, end }) => ({
    hip: move(hip),
    knee: move(knee),
    ankle: move(ankle),
    end,
  })),
});

function expectBetween(value, low, high) {
  expect(value).toBeGreaterThanOrEqual(low - 1e-9);
  expect(value).toBeLessThanOrEqual(high + 1e-9);
}

/** Walks until 3 s, lifts 4–10 s and 11–17 s, and walks up from 18 s to 21 s. */
const PRACTICE = withWalks(
  dance(stand(1), ...lift(85), stand(1), ...lift(100), stand(1)),
);

describe("With angle", () => {
  test("has both lifts and under 1.5 s of walking, whatever the rate and the model's noise", () => {
    fc.assert(
      fc.property(
        fc.constantFrom(5, 8, 15, 30),
        fc.constantFrom(undefined, { width: 1280, height: 720 }),
        fc.infiniteStream(fc.noBias(fc.integer({ min: -6, max: 6 }))),
        (samplesPerSec, size, noise) => {
          const next = () => noise.next().value;
          const spoil = (view) =>
            next() === 6
              ? { ...view, legs: null, angleDeg: null }
              : mapJoints(view, ({ x, y }) => ({
                  x: x + next(),
                  y: y + next(),
                }));
          const track = trackOf(PRACTICE, { samplesPerSec, size, spoil });
          const { start, end } = dancingSpan(track, 21, 14);
          expectBetween(start, 1.5, 4);
          expectBetween(end, 17, 19.5);
        },
      ),
      { numRuns: 40 },
    );
  });

  test("version 1's bests from the walk do not hold it open", () => {
    const stride = { ...dancerView(PRACTICE, 0.5), angleDeg: 42 };
    const track = trackOf(PRACTICE, {}, version1Best(500, stride));
    expectBetween(dancingSpan(track, 21, 14).start, 1.5, 4);
  });

  test("keeps every hold, however low and wherever it is", () => {
    const track = trackOf(PRACTICE, {}, holdAt(20, 25, [19.5, 20.4]));
    expect(dancingSpan(track, 21, 14).end).toBeGreaterThanOrEqual(20);
  });

  test("lets go of a walk once its wrong reading is struck out", () => {
    const spoil = (view, atSec) =>
      atSec > 19.3 && atSec < 19.9 ? { ...view, angleDeg: 150 } : view;
    const track = trackOf(PRACTICE, { spoil }, holdAt(19.6, 150, [19.3, 19.9]));
    const [kept, dropped] = [false, true].map((struck) =>
      spanOfHolds(track, 21, [{ atSec: 14 }, { atSec: 19.6, struck }]),
    );
    expect(kept.end).toBeGreaterThan(19.6);
    expectBetween(dropped.end, 17, 19);
  });

  // As in real footage: 1.3 leg lengths a second, and legs that open to 45°.
  test.each([
    ["in from the side and out again", [[3, -1]], [[3, 1]]],
    [
      "with a pause in each",
      [
        [3, -1],
        [1.5, 0],
        [2, 1],
      ],
      [
        [2, 1],
        [1.5, 0],
        [3, -1],
      ],
    ],
    [
      "that cross her spot for 9 s",
      [
        [2, 1],
        [4.5, -1],
        [2.5, 1],
      ],
      [
        [3, -1],
        [6, 1],
      ],
    ],
  ])("drops walks %s", (_, walkIn, walkOut) => {
    const size = { width: 2400, height: 720 };
    const lengthOf = (legs) => legs.reduce((sum, [sec]) => sum + sec, 0);
    const [from, out] = [walkIn, walkOut].map(lengthOf);
    const until = from + 8;
    function spoil(view, atSec) {
      let [shift, left, heading] = [0, atSec, 0];
      for (const [seconds, way] of [...walkIn, [8, 0], ...walkOut]) {
        if (left < 0) break;
        shift += 330 * way * Math.min(left, seconds);
        [left, heading] = [left - seconds, way];
      }
      const stride = 45 * Math.abs(Math.sin(5.5 * atSec));
      return {
        ...mapJoints(view, ({ x, y }) => ({ x: x + shift, y })),
        angleDeg: heading ? stride : view.angleDeg,
      };
    }
    const timeline = dance(stand(from + 1), ...lift(90), stand(1 + out));
    const track = trackOf(timeline, { size, spoil });
    const { start, end } = dancingSpan(track, until + out, from + 4);
    expectBetween(start, from - 1, from + 1);
    expectBetween(end, until - 1, until + 1);
  });

  test("keeps a port de bras, in which her legs read shorter and longer", () => {
    const spoil = (view, atSec) => {
      const scale = atSec > 6 ? 0.88 + 0.12 * Math.cos(2 * (atSec - 6)) : 1;
      return mapJoints(view, ({ x, y }) => ({
        x,
        y: 1100 + scale * (y - 1100),
      }));
    };
    const track = trackOf(dance(...lift(90), stand(10)), { spoil });
    expect(dancingSpan(track, 16, 3).end).toBeGreaterThan(15.5);
  });

  test("drops an empty room, but not a pause between two lifts", () => {
    const steps = [away(4), ...lift(90), away(5), ...lift(90), away(6)];
    const { start, end } = dancingSpan(trackOf(dance(...steps)), 27, 7);
    expectBetween(start, 4, 4.2);
    expectBetween(end, 20.5, 21);
  });

  test("drops standing at the phone, even with her legs in view", () => {
    const timeline = dance(stand(3), away(1), ...lift(90));
    const spoil = (view, atSec) =>
      atSec < 3 ? mapJoints(view, ({ x, y }) => ({ x, y: 2 * y })) : view;
    expectBetween(
      dancingSpan(trackOf(timeline, { spoil }), 10, 7).start,
      2.9,
      4.2,
    );
  });

  test.each([
    ["drops the steady, wide legs that the model invents at the lens", 7, 13.2],
    ["keeps floor work, which is as low in the picture", 14, 15.8],
  ])("%s", (_, bestAtSec, endSec) => {
    const leg = (x) => ({
      hip: { x: 360, y: 1180 },
      knee: { x: 360 + x / 2, y: 1180 },
      ankle: { x: 360 + x, y: 1170 },
      end: "ankle",
    });
    const spoil = (view, atSec) =>
      atSec > 13
        ? { ...view, legs: [leg(-200), leg(200)], angleDeg: 170 }
        : view;
    const timeline = dance(stand(4), ...lift(90), stand(6));
    const { end } = dancingSpan(trackOf(timeline, { spoil }), 16, bestAtSec);
    expectBetween(end, endSec - 0.4, endSec + 0.2);
  });

  test.each([
    ["until she leaves at the side", 3, (sec) => 130 * sec, 8.8],
    [
      "that goes on for longer than a walk",
      20,
      (sec) => 150 * Math.sin(sec) + 99 * Math.sin(3.3 * sec),
      19.8,
    ],
  ])("keeps a bourrée %s", (_, seconds, shiftAt, earliestEnd) => {
    const spoil = (view, atSec) =>
      mapJoints(view, ({ x, y }) => ({
        x: x + shiftAt(Math.max(0, atSec - 6)),
        y,
      }));
    const track = trackOf(dance(...lift(90), stand(seconds)), { spoil });
    expect(dancingSpan(track, 6 + seconds, 3).end).toBeGreaterThan(earliestEnd);
  });

  test.each([
    ["runs at 2 frames a second", 2, (sec) => sec >= 2 && sec < 4],
    [
      "only glimpses her at the ends",
      15,
      (sec) => (sec >= 2 && sec < 4) || sec === 0 || sec > 5.8,
    ],
  ])(
    "keeps it all when she never leaves and the model %s",
    (_, samplesPerSec, seesAt) => {
      const spoil = (view, atSec) =>
        seesAt(atSec) ? view : { ...view, legs: null, angleDeg: null };
      const track = trackOf(dance(rise(110, 0), hold(6)), {
        samplesPerSec,
        spoil,
      });
      const { start, end } = dancingSpan(track, 6, null);
      expect(start).toBe(0);
      expect(end).toBeGreaterThan(5.7);
    },
  );

  test("keeps the video beyond the end of a track that was cut short", () => {
    const track = trackOf(PRACTICE, { seconds: 11 });
    expect(dancingSpan(track, 21, 7).end).toBe(21);
  });

  test("is the whole video when she was never seen", () => {
    const track = trackOf(dance(away(9)));
    expect(dancingSpan(track, 9, null)).toEqual({ start: 0, end: 9 });
  });
});

describe("A lift", () => {
  test.each([
    [7, [3.3, 4], [10, 11]],
    [14, [10.3, 11], [17, 18]],
  ])("at %d s is its own lift and lowering", (bestAtSec, starts, ends) => {
    const { start, end } = liftSpan(trackOf(PRACTICE), 21, bestAtSec);
    expectBetween(start, starts[0] - 0.3, starts[1]);
    expectBetween(end, ...ends);
  });

  test("finds the floor when she stands in a wide second between lifts", () => {
    const spoil = (view) => ({
      ...view,
      angleDeg: view.angleDeg && Math.max(view.angleDeg, 42),
    });
    const { start, end } = liftSpan(trackOf(PRACTICE, { spoil }), 21, 14);
    expectBetween(start, 10, 11.2);
    expectBetween(end, 16.8, 18);
  });

  test("follows the recorded lift where the frames lost her", () => {
    const spoil = (view, atSec) =>
      atSec > 10.5 && atSec < 13.5 ? { ...view, angleDeg: null } : view;
    const track = trackOf(PRACTICE, { spoil }, holdAt(14, 100, [11.2, 16.7]));
    expect(liftSpan(track, 21, 14).start).toBeCloseTo(11.2);
  });

  test("leaves out its neighbours when she never stands up between them", () => {
    const lifts = [
      [0, 9],
      [11, 19],
      [21, 30],
    ];
    const track = trackOf(
      dance(rise(170, 0), hold(30)),
      {},
      ...lifts.map((span) => holdAt(span[0] + 4, 170, span)),
    );
    expect(liftSpan(track, 30, 15)).toMatchObject({ start: 9, end: 21 });
  });

  test("of a 40 s adagio is whole", () => {
    const track = trackOf(dance(stand(2.5), ...lift(90, 36), stand(3)));
    const { start, end, isWhole } = liftSpan(track, 45.5, 30);
    expectBetween(start, 1.4, 2.5);
    expectBetween(end, 42.5, 43.5);
    expect(isWhole).toBe(true);
  });

  test.each([
    [10, 47],
    [60, 62],
  ])(
    "of 70 s, at its highest at %d s, keeps the rise and that",
    (atSec, endSec) => {
      const track = trackOf(dance(stand(2.5), ...lift(90, 66), stand(3)));
      const { start, end, isWhole } = liftSpan(track, 75.5, atSec);
      expectBetween(start, 1.4, 2.5);
      expectBetween(end, endSec - 0.6, endSec + 0.6);
      expect(isWhole).toBe(false);
    },
  );

  test("of a quick lift opens on her, not on the empty room", () => {
    const steps = [away(3), rise(90, 0.4), hold(0.5), lower(0.4), stand(5)];
    const span = liftSpan(trackOf(dance(...steps)), 9.3, 3.6);
    expectBetween(span.start, 3, 3.15);
    expect(span.end - span.start).toBeCloseTo(4);
  });

  test("is missing when the video was cut off before the best", () => {
    const track = trackOf(PRACTICE);
    expect(liftSpan(track, 13.8, 14).end).toBe(13.8);
    expect(liftSpan(track, 12, 14)).toBeNull();
  });
});

test("in any take, With angle holds Best moment, and that holds the best", () => {
  const seconds = fc.integer({ min: 1, max: 16 }).map((n) => n / 2);
  const step = fc.record({
    kind: fc.constantFrom(
      ...["stand", "rise", "hold", "lower", "away", "walkUp", "walkBack"],
    ),
    seconds,
    toDeg: fc.integer({ min: 20, max: 170 }),
  });
  fc.assert(
    fc.property(
      fc.array(step, { minLength: 1, maxLength: 8 }),
      fc.integer({ min: 1, max: 80 }).map((n) => n / 2),
      fc.nat(100),
      (steps, durationSec, percent) => {
        const options = { samplesPerSec: 6, seconds: 30 };
        const track = trackOf(dance(...steps), options);
        const best = (durationSec * percent) / 100;
        const moment = liftSpan(track, durationSec, best);
        const dancing = dancingSpan(track, durationSec, best);
        expectBetween(dancing.start, 0, moment.start);
        expectBetween(dancing.end, moment.end, durationSec);
        for (const span of [moment, dancing]) {
          expectBetween(span.start, 0, best);
          expectBetween(span.end, best, durationSec);
        }
        expectBetween(moment.end - moment.start, Math.min(4, durationSec), 45);
      },
    ),
    { numRuns: 100 },
  );
});
