import fc from "fast-check";
import { isExtensionOrSplit } from "@/core/pose/classify/extension";
import { skeletonOf } from "@/testing/dancer/skeleton";

const SIZE = { width: 1000, height: 1000 };

/** A skeleton in body heights, as a camera sees it. */
function view(body, { scale = 400, flip = 1, tiltDeg = 0, x = 500 } = {}) {
  const turn = (tiltDeg * Math.PI) / 180;
  const place = (point) => ({
    x: x + flip * scale * (point.x * Math.cos(turn) - point.y * Math.sin(turn)),
    y: 500 + scale * (point.x * Math.sin(turn) + point.y * Math.cos(turn)),
  });
  const legs = [body.standing, body.working].map(({ hip, knee, ankle }) => ({
    hip: place(hip),
    knee: place(knee),
    ankle: place(ankle),
    end: "ankle",
  }));
  return { legs, neck: place(body.neck) };
}

const drawn = (figure, direction, angleDeg) =>
  skeletonOf({ figure, direction, angleDeg, facing: "right" });

/** Each leg is its knee's x and y, then its ankle's, in hundredths of her height. */
function sketched(standing, working, neck = [0, -30]) {
  const point = (x, y) => ({ x: x / 100, y: y / 100 });
  const leg = ([kneeX, kneeY, ankleX, ankleY]) => ({
    hip: point(0, 0),
    knee: point(kneeX, kneeY),
    ankle: point(ankleX, ankleY),
  });
  return {
    standing: leg(standing),
    working: leg(working),
    neck: point(...neck),
  };
}

const counts = ({ legs, neck }) => isExtensionOrSplit(legs, neck, SIZE);

const cameras = (maxTiltDeg) =>
  fc.record({
    scale: fc.integer({ min: 60, max: 800 }),
    flip: fc.constantFrom(1, -1),
    tiltDeg: fc.integer({ min: -maxTiltDeg, max: maxTiltDeg }),
  });

function expectFromAnyCamera(body, maxTiltDeg, expected) {
  fc.assert(
    fc.property(cameras(maxTiltDeg), fc.boolean(), (camera, swapped) => {
      const { legs, neck } = view(body, camera);
      if (swapped) legs.reverse();
      expect(counts({ legs, neck })).toBe(expected);
    }),
    { seed: 1 },
  );
}

test.each([
  ["a 30° dégagé to the side", drawn("extension", "side", 30), 2],
  ["a 30° dégagé to the front", drawn("extension", "front", 30), 5],
  ["a 30° dégagé to the back", drawn("extension", "back", 30), 5],
  ["a 45° extension", drawn("extension", "side", 45), 5],
  ["an arabesque", drawn("extension", "back", 90), 10],
  ["a penché", drawn("extension", "back", 170), 10],
  ["an attitude behind", drawn("attitude", "back", 100), 10],
  ["an attitude in front", drawn("attitude", "front", 70), 10],
  ["a fondu développé", drawn("fondu", "front", 80), 10],
  ["a low leg while lying", drawn("lying", "front", 40), 10],
  ["a high leg while lying", drawn("lying", "front", 110), 10],
  ["a seated straddle", drawn("straddle", "side", 130), 10],
  ["a split that is far from flat", drawn("split", "front", 100), 10],
  ["a stag split", sketched([-22, 12, -44, 2], [25, -3, 40, 16]), 10],
  ["a foot held up behind", sketched([0, 25, 0, 49], [-24, 3, -12, -16]), 10],
  [
    "a leg raised while lying with the other knee up",
    sketched([16, -19, 28, 2], [5, -24, 10, -48], [-30, 0]),
    10,
  ],
])("%s counts", (_name, body, maxTiltDeg) => {
  expectFromAnyCamera(body, maxTiltDeg, true);
});

test.each([
  ["standing", drawn("extension", "side", 10)],
  ["standing in second", drawn("plie", "side", 30)],
  ["standing in a wide second", drawn("split", "front", 55)],
  ["a demi-plié", drawn("plie", "side", 60)],
  ["a grand plié", drawn("plie", "side", 85)],
  ["a shallow lunge", drawn("lunge", "front", 70)],
  ["a deep lunge", drawn("lunge", "front", 110)],
  ["a retiré", drawn("retire", "side", 20)],
  ["a high retiré", drawn("retire", "front", 60)],
  ["a side lunge", sketched([-20, 14, -4, 30], [19, 15, 38, 30], [-5, -29])],
  ["a knee hug", sketched([0, 25, 0, 49], [20, -14, 23, 9])],
  ["a stride", sketched([-2, 25, -5, 49], [6, 24, 26, 37])],
  ["sitting cross-legged", sketched([-22, 6, 6, 12], [22, 6, -6, 13])],
  ["sitting on a chair", sketched([-6, 8, -16, 27], [6, 8, 16, 27])],
  ["sitting with crossed legs", sketched([24, 2, 24, 26], [23, -6, 40, 11])],
  ["sitting with legs ahead", sketched([20, 14, 40, 28], [25, 0, 49, 0])],
  ["a pigeon stretch", sketched([-25, 3, -49, 4], [24, 3, 6, 2])],
  [
    "a lunge whose knee was put on the straight line",
    sketched([-21, 13, -42, 26], [12, 13, 24, 26]),
  ],
])("%s does not count, even before a phone tilted by 10°", (_name, body) => {
  expectFromAnyCamera(body, 10, false);
});

describe("with an unsure ankle", () => {
  const unsure = (leg, ankle = leg.ankle) => ({ ...leg, ankle, end: "knee" });

  test("a leg that leaves the picture counts, wherever its foot was guessed", () => {
    const { legs, neck } = view(drawn("extension", "side", 90), { x: 850 });
    const cutOff = unsure(legs[1], legs[0].ankle);
    expect(counts({ legs: [legs[0], cutOff], neck })).toBe(true);
  });

  test("a retiré's thigh does not pass for a raised leg", () => {
    const { legs, neck } = view(drawn("retire", "side", 20));
    expect(counts({ legs: [legs[0], unsure(legs[1])], neck })).toBe(false);
  });

  test("two knees alone never count", () => {
    const { legs, neck } = view(drawn("extension", "side", 90));
    expect(counts({ legs: legs.map((leg) => unsure(leg)), neck })).toBe(false);
  });
});

test("joints that all coincide do not count", () => {
  expect(counts(view(drawn("extension", "side", 90), { scale: 0 }))).toBe(
    false,
  );
});
