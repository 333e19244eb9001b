// How the app listens to the pose pipeline, which runs off the main thread.
import type { DetectedHold, LiveSample } from "@/core/pose/live-sample";

export const PICTURE_QUALITY = 0.9;

export interface PoseFeed {
  /**
   * A new number forgets the lift under way, and no hold from before it is
   * delivered. After a model failure, it also starts the pipeline again.
   */
  readonly resetToken: number;
  /** Every frame that the pipeline takes. */
  readonly onSample: (sample: LiveSample) => void;
  /**
   * Every hold that counts, best or not. The same `id` comes again when its
   * angle rises, when its direction becomes known and when its lift ends. On a
   * slow phone it may first come after the lift has ended. `picture` is the
   * hold's frame as a clean JPEG at the camera's size, and is the same array for
   * as long as the frame is the same.
   */
  readonly onHold: (hold: DetectedHold, picture: Uint8Array) => void;
  /** A model did not load, or stopped. The cause has been logged. */
  readonly onModelFailure: (cause: unknown) => void;
}
