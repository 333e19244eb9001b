import { buildLegs, keypointsOf } from "../body";
import { readLegs } from "../leg-angle";
import { smoothLegs } from "../tracking/smoothing";
import { fusePoses } from "../tracking/fuse-poses";

const SIZE = { width: 1000, height: 1000 };
const LENGTHS = { hip: 0, knee: 150, ankle: 300 };

function legs(angleDeg, score = 0.8, hipsX = 500) {
  return buildLegs((side, joint) => {
    const turn = (side * angleDeg * Math.PI) / 180;
    return {
      x: hipsX + LENGTHS[joint] * Math.sin(turn),
      y: 500 + LENGTHS[joint] * Math.cos(turn),
      score,
    };
  });
}

const angleOf = (found) => readLegs(keypointsOf(found)).angleDeg;
const fuse = (...estimates) =>
  fusePoses(
    estimates.map(([found, weight]) => ({
      legs: found,
      weight,
      hipWeight: weight,
    })),
    SIZE,
  );

test("estimates that agree are averaged, whichever leg each calls left", () => {
  expect(angleOf(fuse([legs(88), 1], [[...legs(92)].reverse(), 1]))).toBe(90);
});

test("a sure verification outweighs an estimate that lost the raised leg", () => {
  expect(angleOf(fuse([legs(170), 2], [legs(2, 0.6), 1]))).toBe(170);
});

test("evenly split or weak estimates give no reading", () => {
  expect(angleOf(fuse([legs(170), 2], [legs(100), 2]))).toBeNull();
  expect(angleOf(fuse([legs(90, 0.25), 1]))).toBeNull();
});

test("an ankle outside the frame gives way to its knee", () => {
  const reading = readLegs(keypointsOf(fuse([legs(90, 0.8, 800), 1])));
  expect(reading).toMatchObject({
    angleDeg: 90,
    legs: [{ end: "ankle" }, { end: "knee" }],
  });
});

test("smoothing damps jitter and does not hold back a moving leg", () => {
  expect(angleOf(smoothLegs(legs(90), legs(91), 300, 33))).toBeLessThan(90.3);
  expect(angleOf(smoothLegs(legs(90), legs(95), 300, 33))).toBe(95);
});
