import type { Size } from "@/core/geometry/point";

// Tells a cropped photo from its pixel size. Editors keep the EXIF focal length
// after a crop, although it no longer describes the picture.

/** `unknown` is a photo that was either scaled down or cropped to its own shape. */
export type Cropping = "uncropped" | "cropped" | "unknown";

const SENSOR_ASPECTS = [4 / 3, 3 / 2];
/** Cameras write whole JPEG blocks along the long side; a crop by hand rarely does. */
const BLOCK_PX = 16;
/** The long side of an 8 MP sensor. */
const MIN_SENSOR_PX = 3264;

const longSide = ({ width, height }: Size) => Math.max(width, height);

export function hasSensorAspect(size: Size): boolean {
  const aspect = longSide(size) / Math.min(size.width, size.height);
  return SENSOR_ASPECTS.some((known) => Math.abs(aspect / known - 1) < 0.01);
}

export function detectCropping(
  size: Size,
  exif: { readonly size: Size | null; readonly digitalZoom: number },
): Cropping {
  const length = longSide(size);
  if (!hasSensorAspect(size) || length % BLOCK_PX !== 0) return "cropped";
  const resized = exif.size !== null && longSide(exif.size) !== length;
  // Only some phones include their digital zoom in the focal length.
  const zoomed = exif.digitalZoom > 1.01;
  return length < MIN_SENSOR_PX || resized || zoomed ? "unknown" : "uncropped";
}
