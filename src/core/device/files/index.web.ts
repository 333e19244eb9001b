// The browser's files, in the origin-private file system. A worker does the writing.
import { wrap } from "comlink";
import type { FileInfo, FileStore } from "./contract";
import { fileAt, folderAt, whenMissing } from "./opfs.web";
import type { Writer } from "./writer-worker.web";

const writer = wrap<Writer>(
  new Worker(new URL("./writer-worker.web.ts", import.meta.url)),
);

async function namesIn(folder: string): Promise<string[]> {
  const names: string[] = [];
  for await (const name of (await folderAt(folder.split("/"))).keys()) {
    names.push(name);
  }
  return names;
}

async function filesIn(folder: string): Promise<FileInfo[]> {
  const found: Promise<FileInfo[]>[] = [];
  for await (const entry of (await folderAt(folder.split("/"))).values()) {
    const path = `${folder}/${entry.name}`;
    found.push(
      entry instanceof FileSystemFileHandle
        ? entry
            .getFile()
            .then(
              (file) => [
                { path, bytes: file.size, modifiedMs: file.lastModified },
              ],
              whenMissing([]),
            )
        : files.listFiles(path),
    );
  }
  return (await Promise.all(found)).flat();
}

export const files: FileStore = {
  async prepare() {
    await navigator.storage.getDirectory();
    // Asks the browser not to evict the recordings when the disk runs low.
    void navigator.storage.persist();
  },

  size: (path) => fileAt(path).then((file) => file.size, whenMissing(null)),

  async read(path, range) {
    const file = await fileAt(path);
    return new Uint8Array(
      await file.slice(range?.start, range?.end).arrayBuffer(),
    );
  },

  write: (path, bytes) => writer.write(path, bytes),
  append: (path, bytes) => writer.append(path, bytes),
  writeAt: (path, position, bytes) => writer.writeAt(path, position, bytes),
  copyTakesSpace: true,
  copy: (from, to) => writer.copy(from, to),
  move: (from, to) => writer.move(from, to),
  remove: (path) => writer.remove(path),

  list: (folder) => namesIn(folder).catch(whenMissing([])),

  listFiles: (folder) => filesIn(folder).catch(whenMissing([])),

  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  usedBytes: async () => (await navigator.storage.estimate()).usage ?? 0,

  isPersistent: () => navigator.storage.persisted(),

  async openUri(path) {
    const uri = URL.createObjectURL(await fileAt(path));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
};
