// Temporary copies for saving and sharing, at `share/RECORD/TIME-TAG/NAME`. A copy
// has the name that the receiver should see, is in a folder that Android may share
// from, and outlives its original. Its path holds its age, as iOS gives a copy the
// original's times.
import { files } from "@/core/device/files";
import { logError } from "@/core/log/error-log";
import { isDiskFull, spaceShortfall } from "@/core/records/disk-space";
import { newId } from "@/core/records/fields";
import { removeFiles, shareFolderOf } from "@/core/records/record-files";
import { probeVideo } from "@/core/records/probe-video";
import { copyRecording } from "./copy-recording";
import { formatOf, outgoingName, type OutgoingFile } from "./outgoing-file";

const COPY_LIFE_MS = 24 * 3600_000;

export type CopyRefusal =
  | { readonly kind: "missing" | "diskFull" }
  | { readonly kind: "noSpace"; readonly shortBytes: number };

export interface Copy {
  readonly kind: "copied";
  readonly path: string;
}

/** A clock that was set back must not keep a copy for ever. */
const isFresh = (folder: string) =>
  Math.abs(Date.now() - parseInt(folder, 10)) < COPY_LIFE_MS;

/** Removes the copies that are a day old. */
export async function sweepShareCopies(): Promise<void> {
  for (const id of await files.list("share")) {
    const owner = shareFolderOf(id);
    const folders = await files.list(owner);
    const stale = folders.some(isFresh)
      ? folders.filter((name) => !isFresh(name)).map((old) => `${owner}/${old}`)
      : [owner];
    await removeFiles(stale);
  }
}

/** Null when the file is missing, empty, or a video that certainly has no picture. */
async function usableBytes(file: OutgoingFile): Promise<number | null> {
  if (formatOf(file).kind === "photo") return files.size(file.path);
  const probe = await probeVideo(file.path);
  if (probe.kind === "unknown") throw new Error(`Cannot read ${file.path}`);
  return probe.kind === "broken" ? null : probe.bytes;
}

/** What cannot be removed now is left to the sweep. */
export const removeCopy = ({ path }: Copy) =>
  removeFiles([path.slice(0, path.lastIndexOf("/"))]);

/**
 * Makes one copy, if there is room for it and for `laterCopies`, such as the
 * gallery's own. A failure leaves none.
 */
export async function makeCopy(
  file: OutgoingFile,
  laterCopies = 0,
): Promise<Copy | CopyRefusal> {
  const bytes = await usableBytes(file);
  if (!bytes) return { kind: "missing" };

  // Old copies make room for this one.
  await sweepShareCopies().catch((error: unknown) =>
    logError("sharing.sweep", error),
  );
  // On iOS a copy is a clone, so a take can be shared off a phone that is full.
  const needed = bytes * (laterCopies + (files.copyTakesSpace ? 1 : 0));
  const shortBytes = needed > 0 ? await spaceShortfall(needed) : 0;
  if (shortBytes > 0) return { kind: "noSpace", shortBytes };

  const tag = newId().slice(0, 4);
  const folder = `${shareFolderOf(file.recordId)}/${Date.now()}-${tag}`;
  const copy: Copy = {
    kind: "copied",
    path: `${folder}/${outgoingName(file, tag)}`,
  };
  try {
    if (file.isRecording) await copyRecording(file, copy.path);
    else await files.copy(file.path, copy.path);
    return copy;
  } catch (error) {
    const full = await isDiskFull(error);
    await removeCopy(copy);
    if (!full) throw error;
    logError("sharing.copy", error);
    return { kind: "diskFull" };
  }
}

const REUSE_MS = 3600_000;
const lastCopies = new Map<string, { copy: Copy; madeAt: number }>();

/**
 * Sending one video to three people takes the space of one copy. A photo is
 * copied each time, as it may have been drawn again under the same path.
 */
export async function copyToShare(
  file: OutgoingFile,
): Promise<Copy | CopyRefusal> {
  if (formatOf(file).kind === "photo") return makeCopy(file);
  const key = [
    file.path,
    await files.size(file.path),
    ...file.nameParts,
  ].join();
  const last = lastCopies.get(key);
  const recent = last && Math.abs(Date.now() - last.madeAt) < REUSE_MS;
  if (recent && (await files.size(last.copy.path))) return last.copy;

  const copy = await makeCopy(file);
  if (copy.kind === "copied") lastCopies.set(key, { copy, madeAt: Date.now() });
  return copy;
}
