// A measurement while it is being edited, and its starting values.
import type { Quad } from "@/core/geometry/homography";
import type { Point, Size } from "@/core/geometry/point";
import type { ManualMeasurement } from "@/core/records/measurements";
import type { TopDownFix } from "./rectification";
import { initialVee, type Vee } from "./vee";

export interface MeasurementDraft extends Vee, TopDownFix {
  readonly label: string;
}

export const INITIAL_CORNERS: Quad = [
  { x: 0.3, y: 0.3 },
  { x: 0.7, y: 0.3 },
  { x: 0.7, y: 0.7 },
  { x: 0.3, y: 0.7 },
];

export function withCorner(corners: Quad, index: number, to: Point): Quad {
  const moved: [...Quad] = [...corners];
  moved[index] = to;
  return moved;
}

export function initialDraft(photoSize: Size): MeasurementDraft {
  return {
    ...initialVee(photoSize),
    topDownMethod: "none",
    corners: null,
    square: false,
    sideLengths: null,
    label: "",
  };
}

export function draftOf(saved: ManualMeasurement): MeasurementDraft {
  const { vertex, armA, armB, reflex, label } = saved;
  const { topDownMethod, corners, square, sideLengths } = saved;
  const fix = { topDownMethod, corners, square, sideLengths };
  return { vertex, armA, armB, reflex, ...fix, label };
}
