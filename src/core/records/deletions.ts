import * as v from "valibot";
import { idField } from "./fields";
import { recordList } from "./record-list";

const deletionSchema = v.object({
  /** The session's id. */
  id: idField,
  scope: v.picklist(["session", "video"]),
});

export type Deletion = Readonly<v.InferOutput<typeof deletionSchema>>;

/**
 * Tombstones, each stored before its deletion starts. They let a launch finish
 * one that a kill cut short, and tell a video that outlived its deletion from
 * one whose record was lost. A launch drops those that are finished.
 */
export const deletions = recordList<Deletion>("deletions", deletionSchema);
