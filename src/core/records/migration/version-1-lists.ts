// Reads format version 1's lists, which it kept in pages under `NAME` and
// `NAME.TIME`, and salvages the whole records from a page whose JSON is damaged.
import * as v from "valibot";
import { storedText, type Change } from "@/core/records/storage";

const LIST_OPENING = '{"version":1,"data":[';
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

const pageText = storedText(v.array(v.unknown()), 1);
const entryText = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ id: v.string() }),
);

/**
 * Null when the text is no list of version 1. Of a damaged one it gives each
 * object that is still whole, and then the rest of the text as one string.
 */
export function decodePage(text: string): unknown[] | null {
  const page = v.safeParse(pageText, text);
  if (page.success) return page.output;
  if (!text.startsWith(LIST_OPENING)) return null;

  const entries: unknown[] = [];
  let rest = "";
  let from = LIST_OPENING.length;
  for (let at = from; (at = text.indexOf("{", at)) >= 0;) {
    const end = objectEnd(text, at) ?? at;
    const entry = v.safeParse(entryText, text.slice(at, end));
    if (entry.success) {
      entries.push(entry.output);
      rest += text.slice(from, at);
      at = from = end;
    } else at++;
  }
  return [...entries, rest + text.slice(from)];
}

const timeOf = (key: string) => Number(/\d*$/.exec(key)?.[0]);

/**
 * A list's valid records by id, and the changes that remove its pages. Invalid
 * entries are set aside, and a page that cannot be read at all stays as it is.
 */
export function readList<T extends { readonly id: string }>(
  stored: readonly (readonly [key: string, text: string])[],
  name: string,
  schema: v.GenericSchema<unknown, T>,
) {
  const records = new Map<string, T>();
  const removal: Change[] = [];
  const pages = stored
    .filter(([key]) => key === name || key.startsWith(`${name}.`))
    .sort(([a], [b]) => timeOf(a) - timeOf(b));
  for (const [key, text] of pages) {
    const entries = decodePage(text);
    if (!entries) continue;
    const invalid: unknown[] = [];
    for (const entry of entries) {
      const { success, output } = v.safeParse(schema, entry);
      if (!success) invalid.push(entry);
      // A kill could leave a record in two pages, and the first was the one in use.
      else if (!records.has(output.id)) records.set(output.id, output);
    }
    if (invalid.length > 0) removal.push([`unreadable.${key}`, invalid]);
    removal.push([key, undefined]);
  }
  return { records, removal };
}
