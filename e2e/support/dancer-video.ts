// Renders a timeline of the drawn dancer as a Motion JPEG file for Chromium's fake camera.
import { createHash, randomUUID } from "node:crypto";
import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createCanvas } from "@napi-rs/canvas";
import type { Size } from "@/core/geometry/point";
import { drawScene } from "@/testing/dancer/draw-dancer";
import { type DancerJoints, jointsIn } from "@/testing/dancer/skeleton";
import { poseAt, secondsOf, type Timeline } from "@/testing/dancer/timeline";

/** Chromium plays an .mjpeg file at this rate, in a loop. */
const FPS = 30;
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

function cachePath(timeline: Timeline, size: Size): string {
  const hash = createHash("sha256").update(JSON.stringify([timeline, size]));
  for (const name of fs.readdirSync(DRAWING_CODE)) {
    if (name.endsWith(".ts")) {
      hash.update(fs.readFileSync(path.join(DRAWING_CODE, name)));
    }
  }
  return path.join(tmpdir(), `dancer-${hash.digest("hex").slice(0, 16)}.mjpeg`);
}

function encode(timeline: Timeline, size: Size): Buffer {
  const canvas = createCanvas(size.width, size.height);
  const jpegs = new Map<string, Buffer>();
  const length = Math.round(secondsOf(timeline) * FPS);
  const frames = Array.from({ length }, (_, i) => {
    const pose = poseAt(timeline, i / FPS);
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
  const file = cachePath(timeline, size);
  if (!fs.existsSync(file)) {
    // Renamed when whole, so that a parallel run never plays half a file.
    const draft = `${file}.${randomUUID()}`;
    fs.writeFileSync(draft, encode(timeline, size));
    fs.renameSync(draft, file);
  }
  return {
    path: file,
    size,
    seconds: secondsOf(timeline),
    jointsAt(atSec) {
      const pose = poseAt(timeline, atSec);
      return pose && jointsIn(size, pose);
    },
  };
}
