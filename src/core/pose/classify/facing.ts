// Which way she faces, from BlazePose's 3D landmarks.
import { distance, midpoint, type Point } from "@/core/geometry/point";
import { type Crop, toFrame } from "@/core/pose/crop";
import {
  type BlazePoseOutputs,
  LANDMARK,
  rawLandmark,
} from "@/core/pose/models/blazepose";

/** Signs are positive to the right of her torso, as if it were upright. Lengths are in legs. */
export interface Facing {
  /** Of hips and shoulders: 0 square to the camera, ±90 in profile. */
  readonly yawDeg: number;
  readonly shoulderWidth: number;
  /** From between the ears to the nose. Null when the head may be out of view. */
  readonly noseOffset: number | null;
}

/** BlazePose exaggerates depth about threefold. */
const DEPTH_SCALE = 1 / 3;
/** The model squeezes a head that is cut off into the top of the picture. */
const MIN_HEADROOM = 0.25;

/** `outputs` are the model's for `crop`, which may be turned and mirrored. */
export function readFacing(outputs: BlazePoseOutputs, crop: Crop): Facing {
  "worklet";
  const pointAt = (index: number) => {
    const raw = rawLandmark(outputs, index);
    const { x, y } = toFrame(crop, raw.x, raw.y);
    return { x, y, z: raw.z * crop.side * DEPTH_SCALE };
  };
  // In a mirror image the model takes her left for her right.
  const pairAt = (left: number) => ({
    left: pointAt(crop.mirrored ? left + 1 : left),
    right: pointAt(crop.mirrored ? left : left + 1),
    middle: midpoint(pointAt(left), pointAt(left + 1)),
  });
  const nose = pointAt(LANDMARK.nose);
  const shoulders = pairAt(LANDMARK.shoulder);
  const hips = pairAt(LANDMARK.hip);
  const ankles = pairAt(LANDMARK.ankle);
  const legLength = Math.max(
    distance(hips.left, ankles.left),
    distance(hips.right, ankles.right),
  );
  const acrossTorso = (from: Point, to: Point) =>
    ((to.x - from.x) * (hips.middle.y - shoulders.middle.y) +
      (to.y - from.y) * (shoulders.middle.x - hips.middle.x)) /
    distance(hips.middle, shoulders.middle);
  // She faces right when her left side is the far one.
  const yawOf = ({ left, right }: typeof hips) =>
    (Math.atan2(left.z - right.z, Math.abs(acrossTorso(left, right))) * 180) /
    Math.PI;
  return {
    yawDeg: (yawOf(shoulders) + yawOf(hips)) / 2,
    shoulderWidth: distance(shoulders.left, shoulders.right) / legLength,
    noseOffset:
      nose.y < MIN_HEADROOM * legLength
        ? null
        : acrossTorso(pairAt(LANDMARK.ear).middle, nose) / legLength,
  };
}
