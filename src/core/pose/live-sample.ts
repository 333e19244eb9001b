import type { Point, Size } from "@/core/geometry/point";

export const MODES = ["side", "front", "back"] as const;
export type Mode = (typeof MODES)[number];

export interface Leg {
  readonly hip: Point;
  readonly knee: Point;
  readonly ankle: Point;
  /** The joint that the angle is taken to: the knee when the ankle is unsure. */
  readonly end: "ankle" | "knee";
}

/** What one camera frame shows, in the upright pixels of its recording. */
export interface LegView {
  readonly size: Size;
  /** Null when nobody is in the frame. */
  readonly legs: readonly [Leg, Leg] | null;
  /** Null when the frame does not count; any legs are then drawn grey. */
  readonly angleDeg: number | null;
}

export interface LiveSample extends LegView {
  /** When the frame was captured, on the clock of `Date.now()`. */
  readonly timestampMs: number;
}

/** The median frame of a hold that beat the best so far. */
export interface HeldBest extends LiveSample {
  readonly angleDeg: number;
  readonly confidence: number;
  /** Null unless this hold was clearly an extension in one direction. */
  readonly direction: Mode | null;
}
