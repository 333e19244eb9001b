// Chooses whom to track. Whoever is found first may be a reflection or a bystander,
// so while the subject is off centre, the middle is searched now and then.
import { distance, type Point, type Size } from "@/core/geometry/point";
import {
  type Body,
  MIN_CLEAR_SCORE,
  meanJointScore,
  hipsOf,
  reachOf,
} from "@/core/pose/body";
import type { FrameInfo } from "@/core/pose/pose-frame";

export interface SubjectSwitchState {
  dueAtMs: number;
  /** Where the last search saw a candidate, who must still be there at the next. */
  candidateAt: Point | null;
  /** When the subject last had a leg raised. */
  dancedAtMs: number;
}

const SEARCH_EVERY_MS = 500;
const SEARCH_AGAIN_MS = 190;
const CENTRAL = 0.1;

/** How much more prominent a candidate must be. Someone who dances is seldom left. */
const MARGIN = { idle: 1.15, dancing: 1.6 };
const DANCING_FOR_MS = 10_000;

export function createSwitchState(nowMs: number): SubjectSwitchState {
  "worklet";
  return {
    dueAtMs: nowMs + SEARCH_EVERY_MS,
    candidateAt: null,
    dancedAtMs: -Infinity,
  };
}

export function offCentre(body: Body, { width }: Size): number {
  "worklet";
  return Math.abs(hipsOf(body.legs).x / width - 0.5);
}

/** A reflection is always further away than the dancer, and so smaller. */
function prominence(body: Body, size: Size): number {
  "worklet";
  return meanJointScore(body) < MIN_CLEAR_SCORE
    ? 0
    : reachOf(body) * (1 - offCentre(body, size));
}

export function isSearchDue(
  state: SubjectSwitchState,
  subject: Body,
  frame: FrameInfo,
): boolean {
  "worklet";
  return (
    frame.timestampMs >= state.dueAtMs &&
    (offCentre(subject, frame) > CENTRAL ||
      meanJointScore(subject) < MIN_CLEAR_SCORE)
  );
}

/** Takes in what a search found. True when that person should be tracked instead. */
export function shouldSwitch(
  state: SubjectSwitchState,
  subject: Body,
  found: Body | null,
  frame: FrameInfo,
): boolean {
  "worklet";
  const isDancing = frame.timestampMs - state.dancedAtMs < DANCING_FOR_MS;
  const margin = isDancing ? MARGIN.dancing : MARGIN.idle;
  const isCandidate =
    found !== null &&
    distance(hipsOf(found.legs), hipsOf(subject.legs)) >
      0.5 * reachOf(subject) &&
    prominence(found, frame) > margin * prominence(subject, frame);
  const before = state.candidateAt;
  state.candidateAt = isCandidate ? hipsOf(found.legs) : null;
  state.dueAtMs =
    frame.timestampMs + (isCandidate ? SEARCH_AGAIN_MS : SEARCH_EVERY_MS);
  // Someone who only walks past has moved on by the second search.
  return (
    isCandidate &&
    before !== null &&
    distance(before, hipsOf(found.legs)) < 0.1 * reachOf(found)
  );
}
