// MoveNet's crops: those that search for a dancer, and the one that tracks her.
import { distance, type Size } from "@/core/geometry/point";
import {
  type Body,
  meanJointScore,
  hipsOf,
  reachOf,
  torsoOf,
} from "@/core/pose/body";
import type { Crop } from "@/core/pose/crop";

/** Room for a straight leg in any direction, so a rising leg never leaves the crop. */
const CROP_PER_REACH = 2.5;

export const SEARCH_CROPS = 4;

export function wholeFrame({ width, height }: Size): Crop {
  "worklet";
  const side = Math.max(width, height);
  return { x: width / 2, y: height / 2, side, turn: 0, mirrored: false };
}

/** The middle, the whole frame, then each end. */
export function searchCrop(size: Size, attempt: number): Crop {
  "worklet";
  const whole = wholeFrame(size);
  const end = [0, null, 1, -1][attempt % SEARCH_CROPS];
  if (end === null) return whole;
  const side = Math.min(size.width, size.height);
  const x = whole.x + (end * (size.width - side)) / 2;
  const y = whole.y + (end * (size.height - side)) / 2;
  return { ...whole, x, y, side };
}

/** Grows at once and shrinks slowly. It stays put while it fits, as any move adds jitter. */
export function cropAround(body: Body, size: Size, last: Crop | null): Crop {
  "worklet";
  const hips = hipsOf(body.legs);
  const long = Math.max(size.width, size.height);
  const wanted = Math.min(
    1.4 * long,
    Math.max(0.15 * long, CROP_PER_REACH * reachOf(body)),
  );
  const fits =
    last !== null &&
    distance(last, hips) < 0.05 * last.side &&
    wanted < 1.08 * last.side &&
    wanted > 0.85 * last.side;
  if (fits) return last;
  const side = last ? Math.max(wanted, 0.9 * last.side) : wanted;
  return { x: hips.x, y: hips.y, side, turn: 0, mirrored: false };
}

/** Clear and large enough to need no verification. A barre's bracket can be as clear. */
export function isClearlyPerson(body: Body, { width, height }: Size): boolean {
  "worklet";
  return (
    meanJointScore(body) >= 0.7 &&
    reachOf(body) >= 0.08 * Math.max(width, height)
  );
}

/** Cut off above the knees, she gets short legs that the models squeeze into the picture. */
export function areLegsCutOff(body: Body, { height }: Size): boolean {
  "worklet";
  const hips = hipsOf(body.legs);
  const torso = torsoOf(body);
  const lowest = Math.max(hips.y, body.legs[0].knee.y, body.legs[1].knee.y);
  return (
    height - lowest < 0.3 * torso &&
    body.legs.every(({ ankle }) => distance(hips, ankle) < torso)
  );
}
