import { hipCenter, legLength } from "@/core/overlay/body-extent";
import type { CountedFrame } from "@/core/overlay/presence";

function median(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[values.length >> 1];
}

/** Her median hip position and leg length. */
export function placeIn(frames: readonly CountedFrame[]) {
  const hips = frames.map(({ legs }) => hipCenter(legs));
  return {
    x: median(hips.map(({ x }) => x)),
    y: median(hips.map(({ y }) => y)),
    size: median(frames.map(({ legs }) => legLength(legs))),
  };
}
