// Tells side, front and back extensions apart from BlazePose's 3D landmarks, by
// how far the body is turned towards the raised leg. It gives null in doubt.
import { turnDeg } from "@/core/geometry/angles";
import { distance, midpoint, type Point } from "@/core/geometry/point";
import type { Mode } from "@/core/pose/live-sample";
import type { Landmarks, Pair } from "./landmarks";

const MIN_SPREAD_DEG = 35;
/** In a wide stance, each leg slants by half the spread. */
const MAX_SLANT_PER_SPREAD = 0.25;
const MAX_SLANT_DEG = 30;
/** Beyond this the leg may have passed the vertical, and the torso shows which way it rose. */
const NEAR_VERTICAL_DEG = 150;
/** A leg that overlaps the torso may be before it or behind it. */
const MIN_FROM_TORSO_DEG = 12;

/** BlazePose exaggerates depth about threefold. */
const DEPTH_SCALE = 1 / 3;

// The body's yaw. An arabesque opens the hip and shoulder to the camera, and à la
// seconde is carried a little forward, so all the limits lean towards the front.
const MIN_FRONT_YAW_DEG = 52;
const MAX_SIDE_YAW_DEG = 36;
const MIN_SIDE_YAW_DEG = -30;
const MAX_BACK_YAW_DEG = -45;
/** Enough for back when the face or the knee says so too. */
const MAX_OPEN_BACK_YAW_DEG = -18;

/** Only a back extension leans further from the leg than this. */
const MAX_UPRIGHT_LEAN_DEG = 50;

const CLEAR_KNEE_BEND_DEG = 45;

// In lengths of the standing leg.
const CLEAR_NOSE_OFFSET = 0.055;
/** Looking away from the leg, she may be in an open arabesque. */
const MIN_SIDE_NOSE_OFFSET = -0.045;
const MIN_FACING_SHOULDERS = 0.28;
/** The model squeezes a head that is cut off into the top of the picture. */
const MIN_HEADROOM = 0.25;

/** Signed values are positive towards the raised leg, as in a front extension. */
interface Cues {
  /** Of hips and shoulders: 0 square to the camera, 90 in profile. */
  readonly yawDeg: number;
  readonly leanAwayDeg: number;
  readonly shoulderWidth: number;
  /** From between the ears to the nose. Null when the head may be out of view. */
  readonly noseOffset: number | null;
  /** From the standing heel to its toes. */
  readonly footOffset: number;
  /** Positive when the shin hangs from the raised knee, negative when it rises. */
  readonly kneeBendDeg: number;
}

/** Null unless she stands on one leg with the other clearly raised. */
function measureCues(body: Landmarks): Cues | null {
  "worklet";
  const { nose, ears, shoulders, knees, ankles, heels, toes } = body;
  const hips = midpoint(body.hips[0], body.hips[1]);
  const neck = midpoint(shoulders[0], shoulders[1]);
  const raised = ankles[0].y < ankles[1].y ? 0 : 1;
  const standing = 1 - raised;
  const below = { x: hips.x, y: hips.y + 1 };
  const liftDeg = turnDeg(hips, ankles[raised], ankles[standing]);
  const spreadDeg = Math.abs(liftDeg);
  const slantDeg = Math.abs(turnDeg(hips, below, ankles[standing]));
  if (
    spreadDeg < MIN_SPREAD_DEG ||
    slantDeg > Math.min(MAX_SLANT_DEG, MAX_SLANT_PER_SPREAD * spreadDeg)
  )
    return null;
  const fromTorsoDeg = turnDeg(hips, neck, ankles[raised]);
  if (Math.abs(fromTorsoDeg) < MIN_FROM_TORSO_DEG) return null;

  // 1 when the leg rises on the right of the picture, -1 on the left.
  const side = Math.sign(
    spreadDeg < NEAR_VERTICAL_DEG ? liftDeg : fromTorsoDeg,
  );
  const legLength = distance(body.hips[standing], ankles[standing]);
  // Measured square to the torso, so that a lean or a tilted phone changes nothing.
  const towardsLeg = (from: Point, to: Point) =>
    (side *
      ((to.x - from.x) * (hips.y - neck.y) +
        (to.y - from.y) * (neck.x - hips.x))) /
    distance(hips, neck);
  // She faces right when her left side is the far one.
  const yawOf = ([left, right]: Pair) =>
    (Math.atan2(
      side * (left.z - right.z) * DEPTH_SCALE,
      Math.abs(towardsLeg(left, right)),
    ) *
      180) /
    Math.PI;
  const kneeDeg = turnDeg(knees[raised], ankles[raised], body.hips[raised]);
  return {
    yawDeg: (yawOf(shoulders) + yawOf(body.hips)) / 2,
    leanAwayDeg: side * turnDeg(hips, neck, { x: hips.x, y: hips.y - 1 }),
    shoulderWidth: distance(shoulders[0], shoulders[1]) / legLength,
    noseOffset:
      nose.y < MIN_HEADROOM * legLength
        ? null
        : towardsLeg(midpoint(ears[0], ears[1]), nose) / legLength,
    footOffset: (side * (toes[standing].x - heels[standing].x)) / legLength,
    kneeBendDeg: side * Math.sign(kneeDeg) * (180 - Math.abs(kneeDeg)),
  };
}

/** She is turned somewhat from the leg, and her face or her knee agrees. */
function isOpenBack({ yawDeg, noseOffset, kneeBendDeg }: Cues): boolean {
  "worklet";
  return (
    yawDeg <= MAX_OPEN_BACK_YAW_DEG &&
    ((noseOffset ?? 0) <= -CLEAR_NOSE_OFFSET ||
      kneeBendDeg <= -CLEAR_KNEE_BEND_DEG)
  );
}

function isBack(cues: Cues): boolean {
  "worklet";
  const { yawDeg, noseOffset, footOffset, kneeBendDeg } = cues;
  return (
    (yawDeg <= MAX_BACK_YAW_DEG || isOpenBack(cues)) &&
    (noseOffset ?? 0) < CLEAR_NOSE_OFFSET &&
    footOffset < 0 &&
    kneeBendDeg < CLEAR_KNEE_BEND_DEG
  );
}

function isFront(cues: Cues): boolean {
  "worklet";
  const { yawDeg, leanAwayDeg, noseOffset, footOffset, kneeBendDeg } = cues;
  return (
    yawDeg >= MIN_FRONT_YAW_DEG &&
    leanAwayDeg <= MAX_UPRIGHT_LEAN_DEG &&
    (noseOffset ?? 0) > -CLEAR_NOSE_OFFSET &&
    footOffset > 0 &&
    kneeBendDeg > -CLEAR_KNEE_BEND_DEG
  );
}

/** Needs the head in view: the model draws an unseen upper body square to the camera. */
function isSide(cues: Cues): boolean {
  "worklet";
  const { yawDeg, leanAwayDeg, shoulderWidth, noseOffset, kneeBendDeg } = cues;
  return (
    noseOffset !== null &&
    noseOffset >= MIN_SIDE_NOSE_OFFSET &&
    yawDeg >= MIN_SIDE_YAW_DEG &&
    yawDeg <= MAX_SIDE_YAW_DEG &&
    shoulderWidth >= MIN_FACING_SHOULDERS &&
    leanAwayDeg <= MAX_UPRIGHT_LEAN_DEG &&
    kneeBendDeg > -CLEAR_KNEE_BEND_DEG
  );
}

/** Landmarks are in the upright frame's pixels. Splits and floor work get null. */
export function classifyDirection(body: Landmarks): Mode | null {
  "worklet";
  const cues = measureCues(body);
  if (!cues) return null;
  if (isBack(cues)) return "back";
  if (isFront(cues)) return "front";
  return isSide(cues) ? "side" : null;
}
