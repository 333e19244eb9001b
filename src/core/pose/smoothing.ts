import { distance } from "@/core/geometry/point";
import { buildLegs, type Legs, pairedWith } from "./body";

const SETTLE_MS = 250;

/** A joint that moves this share of her reach is moving, and is not held back. */
const MOVEMENT = 0.07;

/** Evens out the shiver of a still joint, and keeps each leg in its place. */
export function smoothed(
  last: Legs,
  next: Legs,
  reach: number,
  elapsedMs: number,
): Legs {
  "worklet";
  const paired = pairedWith(last, next);
  const ease = 1 - Math.exp(-elapsedMs / SETTLE_MS);
  return buildLegs((side, joint) => {
    const from = last[side][joint];
    const to = paired[side][joint];
    const share = Math.min(
      1,
      ease + (distance(from, to) / (MOVEMENT * reach)) ** 2,
    );
    return {
      x: from.x + (to.x - from.x) * share,
      y: from.y + (to.y - from.y) * share,
      score: to.score,
    };
  });
}
