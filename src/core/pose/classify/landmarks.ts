// Reads BlazePose's landmark tensor as named points in the camera frame.
import type { Point } from "@/core/geometry/point";
import { type Crop, toFrame } from "@/core/pose/crop";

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

const INPUT_SIDE = 256;
const VALUES_PER_LANDMARK = 5;

/** `tensor` is the model's first output for `crop`, which may be turned and mirrored. */
export function readLandmarks(
  tensor: ArrayLike<number>,
  crop: Crop,
): Landmarks {
  "worklet";
  const pointAt = (index: number) => {
    const at = index * VALUES_PER_LANDMARK;
    const { x, y } = toFrame(
      crop,
      tensor[at] / INPUT_SIDE,
      tensor[at + 1] / INPUT_SIDE,
    );
    return { x, y, z: (tensor[at + 2] / INPUT_SIDE) * crop.side };
  };
  // In a mirror image the model takes her left for her right.
  const pairAt = (left: number): Pair =>
    crop.mirrored
      ? [pointAt(left + 1), pointAt(left)]
      : [pointAt(left), pointAt(left + 1)];
  return {
    nose: pointAt(0),
    ears: pairAt(7),
    shoulders: pairAt(11),
    hips: pairAt(23),
    knees: pairAt(25),
    ankles: pairAt(27),
    heels: pairAt(29),
    toes: pairAt(31),
  };
}
