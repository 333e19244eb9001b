// Opens an image or a video as the frames that a camera would deliver.
import { spawn } from "node:child_process";
import path from "node:path";
import { text } from "node:stream/consumers";
import sharp from "sharp";
import type { RgbaImage } from "@/core/pose/pose-frame";

export interface TimedPicture extends RgbaImage {
  readonly timestampMs: number;
}

/** The app's camera frames are this long, so larger pictures are scaled to it. */
const LONG_SIDE = 1280;
const IMAGE_FRAMES = 12;
const IMAGE_FPS = 15;
export const VIDEO_FPS = 30;

const IMAGES = /\.(avif|gif|heic|heif|jfif|jpe?g|png|tiff?|webp)$/i;
const VIDEOS = /\.(3gp|avi|m4v|mjpeg|mkv|mov|mp4|mpe?g|mts|webm|y4m)$/i;
/** sharp cannot read these, but ffmpeg can. */
const BITMAPS = /\.bmp$/i;

export const isVideo = (file: string) => VIDEOS.test(file);

export function isMedia(file: string): boolean {
  return [IMAGES, VIDEOS, BITMAPS].some((kind) => kind.test(file));
}

async function readImage(file: string): Promise<RgbaImage> {
  const image = sharp(file, { autoOrient: true, failOn: "error" });
  if ((await image.metadata()).compression === "hevc") {
    throw new Error("HEIC photos cannot be decoded here; export it as JPEG");
  }
  const { data, info } = await image
    .resize(LONG_SIDE, LONG_SIDE, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .toColourspace("srgb")
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { rgba: data, width: info.width, height: info.height };
}

/** Splits a stream of PAM pictures, each of which states its own size. */
async function* pamPictures(
  stream: AsyncIterable<Buffer>,
): AsyncGenerator<RgbaImage> {
  let header = "";
  let picture: RgbaImage | null = null;
  let filled = 0;
  for await (let chunk of stream) {
    while (chunk.length > 0) {
      if (picture) {
        const part = chunk.subarray(0, picture.rgba.length - filled);
        picture.rgba.set(part, filled);
        filled += part.length;
        chunk = chunk.subarray(part.length);
        if (filled < picture.rgba.length) continue;
        yield picture;
        [header, picture, filled] = ["", null, 0];
      } else {
        header += String.fromCharCode(chunk[0]);
        chunk = chunk.subarray(1);
        if (!header.endsWith("ENDHDR\n")) continue;
        const [, width, height] = /WIDTH (\d+)\nHEIGHT (\d+)/
          .exec(header)!
          .map(Number);
        picture = { rgba: new Uint8Array(width * height * 4), width, height };
      }
    }
  }
}

/** Upright, in square pixels and at the camera's rate. */
async function* readWithFfmpeg(
  file: string,
  fps: number,
): AsyncGenerator<RgbaImage> {
  const limit = (side: string) => `'min(${LONG_SIDE},${side})'`;
  const filters = `fps=${fps}:eof_action=pass,scale=iw*sar:ih,scale=${limit("iw")}:${limit("ih")}:force_original_aspect_ratio=decrease`;
  const ffmpeg = spawn("ffmpeg", [
    ...["-nostdin", "-v", "error", "-xerror", "-protocol_whitelist", "file"],
    ...["-i", path.resolve(file), "-an", "-vf", filters],
    ...["-pix_fmt", "rgba", "-c:v", "pam", "-f", "image2pipe", "-"],
  ]);
  const stderr = text(ffmpeg.stderr);
  const ended = new Promise<number | null | "absent">((resolve) => {
    ffmpeg.on("error", () => resolve("absent")).on("close", resolve);
  });
  try {
    yield* pamPictures(ffmpeg.stdout);
    const status = await ended;
    if (status === "absent")
      throw new Error("reading it needs ffmpeg, which is not on the PATH");
    if (status !== 0)
      throw new Error(`ffmpeg: ${(await stderr).trim().split("\n").at(-1)}`);
  } finally {
    ffmpeg.kill();
  }
}

/** An image counts as 12 frames at 15 a second. */
export async function* framesOf(
  file: string,
  videoFps = VIDEO_FPS,
): AsyncGenerator<TimedPicture> {
  const [fps, repeats] = isVideo(file)
    ? [videoFps, 1]
    : [IMAGE_FPS, IMAGE_FRAMES];
  const pictures =
    isVideo(file) || BITMAPS.test(file)
      ? readWithFfmpeg(file, fps)
      : [await readImage(file)];
  let count = 0;
  for await (const picture of pictures) {
    for (let i = 0; i < repeats; i++)
      yield { ...picture, timestampMs: (1000 * count++) / fps };
  }
  if (count === 0) throw new Error("it holds no picture");
}
