import fc from "fast-check";
import { classifyPose } from "@/core/pose/classify/classify-pose";
import { skeletonOf } from "@/testing/dancer/skeleton";

const SIZE = { width: 1000, height: 1000 };

/** A skeleton in body heights, as a camera sees it. */
function view(body, { scale = 400, flip = 1, tiltDeg = 0, x = 500 } = {}) {
  const turn = (tiltDeg * Math.PI) / 180;
  const place = (point) => ({
    x: x + flip * scale * (point.x * Math.cos(turn) - point.y * Math.sin(turn)),
    y: 500 + scale * (point.x * Math.sin(turn) + point.y * Math.cos(turn)),
    score: 1,
  });
  const legs = [body.standing, body.working].map(({ hip, knee, ankle }) => ({
    hip: place(hip),
    knee: place(knee),
    ankle: place(ankle),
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

const counts = (body) => classifyPose(body, SIZE, []) !== null;
const EXTENSION = { isSplit: false, direction: null, isOversplit: false };
const SPLIT = { ...EXTENSION, isSplit: true };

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
      expect(classifyPose({ legs, neck }, SIZE, [])).toEqual(expected);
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
  ["a leg drawn to the chest while lying", drawn("lying", "front", 150), 10],
  [
    "a standing split that leans on its hands",
    sketched([-12, 22, -24, 43], [0, -25, 0, -49], [22, 20]),
    10,
  ],
  [
    "a leg on the barre, with the hips drawn towards it",
    sketched([-9, 23, -18, 46], [25, 0, 49, 0]),
    5,
  ],
  [
    "a leg raised on all fours",
    sketched([0, 25, -24, 25], [-22, -12, -43, -24], [30, -2]),
    5,
  ],
  ["a foot held up behind", sketched([0, 25, 0, 49], [-24, 3, -12, -16]), 10],
  [
    "a leg raised while lying with the other knee up",
    sketched([16, -19, 28, 2], [5, -24, 10, -48], [-30, 0]),
    10,
  ],
])("%s is an extension", (_name, body, maxTiltDeg) => {
  expectFromAnyCamera(body, maxTiltDeg, EXTENSION);
});

test.each([
  ["a seated straddle", drawn("straddle", "side", 130)],
  [
    "a straddle with the chest on the floor",
    sketched([-24, 6, -48, 12], [24, 6, 48, 12], [0, 8]),
  ],
  ["a split that is far from flat", drawn("split", "front", 100)],
  ["a split that is nearly flat", drawn("split", "front", 177)],
  [
    "a split with a soft front knee",
    sketched([-24, 7, -48, 8], [25, -1, 46, 11]),
  ],
  [
    "a split with the back foot drawn up",
    sketched([25, 2, 49, 4], [-25, 3, -15, -19]),
  ],
  [
    "a split folded over the front leg",
    sketched([-25, 2, -49, 4], [25, 2, 49, 3], [28, -11]),
  ],
])("%s is a split", (_name, body) => {
  expectFromAnyCamera(body, 8, SPLIT);
});

describe("past the straight line", () => {
  test.each([
    ["a split", drawn("split", "front", 197), SPLIT],
    ["a straddle", drawn("straddle", "side", 190), SPLIT],
    ["a penché", drawn("extension", "back", 190), EXTENSION],
  ])("%s is an oversplit", (_name, body, kind) => {
    expectFromAnyCamera(body, 10, { ...kind, isOversplit: true });
  });

  test("a deep V is an oversplit in profile, but not from the front", () => {
    const body = view(drawn("split", "front", 215));
    const seenAt = (yawDeg) => classifyPose(body, SIZE, [{ yawDeg }]);
    expect([85, 0].map((yawDeg) => seenAt(yawDeg).isOversplit)).toEqual([
      true,
      false,
    ]);
  });
});

test.each([
  ["standing", drawn("extension", "side", 10)],
  ["standing in second", drawn("plie", "side", 30)],
  ["standing in a wide second", drawn("split", "front", 55)],
  ["a demi-plié", drawn("plie", "side", 60)],
  ["a grand plié", drawn("plie", "side", 85)],
  ["a shallow lunge", drawn("lunge", "front", 70)],
  ["a deep lunge", drawn("lunge", "front", 110)],
  ["a kneeling lunge", sketched([-21, 14, -45, 16], [25, -5, 22, 18])],
  ["a long kneeling lunge", sketched([-23, 10, -47, 12], [24, -8, 35, 13])],
  [
    "a kneeling lunge with the back foot drawn up",
    sketched([-23, 10, -18, -13], [24, -8, 30, 15]),
  ],
  ["a half split, kneeling", sketched([-3, 25, -27, 25], [22, 12, 43, 24])],
  [
    "a plié so wide that the feet are 125° apart",
    sketched([-24, -6, -32, 16], [24, -6, 32, 16]),
  ],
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
  expectFromAnyCamera(body, 10, null);
});

describe("with an unsure ankle", () => {
  const unsure = (leg, ankle = leg.ankle) => ({
    ...leg,
    ankle: { ...ankle, score: 0 },
  });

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
