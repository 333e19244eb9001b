// Tells side, front and back extensions apart, and keeps quiet when in doubt.
import { turnDeg } from "@/core/geometry/angles";
import { distance, midpoint, type Point } from "@/core/geometry/point";
import { type BlazePoseOutputs, LANDMARK } from "./blazepose";
import { hipsOf, type Legs, spreadDeg } from "./body";
import type { Mode } from "./live-sample";

const MIN_SPREAD_DEG = 35;
const MAX_STANDING_TILT_DEG = 15;

// In torso lengths.
const MIN_FACING_SHOULDERS = 0.45;
const MAX_PROFILE_SHOULDERS = 0.42;
const MIN_PROFILE_NOSE = 0.02;
const MIN_LEG_ASIDE = 0.4;

/** How far the nose may lie from midway between the ears, in their distance. */
const MAX_FACING_NOSE = 0.33;

/** Which leg is raised, if she stands upright on the other. */
function workingSide(legs: Legs): number | null {
  "worklet";
  const hips = hipsOf(legs);
  const working = legs[0].ankle.y < legs[1].ankle.y ? 0 : 1;
  const tilt = turnDeg(
    hips,
    { x: hips.x, y: hips.y + 1 },
    legs[1 - working].ankle,
  );
  return Math.abs(tilt) <= MAX_STANDING_TILT_DEG &&
    spreadDeg(legs) >= MIN_SPREAD_DEG
    ? working
    : null;
}

/** `legs` are those decoded from `outputs`, whose landmarks are in the crop's pixels. */
export function directionOf(
  outputs: BlazePoseOutputs,
  legs: Legs,
): Mode | null {
  "worklet";
  const working = workingSide(legs);
  if (working === null) return null;
  const at = (index: number) => ({
    x: outputs[0][index * 5],
    y: outputs[0][index * 5 + 1],
  });
  const middleOf = (pair: number) => midpoint(at(pair), at(pair + 1));
  const widthOf = (pair: number) => distance(at(pair), at(pair + 1));
  const nose = at(LANDMARK.nose);
  const hips = middleOf(LANDMARK.hip);
  const neck = middleOf(LANDMARK.shoulder);
  const torso = distance(hips, neck);
  const shoulders = widthOf(LANDMARK.shoulder) / torso;

  if (shoulders > MIN_FACING_SHOULDERS) {
    // An arabesque can open the shoulders to the camera, but not the face too.
    const offCentre =
      (distance(nose, at(LANDMARK.ear)) ** 2 -
        distance(nose, at(LANDMARK.ear + 1)) ** 2) /
      (2 * widthOf(LANDMARK.ear) ** 2);
    return Math.abs(offCentre) < MAX_FACING_NOSE ? "side" : null;
  }

  /** How far `to` lies to the right of `from`, with her torso held upright. */
  const aside = (from: Point, to: Point) =>
    ((to.x - from.x) * (hips.y - neck.y) +
      (to.y - from.y) * (neck.x - hips.x)) /
    torso ** 2;
  const depthOf = (pair: number) =>
    outputs[0][pair * 5 + 2] - outputs[0][pair * 5 + 7];
  // She faces right when her left side is the far one. Her face must say the same.
  const facing = Math.sign(depthOf(LANDMARK.shoulder) + depthOf(LANDMARK.hip));
  const noseAhead = facing * aside(middleOf(LANDMARK.ear), nose);
  const legAhead = facing * aside(hips, at(LANDMARK.ankle + working));
  if (
    shoulders > MAX_PROFILE_SHOULDERS ||
    noseAhead < MIN_PROFILE_NOSE ||
    Math.abs(legAhead) < MIN_LEG_ASIDE
  )
    return null;
  return legAhead > 0 ? "front" : "back";
}
