// Decodes BlazePose heavy, the slow model that verifies MoveNet, and refines each
// landmark on its heatmap.
import { bearingDeg } from "@/core/geometry/angles";
import { distance, midpoint, type Point } from "@/core/geometry/point";
import {
  type Body,
  buildLegs,
  hipsOf,
  keypoint,
  reachOf,
} from "@/core/pose/body";
import { type Crop, toFrame } from "@/core/pose/crop";
import type { Keypoint } from "@/core/pose/pose-frame";

export const BLAZEPOSE_SIDE = 256;

/** Landmarks (x, y, z and two logits each), presence, and heatmap logits. */
export type BlazePoseOutputs = readonly Float32Array[];

/** Of a pair, the left landmark is listed, and the right one follows it. */
export const LANDMARK = {
  nose: 0,
  ear: 7,
  shoulder: 11,
  hip: 23,
  knee: 25,
  ankle: 27,
};
const BODY_CENTRE = 33;
const BODY_TOP = 34;
const LANDMARKS = 39;
const GRID = 64;
const WINDOW = 3;

/** A landmark as the model gives it, in fractions of the crop's side. */
export function rawLandmark(
  outputs: BlazePoseOutputs,
  index: number,
): Point & { readonly z: number } {
  "worklet";
  const valueAt = (i: number) => outputs[0][index * 5 + i] / BLAZEPOSE_SIDE;
  return { x: valueAt(0), y: valueAt(1), z: valueAt(2) };
}

/**
 * The landmark, moved to the middle of the heat around it. That heat tells a
 * found joint from a guessed one far better than the model's visibility does.
 */
function refineLandmark(outputs: BlazePoseOutputs, index: number): Keypoint {
  "worklet";
  const { x, y } = rawLandmark(outputs, index);
  const column = Math.floor(x * GRID);
  const row = Math.floor(y * GRID);
  let sum = 0;
  let sumX = 0;
  let sumY = 0;
  let score = 0;
  for (
    let v = Math.max(0, row - WINDOW);
    v <= Math.min(GRID - 1, row + WINDOW);
    v++
  ) {
    for (
      let u = Math.max(0, column - WINDOW);
      u <= Math.min(GRID - 1, column + WINDOW);
      u++
    ) {
      const heat =
        1 / (1 + Math.exp(-outputs[2][(v * GRID + u) * LANDMARKS + index]));
      sum += heat;
      sumX += heat * u;
      sumY += heat * v;
      score = Math.max(score, heat);
    }
  }
  return score < 0.1
    ? { x, y, score }
    : { x: sumX / sum / GRID, y: sumY / sum / GRID, score };
}

export function decodeBlazePose(outputs: BlazePoseOutputs, crop: Crop): Body {
  "worklet";
  // Its presence runs low for a tutu, and near 0 where there is nobody.
  const presence = Math.min(1, 2 * outputs[1][0]);
  const pointAt = (index: number) => {
    const { x, y, score } = refineLandmark(outputs, index);
    return keypoint(toFrame(crop, x, y), score);
  };
  return {
    legs: buildLegs((side, joint) => {
      const point = pointAt(LANDMARK[joint] + side);
      // A skirt hides the hips, yet the model still places them well.
      return keypoint(
        point,
        joint === "hip" ? presence : Math.min(presence, point.score),
      );
    }),
    neck: keypoint(
      midpoint(pointAt(LANDMARK.shoulder), pointAt(LANDMARK.shoulder + 1)),
      presence,
    ),
  };
}

function cropTowards(centre: Point, top: Point, side: number): Crop {
  "worklet";
  const turn = ((bearingDeg(centre, top) + 90) * Math.PI) / 180;
  return { x: centre.x, y: centre.y, side, turn, mirrored: false };
}

/** The model wants the hips in the middle and the torso upright. */
export function uprightCrop(body: Body): Crop {
  "worklet";
  return cropTowards(hipsOf(body.legs), body.neck, 2.6 * reachOf(body));
}

/** The crop that the model itself asks for next. */
export function suggestedCrop(outputs: BlazePoseOutputs, crop: Crop): Crop {
  "worklet";
  const [centre, top] = [BODY_CENTRE, BODY_TOP].map((index) => {
    const { x, y } = rawLandmark(outputs, index);
    return toFrame(crop, x, y);
  });
  return cropTowards(centre, top, 2.5 * distance(centre, top));
}
