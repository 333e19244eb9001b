import { type Models, startPipeline } from "@/testing/node-pipeline";
import { framesOf } from "./frames";

export interface Measurement {
  readonly file: string;
  /** The last frame's reading. */
  readonly angleDeg: number | null;
  /** The highest held angle. */
  readonly bestDeg: number | null;
  /** Why the file could not be read. */
  readonly error?: string;
}

/** An image repeats, so MoveNet often gets the very input that it last had. */
function skippingRepeats(run: Models["moveNet"]): Models["moveNet"] {
  let lastInput = Buffer.alloc(0);
  let lastOutput: Float32Array[] = [];
  return (input) => {
    const bytes = Buffer.from(input.buffer);
    if (!bytes.equals(lastInput))
      [lastInput, lastOutput] = [Buffer.from(bytes), run(input)];
    return lastOutput;
  };
}

export async function measureFile(
  models: Models,
  file: string,
): Promise<Measurement> {
  const pipeline = startPipeline({
    ...models,
    moveNet: skippingRepeats(models.moveNet),
  });
  let angleDeg = null;
  let bestDeg: number | null = null;
  try {
    for await (const frame of framesOf(file)) {
      const { sample, best } = pipeline(frame, frame.timestampMs);
      angleDeg = sample.angleDeg;
      bestDeg = best?.held.angleDeg ?? bestDeg;
    }
    return { file, angleDeg, bestDeg };
  } catch (error) {
    return {
      file,
      angleDeg: null,
      bestDeg: null,
      error: (error as Error).message.split("\n")[0],
    };
  }
}
