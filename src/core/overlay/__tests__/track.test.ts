import fc from "fast-check";
import { version1Best } from "@/testing/tracks";
import { parseTrack } from "../track";
import {
  encodeFrame as frame,
  encodeHold,
  RECORD_BYTES,
} from "../track-format";

const size = { width: 720, height: 1280 };
const leg = (x, end = "ankle") => ({
  hip: { x, y: 600 },
  knee: { x, y: 800 },
  ankle: { x, y: 1000 },
  end,
});
const view = (legs, angleDeg = 40) => ({ size, legs, angleDeg });
const trackOf = (...records) => parseTrack(Buffer.concat(records));

const coordinate = fc.integer({ min: -8000, max: 20_000 }).map((n) => n / 4);
const point = fc.record({ x: coordinate, y: coordinate });
const anyLeg = fc.record({
  hip: point,
  knee: point,
  ankle: point,
  end: fc.constantFrom("ankle", "knee"),
});
const anyViews = fc.array(
  fc.record({
    size: fc.constantFrom(size, { width: 1920, height: 1080 }),
    legs: fc.option(fc.tuple(anyLeg, anyLeg)),
    angleDeg: fc.option(fc.nat(1800).map((tenths) => tenths / 10)),
  }),
  { minLength: 1 },
);
/** A second apart, so that no frame's lines reach its neighbour's time. */
const stored = (views) =>
  Buffer.concat(views.map((shown, index) => frame(index * 1000, shown)));

test("every frame comes back at its own time", () => {
  fc.assert(
    fc.property(anyViews, (views) => {
      const track = parseTrack(stored(views));
      expect(views.map((_, second) => track.at(second))).toEqual(views);
    }),
  );
});

test("damage costs only the frames that it touches, and invents none", () => {
  fc.assert(
    fc.property(
      anyViews,
      fc.nat(),
      fc.nat(100),
      fc.uint8Array({ maxLength: 100 }),
      (views, anywhere, lost, junk) => {
        const bytes = stored(views);
        const from = anywhere % bytes.length;
        const track = parseTrack(
          Buffer.concat([
            bytes.subarray(0, from),
            junk,
            bytes.subarray(from + lost),
          ]),
        );
        views.forEach((shown, second) => {
          const start = second * RECORD_BYTES;
          const spared = start + RECORD_BYTES <= from || start >= from + lost;
          const found = track?.at(second);
          if (spared || found?.legs) expect(found).toEqual(shown);
        });
      },
    ),
  );
});

test("a track of the first format stays readable", () => {
  const bytes = Buffer.from(
    "010b039d000005dc02d0050004b0096004b00c8004b00fa00641096006410c8006410fa0142993f0",
    "hex",
  );
  const track = parseTrack(bytes);
  expect(track.at(1.5)).toEqual(view([leg(300), leg(400.25, "knee")], 92.5));
  expect(track.holds[0]).toEqual({
    isSplit: false,
    atSec: 1.5,
    angleDeg: 92.5,
    confidence: null,
    direction: null,
    lift: null,
  });
});

test("a hold as 0.2.0 wrote it is not a split", () => {
  const hold = Buffer.from(
    "020106c2000017700000000100000fa000001f4003e800000000000000000000000000008b7d5895",
    "hex",
  );
  expect(trackOf(frame(0, view(null)), hold).holds).toEqual([
    {
      atSec: 6,
      angleDeg: 173,
      confidence: 1,
      direction: "side",
      isSplit: false,
      lift: { start: 4, end: 8 },
    },
  ]);
});

test.each([
  ["in order", [leg(140), leg(480)]],
  ["with left and right swapped", [leg(480), leg(140)]],
])("lines move smoothly to legs that come %s", (_, next) => {
  const track = trackOf(
    frame(0, view([leg(100), leg(400)], 40)),
    frame(100, view(next, 60)),
  );
  expect(track.at(0.025)).toEqual(view([leg(110), leg(420)], 40));
  const later = track.at(0.075);
  expect(later.legs).toEqual(expect.arrayContaining([leg(130), leg(460)]));
  expect(later.angleDeg).toBe(60);
});

test("lines are grey where the live view was, and sure ones stay put", () => {
  const sure = view([leg(100), leg(400)]);
  const grey = view([leg(0), leg(700)], null);
  const track = trackOf(frame(0, sure), frame(100, grey));
  expect(track.at(0.04)).toEqual(sure);
  expect(track.at(0.06)).toEqual(grey);
});

test("a sure ankle does not drift towards an unsure one", () => {
  const track = trackOf(
    frame(0, view([leg(100), leg(400)])),
    frame(100, view([leg(100), leg(440, "knee")])),
  );
  expect(track.at(0.025).legs[1]).toMatchObject({
    knee: { x: 410 },
    ankle: { x: 400 },
  });
});

test("no lines are made up far from any frame", () => {
  const shown = view([leg(100), leg(400)]);
  const track = trackOf(frame(1000, shown), frame(3000, shown));
  for (const seconds of [0, 2, 4]) {
    expect(track.at(seconds)).toEqual(view(null, null));
  }
  expect(track.at(1.2)).toEqual(shown);
});

test("every hold comes back as it was last reported", () => {
  const ms = fc.integer({ min: -5000, max: 600_000 });
  const anyHold = fc.record({
    id: fc.oneof(fc.nat(3), fc.nat()),
    atMs: ms,
    angleDeg: fc.nat(1800).map((tenths) => tenths / 10),
    confidence: fc.nat(1000).map((thousandths) => thousandths / 1000),
    isSplit: fc.boolean(),
    direction: fc.constantFrom(null, "side", "front", "back"),
    liftStartMs: ms,
    liftEndMs: fc.option(ms),
  });
  fc.assert(
    fc.property(fc.array(anyHold, { minLength: 1 }), (reports) => {
      const track = trackOf(frame(0, view(null)), ...reports.map(encodeHold));
      const last = reports.filter(
        ({ id }, at) => !reports.slice(at + 1).some((next) => next.id === id),
      );
      expect(track.holds).toHaveLength(last.length);
      for (const { atMs, liftStartMs, liftEndMs, id: _, ...rest } of last) {
        expect(track.holds).toContainEqual({
          ...rest,
          atSec: atMs / 1000,
          lift: { start: liftStartMs / 1000, end: (liftEndMs ?? atMs) / 1000 },
        });
      }
    }),
  );
});

test("a hold's frame replaces the live sample of the same time", () => {
  const legs = [leg(1), leg(2)];
  const track = trackOf(
    frame(1000, view(legs, 70)),
    frame(1100, view(legs, 69)),
    version1Best(1000, view(legs, 71.5)),
  );
  expect([0.99, 1, 1.01].map((at) => track.at(at).angleDeg)).toEqual([
    71.5, 71.5, 71.5,
  ]);
});
