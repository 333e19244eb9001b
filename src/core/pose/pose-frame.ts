import type { Point, Size } from "@/core/geometry/point";
import type { Mode } from "./live-sample";

export interface Keypoint extends Point {
  /** From 0 to 1. In a `PoseFrame`, 0.5 and up means that it can be trusted. */
  readonly score: number;
}

export type JointName = `${"left" | "right"}${"Hip" | "Knee" | "Ankle"}`;

/** Two looks whose legs differ by less than this show the same pose. */
export const SAME_POSE_DEG = 8;

/** What the second model read in an earlier frame. */
export interface SecondLook {
  readonly timestampMs: number;
  readonly angleDeg: number;
  readonly direction: Mode | null;
}

export interface PoseFrame {
  readonly timestampMs: number;
  /** In the frame's pixels. Which leg is called left is arbitrary, but steady. */
  readonly keypoints: Readonly<Record<JointName, Keypoint>>;
  /** Changes when the estimator starts on another body. */
  readonly person: number;
  /** A second model has seen this same pose, so it may set a best. */
  readonly confirmed: boolean;
  /** An extension or a split. No other pose sets a best. */
  readonly isExtension: boolean;
  /** Null unless the pose is clearly an extension in one direction. */
  readonly direction: Mode | null;
  /** The latest one that was sure of this person's legs. */
  readonly secondLook: SecondLook | null;
}

export interface FrameInfo extends Size {
  readonly timestampMs: number;
  /** Names the camera. Nothing carries over from one camera to another. */
  readonly source: string;
}

export interface PoseEstimator<Frame extends FrameInfo> {
  /** Null when nobody is in the frame. */
  estimate(frame: Frame): PoseFrame | null;
}

const MAX_GAP_MS = 700;

/** False after a pause, a rotation or a change of camera. */
export function continues(last: FrameInfo | null, next: FrameInfo): boolean {
  "worklet";
  return (
    last !== null &&
    last.source === next.source &&
    last.width === next.width &&
    last.height === next.height &&
    next.timestampMs >= last.timestampMs &&
    next.timestampMs - last.timestampMs <= MAX_GAP_MS
  );
}

/** The frame without its pixels, which are only on loan. */
export function infoOf(frame: FrameInfo): FrameInfo {
  "worklet";
  const { width, height, timestampMs, source } = frame;
  return { width, height, timestampMs, source };
}

/** The pose as a mirror shows it. */
export function mirrored(pose: PoseFrame, width: number): PoseFrame {
  "worklet";
  const keypoints = { ...pose.keypoints };
  for (const name of Object.keys(keypoints) as JointName[]) {
    const { x, y, score } = keypoints[name];
    keypoints[name] = { x: width - x, y, score };
  }
  return { ...pose, keypoints };
}
