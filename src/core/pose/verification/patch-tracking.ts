// Template matching by the sum of absolute differences. A verification arrives
// several frames late, so patches of the frame that it saw are found again in
// each new one: its joints move with the dancer until she leaves the pose.
import { distance, type Point, type Size } from "@/core/geometry/point";
import {
  type Crop,
  isInside,
  type Pixels,
  toCrop,
  toFrame,
} from "@/core/pose/crop";

export interface Patch {
  /** Frame x, frame y and brightness of each sample. */
  readonly samples: readonly number[];
  /** Those on the limb itself. The rest are background, which stays when it leaves. */
  readonly core: readonly number[];
  /** How far apart the samples lie across the patch, in pixels. */
  readonly spacing: number;
  /** The summed difference that the core shows once its limb has gone. */
  readonly contrast: number;
}

/** A model's input, and where in the frame it came from. */
export interface ModelInput {
  readonly input: Int32Array;
  readonly crop: Crop;
  readonly size: Size;
}

const ALONG = 8;
const ACROSS = 7;
const MAX_MISMATCH = 0.5;

/** Samples a band from `from` to `to`. Green is brightness in any byte order. */
export function cutPatch(
  { input, crop, size }: ModelInput,
  from: Point,
  to: Point,
  width: number,
): Patch {
  "worklet";
  const n = Math.sqrt(input.length);
  const spacing = width / (ACROSS - 1);
  const scale = spacing / Math.max(1, distance(from, to));
  const cellAt = (along: number, across: number) => {
    const { x, y } = toCrop(crop, {
      x: from.x + (to.x - from.x) * along - (to.y - from.y) * scale * across,
      y: from.y + (to.y - from.y) * along + (to.x - from.x) * scale * across,
    });
    const clamp = (fraction: number) =>
      Math.min(n - 1, Math.max(0, Math.floor(fraction * n)));
    return clamp(y) * n + clamp(x);
  };
  const greenAt = (cell: number) => (input[cell] >> 8) & 0xff;
  const samples = [];
  const core = [];
  let contrast = 0;
  for (let i = 0; i < ALONG * ACROSS; i++) {
    const along = Math.floor(i / ACROSS) / (ALONG - 1);
    const across = (i % ACROSS) - (ACROSS - 1) / 2;
    const cell = cellAt(along, across);
    const at = toFrame(
      crop,
      ((cell % n) + 0.5) / n,
      (Math.floor(cell / n) + 0.5) / n,
    );
    if (!isInside(size, at)) continue;
    samples.push(at.x, at.y, greenAt(cell));
    if (Math.abs(across) > 1) continue;
    core.push(at.x, at.y, greenAt(cell));
    // What lies beside the limb is the best guess at what lies behind it.
    contrast += Math.min(
      Math.abs(greenAt(cell) - greenAt(cellAt(along, across - ACROSS))),
      Math.abs(greenAt(cell) - greenAt(cellAt(along, across + ACROSS))),
    );
  }
  return { samples, core, spacing, contrast };
}

/** The summed difference at that shift; stops early once it passes `limit`. */
function mismatch(
  frame: Pixels,
  samples: readonly number[],
  dx: number,
  dy: number,
  limit: number,
) {
  "worklet";
  const { words, stride, width, height } = frame;
  const end = samples.length;
  let sum = 0;
  for (let i = 0; i < end && sum < limit; i += 3) {
    const x = samples[i] + dx - 0.5;
    const y = samples[i + 1] + dy - 0.5;
    if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) {
      sum += 32;
    } else {
      // The same two pixels that `sampleCrop` would take.
      const at = (y | 0) * stride + (x | 0);
      const green =
        ((words[at] & 0xfe00) + (words[at + stride + 1] & 0xfe00)) >> 9;
      const step = green - samples[i + 2];
      sum += step < 0 ? -step : step;
    }
  }
  return sum;
}

/** How far the patch has moved, or null if it is gone. The first search is the widest. */
export function findPatch(
  frame: Pixels,
  { samples, core, spacing, contrast }: Patch,
  last: Point | null,
): Point | null {
  "worklet";
  let x = last ? last.x : 0;
  let y = last ? last.y : 0;
  let least = mismatch(frame, samples, x, y, Infinity);
  for (
    let radius = last ? 2 : 5, step = spacing;
    step > spacing / 5;
    radius = 1, step /= 2
  ) {
    const aroundX = x;
    const aroundY = y;
    for (let v = -radius; v <= radius; v++) {
      for (let u = -radius; u <= radius; u++) {
        // A clear gain is needed, or noise would slide the patch along its limb.
        const limit = least * 0.95;
        const sum = mismatch(
          frame,
          samples,
          aroundX + u * step,
          aroundY + v * step,
          limit,
        );
        if (sum >= limit) continue;
        least = sum;
        x = aroundX + u * step;
        y = aroundY + v * step;
      }
    }
  }
  return mismatch(frame, core, x, y, Infinity) < MAX_MISMATCH * contrast
    ? { x, y }
    : null;
}
