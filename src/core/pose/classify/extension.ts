// Decides from joint geometry whether a pose may set a best. An extension or a
// split may; a plié, a lunge, a retiré, sitting, standing and walking may not.
import { turnDeg } from "@/core/geometry/angles";
import {
  distance,
  midpoint,
  type Point,
  type Size,
} from "@/core/geometry/point";
import { isInside } from "@/core/pose/crop";
import type { Leg } from "@/core/pose/live-sample";

/** Straight legs this far apart are a split. */
const SPLIT_DEG = 60;
/** Legs this far apart are a split even with bent knees. */
const WIDE_SPLIT_DEG = 120;
/** A 30° dégagé, less the models' error. */
const MIN_LIFT_DEG = 24;
/** Below this, a lift with either knee bent is a step or a cou-de-pied. */
const MIN_BENT_LIFT_DEG = 45;

// The knee's inner angle. The models read a straight knee as 160° to 180°.
const STRAIGHT_KNEE_DEG = 155;
const FOLDED_KNEE_DEG = 75;

// From hip to ankle, in leg lengths.
const STRAIGHT_REACH = 0.85;
const FONDU_REACH = 0.75;
const FOLDED_REACH = 0.45;
const MIN_REACH = 0.25;

/** In torso lengths. Shorter legs point at the camera, as when she sits on a chair. */
const MIN_SPLIT_LEG = 1.15;

// On one leg she balances over that foot, while on two her hips are between
// them and each leg slants by half the spread.
const MAX_SLANT_PER_SPREAD = 0.2;
const MAX_SLANT_DEG = 25;

// The slope of the line between the ankles. A lift beside a straight leg gives
// half the spread. Over a bent knee, only this tells a fondu from a lunge.
const MIN_SLOPE_PER_SPREAD = 0.14;
const MIN_FONDU_SLOPE_PER_SPREAD = 0.25;

const MAX_PHONE_TILT_DEG = 12;
const SYMMETRY_TOLERANCE_DEG = 4;

const MIN_LYING_SLOPE_DEG = 30;
/** From the vertical. */
const MIN_LYING_TORSO_DEG = 55;

interface LegShape {
  readonly ankle: Point;
  readonly kneeDeg: number;
  /** From hip to ankle, as a fraction of the longer leg's length. */
  readonly reach: number;
}

interface PoseShape {
  readonly hips: Point;
  readonly neck: Point;
  readonly legLength: number;
  /** By the height of the ankle in the picture. */
  readonly lower: LegShape;
  readonly upper: LegShape;
  readonly spreadDeg: number;
  readonly slopeDeg: number;
}

/**
 * A leg that runs out of the picture is taken to be straight. For an ankle that
 * is merely unsure the model's guess stands, or a retiré would pass for a lift.
 */
function ankleOf({ hip, knee, ankle, end }: Leg, size: Size): Point {
  "worklet";
  if (end === "ankle") return ankle;
  const straight = { x: 2 * knee.x - hip.x, y: 2 * knee.y - hip.y };
  return isInside(size, straight) ? ankle : straight;
}

/** From 0 for an upright line to 90 for a level one. */
function offVerticalDeg(a: Point, b: Point): number {
  "worklet";
  return (Math.atan2(Math.abs(a.x - b.x), Math.abs(a.y - b.y)) * 180) / Math.PI;
}

function shapeOf(
  legs: readonly [Leg, Leg],
  neck: Point,
  size: Size,
): PoseShape {
  "worklet";
  const ankles = legs.map((leg) => ankleOf(leg, size));
  const [lengthA, lengthB] = legs.map(
    ({ hip, knee }, side) => distance(hip, knee) + distance(knee, ankles[side]),
  );
  const legLength = Math.max(lengthA, lengthB);
  const [lower, upper] = legs
    .map(({ hip, knee }, side) => ({
      ankle: ankles[side],
      kneeDeg: Math.abs(turnDeg(knee, hip, ankles[side])),
      reach: distance(hip, ankles[side]) / legLength,
    }))
    .sort((a, b) => b.ankle.y - a.ankle.y);
  const hips = midpoint(legs[0].hip, legs[1].hip);
  return {
    hips,
    neck,
    legLength,
    lower,
    upper,
    spreadDeg: Math.abs(turnDeg(hips, lower.ankle, upper.ankle)),
    slopeDeg: 90 - offVerticalDeg(lower.ankle, upper.ankle),
  };
}

function isFolded({ kneeDeg, reach }: LegShape): boolean {
  "worklet";
  return kneeDeg < FOLDED_KNEE_DEG || reach < FOLDED_REACH;
}

/** The reach matters too: MoveNet often puts a lunge's bent knee on the straight line. */
function isStraight({ kneeDeg, reach }: LegShape): boolean {
  "worklet";
  return kneeDeg >= STRAIGHT_KNEE_DEG && reach >= STRAIGHT_REACH;
}

/** How far the line from `top` to `bottom` swings to the right of straight down. */
function swingDeg(top: Point, bottom: Point): number {
  "worklet";
  return turnDeg(top, bottom, { x: top.x, y: top.y + 1 });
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
  const { hips, lower, upper, spreadDeg, slopeDeg } = pose;
  const slantAwayDeg =
    Math.sign(lower.ankle.x - upper.ankle.x) * swingDeg(hips, lower.ankle);
  const minSlope = isStraight(lower)
    ? MIN_SLOPE_PER_SPREAD
    : MIN_FONDU_SLOPE_PER_SPREAD;
  return (
    lower.reach >= FONDU_REACH &&
    Math.abs(slantAwayDeg) <= MAX_SLANT_DEG &&
    slantAwayDeg <= MAX_SLANT_PER_SPREAD * spreadDeg &&
    slopeDeg >= minSlope * spreadDeg &&
    !isTiltedStance(pose)
  );
}

/** The level torso tells this from sitting with one foot nearer the camera. */
function liesWithLegRaised({ hips, neck, slopeDeg }: PoseShape): boolean {
  "worklet";
  return (
    slopeDeg >= MIN_LYING_SLOPE_DEG &&
    offVerticalDeg(hips, neck) >= MIN_LYING_TORSO_DEG
  );
}

function isExtension(pose: PoseShape): boolean {
  "worklet";
  const { lower, upper, spreadDeg } = pose;
  // A foot drawn up behind her, as in a ring, is near the hip and yet high.
  if (spreadDeg >= WIDE_SPLIT_DEG)
    return upper.reach >= MIN_REACH && standsOnOneLeg(pose);
  const minDeg =
    isStraight(lower) && isStraight(upper) ? MIN_LIFT_DEG : MIN_BENT_LIFT_DEG;
  return (
    spreadDeg >= minDeg &&
    !isFolded(upper) &&
    (standsOnOneLeg(pose) || liesWithLegRaised(pose))
  );
}

function isSplit(pose: PoseShape): boolean {
  "worklet";
  const { hips, neck, legLength, lower, upper, spreadDeg } = pose;
  if (spreadDeg >= WIDE_SPLIT_DEG) return !isFolded(lower) && !isFolded(upper);
  return (
    spreadDeg >= SPLIT_DEG &&
    isStraight(lower) &&
    isStraight(upper) &&
    legLength >= MIN_SPLIT_LEG * distance(hips, neck)
  );
}

/** Points are in the upright frame's pixels. `neck` is the shoulders' midpoint. */
export function isExtensionOrSplit(
  legs: readonly [Leg, Leg],
  neck: Point,
  frameSize: Size,
): boolean {
  "worklet";
  if (legs[0].end === "knee" && legs[1].end === "knee") return false;
  const pose = shapeOf(legs, neck, frameSize);
  return isExtension(pose) || isSplit(pose);
}

/** Of a pose that may set a best: both legs are on the floor. */
export function isFloorSplit(
  legs: readonly [Leg, Leg],
  neck: Point,
  frameSize: Size,
): boolean {
  "worklet";
  const pose = shapeOf(legs, neck, frameSize);
  return isSplit(pose) && !isExtension(pose) && !liesWithLegRaised(pose);
}
