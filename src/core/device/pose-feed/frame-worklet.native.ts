// Runs the pose pipeline on the camera's thread. A worklet's captured values are
// copies, so the state lives in a closure that the runtime's global object holds.
import type { TfliteModel } from "react-native-fast-tflite";
import type { Image } from "react-native-nitro-image";
import {
  type CameraFrameOutput,
  type Frame,
  HybridFrameConverter,
} from "react-native-vision-camera";
import { scheduleOnRN } from "react-native-worklets";
import {
  acceptVerification,
  analyseFrame,
  createPipeline,
  type Pipeline,
  type PipelineOutput,
  type PipelineReport,
  applyResetToken,
} from "@/core/pose/pipeline";
import type {
  Verification,
  VerifyRequest,
} from "@/core/pose/verification/verification";
import { bytesToText } from "./byte-text";
import { readFrame } from "./camera-frame.native";
import { createCaptureClock } from "./capture-clock";
import { asFloats } from "./models.native";
import { PICTURE_QUALITY } from "./pose-feed";

/** Functions of the JS thread. Bytes reach them as text. */
export interface FrameListeners {
  readonly onFrame: () => void;
  readonly onReport: (report: PipelineReport<string>) => void;
  readonly onRequest: (
    request: Omit<VerifyRequest, "input">,
    input: string,
  ) => void;
  readonly onFailure: (cause: unknown) => void;
}

export interface AnalysisOptions {
  readonly resetToken: number;
  readonly firstHoldId: number;
  /** Names the camera that the frames come from. */
  readonly camera: string;
}

interface FrameProcessor {
  start(moveNet: TfliteModel, options: AnalysisOptions): void;
  accept(verification: Verification): void;
  stop(): void;
}

/** How often `onFrame` hears that frames are arriving. */
const HEARTBEAT_MS = 100;

function runtimeGlobals() {
  "worklet";
  return globalThis as { poseProcessor?: FrameProcessor };
}

function send(
  { report, request, unusedPictures }: PipelineOutput<Image>,
  { onReport, onRequest }: FrameListeners,
) {
  "worklet";
  if (request) {
    const { crop, size, timestampMs } = request;
    const input = bytesToText(request.input.buffer);
    scheduleOnRN(onRequest, { crop, size, timestampMs }, input);
  }
  try {
    const holds = report.holds.map(({ hold, picture }) => ({
      hold,
      picture:
        picture &&
        bytesToText(
          picture.toEncodedImageData("jpg", PICTURE_QUALITY * 100).buffer,
        ),
    }));
    scheduleOnRN(onReport, { ...report, holds });
  } finally {
    unusedPictures.forEach((picture) => picture.dispose());
  }
}

/** Frames are counted from now on, and analysed once `startAnalysis` has run. */
export function attachProcessor(
  output: CameraFrameOutput,
  listeners: FrameListeners,
  android: boolean,
): void {
  "worklet";
  const { onFrame, onFailure } = listeners;
  const clock = createCaptureClock();
  let running: { pipeline: Pipeline<Image>; moveNet: TfliteModel } | null =
    null;
  let camera = "";
  let heartbeatAtMs = -Infinity;

  function stop() {
    running?.pipeline.snapshots.forEach(({ picture }) => picture.dispose());
    running = null;
  }

  function analyse(frame: Frame) {
    const pixels = running && readFrame(frame, android, clock, camera);
    if (!running || !pixels) return null;
    const { pipeline, moveNet } = running;
    return analyseFrame(
      pipeline,
      pixels,
      (input) => asFloats(moveNet.runSync([input.buffer as ArrayBuffer])),
      // A copy that outlives the frame, mirrored as the preview is.
      () => HybridFrameConverter.convertFrameToImage(frame),
    );
  }

  function step(run: () => PipelineOutput<Image> | null) {
    try {
      const result = run();
      if (result) send(result, listeners);
    } catch (error) {
      stop();
      scheduleOnRN(onFailure, String(error));
    }
  }

  runtimeGlobals().poseProcessor = {
    start(moveNet, options) {
      running ??= { pipeline: createPipeline(options.firstHoldId), moveNet };
      applyResetToken(running.pipeline, options.resetToken);
      camera = options.camera;
    },
    accept(verification) {
      step(() => running && acceptVerification(running.pipeline, verification));
    },
    stop,
  };
  output.setOnFrameCallback((frame) => {
    if (Math.abs(performance.now() - heartbeatAtMs) >= HEARTBEAT_MS) {
      heartbeatAtMs = performance.now();
      scheduleOnRN(onFrame);
    }
    step(() => analyse(frame));
    // A frame that is not disposed stalls the camera.
    frame.dispose();
    return true;
  });
}

/** Applies the options, and starts a pipeline unless one is running. */
export function startAnalysis(
  moveNet: TfliteModel,
  options: AnalysisOptions,
): void {
  "worklet";
  runtimeGlobals().poseProcessor?.start(moveNet, options);
}

export function stopAnalysis(): void {
  "worklet";
  runtimeGlobals().poseProcessor?.stop();
}

export function passVerification(verification: Verification): void {
  "worklet";
  runtimeGlobals().poseProcessor?.accept(verification);
}

export function detachProcessor(output: CameraFrameOutput): void {
  "worklet";
  output.setOnFrameCallback(undefined);
  stopAnalysis();
  runtimeGlobals().poseProcessor = undefined;
}
