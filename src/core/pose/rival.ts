// Whoever is found first may be a reflection or a bystander. While the person
// followed stands off centre, the middle of the frame is checked now and then.
import { distance, type Point, type Size } from "@/core/geometry/point";
import { type Body, CLEAR, clarityOf, hipsOf, reachOf } from "./body";
import type { FrameInfo } from "./pose-frame";

export interface Lookout {
  dueAtMs: number;
  /** Where the last check saw a rival, who must still be there at the next. */
  rivalAt: Point | null;
  /** When the person followed last had a leg raised. */
  dancedAtMs: number;
}

const CHECK_EVERY_MS = 500;
const RECHECK_MS = 190;
const CENTRAL = 0.1;

/** How much more prominent a rival must be. Someone who dances is seldom left. */
const MARGIN = { idle: 1.15, dancing: 1.6 };
const DANCING_FOR_MS = 10_000;

export function createLookout(nowMs: number): Lookout {
  "worklet";
  return {
    dueAtMs: nowMs + CHECK_EVERY_MS,
    rivalAt: null,
    dancedAtMs: -Infinity,
  };
}

function offCentre(body: Body, { width }: Size): number {
  "worklet";
  return Math.abs(hipsOf(body.legs).x / width - 0.5);
}

/** A reflection is always further away than the dancer, and so smaller. */
function prominence(body: Body, size: Size): number {
  "worklet";
  return clarityOf(body) < CLEAR
    ? 0
    : reachOf(body) * (1 - offCentre(body, size));
}

export function isCheckDue(
  lookout: Lookout,
  followed: Body,
  frame: FrameInfo,
): boolean {
  "worklet";
  return (
    frame.timestampMs >= lookout.dueAtMs &&
    (offCentre(followed, frame) > CENTRAL || clarityOf(followed) < CLEAR)
  );
}

/** Takes in what a check found. True when that person should be followed instead. */
export function takesOver(
  lookout: Lookout,
  followed: Body,
  found: Body | null,
  frame: FrameInfo,
): boolean {
  "worklet";
  const isDancing = frame.timestampMs - lookout.dancedAtMs < DANCING_FOR_MS;
  const margin = isDancing ? MARGIN.dancing : MARGIN.idle;
  const isRival =
    found !== null &&
    distance(hipsOf(found.legs), hipsOf(followed.legs)) >
      0.5 * reachOf(followed) &&
    prominence(found, frame) > margin * prominence(followed, frame);
  const before = lookout.rivalAt;
  lookout.rivalAt = isRival ? hipsOf(found.legs) : null;
  lookout.dueAtMs = frame.timestampMs + (isRival ? RECHECK_MS : CHECK_EVERY_MS);
  // Someone who only walks past has moved on by the second check.
  return (
    isRival &&
    before !== null &&
    distance(before, hipsOf(found.legs)) < 0.1 * reachOf(found)
  );
}
