import type { Size } from "@/core/geometry/point";
import type { Tilt } from "@/core/geometry/tilt";

/** What is known of the camera that took a photo. */
export interface PhotoInfo {
  readonly size: Size;
  /** The lens's 35 mm equivalent, or null when unknown. A crop keeps it. */
  readonly focal35Mm: number | null;
  /** Known only for a photo taken in the app. */
  readonly tilt: Tilt | null;
}

/** The app's own copy of a photo: upright, scaled and without metadata. */
export interface Photo extends PhotoInfo {
  readonly jpeg: Uint8Array;
}
