// The protractor's saved measurements: their schema, store and file paths.
import * as v from "valibot";
import { idField, newId, numberField, timestampField } from "./fields";
import { recordList } from "./record-list";

export const LABEL_LIMIT = 60;

/** A place on the photo, from 0 to 1 along each side. */
const point = v.object({ x: v.number(), y: v.number() });
const length = v.pipe(v.number(), v.gtValue(0));

const measurementSchema = v.object({
  id: idField,
  createdAt: timestampField,
  sourcePath: v.string(),
  renderedPath: v.string(),
  vertex: point,
  armA: point,
  armB: point,
  angleDeg: numberField(0, 360),
  reflex: v.boolean(),
  topDown: v.boolean(),
  topDownMethod: v.picklist(["tilt", "fourPoint", "none"]),
  tiltPitchDeg: v.nullable(v.number()),
  tiltRollDeg: v.nullable(v.number()),
  corners: v.nullable(
    v.pipe(v.tuple([point, point, point, point]), v.readonly()),
  ),
  /** The photo's long side on screen, in points, when each corner was placed. */
  cornerZooms: v.optional(v.pipe(v.array(length), v.length(4), v.readonly())),
  /** The user chose Square for the four corners, which overrides `sideLengths`. */
  square: v.optional(v.boolean(), false),
  /** A rectangle's two sides, in any unit. Without them, the lens gives the ratio. */
  sideLengths: v.optional(
    v.nullable(v.pipe(v.tuple([length, length]), v.readonly())),
    null,
  ),
  /** The lens's 35 mm equivalent, which the app's copy of the photo no longer holds. */
  focal35Mm: v.optional(v.nullable(numberField(1)), null),
  /** The picture that the angle was read on, and the homography from the photo to it. */
  view: v.optional(
    v.object({
      size: v.object({ width: numberField(1), height: numberField(1) }),
      toPixels: v.pipe(v.array(v.number()), v.length(9), v.readonly()),
    }),
  ),
  /** The top-down fix was unreliable, so the angle is shown with "≈". */
  approximate: v.optional(v.boolean(), false),
  label: v.string(),
});

export type ManualMeasurement = Readonly<
  v.InferOutput<typeof measurementSchema>
>;

export const measurements = recordList<ManualMeasurement>(
  "measurement",
  measurementSchema,
  (measurement) => measurement.createdAt,
);

export const photoPathOf = (id: string) => `photos/${id}.jpg`;

/** A new path each time, because phones cache images by URI. */
export const newRenderPathOf = (id: string) => `renders/${id}.${newId()}.jpg`;
