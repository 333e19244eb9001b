import { phone } from "./fake-phone";

/** The fake phone's storage: files by absolute path, and MMKV's values. */
export const disk = {
  files: new Map<string, Buffer>(),
  /** Each folder, and whether it was marked to be left out of backups. */
  folders: new Map<string, boolean>(),
  values: new Map<string, string>(),
  /** Android's `res/raw`: a file name, and the real file that it stands for. */
  resources: new Map<string, string>(),
  capacity: 0,

  freeBytes(): number {
    let used = 0;
    for (const bytes of disk.files.values()) used += bytes.length;
    return disk.capacity - used;
  },

  /** Writes as much as fits, as a real disk does, then throws. */
  put(path: string, bytes: Buffer): void {
    const room = disk.freeBytes() + (disk.files.get(path)?.length ?? 0);
    disk.files.set(path, bytes.subarray(0, Math.max(0, room)));
    if (bytes.length > room) throw new Error("ENOSPC: no space left on device");
  },

  makeFolder(path: string): void {
    const names = path.split("/");
    for (let depth = 2; depth <= names.length; depth++) {
      const folder = names.slice(0, depth).join("/");
      if (!disk.folders.has(folder)) disk.folders.set(folder, false);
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
  disk.folders = new Map([
    ["/documents", false],
    ["/caches", false],
  ]);
  disk.capacity = 8e9;
});
