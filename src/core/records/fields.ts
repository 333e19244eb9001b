// Ids, timestamps, and the valibot fields that all record schemas share.
import { formatISO } from "date-fns/formatISO";
import { v4 } from "uuid";
import * as v from "valibot";

export const newId = (): string => v4();

/** ISO 8601 with the local offset, so its first ten characters are the local day. */
export const localTimestamp = (date = new Date()): string => formatISO(date);

/** An id names files, so it holds nothing that could leave their folder. */
export const idField = v.pipe(v.string(), v.regex(/^[\w-]+$/));

export const timestampField = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);

export const numberField = (min: number, max = Infinity) =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));
