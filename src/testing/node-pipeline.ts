// The app's estimator and rules in Node, for tests, benchmarks and `measure`.
import { readFileSync } from "node:fs";
import path from "node:path";
import { type CameraFrame, createEstimator } from "@/core/pose/estimator";
import { formOpinion, type Opinion } from "@/core/pose/opinion";
import {
  createScorekeeper,
  type Outcome,
  scoreFrame,
} from "@/core/pose/scorekeeper";
import type { Size } from "@/core/geometry/point";
import { loadInNode } from "./litert-in-node";

const MODELS = path.join(__dirname, "../../assets/models");
export const MODEL_FILES = {
  moveNet: path.join(MODELS, "movenet-lightning.tflite"),
  blazePose: path.join(MODELS, "blazepose-heavy.tflite"),
};

/** How long a second opinion takes in a desktop browser. */
const OPINION_DELAY_MS = 190;

export type Models = Record<
  keyof typeof MODEL_FILES,
  (input: Int32Array) => Float32Array[]
>;

export async function loadModels(): Promise<Models> {
  const load = async (file: string) => {
    const { run } = await loadInNode(readFileSync(file));
    return (input: Int32Array) => run(new Uint8Array(input.buffer));
  };
  return {
    moveNet: await load(MODEL_FILES.moveNet),
    blazePose: await load(MODEL_FILES.blazePose),
  };
}

export interface Picture extends Size {
  readonly rgba: Uint8Array | Uint8ClampedArray;
}

export function cameraFrameOf(
  { rgba, width, height }: Picture,
  timestampMs: number,
): CameraFrame {
  const words = new Int32Array(rgba.buffer, rgba.byteOffset, width * height);
  return {
    words,
    width,
    height,
    stride: width,
    bgra: false,
    timestampMs,
    source: "file",
  };
}

type Pipeline = (picture: Picture, timestampMs: number) => Outcome<true>;

/**
 * A cold pipeline. Second opinions come back after a fixed time on the frames'
 * clock, so results do not depend on the machine's speed.
 */
export function startPipeline(
  models: Models,
  opinionDelayMs = OPINION_DELAY_MS,
): Pipeline {
  let nowMs = 0;
  let opinion: Opinion | null = null;
  const keeper = createScorekeeper<true>();
  const estimator = createEstimator(models.moveNet, {
    ask(question) {
      opinion = formOpinion(question, models.blazePose(question.input));
    },
    answer: () =>
      opinion && nowMs - opinion.askedAtMs >= opinionDelayMs ? opinion : null,
  });
  return (picture, timestampMs) => {
    nowMs = timestampMs;
    const frame = cameraFrameOf(picture, timestampMs);
    return scoreFrame(keeper, 0, frame, estimator.estimate(frame), {
      take: () => true,
      release() {},
    });
  };
}
