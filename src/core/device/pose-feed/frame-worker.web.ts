// The worker that runs MoveNet and the pose pipeline, off the main thread.
import moveNet from "@assets/models/movenet-lightning.tflite";
import { expose } from "comlink";
import { decodeMoveNet } from "@/core/pose/models/movenet";
import {
  acceptFrame,
  acceptVerification,
  createPipeline,
  moveNetInputFor,
  type PipelineOutput,
  applyResetToken,
} from "@/core/pose/pipeline";
import { frameFromRgba } from "@/core/pose/pose-frame";
import { cropsFor } from "@/core/pose/tracking/estimator";
import type {
  Verification,
  VerifyRequest,
} from "@/core/pose/verification/verification";
import { loadModel } from "./model.web";
import { copyOf, encodeJpeg, pixelsOf } from "./pixels.web";
import type { Report } from "./use-delivery";

export interface FrameJob {
  readonly videoFrame: VideoFrame;
  readonly timestampMs: number;
  readonly source: string;
  readonly resetToken: number;
}

export interface WorkerOutput {
  readonly report: Report;
  readonly request: VerifyRequest | null;
}

const loading = loadModel(moveNet);
let pipeline = createPipeline<ImageData>(1);

async function encodePictures({
  report,
  request,
}: PipelineOutput<ImageData>): Promise<WorkerOutput> {
  const holds = await Promise.all(
    report.holds.map(async ({ hold, picture }) => ({
      hold,
      picture: picture && (await encodeJpeg(picture)),
    })),
  );
  return { report: { ...report, holds }, request };
}

async function analyse({
  videoFrame,
  timestampMs,
  source,
  resetToken,
}: FrameJob) {
  const runMoveNet = await loading;
  const pixels = await pixelsOf(videoFrame).finally(() => videoFrame.close());
  const { data: rgba, width, height } = pixels;
  const frame = frameFromRgba({ rgba, width, height }, timestampMs, source);
  applyResetToken(pipeline, resetToken);
  const found = [];
  for (const crop of cropsFor(pipeline.estimator, frame)) {
    const maps = await runMoveNet(moveNetInputFor(pipeline, frame, crop));
    found.push(decodeMoveNet(maps, crop));
  }
  return encodePictures(
    acceptFrame(pipeline, frame, found, () => copyOf(pixels)),
  );
}

const frames = {
  async start(firstHoldId: number) {
    pipeline = createPipeline(firstHoldId);
    await loading;
  },
  analyse,
  accept: (verification: Verification) =>
    encodePictures(acceptVerification(pipeline, verification)),
};

export type FrameWorker = typeof frames;
expose(frames);
