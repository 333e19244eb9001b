// Turns each frame's pose into its sample and into holds. A hold that BlazePose
// has not seen waits, with a snapshot of its frame, until that is checked.
import { readLegs } from "@/core/pose/leg-angle";
import type { DetectedHold, LiveSample } from "@/core/pose/live-sample";
import {
  isContinuous,
  type FrameInfo,
  infoOf,
  type PoseFrame,
  SAME_POSE_DEG,
} from "@/core/pose/pose-frame";
import { updateVisibility, type Visibility } from "@/core/pose/visibility";
import { heldIndex, HOLD_FRAMES, HOLD_STEP_MS } from "./hold-rule";
import {
  advanceLift,
  endLift,
  type HeldPose,
  isHigher,
  type Lift,
  liftStatus,
  mayBecomeHold,
  raiseHold,
  renameHold,
  startLift,
} from "./lift";

export interface HoldUpdate<Snapshot> {
  readonly hold: DetectedHold;
  /** Null when the hold's frame is the same as in its last update. */
  readonly snapshot: Snapshot | null;
}

interface CountedFrame<Snapshot> {
  readonly pose: HeldPose;
  readonly isVerified: boolean;
  /** Null for a frame too low to matter, or that has been used. */
  snapshot: Snapshot | null;
}

export interface UnverifiedHold<Snapshot> {
  readonly lift: Lift;
  readonly pose: HeldPose;
  readonly snapshot: Snapshot;
}

export interface HoldTracker<Snapshot> {
  lastFrame: FrameInfo | null;
  /** Whose legs the hold is of, and which joints they end in. */
  legsKey: string;
  /** The latest frames that count towards a hold, oldest first. */
  recent: CountedFrame<Snapshot>[];
  /** Highest first. */
  unverified: UnverifiedHold<Snapshot>[];
  lift: Lift | null;
  stoodAtMs: number;
  nextId: number;
  readonly visibility: Visibility;
}

/** A lift starts from here. Even a low retiré reads more. */
const FEET_TOGETHER_DEG = 20;
/** Each keeps a whole frame in memory. */
const MAX_UNVERIFIED = 6;

export function createHoldTracker<Snapshot>(
  firstId: number,
): HoldTracker<Snapshot> {
  "worklet";
  return {
    lastFrame: null,
    legsKey: "",
    recent: [],
    unverified: [],
    lift: null,
    stoodAtMs: -Infinity,
    nextId: firstId,
    visibility: { shown: "nobody", progress: 0 },
  };
}

/** The snapshots that may still become a hold's. */
export function snapshotsInUse<Snapshot>(
  tracker: HoldTracker<Snapshot>,
): Snapshot[] {
  "worklet";
  return tracker.recent
    .flatMap<Snapshot>(({ snapshot }) => (snapshot === null ? [] : [snapshot]))
    .concat(tracker.unverified.map(({ snapshot }) => snapshot));
}

/** Accepts a pose that both models have seen. */
export function commitHold<Snapshot>(
  tracker: HoldTracker<Snapshot>,
  lift: Lift,
  pose: HeldPose,
  snapshot: Snapshot | null,
): HoldUpdate<Snapshot>[] {
  "worklet";
  // Pauses on the way up need no check now. A later, lower one may face another way.
  tracker.unverified = tracker.unverified.filter(
    (other) =>
      other.lift !== lift ||
      other.pose.angleDeg > pose.angleDeg + SAME_POSE_DEG / 2 ||
      (other.pose.timestampMs > pose.timestampMs &&
        other.pose.angleDeg <= pose.angleDeg - SAME_POSE_DEG),
  );
  if (snapshot !== null && isHigher(lift, pose))
    return [{ hold: raiseHold(lift, pose, tracker.nextId++), snapshot }];
  const hold = lift.endMs === null ? renameHold(lift, pose) : null;
  return hold ? [{ hold, snapshot: null }] : [];
}

export function dropHold<Snapshot>(
  tracker: HoldTracker<Snapshot>,
  hold: UnverifiedHold<Snapshot>,
): void {
  "worklet";
  tracker.unverified = tracker.unverified.filter((other) => other !== hold);
}

/** Of one lift's holds at about the same height, only the highest and newest waits. */
function enqueue<Snapshot>(
  tracker: HoldTracker<Snapshot>,
  hold: UnverifiedHold<Snapshot>,
) {
  "worklet";
  tracker.unverified = [hold]
    .concat(tracker.unverified)
    .sort((a, b) => b.pose.angleDeg - a.pose.angleDeg)
    .filter(
      ({ lift, pose }, index, all) =>
        !all
          .slice(0, index)
          .some(
            (higher) =>
              higher.lift === lift &&
              higher.pose.angleDeg - pose.angleDeg < SAME_POSE_DEG,
          ),
    )
    .slice(0, MAX_UNVERIFIED);
}

function countFrame<Snapshot>(
  tracker: HoldTracker<Snapshot>,
  lift: Lift,
  frame: CountedFrame<Snapshot>,
): HoldUpdate<Snapshot>[] {
  "worklet";
  tracker.recent = tracker.recent.concat(frame).slice(-HOLD_FRAMES);
  const angles = tracker.recent.map(({ pose }) => pose.angleDeg);
  // A verification moves the reading by MoveNet's error, so earlier frames move with it.
  const at = tracker.recent.findIndex(({ isVerified }) => isVerified);
  const errorDeg = at > 0 ? angles[at] - angles[at - 1] : 0;
  if (Math.abs(errorDeg) < SAME_POSE_DEG)
    for (let i = 0; i < at; i++) angles[i] += errorDeg;
  const median = tracker.recent[heldIndex(angles)];
  if (!median) return [];
  lift.isHeld = true;
  const { pose, isVerified, snapshot } = median;
  median.snapshot = null;
  if (isVerified) return commitHold(tracker, lift, pose, snapshot);
  if (snapshot !== null && mayBecomeHold(lift, pose, false))
    enqueue(tracker, { lift, pose, snapshot });
  return [];
}

/** Starts, continues or ends the lift. Returns the holds of one that has ended. */
function trackLift<Snapshot>(
  tracker: HoldTracker<Snapshot>,
  frame: FrameInfo,
  angleDeg: number | null,
  isRaised: boolean,
): HoldUpdate<Snapshot>[] {
  "worklet";
  const nowMs = frame.timestampMs;
  const { lift } = tracker;
  let ended: DetectedHold[] = [];
  if (lift) {
    const endMs = isContinuous(tracker.lastFrame, frame)
      ? advanceLift(lift, nowMs, angleDeg, isRaised)
      : lift.raisedAtMs;
    if (endMs !== null) {
      ended = endLift(lift, endMs);
      tracker.lift = null;
    }
  }
  if (angleDeg !== null && isRaised)
    tracker.lift ??= startLift(nowMs, tracker.stoodAtMs, angleDeg);
  else if (angleDeg !== null && angleDeg < FEET_TOGETHER_DEG)
    tracker.stoodAtMs = nowMs;
  return ended.map((hold) => ({ hold, snapshot: null }));
}

/** A hold is known only after its frame has gone, so snapshots are taken early. */
export function trackHolds<Snapshot>(
  tracker: HoldTracker<Snapshot>,
  frame: FrameInfo,
  pose: PoseFrame | null,
  takeSnapshot: (pose: PoseFrame) => Snapshot,
): { sample: LiveSample; updates: HoldUpdate<Snapshot>[] } {
  "worklet";
  const { timestampMs } = frame;
  const size = { width: frame.width, height: frame.height };
  const poseClass = pose?.poseClass ?? null;
  const { legs, angleDeg, confidence } = pose
    ? readLegs(pose.keypoints, poseClass?.isOversplit)
    : { legs: null, angleDeg: null, confidence: 0 };
  const isRaised =
    pose !== null && legs !== null && angleDeg !== null && poseClass !== null;
  const isBelieved =
    pose?.status === "unverified" || pose?.status === "verified";

  let updates = trackLift(tracker, frame, angleDeg, isRaised);
  const legsKey = isRaised
    ? `${pose.person} ${legs[0].end} ${legs[1].end}`
    : "";
  if (legsKey !== tracker.legsKey || !isContinuous(tracker.lastFrame, frame))
    tracker.recent = [];
  tracker.legsKey = legsKey;
  const elapsedMs = timestampMs - (tracker.lastFrame ?? frame).timestampMs;
  tracker.lastFrame = infoOf(frame);

  const { lift, recent } = tracker;
  if (lift && isRaised && isBelieved) lift.isShown = true;
  const countedAtMs = recent[recent.length - 1]?.pose.timestampMs ?? -Infinity;
  if (isRaised && lift && timestampMs - countedAtMs >= HOLD_STEP_MS) {
    const { direction, isSplit } = poseClass;
    const held = {
      timestampMs,
      size,
      legs,
      angleDeg,
      confidence,
      direction,
      isSplit,
    };
    const isVerified = pose.status === "verified";
    updates = updates.concat(
      countFrame(tracker, lift, {
        pose: held,
        isVerified,
        snapshot: mayBecomeHold(lift, held, isVerified)
          ? takeSnapshot(pose)
          : null,
      }),
    );
  }
  const view = {
    timestampMs,
    size,
    legs: pose?.status === "unknownBody" ? null : legs,
    angleDeg: isBelieved ? angleDeg : null,
  };
  updateVisibility(tracker.visibility, view, elapsedMs);
  const sample: LiveSample = {
    ...view,
    lift: liftStatus(lift),
    isInView: tracker.visibility.shown === "whole",
    footOutside: tracker.visibility.shown === "cutOff",
  };
  return { sample, updates };
}
