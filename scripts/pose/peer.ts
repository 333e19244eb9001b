// The benchmark's peer: BlazePose heavy alone, as MediaPipe runs it.
import {
  BLAZEPOSE_SIDE,
  decodeBlazePose,
  LANDMARK,
  suggestedCrop,
  uprightCrop,
} from "@/core/pose/models/blazepose";
import { buildLegs, keypoint, keypointsOf } from "@/core/pose/body";
import { sampleCrop } from "@/core/pose/crop";
import { readLegs } from "@/core/pose/leg-angle";
import { analyseFrame, createPipeline } from "@/core/pose/pipeline";
import { frameFromRgba } from "@/core/pose/pose-frame";
import type { Models } from "@/testing/node-pipeline";
import { framesOf } from "./frames";
import type { Measurement } from "./measure-file";

const PASSES = 3;

/** MoveNet stands in for MediaPipe's detector, which the npm package does not offer apart. */
async function firstDetection(models: Models, file: string) {
  const pipeline = createPipeline<null>(1);
  for await (const picture of framesOf(file)) {
    const frame = frameFromRgba(picture, picture.timestampMs, "file");
    analyseFrame(pipeline, frame, models.moveNet, () => null);
    const { subject } = pipeline.estimator;
    if (subject?.legs) return { frame, crop: uprightCrop(subject.body) };
  }
  return null;
}

/** It follows its own crop, and the spec's 0.5 rule acts on its visibility. */
export async function measureWithPeer(
  models: Models,
  file: string,
): Promise<Measurement> {
  const start = await firstDetection(models, file);
  const input = new Int32Array(BLAZEPOSE_SIDE ** 2);
  let angleDeg = null;
  for (let pass = 0; start && pass < PASSES; pass++) {
    sampleCrop(start.frame, start.crop, input);
    const outputs = models.blazePose(input);
    const { legs } = decodeBlazePose(outputs, start.crop);
    const visible = buildLegs((side, joint) => {
      const logit = outputs[0][(LANDMARK[joint] + side) * 5 + 3];
      return keypoint(legs[side][joint], 1 / (1 + Math.exp(-logit)));
    });
    angleDeg =
      outputs[1][0] < 0.5 ? null : readLegs(keypointsOf(visible)).angleDeg;
    start.crop = suggestedCrop(outputs, start.crop);
  }
  return {
    file,
    angleDeg,
    bestDeg: angleDeg,
    peakDeg: angleDeg,
    direction: null,
    split: null,
  };
}
