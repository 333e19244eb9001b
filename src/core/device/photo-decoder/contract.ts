import type { Size } from "@/core/geometry/point";

export interface UprightJpeg {
  readonly jpeg: Uint8Array;
  readonly size: Size;
}

/**
 * The picture turned upright, at the size that `sizeFor` gives it, on white and
 * without metadata. It is `refused` when `sizeFor` gives none.
 */
export declare function uprightJpeg(
  bytes: Uint8Array,
  sizeFor: (upright: Size) => Size | null,
): Promise<UprightJpeg | "refused" | "undecodable">;
