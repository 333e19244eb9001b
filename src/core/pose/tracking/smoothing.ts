// Adaptive exponential smoothing: strong on a still joint, none on a moving one.
import { distance } from "@/core/geometry/point";
import { buildLegs, type Legs, pairedWith } from "@/core/pose/body";

const SETTLE_MS = 250;

/** A joint that moves this fraction of her reach is moving, and is not held back. */
const MOVEMENT = 0.07;

/** Also keeps each leg at its index, which the models do not. */
export function smoothLegs(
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
    const weight = Math.min(
      1,
      ease + (distance(from, to) / (MOVEMENT * reach)) ** 2,
    );
    return {
      x: from.x + (to.x - from.x) * weight,
      y: from.y + (to.y - from.y) * weight,
      score: to.score,
    };
  });
}
