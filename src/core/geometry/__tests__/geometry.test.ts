import fc from "fast-check";
import { turnDeg } from "../angles";
import { fitInside, withLongSide } from "../fit";

const between = (min, max) => fc.double({ min, max, noNaN: true });
const side = fc.integer({ min: 1, max: 8000 });
const size = fc.record({ width: side, height: side });

test("a turn is the same wherever the rays start and however long they are", () => {
  const vertex = fc.record({
    x: between(-2000, 2000),
    y: between(-2000, 2000),
  });
  fc.assert(
    fc.property(
      vertex,
      between(-360, 360),
      between(-179.9, 179.9),
      between(1, 900),
      (at, start, turn, length) => {
        const ray = (degrees, reach) => ({
          x: at.x + reach * Math.cos((degrees * Math.PI) / 180),
          y: at.y + reach * Math.sin((degrees * Math.PI) / 180),
        });
        expect(
          turnDeg(at, ray(start, 100), ray(start + turn, length)),
        ).toBeCloseTo(turn, 6);
      },
    ),
  );
});

test("opposite rays are 180° apart", () => {
  expect(
    Math.abs(turnDeg({ x: 0, y: 0 }, { x: 3, y: 4 }, { x: -6, y: -8 })),
  ).toBeCloseTo(180);
});

test("a fitted picture is whole, centred, undistorted, and touches two edges", () => {
  fc.assert(
    fc.property(size, size, (content, view) => {
      const { x, y, width, height } = fitInside(content, view);
      expect(Math.min(x, y)).toBeCloseTo(0, 6);
      expect(2 * x + width).toBeCloseTo(view.width, 6);
      expect(2 * y + height).toBeCloseTo(view.height, 6);
      expect(width / height / (content.width / content.height)).toBeCloseTo(
        1,
        9,
      );
    }),
  );
});

test("scales to a long side", () => {
  expect(withLongSide({ width: 720, height: 1280 }, 480)).toEqual({
    width: 270,
    height: 480,
  });
});
