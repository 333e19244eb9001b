// Where the dancer is and how large she appears, by medians that ignore outliers.
import { hipCenter, legLength } from "@/core/overlay/body-extent";
import type { CountedFrame } from "@/core/overlay/presence";

function median(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[values.length >> 1];
}

/** `x` and `y` are her hips' midpoint. */
export function medianPosition(frames: readonly CountedFrame[]) {
  const hips = frames.map(({ legs }) => hipCenter(legs));
  return {
    x: median(hips.map(({ x }) => x)),
    y: median(hips.map(({ y }) => y)),
    legLength: median(frames.map(({ legs }) => legLength(legs))),
  };
}
