// What a test sets on, and reads from, the VisionCamera fake.
import type { Frame, InterruptionReason } from "react-native-vision-camera";
import { phone } from "./fake-phone";

interface FakeSession {
  readonly props: Record<string, unknown>;
  /** Whether its pictures are in landscape, while the phone is held still. */
  readonly wide: boolean;
  /** Hands a frame to the frame worklet, as the camera's thread would. */
  deliver(frame: Frame): void;
  interrupt(reason: InterruptionReason): void;
  resume(): void;
  /** Stops its frames with no error, until the session is restarted. */
  freeze(): void;
  /** Stops with an error, until the session is restarted. */
  fail(): void;
}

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
  /** The length of the next video that is written. */
  videoSeconds: 2,
  /** The JPEG that the next photo gives. */
  photo: new Uint8Array(0) as Uint8Array,
  screenAwake: false,
});

/** The state of the VisionCamera and keep-awake fakes. */
export const fakeCamera = initial();

phone.onReset(() => Object.assign(fakeCamera, initial()));

/** What the libraries never free. It lasts as long as the process, so no reset clears it. */
export const nativeResources = {
  workletRuntimes: 0,
  outputsWithCallbacks: new Set<object>(),
};
