// Stored session drafts: a write-ahead log of what is not yet final in History.
import * as v from "valibot";
import { idField } from "./fields";
import { recordList } from "./record-list";
import { sessionSchema } from "./sessions";

const draftSchema = v.object({
  ...sessionSchema.entries,
  /**
   * - `pending`: a hold, or a closed take, that is not yet safe in History.
   * - `recording`: a take whose video is being written.
   * - `review`: a take that has ended, and whose Summary has not been closed.
   */
  stage: v.picklist(["pending", "recording", "review"]),
  /**
   * For a hold: the holds that it competes with share this id. During a take
   * it is the take's id. A draft without one is a group of its own.
   */
  groupId: v.optional(idField),
  /** For a take: the group that was being measured when Record was tapped. */
  earlierId: v.nullable(idField),
});

/** A hold or a take on its way to History, stored so that it survives a kill. */
export type SessionDraft = Readonly<v.InferOutput<typeof draftSchema>>;

export const drafts = recordList<SessionDraft>("takes", draftSchema);
