// Reads a VideoFrame as RGBA pixels, and encodes pixels as a JPEG, in a worker.
import { PICTURE_QUALITY } from "./pose-feed";

const AS_RGBA = { format: "RGBA" } as const;

let reused = new ImageData(1, 1);

function createContext(width: number, height: number) {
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
    const context = createContext(width, height);
    context.drawImage(frame, 0, 0);
    return context.getImageData(0, 0, width, height);
  }
  if (reused.width !== width || reused.height !== height)
    reused = new ImageData(width, height);
  await frame.copyTo(reused.data, AS_RGBA);
  return reused;
}

export function copyOf({ data, width }: ImageData): ImageData {
  return new ImageData(data.slice(), width);
}

export async function encodeJpeg(pixels: ImageData): Promise<Uint8Array> {
  const context = createContext(pixels.width, pixels.height);
  context.putImageData(pixels, 0, 0);
  const jpeg = await context.canvas.convertToBlob({
    type: "image/jpeg",
    quality: PICTURE_QUALITY,
  });
  return new Uint8Array(await jpeg.arrayBuffer());
}
