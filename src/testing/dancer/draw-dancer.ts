import { bearingDeg } from "@/core/geometry/angles";
import type { Point, Size } from "@/core/geometry/point";
import { type Brush, limb, oval, type Section, type Shading } from "./brush";
import { drawHead, SKIN } from "./head";
import {
  type ArmJoints,
  type DancerJoints,
  type DancerPose,
  HIP_HEIGHT,
  jointsIn,
  type LegJoints,
  originIn,
  reach,
  type Skeleton,
  skeletonOf,
  statureIn,
} from "./skeleton";
import { drawStudio } from "./studio";

const TIGHTS: Shading = ["#C99A90", "#F8DDD3", "#D9ABA0"];
const SATIN: Shading = ["#C27F76", "#F3BDB0", "#CF8E83"];
const LEOTARD: Shading = ["#2A0E1E", "#6B2144", "#38122A"];

// prettier-ignore
const SHAPE = {
  leg: [[-0.1, 0.025, 0.025], [0, 0.05, 0.05], [0.2, 0.047, 0.044], [0.44, 0.029, 0.026], [0.51, 0.029, 0.023], [0.57, 0.022, 0.026], [0.68, 0.023, 0.037], [0.9, 0.013, 0.015], [1, 0.015, 0.015], [1.04, 0.012, 0.012]],
  foot: [[-0.15, 0.012, 0.012], [0.1, 0.017, 0.022], [0.45, 0.022, 0.012], [0.95, 0.008, 0.013], [1.02, 0.004, 0.009]],
  shoe: [[0, -0.004, 0.018], [0.12, -0.002, 0.025], [0.5, 0.002, 0.013], [0.62, 0.019, 0.013], [0.98, 0.01, 0.014], [1.05, 0.004, 0.01]],
  upperArm: [[-0.16, 0.012, 0.012], [0.05, 0.027, 0.027], [0.5, 0.02, 0.021], [1, 0.016, 0.016], [1.1, 0.009, 0.009]],
  forearm: [[-0.1, 0.009, 0.009], [0, 0.016, 0.016], [0.3, 0.019, 0.018], [0.95, 0.01, 0.01], [1.08, 0.009, 0.009]],
  hand: [[-0.1, 0.009, 0.009], [0.4, 0.016, 0.015], [0.9, 0.004, 0.009], [1.05, -0.002, 0.006]],
  neck: [[-0.5, 0.04, 0.04], [0.1, 0.021, 0.021], [0.7, 0.02, 0.02], [1, 0.021, 0.021]],
  chest: [[0.55, 0.06, 0.06], [0.78, 0.08, 0.08], [0.95, 0.1, 0.1], [1, 0.05, 0.05], [1.06, 0.02, 0.02]],
  leotard: [[-0.2, 0.012, 0.012], [-0.12, 0.03, 0.03], [0.1, 0.094, 0.094], [0.2, 0.08, 0.08], [0.42, 0.055, 0.055], [0.7, 0.082, 0.082], [0.84, 0.08, 0.08], [0.83, 0.05, 0.05], [0.76, 0.01, 0.01]],
  chestInProfile: [[0.55, 0.04, 0.04], [0.8, 0.052, 0.054], [0.97, 0.038, 0.028], [1.06, 0.02, 0.016]],
  leotardInProfile: [[-0.17, 0.02, 0.02], [-0.05, 0.075, 0.048], [0.15, 0.066, 0.054], [0.4, 0.034, 0.046], [0.6, 0.046, 0.054], [0.72, 0.052, 0.076], [0.84, 0.05, 0.05], [0.84, 0.03, 0.03]],
} satisfies Record<string, Section[]>;

const ORIGIN = { x: 0, y: 0 };
const headingDeg = (from: Point, to: Point) => bearingDeg(from, to) + 90;

/** `footTurnDeg` is 0 for a pointed foot; `flipped` puts the calf on the other side. */
function drawLeg(
  brush: Brush,
  { hip, ankle }: LegJoints,
  footTurnDeg: number,
  flipped: boolean,
) {
  const toe = reach(ankle, headingDeg(hip, ankle) + footTurnDeg, 0.105);
  limb(brush, hip, ankle, SHAPE.leg, TIGHTS, flipped);
  limb(brush, ankle, toe, SHAPE.foot, TIGHTS, flipped);
  limb(brush, ankle, toe, SHAPE.shoe, SATIN, flipped);
}

function drawArm(brush: Brush, { shoulder, elbow, wrist }: ArmJoints) {
  const forearmDeg = headingDeg(elbow, wrist);
  const curveDeg = (forearmDeg - headingDeg(shoulder, elbow)) / 2;
  limb(brush, shoulder, elbow, SHAPE.upperArm, SKIN);
  limb(brush, elbow, wrist, SHAPE.forearm, SKIN);
  limb(
    brush,
    wrist,
    reach(wrist, forearmDeg + curveDeg, 0.085),
    SHAPE.hand,
    SKIN,
  );
}

function drawTorso(brush: Brush, body: Skeleton) {
  const { neck, leanDeg, inProfile } = body;
  const head = reach(neck, (leanDeg + body.headTiltDeg) / 2, 0.088);
  limb(brush, neck, head, SHAPE.neck, SKIN);
  limb(
    brush,
    ORIGIN,
    neck,
    inProfile ? SHAPE.chestInProfile : SHAPE.chest,
    SKIN,
  );
  const leotard = inProfile ? SHAPE.leotardInProfile : SHAPE.leotard;
  limb(brush, ORIGIN, neck, leotard, LEOTARD);
  brush.strokeStyle = LEOTARD[2];
  brush.lineWidth = 0.009;
  for (const side of inProfile ? [0.4] : [-1, 1]) {
    const top = reach(neck, leanDeg + 90, side * 0.05);
    const foot = reach(reach(top, leanDeg, -0.065), leanDeg + 90, side * 0.008);
    brush.beginPath();
    brush.moveTo(top.x, top.y);
    brush.lineTo(foot.x, foot.y);
    brush.stroke();
  }
  drawHead(brush, head, body.headTiltDeg, inProfile);
}

/** Draws her over what is already there, and returns her true joints. */
export function drawDancer(
  brush: Brush,
  size: Size,
  pose: DancerPose,
): DancerJoints {
  const body = skeletonOf(pose);
  const origin = originIn(size, pose);
  const stature = statureIn(size);
  const flatness = Math.max(0, 1 - pose.angleDeg / 24);
  brush.save();
  brush.translate(origin.x, origin.y);
  brush.scale(pose.facing === "left" ? -stature : stature, stature);
  for (const radius of [0.1, 0.16, 0.24]) {
    oval(brush, "rgba(40, 22, 10, 0.13)", [0, HIP_HEIGHT, radius, radius / 8]);
  }
  if (body.inProfile) drawArm(brush, body.farArm);
  drawLeg(brush, body.standing, body.inProfile ? -66 : 63, !body.inProfile);
  drawLeg(brush, body.working, 6 - 72 * flatness, false);
  if (!body.inProfile)
    [body.farArm, body.nearArm].forEach((arm) => drawArm(brush, arm));
  drawTorso(brush, body);
  if (body.inProfile) drawArm(brush, body.nearArm);
  brush.restore();
  return jointsIn(size, pose);
}

/** A whole camera frame: the studio, and the dancer unless `pose` is null. */
export function drawScene(
  brush: Brush,
  size: Size,
  pose: DancerPose | null,
): DancerJoints | null {
  drawStudio(brush, size);
  return pose && drawDancer(brush, size, pose);
}
