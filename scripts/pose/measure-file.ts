// Runs one image or video through the app's pose pipeline.
import type { Mode } from "@/core/pose/live-sample";
import {
  DEFAULT_VERIFY_MS,
  type Models,
  skipRepeats,
  startPipeline,
} from "@/testing/node-pipeline";
import { framesOf, isVideo, VIDEO_FPS } from "./frames";

/** The phone that a video is played to. */
export interface DeviceSpeed {
  /** Frames analysed a second. */
  readonly fps: number;
  /** How long the second model takes. */
  readonly verifyMs: number;
}

export const DEFAULT_SPEED: DeviceSpeed = {
  fps: VIDEO_FPS,
  verifyMs: DEFAULT_VERIFY_MS,
};

export interface Measurement {
  readonly file: string;
  /** The last frame's reading. */
  readonly angleDeg: number | null;
  /** The highest held extension or split. */
  readonly bestDeg: number | null;
  /** The highest reading shown. */
  readonly peakDeg: number | null;
  /** The best's. */
  readonly direction: Mode | null;
  /** Whether the best is a split on the floor. */
  readonly split: boolean | null;
  /** Why the file could not be read. */
  readonly error?: string;
}

export async function measureFile(
  models: Models,
  file: string,
  { fps, verifyMs }: DeviceSpeed,
): Promise<Measurement> {
  const pipeline = startPipeline(
    { ...models, moveNet: skipRepeats(models.moveNet) },
    isVideo(file) ? verifyMs : DEFAULT_VERIFY_MS,
  );
  let angleDeg = null;
  let peakDeg: number | null = null;
  try {
    for await (const frame of framesOf(file, fps)) {
      ({ angleDeg } = pipeline.analyse(frame, frame.timestampMs));
      if (angleDeg !== null) peakDeg = Math.max(peakDeg ?? 0, angleDeg);
    }
    const best = pipeline.finish();
    return {
      file,
      angleDeg,
      bestDeg: best?.angleDeg ?? null,
      peakDeg,
      direction: best?.direction ?? null,
      split: best?.isSplit ?? null,
    };
  } catch (error) {
    return {
      file,
      angleDeg: null,
      bestDeg: null,
      peakDeg: null,
      direction: null,
      split: null,
      error: (error as Error).message.split("\n")[0],
    };
  }
}
