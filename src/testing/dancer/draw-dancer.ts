// Paints the drawn dancer, a test subject whose true joints are known, on a 2D canvas.
import { bearingDeg } from "@/core/geometry/angles";
import type { Point, Size } from "@/core/geometry/point";
import {
  type Brush,
  drawLimb,
  fillEllipse,
  type Section,
  type Shading,
} from "./brush";
import { drawHead, SKIN } from "./head";
import {
  type ArmJoints,
  isBent,
  type LegJoints,
  ORIGIN,
  pointAt,
  THIGH,
} from "./limbs";
import {
  type DancerJoints,
  type DancerPose,
  jointsIn,
  placementIn,
  type Skeleton,
  skeletonOf,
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

// The leg's outline cut in two at the knee, with an overlap that rounds the joint.
const THIGH_SHAPE = SHAPE.leg
  .filter(([at]) => at < 0.6)
  .map(([at, left, right]): Section => [at / THIGH, left, right]);
const SHIN_SHAPE = SHAPE.leg
  .filter(([at]) => at > 0.5)
  .map(([at, left, right]): Section => [
    (at - THIGH) / (1 - THIGH),
    left,
    right,
  ]);

const headingDeg = (from: Point, to: Point) => bearingDeg(from, to) + 90;

/** `footTurnDeg` is 0 for a pointed foot; `flipped` puts the calf on the other side. */
function drawLeg(
  brush: Brush,
  leg: LegJoints,
  footTurnDeg: number,
  flipped: boolean,
) {
  const { hip, knee, ankle } = leg;
  const toe = pointAt(ankle, headingDeg(knee, ankle) + footTurnDeg, 0.105);
  if (isBent(leg)) {
    drawLimb(brush, hip, knee, THIGH_SHAPE, TIGHTS, flipped);
    drawLimb(brush, knee, ankle, SHIN_SHAPE, TIGHTS, flipped);
  } else {
    drawLimb(brush, hip, ankle, SHAPE.leg, TIGHTS, flipped);
  }
  drawLimb(brush, ankle, toe, SHAPE.foot, TIGHTS, flipped);
  drawLimb(brush, ankle, toe, SHAPE.shoe, SATIN, flipped);
}

function drawArm(brush: Brush, { shoulder, elbow, wrist }: ArmJoints) {
  const forearmDeg = headingDeg(elbow, wrist);
  const curveDeg = (forearmDeg - headingDeg(shoulder, elbow)) / 2;
  drawLimb(brush, shoulder, elbow, SHAPE.upperArm, SKIN);
  drawLimb(brush, elbow, wrist, SHAPE.forearm, SKIN);
  drawLimb(
    brush,
    wrist,
    pointAt(wrist, forearmDeg + curveDeg, 0.085),
    SHAPE.hand,
    SKIN,
  );
}

function drawTorso(brush: Brush, { neck, posture }: Skeleton) {
  const { leanDeg, headTiltDeg, inProfile } = posture;
  const head = pointAt(neck, (leanDeg + headTiltDeg) / 2, 0.088);
  drawLimb(brush, neck, head, SHAPE.neck, SKIN);
  drawLimb(
    brush,
    ORIGIN,
    neck,
    inProfile ? SHAPE.chestInProfile : SHAPE.chest,
    SKIN,
  );
  const leotard = inProfile ? SHAPE.leotardInProfile : SHAPE.leotard;
  drawLimb(brush, ORIGIN, neck, leotard, LEOTARD);
  brush.strokeStyle = LEOTARD[2];
  brush.lineWidth = 0.009;
  for (const side of inProfile ? [0.4] : [-1, 1]) {
    const top = pointAt(neck, leanDeg + 90, side * 0.05);
    const foot = pointAt(
      pointAt(top, leanDeg, -0.065),
      leanDeg + 90,
      side * 0.008,
    );
    brush.beginPath();
    brush.moveTo(top.x, top.y);
    brush.lineTo(foot.x, foot.y);
    brush.stroke();
  }
  drawHead(brush, head, headTiltDeg, inProfile);
}

/** Draws her over what is already there, and returns her true joints. */
export function drawDancer(
  brush: Brush,
  size: Size,
  pose: DancerPose,
): DancerJoints {
  const body = skeletonOf(pose);
  const { inProfile, standing, working } = body.posture;
  const { origin, stature } = placementIn(size, pose);
  brush.save();
  brush.translate(origin.x, origin.y);
  brush.scale(pose.facing === "left" ? -stature : stature, stature);
  for (const radius of [0.1, 0.16, 0.24]) {
    fillEllipse(brush, "rgba(40, 22, 10, 0.13)", [
      0,
      body.hipHeight,
      radius,
      radius / 8,
    ]);
  }
  if (inProfile) drawArm(brush, body.farArm);
  drawLeg(brush, body.standing, standing.footDeg, !inProfile);
  drawLeg(brush, body.working, working.footDeg, false);
  if (!inProfile)
    [body.farArm, body.nearArm].forEach((arm) => drawArm(brush, arm));
  drawTorso(brush, body);
  if (inProfile) drawArm(brush, body.nearArm);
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
