// Connects the phone's camera to the pose pipeline. MoveNet runs in a worklet on
// the camera's thread, and the JS thread passes its requests on to BlazePose.
import { useEffect } from "react";
import { Platform } from "react-native";
import {
  type CameraFrameOutput,
  CommonResolutions,
  VisionCamera,
} from "react-native-vision-camera";
import { createWorkletRuntimeForThread } from "react-native-vision-camera-worklets";
import { scheduleOnRuntime, type WorkletRuntime } from "react-native-worklets";
import { textToBytes } from "./byte-text";
import {
  attachProcessor,
  detachProcessor,
  type FrameListeners,
  passVerification,
  startAnalysis,
  stopAnalysis,
} from "./frame-worklet.native";
import { poseModels } from "./models.native";
import type { PoseFeed } from "./pose-feed";
import { type Delivery, nextHoldId, useDelivery } from "./use-delivery";

interface CameraThread {
  readonly output: CameraFrameOutput;
  readonly runtime: WorkletRuntime;
}

let shared: CameraThread | null = null;

// One for the app's life. The library's `useFrameOutput` makes a runtime for each
// mount, and on iOS its dropped-frame callback keeps that from being freed.
function cameraThread(): CameraThread {
  if (shared) return shared;
  const output = VisionCamera.createFrameOutput({
    targetResolution: CommonResolutions.HD_16_9,
    pixelFormat: "rgb",
    enablePhysicalBufferRotation: true,
    enableCameraMatrixDelivery: false,
    enablePreviewSizedOutputBuffers: false,
    allowDeferredStart: true,
    dropFramesWhileBusy: true,
  });
  shared = { output, runtime: createWorkletRuntimeForThread(output.thread) };
  return shared;
}

function listenersFor(
  runtime: WorkletRuntime,
  { deliver, fail }: Delivery,
  onFrame: () => void,
): FrameListeners {
  return {
    onFrame,
    onFailure: fail,
    onReport(report) {
      const holds = report.holds.map(({ hold, picture }) => ({
        hold,
        picture: picture === null ? null : new Uint8Array(textToBytes(picture)),
      }));
      deliver({ ...report, holds });
    },
    onRequest(request, text) {
      const input = new Int32Array(textToBytes(text));
      poseModels()
        .then(({ verify }) => verify({ ...request, input }))
        .then((result) => scheduleOnRuntime(runtime, passVerification, result))
        .catch((error: unknown) => {
          scheduleOnRuntime(runtime, stopAnalysis);
          fail(error);
        });
    },
  };
}

/**
 * The camera output that feeds the pose pipeline. Coordinates match the preview.
 * `onFrame` must keep its identity. It hears that frames arrive, analysed or not.
 * Tracking starts afresh when the name in `camera` changes.
 */
export function usePoseOutput(
  feed: PoseFeed,
  onFrame: () => void,
  camera: string,
): CameraFrameOutput {
  const { output, runtime } = cameraThread();
  const delivery = useDelivery(feed);
  const { resetToken } = feed;

  useEffect(() => {
    const listeners = listenersFor(runtime, delivery, onFrame);
    const android = Platform.OS === "android";
    scheduleOnRuntime(runtime, attachProcessor, output, listeners, android);
    return () => scheduleOnRuntime(runtime, detachProcessor, output);
  }, [output, runtime, delivery, onFrame]);

  // This has the dependencies of the effect above, as a new processor must be started.
  useEffect(() => {
    poseModels()
      .then(({ moveNet }) =>
        scheduleOnRuntime(runtime, startAnalysis, moveNet, {
          resetToken,
          camera,
          firstHoldId: nextHoldId(),
        }),
      )
      .catch(delivery.fail);
  }, [runtime, delivery, onFrame, resetToken, camera]);

  return output;
}
