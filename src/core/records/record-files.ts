// The paths of a record's files, and their removal once they are out of use. Each
// is named after the record's id, which is how the sweep finds its owner.
import { files } from "@/core/device/files";
import { logError } from "@/core/log/error-log";

/** Named by its frame's time too, because phones cache pictures by address. */
export const picturePathOf = (
  folder: "thumbs" | "frames",
  id: string,
  atSec: number,
) => `${folder}/${id}.${Math.round(atSec * 1000)}.jpg`;
export const videoPathOf = (id: string, extension: string) =>
  `videos/${id}.${extension}`;
export const trackPathOf = (id: string) => `videos/${id}.track`;
export const exportFolderOf = (id: string) => `exports/${id}`;
export const shareFolderOf = (id: string) => `share/${id}`;

export const ownerOf = (fileName: string) => fileName.split(".")[0];

export const idsWithVideo = async () =>
  new Set((await files.list("videos")).map(ownerOf));

const inUse = new Map<string, Promise<unknown>>();

/** Runs a save, share or export; the record's files are not removed meanwhile. */
export function usingFilesOf<T>(id: string, work: () => Promise<T>) {
  const result = work();
  const idle = Promise.allSettled([inUse.get(id), result]).then(() => {
    if (inUse.get(id) === idle) inUse.delete(id);
  });
  inUse.set(id, idle);
  return result;
}

/** Waits until they are out of use. What cannot be removed is left to the sweep. */
export async function removeFilesOf(
  id: string,
  paths: readonly (string | null)[],
): Promise<boolean> {
  while (inUse.has(id)) await inUse.get(id);
  return removeFiles(paths.filter((path) => path !== null));
}

/** Removes all that it can, and logs the rest. True when nothing is left. */
export async function removeFiles(paths: readonly string[]): Promise<boolean> {
  let allRemoved = true;
  for (const path of paths) {
    await files.remove(path).catch((error: unknown) => {
      logError("files.remove", error);
      allRemoved = false;
    });
  }
  return allRemoved;
}
