import { mapPoint, type Quad } from "@/core/geometry/homography";
import type { Tilt } from "@/core/geometry/tilt";
import type { ManualMeasurement } from "@/core/records/measurements";
import { floorByCorners, floorByTilt, type Shot } from "./floor-plane";
import { overheadPicture, plainPicture, type Picture } from "./picture";
import { openingVee, type Vee } from "./vee";

/** The app's own copy of a photo: upright, scaled and without metadata. */
export interface Photo extends Shot {
  readonly jpeg: Uint8Array;
  /** Known only for a photo taken in the app. */
  readonly tilt: Tilt | null;
}

/** All that she can change in the editor. */
export interface Draft extends Vee {
  readonly topDownMethod: ManualMeasurement["topDownMethod"];
  /** Spots on the photo, once she has placed them. */
  readonly corners: Quad | null;
  readonly square: boolean;
  readonly label: string;
}

/** A true rectangle, so that corners left unmoved straighten nothing. */
export const OPENING_CORNERS: Quad = [
  { x: 0.3, y: 0.3 },
  { x: 0.7, y: 0.3 },
  { x: 0.7, y: 0.7 },
  { x: 0.3, y: 0.7 },
];

export function openingDraft(photo: Photo): Draft {
  return {
    ...openingVee(plainPicture(photo.size)),
    topDownMethod: "none",
    corners: null,
    square: false,
    label: "",
  };
}

export function draftOf(saved: ManualMeasurement): Draft {
  const { vertex, armA, armB, reflex, topDownMethod, corners, square, label } =
    saved;
  return { vertex, armA, armB, reflex, topDownMethod, corners, square, label };
}

/** Null when the fix cannot be made: no floor in sight, or no convex quad. */
export function pictureFor(
  photo: Omit<Photo, "jpeg">,
  fix: Pick<Draft, "topDownMethod" | "corners" | "square">,
): Picture | null {
  const plain = plainPicture(photo.size);
  switch (fix.topDownMethod) {
    case "none":
      return plain;
    case "tilt":
      return (
        photo.tilt &&
        overheadPicture(photo.size, floorByTilt(photo, photo.tilt))
      );
    case "fourPoint": {
      if (!fix.corners) return null;
      const [a, b, c, d] = fix.corners.map((spot) =>
        mapPoint(plain.fromSpot, spot),
      );
      const floor = floorByCorners(photo, [a, b, c, d], fix.square);
      return floor && overheadPicture(photo.size, floor, fix.corners);
    }
  }
}
