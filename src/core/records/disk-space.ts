// Free space, the space that videos take, and recognising a full disk.
import { files } from "@/core/device/files";
import { logError } from "@/core/log/error-log";
import { notify } from "@/core/notices/notify";
import { i18n } from "@/i18n/i18n";

/** Left free by every copy and export, so that records can still be written. */
const RESERVE_BYTES = 20e6;

/**
 * How many bytes must be freed before `bytes` can be written; 0 when they fit.
 * Chromium hides the disk's real free space, so there only a write can tell.
 */
export async function spaceShortfall(bytes: number): Promise<number> {
  return Math.max(0, bytes + RESERVE_BYTES - (await files.freeBytes()));
}

/** What deleting all videos frees: recordings, tracks, exports and shared copies. */
export async function videoBytes(): Promise<number> {
  const found = await Promise.all(
    ["videos", "exports", "share"].map((folder) => files.listFiles(folder)),
  );
  return found.flat().reduce((sum, { bytes }) => sum + bytes, 0);
}

/** A browser's name for it, Android's text, and iOS's Cocoa and POSIX codes. */
const DISK_FULL =
  /QuotaExceededError|ENOSPC|No space left|NSCocoaErrorDomain:640\b|NSPOSIXErrorDomain:28\b/;

function namesFullDisk(error: unknown): boolean {
  if (typeof error !== "object" || error === null) return false;
  const { name, code, message, cause } = error as Record<string, unknown>;
  return DISK_FULL.test([name, code, message].join()) || namesFullDisk(cause);
}

/**
 * Whether a write failed for lack of space. MMKV gives no cause, and on iOS the
 * file library calls most failures ENOENT, so the free space is looked at too:
 * ask before removing a partial file. It never rejects.
 */
export async function isDiskFull(error: unknown): Promise<boolean> {
  if (namesFullDisk(error)) return true;
  try {
    return (await spaceShortfall(0)) > 0;
  } catch (spaceError) {
    logError("storage.freeSpace", spaceError);
    return false;
  }
}

/** Logs a failed write and tells the user, naming a full disk. It never rejects. */
export async function reportWriteFailure(
  source: string,
  error: unknown,
  action: "save" | "delete" = "save",
): Promise<void> {
  logError(source, error);
  const cause = (await isDiskFull(error)) ? "diskFull" : "failed";
  notify({ tone: "problem", text: i18n.t(`storage:${action}.${cause}`) });
}
