import type { Point, Size } from "@/core/geometry/point";
import type { Mode } from "@/core/pose/live-sample";

export interface Stance {
  readonly direction: Mode;
  /** Where she faces; in a side extension, which way her leg goes. */
  readonly facing: "left" | "right";
  /** Where she stands, as a share of the frame's width. The middle if unset. */
  readonly across?: number;
}

export interface DancerPose extends Stance {
  /** The spec's angle: between the ankles, seen from the hips' midpoint. */
  readonly angleDeg: number;
}

export interface LegJoints {
  readonly hip: Point;
  readonly knee: Point;
  readonly ankle: Point;
}

export interface DancerJoints {
  readonly standing: LegJoints;
  readonly working: LegJoints;
}

export interface ArmJoints {
  readonly shoulder: Point;
  readonly elbow: Point;
  readonly wrist: Point;
}

/** In body heights from the hips' midpoint, y down, facing right. */
export interface Skeleton extends DancerJoints {
  readonly inProfile: boolean;
  readonly neck: Point;
  /** Degrees clockwise from upright. */
  readonly leanDeg: number;
  readonly headTiltDeg: number;
  readonly farArm: ArmJoints;
  readonly nearArm: ArmJoints;
}

export const HIP_HEIGHT = 0.535;
const LEG = 0.49;
const TORSO = 0.3;
const ORIGIN = { x: 0, y: 0 };

/** The point `length` away, `deg` clockwise from straight up. */
export function reach(from: Point, deg: number, length: number): Point {
  const turn = (deg * Math.PI) / 180;
  return {
    x: from.x + Math.sin(turn) * length,
    y: from.y - Math.cos(turn) * length,
  };
}

/** A straight leg from `hip` whose ankle lies at `deg` from the origin. */
function legAt(hip: Point, deg: number): LegJoints {
  const ray = reach(ORIGIN, deg, 1);
  const along = ray.x * hip.x + ray.y * hip.y;
  const aside = ray.x * hip.y - ray.y * hip.x;
  const ankle = reach(ORIGIN, deg, along + Math.sqrt(LEG ** 2 - aside ** 2));
  const knee = {
    x: hip.x + (ankle.x - hip.x) * 0.51,
    y: hip.y + (ankle.y - hip.y) * 0.51,
  };
  return { hip, knee, ankle };
}

function armAt(shoulder: Point, upperDeg: number, foreDeg: number): ArmJoints {
  const elbow = reach(shoulder, upperDeg, 0.16);
  return { shoulder, elbow, wrist: reach(elbow, foreDeg, 0.14) };
}

const LEAN_AT_180: Record<Mode, number> = { side: -42, front: -36, back: 100 };

export function skeletonOf({ angleDeg, direction }: DancerPose): Skeleton {
  const lift = angleDeg / 180;
  const leanDeg =
    LEAN_AT_180[direction] * lift ** (direction === "back" ? 1.6 : 2.4);
  const inProfile = direction !== "side";
  const outward = direction === "back" ? -1 : 1;
  const pelvisDeg = 90 + (inProfile ? 0 : -40 * lift ** 2);
  const halfHips = inProfile ? 0.008 * outward : 0.048;
  const standingDeg = 180 + (inProfile ? 0 : 3);
  const neck = reach(ORIGIN, leanDeg, TORSO);
  const shoulder = (side: number) =>
    reach(
      reach(neck, leanDeg, -0.022),
      leanDeg + 90,
      side * (inProfile ? 0.012 : 0.088),
    );
  const arms: Record<Mode, readonly [ArmJoints, ArmJoints]> = {
    side: [
      armAt(shoulder(-1), leanDeg / 2 - 106, leanDeg / 2 - 96),
      armAt(shoulder(1), leanDeg * 1.2 + 28, leanDeg * 1.2 - 32),
    ],
    front: [
      armAt(shoulder(1), leanDeg + 24, leanDeg - 16),
      armAt(shoulder(-1), leanDeg / 2 - 116, leanDeg / 2 - 102),
    ],
    back: [
      armAt(shoulder(1), 72 + leanDeg / 2, 66 + leanDeg / 2),
      armAt(shoulder(-1), 122 + leanDeg / 3, 108 + leanDeg / 3),
    ],
  };
  return {
    inProfile,
    neck,
    leanDeg,
    headTiltDeg: leanDeg * 0.55,
    standing: legAt(reach(ORIGIN, pelvisDeg, -halfHips), standingDeg),
    working: legAt(
      reach(ORIGIN, pelvisDeg, halfHips),
      standingDeg - outward * angleDeg,
    ),
    farArm: arms[direction][0],
    nearArm: arms[direction][1],
  };
}

/** Her height in pixels, which lets any extension fit in the frame. */
export function statureIn(size: Size): number {
  return Math.min(size.width * 0.78, size.height * 0.68);
}

/** The height of the frame at which her standing foot meets the floor. */
export function floorLineIn(size: Size): number {
  return size.height / 2 + statureIn(size) * 0.59;
}

/** Where her hips' midpoint lies in the frame. */
export function originIn(size: Size, { across = 0.5 }: Stance): Point {
  return {
    x: size.width * across,
    y: floorLineIn(size) - statureIn(size) * HIP_HEIGHT,
  };
}

/** Her true joints, in the frame's pixels. */
export function jointsIn(size: Size, pose: DancerPose): DancerJoints {
  const origin = originIn(size, pose);
  const stature = statureIn(size);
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
