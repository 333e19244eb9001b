// A measurement while it is being edited, and its starting values.
import type { Size } from "@/core/geometry/point";
import type { ManualMeasurement } from "@/core/records/measurements";
import type { TopDownFix } from "./corners";
import { initialVee, type Vee } from "./vee";

export interface MeasurementDraft extends Vee, TopDownFix {
  readonly label: string;
}

/** A whole photo on a usual phone. */
const UNZOOMED_CORNERS = [370, 370, 370, 370];

export function initialDraft(photoSize: Size): MeasurementDraft {
  return {
    ...initialVee(photoSize),
    topDownMethod: "none",
    corners: null,
    cornerZooms: UNZOOMED_CORNERS,
    square: false,
    sideLengths: null,
    label: "",
  };
}

export function draftOf(saved: ManualMeasurement): MeasurementDraft {
  const { vertex, armA, armB, reflex, label } = saved;
  const { topDownMethod, corners, square, sideLengths } = saved;
  const { cornerZooms = UNZOOMED_CORNERS } = saved;
  const fix = { topDownMethod, corners, cornerZooms, square, sideLengths };
  return { vertex, armA, armB, reflex, ...fix, label };
}
