// Says what a pose is: whether it may set a best, and what it is filed as.
import { turnDeg } from "@/core/geometry/angles";
import type { Size } from "@/core/geometry/point";
import { type Body, keypointsOf } from "@/core/pose/body";
import { readLegs } from "@/core/pose/leg-angle";
import type { Mode } from "@/core/pose/live-sample";
import type { PoseClass } from "@/core/pose/pose-frame";
import {
  agreedDirection,
  extensionDirection,
  splitDirection,
} from "./direction";
import { kindOfPose } from "./extension";
import type { Facing } from "./facing";
import { isStraight, type PoseShape, shapeOf } from "./pose-shape";

/** From the front, legs that are only carried forwards and up make a deep V too. */
const MAX_OVERSPLIT_DEG = { inProfile: 225, otherwise: 200 };
/** A torso that lies along a leg may be found on either side of it. */
const MIN_TORSO_GAP_DEG = 30;

/** Legs open away from the torso, so past the straight line they close on it again. */
function isPastStraight(pose: PoseShape, direction: Mode | null): boolean {
  "worklet";
  const { hips, neck, lower, upper, spreadDeg } = pose;
  const way = Math.sign(turnDeg(hips, lower.ankle, upper.ankle));
  const gaps = [
    way * turnDeg(hips, lower.ankle, neck),
    way * turnDeg(hips, neck, upper.ankle),
  ];
  const { inProfile, otherwise } = MAX_OVERSPLIT_DEG;
  return (
    gaps.every((gapDeg) => gapDeg >= MIN_TORSO_GAP_DEG) &&
    // Leaning towards the camera in a straddle also puts the torso between the legs.
    upper.ankle.y < hips.y &&
    isStraight(lower) &&
    isStraight(upper) &&
    360 - spreadDeg <=
      (direction === "front" || direction === "back" ? inProfile : otherwise)
  );
}

/** Null unless it is an extension or a split. `facings` are BlazePose's, of this pose. */
export function classifyPose(
  body: Body,
  size: Size,
  facings: readonly Facing[],
): PoseClass | null {
  "worklet";
  const { legs } = readLegs(keypointsOf(body.legs));
  if (legs.every(({ end }) => end === "knee")) return null;
  const pose = shapeOf(legs, body.neck, size);
  const kind = kindOfPose(pose);
  if (!kind) return null;
  const isSplit = kind === "split";
  const direction = agreedDirection(
    facings.map((facing) =>
      isSplit ? splitDirection(facing) : extensionDirection(pose, facing),
    ),
  );
  return { isSplit, direction, isOversplit: isPastStraight(pose, direction) };
}
