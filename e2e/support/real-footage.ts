// Converts clips and photos of real people to Motion JPEG files for Chromium's fake
// camera. They may not be redistributed, so tests that use them skip unless
// MOTION_CLIPS names the clips' folder, which has the photos in `ballet` beside it.
import { execFileSync } from "node:child_process";
import path from "node:path";
import { CAMERA_FPS, cameraFile } from "./camera-file";
import { PORTRAIT } from "./dancer-video";

const CLIPS = process.env.MOTION_CLIPS;

export const hasRealFootage = CLIPS !== undefined;

const { width, height } = PORTRAIT;
const FILTERS = [
  `scale=${width}:${height}:force_original_aspect_ratio=decrease:force_divisible_by=2`,
  `pad=${width}:${height}:-1:-1:gray`,
  `fps=${CAMERA_FPS}`,
  "format=yuvj420p",
].join(",");

const encode = (...input: string[]) =>
  execFileSync(
    "ffmpeg",
    [
      ...["-v", "error", ...input, "-an", "-vf", FILTERS],
      ...["-q:v", "5", "-f", "mjpeg", "-"],
    ],
    { maxBuffer: Infinity },
  );

/** The path of the camera file for a clip, which is named without `.mp4`. */
export function realFootage(clip: string): string {
  const source = path.join(CLIPS, `${clip}.mp4`);
  return cameraFile(source, [__filename], () => encode("-i", source));
}

/** A camera file that shows each photo for 5 s. They are named without `.jpg`. */
export function realPhotos(...photos: string[]): string {
  const sources = photos.map((name) =>
    path.join(CLIPS, `../ballet/${name}.jpg`),
  );
  return cameraFile(sources, [__filename], () =>
    Buffer.concat(
      sources.map((source) => encode("-loop", "1", "-t", "5", "-i", source)),
    ),
  );
}
