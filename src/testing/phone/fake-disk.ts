import { readFileSync } from "node:fs";
import { phone } from "./fake-phone";

export const pathOf = (url: string) => url.replace(/^file:\/\//, "");

export const noSuchFile = (path: string) =>
  new Error(`ENOENT: no such file, open '${path}'`);

/** The fake phone's storage: files by absolute path, and MMKV's values. */
export const disk = {
  files: new Map<string, Buffer>(),
  /** When each file was last written. */
  modifiedMs: new Map<string, number>(),
  folders: new Set<string>(),
  values: new Map<string, string>(),
  /**
   * The app's own read-only files, and the real file that each stands for: by
   * path in an iOS bundle, and by file name in Android's `res/raw`.
   */
  resources: new Map<string, string>(),
  capacity: 0,

  freeBytes(): number {
    let used = 0;
    // Clones share their bytes.
    for (const bytes of new Set(disk.files.values())) used += bytes.length;
    return disk.capacity - used;
  },

  read(path: string): Buffer {
    const resource = disk.resources.get(path);
    const bytes = resource ? readFileSync(resource) : disk.files.get(path);
    if (!bytes) throw noSuchFile(path);
    return bytes;
  },

  /** Writes as much as fits, as a real disk does, then throws. */
  put(path: string, bytes: Buffer): void {
    const room = disk.freeBytes() + (disk.files.get(path)?.length ?? 0);
    disk.files.set(path, bytes.subarray(0, Math.max(0, room)));
    disk.modifiedMs.set(path, Date.now());
    if (bytes.length > room) throw new Error("ENOSPC: no space left on device");
  },

  /** As APFS copies a file: it takes no space. */
  clone(path: string, bytes: Buffer): void {
    disk.files.set(path, bytes);
    disk.modifiedMs.set(path, Date.now());
  },

  makeFolder(path: string): void {
    const names = path.split("/");
    for (let depth = 2; depth <= names.length; depth++) {
      disk.folders.add(names.slice(0, depth).join("/"));
    }
  },

  /** Every file, by the relative path that the app knows it by. */
  appPaths: (): string[] =>
    [...disk.files.keys()]
      .map((path) => path.replace(/^\/(documents\/data|caches)\//, ""))
      .sort(),
};

phone.onReset(() => {
  disk.files.clear();
  disk.values.clear();
  disk.folders = new Set(["/documents", "/caches"]);
  disk.modifiedMs.clear();
  disk.capacity = 8e9;
});
