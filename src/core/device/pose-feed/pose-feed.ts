import type { HeldBest, LiveSample, Mode } from "@/core/pose/live-sample";

export const STILL_LONG_SIDE = 480;
export const STILL_QUALITY = 0.9;

/** How the app listens to the pose pipeline, which runs off the main thread. */
export interface PoseFeed {
  /**
   * A new number restarts the hold and the best from nothing. No best of an
   * earlier round is delivered after that.
   */
  readonly round: number;
  /** Every analysed frame. */
  readonly onSample: (sample: LiveSample) => void;
  /** `still` is that same frame as a clean JPEG, `STILL_LONG_SIDE` long. */
  readonly onBest: (best: HeldBest, still: Uint8Array) => void;
  /** A held extension was clearly in this direction. Sent once per hold. */
  readonly onDirection: (direction: Mode) => void;
  /** The model did not load, or stopped. Mounting the camera again retries. */
  readonly onModelFailure: () => void;
}
