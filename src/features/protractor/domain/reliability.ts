// Decides whether a top-down fix can be trusted: it checks the corners against the
// lens, and propagates each input's likely error to the angle by finite differences.
import { turnDeg } from "@/core/geometry/angles";
import { mapPoint, type Quad } from "@/core/geometry/homography";
import { angleFromVerticalDeg, type Tilt } from "@/core/geometry/tilt";
import { hasSensorAspect } from "./crop-detection";
import { INITIAL_CORNERS, withCorner, type MeasurementDraft } from "./draft";
import type { PhotoInfo } from "./photo";
import {
  MAIN_LENS_MM,
  rectify,
  shapeFromLens,
  statedAspect,
} from "./rectification";
import { VEE_POINTS } from "./vee";

type FixWarning = "tooSteep" | "checkCorners" | "imprecise";

const MAX_TILT_DEG = 60;
const MAX_ERROR_DEG = 3;

/** How far each input is taken to be off. A corner's is a fraction of the photo. */
const INPUT_ERROR = { tiltDeg: 1, assumedLens: 0.08, corner: 0.0015 };
/** How far from perpendicular the lens may put a rectangle's sides. */
const MAX_SKEW_DEG = { uncropped: 5, possibleCrop: 1 };
/** The magnifications of the crops that the corners must rule out. */
const CROP_FACTORS = [1.15, 1.3, 1.5, 2, 3];
/** An aspect this far off moves an angle by up to 1.4°. */
const HARMLESS_ASPECT_RATIO = 1.05;
/** Past this, the lens contradicts the shape that the user gave. */
const WRONG_ASPECT_RATIO = 1.3;

const ratioBetween = (a: number, b: number) => Math.max(a / b, b / a);

/** The margin keeps rounding from calling exactly 60° too steep. */
const isTooSteep = (tilt: Tilt) =>
  angleFromVerticalDeg(tilt) > MAX_TILT_DEG + 1e-6;

/**
 * Whether a rectangle's aspect can be taken from the focal length. With the right
 * focal length, its sides come out perpendicular. A crop acts as a longer lens, so
 * a possible crop also fails if a longer lens fits and gives a different aspect.
 */
export function canUseLens(photo: PhotoInfo, corners: Quad): boolean {
  const { focal35Mm } = photo;
  if (focal35Mm === null || !hasSensorAspect(photo.size)) return false;
  const { aspect, skewDeg } = shapeFromLens(photo, corners);
  if (photo.uncropped) return skewDeg <= MAX_SKEW_DEG.uncropped;

  return (
    skewDeg <= MAX_SKEW_DEG.possibleCrop &&
    CROP_FACTORS.every((factor) => {
      const longer = { ...photo, focal35Mm: focal35Mm * factor };
      const other = shapeFromLens(longer, corners);
      return (
        other.skewDeg > MAX_SKEW_DEG.possibleCrop ||
        ratioBetween(other.aspect, aspect) < HARMLESS_ASPECT_RATIO
      );
    })
  );
}

/** Whether nothing gives the corners' shape, or the lens contradicts it. */
function hasDoubtfulCorners(
  photo: PhotoInfo,
  draft: MeasurementDraft,
  corners: Quad,
) {
  // Format version 1 stored corners that were never moved, and used any lens.
  if (JSON.stringify(corners) === JSON.stringify(INITIAL_CORNERS)) return true;
  const stated = statedAspect(draft);
  if (!canUseLens(photo, corners)) {
    // If the lens is certain, it is the corners that are not a rectangle's.
    return stated === null || (photo.uncropped && photo.focal35Mm !== null);
  }
  const { aspect } = shapeFromLens(photo, corners);
  return stated !== null && ratioBetween(stated, aspect) > WRONG_ASPECT_RATIO;
}

/** The same measurement, with one input at a time off by its likely error. */
function perturbations(
  photo: PhotoInfo,
  draft: MeasurementDraft,
): [PhotoInfo, MeasurementDraft][] {
  const { corners, topDownMethod } = draft;
  if (topDownMethod === "fourPoint" && corners) {
    return corners.flatMap(({ x, y }, index) =>
      [
        { x: x + INPUT_ERROR.corner, y },
        { x, y: y + INPUT_ERROR.corner },
      ].map((to): [PhotoInfo, MeasurementDraft] => [
        photo,
        { ...draft, corners: withCorner(corners, index, to) },
      ]),
    );
  }
  if (!photo.tilt) return [];
  const { pitchDeg, rollDeg } = photo.tilt;
  const assumedLens = MAIN_LENS_MM * (1 - INPUT_ERROR.assumedLens);
  return [
    { tilt: { pitchDeg: pitchDeg + INPUT_ERROR.tiltDeg, rollDeg } },
    { tilt: { pitchDeg, rollDeg: rollDeg + INPUT_ERROR.tiltDeg } },
    { focal35Mm: photo.focal35Mm ?? assumedLens },
  ].map((change) => [{ ...photo, ...change }, draft]);
}

function floorAngleDeg(photo: PhotoInfo, draft: MeasurementDraft): number {
  const toFloor = rectify(photo, draft);
  if (!toFloor) return NaN;
  const [vertex, a, b] = VEE_POINTS.map((key) => mapPoint(toFloor, draft[key]));
  return Math.abs(turnDeg(vertex, a, b));
}

/** Why the corrected angle cannot be trusted, or null when it can or the fix is off. */
export function fixWarning(
  photo: PhotoInfo,
  draft: MeasurementDraft,
): FixWarning | null {
  const { topDownMethod, corners } = draft;
  if (topDownMethod === "none") return null;
  if (topDownMethod === "tilt") {
    if (photo.tilt && isTooSteep(photo.tilt)) return "tooSteep";
  } else if (corners && hasDoubtfulCorners(photo, draft, corners)) {
    return "checkCorners";
  }
  const angleDeg = floorAngleDeg(photo, draft);
  const errorsDeg = perturbations(photo, draft).map(
    (other) => floorAngleDeg(...other) - angleDeg,
  );
  // The inputs are all off at once, so their errors add as a root sum of squares.
  return Math.hypot(...errorsDeg) <= MAX_ERROR_DEG ? null : "imprecise";
}
