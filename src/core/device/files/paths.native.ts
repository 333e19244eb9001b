// Turns the app's relative paths into absolute ones on a phone.
import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  mkdir,
} from "@dr.pogodin/react-native-fs";
import { CACHE_FOLDERS } from "./folders";

/**
 * Holds the lasting files and the records. `AppDelegate.swift` and Android's
 * manifest keep it out of backups.
 */
export const DATA_ROOT = `${DocumentDirectoryPath}/data`;

/** MMKV's own files. */
export const RECORDS_FOLDER = "records";

export function absolutePath(path: string): string {
  const cached = CACHE_FOLDERS.includes(path.split("/")[0]);
  return `${cached ? CachesDirectoryPath : DATA_ROOT}/${path}`;
}

export function fileUrl(path: string): string {
  return `file://${absolutePath(path)}`;
}

/** The absolute path, once its folder exists. */
export async function writablePath(path: string): Promise<string> {
  const absolute = absolutePath(path);
  await mkdir(absolute.slice(0, absolute.lastIndexOf("/")));
  return absolute;
}
