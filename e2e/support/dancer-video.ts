// Renders a timeline of the drawn dancer as a Motion JPEG file for Chromium's fake camera.
import fs from "node:fs";
import path from "node:path";
import { createCanvas } from "@napi-rs/canvas";
import type { Size } from "@/core/geometry/point";
import { drawScene } from "@/testing/dancer/draw-dancer";
import { type DancerJoints, jointsIn } from "@/testing/dancer/skeleton";
import { poseAt, secondsOf, type Timeline } from "@/testing/dancer/timeline";
import { CAMERA_FPS, cameraFile } from "./camera-file";

const DRAWING_CODE = path.join(__dirname, "../../src/testing/dancer");

export const PORTRAIT: Size = { width: 720, height: 1280 };
export const LANDSCAPE: Size = { width: 1280, height: 720 };

export interface DancerVideo {
  /** For Chromium's `--use-file-for-fake-video-capture`. */
  readonly path: string;
  readonly size: Size;
  readonly seconds: number;
  /** Her true joints in the video's pixels, or null while she is away. */
  jointsAt(atSec: number): DancerJoints | null;
}

function encode(timeline: Timeline, size: Size): Buffer {
  const canvas = createCanvas(size.width, size.height);
  const jpegs = new Map<string, Buffer>();
  const length = Math.round(secondsOf(timeline) * CAMERA_FPS);
  const frames = Array.from({ length }, (_, i) => {
    const pose = poseAt(timeline, i / CAMERA_FPS);
    const key = JSON.stringify(pose);
    if (!jpegs.has(key)) {
      drawScene(canvas.getContext("2d"), size, pose);
      jpegs.set(key, canvas.toBuffer("image/jpeg", 88));
    }
    return jpegs.get(key)!;
  });
  return Buffer.concat(frames);
}

/** Writes the timeline as a camera file, unless an earlier run has. */
export function dancerVideo(timeline: Timeline, size = PORTRAIT): DancerVideo {
  const sources = fs
    .readdirSync(DRAWING_CODE)
    .filter((name) => name.endsWith(".ts"))
    .map((name) => path.join(DRAWING_CODE, name));
  return {
    path: cameraFile([timeline, size], sources, () => encode(timeline, size)),
    size,
    seconds: secondsOf(timeline),
    jointsAt(atSec) {
      const pose = poseAt(timeline, atSec);
      return pose && jointsIn(size, pose);
    },
  };
}
