import fc from "fast-check";
import { bestMomentSpan } from "../span";

test("the clip holds the best, lies in the video, and is 6 s if the video is", () => {
  fc.assert(
    fc.property(
      fc.double({ min: 0.1, max: 600, noNaN: true }),
      fc.double({ min: 0, max: 1, noNaN: true }),
      (length, share) => {
        const best = share * length;
        const { start, end } = bestMomentSpan(best, length);
        expect(start).toBeGreaterThanOrEqual(0);
        expect(start).toBeLessThanOrEqual(best);
        expect(end + 1e-9).toBeGreaterThanOrEqual(best);
        expect(end).toBeLessThanOrEqual(length);
        expect(end - start).toBeCloseTo(Math.min(6, length));
      },
    ),
  );
});

test("the best is in the middle where there is room", () => {
  expect(bestMomentSpan(10, 20)).toEqual({ start: 7, end: 13 });
});

test("a video that was cut off before the best has no best moment", () => {
  expect(bestMomentSpan(20.2, 20)).toEqual({ start: 14, end: 20 });
  expect(bestMomentSpan(22, 20)).toBeNull();
});
