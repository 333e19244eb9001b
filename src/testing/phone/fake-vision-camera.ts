// The Nitro objects that VisionCamera and its worklets package create by name.
import type {
  CameraOrientation,
  FrameOutputOptions,
  VideoOutputOptions,
} from "react-native-vision-camera";
import { nativeResources } from "./fake-camera";
import {
  FakeFrameOutput,
  FakeOutput,
  FakePhotoOutput,
  FakeVideoOutput,
} from "./fake-camera-outputs";
import { FakeSession } from "./fake-camera-session";
import type { FakeImage } from "./fake-frame";
import { phone } from "./fake-phone";

/**
 * Follows HybridInterfaceOrientationManager.swift, for a phone that is held still:
 * it reads the screen as it starts, and finds none unless the app is active.
 * Android's always knows.
 */
function createOrientationManager() {
  const screen = () => (phone.screenIsWide() ? "right" : "up");
  let lastRead: CameraOrientation | undefined;
  return {
    get currentOrientation() {
      return phone.os === "ios" ? lastRead : screen();
    },
    startOrientationUpdates(onChanged: (to: CameraOrientation) => void) {
      if (phone.appState === "active") onChanged((lastRead = screen()));
    },
    stopOrientationUpdates() {},
  };
}

export const CameraFactory = {
  createCameraSession: () => Promise.resolve(new FakeSession()),
  createPreviewOutput: () => new FakeOutput(),
  createFrameOutput: (options: FrameOutputOptions) =>
    new FakeFrameOutput(options),
  createVideoOutput: ({ enableAudio }: VideoOutputOptions) =>
    new FakeVideoOutput(enableAudio),
  createPhotoOutput: () => new FakePhotoOutput(),
  createOrientationManager,
  // The app names its cameras by position, and lists none.
  createDeviceFactory: () =>
    Promise.resolve({
      cameraDevices: [],
      addOnCameraDevicesChangedListener: () => ({ remove() {} }),
    }),
};

export const FrameConverter = {
  convertFrameToImage: (frame: { toFakeImage(): FakeImage }) =>
    frame.toFakeImage(),
};

export const WorkletQueueFactory = {
  /** Each queue is for a worklet runtime, which costs a phone tens of megabytes. */
  wrapThreadInQueue() {
    nativeResources.workletRuntimes++;
    return {};
  },
};
