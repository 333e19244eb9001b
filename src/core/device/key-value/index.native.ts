// The phone's key-value store: one MMKV file.
import { createMMKV, type MMKV } from "react-native-mmkv";
import { absolutePath, RECORDS_FOLDER } from "@/core/device/files/paths.native";
import type { KeyValueStore } from "./contract";

let instance: MMKV | undefined;

/** MMKV is synchronous; this turns what it throws into a rejection. */
function withMmkv<T>(use: (mmkv: MMKV) => T): Promise<T> {
  return new Promise((resolve) => {
    instance ??= createMMKV({
      id: "records",
      path: absolutePath(RECORDS_FOLDER),
      // By default MMKV throws the whole file away when its checksum is off.
      recoveryStrategy: "recover-on-error",
    });
    resolve(use(instance));
  });
}

export const keyValueStore: KeyValueStore = {
  entries: () =>
    withMmkv(
      (mmkv) =>
        new Map(
          mmkv.getAllKeys().map((key) => [key, mmkv.getString(key) ?? ""]),
        ),
    ),
  write: (changes) =>
    withMmkv((mmkv) => {
      for (const [key, text] of changes) {
        if (text !== null) mmkv.set(key, text);
        // `remove` gives false both for a failure and for a missing key.
        else if (!mmkv.remove(key) && mmkv.contains(key)) {
          throw new Error(`Failed to remove the key "${key}"`);
        }
      }
    }),
};
