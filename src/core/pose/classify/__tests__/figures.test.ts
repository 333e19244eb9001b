// Each of the drawn dancer's figures through the real models.
import { dancerPicture } from "@/testing/dancer/picture";
import {
  loadModels,
  skipRepeats,
  startPipeline,
} from "@/testing/node-pipeline";

const SIZE = { width: 720, height: 1280 };
const FRAME_MS = 67;
/** A hold of one second. */
const FRAMES = 16;

let models;
beforeAll(async () => {
  const { moveNet, blazePose } = await loadModels();
  models = { moveNet: skipRepeats(moveNet), blazePose };
});

function hold(figure, direction, angleDeg) {
  const pose = { figure, direction, angleDeg, facing: "right" };
  const picture = dancerPicture(SIZE, pose);
  const pipeline = startPipeline(models);
  const samples = Array.from({ length: FRAMES }, (_, i) =>
    pipeline.analyse(picture, i * FRAME_MS),
  );
  return { sample: samples.at(-1), best: pipeline.finish() };
}

test.each([
  ["a 30° dégagé", "extension", "side", 30, null],
  ["an attitude", "attitude", "back", 100, "back"],
  ["a fondu développé", "fondu", "front", 90, "front"],
  ["a penché", "extension", "back", 165, "back"],
  ["a leg raised lying down", "lying", "front", 70, "front"],
  ["a seated straddle", "straddle", "side", 150, "side"],
  ["a split that is not yet flat", "split", "front", 110, "front"],
])("%s sets a best", (_name, figure, direction, angleDeg, named) => {
  const { best } = hold(figure, direction, angleDeg);
  expect(Math.abs(best.angleDeg - angleDeg)).toBeLessThanOrEqual(5);
  expect(best.direction).toBe(named);
  expect(best.isSplit).toBe(["straddle", "split"].includes(figure));
});

test.each([
  ["an oversplit", "split", "front", 197],
  ["a penché past the vertical", "extension", "back", 195],
])("%s reads and stores 180°", (_name, figure, direction, angleDeg) => {
  expect(hold(figure, direction, angleDeg)).toMatchObject({
    sample: { angleDeg: 180 },
    best: { angleDeg: 180, direction },
  });
});

test.each([
  ["a grand plié", "plie", "side", 85],
  ["a deep lunge", "lunge", "front", 125],
  ["a retiré", "retire", "side", 30],
])("%s is read, but sets no best", (_name, figure, direction, angleDeg) => {
  const { sample, best } = hold(figure, direction, angleDeg);
  expect(Math.abs(sample.angleDeg - angleDeg)).toBeLessThanOrEqual(8);
  expect(sample.lift).toBe("none");
  expect(best).toBeNull();
});
