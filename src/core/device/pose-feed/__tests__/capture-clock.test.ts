import { captureTimeMs, createCaptureClock } from "../capture-clock";

/** Each frame is its timestamp, and the time at which it arrived. */
function convert(frames) {
  const clock = createCaptureClock();
  return frames.map(([cameraMs, nowMs]) =>
    captureTimeMs(clock, cameraMs, nowMs),
  );
}

test("timestamps on the app's own clock are kept", () => {
  expect(
    convert([
      [5000, 5060],
      [5033, 5200],
    ]),
  ).toEqual([5000, 5033]);
});

test.each([90_000, -4000])(
  "a clock %d ms ahead is matched at its shortest delay",
  (aheadMs) => {
    const frames = [
      [5000, 5060],
      [5100, 5140],
      [5200, 5400],
    ];
    expect(convert(frames.map(([at, now]) => [at + aheadMs, now]))).toEqual([
      5060, 5140, 5240,
    ]);
  },
);
