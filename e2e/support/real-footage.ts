// Splices clips of real people into a Motion JPEG file for Chromium's fake camera.
// The clips may not be redistributed, so tests that use them skip unless
// MOTION_CLIPS names the folder that holds them.
import { execFileSync } from "node:child_process";
import { createHash, randomUUID } from "node:crypto";
import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import type { Size } from "@/core/geometry/point";
import { PORTRAIT } from "./dancer-video";

const FPS = 30;
const CLIPS = process.env.MOTION_CLIPS;

export const hasRealFootage = CLIPS !== undefined;

export interface Shot {
  /** A clip's name without `.mp4`, or a picture's path. */
  readonly clip: string;
  readonly mirrored?: boolean;
  /** Shows only its first frame, for this long. */
  readonly stillSeconds?: number;
  /** Stands in for walking from or to the phone, by zooming on that frame. */
  readonly walk?: "back" | "up";
}

function filtersFor(shot: Shot, { width, height }: Size): string {
  const frames = Math.round((shot.stillSeconds ?? 0) * FPS);
  const nearness = shot.walk === "up" ? `on/${frames}` : `(1-on/${frames})`;
  const zoom = shot.walk ? `1/(1-0.75*${nearness})` : "1";
  const still = [
    "trim=end_frame=1",
    `zoompan=z='${zoom}':x='(iw-iw/zoom)/2':y='(ih-ih/zoom)*0.4':d=${frames}:s=${width}x${height}:fps=${FPS}`,
  ];
  return [
    ...(shot.mirrored ? ["hflip"] : []),
    `scale=${width}:${height}:force_original_aspect_ratio=decrease:force_divisible_by=2`,
    `pad=${width}:${height}:-1:-1:gray`,
    ...(frames > 0 ? still : [`fps=${FPS}`]),
    "format=yuvj420p",
  ].join(",");
}

function encode(shot: Shot, size: Size): Buffer {
  const source = path.extname(shot.clip)
    ? shot.clip
    : path.join(CLIPS, `${shot.clip}.mp4`);
  return execFileSync(
    "ffmpeg",
    [
      ...["-v", "error", "-i", source, "-an", "-vf", filtersFor(shot, size)],
      ...["-q:v", "5", "-f", "mjpeg", "-"],
    ],
    { maxBuffer: Infinity },
  );
}

/** Writes the shots as a camera file, unless an earlier run has, and returns its path. */
export function realFootage(shots: readonly Shot[], size = PORTRAIT): string {
  const hash = createHash("sha256")
    .update(JSON.stringify([CLIPS, shots, size]))
    .update(fs.readFileSync(__filename))
    .digest("hex");
  const file = path.join(tmpdir(), `footage-${hash.slice(0, 16)}.mjpeg`);
  if (!fs.existsSync(file)) {
    // Renamed when whole, so that a parallel run never plays half a file.
    const draft = `${file}.${randomUUID()}`;
    fs.writeFileSync(draft, Buffer.concat(shots.map((s) => encode(s, size))));
    fs.renameSync(draft, file);
  }
  return file;
}
