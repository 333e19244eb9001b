// Renders the drawn dancer to RGBA pixels in Node.
import { createCanvas } from "@napi-rs/canvas";
import type { Size } from "@/core/geometry/point";
import type { RgbaImage } from "@/core/pose/pose-frame";
import type { Brush } from "./brush";
import { drawScene } from "./draw-dancer";
import type { DancerPose } from "./skeleton";

/** The pixels of whatever `draw` draws, in Node. */
export function pictureOf(size: Size, draw: (brush: Brush) => void): RgbaImage {
  const { width, height } = size;
  const brush = createCanvas(width, height).getContext("2d");
  draw(brush);
  return { rgba: brush.getImageData(0, 0, width, height).data, width, height };
}

/** The dancer in her studio, or the empty studio. */
export function dancerPicture(size: Size, pose: DancerPose | null): RgbaImage {
  return pictureOf(size, (brush) => drawScene(brush, size, pose));
}
