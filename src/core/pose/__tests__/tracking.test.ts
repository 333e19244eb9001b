// Scenes that change, through the real models.
import { drawDancer, drawScene } from "@/testing/dancer/draw-dancer";
import { dancerPicture, pictureOf } from "@/testing/dancer/picture";
import {
  loadModels,
  skipRepeats,
  startPipeline,
} from "@/testing/node-pipeline";

const SIZE = { width: 1280, height: 720 };
const STEP_MS = 100;
const side = (angleDeg, across = 0.5) => ({
  angleDeg,
  across,
  direction: "side",
  facing: "right",
});

let models;
beforeAll(async () => {
  const { moveNet, blazePose } = await loadModels();
  models = { moveNet: skipRepeats(moveNet), blazePose };
});

/** `show` shows a picture for so many frames. `runs` counts each model's. */
function camera(verifyMs?) {
  const runs = { moveNet: 0, blazePose: 0 };
  const counted = (name) => (input) => (runs[name]++, models[name](input));
  const { analyse, finish } = startPipeline(
    { moveNet: counted("moveNet"), blazePose: counted("blazePose") },
    verifyMs,
  );
  let nowMs = 0;
  const show = (picture, frames) =>
    Array.from({ length: frames }, () => analyse(picture, (nowMs += STEP_MS)));
  const stall = (ms) => (nowMs += ms);
  return { show, stall, runs, bestDeg: () => finish()?.angleDeg ?? null };
}

const angles = (samples) => samples.map(({ angleDeg }) => angleDeg);
/** Within 8°: `closeTo` allows half of ten to the minus its digits. */
const near = (deg) => expect.closeTo(deg, -Math.log10(16));

/** The dancer, and behind her a second figure at 45°, `scale` times her size. */
const withOther = (pose, across, scale) =>
  pictureOf(SIZE, (brush) => {
    drawScene(brush, SIZE, null);
    brush.save();
    brush.translate(across * SIZE.width, 400);
    brush.scale(scale, scale);
    brush.translate(-SIZE.width / 2, -400);
    drawDancer(brush, SIZE, { ...side(45), facing: "left" });
    brush.restore();
    if (pose) drawDancer(brush, SIZE, pose);
  });

test.each([
  ["a reflection", 0.3, 0.75],
  ["a second person", 0.24, 1],
])(
  "beside %s, she is followed, and found again within a second",
  (_name, across, scale) => {
    const { show } = camera();
    const both = withOther(side(100, 0.52), across, scale);
    expect(angles(show(both, 8)).slice(1)).toEqual(Array(7).fill(near(100)));
    expect(angles(show(withOther(null, across, scale), 12)).at(-1)).toEqual(
      near(45),
    );
    expect(angles(show(both, 10)).at(-1)).toEqual(near(100));
  },
);

test("off centre, she is not left for someone who walks through the middle", () => {
  const { show } = camera();
  const dancer = side(20, 0.72);
  show(dancerPicture(SIZE, dancer), 5);
  const passing = Array.from(
    { length: 10 },
    (_, i) => show(withOther(dancer, 0.56 - i * 0.025, 1), 1)[0],
  );
  expect(angles(passing)).toEqual(Array(10).fill(near(20)));
});

test("a verification lapses in the very frame in which she leaves its pose", () => {
  const { show } = camera();
  show(dancerPicture(SIZE, side(130)), 8);
  expect(angles(show(dancerPicture(SIZE, side(80)), 1))).toEqual([near(80)]);
  expect(angles(show(dancerPicture(SIZE, null), 1))).toEqual([null]);
});

test("a stall of a second does not lose her", () => {
  const { show, stall } = camera();
  const picture = dancerPicture(SIZE, side(90));
  show(picture, 3);
  stall(1000);
  expect(angles(show(picture, 1))).toEqual([near(90)]);
});

test("a distant dancer is read even when verifications take longer than the search waits", () => {
  const { show } = camera(2500);
  const small = withOther(null, 0.5, 0.36);
  expect(angles(show(small, 20))).toEqual(Array(20).fill(null));
  expect(angles(show(small, 12)).at(-1)).toEqual(near(45));
});

test("when she steps out, a second dancer at the edge is read but sets no best", () => {
  const { show, bestDeg } = camera();
  show(withOther(side(35, 0.55), 0.2, 1), 12);
  expect(angles(show(withOther(null, 0.2, 1), 16)).at(-1)).toEqual(near(45));
  expect(Math.abs(bestDeg() - 35)).toBeLessThan(4);
});

test("standing still and an empty room take few runs, and waking costs no hold", () => {
  const { show, runs, bestDeg } = camera();
  show(dancerPicture(SIZE, side(10)), 30);
  expect(runs.moveNet).toBeLessThanOrEqual(20);
  expect(runs.blazePose).toBe(1);
  show(dancerPicture(SIZE, null), 20);
  runs.moveNet = runs.blazePose = 0;
  show(dancerPicture(SIZE, null), 50);
  expect(runs.moveNet).toBeLessThanOrEqual(5);
  expect(runs.blazePose).toBe(0);
  // One frame to find her, and five for the hold.
  show(dancerPicture(SIZE, side(90)), 6);
  expect(bestDeg()).toEqual(near(90));
});
