import fc from "fast-check";
import { readLegs } from "../leg-angle";

const at = (x, y, score = 0.9) => ({ x, y, score });
const ray = (deg, length, score = 0.9) =>
  at(
    300 + length * Math.sin((deg * Math.PI) / 180),
    500 + length * Math.cos((deg * Math.PI) / 180),
    score,
  );

const pose = (overrides) => ({
  leftHip: at(280, 500),
  rightHip: at(320, 500),
  leftKnee: ray(0, 100),
  leftAnkle: ray(0, 200),
  rightKnee: ray(90, 100),
  rightAnkle: ray(30, 150),
  ...overrides,
});

test("the angle is that between the ankles at the hips' midpoint, however it is turned", () => {
  const number = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(
      number(-360, 360),
      number(0, 180),
      number(1, 900),
      (turn, angle, length) => {
        const { angleDeg } = readLegs(
          pose({
            leftAnkle: ray(turn, 200),
            rightAnkle: ray(turn + angle, length),
          }),
        );
        expect(Math.abs(angleDeg - angle)).toBeLessThanOrEqual(0.051);
      },
    ),
  );
});

test("collinear legs read 180", () => {
  expect(readLegs(pose({ rightAnkle: at(300, 300) })).angleDeg).toBe(180);
});

test("an ankle under 0.5 gives way to its knee, and one at 0.5 does not", () => {
  const unsure = readLegs(pose({ rightAnkle: ray(30, 150, 0.49) }));
  expect(unsure).toMatchObject({ angleDeg: 90, confidence: 0.9 });
  expect(unsure.legs.map((leg) => leg.end)).toEqual(["ankle", "knee"]);
  expect(readLegs(pose({ rightAnkle: ray(30, 150, 0.5) }))).toMatchObject({
    angleDeg: 30,
    confidence: 0.5,
  });
});

test("only the joints in use need to score 0.5", () => {
  expect(readLegs(pose({ leftKnee: ray(0, 100, 0) })).angleDeg).toBe(30);
  expect(readLegs(pose({ leftHip: at(280, 500, 0.49) })).angleDeg).toBeNull();
  const hidden = { leftKnee: ray(0, 100, 0.4), leftAnkle: ray(0, 200, 0.4) };
  expect(readLegs(pose(hidden)).angleDeg).toBeNull();
});

test("an ankle on the vertex gives no reading", () => {
  expect(readLegs(pose({ leftAnkle: at(300, 500) })).angleDeg).toBeNull();
});
