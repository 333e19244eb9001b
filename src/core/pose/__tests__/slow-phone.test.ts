// Short holds through the real models, on a phone with few frames and a slow BlazePose.
import { dancerPicture } from "@/testing/dancer/picture";
import { poseAt, secondsOf } from "@/testing/dancer/timeline";
import {
  loadModels,
  skipRepeats,
  startPipeline,
} from "@/testing/node-pipeline";

const SIZE = { width: 720, height: 1280 };

let models;
beforeAll(async () => {
  const { moveNet, blazePose } = await loadModels();
  models = { moveNet: skipRepeats(moveNet), blazePose };
});

const phones = [
  { fps: 6, verifyMs: 1000, holdSec: 1 },
  { fps: 4, verifyMs: 1500, holdSec: 2 },
];
// The start times meet the frames and the verifications at different phases.
const lifts = [
  { standSec: 0.4, riseSec: 1.5 },
  { standSec: 0.77, riseSec: 0.7 },
  { standSec: 1.14, riseSec: 0 },
];

test.each(phones.flatMap((one) => lifts.map((lift) => ({ ...one, ...lift }))))(
  "at $fps fps and $verifyMs ms, 120° held for $holdSec s counts, from $standSec s",
  ({ fps, verifyMs, holdSec, standSec, riseSec }) => {
    const timeline = {
      direction: "side",
      facing: "right",
      steps: [
        { kind: "stand", seconds: standSec },
        { kind: "rise", seconds: riseSec, toDeg: 120 },
        { kind: "hold", seconds: holdSec },
        { kind: "lower", seconds: 0.6 },
      ],
    };
    const { analyse, finish } = startPipeline(models, verifyMs);
    for (let i = 0; i < secondsOf(timeline) * fps; i++)
      analyse(dancerPicture(SIZE, poseAt(timeline, i / fps)), (1000 * i) / fps);
    expect(Math.abs(finish().angleDeg - 120)).toBeLessThanOrEqual(4);
  },
);
