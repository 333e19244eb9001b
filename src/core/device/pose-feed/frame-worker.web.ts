// Takes each camera frame through MoveNet and the rules, off the main thread.
import moveNet from "@assets/models/movenet-lightning.tflite";
import { expose } from "comlink";
import {
  createEstimation,
  cropsFor,
  inputFor,
  poseFrom,
} from "@/core/pose/estimator";
import { decodeMoveNet } from "@/core/pose/movenet";
import type { Opinion, Question } from "@/core/pose/opinion";
import { createScorekeeper, scoreFrame } from "@/core/pose/scorekeeper";
import { loadModel } from "./model.web";
import { copyOf, pixelsOf, stillOf } from "./pixels.web";
import type { Report } from "./use-delivery";

export interface Job {
  readonly picture: VideoFrame;
  readonly timestampMs: number;
  readonly source: string;
  /** Names the mounted hook. Another one starts with no best. */
  readonly owner: string;
  readonly round: number;
  readonly opinion: Opinion | null;
}

const loading = loadModel(moveNet);

function createRun(owner: string) {
  const post = {
    question: null as Question | null,
    opinion: null as Opinion | null,
  };
  const estimation = createEstimation({
    ask: (question) => (post.question = question),
    answer: () => post.opinion,
  });
  return {
    owner,
    post,
    estimation,
    keeper: createScorekeeper<ImageData>(),
  };
}

let run = createRun("");

async function analyse(
  job: Job,
): Promise<{ report: Report; question: Question | null }> {
  const runMoveNet = await loading;
  if (run.owner !== job.owner) run = createRun(job.owner);
  const { post, estimation, keeper } = run;
  Object.assign(post, { question: null, opinion: job.opinion });
  const { picture, timestampMs, source } = job;
  const pixels = await pixelsOf(picture).finally(() => picture.close());
  const { width, height } = pixels;
  const words = new Int32Array(pixels.data.buffer);
  const frame = {
    words,
    width,
    height,
    stride: width,
    bgra: false,
    timestampMs,
    source,
  };
  const found = [];
  for (const crop of cropsFor(estimation, frame)) {
    found.push(
      decodeMoveNet(await runMoveNet(inputFor(estimation, frame, crop)), crop),
    );
  }
  const pose = poseFrom(estimation, frame, found);
  const { question } = post;
  const { best, ...outcome } = scoreFrame(keeper, job.round, frame, pose, {
    take: () => copyOf(pixels),
    release() {},
  });
  const encoded = best && { held: best.held, still: await stillOf(best.still) };
  return { report: { ...outcome, best: encoded }, question };
}

const frames = {
  async ready() {
    await loading;
  },
  analyse,
};

export type FrameWorker = typeof frames;
expose(frames);
