// Tells a cropped photo from its pixel size. Editors keep the EXIF focal length
// after a crop, although it no longer describes the picture.
import type { Size } from "@/core/geometry/point";

/**
 * `unknown` is a photo that was scaled or zoomed, and so may also be a crop. An
 * unfamiliar size counts as `cropped`: the user is then asked for side lengths.
 */
type Cropping = "uncropped" | "cropped" | "unknown";

const SENSOR_ASPECTS = [4 / 3, 3 / 2];
/** Long sides that cameras write. A crop by hand almost never has one. */
const SENSOR_LONG_SIDES = [
  3264, 3648, 3968, 4000, 4032, 4080, 4096, 4128, 4160, 4208, 4224, 4608, 4624,
  4640, 4656, 5184, 5472, 5712, 6000, 6528, 8000, 8064, 8160, 8192, 9248, 12000,
  16320, 16384,
];
/** Long sides that photos are commonly scaled down to. */
const SCALED_LONG_SIDES = [640, 1024, 1280, 1600, 1920, 2016, 2048, 2560];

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
  if (!hasSensorAspect(size)) return "cropped";
  if (!SENSOR_LONG_SIDES.includes(length)) {
    return SCALED_LONG_SIDES.includes(length) ? "unknown" : "cropped";
  }
  const resized = exif.size !== null && longSide(exif.size) !== length;
  // Only some phones include their digital zoom in the focal length.
  const zoomed = exif.digitalZoom > 1.01;
  return resized || zoomed ? "unknown" : "uncropped";
}
