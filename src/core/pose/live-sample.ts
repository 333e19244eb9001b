// What the pose pipeline tells the rest of the app: samples and holds.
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

export interface TimedLegView extends LegView {
  /** When the frame was captured, on the JS thread's `performance.now()`. */
  readonly timestampMs: number;
}

export interface LiveSample extends TimedLegView {
  /**
   * `none` unless an extension or a split is under way. It is `unheld` until
   * she has held it, which is when to say "keep holding".
   */
  readonly lift: "none" | "unheld" | "held";
  /** Someone is wholly in view, whether or not her legs are read. */
  readonly isInView: boolean;
  /** Someone has a foot outside the picture. Both flags are debounced, and never both true. */
  readonly footOutside: boolean;
}

/** An extension or a split that was held, and that both models saw. */
export interface DetectedHold extends TimedLegView {
  /** One for each lift, and another if the leg is carried to a new direction. */
  readonly id: number;
  readonly angleDeg: number;
  readonly confidence: number;
  /** Null in doubt. A straddle is `side`, and a front split `front`. */
  readonly direction: Mode | null;
  /** A split on the floor. A standing split is an extension. */
  readonly isSplit: boolean;
  /** When the leg left the floor. */
  readonly liftStartMs: number;
  /** Null while the leg is still up. */
  readonly liftEndMs: number | null;
}
