// The whole pose pipeline as one state machine, which the phone's worklet, the
// browser's worker and Node all drive. Its inputs are camera frames and BlazePose's
// results, so a hold is still judged after the camera has stopped.
import { type Body, spreadDeg } from "./body";
import { classifyPose } from "./classify/classify-pose";
import { type Crop, sampleCrop } from "./crop";
import {
  commitHold,
  createHoldTracker,
  dropHold,
  type HoldTracker,
  type HoldUpdate,
  snapshotsInUse,
  trackHolds,
  type UnverifiedHold,
} from "./holds/hold-tracker";
import type { DetectedHold, LiveSample } from "./live-sample";
import {
  decodeMoveNet,
  MOVENET_SIDE,
  type MoveNetMaps,
} from "./models/movenet";
import type { CameraFrame, PoseFrame } from "./pose-frame";
import {
  createEstimator,
  cropsFor,
  estimatePose,
  type Estimator,
} from "./tracking/estimator";
import { sampleGrid } from "./tracking/frame-difference";
import {
  type HoldCheck,
  judgeHold,
  nextRequest,
} from "./verification/hold-check";
import {
  createRequest,
  isSure,
  type Verification,
  type VerifyRequest,
} from "./verification/verification";
import { addVerification, nextCrop } from "./verification/verification-buffer";

/** What is kept of a frame that may turn out to be a hold's. */
interface Snapshot<Picture> {
  readonly picture: Picture;
  readonly person: number;
  /** Null if the frame's pose was verified already. */
  readonly check: HoldCheck | null;
}

export interface Pipeline<Picture> {
  readonly estimator: Estimator;
  readonly moveNetInput: Int32Array;
  holds: HoldTracker<Snapshot<Picture>>;
  resetToken: number;
  /** What BlazePose is working on: the live pose of a person, or a hold of hers. */
  verifying: {
    readonly person: number;
    readonly timestampMs: number;
    readonly hold: UnverifiedHold<Snapshot<Picture>> | null;
  } | null;
  /** Those that have not been handed back as `unusedPictures`. */
  snapshots: Snapshot<Picture>[];
}

export interface HoldReport<Picture> {
  readonly hold: DetectedHold;
  /** Null when the hold's frame is the same as in its last report. */
  readonly picture: Picture | null;
}

export interface PipelineReport<Picture> {
  readonly resetToken: number;
  /** Null unless the input was a frame. */
  readonly sample: LiveSample | null;
  readonly holds: readonly HoldReport<Picture>[];
  /** A hold is waiting for BlazePose. */
  readonly isVerifyingHold: boolean;
}

export interface PipelineOutput<Picture> {
  readonly report: PipelineReport<Picture>;
  /** To run through BlazePose and answer with `acceptVerification`. One is out at a time. */
  readonly request: VerifyRequest | null;
  /** To be released, after the report's pictures have been encoded. */
  readonly unusedPictures: readonly Picture[];
}

export function createPipeline<Picture>(
  firstHoldId: number,
): Pipeline<Picture> {
  "worklet";
  return {
    estimator: createEstimator(),
    moveNetInput: new Int32Array(MOVENET_SIDE * MOVENET_SIDE),
    holds: createHoldTracker(firstHoldId),
    resetToken: 0,
    verifying: null,
    snapshots: [],
  };
}

/** Holds come before the live pose, and the highest first. */
function requestHoldCheck<Picture>(
  state: Pipeline<Picture>,
): VerifyRequest | null {
  "worklet";
  const hold = state.holds.unverified[0];
  if (state.verifying || !hold?.snapshot.check) return null;
  state.verifying = {
    person: hold.snapshot.person,
    timestampMs: hold.pose.timestampMs,
    hold,
  };
  return nextRequest(hold.snapshot.check);
}

function requestLiveCheck<Picture>(
  state: Pipeline<Picture>,
  frame: CameraFrame,
): VerifyRequest | null {
  "worklet";
  const { subject } = state.estimator;
  if (state.verifying || !subject?.needsVerification) return null;
  state.verifying = {
    person: subject.id,
    timestampMs: frame.timestampMs,
    hold: null,
  };
  subject.verifications.requestedAtMs = frame.timestampMs;
  subject.verifications.unchanged = sampleGrid(frame, subject.crop);
  return createRequest(
    frame,
    nextCrop(subject.verifications, subject.body, frame),
  );
}

function outputOf<Picture>(
  state: Pipeline<Picture>,
  sample: LiveSample | null,
  updates: readonly HoldUpdate<Snapshot<Picture>>[],
  request: VerifyRequest | null,
): PipelineOutput<Picture> {
  "worklet";
  const checked = state.verifying?.hold ?? null;
  const inUse = snapshotsInUse(state.holds).concat(checked?.snapshot ?? []);
  const unused = state.snapshots.filter((one) => !inUse.includes(one));
  state.snapshots = inUse.filter((one, i) => inUse.indexOf(one) === i);
  const holds = updates.map(({ hold, snapshot }) => ({
    hold,
    picture: snapshot && snapshot.picture,
  }));
  const isVerifyingHold = checked !== null || state.holds.unverified.length > 0;
  return {
    report: { resetToken: state.resetToken, sample, holds, isVerifyingHold },
    request,
    unusedPictures: unused.map(({ picture }) => picture),
  };
}

function takeSnapshot<Picture>(
  state: Pipeline<Picture>,
  frame: CameraFrame,
  { person, status }: PoseFrame,
  picture: Picture,
): Snapshot<Picture> {
  "worklet";
  const { subject } = state.estimator;
  const check =
    status !== "verified" && subject?.legs
      ? {
          request: createRequest(
            frame,
            nextCrop(subject.verifications, subject.body, frame),
          ),
          legs: subject.legs,
          isShownMirrored: frame.isShownMirrored,
          results: [],
        }
      : null;
  const snapshot = { picture, person, check };
  state.snapshots.push(snapshot);
  return snapshot;
}

/** Forgets the lift under way and every waiting hold, if the token is new. */
export function applyResetToken<Picture>(
  state: Pipeline<Picture>,
  resetToken: number,
): void {
  "worklet";
  if (resetToken === state.resetToken) return;
  state.resetToken = resetToken;
  const { nextId, visibility } = state.holds;
  state.holds = { ...createHoldTracker(nextId), visibility };
  state.verifying &&= { ...state.verifying, hold: null };
}

/** MoveNet's input for a crop, valid until the next call. */
export function moveNetInputFor<Picture>(
  state: Pipeline<Picture>,
  frame: CameraFrame,
  crop: Crop,
): Int32Array {
  "worklet";
  sampleCrop(frame, crop, state.moveNetInput);
  return state.moveNetInput;
}

/** Takes what MoveNet `found` in each of `cropsFor`'s crops. `takePicture` copies the frame. */
export function acceptFrame<Picture>(
  state: Pipeline<Picture>,
  frame: CameraFrame,
  found: readonly (Body | null)[],
  takePicture: () => Picture,
): PipelineOutput<Picture> {
  "worklet";
  const pose = estimatePose(state.estimator, frame, found);
  const { sample, updates } = trackHolds(state.holds, frame, pose, (counted) =>
    takeSnapshot(state, frame, counted, takePicture()),
  );
  const request = requestHoldCheck(state) ?? requestLiveCheck(state, frame);
  return outputOf(state, sample, updates, request);
}

/** A whole frame, where MoveNet runs synchronously: on a phone and in Node. */
export function analyseFrame<Picture>(
  state: Pipeline<Picture>,
  frame: CameraFrame,
  runMoveNet: (input: Int32Array) => MoveNetMaps,
  takePicture: () => Picture,
): PipelineOutput<Picture> {
  "worklet";
  const found = cropsFor(state.estimator, frame).map((crop) =>
    decodeMoveNet(runMoveNet(moveNetInputFor(state, frame, crop)), crop),
  );
  return acceptFrame(state, frame, found, takePicture);
}

function resolveHold<Picture>(
  tracker: HoldTracker<Snapshot<Picture>>,
  hold: UnverifiedHold<Snapshot<Picture>>,
  check: HoldCheck,
): HoldUpdate<Snapshot<Picture>>[] {
  "worklet";
  const verdict = judgeHold(check);
  if (verdict === "retry") return [];
  dropHold(tracker, hold);
  return verdict === "refused"
    ? []
    : commitHold(tracker, hold.lift, verdict, hold.snapshot);
}

/** A result for a rising leg is too late for the live pose, but shows the lift's direction. */
function noteWayUp<Picture>(
  { lift, lastFrame }: HoldTracker<Snapshot<Picture>>,
  { body, facing, timestampMs }: Verification,
) {
  "worklet";
  if (!lift || !lastFrame || timestampMs < lift.startMs || !isSure(body))
    return;
  const angleDeg = spreadDeg(body.legs);
  const poseClass = classifyPose(body, lastFrame, [facing]);
  if (
    poseClass?.isSplit === false &&
    lift.wayUp.every((seen) => seen.angleDeg < angleDeg)
  )
    lift.wayUp.push({ angleDeg, direction: poseClass.direction });
}

/** Takes the result of the last request. A hold's result also serves the live pose. */
export function acceptVerification<Picture>(
  state: Pipeline<Picture>,
  verification: Verification,
): PipelineOutput<Picture> {
  "worklet";
  // One that an earlier pipeline asked for may still arrive.
  if (state.verifying?.timestampMs !== verification.timestampMs)
    return outputOf(state, null, [], null);
  const { subject } = state.estimator;
  const { person, hold } = state.verifying;
  if (subject?.id === person) {
    addVerification(subject.verifications, verification);
    noteWayUp(state.holds, verification);
  }
  const check = hold?.snapshot.check;
  state.verifying = null;
  check?.results.push(verification);
  const updates = hold && check ? resolveHold(state.holds, hold, check) : [];
  return outputOf(state, null, updates, requestHoldCheck(state));
}
