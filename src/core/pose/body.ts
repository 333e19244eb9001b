import { bearingDeg } from "@/core/geometry/angles";
import { distance, midpoint, type Point } from "@/core/geometry/point";
import type { Keypoint } from "./pose-frame";

export interface LegPoints {
  readonly hip: Keypoint;
  readonly knee: Keypoint;
  readonly ankle: Keypoint;
}

export type Legs = readonly [LegPoints, LegPoints];

/** What one look of one model found, in frame pixels, with its raw scores. */
export interface Body {
  readonly legs: Legs;
  /** Midway between the shoulders. */
  readonly neck: Keypoint;
}

export function keypoint(at: Point, score: number): Keypoint {
  "worklet";
  return { x: at.x, y: at.y, score };
}

/** New legs, joint by joint. */
export function buildLegs(
  jointAt: (side: number, joint: keyof LegPoints) => Keypoint,
): Legs {
  "worklet";
  const leg = (side: number) => ({
    hip: jointAt(side, "hip"),
    knee: jointAt(side, "knee"),
    ankle: jointAt(side, "ankle"),
  });
  return [leg(0), leg(1)];
}

export function hipsOf(legs: Legs): Point {
  "worklet";
  return midpoint(legs[0].hip, legs[1].hip);
}

export function torsoOf(body: Body): number {
  "worklet";
  return distance(hipsOf(body.legs), body.neck);
}

/** How far from the hips a straight leg could reach, found or not. */
export function reachOf(body: Body): number {
  "worklet";
  const hips = hipsOf(body.legs);
  const lengthOf = ({ knee, ankle }: LegPoints) =>
    Math.min(knee.score, ankle.score) > 0.2
      ? distance(hips, knee) + distance(knee, ankle)
      : 0;
  return Math.max(
    1.5 * torsoOf(body),
    lengthOf(body.legs[0]),
    lengthOf(body.legs[1]),
    1,
  );
}

/** The ankle, or a clear knee when the ankle is hidden. */
export function tipOf({ knee, ankle }: LegPoints): Keypoint {
  "worklet";
  return ankle.score < 0.15 && knee.score > 0.5 ? knee : ankle;
}

/** The weakest score among the joints that give the angle. */
export function surenessOf([a, b]: Legs): number {
  "worklet";
  return Math.min(a.hip.score, b.hip.score, tipOf(a).score, tipOf(b).score);
}

/** The larger of the two legs' differences in direction, leg for leg. */
export function gapDeg(a: Legs, b: Legs): number {
  "worklet";
  const gapOf = (side: number) => {
    const turn =
      bearingDeg(hipsOf(a), tipOf(a[side])) -
      bearingDeg(hipsOf(b), tipOf(b[side]));
    return Math.abs(turn - 360 * Math.round(turn / 360));
  };
  return Math.max(gapOf(0), gapOf(1));
}

/** Models mix up left and right, so legs are paired by where they point. */
export function pairedWith(reference: Legs, legs: Legs): Legs {
  "worklet";
  const swapped: Legs = [legs[1], legs[0]];
  return gapDeg(reference, swapped) < gapDeg(reference, legs) ? swapped : legs;
}
