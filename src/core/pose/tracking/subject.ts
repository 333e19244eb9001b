// One person, tracked from frame to frame. Her pose is MoveNet's estimate fused
// with BlazePose's recent results, then smoothed.
import { distance } from "@/core/geometry/point";
import {
  type Body,
  buildLegs,
  hasShortRay,
  hipsOf,
  keypoint,
  type Legs,
  MIN_CLEAR_SCORE,
  reachOf,
  keypointsOf,
} from "@/core/pose/body";
import type { Facing } from "@/core/pose/classify/facing";
import type { Crop } from "@/core/pose/crop";
import { readLegs } from "@/core/pose/leg-angle";
import type { FrameInfo, PoseStatus } from "@/core/pose/pose-frame";
import {
  createSchedule,
  needsVerification,
  type Schedule,
} from "@/core/pose/verification/schedule";
import { isSure } from "@/core/pose/verification/verification";
import {
  agreeingWith,
  bodiesToFuse,
  createVerificationBuffer,
  latestSureBody,
  MAX_RESULTS,
  type VerificationBuffer,
} from "@/core/pose/verification/verification-buffer";
import { hasWalked } from "./bystander";
import { areLegsCutOff, cropAround, isClearlyPerson } from "./framing";
import { fusePoses, BLAZEPOSE_WEIGHTS, MOVENET_WEIGHTS } from "./fuse-poses";
import { createJumpFilter, isJump, type JumpFilter } from "./jump-filter";
import { smoothLegs } from "./smoothing";
import {
  createSwitchState,
  type SubjectSwitchState,
} from "./subject-selection";

export interface Subject {
  readonly id: number;
  readonly verifications: VerificationBuffer;
  readonly schedule: Schedule;
  readonly switching: SubjectSwitchState;
  readonly jumps: JumpFilter;
  readonly firstBody: Body;
  /** Someone who has walked into place is more likely the dancer. */
  hasWalked: boolean;
  crop: Crop;
  /** The last that either model found. */
  body: Body;
  /** What MoveNet last found in the tracking crop, and when it ran. */
  detection: Body | null;
  detectedAtMs: number;
  /** The last pose. Null until the tracking crop has been analysed. */
  legs: Legs | null;
  isVerified: boolean;
  /** MoveNet sees legs in furniture too, so nothing is shown before this. */
  isPerson: boolean;
  /** Whether any frame has had a reading. */
  hasReading: boolean;
  needsVerification: boolean;
  seenAtMs: number;
  sureAtMs: number;
}

export interface SubjectPose {
  readonly legs: Legs;
  readonly status: PoseStatus;
  /** From the verifications that show this pose. */
  readonly facings: readonly Facing[];
}

const UNSEEN_LIMIT_MS = 300;
const UNSURE_LIMIT_MS = 2000;
const MAX_DETECTION_AGE_MS = 190;
/** A dog's shoulders score this only for a moment. */
const CLEAR_TORSO_SCORE = 0.8;

export function createSubject(
  id: number,
  body: Body,
  frame: FrameInfo,
): Subject {
  "worklet";
  const { timestampMs } = frame;
  return {
    id,
    verifications: createVerificationBuffer(),
    schedule: createSchedule(),
    switching: createSwitchState(timestampMs),
    jumps: createJumpFilter(),
    firstBody: body,
    hasWalked: false,
    crop: cropAround(body, frame, null),
    body,
    detection: null,
    detectedAtMs: -Infinity,
    legs: null,
    isVerified: false,
    isPerson: false,
    hasReading: false,
    needsVerification: false,
    seenAtMs: timestampMs,
    sureAtMs: timestampMs,
  };
}

/** While a verification's patches follow her legs, MoveNet need not see every frame. */
export function canSkipDetection(subject: Subject, nowMs: number): boolean {
  "worklet";
  return (
    subject.isVerified &&
    latestSureBody(subject.verifications) !== null &&
    nowMs - subject.detectedAtMs < MAX_DETECTION_AGE_MS
  );
}

/** Nobody leaps across the crop or halves in size between frames. */
export function isSameBody(subject: Subject, found: Body | null): boolean {
  "worklet";
  return (
    found !== null &&
    distance(subject.crop, hipsOf(found.legs)) <= 0.25 * subject.crop.side &&
    (!subject.hasReading || reachOf(found) > reachOf(subject.body) / 2)
  );
}

function hasClearTorso(seen: Body | null): boolean {
  "worklet";
  return seen !== null && seen.neck.score >= CLEAR_TORSO_SCORE;
}

/** She has gone, or there never was anyone. */
export function isLost(
  subject: Subject,
  seen: Body | null,
  nowMs: number,
): boolean {
  "worklet";
  const { verifications } = subject;
  if (!seen && !latestSureBody(verifications))
    return !subject.legs || nowMs - subject.seenAtMs > UNSEEN_LIMIT_MS;
  // Someone whose legs are unread is kept, so that her hint is steady.
  if (subject.isPerson && hasClearTorso(seen)) return false;
  // However slow the phone, BlazePose gets two tries first, and three if it sees someone.
  const { total, hasSeenPerson } = verifications;
  if (total < (hasSeenPerson ? MAX_RESULTS : 2)) return false;
  return (
    nowMs - subject.sureAtMs > UNSURE_LIMIT_MS ||
    (!subject.hasReading && !latestSureBody(verifications))
  );
}

function fuse(subject: Subject, seen: Body | null, frame: FrameInfo): Legs {
  "worklet";
  const poses = bodiesToFuse(subject.verifications).map(({ legs }) => ({
    legs,
    ...BLAZEPOSE_WEIGHTS,
  }));
  if (seen) poses.push({ legs: seen.legs, ...MOVENET_WEIGHTS });
  const legs = fusePoses(poses, frame);
  return hasShortRay(legs) ||
    areLegsCutOff({ legs, neck: subject.body.neck }, frame)
    ? buildLegs((side, joint) => keypoint(legs[side][joint], 0))
    : legs;
}

/** MoveNet by itself must be very clear. BlazePose must be sure, or MoveNet see a torso too. */
function showsPerson(
  { verifications, firstBody }: Subject,
  seen: Body | null,
  isReadable: boolean,
  frame: FrameInfo,
): boolean {
  "worklet";
  return (
    (seen !== null && isClearlyPerson(seen, frame)) ||
    (verifications.hasSeenPerson &&
      firstBody.neck.score >= MIN_CLEAR_SCORE &&
      hasClearTorso(seen)) ||
    (isReadable && verifications.results.some(({ body }) => isSure(body)))
  );
}

/** Her pose in this frame, from what MoveNet has `seen` and the verifications. */
export function updateSubject(
  subject: Subject,
  seen: Body | null,
  frame: FrameInfo,
): SubjectPose | null {
  "worklet";
  const { timestampMs } = frame;
  const { verifications, legs: last } = subject;
  const body = latestSureBody(verifications) ?? seen;
  if (!body) {
    subject.isPerson = false;
    // MoveNet loses a penché or a tutu that BlazePose can still read.
    subject.needsVerification = true;
    return null;
  }
  subject.body = body;
  subject.crop = cropAround(body, frame, subject.crop);
  subject.hasWalked ||= hasWalked(subject.firstBody, body);

  const elapsedMs = timestampMs - subject.seenAtMs;
  const fused = fuse(subject, seen, frame);
  const agreeing = agreeingWith(verifications, fused);
  const isVerified = agreeing.some(({ shifts }) => shifts !== null);
  // The first verified pose is not smoothed, as its hold may end soon.
  const easeMs = isVerified && !subject.isVerified ? Infinity : elapsedMs;
  const legs = last
    ? smoothLegs(last, fused, reachOf(subject.body), easeMs)
    : fused;
  const { angleDeg } = readLegs(keypointsOf(legs));
  subject.isPerson ||= showsPerson(subject, seen, angleDeg !== null, frame);
  const isSuspect = isJump(subject.jumps, {
    angleDeg,
    timestampMs,
    isVerified: agreeing.length > 0,
    seen,
  });
  const status = !subject.isPerson
    ? "unknownBody"
    : isVerified
      ? "verified"
      : isSuspect
        ? "suspect"
        : "unverified";

  subject.legs = legs;
  subject.isVerified = isVerified;
  subject.seenAtMs = timestampMs;
  if (angleDeg !== null && subject.isPerson) {
    subject.sureAtMs = timestampMs;
    subject.hasReading = true;
  }
  subject.needsVerification = needsVerification(
    subject.schedule,
    verifications,
    { status, angleDeg, legs, agreeing: agreeing.length },
    timestampMs,
  );
  const facings = agreeing.map(({ verification }) => verification.facing);
  return { legs, status, facings };
}
