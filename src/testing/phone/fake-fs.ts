// react-native-fs. Follows ReactNativeFs.mm and ReactNativeFsModule.kt, quirks included.
import { basename, dirname } from "node:path/posix";
import { disk, noSuchFile } from "./fake-disk";
import { phone } from "./fake-phone";

const exists = (path: string) => disk.files.has(path) || disk.folders.has(path);

function inFolder(path: string): string {
  if (!disk.folders.has(dirname(path))) throw noSuchFile(path);
  return path;
}

function refuseExistingOnIos(path: string) {
  if (phone.os === "ios" && disk.files.has(path)) {
    throw new Error("An item with the same name already exists.");
  }
}

function stat(path: string) {
  const isFolder = disk.folders.has(path);
  return {
    path,
    name: basename(path),
    type: isFolder ? "folder" : "file",
    size: isFolder ? 64 : disk.read(path).length,
    mtime: (disk.modifiedMs.get(path) ?? Date.now()) / 1000,
  };
}

function write(path: string, base64: string, position: number) {
  const bytes = Buffer.from(base64, "base64");
  const old = disk.files.get(path) ?? Buffer.alloc(0);
  // iOS creates a missing file from the data alone, whatever the position.
  const fresh = phone.os === "ios" && !disk.files.has(path);
  const at = position < 0 || fresh ? old.length : position;
  const whole = Buffer.alloc(Math.max(old.length, at + bytes.length));
  old.copy(whole);
  bytes.copy(whole, at);
  disk.put(inFolder(path), whole);
}

const calls = {
  exists,
  stat,
  readFile: (path: string) => disk.read(path).toString("base64"),

  read(path: string, length: number, position: number) {
    const bytes = disk.read(path);
    if (phone.os === "android" && length > 0 && position >= bytes.length) {
      throw new Error("NegativeArraySizeException");
    }
    const toEnd = phone.os === "ios" && length === 0;
    return bytes
      .subarray(position, toEnd ? undefined : position + length)
      .toString("base64");
  },

  write,
  appendFile: (path: string, base64: string) => write(path, base64, -1),
  writeFile: (path: string, base64: string) =>
    disk.put(inFolder(path), Buffer.from(base64, "base64")),

  copyFile(from: string, to: string) {
    refuseExistingOnIos(to);
    disk[phone.os === "ios" ? "clone" : "put"](inFolder(to), disk.read(from));
  },

  copyFileRes: (name: string, to: string) =>
    disk.put(inFolder(to), disk.read(name)),

  moveFile(from: string, to: string) {
    refuseExistingOnIos(to);
    const bytes = disk.read(from);
    inFolder(to);
    disk.files.delete(from);
    disk.put(to, bytes);
  },

  mkdir: (path: string) => disk.makeFolder(path),

  readDir(folder: string) {
    if (!disk.folders.has(folder)) throw noSuchFile(folder);
    return [...disk.files.keys(), ...disk.folders]
      .filter((path) => dirname(path) === folder)
      .map(stat);
  },

  unlink(path: string) {
    if (!exists(path)) throw noSuchFile(path);
    for (const entries of [disk.files, disk.folders]) {
      for (const key of [...entries.keys()]) {
        if (`${key}/`.startsWith(`${path}/`)) entries.delete(key);
      }
    }
  },

  getFSInfo: () => ({ freeSpace: disk.freeBytes(), totalSpace: disk.capacity }),
};

const asStep =
  (name: string, call: (...args: never[]) => unknown) =>
  async (...args: never[]) => {
    await Promise.resolve();
    phone.step(`fs.${name} ${String(args[0] ?? "")}`);
    return call(...args);
  };

export const ReactNativeFs = {
  ...Object.fromEntries(
    Object.entries(calls).map(([name, call]) => [name, asStep(name, call)]),
  ),
  getConstants: () => ({
    DocumentDirectoryPath: "/documents",
    CachesDirectoryPath: "/caches",
    FileTypeRegular: "file",
    FileTypeDirectory: "folder",
  }),
};
