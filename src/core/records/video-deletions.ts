import * as v from "valibot";
import { idField } from "./fields";
import { recordList } from "./record-list";

/**
 * Tombstones: the ids of sessions whose video was deleted on purpose. They tell
 * a file that outlived its deletion from one whose record was lost. A launch
 * drops each one once its files are gone.
 */
export const videoDeletions = recordList(
  "videoDeletions",
  v.object({ id: idField }),
);
