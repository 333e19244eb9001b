import { buildLegs } from "../body";
import { judgeHold, nextRequest } from "../verification/hold-check";
import { jointsIn } from "@/testing/dancer/skeleton";

const SIZE = { width: 720, height: 1280 };

function legsAt(angleDeg, { score = 0.8, figure = "extension" } = {}) {
  const pose = { angleDeg, figure, direction: "side", facing: "right" };
  const { standing, working } = jointsIn(SIZE, pose);
  return buildLegs((side, joint) => ({
    ...[standing, working][side][joint],
    score,
  }));
}

const input = Int32Array.from({ length: 256 * 256 }, (_, i) => i);
const checkOf = (liveDeg, ...results) => ({
  request: { input, crop: { mirrored: false }, size: SIZE, timestampMs: 500 },
  legs: legsAt(liveDeg),
  isShownMirrored: false,
  results: results.map((legs) => ({
    body: { legs, neck: { x: 360, y: 380, score: 1 } },
    facing: { yawDeg: 0, shoulderWidth: 0.4, noseOffset: 0 },
  })),
});

test("a hold takes its angle from BlazePose", () => {
  expect(judgeHold(checkOf(114, legsAt(120)))).toMatchObject({
    angleDeg: expect.closeTo(120, -0.5),
    timestampMs: 500,
    direction: "side",
  });
});

test("a result that is unsure or disagrees is tried again, once, on the mirror image", () => {
  expect(judgeHold(checkOf(120, legsAt(120, { score: 0.2 })))).toBe("retry");
  const check = checkOf(120, legsAt(60));
  expect(judgeHold(check)).toBe("retry");
  const { input: mirrored, crop } = nextRequest(check);
  expect([mirrored[0], mirrored[256], crop.mirrored]).toEqual([255, 511, true]);
  expect(judgeHold(checkOf(120, legsAt(60), legsAt(90)))).toBe("refused");
});

test("two results that agree overrule MoveNet, about the angle and about the pose", () => {
  expect(
    judgeHold(checkOf(140, legsAt(170), legsAt(170))).angleDeg,
  ).toBeCloseTo(170, 0);
  const plie = legsAt(85, { figure: "plie" });
  expect(judgeHold(checkOf(85, plie, plie))).toBe("refused");
});
