import { buildLegs } from "../body";
import { createJumpFilter, isJump } from "../tracking/jump-filter";

/** Each reading is an angle, or an angle with MoveNet's ankle score and BlazePose's consent. */
function shown(readings, stepMs) {
  const filter = createJumpFilter();
  return readings.map((reading, i) => {
    const {
      deg,
      ankle = 0.9,
      isVerified = false,
    } = typeof reading === "number" ? { deg: reading } : reading;
    const at = (score) => ({ x: 0, y: 0, score });
    const seen = {
      legs: buildLegs((_, joint) => at(joint === "ankle" ? ankle : 0.9)),
      neck: at(0.9),
    };
    const timestampMs = i * stepMs;
    return isJump(filter, { angleDeg: deg, timestampMs, isVerified, seen })
      ? null
      : deg;
  });
}

test.each([
  [33, [10, 30, 55, 80, 105, 125, 100, 70]],
  [167, [10, 70, 130, 75, 15]],
])("a kick is shown whole with %d ms between frames", (stepMs, kick) => {
  expect(shown(kick, stepMs)).toEqual(kick);
});

test("a jump that no leg can make is grey for as long as it lasts", () => {
  expect(shown([8, 160, 160, 160, 9], 33)).toEqual([8, null, null, null, 9]);
});

test("a faint ankle may not move as fast, even once it scores better", () => {
  expect(shown([8, { deg: 64, ankle: 0.35 }, 66, 7], 167)).toEqual([
    8,
    null,
    null,
    7,
  ]);
});

test("a jump is shown once BlazePose agrees", () => {
  expect(shown([8, 160, { deg: 160, isVerified: true }, 161], 100)).toEqual([
    8,
    null,
    160,
    161,
  ]);
});

test("a raised leg that vanishes is grey, until she has had time to lower it", () => {
  expect(shown([150, 5, 5, 5], 300)).toEqual([150, null, null, 5]);
});
