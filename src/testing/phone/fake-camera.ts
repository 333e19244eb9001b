// What a test sets on, and reads from, the VisionCamera and keep-awake fakes.
import type { RgbaImage } from "@/core/pose/pose-frame";
import type { FakeSession } from "./fake-camera-session";
import { phone } from "./fake-phone";

export interface FakeRecording {
  readonly path: string;
  readonly codec: string;
  readonly withSound: boolean;
  readonly settings: { maxDuration?: number; maxFileSize?: number };
  /** Ends it as the system would, without being asked. */
  end(why: "duration" | "size" | "diskFull" | "cameraLost"): Promise<void>;
}

const initial = () => ({
  /** The running camera. */
  session: null as FakeSession | null,
  recording: null as FakeRecording | null,
  /** Beside the preview. Configuring more than this fails. */
  maxOutputs: 3,
  /** This many of the next configurations fail. */
  configureErrors: 0,
  /** A phone call has the microphone. */
  onCall: false,
  /** No session gives frames, restarted or not. */
  frozen: false,
  /** No session reports that it has started. */
  neverStarts: false,
  /** How often outputs were bound, each of which restarts the camera. */
  configurations: 0,
  previewRenders: 0,
  /** What the lens sees. Without it, frames come in a format that the pipeline skips. */
  scene: null as (() => RgbaImage) | null,
  frameMs: 200,
  /** The length of the next video that is written. Null is as long as it is recorded. */
  videoSeconds: 2 as number | null,
  /** The JPEG that the next photo gives. */
  photo: new Uint8Array(0) as Uint8Array,
  screenAwake: false,
});

export const fakeCamera = initial();

phone.onReset(() => Object.assign(fakeCamera, initial()));

/** What the libraries never free. It lasts as long as the process, so no reset clears it. */
export const nativeResources = {
  workletRuntimes: 0,
  outputsWithCallbacks: new Set<object>(),
};

/** A plain switch, as in the library. */
export const ReactNativeKCKeepAwake = {
  activate: () => void (fakeCamera.screenAwake = true),
  deactivate: () => void (fakeCamera.screenAwake = false),
};
