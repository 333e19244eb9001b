// Stored data that could not be read: which files it protects, and its warning.
import { keyValueStore } from "@/core/device/key-value";
import { logError } from "@/core/log/error-log";
import { notify } from "@/core/notices/notify";
import { i18n } from "@/i18n/i18n";
import { decodeList, encodeValue } from "./stored-format";

/** What a store found at launch but could not use. */
export interface Unread {
  /** Stored text that is not valid. It stays stored, unchanged. */
  readonly texts: readonly string[];
  /** A read failed outright, so anything at all may be stored. */
  readonly failed: boolean;
}

export const ALL_READ: Unread = { texts: [], failed: false };

type Stores = readonly { unread(): Unread }[];

/** Whether a record with this id may be among what these stores could not read. */
export const mayBeUnread = (stores: Stores, id: string): boolean =>
  stores.some((store) => {
    const { failed, texts } = store.unread();
    return failed || texts.some((text) => text.includes(id));
  });

const WARNED_KEY = "unreadWarnings";

/** Enough to tell one unread text from another: a record starts with its id. */
const fingerprintOf = (text: string) => `${text.length} ${text.slice(0, 64)}`;

/** Notes the texts as warned of. True when any of them had not been before. */
async function noteAsWarned(texts: readonly string[]): Promise<boolean> {
  if (texts.length === 0) return false;
  const warned = new Set(
    decodeList((await keyValueStore.get(WARNED_KEY)) ?? ""),
  );
  const fingerprints = texts.map(fingerprintOf);
  if (fingerprints.every((each) => warned.has(each))) return false;
  await keyValueStore.write([[WARNED_KEY, encodeValue(fingerprints)]]);
  return true;
}

/** Warns once of each damaged value, and at every launch at which a read fails. */
export async function warnOfUnread(stores: Stores): Promise<void> {
  const unread = stores.map((store) => store.unread());
  const isNew = await noteAsWarned(unread.flatMap(({ texts }) => texts)).catch(
    (error: unknown) => {
      logError("records.noteWarning", error);
      return true;
    },
  );
  if (unread.some(({ failed }) => failed)) {
    notify({ tone: "problem", text: i18n.t("storage:readFailed") });
  } else if (isNew) {
    notify({ tone: "problem", text: i18n.t("storage:damaged") });
  }
}

export const forgetUnreadWarnings = () =>
  keyValueStore.write([[WARNED_KEY, null]]);
