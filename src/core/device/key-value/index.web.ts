// The browser's key-value store: IndexedDB, since Chromium delays localStorage's
// writes by up to minutes and a kill loses them. Release 0.1.0 used localStorage, and
// its values are imported here.
import { openDB, type DBSchema, type IDBPDatabase } from "idb";
import PQueue from "p-queue";
import { logError } from "@/core/log/error-log";
import type { KeyValueChange, KeyValueStore } from "./contract";

interface Schema extends DBSchema {
  values: { key: string; value: string };
  /**
   * A digest of each imported value. Its removal from localStorage is delayed
   * too, so after a kill it can be there again, and must not be imported twice.
   */
  imported: { key: string; value: true };
}

interface LegacyValue {
  readonly digest: string;
  readonly text: string;
}

interface Connection {
  readonly db: IDBPDatabase<Schema>;
  /** Read from localStorage until an import commits; a full disk can delay that. */
  readonly legacy: Map<string, LegacyValue>;
}

const LEGACY_PREFIX = "records\\";

async function sha256(text: string): Promise<string> {
  const bytes = new TextEncoder().encode(text);
  const digest = await crypto.subtle.digest("SHA-256", bytes);
  return btoa(String.fromCharCode(...new Uint8Array(digest)));
}

const legacyNames = () =>
  Object.keys(localStorage).filter((name) => name.startsWith(LEGACY_PREFIX));

async function findLegacyValues(db: Connection["db"]) {
  const found: Connection["legacy"] = new Map();
  for (const name of legacyNames()) {
    const text = localStorage.getItem(name) ?? "";
    const digest = await sha256(`${name} ${text}`);
    if (await db.get("imported", digest)) {
      localStorage.removeItem(name);
      continue;
    }
    // The key is taken if 0.1.0 has run again since an earlier import.
    const key = name.slice(LEGACY_PREFIX.length);
    const taken = (await db.count("values", key)) > 0;
    found.set(taken ? `${key}.${Date.now()}` : key, { digest, text });
  }
  return found;
}

/** One transaction, which also imports whatever is still in localStorage. */
async function commit(
  { db, legacy }: Connection,
  changes: readonly KeyValueChange[],
): Promise<void> {
  const importing = [...legacy];
  const transaction = db.transaction(["values", "imported"], "readwrite", {
    durability: "strict",
  });
  const values = transaction.objectStore("values");
  const imported = transaction.objectStore("imported");
  await Promise.all([
    transaction.done,
    ...importing.flatMap(([key, { digest, text }]) => [
      values.put(text, key),
      imported.put(true, digest),
    ]),
    ...changes.map(([key, text]) =>
      text === null ? values.delete(key) : values.put(text, key),
    ),
  ]);
  if (importing.length === 0) return;
  legacy.clear();
  legacyNames().forEach((name) => localStorage.removeItem(name));
}

let connecting: Promise<Connection> | undefined;

async function open(): Promise<Connection> {
  const db = await openDB<Schema>("records", 1, {
    upgrade(empty) {
      empty.createObjectStore("values");
      empty.createObjectStore("imported");
    },
    terminated: () => (connecting = undefined),
  });
  const connection = { db, legacy: await findLegacyValues(db) };
  if (connection.legacy.size > 0) {
    await commit(connection, []).catch((error: unknown) =>
      logError("records.import", error),
    );
  }
  return connection;
}

/** A connection that failed or was lost is opened again at the next call. */
const connect = () =>
  (connecting ??= open().catch((error: unknown) => {
    connecting = undefined;
    throw error;
  }));

/** One at a time, or a second import would write over the first one's changes. */
const transactions = new PQueue({ concurrency: 1 });

export const keyValueStore: KeyValueStore = {
  async entries() {
    const { db, legacy } = await connect();
    const { store } = db.transaction("values");
    const [keys, texts] = await Promise.all([
      store.getAllKeys(),
      store.getAll(),
    ]);
    const entries = new Map(keys.map((key, index) => [key, texts[index]]));
    legacy.forEach(({ text }, key) => entries.set(key, text));
    return entries;
  },

  async write(changes) {
    const connection = await connect();
    await transactions.add(() => commit(connection, changes));
  },
};
