// react-native-mmkv. As in HybridMMKV.cpp, calls are synchronous and a failed write throws.
import { disk } from "./fake-disk";
import { phone } from "./fake-phone";

/** The error log has a store of its own, which no injected fault counts as a step. */
export const errorLogValues = new Map<string, string>();
phone.onReset(() => errorLogValues.clear());

const errorLog = {
  getString: (key: string) => errorLogValues.get(key),
  set: (key: string, value: string) =>
    void (phone.dead || errorLogValues.set(key, value)),
  remove: (key: string) => errorLogValues.delete(key),
};

function valuesAt(step: string, key: string) {
  phone.step(`mmkv.${step} ${key}`);
  return disk.values;
}

const records = {
  getString: (key: string) => valuesAt("getString", key).get(key),
  set: (key: string, value: string) =>
    void valuesAt("set", key).set(key, value),
  remove: (key: string) => valuesAt("remove", key).delete(key),
  contains: (key: string) => disk.values.has(key),
  getAllKeys: () => [...disk.values.keys()],
};

export const MMKVFactory = {
  createMMKV({ id }: { id: string }) {
    if (!id)
      throw new Error("Failed to create MMKV instance! `id` cannot be empty!");
    return id === "error-log" ? errorLog : records;
  },
};

export const MMKVPlatformContext = {
  getBaseDirectory: () => "/documents/mmkv",
  getAppGroupDirectory: () => undefined,
};
