// Names a pose's direction by how far her hips and shoulders are turned towards
// the raised leg. It gives null in doubt.
import { turnDeg } from "@/core/geometry/angles";
import type { Mode } from "@/core/pose/live-sample";
import type { Facing } from "./facing";
import { liesWithLegRaised, type PoseShape, swingDeg } from "./pose-shape";

const MIN_SPREAD_DEG = 35;
/** Beyond this the leg may have passed the vertical, and the torso shows which way it rose. */
const NEAR_VERTICAL_DEG = 150;
/** A leg that overlaps the torso may be before it or behind it. */
const MIN_FROM_TORSO_DEG = 12;
/** The angle from the torso down to the standing leg in a deep penché, as a share of the spread. */
const MAX_PENCHE_FOLD = 0.4;
/** Only a back extension leans further from the leg than this. */
const MAX_UPRIGHT_LEAN_DEG = 50;

// An arabesque opens the hip and shoulder to the camera, and à la seconde is
// carried a little forward, so all the limits lean towards the front.
const MIN_FRONT_YAW_DEG = 48;
const MAX_SIDE_YAW_DEG = 36;
const MIN_SIDE_YAW_DEG = -30;
const MAX_BACK_YAW_DEG = -45;
/** Enough for back when the face or the knee says so too. */
const MAX_OPEN_BACK_YAW_DEG = -18;

const CLEAR_KNEE_BEND_DEG = 45;
const CLEAR_NOSE_OFFSET = 0.055;
/** Looking away from the leg over narrower shoulders, she may be in an open arabesque. */
const SQUARE_SHOULDER_WIDTH = 0.33;

export function extensionDirection(
  pose: PoseShape,
  facing: Facing,
): Mode | null {
  "worklet";
  const { hips, neck, lower, upper, spreadDeg } = pose;
  if (spreadDeg < MIN_SPREAD_DEG) return null;
  // Head down, BlazePose takes her back for her front, but only a back leg goes with that.
  if (Math.abs(turnDeg(hips, neck, lower.ankle)) < MAX_PENCHE_FOLD * spreadDeg)
    return "back";

  // Multiplied by `side`, each cue is positive as in a front extension.
  const fromTorsoDeg = turnDeg(hips, neck, upper.ankle);
  const side = Math.sign(
    spreadDeg < NEAR_VERTICAL_DEG
      ? turnDeg(hips, upper.ankle, lower.ankle)
      : fromTorsoDeg,
  );
  const yawDeg = side * facing.yawDeg;
  // These two are clear at ±1.
  const nose = (side * (facing.noseOffset ?? 0)) / CLEAR_NOSE_OFFSET;
  const knee = (side * upper.bendDeg) / CLEAR_KNEE_BEND_DEG;
  const isUpright =
    liesWithLegRaised(pose) ||
    side * swingDeg(neck, hips) <= MAX_UPRIGHT_LEAN_DEG;

  if (Math.abs(fromTorsoDeg) >= MIN_FROM_TORSO_DEG) {
    const hintsBack = Math.min(nose, knee) <= -1;
    const hintsFront = Math.max(nose, knee) >= 1;
    const backYawDeg = hintsBack ? MAX_OPEN_BACK_YAW_DEG : MAX_BACK_YAW_DEG;
    if (yawDeg <= backYawDeg && !hintsFront) return "back";
    if (yawDeg >= MIN_FRONT_YAW_DEG && !hintsBack && isUpright) return "front";
  }
  // The model draws an upper body that is out of view square to the camera.
  const isSquare =
    facing.noseOffset !== null &&
    yawDeg >= MIN_SIDE_YAW_DEG &&
    yawDeg <= MAX_SIDE_YAW_DEG &&
    (nose > -1 || facing.shoulderWidth >= SQUARE_SHOULDER_WIDTH);
  return isSquare && isUpright && knee > -1 ? "side" : null;
}

/** She shows a straddle from the front, and a front split in profile. */
export function splitDirection({ yawDeg }: Facing): Mode | null {
  "worklet";
  if (Math.abs(yawDeg) >= MIN_FRONT_YAW_DEG) return "front";
  return Math.abs(yawDeg) <= -MIN_SIDE_YAW_DEG ? "side" : null;
}

/** The direction that at least half of them name, and none contradicts. */
export function agreedDirection(names: readonly (Mode | null)[]): Mode | null {
  "worklet";
  const named = names.filter((name) => name !== null);
  const isClear =
    2 * named.length >= names.length &&
    named.every((name) => name === named[0]);
  return isClear ? (named[0] ?? null) : null;
}
