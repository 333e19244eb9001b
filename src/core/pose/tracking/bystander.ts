// When the dancer steps out, the tracker may find someone at the picture's edge.
// This tells such a bystander from her, by where she last stood and by walking.
import type { Point, Size } from "@/core/geometry/point";
import { type Body, hipsOf, reachOf } from "@/core/pose/body";
import { offCentre } from "./subject-selection";

// From the centre, in frame widths.
const EDGE = 0.36;
const OFF_CENTRE = 0.17;

/** In leg lengths. */
const SAME_PLACE = 0.6;

/** Walking back from the phone, she shrinks to less than this. */
const WALK_AWAY_SCALE = 0.65;

export function hasWalked(from: Body, to: Body): boolean {
  "worklet";
  return (
    Math.abs(hipsOf(to.legs).x - hipsOf(from.legs).x) > reachOf(to) ||
    reachOf(to) < WALK_AWAY_SCALE * reachOf(from)
  );
}

/** `dancerAt` is where the dancer last rested, if she has been seen. */
export function isBystander(
  body: Body,
  walkedIn: boolean,
  dancerAt: Point | null,
  size: Size,
): boolean {
  "worklet";
  if (dancerAt === null) return offCentre(body, size) > EDGE;
  const isHerPlace =
    Math.abs(hipsOf(body.legs).x - dancerAt.x) < SAME_PLACE * reachOf(body);
  return !isHerPlace && offCentre(body, size) > (walkedIn ? EDGE : OFF_CENTRE);
}
