// Encodes and decodes stored values, each the JSON text `{"version":1,"data":…}`,
// and salvages the whole records from a list whose JSON is damaged.
import * as v from "valibot";
import { keyValueStore } from "@/core/device/key-value";

const FORMAT_VERSION = 1;

const envelope = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(FORMAT_VERSION), data: v.unknown() }),
);

export const encodeValue = (data: unknown): string =>
  JSON.stringify({ version: FORMAT_VERSION, data });

/** Undefined when the text is damaged or of a later version. */
export function decodeValue(text: string): unknown {
  const result = v.safeParse(envelope, text);
  return result.success ? result.output.data : undefined;
}

/** The keys `NAME` and `NAME.…`, ordered by the time that ends each. */
export async function keysOf(name: string): Promise<string[]> {
  return (await keyValueStore.keys())
    .filter((key) => key.split(".")[0] === name)
    .sort((a, b) => timeOf(a) - timeOf(b));
}

export const timeOf = (key: string) => Number(/\d*$/.exec(key)?.[0]);

export async function eraseKeysOf(name: string): Promise<void> {
  const keys = await keysOf(name);
  await keyValueStore.write(keys.map((key) => [key, null]));
}

const LIST_OPENING = encodeValue([]).slice(0, -"]}".length);
const MAX_ENTRY_LENGTH = 1 << 14;

/** The index after the brace that closes the one at `start`, if there is one. */
function objectEnd(text: string, start: number): number | null {
  const limit = Math.min(text.length, start + MAX_ENTRY_LENGTH);
  let depth = 0;
  let inString = false;
  for (let at = start; at < limit; at++) {
    const char = text[at];
    if (char === "\\") at++;
    else if (char === '"') inString = !inString;
    else if (!inString && char === "{") depth++;
    else if (!inString && char === "}" && --depth === 0) return at + 1;
  }
  return null;
}

const entryWithId = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ id: v.string() }),
);

/**
 * A stored list's entries, or null when the text is no list of this version. Of
 * a list whose JSON is damaged it gives each object that is still whole, and
 * then the rest of the text as one string.
 */
export function decodeList(text: string): unknown[] | null {
  const data = decodeValue(text);
  if (Array.isArray(data)) return data as unknown[];
  if (!text.startsWith(LIST_OPENING)) return null;

  const entries: unknown[] = [];
  let rest = "";
  let from = LIST_OPENING.length;
  for (let at = from; (at = text.indexOf("{", at)) >= 0;) {
    const end = objectEnd(text, at) ?? at;
    const entry = v.safeParse(entryWithId, text.slice(at, end));
    if (entry.success) {
      entries.push(entry.output);
      rest += text.slice(from, at);
      at = from = end;
    } else at++;
  }
  return [...entries, rest + text.slice(from)];
}
