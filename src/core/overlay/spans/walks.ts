// Finds when the dancer walks: across the picture with a stride's swing of the
// legs, or to and from the phone, which changes her apparent size.
import { hipCenter, legLength } from "@/core/overlay/body-extent";
import type { Appearance, CountedFrame } from "@/core/overlay/presence";
import type { Span } from "@/core/overlay/track";

/** About one step. She is compared from each such stretch to the next. */
const STEP_SEC = 0.6;
/** In leg lengths a step. A slow walk travels 0.7, and at 3 m it grows her by 0.1. */
const WALK = { travel: 0.3, growth: 0.06 };
/** A bend makes her legs read shorter, but only a walk makes them this much longer. */
const NEARER = 1.15;
/** A stride opens the legs by 30° to 60°, and a bourrée or a chaîné by less. */
const STRIDE_DEG = 25;

const median = (values: number[]) =>
  values.sort((a, b) => a - b)[values.length >> 1];

/** Her hips' midpoint and her size, by medians that ignore outliers. */
export function medianPosition(frames: readonly CountedFrame[]) {
  const hips = frames.map(({ legs }) => hipCenter(legs));
  return {
    x: median(hips.map(({ x }) => x)),
    y: median(hips.map(({ y }) => y)),
    legLength: median(frames.map(({ legs }) => legLength(legs))),
  };
}

function stepsOf({ frames }: Appearance) {
  const steps: CountedFrame[][] = [];
  for (const frame of frames) {
    const step = steps.at(-1);
    if (step && frame.atSec - step[0].atSec < STEP_SEC) step.push(frame);
    else steps.push([frame]);
  }
  return steps.map((step) => ({
    ...medianPosition(step),
    atSec: step[step.length >> 1].atSec,
    strides: step.some(({ angleDeg }) => angleDeg >= STRIDE_DEG),
  }));
}

/** The steps that she walks, in time order. */
export function walksIn(appearance: Appearance): Span[] {
  const steps = stepsOf(appearance);
  const nearSize = NEARER * median(steps.map((step) => step.legLength));
  return steps.slice(1).flatMap((to, index) => {
    const from = steps[index];
    const travel = Math.abs(to.x - from.x) / from.legLength;
    const growth = Math.abs(Math.log(to.legLength / from.legLength));
    const crosses = travel > WALK.travel && (from.strides || to.strides);
    const isNear = Math.max(from.legLength, to.legLength) > nearSize;
    if (!crosses && !(isNear && growth > WALK.growth)) return [];
    return {
      start: index === 0 ? appearance.start : from.atSec,
      end: to === steps.at(-1) ? appearance.end : to.atSec,
    };
  });
}
