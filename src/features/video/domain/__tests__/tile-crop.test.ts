import fc from "fast-check";
import { tileCrop } from "../tile-crop";

const UPRIGHT = { width: 720, height: 1280 };

test.each([UPRIGHT, { width: 1280, height: 720 }])(
  "wherever she is in a picture of %o, its tile shows both legs whole",
  (size) => {
    const point = fc.record({ x: fc.nat(size.width), y: fc.nat(size.height) });
    const leg = fc.record({ hip: point, knee: point, ankle: point });
    fc.assert(
      fc.property(fc.tuple(leg, leg), (legs) => {
        const { left, top, width } = tileCrop({ size, legs }, 100);
        const scale = width / size.width;
        return legs
          .flatMap(Object.values)
          .flatMap(({ x, y }) => [left + x * scale, top + y * scale])
          .every((at) => at > -0.01 && at < 100.01);
      }),
      { seed: 1 },
    );
  },
);

test("without legs, the whole picture is centred in the tile", () => {
  expect(tileCrop({ size: UPRIGHT, legs: null }, 128)).toMatchObject({
    left: 28,
    width: 72,
    height: 128,
  });
});
