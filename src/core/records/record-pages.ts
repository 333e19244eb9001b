// Paged storage for a list of records, so that a save rewrites only one page.
import * as v from "valibot";
import { keyValueStore, type KeyValueChange } from "@/core/device/key-value";
import { logError } from "@/core/log/error-log";
import { decodeList, encodeValue, keysOf, timeOf } from "./stored-format";
import type { Unread } from "./unread";

/** About 70 KB of sessions, which is all that one save rewrites. */
export const PAGE_SIZE = 250;

export interface Identified {
  readonly id: string;
}

interface Page<T> {
  readonly key: string;
  readonly records: Map<string, T>;
  /** Entries that fail the schema. They are hidden, and written back unchanged. */
  readonly invalid: unknown[];
}

/**
 * A list of records split into pages, each under a key of its own, with the
 * pages that differ from storage marked dirty. A page that cannot be read is
 * never written, so it is there to try again at every launch.
 */
export class RecordPages<T extends Identified> {
  private readonly pages: Page<T>[] = [];
  private readonly pageOf = new Map<string, Page<T>>();
  private readonly dirty = new Set<Page<T>>();
  private latestTime = 0;

  constructor(
    private readonly name: string,
    private readonly schema: v.GenericSchema<unknown, T>,
  ) {}

  all(): T[] {
    const records: T[] = [];
    for (const page of this.pages) records.push(...page.records.values());
    return records;
  }

  find(id: string): T | undefined {
    return this.pageOf.get(id)?.records.get(id);
  }

  /** Adds, replaces or, with undefined, removes. In memory only, until `write`. */
  set(id: string, record: T | undefined): void {
    const page = this.pageOf.get(id) ?? (record && this.pageWithRoom());
    if (!page) return;
    if (record) {
      page.records.set(id, record);
      this.pageOf.set(id, page);
    } else {
      page.records.delete(id);
      this.pageOf.delete(id);
    }
    this.dirty.add(page);
  }

  /** Newest page first, so that a record is in its new page before it leaves its old. */
  async write(): Promise<void> {
    const pages = this.pages.filter((page) => this.dirty.has(page)).reverse();
    if (pages.length === 0) return;
    this.dirty.clear();
    try {
      await keyValueStore.write(pages.map(encodePage));
    } catch (error) {
      pages.forEach((page) => this.dirty.add(page));
      throw error;
    }
  }

  /** Call once, first. It never rejects. */
  async read(): Promise<Unread> {
    let failed = false;
    const fail = (error: unknown) => {
      logError(`${this.name}.read`, error);
      failed = true;
      return undefined;
    };
    const keys = (await keysOf(this.name).catch(fail)) ?? [];
    const texts = await Promise.all(
      keys.map((key) => keyValueStore.get(key).catch(fail)),
    );
    this.latestTime = Math.max(0, ...keys.map(timeOf));

    const unread: string[] = [];
    for (const [index, text] of texts.entries()) {
      if (text === undefined) continue;
      const entries = decodeList(text);
      if (entries) {
        const { invalid } = this.addStoredPage(keys[index], entries);
        for (const entry of invalid) unread.push(JSON.stringify(entry));
      } else unread.push(text);
    }
    this.splitLongPages();
    return { texts: unread, failed };
  }

  /** A record that is in two pages, after a kill during a split, stays in the first. */
  private addStoredPage(key: string, entries: readonly unknown[]): Page<T> {
    const page = this.addPage(key);
    for (const entry of entries) {
      const result = v.safeParse(this.schema, entry);
      if (!result.success) page.invalid.push(entry);
      else if (this.pageOf.has(result.output.id)) this.dirty.add(page);
      else {
        page.records.set(result.output.id, result.output);
        this.pageOf.set(result.output.id, page);
      }
    }
    return page;
  }

  /** The first release stored each list as one page. */
  private splitLongPages(): void {
    const overflow = this.pages.flatMap(({ records }) =>
      [...records.values()].slice(PAGE_SIZE),
    );
    for (const { id } of overflow) this.set(id, undefined);
    for (const record of overflow) this.set(record.id, record);
  }

  private pageWithRoom(): Page<T> {
    const last = this.pages[this.pages.length - 1] as Page<T> | undefined;
    if (last && last.records.size < PAGE_SIZE) return last;
    // Named by the time, so that it cannot be a key that failed to be listed.
    this.latestTime = Math.max(Date.now(), this.latestTime + 1);
    return this.addPage(`${this.name}.${this.latestTime}`);
  }

  private addPage(key: string): Page<T> {
    const page = { key, records: new Map<string, T>(), invalid: [] };
    this.pages.push(page);
    return page;
  }
}

function encodePage<T>({ key, records, invalid }: Page<T>): KeyValueChange {
  const entries = [...invalid, ...records.values()];
  return [key, entries.length > 0 ? encodeValue(entries) : null];
}
