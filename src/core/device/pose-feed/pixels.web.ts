import { withLongSide } from "@/core/geometry/fit";
import { STILL_LONG_SIDE, STILL_QUALITY } from "./pose-feed";

const AS_RGBA = { format: "RGBA" } as const;

let reused = new ImageData(1, 1);

function brushFor(width: number, height: number) {
  const canvas = new OffscreenCanvas(width, height);
  return canvas.getContext("2d", { willReadFrequently: true })!;
}

/** The frame's upright pixels, valid until the next call. */
export async function pixelsOf(
  frame: VideoFrame & { rotation?: number },
): Promise<ImageData> {
  const { displayWidth: width, displayHeight: height } = frame;
  // A copy is five times faster than a canvas, but it neither turns nor scales.
  if (frame.rotation || frame.allocationSize(AS_RGBA) !== width * height * 4) {
    const brush = brushFor(width, height);
    brush.drawImage(frame, 0, 0);
    return brush.getImageData(0, 0, width, height);
  }
  if (reused.width !== width || reused.height !== height)
    reused = new ImageData(width, height);
  await frame.copyTo(reused.data, AS_RGBA);
  return reused;
}

export function copyOf({ data, width }: ImageData): ImageData {
  return new ImageData(data.slice(), width);
}

export async function stillOf(pixels: ImageData): Promise<ArrayBuffer> {
  const whole = brushFor(pixels.width, pixels.height);
  whole.putImageData(pixels, 0, 0);
  const { width, height } = withLongSide(pixels, STILL_LONG_SIDE);
  const small = brushFor(width, height);
  small.imageSmoothingQuality = "medium";
  small.drawImage(whole.canvas, 0, 0, width, height);
  const jpeg = await small.canvas.convertToBlob({
    type: "image/jpeg",
    quality: STILL_QUALITY,
  });
  return jpeg.arrayBuffer();
}
