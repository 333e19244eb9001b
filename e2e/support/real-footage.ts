// Converts a clip of a real person to a Motion JPEG file for Chromium's fake camera.
// The clips may not be redistributed, so tests that use them skip unless
// MOTION_CLIPS names the folder that holds them.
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

/** The path of the camera file for a clip, which is named without `.mp4`. */
export function realFootage(clip: string): string {
  const source = path.join(CLIPS, `${clip}.mp4`);
  return cameraFile(source, [__filename], () =>
    execFileSync(
      "ffmpeg",
      [
        ...["-v", "error", "-i", source, "-an", "-vf", FILTERS],
        ...["-q:v", "5", "-f", "mjpeg", "-"],
      ],
      { maxBuffer: Infinity },
    ),
  );
}
