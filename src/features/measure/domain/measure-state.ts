// The states, events and effects of the Measure screen's state machine.
import type { CameraState, Recorder } from "@/core/device/camera";
import type { TimedLegView, DetectedHold, Mode } from "@/core/pose/live-sample";
import type { SessionDraft } from "@/core/records/drafts";
import type { RecordingOutcome } from "@/core/sessions/finish-recording";
import type { HoldGroup } from "./hold-group";

export type StopReason = "stopped" | "interrupted";

/** A running recording, with its overlay track and timers. */
export interface ActiveRecording {
  /** The `performance.now()` of the video's first frame. */
  readonly zeroMs: number;
  addSample(sample: TimedLegView): void;
  addHold(hold: DetectedHold): void;
  stop(reason: StopReason): void;
  /** Settles when the video is closed, and never rejects. */
  readonly ended: Promise<RecordingOutcome>;
  /** Writes the rest of the overlay track. */
  closeTrack(): Promise<void>;
}

interface TakePhase {
  /** `stopping`: waiting for the video to close and for the last hold's check. */
  readonly kind: "recording" | "stopping";
  readonly group: HoldGroup;
  readonly take: SessionDraft;
  readonly recording: ActiveRecording;
}

/** Each phase owns what exists only while it lasts. */
export type Phase =
  /** The screen, or the app, is not in view. */
  | { readonly kind: "away" }
  | { readonly kind: "measuring"; readonly group: HoldGroup }
  /** The screen has gone out of view, and the last hold's check is awaited. */
  | { readonly kind: "leaving"; readonly group: HoldGroup }
  /** Record was tapped: waiting for the microphone and the camera. */
  | { readonly kind: "starting"; readonly group: HoldGroup }
  | TakePhase
  /** The take is being stored. */
  | { readonly kind: "finishing" }
  /** Its Summary is about to open. Holds are ignored until then. */
  | { readonly kind: "awaitingSummary" };

export interface MeasureState {
  readonly phase: Phase;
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

export type MeasureEvent =
  | {
      readonly type: "presenceChanged";
      readonly focused: boolean;
      readonly inFront: boolean;
    }
  | { readonly type: "cameraChanged"; readonly camera: CameraState }
  | { readonly type: "spaceChecked"; readonly lowSpace: boolean }
  | { readonly type: "modelFailed" | "modelRetried" }
  | {
      readonly type: "holdReported";
      /** The one that the pipeline was running with. */
      readonly resetToken: number;
      readonly hold: DetectedHold;
      readonly picture: Uint8Array;
    }
  /** By a chip, or by accepting an offer. Either accepts that mode's offers. */
  | { readonly type: "modeChosen"; readonly mode: Mode }
  | { readonly type: "offerDismissed"; readonly id: string }
  | { readonly type: "resetTapped" | "recordTapped" | "stopTapped" }
  /** After leaving, the last hold's check is over. */
  | { readonly type: "left" }
  | {
      readonly type: "recordingStarted";
      readonly take: SessionDraft;
      readonly recording: ActiveRecording;
    }
  | { readonly type: "startAbandoned" | "recordingEnded" }
  /** After the recording has ended, the last hold's check is over. */
  | { readonly type: "takeComplete"; readonly outcome: RecordingOutcome }
  | { readonly type: "takeStored"; readonly hasSummary: boolean };

/** The id and the times that go with an event, so that transitions stay pure. */
export interface EventStamp {
  readonly newId: string;
  readonly date: Date;
  /** `performance.now()`, which a change of the system clock does not move. */
  readonly nowMs: number;
}

export type Effect =
  | {
      readonly type: "storeDrafts" | "discardHolds" | "fileHolds";
      readonly drafts: readonly SessionDraft[];
    }
  | {
      readonly type: "storePictures";
      readonly draft: SessionDraft;
      readonly hold: DetectedHold;
      readonly picture: Uint8Array;
    }
  | { readonly type: "checkSpace" | "awaitLastHold" }
  | { readonly type: "startRecording"; readonly take: SessionDraft }
  | { readonly type: "watchRecording"; readonly recording: ActiveRecording }
  | {
      readonly type: "trackHold";
      readonly recording: ActiveRecording;
      readonly hold: DetectedHold;
    }
  | {
      readonly type: "stopRecording";
      readonly recording: ActiveRecording;
      readonly reason: StopReason;
    }
  | {
      readonly type: "finishTake";
      readonly take: SessionDraft;
      readonly recording: ActiveRecording;
      readonly outcome: RecordingOutcome;
    };

export const initialState = (mode: Mode): MeasureState => ({
  phase: { kind: "away" },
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

export const isTake = (phase: Phase): phase is TakePhase =>
  phase.kind === "recording" || phase.kind === "stopping";

export const recorderOf = ({ camera }: MeasureState): Recorder | null =>
  camera.kind === "live" ? camera.recorder : null;
