import { files } from "@/core/device/files";

// Every file that a record owns is named after its id, which is how the sweep
// tells a stray from a file in use.

export const thumbnailPathOf = (id: string) => `thumbs/${id}.jpg`;
export const videoPathOf = (id: string, extension: string) =>
  `videos/${id}.${extension}`;
export const trackPathOf = (id: string) => `videos/${id}.track`;
export const exportFolderOf = (id: string) => `exports/${id}`;
export const shareFolderOf = (id: string) => `share/${id}`;

export const ownerOf = (fileName: string) => fileName.split(".")[0];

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
): Promise<void> {
  while (inUse.has(id)) await inUse.get(id);
  await Promise.allSettled(
    paths.filter((path) => path !== null).map((path) => files.remove(path)),
  );
}
