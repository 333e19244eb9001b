// Finds the dancer with MoveNet and tracks her. A frame takes two calls,
// `cropsFor` and `estimatePose`, so that MoveNet may run between them
// synchronously or not. Both change the estimator's state.
import type { Point } from "@/core/geometry/point";
import { type Body, hipsOf, keypointsOf, mirrorLegs } from "@/core/pose/body";
import { classifyPose } from "@/core/pose/classify/classify-pose";
import type { Crop } from "@/core/pose/crop";
import {
  type CameraFrame,
  isContinuous,
  type FrameInfo,
  infoOf,
  type PoseFrame,
} from "@/core/pose/pose-frame";
import {
  dropLostResults,
  trackVerifications,
} from "@/core/pose/verification/verification-buffer";
import { isBystander } from "./bystander";
import { searchCrop } from "./framing";
import {
  createIdleSearch,
  type IdleSearch,
  isWorthTracking,
  nextSearch,
  wakeSearch,
} from "./idle-search";
import {
  canSkipDetection,
  createSubject,
  isLost,
  isSameBody,
  type Subject,
  type SubjectPose,
  updateSubject,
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

function classify(
  state: Estimator,
  subject: Subject,
  { legs, status, facings }: SubjectPose,
  frame: CameraFrame,
): PoseFrame {
  "worklet";
  const { timestampMs } = frame;
  const { body, hasWalked } = subject;
  const shown = frame.isShownMirrored ? mirrorLegs(legs, frame.width) : legs;
  const isDancer = !isBystander(body, hasWalked, state.dancerAt, frame);
  const poseClass = isDancer
    ? classifyPose({ legs, neck: body.neck }, frame, facings)
    : null;
  if (subject.hasReading && subject.sureAtMs === timestampMs)
    wakeSearch(state.search);
  // A verification lasts only while she keeps still.
  if (isDancer && status === "verified") {
    state.dancerAt = hipsOf(legs);
    if (poseClass) subject.switching.dancedAtMs = timestampMs;
  }
  return {
    timestampMs,
    keypoints: keypointsOf(shown),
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
    const body = found[found.length - 1];
    if (body && isWorthTracking(state.search, body, frame.timestampMs))
      state.subject = createSubject(++state.subjectCount, body, frame);
    return null;
  }
  if (found.length > 0) {
    subject.detection = isSameBody(subject, found[0]) ? found[0] : null;
    subject.detectedAtMs = frame.timestampMs;
  }
  const seen = subject.detection;
  dropLostResults(subject.verifications, seen);
  if (isLost(subject, seen, frame.timestampMs)) {
    if (!subject.hasReading && subject.verifications.total > 0)
      state.search.falsePositiveAtMs = frame.timestampMs;
    state.subject = null;
    return null;
  }
  const pose = updateSubject(subject, seen, frame);
  return pose && classify(state, subject, pose, frame);
}
