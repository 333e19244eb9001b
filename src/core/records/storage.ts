// Values by key, each stored as the JSON text `{"version":2,"data":…}`. A change
// that storage refuses is kept and tried again, and text that could not be read
// is never overwritten.
import PQueue from "p-queue";
import * as v from "valibot";
import { keyValueStore } from "@/core/device/key-value";
import { logError } from "@/core/log/error-log";

const FORMAT_VERSION = 2;
const RETRY_MS = 3000;

/** A key with its new value, or with undefined to remove it. */
export type Change = readonly [key: string, value: unknown];

/** The text that was found at launch, and that no store has understood. */
let unread = new Map<string, string>();
let readFailed = false;

/** In the order in which they must reach storage; null removes a key. */
const unwritten = new Map<string, string | null>();
const writes = new PQueue({ concurrency: 1 });
let retry: ReturnType<typeof setTimeout> | undefined;

/** Call at launch, before any store claims its values. It never rejects. */
export async function readStorage(): Promise<void> {
  await writes.onIdle();
  unwritten.clear();
  readFailed = false;
  unread = await keyValueStore.entries().catch((error: unknown) => {
    logError("records.read", error);
    readFailed = true;
    return new Map<string, string>();
  });
}

/** If the read failed outright, anything at all may be stored. */
export const unreadStorage = () => ({ entries: [...unread], readFailed });

/** Gives a test of whether a record's id may be in what could not be read. */
export function unreadIds(): (id: string) => boolean {
  const words = new Set([...unread].join().split(/[^\w-]+/));
  return (id) => readFailed || words.has(id);
}

export const isOfLaterVersion = (key: string): boolean =>
  Number(/^{"version":(\d+)/.exec(unread.get(key) ?? "")?.[1]) > FORMAT_VERSION;

/** The schema of a stored text that holds `data`. */
export const storedText = <T>(
  data: v.GenericSchema<unknown, T>,
  version = FORMAT_VERSION,
) =>
  v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ version: v.literal(version), data }),
    v.transform((envelope) => envelope.data),
  );

/** The valid values of the keys `NAME` and `NAME.…`, which are then no longer unread. */
export function claimValues<T>(
  name: string,
  schema: v.GenericSchema<unknown, T>,
): T[] {
  const [prefix, textSchema] = [`${name}.`, storedText(schema)];
  const values: T[] = [];
  for (const [key, text] of unread) {
    if (key !== name && !key.startsWith(prefix)) continue;
    const result = v.safeParse(textSchema, text);
    if (!result.success) continue;
    values.push(result.output);
    unread.delete(key);
  }
  return values;
}

const encode = (data: unknown) =>
  data === undefined ? null : JSON.stringify({ version: FORMAT_VERSION, data });

async function writeUnwritten(): Promise<void> {
  clearTimeout(retry);
  const changes = [...unwritten];
  if (changes.length === 0) return;
  try {
    await keyValueStore.write(changes);
  } catch (error) {
    retry = setTimeout(() => void retryWrites(), RETRY_MS);
    throw error;
  }
  for (const [key, text] of changes) {
    if (unwritten.get(key) === text) unwritten.delete(key);
  }
}

/**
 * Resolves once these changes, and all before them, would survive a kill. If it
 * rejects, they are still tried again until storage takes them.
 */
export function writeValues(changes: readonly Change[]): Promise<void> {
  for (const [key, value] of changes) {
    const text = unread.get(key);
    if (text !== undefined) {
      const aside = `unreadable.${key}.${Date.now()}`;
      unread.delete(key);
      unread.set(aside, text);
      unwritten.set(aside, text);
    }
    unwritten.set(key, encode(value));
  }
  return writes.add(writeUnwritten);
}

/** Tries now to store what storage has refused. It never rejects. */
export const retryWrites = (): Promise<void> =>
  writeValues([]).catch((error: unknown) => logError("records.write", error));

/** For a migration: the stores then claim these values, even if a full disk delays them. */
export function replaceUnread(changes: readonly Change[]): Promise<void> {
  for (const [key, value] of changes) {
    const text = encode(value);
    unwritten.set(key, text);
    if (text === null) unread.delete(key);
    else unread.set(key, text);
  }
  return retryWrites();
}

/** For an erase: gives every key, and stops protecting those that are unread. */
export async function releaseAllKeys(): Promise<string[]> {
  const stored = await keyValueStore.entries();
  unread.clear();
  readFailed = false;
  return [...stored.keys(), ...unwritten.keys()];
}
