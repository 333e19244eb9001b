import fc from "fast-check";
import { initialPlayback, playbackReducer } from "../playback";

const SPAN = { start: 10, end: 16 };
const time = (atSec) => ({ kind: "time", atSec });
const seek = (atSec) => ({ kind: "seek", atSec });
const after = (...events) =>
  ["load", "ready", ...events]
    .map((event) => (typeof event === "string" ? { kind: event } : event))
    .reduce(playbackReducer, initialPlayback(SPAN));

test("it stops at the span's end, and rests on the poster at its start", () => {
  expect(after("play", time(10.1), time(15.9))).toMatchObject({
    state: "playing",
    atSec: 15.9,
  });
  expect(after("play", time(10.1), time(16.02))).toMatchObject({
    state: "poster",
    seek: { toSec: 10 },
  });
});

test("a time from before a change of span does not end the new span", () => {
  const earlier = { kind: "choose", span: { start: 2, end: 6 } };
  const events = ["play", time(10), time(15), earlier, "play", time(15.03)];
  expect(after(...events)).toMatchObject({ state: "playing", atSec: 2 });
  expect(after(...events, time(2.03), time(3)).atSec).toBe(3);
});

test.each([
  ["goes on in place", { start: 10, end: 15.6 }, "playing", 10.2],
  ["moves to a later start", { start: 12, end: 16 }, "playing", 12],
  ["stops when no video is left", { start: 0, end: 0 }, "poster", 0],
])("when the span is corrected, play %s", (_, span, state, atSec) => {
  expect(after("play", time(10.2), { kind: "adjust", span })).toMatchObject({
    span,
    state,
    atSec,
  });
});

test("under the poster, a corrected span moves the position to its start", () => {
  const span = { start: 8, end: 16 };
  expect(after({ kind: "adjust", span })).toMatchObject({
    state: "poster",
    seek: { toSec: 8 },
  });
});

test("a player that reports nothing near a seek's target is followed in the end", () => {
  const late = Array.from({ length: 11 }, (_, at) => time(12 + at / 10));
  expect(after("play", ...late).atSec).toBe(13);
});

test("a pause takes the last frame's time, but a paused seek stays put", () => {
  expect(after("play", time(10.2), "pause", time(10.23)).atSec).toBe(10.23);
  expect(after(seek(12), time(11.97)).atSec).toBe(12);
});

test("after any events, the position and every seek lie within the span", () => {
  const seconds = fc.double({ min: -5, max: 30, noNaN: true });
  const event = fc.oneof(
    fc.constantFrom("play", "pause", "ended", "ready", "failed", "release"),
    seconds.map(time),
    seconds.map(seek),
  );
  fc.assert(
    fc.property(fc.array(event, { maxLength: 40 }), (events) => {
      const { atSec, seek: last } = after(...events);
      return [atSec, last.toSec].every((at) => at >= 10 && at <= 16);
    }),
    { seed: 1 },
  );
});
