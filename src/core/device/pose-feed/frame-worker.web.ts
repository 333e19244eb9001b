// Takes each camera frame through MoveNet and the rules, off the main thread.
import moveNet from "@assets/models/movenet-lightning.tflite";
import { expose } from "comlink";
import { withLongSide } from "@/core/geometry/fit";
import {
  type CameraFrame,
  createEstimation,
  cropsFor,
  inputFor,
  poseFrom,
} from "@/core/pose/estimator";
import { decodeMoveNet } from "@/core/pose/movenet";
import type { Opinion, Question } from "@/core/pose/opinion";
import { createScorekeeper, scoreFrame } from "@/core/pose/scorekeeper";
import { loadModel } from "./model.web";
import { STILL_LONG_SIDE, STILL_QUALITY } from "./pose-feed";
import type { Report } from "./use-delivery";

export interface Job {
  readonly picture: ImageBitmap;
  readonly timestampMs: number;
  readonly source: string;
  /** Names the mounted hook. Another one starts with no best. */
  readonly owner: string;
  readonly round: number;
  readonly opinion: Opinion | null;
}

const loading = loadModel(moveNet);
const canvas = new OffscreenCanvas(1, 1);
const context = canvas.getContext("2d", { willReadFrequently: true })!;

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
    keeper: createScorekeeper<OffscreenCanvas>(),
  };
}

let run = createRun("");

function readFrame({ picture, timestampMs, source }: Job): CameraFrame {
  const { width, height } = picture;
  if (canvas.width !== width || canvas.height !== height)
    Object.assign(canvas, { width, height });
  context.drawImage(picture, 0, 0);
  picture.close();
  const words = new Int32Array(
    context.getImageData(0, 0, width, height).data.buffer,
  );
  return {
    words,
    width,
    height,
    stride: width,
    bgra: false,
    timestampMs,
    source,
  };
}

function takeStill(): OffscreenCanvas {
  const { width, height } = withLongSide(canvas, STILL_LONG_SIDE);
  const still = new OffscreenCanvas(width, height);
  const brush = still.getContext("2d", { willReadFrequently: true })!;
  brush.imageSmoothingQuality = "medium";
  brush.drawImage(canvas, 0, 0, width, height);
  return still;
}

async function encode(still: OffscreenCanvas): Promise<ArrayBuffer> {
  const jpeg = await still.convertToBlob({
    type: "image/jpeg",
    quality: STILL_QUALITY,
  });
  return jpeg.arrayBuffer();
}

async function analyse(
  job: Job,
): Promise<{ report: Report; question: Question | null }> {
  const runMoveNet = await loading;
  if (run.owner !== job.owner) run = createRun(job.owner);
  const { post, estimation, keeper } = run;
  Object.assign(post, { question: null, opinion: job.opinion });
  const frame = readFrame(job);
  const found = [];
  for (const crop of cropsFor(estimation, frame)) {
    found.push(
      decodeMoveNet(await runMoveNet(inputFor(estimation, frame, crop)), crop),
    );
  }
  const pose = poseFrom(estimation, frame, found);
  const { question } = post;
  const { best, ...outcome } = scoreFrame(keeper, job.round, frame, pose, {
    take: takeStill,
    release: (still) => (still.width = 0),
  });
  const encoded = best && { held: best.held, still: await encode(best.still) };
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
