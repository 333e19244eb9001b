// Finds the dancer with MoveNet and tracks her. A frame takes two calls,
// `cropsFor` and `estimatePose`, so that MoveNet may run between them
// synchronously or not. Both change the estimator's state.
import type { Point } from "@/core/geometry/point";
import { type Body, hipsOf, keypointsOf } from "@/core/pose/body";
import { classifyPose } from "@/core/pose/classify/classify-pose";
import type { Crop } from "@/core/pose/crop";
import {
  type CameraFrame,
  isContinuous,
  type FrameInfo,
  infoOf,
  mirrorKeypoints,
  type PoseFrame,
} from "@/core/pose/pose-frame";
import {
  dropLostResults,
  trackVerifications,
} from "@/core/pose/verification/verification-buffer";
import { isBystander, isResting } from "./bystander";
import { isElsewhere, searchCrop } from "./framing";
import {
  createIdleSearch,
  type IdleSearch,
  isWorthTracking,
  nextSearch,
  rememberFalsePositive,
  wakeSearch,
} from "./idle-search";
import {
  canSkipDetection,
  createSubject,
  isLost,
  type Subject,
  type SubjectPose,
  updateSubject,
  wasFalsePositive,
} from "./subject";
import { isSearchDue, shouldSwitch } from "./subject-selection";

export interface Estimator {
  lastFrame: FrameInfo | null;
  subject: Subject | null;
  subjectCount: number;
  search: IdleSearch;
  /** Where the dancer last rested. */
  dancerAt: Point | null;
}

export function createEstimator(): Estimator {
  "worklet";
  return {
    lastFrame: null,
    subject: null,
    subjectCount: 0,
    search: createIdleSearch(),
    dancerAt: null,
  };
}

/** Where to run MoveNet: mostly in one place, and seldom for a held pose or an empty room. */
export function cropsFor(state: Estimator, frame: CameraFrame): Crop[] {
  "worklet";
  if (!isContinuous(state.lastFrame, frame)) {
    state.subject = null;
    state.search = createIdleSearch();
    state.dancerAt = null;
  }
  state.lastFrame = infoOf(frame);
  const { subject } = state;
  if (!subject) {
    const attempt = nextSearch(state.search, frame);
    return attempt === null ? [] : [searchCrop(frame, attempt)];
  }
  trackVerifications(subject.verifications, frame);
  if (canSkipDetection(subject, frame.timestampMs)) return [];
  return isSearchDue(subject.switching, subject.body, frame)
    ? [subject.crop, searchCrop(frame, 0)]
    : [subject.crop];
}

function switchTo(state: Estimator, body: Body | null, frame: FrameInfo) {
  "worklet";
  state.subject =
    body && isWorthTracking(state.search, body, frame.timestampMs)
      ? createSubject(++state.subjectCount, body, frame)
      : null;
}

function classify(
  state: Estimator,
  subject: Subject,
  { legs, status, facings }: SubjectPose,
  frame: CameraFrame,
): PoseFrame {
  "worklet";
  const { timestampMs } = frame;
  const { body, positions } = subject;
  const keypoints = keypointsOf(legs);
  const isDancer = !isBystander(positions, body, state.dancerAt, frame);
  const poseClass = isDancer
    ? classifyPose({ legs, neck: body.neck }, frame, facings)
    : null;
  if (subject.hasReading && subject.sureAtMs === timestampMs) {
    wakeSearch(state.search);
    if (isDancer && isResting(positions, timestampMs))
      state.dancerAt = hipsOf(legs);
  }
  if (poseClass && status === "verified")
    subject.switching.dancedAtMs = timestampMs;
  return {
    timestampMs,
    keypoints: frame.isShownMirrored
      ? mirrorKeypoints(keypoints, frame.width)
      : keypoints,
    person: subject.id,
    status,
    poseClass,
  };
}

/** The pose as it is shown, from what MoveNet found in each of `cropsFor`'s crops. */
export function estimatePose(
  state: Estimator,
  frame: CameraFrame,
  found: readonly (Body | null)[],
): PoseFrame | null {
  "worklet";
  const { subject } = state;
  // A search only places the tracking crop: its own joints are too coarse to read.
  if (
    !subject ||
    (found.length > 1 &&
      shouldSwitch(subject.switching, subject.body, found[1], frame))
  ) {
    switchTo(state, found[found.length - 1] ?? null, frame);
    return null;
  }
  if (found.length > 0) {
    subject.detection =
      found[0] && !isElsewhere(subject.crop, found[0]) ? found[0] : null;
    subject.detectedAtMs = frame.timestampMs;
  }
  const seen = subject.detection;
  dropLostResults(subject.verifications, seen);
  if (isLost(subject, seen, frame.timestampMs)) {
    if (wasFalsePositive(subject))
      rememberFalsePositive(state.search, subject.body, frame.timestampMs);
    switchTo(state, seen ? null : (found[0] ?? null), frame);
    return null;
  }
  const pose = updateSubject(subject, seen, frame);
  return pose && classify(state, subject, pose, frame);
}
