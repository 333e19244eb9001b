import type { Size } from "@/core/geometry/point";

export interface PhotoFile {
  readonly bytes: Uint8Array;
  /** The stored size, before the EXIF orientation. Null if the header was not read. */
  readonly headerSize: Size | null;
  readonly isJpeg: boolean;
}

interface UprightJpeg {
  readonly jpeg: Uint8Array;
  readonly size: Size;
}

/**
 * Re-encodes a photo upright, scaled down to `maxLongSide`, on white and without
 * metadata. It is `tooLarge` past `MAX_MEGAPIXELS`, unless the platform can
 * scale it while decoding.
 */
export declare function toUprightJpeg(
  file: PhotoFile,
  maxLongSide: number,
): Promise<UprightJpeg | "tooLarge" | "undecodable">;
