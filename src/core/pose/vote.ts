// Looks that agree on where the legs point add up; those that differ count against.
import type { Size } from "@/core/geometry/point";
import {
  buildLegs,
  gapDeg,
  keypoint,
  type Legs,
  pairedWith,
  spreadDeg,
  surenessOf,
  tipOf,
} from "./body";
import { isInside } from "./crop";
import { MIN_SCORE } from "./leg-angle";

interface Ballot {
  readonly legs: Legs;
  readonly weight: number;
}

const AGREE_DEG = 12;
const DISSENT = 0.5;
const CONTINUITY = 0.2;
const STEP_DEG = 15;
const SHUT_DEG = 5;

/** The support at which a joint scores 0.5. A knee misleads when the leg is bent. */
const TRUSTED = { hip: 0.3, knee: 0.7, ankle: 0.33 };

function calibrated(support: number, trusted: number): number {
  "worklet";
  return support < trusted
    ? (MIN_SCORE * Math.max(0, support)) / trusted
    : MIN_SCORE + ((1 - MIN_SCORE) * (support - trusted)) / (1 - trusted);
}

/**
 * While MoveNet is alone, the last frame is its check. A faint ankle is believed
 * if it carries on from a sure pose. Legs that snap shut are not: that is how a
 * lost leg looks.
 */
export function carriedOn(last: Legs, legs: Legs): Legs {
  "worklet";
  const follows =
    surenessOf(last) >= MIN_SCORE &&
    gapDeg(last, pairedWith(last, legs)) < STEP_DEG;
  const isCollapse = !follows && spreadDeg(legs) < SHUT_DEG;
  return buildLegs((side, joint) => {
    const point = legs[side][joint];
    if (isCollapse) return keypoint(point, point.score / 4);
    const isHelped =
      follows && joint === "ankle" && tipOf(legs[side]) === point;
    return isHelped
      ? keypoint(point, Math.min(1, point.score + CONTINUITY))
      : point;
  });
}

function strengthOf(ballots: readonly Ballot[]): number {
  "worklet";
  return ballots.reduce(
    (sum, { legs, weight }) => sum + weight * surenessOf(legs),
    0,
  );
}

/** The mean of the winning looks, with calibrated scores. */
export function vote(ballots: readonly Ballot[], size: Size): Legs {
  "worklet";
  const camps = ballots.map(({ legs }) =>
    ballots.filter(
      (other) => gapDeg(legs, pairedWith(legs, other.legs)) < AGREE_DEG,
    ),
  );
  const winners = camps.reduce((a, b) =>
    strengthOf(b) > strengthOf(a) ? b : a,
  );
  const against = DISSENT * (strengthOf(ballots) - strengthOf(winners));
  const turnout = ballots.reduce((sum, { weight }) => sum + weight, 0);
  const paired = winners.map(({ legs }) => pairedWith(winners[0].legs, legs));
  return buildLegs((side, joint) => {
    let support = 0;
    let x = 0;
    let y = 0;
    for (let i = 0; i < winners.length; i++) {
      const point = paired[i][side][joint];
      const share = winners[i].weight * point.score + 1e-6;
      support += share;
      x += share * point.x;
      y += share * point.y;
    }
    x /= support;
    y /= support;
    const score = calibrated(
      Math.min(1, (support - against) / turnout),
      TRUSTED[joint],
    );
    return { x, y, score: isInside(size, { x, y }) ? score : 0 };
  });
}
