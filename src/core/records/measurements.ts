import * as v from "valibot";
import { idField, newId, numberField, timestampField } from "./fields";
import { recordList } from "./record-list";

export const LABEL_LIMIT = 60;

const point = v.object({ x: v.number(), y: v.number() });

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
  /** She said that the four corners are those of a square. */
  square: v.optional(v.boolean(), false),
  /** The lens's 35 mm equivalent, which the app's copy of the photo no longer holds. */
  focal35Mm: v.optional(v.nullable(numberField(1)), null),
  label: v.string(),
});

export type ManualMeasurement = Readonly<
  v.InferOutput<typeof measurementSchema>
>;

export const measurements = recordList<ManualMeasurement>(
  "measurements",
  measurementSchema,
);

export const photoPathOf = (id: string) => `photos/${id}.jpg`;

/** New each time, as phones cache pictures by address. */
export const newRenderPathOf = (id: string) => `renders/${id}.${newId()}.jpg`;
