// The drawn dancer through the real models.
import { distance } from "@/core/geometry/point";
import { dancerPicture } from "@/testing/dancer/picture";
import { jointsIn } from "@/testing/dancer/skeleton";
import {
  loadModels,
  skipRepeats,
  startPipeline,
} from "@/testing/node-pipeline";

const PORTRAIT = { width: 720, height: 1280 };
const LANDSCAPE = { width: 1280, height: 720 };

let models;
beforeAll(async () => {
  const { moveNet, blazePose } = await loadModels();
  models = { moveNet: skipRepeats(moveNet), blazePose };
});

function watch(picture, frames = 9) {
  const pipeline = startPipeline(models);
  const samples = Array.from({ length: frames }, (_, i) =>
    pipeline.analyse(picture, i * 67),
  );
  return { samples, sample: samples.at(-1), best: pipeline.finish() };
}

const cases = [45, 90, 110].flatMap((angleDeg) =>
  [PORTRAIT, LANDSCAPE].flatMap((size) =>
    ["left", "right"].map((facing) => ({ angleDeg, size, facing })),
  ),
);

test.each(cases)(
  "$angleDeg° to the $facing, $size.width wide, is read and held",
  ({ size, ...stance }) => {
    const pose = { ...stance, direction: "side" };
    const { sample, best } = watch(dancerPicture(size, pose));
    expect(Math.abs(sample.angleDeg - pose.angleDeg)).toBeLessThanOrEqual(4);
    expect(Math.abs(best.angleDeg - pose.angleDeg)).toBeLessThanOrEqual(4);
    expect(best.direction).toBe("side");
    for (const leg of Object.values(jointsIn(size, pose))) {
      const off = sample.legs.map((found) =>
        Math.max(
          distance(found.knee, leg.knee),
          distance(found.ankle, leg.ankle),
        ),
      );
      expect(Math.min(...off)).toBeLessThan(30);
    }
  },
);

test.each([
  ["front", "left", 90],
  ["front", "right", 140],
  ["back", "left", 170],
  ["back", "right", 90],
])(
  "a %s extension facing %s at %d° is recognised",
  (direction, facing, angleDeg) => {
    const { sample, best } = watch(
      dancerPicture(PORTRAIT, { direction, facing, angleDeg }),
    );
    expect(best.direction).toBe(direction);
    expect(Math.abs(sample.angleDeg - angleDeg)).toBeLessThanOrEqual(4);
  },
);

test("a foot outside the frame falls back to the knee", () => {
  const pose = {
    angleDeg: 90,
    direction: "side",
    facing: "right",
    across: 0.68,
  };
  const { sample } = watch(dancerPicture(PORTRAIT, pose), 15);
  expect(sample.footOutside).toBe(true);
  expect(sample.legs.map((leg) => leg.end).sort()).toEqual(["ankle", "knee"]);
  expect(Math.abs(sample.angleDeg - 90)).toBeLessThanOrEqual(8);
});

test("with both feet below the picture, a retiré sets no best", () => {
  const pose = {
    figure: "retire",
    angleDeg: 20,
    direction: "side",
    facing: "right",
  };
  const { standing, working } = jointsIn(PORTRAIT, pose);
  const height = Math.floor(Math.min(standing.ankle.y, working.ankle.y)) - 10;
  const { rgba, width } = dancerPicture(PORTRAIT, pose);
  expect(watch({ rgba, width, height }, 12).best).toBeNull();
});

test.each([PORTRAIT, LANDSCAPE])(
  "an empty room $width wide gives nothing",
  (size) => {
    const { samples, best } = watch(dancerPicture(size, null), 8);
    expect(samples.map(({ legs }) => legs)).toEqual(Array(8).fill(null));
    expect(best).toBeNull();
  },
);
