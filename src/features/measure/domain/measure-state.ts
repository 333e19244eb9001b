// The Measure screen's state. The holds are not in it: they are in the stored take.
import type { CameraState, Recorder } from "@/core/device/camera";
import type { Mode } from "@/core/pose/live-sample";
import type { startTrack } from "@/core/records/overlay-track";
import type { RecordingOutcome } from "@/core/takes/finish-recording";

export type StopReason = "stopped" | "interrupted";

/** A running recording, with its overlay track and timers. */
export interface ActiveRecording {
  readonly takeId: string;
  /** The `performance.now()` of the video's first frame. */
  readonly zeroMs: number;
  readonly track: ReturnType<typeof startTrack>;
  stop(reason: StopReason): void;
  /** Settles when the video is closed, and never rejects. */
  readonly ended: Promise<RecordingOutcome>;
}

interface RecordingPhase {
  /** `stopping`: waiting for the video to close and for the last hold's check. */
  readonly kind: "recording" | "stopping";
  readonly recording: ActiveRecording;
}

export type Phase =
  /** The screen, or the app, is not in view. */
  | { readonly kind: "away" }
  | { readonly kind: "measuring" }
  /** The screen has gone out of view, and the last hold's check is awaited. */
  | { readonly kind: "leaving" }
  /** Record was tapped: waiting for the microphone and the camera. */
  | { readonly kind: "starting" }
  | RecordingPhase
  /** The recording is being stored, until its Summary opens. */
  | { readonly kind: "finishing" };

export interface MeasureState {
  readonly phase: Phase;
  /** The take that holds go to. Without Record, its first hold stores it. */
  readonly takeId: string;
  /** When that take began, on the frames' clock. */
  readonly zeroMs: number;
  /** The hold that the figures show. */
  readonly latestHoldId: string | null;
  /** The chosen chip. */
  readonly mode: Mode;
  /** A new value makes the pose pipeline forget its lift, and retry a failed model. */
  readonly resetToken: number;
  readonly focused: boolean;
  readonly inFront: boolean;
  readonly camera: CameraState;
  readonly modelFailed: boolean;
  readonly lowSpace: boolean;
}

export const initialState = (takeId: string, mode: Mode): MeasureState => ({
  phase: { kind: "away" },
  takeId,
  zeroMs: 0,
  latestHoldId: null,
  mode,
  resetToken: 0,
  focused: false,
  inFront: true,
  camera: { kind: "off" },
  modelFailed: false,
  lowSpace: false,
});

export const isPresent = ({ focused, inFront }: MeasureState) =>
  focused && inFront;

export const isRecording = (phase: Phase): phase is RecordingPhase =>
  "recording" in phase;

/** From the video's first frame until its Summary opens. */
export const isInTake = ({ phase }: MeasureState) =>
  isRecording(phase) || phase.kind === "finishing";

export const acceptsHolds = ({ kind }: Phase) =>
  kind !== "away" && kind !== "finishing";

export const recorderOf = ({ camera }: MeasureState): Recorder | null =>
  camera.kind === "live" ? camera.recorder : null;
