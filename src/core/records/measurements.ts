import * as v from "valibot";
import { idField, numberField, timestampField } from "./fields";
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
  corners: v.nullable(v.tuple([point, point, point, point])),
  label: v.string(),
});

export type ManualMeasurement = Readonly<
  v.InferOutput<typeof measurementSchema>
>;

export const measurements = recordList<ManualMeasurement>(
  "measurements",
  measurementSchema,
);
