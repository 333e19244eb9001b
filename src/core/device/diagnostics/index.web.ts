// The error log's storage and error hooks in a browser. It uses IndexedDB, as
// Chromium delays localStorage's writes, and a kill would bring a deleted log back.
import { openDB, type IDBPDatabase } from "idb";
import type * as contract from "./contract";

const KEY = "errorLog";

let db: IDBPDatabase<{ log: { key: string; value: string } }> | undefined;
let stored: string | null = null;

/** Call before the app starts. */
export async function openLogStorage(): Promise<void> {
  db = await openDB("error-log", 1, {
    upgrade: (empty) => void empty.createObjectStore("log"),
  });
  // Release 0.2.0 kept it in localStorage.
  stored = (await db.get("log", KEY)) ?? localStorage.getItem(KEY);
}

export const logStorage: contract.LogStorage = {
  read: () => stored,
  async write(text) {
    localStorage.removeItem(KEY);
    await db?.put("log", text, KEY);
    stored = text;
  },
};

export const onUncaughtError: typeof contract.onUncaughtError = (listener) => {
  addEventListener("error", ({ error, message }) =>
    listener("exception", error ?? message),
  );
  addEventListener("unhandledrejection", ({ reason }) =>
    listener("rejection", reason),
  );
};

export const describeSystem = () => navigator.userAgent;
