// A lift lasts from when a leg leaves the floor until it is down again. It has
// one hold for each direction that the leg is held in: the highest.
import { distance } from "@/core/geometry/point";
import { agreedDirection } from "@/core/pose/classify/direction";
import {
  type DetectedHold,
  type Leg,
  type LiveSample,
  type Mode,
  MODES,
} from "@/core/pose/live-sample";
import { SAME_POSE_DEG } from "@/core/pose/pose-frame";

export interface Lift {
  readonly startMs: number;
  endMs: number | null;
  topDeg: number;
  /** The last frame that showed an extension. */
  raisedAtMs: number;
  /** Whether that was the latest frame. */
  isRaised: boolean;
  /** The first frame since then in which the leg had come down. */
  loweredAtMs: number | null;
  /** False while it has been seen only in poses that are doubted. */
  isShown: boolean;
  /** The hold rule has been met, though the check may still be under way. */
  isHeld: boolean;
  /** What BlazePose saw as the leg rose, lowest first. */
  readonly wayUp: Pick<HeldPose, "angleDeg" | "direction">[];
  holds: DetectedHold[];
  /** For each hold's id, how many of its frames named each direction. */
  readonly votes: Record<number, Record<Mode, number>>;
}

export interface HeldPose extends Omit<
  DetectedHold,
  "id" | "liftStartMs" | "liftEndMs"
> {
  readonly legs: readonly [Leg, Leg];
}

/** A développé passes through retiré, so its lift starts before it is an extension. */
const MAX_LEAD_IN_MS = 4000;
const LOWERED_MS = 350;
const UNSEEN_MS = 1500;
/** A leg that keeps this share of its height has only wavered. */
const WAVER_SHARE = 2 / 3;
/** In leg lengths. Feet that stay this near have not been carried to another direction. */
const WAVER_DISTANCE = 0.3;

export function startLift(
  nowMs: number,
  stoodAtMs: number,
  angleDeg: number,
): Lift {
  "worklet";
  return {
    startMs: nowMs - stoodAtMs <= MAX_LEAD_IN_MS ? stoodAtMs : nowMs,
    endMs: null,
    raisedAtMs: nowMs,
    topDeg: angleDeg,
    isRaised: true,
    loweredAtMs: null,
    isShown: false,
    isHeld: false,
    wayUp: [],
    holds: [],
    votes: {},
  };
}

/** Takes in one frame. Returns when the lift ended, or null while it lasts. */
export function advanceLift(
  lift: Lift,
  nowMs: number,
  angleDeg: number | null,
  isRaised: boolean,
): number | null {
  "worklet";
  lift.isRaised = isRaised;
  if (angleDeg !== null && isRaised) {
    lift.topDeg = Math.max(lift.topDeg, angleDeg);
    lift.raisedAtMs = nowMs;
    lift.loweredAtMs = null;
  } else if (angleDeg !== null && angleDeg < WAVER_SHARE * lift.topDeg) {
    lift.loweredAtMs ??= nowMs;
    if (nowMs - lift.loweredAtMs >= LOWERED_MS) return lift.loweredAtMs;
  }
  return nowMs - lift.raisedAtMs >= UNSEEN_MS
    ? (lift.loweredAtMs ?? lift.raisedAtMs)
    : null;
}

/** Only a pose that can count is worth holding, though the lift has yet to end. */
export function liftStatus(lift: Lift | null): LiveSample["lift"] {
  "worklet";
  if (!lift?.isShown) return "none";
  if (lift.isHeld) return "held";
  return lift.isRaised ? "unheld" : "none";
}

function isSamePlace(hold: DetectedHold, pose: HeldPose): boolean {
  "worklet";
  return pose.legs.every(({ hip, ankle }) =>
    hold.legs?.some(
      (held) =>
        distance(held.ankle, ankle) < WAVER_DISTANCE * distance(hip, ankle),
    ),
  );
}

/** The hold that a pose competes with. */
function holdFor(lift: Lift, pose: HeldPose): DetectedHold | null {
  "worklet";
  const latest = lift.holds[lift.holds.length - 1];
  if (latest && isSamePlace(latest, pose)) return latest;
  const alike = lift.holds.filter(
    ({ isSplit, direction }) =>
      isSplit === pose.isSplit &&
      (!direction || !pose.direction || direction === pose.direction),
  );
  return alike.pop() ?? null;
}

export function isHigher(lift: Lift, pose: HeldPose): boolean {
  "worklet";
  return pose.angleDeg > (holdFor(lift, pose)?.angleDeg ?? 0);
}

/** An unverified pose has no direction yet, so a lower one may be another's best. */
export function mayBecomeHold(
  lift: Lift,
  pose: HeldPose,
  isVerified: boolean,
): boolean {
  "worklet";
  return (
    isHigher(lift, pose) ||
    (!isVerified &&
      lift.holds.every(
        (hold) => Math.abs(hold.angleDeg - pose.angleDeg) >= SAME_POSE_DEG,
      ))
  );
}

function store(lift: Lift, hold: DetectedHold): DetectedHold {
  "worklet";
  lift.holds = lift.holds.filter(({ id }) => id !== hold.id).concat(hold);
  return hold;
}

/** Counts the pose's vote. The name that most of a hold's frames give stands, else the way up's. */
function voteOnDirection(lift: Lift, id: number, pose: HeldPose): Mode | null {
  "worklet";
  const votes = (lift.votes[id] ??= { side: 0, front: 0, back: 0 });
  if (pose.direction) votes[pose.direction]++;
  const total = votes.side + votes.front + votes.back;
  if (total > 0 || pose.isSplit)
    return MODES.find((mode) => 2 * votes[mode] > total) ?? null;
  return agreedDirection(
    lift.wayUp
      .filter(({ angleDeg }) => angleDeg <= pose.angleDeg - SAME_POSE_DEG)
      .map(({ direction }) => direction),
  );
}

/** Records a pose that `isHigher`. `newId` is used if it starts another hold. */
export function raiseHold(
  lift: Lift,
  pose: HeldPose,
  newId: number,
): DetectedHold {
  "worklet";
  const id = holdFor(lift, pose)?.id ?? newId;
  const direction = voteOnDirection(lift, id, pose);
  const span = { liftStartMs: lift.startMs, liftEndMs: lift.endMs };
  return store(lift, { ...pose, ...span, id, direction });
}

/** Takes a pose that is no higher than its hold. Returns the hold if that renames it. */
export function renameHold(lift: Lift, pose: HeldPose): DetectedHold | null {
  "worklet";
  const hold = holdFor(lift, pose);
  if (
    !pose.direction ||
    hold?.isSplit !== pose.isSplit ||
    !isSamePlace(hold, pose)
  )
    return null;
  const direction = voteOnDirection(lift, hold.id, pose);
  return direction === hold.direction
    ? null
    : store(lift, { ...hold, direction });
}

/** Returns the lift's holds, now with its end. */
export function endLift(lift: Lift, endMs: number): DetectedHold[] {
  "worklet";
  lift.endMs = endMs;
  lift.holds = lift.holds.map((hold) => ({ ...hold, liftEndMs: endMs }));
  return lift.holds;
}
