// Opens and erases all the record stores together.
import { files } from "@/core/device/files";
import { CACHE_FOLDERS, LASTING_FOLDERS } from "@/core/device/files/folders";
import { deletions } from "./deletions";
import { drafts } from "./drafts";
import { measurements } from "./measurements";
import { clearProbeCache } from "./probe-video";
import { sessions } from "./sessions";
import { settings } from "./settings";
import { forgetUnreadWarnings, warnOfUnread } from "./unread";

// Drafts come before sessions: one that outlived an erase would return to History.
const STORES = [drafts, sessions, measurements, deletions, settings];

export async function openRecords(): Promise<void> {
  await files.prepare();
  clearProbeCache();
  await Promise.all(STORES.map((store) => store.load()));
  await warnOfUnread(STORES);
}

/** Every record, setting and file, exports and share copies too. Rejects on failure. */
export async function eraseEverything(): Promise<void> {
  // First, since a video that outlived its record would be recovered.
  await files.remove("videos");
  for (const store of STORES) await store.erase();
  await forgetUnreadWarnings();
  await Promise.all(
    [...LASTING_FOLDERS, ...CACHE_FOLDERS].map((name) => files.remove(name)),
  );
}
