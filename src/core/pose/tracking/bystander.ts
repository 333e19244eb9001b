// When the dancer steps out, the tracker may find someone at the picture's edge.
// This tells such a bystander from her, by where she last stood and by walking.
import { distance, type Point, type Size } from "@/core/geometry/point";
import { type Body, hipsOf, reachOf } from "@/core/pose/body";
import { offCentre } from "./subject-selection";

export interface PositionHistory {
  readonly foundAt: Point;
  readonly foundReach: number;
  /** Someone who has walked into place is more likely the dancer. */
  hasWalked: boolean;
  /** Where the subject has stayed, and since when. */
  restingAt: Point;
  restingSinceMs: number;
}

// From the centre, in frame widths.
const EDGE = 0.36;
const OFF_CENTRE = 0.17;

// In leg lengths.
const SAME_PLACE = 0.6;
const WALK = 1;
const SWAY = 0.25;

/** Walking back from the phone, she shrinks to less than this. */
const WALK_AWAY_SCALE = 0.65;
const REST_MS = 700;

export function createPositionHistory(
  body: Body,
  nowMs: number,
): PositionHistory {
  "worklet";
  const at = hipsOf(body.legs);
  return {
    foundAt: at,
    foundReach: reachOf(body),
    hasWalked: false,
    restingAt: at,
    restingSinceMs: nowMs,
  };
}

export function updatePositionHistory(
  state: PositionHistory,
  body: Body,
  nowMs: number,
): void {
  "worklet";
  const hips = hipsOf(body.legs);
  const reach = reachOf(body);
  state.hasWalked ||=
    Math.abs(hips.x - state.foundAt.x) > WALK * reach ||
    reach < WALK_AWAY_SCALE * state.foundReach;
  if (distance(hips, state.restingAt) > SWAY * reach) {
    state.restingAt = hips;
    state.restingSinceMs = nowMs;
  }
}

export function isResting(state: PositionHistory, nowMs: number): boolean {
  "worklet";
  return nowMs - state.restingSinceMs >= REST_MS;
}

/** `dancerAt` is where the dancer last rested, if she has been seen. */
export function isBystander(
  { hasWalked }: PositionHistory,
  body: Body,
  dancerAt: Point | null,
  size: Size,
): boolean {
  "worklet";
  if (dancerAt === null) return offCentre(body, size) > EDGE;
  const isHerPlace =
    Math.abs(hipsOf(body.legs).x - dancerAt.x) < SAME_PLACE * reachOf(body);
  return !isHerPlace && offCentre(body, size) > (hasWalked ? EDGE : OFF_CENTRE);
}
