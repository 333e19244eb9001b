// A lift lasts from when a leg leaves the floor until it is down again. It has
// one hold for each direction that the leg is held in: the highest.
import type { DetectedHold, LiveSample, Mode } from "@/core/pose/live-sample";
import { SAME_POSE_DEG } from "@/core/pose/pose-frame";

export interface Lift {
  readonly startMs: number;
  endMs: number | null;
  /** The last frame that showed an extension. */
  raisedAtMs: number;
  /** The first frame since then that showed another pose. */
  loweredAtMs: number | null;
  /** False while it has been seen only in poses that are doubted. */
  isShown: boolean;
  /** The hold rule has been met, though the check may still be under way. */
  isHeld: boolean;
  holds: DetectedHold[];
}

export type HeldPose = Omit<DetectedHold, "id" | "liftStartMs" | "liftEndMs">;

/** A développé passes through retiré, so its lift starts before it is an extension. */
const MAX_LEAD_IN_MS = 4000;
const LOWERED_MS = 350;
const UNSEEN_MS = 1500;

export function startLift(nowMs: number, stoodAtMs: number): Lift {
  "worklet";
  return {
    startMs: nowMs - stoodAtMs <= MAX_LEAD_IN_MS ? stoodAtMs : nowMs,
    endMs: null,
    raisedAtMs: nowMs,
    loweredAtMs: null,
    isShown: false,
    isHeld: false,
    holds: [],
  };
}

/** Takes in one frame. Returns when the lift ended, or null while it lasts. */
export function advanceLift(
  lift: Lift,
  nowMs: number,
  leg: "raised" | "lowered" | "unseen",
): number | null {
  "worklet";
  if (leg === "raised") {
    lift.raisedAtMs = nowMs;
    lift.loweredAtMs = null;
  } else if (leg === "lowered") {
    lift.loweredAtMs ??= nowMs;
    if (nowMs - lift.loweredAtMs >= LOWERED_MS) return lift.loweredAtMs;
  }
  return nowMs - lift.raisedAtMs >= UNSEEN_MS
    ? (lift.loweredAtMs ?? lift.raisedAtMs)
    : null;
}

/** Once the leg is down it is too late to keep holding, though the lift has yet to end. */
export function liftStatus(lift: Lift | null): LiveSample["lift"] {
  "worklet";
  if (!lift?.isShown) return "none";
  if (lift.isHeld) return "held";
  return lift.loweredAtMs === null ? "unheld" : "none";
}

/** The hold that a pose in this direction competes with. */
function holdFor(lift: Lift, direction: Mode | null): DetectedHold | null {
  "worklet";
  const latest = lift.holds[lift.holds.length - 1] ?? null;
  if (direction === null || latest?.direction === null) return latest;
  return lift.holds.find((hold) => hold.direction === direction) ?? null;
}

export function isHigher(
  lift: Lift,
  angleDeg: number,
  direction: Mode | null,
): boolean {
  "worklet";
  return angleDeg > (holdFor(lift, direction)?.angleDeg ?? 0);
}

/** An unverified pose has no direction yet, so a lower one may be another's best. */
export function mayBecomeHold(
  lift: Lift,
  { angleDeg, direction }: Pick<HeldPose, "angleDeg" | "direction">,
  isVerified: boolean,
): boolean {
  "worklet";
  return (
    isHigher(lift, angleDeg, direction) ||
    (!isVerified &&
      lift.holds.every(
        (hold) => Math.abs(hold.angleDeg - angleDeg) >= SAME_POSE_DEG,
      ))
  );
}

function store(lift: Lift, hold: DetectedHold): DetectedHold {
  "worklet";
  lift.holds = lift.holds.filter(({ id }) => id !== hold.id).concat(hold);
  return hold;
}

/** Records a pose that `isHigher`. `newId` is used if it starts another hold. */
export function raiseHold(
  lift: Lift,
  pose: HeldPose,
  newId: number,
): DetectedHold {
  "worklet";
  const earlier = holdFor(lift, pose.direction);
  return store(lift, {
    id: earlier?.id ?? newId,
    timestampMs: pose.timestampMs,
    size: pose.size,
    legs: pose.legs,
    angleDeg: pose.angleDeg,
    confidence: pose.confidence,
    direction: pose.direction ?? earlier?.direction ?? null,
    isSplit: pose.isSplit,
    liftStartMs: lift.startMs,
    liftEndMs: lift.endMs,
  });
}

/** Gives a hold with no direction that of a later frame of the same pose. */
export function assignDirection(
  lift: Lift,
  pose: HeldPose,
): DetectedHold | null {
  "worklet";
  const hold = holdFor(lift, pose.direction);
  return hold?.direction === null &&
    pose.direction !== null &&
    hold.angleDeg - pose.angleDeg < SAME_POSE_DEG
    ? store(lift, { ...hold, direction: pose.direction })
    : null;
}

/** Returns the lift's holds, now with its end. */
export function endLift(lift: Lift, endMs: number): DetectedHold[] {
  "worklet";
  lift.endMs = endMs;
  lift.holds = lift.holds.map((hold) => ({ ...hold, liftEndMs: endMs }));
  return lift.holds;
}
