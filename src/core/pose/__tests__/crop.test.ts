import fc from "fast-check";
import { isInside, sampleCrop, toCrop, toFrame } from "../crop";

const number = (min, max) => fc.double({ min, max, noNaN: true });
const crops = fc.record({
  x: number(-40, 90),
  y: number(-40, 90),
  side: number(1, 200),
  turn: fc.oneof(fc.constantFrom(0, Math.PI / 2, Math.PI), number(-7, 7)),
  mirrored: fc.boolean(),
});

const SIZE = { width: 50, height: 30 };
const STRIDE = 56;
const N = 12;

/** Red is 2x, green is 2y and blue is 200; the rows' padding is white. */
function frame(bgra) {
  const words = Int32Array.from({ length: STRIDE * SIZE.height }, (_, i) => {
    const [x, y] = [i % STRIDE, Math.floor(i / STRIDE)];
    const [first, third] = bgra ? [200, 2 * x] : [2 * x, 200];
    return x >= SIZE.width
      ? -1
      : first | ((2 * y) << 8) | (third << 16) | (255 << 24);
  });
  return { ...SIZE, words, stride: STRIDE, bgra };
}

test("each sample is the RGB mean of the two pixels that meet nearest it, or black outside the frame", () => {
  fc.assert(
    fc.property(crops, fc.boolean(), (crop, bgra) => {
      const out = new Int32Array(N * N).fill(-1);
      sampleCrop(frame(bgra), crop, out);
      const misplaced = [...out].filter((word, i) => {
        const { x, y } = toFrame(
          crop,
          ((i % N) + 0.5) / N,
          (Math.floor(i / N) + 0.5) / N,
        );
        const onEdge = [x, y].some(
          (value) => Math.abs(value - Math.floor(value) - 0.5) < 1e-4,
        );
        const [u, v] = [Math.round(x), Math.round(y)];
        const rgb =
          u > 0 && v > 0 && isInside(SIZE, { x: u, y: v })
            ? (2 * u - 1) | ((2 * v - 1) << 8) | (200 << 16)
            : 0;
        return !onEdge && (word & 0xffffff) !== rgb;
      });
      expect(misplaced).toEqual([]);
    }),
  );
});

test("toCrop undoes toFrame", () => {
  fc.assert(
    fc.property(crops, number(0, 1), number(0, 1), (crop, across, down) => {
      const { x, y } = toCrop(crop, toFrame(crop, across, down));
      expect(Math.hypot(x - across, y - down)).toBeLessThan(1e-9);
    }),
  );
});
