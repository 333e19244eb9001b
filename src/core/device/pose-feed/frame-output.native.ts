import { useEffect, useMemo, useState } from "react";
import { Platform } from "react-native";
import type { TfliteModel } from "react-native-fast-tflite";
import type { Image } from "react-native-nitro-image";
import {
  type CameraFrameOutput,
  CommonResolutions,
  type Frame,
  useFrameOutput,
} from "react-native-vision-camera";
import {
  createSynchronizable,
  scheduleOnRN,
  type Synchronizable,
} from "react-native-worklets";
import { type CameraFrame, createEstimator } from "@/core/pose/estimator";
import type { Opinion, Question } from "@/core/pose/opinion";
import type { Adviser } from "@/core/pose/panel";
import { mirrored, type PoseEstimator } from "@/core/pose/pose-frame";
import {
  createScorekeeper,
  type Outcome,
  type Scorekeeper,
  scoreFrame,
} from "@/core/pose/scorekeeper";
import { asFloats, type Models, poseModels } from "./models.native";
import { bytesToText, textToBytes } from "./byte-text";
import { borrowPixels, takeStill } from "./camera-frame.native";
import { type PoseFeed, STILL_QUALITY } from "./pose-feed";
import { type Delivery, useDelivery } from "./use-delivery";

/** What lasts from frame to frame. A worklet's captured values are copies. */
interface Run {
  readonly owner: number;
  readonly estimator: PoseEstimator<CameraFrame>;
  readonly keeper: Scorekeeper<Image>;
  failed: boolean;
}

let owners = 0;

function runOf(owner: number, moveNet: TfliteModel, adviser: Adviser): Run {
  "worklet";
  const runtime = globalThis as { poseRun?: Run };
  if (runtime.poseRun?.owner !== owner) {
    const runMoveNet = (input: Int32Array) =>
      asFloats(moveNet.runSync([input.buffer as ArrayBuffer]));
    runtime.poseRun = {
      owner,
      estimator: createEstimator(runMoveNet, adviser),
      keeper: createScorekeeper<Image>(),
      failed: false,
    };
  }
  return runtime.poseRun;
}

function analyse(
  run: Run,
  round: number,
  frame: Frame,
  pixels: CameraFrame,
): Outcome<string> {
  "worklet";
  const found = run.estimator.estimate(pixels);
  const pose =
    found && frame.isMirrored ? mirrored(found, pixels.width) : found;
  const { sample, best, direction } = scoreFrame(
    run.keeper,
    round,
    pixels,
    pose,
    {
      take: () => takeStill(frame),
      release: (still) => still.dispose(),
    },
  );
  const encoded = best && {
    held: best.held,
    still: bytesToText(
      best.still.toEncodedImageData("jpg", STILL_QUALITY * 100).buffer,
    ),
  };
  return { round, sample, best: encoded, direction };
}

function createFrameWorklet(
  { moveNet, consider }: Models,
  round: Synchronizable<number>,
  { deliver, fail }: Delivery,
) {
  const owner = ++owners;
  const android = Platform.OS === "android";
  const opinion = createSynchronizable<Opinion | null>(null);
  const forward = (question: Omit<Question, "input">, text: string) => {
    const input = new Int32Array(textToBytes(text));
    consider({ ...question, input }).then(
      (answer) => opinion.setBlocking(answer),
      fail,
    );
  };
  const report = ({ best, ...outcome }: Outcome<string>) =>
    deliver({
      ...outcome,
      best: best && { held: best.held, still: textToBytes(best.still) },
    });
  return (frame: Frame) => {
    "worklet";
    const run = runOf(owner, moveNet, {
      ask({ input, crop, size, askedAtMs }) {
        opinion.setBlocking(null);
        scheduleOnRN(
          forward,
          { crop, size, askedAtMs },
          bytesToText(input.buffer),
        );
      },
      answer: () => opinion.getBlocking(),
    });
    try {
      const pixels = run.failed ? null : borrowPixels(frame, android);
      if (pixels)
        scheduleOnRN(report, analyse(run, round.getBlocking(), frame, pixels));
    } catch (error) {
      run.failed = true;
      scheduleOnRN(fail);
      throw error;
    } finally {
      frame.dispose();
    }
  };
}

function ignoreDroppedFrame() {}

/** The camera output that feeds the pose pipeline. Coordinates match the preview. */
export function usePoseOutput(
  feed: PoseFeed,
  _onFrame?: () => void,
): CameraFrameOutput {
  const delivery = useDelivery(feed);
  const [round] = useState(() => createSynchronizable(feed.round));
  const [models, setModels] = useState<Models | null>(null);
  useEffect(() => round.setBlocking(feed.round), [round, feed.round]);
  useEffect(() => {
    poseModels().then(setModels, delivery.fail);
  }, [delivery]);
  const onFrame = useMemo(
    () => (models ? createFrameWorklet(models, round, delivery) : undefined),
    [models, round, delivery],
  );
  return useFrameOutput({
    targetResolution: CommonResolutions.HD_16_9,
    pixelFormat: "rgb",
    enablePhysicalBufferRotation: true,
    onFrame,
    onFrameDropped: ignoreDroppedFrame,
  });
}
