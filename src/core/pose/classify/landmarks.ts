// Reads BlazePose's landmark tensor as named points in the camera frame.
import type { Point } from "@/core/geometry/point";
import { type Crop, toFrame } from "@/core/pose/crop";
import {
  type BlazePoseOutputs,
  LANDMARK,
  rawLandmark,
} from "@/core/pose/models/blazepose";

/** `z` is depth in the same pixels as `x` and `y`, growing away from the camera. */
export interface Point3 extends Point {
  readonly z: number;
}

/** The subject's own left, then her right. */
export type Pair = readonly [left: Point3, right: Point3];

export interface Landmarks {
  readonly nose: Point3;
  readonly ears: Pair;
  readonly shoulders: Pair;
  readonly hips: Pair;
  readonly knees: Pair;
  readonly ankles: Pair;
  readonly heels: Pair;
  readonly toes: Pair;
}

/** `outputs` are the model's for `crop`, which may be turned and mirrored. */
export function readLandmarks(
  outputs: BlazePoseOutputs,
  crop: Crop,
): Landmarks {
  "worklet";
  const pointAt = (index: number) => {
    const raw = rawLandmark(outputs, index);
    const { x, y } = toFrame(crop, raw.x, raw.y);
    return { x, y, z: raw.z * crop.side };
  };
  // In a mirror image the model takes her left for her right.
  const pairAt = (left: number): Pair =>
    crop.mirrored
      ? [pointAt(left + 1), pointAt(left)]
      : [pointAt(left), pointAt(left + 1)];
  return {
    nose: pointAt(LANDMARK.nose),
    ears: pairAt(LANDMARK.ear),
    shoulders: pairAt(LANDMARK.shoulder),
    hips: pairAt(LANDMARK.hip),
    knees: pairAt(LANDMARK.knee),
    ankles: pairAt(LANDMARK.ankle),
    heels: pairAt(LANDMARK.heel),
    toes: pairAt(LANDMARK.toe),
  };
}
