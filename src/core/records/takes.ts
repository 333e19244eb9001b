import * as v from "valibot";
import { idField } from "./fields";
import { recordList } from "./record-list";
import { sessionSchema } from "./sessions";

const takeSchema = v.object({
  ...sessionSchema.entries,
  /**
   * - `pending`: a live best, or a closed take, not yet safe in History.
   * - `recording`: its video is being written.
   * - `review`: it has ended, and its Summary has not been closed.
   */
  stage: v.picklist(["pending", "recording", "review"]),
  /** The take that was being measured when Record was tapped. */
  earlierId: v.nullable(idField),
});

/** A session in the making. It is stored so that it outlives a kill. */
export type Take = Readonly<v.InferOutput<typeof takeSchema>>;

export const takes = recordList<Take>("takes", takeSchema);
