import fc from "fast-check";
import {
  compose,
  inverse,
  mapPoint,
  scaling,
  translation,
  unitSquareToQuad,
  rotation,
} from "../homography";
import {
  gravityDirection,
  angleFromVerticalDeg,
  tiltFromGravity,
} from "../tilt";

const SQUARE = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

const near = (point) =>
  Object.fromEntries(
    Object.entries(point).map(([key, value]) => [
      key,
      expect.closeTo(value, 6),
    ]),
  );

test("steps are taken first to last", () => {
  const mapping = compose(scaling(2, 3), rotation(90), translation(10, 0));
  expect(mapPoint(mapping, { x: 1, y: 1 })).toEqual(near({ x: 7, y: 2 }));
});

test("the unit square goes onto any convex quad, and back", () => {
  const jitter = fc.integer({ min: -200, max: 200 });
  const offsets = fc.array(jitter, { minLength: 8, maxLength: 8 });
  fc.assert(
    fc.property(offsets, (by) => {
      const quad = SQUARE.map(({ x, y }, index) => ({
        x: 1000 * x + by[index],
        y: 1000 * y + by[index + 4],
      }));
      const mapping = unitSquareToQuad(quad);
      expect(SQUARE.map((at) => mapPoint(mapping, at))).toEqual(quad.map(near));
      expect(quad.map((at) => mapPoint(inverse(mapping), at))).toEqual(
        SQUARE.map(near),
      );
    }),
  );
});

test("a flat phone has no tilt, and an upright one has 90° of pitch", () => {
  expect(tiltFromGravity({ x: 0, y: 0, z: -9.81 }, 0)).toEqual(
    near({ pitchDeg: 0, rollDeg: 0 }),
  );
  const upright = tiltFromGravity({ x: 0, y: -9.81, z: 0 }, 0);
  expect(gravityDirection(upright)).toEqual(near({ x: 0, y: 1, z: 0 }));
  expect(angleFromVerticalDeg(upright)).toBeCloseTo(90);
});

test("a turned screen turns the tilt with it", () => {
  // Turned counter-clockwise, the device's left edge is the lower one.
  expect(tiltFromGravity({ x: -5, y: 0, z: -5 }, 90)).toEqual(
    near({ pitchDeg: 45, rollDeg: 0 }),
  );
  expect(tiltFromGravity({ x: 5, y: 0, z: -5 }, 270)).toEqual(
    near({ pitchDeg: 45, rollDeg: 0 }),
  );
});
