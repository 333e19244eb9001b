// Decides from joint geometry whether a pose may set a best. An extension or a
// split may; a plié, a lunge, a retiré, sitting, standing and walking may not.
import { turnDeg } from "@/core/geometry/angles";
import { distance } from "@/core/geometry/point";
import { MIN_LIFT_DEG } from "@/core/pose/leg-angle";
import {
  isStraight,
  type LegShape,
  liesWithLegRaised,
  type PoseShape,
  swingDeg,
} from "./pose-shape";

/** Straight legs this far apart are a split. */
const SPLIT_DEG = 60;
/** Thighs this far apart are a split even with bent knees. */
const WIDE_SPLIT_DEG = 120;
/** Below this, a lift with either knee bent is a step or a cou-de-pied. */
const MIN_BENT_LIFT_DEG = 45;
const FOLDED_BEND_DEG = 105;
/** A shin nearer to upright than this stands on its foot, as in a lunge or a plié. */
const MIN_SPLIT_SHIN_DEG = 45;

// From hip to ankle, in leg lengths.
const FONDU_REACH = 0.75;
const FOLDED_REACH = 0.45;

/** In torso lengths. Shorter legs point at the camera, as when she sits on a chair. */
const MIN_SPLIT_LEG = 1.15;

// On one leg she balances over that foot, while on two her hips are between
// them and each leg slants by half the spread.
const MAX_SLANT_PER_SPREAD = 0.2;
const MAX_SLANT_DEG = 25;

// The slope of the line between the ankles. A lift beside a straight leg gives
// half the spread, and feet on the floor none. Over a bent knee, only a clear
// slope tells a fondu from a lunge.
const MIN_SLOPE_PER_SPREAD = 0.14;
const CLEAR_SLOPE_PER_SPREAD = 0.25;

const MAX_PHONE_TILT_DEG = 12;
const SYMMETRY_TOLERANCE_DEG = 4;

function slopePerSpread(
  { lower, upper, spreadDeg }: PoseShape,
  joint: "knee" | "ankle",
): number {
  "worklet";
  return (90 - Math.abs(swingDeg(upper[joint], lower[joint]))) / spreadDeg;
}

/** Standing before a tilted phone: her legs part evenly about her torso's line. */
function isTiltedStance({ hips, neck, lower, upper }: PoseShape): boolean {
  "worklet";
  const bisectorDeg =
    (swingDeg(hips, lower.ankle) + swingDeg(hips, upper.ankle)) / 2;
  return (
    Math.abs(bisectorDeg) <= MAX_PHONE_TILT_DEG &&
    Math.abs(bisectorDeg - swingDeg(neck, hips)) < SYMMETRY_TOLERANCE_DEG
  );
}

function standsOnOneLeg(pose: PoseShape): boolean {
  "worklet";
  const { hips, lower, upper, spreadDeg } = pose;
  const slantAwayDeg =
    Math.sign(lower.ankle.x - upper.ankle.x) * swingDeg(hips, lower.ankle);
  return (
    lower.reach >= FONDU_REACH &&
    Math.abs(slantAwayDeg) <= MAX_SLANT_DEG &&
    slantAwayDeg <= MAX_SLANT_PER_SPREAD * spreadDeg &&
    slopePerSpread(pose, "ankle") >=
      (isStraight(lower) ? MIN_SLOPE_PER_SPREAD : CLEAR_SLOPE_PER_SPREAD) &&
    !isTiltedStance(pose)
  );
}

/** The upper leg is stretched out, or else high, as in a ring. */
function isLifted({ lower, upper, spreadDeg }: PoseShape): boolean {
  "worklet";
  if (isStraight(lower) && isStraight(upper)) return spreadDeg >= MIN_LIFT_DEG;
  const isFolded =
    Math.abs(upper.bendDeg) > FOLDED_BEND_DEG || upper.reach < FOLDED_REACH;
  return spreadDeg >= (isFolded ? WIDE_SPLIT_DEG : MIN_BENT_LIFT_DEG);
}

/** The shin carries on outwards or is drawn up. It neither stands nor is tucked in. */
function isSplitLeg({ knee, ankle }: LegShape, other: LegShape): boolean {
  "worklet";
  const outwardDeg = Math.sign(knee.x - other.knee.x) * swingDeg(knee, ankle);
  return (
    outwardDeg >= MIN_SPLIT_SHIN_DEG || outwardDeg <= MIN_SPLIT_SHIN_DEG - 180
  );
}

function areLegsSplit(pose: PoseShape): boolean {
  "worklet";
  const { hips, neck, legLength, lower, upper, spreadDeg } = pose;
  if (spreadDeg < SPLIT_DEG) return false;
  if (isStraight(lower) && isStraight(upper))
    return legLength >= MIN_SPLIT_LEG * distance(hips, neck);
  return (
    Math.abs(turnDeg(hips, lower.knee, upper.knee)) >= WIDE_SPLIT_DEG &&
    (isStraight(lower) || isSplitLeg(lower, upper)) &&
    isSplitLeg(upper, lower)
  );
}

/** A split has both legs on the floor, so a standing split is an extension. */
export function kindOfPose(pose: PoseShape): "extension" | "split" | null {
  "worklet";
  if (isLifted(pose) && (standsOnOneLeg(pose) || liesWithLegRaised(pose)))
    return "extension";
  if (!areLegsSplit(pose)) return null;
  // With its back foot drawn up, a split still has both knees down.
  return slopePerSpread(pose, "knee") < CLEAR_SLOPE_PER_SPREAD
    ? "split"
    : "extension";
}
