import * as v from "valibot";
import { keyValueStore } from "@/core/device/key-value";
import { notify } from "@/core/notices/notify";
import { i18n } from "@/i18n/i18n";

const FORMAT_VERSION = 1;
const SET_ASIDE = ".unreadable.";

export interface StoredValue {
  load(): void;
  /** False when the write failed; the caller's state is then in memory only. */
  save(): boolean;
  /** Whether all that was ever stored under this key has been read. */
  isWhole(): boolean;
  /** Removes the value and any unreadable ones. Throws on failure. */
  erase(): void;
}

/**
 * One versioned JSON value in the key-value store. A value that could not be
 * read is never written over: each save first reads it again, and if it is
 * still unreadable, moves it to a key of its own.
 */
export function storedValue<T>(
  key: string,
  schema: v.GenericSchema<unknown, T>,
  owner: {
    /** Takes in what was read, under anything that was changed meanwhile. */
    readonly merge: (data: T) => void;
    readonly current: () => unknown;
  },
): StoredValue {
  const stored = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ version: v.literal(FORMAT_VERSION), data: schema }),
  );
  let wasRead = false;

  /** Returns the text that could not be understood, if any. */
  function read(): string | undefined {
    const text = keyValueStore().getString(key);
    if (text !== undefined) {
      const result = v.safeParse(stored, text);
      if (!result.success) return text;
      owner.merge(result.output.data);
    }
    wasRead = true;
    return undefined;
  }

  const keysSetAside = () =>
    keyValueStore()
      .getAllKeys()
      .filter((name) => name.startsWith(key + SET_ASIDE));

  return {
    load() {
      wasRead = false;
      try {
        read();
      } catch {
        // Told below, and tried again at the next save.
      }
      if (!wasRead) {
        notify({ tone: "problem", text: i18n.t("storage:readFailed") });
      }
    },

    save() {
      try {
        const unreadable = wasRead ? undefined : read();
        if (unreadable !== undefined) {
          keyValueStore().set(`${key}${SET_ASIDE}${Date.now()}`, unreadable);
          wasRead = true;
        }
        const value = { version: FORMAT_VERSION, data: owner.current() };
        keyValueStore().set(key, JSON.stringify(value));
        return true;
      } catch {
        notify({ tone: "problem", text: i18n.t("storage:writeFailed") });
        return false;
      }
    },

    isWhole: () => wasRead && keysSetAside().length === 0,

    erase() {
      for (const name of [key, ...keysSetAside()]) keyValueStore().remove(name);
      wasRead = true;
    },
  };
}
