// Encodes an image source as a JPEG on white, through an offscreen canvas.
import type { Size } from "@/core/geometry/point";

/** Takes the pixels at once, so a live video gives the frame of this moment. */
export async function encodeJpeg(
  source: CanvasImageSource,
  { width, height }: Size,
): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(width, height);
  // The pixels go straight to the encoder, so a trip to the GPU is wasted.
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error("No memory for the picture");
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "medium";
  context.drawImage(source, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: 0.9 });
  return new Uint8Array(await blob.arrayBuffer());
}
