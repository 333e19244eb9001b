// The estimator's input and output: a camera frame, and the pose found in it.
import type { Point, Size } from "@/core/geometry/point";
import type { Pixels } from "./crop";
import type { DetectedHold } from "./live-sample";

export interface Keypoint extends Point {
  /** From 0 to 1. In a `PoseFrame`, 0.5 and up means that it can be trusted. */
  readonly score: number;
}

export type JointName = `${"left" | "right"}${"Hip" | "Knee" | "Ankle"}`;

/** Two estimates whose legs differ by less than this show the same pose. */
export const SAME_POSE_DEG = 8;

/**
 * How far a pose can be believed. Any of them may make a hold, which BlazePose
 * then checks unless it is `verified`.
 * - `unknownBody`: it may be furniture, and is not drawn.
 * - `suspect`: it follows a jump that no leg can make, and is drawn grey.
 * - `unverified`: MoveNet alone.
 * - `verified`: BlazePose's joints are part of it.
 */
export type PoseStatus = "unknownBody" | "suspect" | "unverified" | "verified";

export interface PoseClass extends Pick<DetectedHold, "direction" | "isSplit"> {
  /** The legs have passed the straight line. */
  readonly isOversplit: boolean;
}

export interface PoseFrame {
  readonly timestampMs: number;
  /** In the frame's pixels. Which leg is called left is arbitrary, but steady. */
  readonly keypoints: Readonly<Record<JointName, Keypoint>>;
  /** Changes when the estimator starts on another body. */
  readonly person: number;
  readonly status: PoseStatus;
  /** Null unless this is the dancer in an extension or a split. Nothing else sets a best. */
  readonly poseClass: PoseClass | null;
}

export interface FrameInfo extends Size {
  readonly timestampMs: number;
  /** Names the camera. Nothing carries over from one camera to another. */
  readonly source: string;
}

export interface CameraFrame extends FrameInfo, Pixels {
  /** Android's front camera: the preview and pictures mirror these pixels. */
  readonly isShownMirrored: boolean;
}

export interface RgbaImage extends Size {
  readonly rgba: Uint8Array | Uint8ClampedArray;
}

export interface PoseEstimator<Frame extends FrameInfo> {
  /** Null when nobody is in the frame. */
  estimate(frame: Frame): PoseFrame | null;
}

/** A busy phone can stall for this long between frames. */
const MAX_GAP_MS = 2000;

/** False after a pause, a rotation or a change of camera. */
export function isContinuous(last: FrameInfo | null, next: FrameInfo): boolean {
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

/** The frame without its pixels, which are valid only while it is analysed. */
export function infoOf(frame: FrameInfo): FrameInfo {
  "worklet";
  const { width, height, timestampMs, source } = frame;
  return { width, height, timestampMs, source };
}

/** Shares the image's memory. */
export function frameFromRgba(
  { rgba, width, height }: RgbaImage,
  timestampMs: number,
  source: string,
): CameraFrame {
  return {
    words: new Int32Array(rgba.buffer, rgba.byteOffset, width * height),
    width,
    height,
    stride: width,
    bgra: false,
    isShownMirrored: false,
    timestampMs,
    source,
  };
}
