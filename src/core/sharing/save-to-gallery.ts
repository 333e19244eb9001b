// Saves a stored file to the gallery: asks for access, makes a named copy, adds it.
import { gallery } from "@/core/device/gallery";
import { notify } from "@/core/notices/notify";
import { usingFilesOf } from "@/core/records/record-files";
import { failureOf, noticeOf, type SaveOutcome } from "./outcomes";
import { formatOf, type OutgoingFile } from "./outgoing-file";
import { makeCopy, removeCopy } from "./share-copies";

async function save(file: OutgoingFile): Promise<SaveOutcome> {
  const access = await gallery.requestAccess();
  if (access !== "granted") return { kind: access };

  // Our copy gives the item its name. The gallery then needs room for a second.
  const copy = await makeCopy(file, 1);
  if (copy.kind !== "copied") return copy;

  const outcome = await gallery.add(copy.path, formatOf(file).kind).then(
    (kind): SaveOutcome => ({ kind: kind === "noSpace" ? "diskFull" : kind }),
    (error: unknown) => failureOf("save", error),
  );
  if (outcome.kind !== "downloading") await removeCopy(copy);
  return outcome;
}

/**
 * Adds one item and says how it went, in a toast. It never rejects, and never
 * tries twice, since a reported failure may have saved all the same.
 */
export async function saveToGallery(file: OutgoingFile): Promise<SaveOutcome> {
  const outcome = await usingFilesOf(file.recordId, () => save(file)).catch(
    (error: unknown) => failureOf("save", error),
  );
  notify(noticeOf(outcome, file));
  return outcome;
}
