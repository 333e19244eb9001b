// Opens and erases all the record stores together.
import * as v from "valibot";
import { files } from "@/core/device/files";
import { CACHE_FOLDERS, LASTING_FOLDERS } from "@/core/device/files/folders";
import { clearErrorLog, logError } from "@/core/log/error-log";
import { measurements } from "./measurements";
import { migrateVersion1 } from "./migration/version-1";
import { clearProbeCache } from "./probe-video";
import { settings } from "./settings";
import {
  claimValues,
  readStorage,
  releaseAllKeys,
  unreadStorage,
  writeValues,
} from "./storage";
import { takes } from "./takes";
import { warnOfUnread } from "./unread-warning";

/** Stored while everything is being erased, so that a launch finishes after a kill. */
const ERASING_KEY = "erasing";

function loadStores(): void {
  for (const store of [takes, measurements, settings]) store.load();
}

const logEraseError = (error: unknown) => logError("records.erase", error);

export async function openRecords(): Promise<void> {
  await files.prepare();
  clearProbeCache();
  await readStorage();
  if (claimValues(ERASING_KEY, v.literal(true)).length > 0) {
    await eraseEverything().catch(logEraseError);
  } else if (unreadStorage().readFailed) {
    // An erase that may be waiting unseen must not take what is added from now on.
    await writeValues([[ERASING_KEY, undefined]]).catch(logEraseError);
  }
  await migrateVersion1();
  loadStores();
  await warnOfUnread();
}

/** Every record, setting and file, and the error log. Rejects on failure. */
export async function eraseEverything(): Promise<void> {
  // A full disk refuses this, and must not stop the one way to make room.
  await writeValues([[ERASING_KEY, true]]).catch(logEraseError);
  try {
    // First, since a video that outlived its record would be recovered.
    await files.remove("videos");
    const keys = (await releaseAllKeys()).filter((key) => key !== ERASING_KEY);
    loadStores();
    // If this is refused, the last write below tries it again, with room made.
    await writeValues(keys.map((key) => [key, undefined])).catch(logEraseError);
    for (const folder of [...LASTING_FOLDERS, ...CACHE_FOLDERS]) {
      await files.remove(folder);
    }
    await clearErrorLog();
  } finally {
    // Also after a failure, or the next launch would erase what is added meanwhile.
    await writeValues([[ERASING_KEY, undefined]]);
  }
}
