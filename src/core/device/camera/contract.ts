// The measuring camera: a preview, frames for the pose pipeline, and a recorder.
import type { ReactNode } from "react";
import type { PoseFeed } from "@/core/device/pose-feed/pose-feed";

export type Facing = "front" | "back";

export interface RecordingRequest {
  /** Relative, and ending in the recorder's `extension`. */
  readonly path: string;
  /** The microphone must be allowed already. It is open only during the take. */
  readonly withSound: boolean;
  readonly maxSeconds: number;
  readonly maxBytes: number;
}

/** Even after `failed` the file may be whole: only opening it tells. */
export type RecordingEnd =
  "stopped" | "timeLimit" | "sizeLimit" | "interrupted" | "failed";

export interface Recording {
  /** The `performance.now()` of the video's first frame, as nearly as it is known. */
  readonly zeroMs: number;
  /**
   * The time from `zeroMs` to `stop`, where the file is known to end just then.
   * Its difference from the file's length is the error of `zeroMs`.
   */
  clockedMs?(): number | undefined;
  /** `reason` becomes its end. Harmless when the recording has ended already. */
  stop(reason?: RecordingEnd): void;
  /** Settles when the file is closed, and never rejects. */
  readonly ended: Promise<RecordingEnd>;
  /** The error behind a `failed` end, which is logged already. */
  failure(): unknown;
}

export interface Recorder {
  readonly extension: "mp4" | "mov";
  /** Records H.264. Rejects when nothing could be started. */
  start(request: RecordingRequest): Promise<Recording>;
}

export type CameraFault =
  | "missing"
  | "busy"
  | "denied"
  | "failed"
  /** Frames arrived, then stopped. */
  | "stalled"
  /** No first frame arrived, and no error either. */
  | "neverOpened";

/** Leaving `live` ends a running recording as `interrupted`. */
export type CameraState =
  | { readonly kind: "off" }
  | { readonly kind: "starting" }
  /** Frames are arriving. Without a recorder, the device can only measure. */
  | { readonly kind: "live"; readonly recorder: Recorder | null }
  /** The cause is in the error log. The camera may also come back by itself. */
  | {
      readonly kind: "unavailable";
      readonly fault: CameraFault;
      readonly retry: () => void;
    };

export interface LiveCameraProps {
  /** Opens and releases the camera. No other camera may run while it is true. */
  readonly active: boolean;
  readonly facing: Facing;
  readonly feed: PoseFeed;
  /** Must keep its identity. */
  readonly onState: (state: CameraState) => void;
}

/**
 * Mount it once and drive `active`: on a phone, each mount makes a worklet
 * runtime that is never freed. It fills its parent, which should have the shape
 * of the feed's frames.
 */
export declare function LiveCamera(props: LiveCameraProps): ReactNode;

/** Whether the preview is a mirror image of the frames and the recording. */
export declare function previewIsFlipped(facing: Facing): boolean;
