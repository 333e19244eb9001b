// How large a photo may be, and the sizes to decode and store it at.
import { withLongSide } from "@/core/geometry/fit";
import type { Size } from "@/core/geometry/point";

/** The most that is decoded at full size, at 4 bytes a pixel. */
export const MAX_MEGAPIXELS = 120;

/** The most that is opened by scaling while decoding. */
const MAX_SUBSAMPLED_MEGAPIXELS = 250;

/** JPEG decodes directly at a quarter of each side, which takes 200 MP to 12.5. */
export const SUBSAMPLING = 4;

const megapixelsOf = ({ width, height }: Size) => (width * height) / 1e6;

export const isTooLarge = (size: Size) => megapixelsOf(size) > MAX_MEGAPIXELS;

/** The size to decode a photo at, or null if it needs no subsampling or is past it. */
export function subsampledSize(size: Size): Size | null {
  if (!isTooLarge(size) || megapixelsOf(size) > MAX_SUBSAMPLED_MEGAPIXELS) {
    return null;
  }
  return {
    width: Math.floor(size.width / SUBSAMPLING),
    height: Math.floor(size.height / SUBSAMPLING),
  };
}

export const scaledDown = (size: Size, maxLongSide: number): Size =>
  withLongSide(size, Math.min(maxLongSide, Math.max(size.width, size.height)));
