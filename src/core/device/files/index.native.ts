// The phone's files, through react-native-fs, which passes bytes as base64.
import * as fs from "@dr.pogodin/react-native-fs";
import { fromByteArray, toByteArray } from "base64-js";
import { Platform } from "react-native";
import type { FileInfo, FileStore } from "./contract";
import { CACHE_FOLDERS, LASTING_FOLDERS } from "./folders";
import {
  absolutePath,
  DATA_ROOT,
  fileUrl,
  RECORDS_FOLDER,
  writablePath,
} from "./paths.native";

const exists = (path: string) => fs.exists(absolutePath(path));

/** iOS refuses to copy or move onto an existing file. */
async function vacantPath(path: string): Promise<string> {
  await files.remove(path);
  return writablePath(path);
}

export const files: FileStore = {
  prepare: () => fs.mkdir(DATA_ROOT),

  async size(path) {
    return (await exists(path))
      ? (await fs.stat(absolutePath(path))).size
      : null;
  },

  async read(path, range) {
    const file = absolutePath(path);
    return toByteArray(
      await (range
        ? fs.read(file, range.end - range.start, range.start, "base64")
        : fs.readFile(file, "base64")),
    );
  },

  async write(path, bytes) {
    await fs.writeFile(
      await writablePath(path),
      fromByteArray(bytes),
      "base64",
    );
  },

  async append(path, bytes) {
    const file = await writablePath(path);
    await fs.appendFile(file, fromByteArray(bytes), "base64");
  },

  async writeAt(path, position, bytes) {
    const file = await writablePath(path);
    await fs.write(file, fromByteArray(bytes), position, "base64");
  },

  get copyTakesSpace() {
    return Platform.OS !== "ios";
  },

  async copy(from, to) {
    await fs.copyFile(absolutePath(from), await vacantPath(to));
  },

  async move(from, to) {
    await fs.moveFile(absolutePath(from), await vacantPath(to));
  },

  async remove(path) {
    if (await exists(path)) await fs.unlink(absolutePath(path));
  },

  async list(folder) {
    return (await exists(folder)) ? fs.readdir(absolutePath(folder)) : [];
  },

  async listFiles(folder) {
    if (!(await exists(folder))) return [];
    const entries = await fs.readDir(absolutePath(folder));
    const nested = entries.map(async (entry): Promise<FileInfo[]> => {
      const path = `${folder}/${entry.name}`;
      if (entry.isDirectory()) return files.listFiles(path);
      const modifiedMs = entry.mtime?.getTime() ?? 0;
      return [{ path, bytes: entry.size, modifiedMs }];
    });
    return (await Promise.all(nested)).flat();
  },

  // The library's patch makes this the space that the app can really use.
  freeBytes: async () => (await fs.getFSInfo()).freeSpace,

  async usedBytes() {
    const folders = [RECORDS_FOLDER, ...LASTING_FOLDERS, ...CACHE_FOLDERS];
    const found = await Promise.all(
      folders.map((name) => files.listFiles(name)),
    );
    return found.flat().reduce((sum, { bytes }) => sum + bytes, 0);
  },

  isPersistent: () => Promise.resolve(true),

  async openUri(path) {
    if (!(await exists(path))) throw new Error(`No file at ${path}`);
    return { uri: fileUrl(path), release: () => {} };
  },
};
