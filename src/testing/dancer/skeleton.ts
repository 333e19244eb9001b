// The drawn dancer's joints for a pose, and where they lie in a frame.
import type { Point, Size } from "@/core/geometry/point";
import type { Mode } from "@/core/pose/live-sample";
import {
  armAt,
  type ArmJoints,
  legAt,
  type LegJoints,
  ORIGIN,
  pointAt,
} from "./limbs";
import { type Figure, FIGURES, type Posture, walking } from "./postures";

export interface Stance {
  readonly direction: Mode;
  /** Where she faces; in a side extension, which way her leg goes. */
  readonly facing: "left" | "right";
  /** Where she stands, as a fraction of the frame's width. The middle if unset. */
  readonly across?: number;
  /** A straight-legged extension if unset. */
  readonly figure?: Figure;
}

export interface DancerPose extends Stance {
  /** The spec's angle: between the ankles, seen from the hips' midpoint. */
  readonly angleDeg: number;
  /** Set while she walks: how many metres she is from her mark, towards the lens. */
  readonly walkedM?: number;
}

export interface DancerJoints {
  readonly standing: LegJoints;
  readonly working: LegJoints;
}

/** In body heights from the hips' midpoint, y down, facing right. */
export interface Skeleton extends DancerJoints {
  readonly posture: Posture;
  readonly hipHeight: number;
  readonly neck: Point;
  readonly farArm: ArmJoints;
  readonly nearArm: ArmJoints;
}

const TORSO = 0.3;
const ANKLE_HEIGHT = 0.045;
const MARK_DISTANCE_M = 3;
const STEP_M = 0.5;

export function skeletonOf(pose: DancerPose): Skeleton {
  const { angleDeg, direction, figure = "extension", walkedM } = pose;
  const posture =
    walkedM === undefined
      ? FIGURES[figure](angleDeg, direction)
      : walking(angleDeg, walkedM / STEP_M);
  const { inProfile, leanDeg, pelvisDeg } = posture;
  const neck = pointAt(ORIGIN, leanDeg, TORSO);
  const hip = (side: number) =>
    pointAt(ORIGIN, pelvisDeg, side * (inProfile ? 0.008 : 0.048));
  const shoulder = (side: number) =>
    pointAt(
      pointAt(neck, leanDeg, -0.022),
      leanDeg + 90,
      side * (inProfile ? -0.012 : 0.088),
    );
  const standing = legAt(hip(-1), posture.standing.deg, posture.standing.fold);
  const working = legAt(hip(1), posture.working.deg, posture.working.fold);
  return {
    posture,
    hipHeight:
      posture.hipHeight ??
      Math.max(standing.ankle.y, working.ankle.y) + ANKLE_HEIGHT,
    neck,
    standing,
    working,
    farArm: armAt(shoulder(-1), ...posture.farArm),
    nearArm: armAt(shoulder(1), ...posture.nearArm),
  };
}

/** Her height in pixels at her mark, which lets any extension fit in the frame. */
export function statureIn(size: Size): number {
  return Math.min(size.width * 0.78, size.height * 0.68);
}

/** The height of the frame at which her standing foot meets the floor. */
export function floorLineIn(size: Size): number {
  return size.height / 2 + statureIn(size) * 0.59;
}

/** Where her hips' midpoint lies in the frame, and her height there in pixels. */
export function placementIn(
  size: Size,
  pose: DancerPose,
): { origin: Point; stature: number } {
  const { across = 0.5, walkedM = 0 } = pose;
  // The lens is at hip height, so her hips stay level as she comes nearer.
  const { hipHeight } = skeletonOf(pose);
  const zoom = MARK_DISTANCE_M / (MARK_DISTANCE_M - walkedM);
  return {
    origin: {
      x: size.width * across,
      y: floorLineIn(size) - statureIn(size) * hipHeight,
    },
    stature: statureIn(size) * zoom,
  };
}

/** Her true joints, in the frame's pixels. */
export function jointsIn(size: Size, pose: DancerPose): DancerJoints {
  const { origin, stature } = placementIn(size, pose);
  const flip = pose.facing === "left" ? -1 : 1;
  const place = ({ x, y }: Point) => ({
    x: origin.x + x * stature * flip,
    y: origin.y + y * stature,
  });
  const placeLeg = ({ hip, knee, ankle }: LegJoints) => ({
    hip: place(hip),
    knee: place(knee),
    ankle: place(ankle),
  });
  const { standing, working } = skeletonOf(pose);
  return { standing: placeLeg(standing), working: placeLeg(working) };
}
