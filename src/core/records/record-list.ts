// A list of records as a zustand store, with each record stored under `NAME.ID`.
import type * as v from "valibot";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { logError } from "@/core/log/error-log";
import { reportWriteFailure } from "./disk-space";
import { claimValues, writeValues } from "./storage";

interface RecordChanges<T> {
  readonly put?: readonly T[];
  readonly remove?: readonly string[];
}

/**
 * Stored records, held in memory too. A change shows in reads at once, and its
 * promise settles when storage has committed it.
 */
interface RecordList<T> {
  /** A hook over every record, oldest first, and then as they were added. */
  readonly useAll: UseBoundStore<StoreApi<readonly T[]>>;
  readonly all: () => readonly T[];
  readonly find: (id: string) => T | undefined;
  /**
   * Adds or replaces. On failure it tells the user and gives false; the record
   * stays in memory, and is stored as soon as it can be.
   */
  put(record: T): Promise<boolean>;
  /** On failure it tells the user and gives false, and the record is back. */
  remove(id: string): Promise<boolean>;
  /** Like `put`, but on failure it undoes the change and rejects, and tells nobody. */
  commit(record: T): Promise<void>;
  /** On failure it rejects, and the changes stay, to be stored later. */
  apply(changes: RecordChanges<T>): Promise<void>;
  /** Takes its records from what `readStorage` found. */
  load(): void;
}

export function recordList<T extends { readonly id: string }>(
  name: string,
  schema: v.GenericSchema<unknown, T>,
  timestampOf: (record: T) => string,
): RecordList<T> {
  const useAll = create<readonly T[]>(() => []);
  let records = new Map<string, T>();

  const publish = () => useAll.setState([...records.values()], true);

  function apply({ put = [], remove = [] }: RecordChanges<T>): Promise<void> {
    for (const record of put) records.set(record.id, record);
    for (const id of remove) records.delete(id);
    const ids = [...put.map(({ id }) => id), ...remove];
    const writing = writeValues(
      ids.map((id) => [`${name}.${id}`, records.get(id)]),
    );
    publish();
    return writing;
  }

  /** Without a record, it removes. */
  async function commit(id: string, record?: T): Promise<void> {
    const set = (to?: T) => apply(to ? { put: [to] } : { remove: [id] });
    const before = records.get(id);
    try {
      await set(record);
    } catch (error) {
      if (records.get(id) === record) {
        await set(before).catch((again: unknown) =>
          logError(`${name}.undo`, again),
        );
      }
      throw error;
    }
  }

  const succeeds = (writing: Promise<void>, action: "save" | "delete") =>
    writing.then(
      () => true,
      async (error: unknown) => {
        await reportWriteFailure(`${name}.${action}`, error, action);
        return false;
      },
    );

  return {
    useAll,
    all: useAll.getState,
    find: (id) => records.get(id),
    commit: (record) => commit(record.id, record),
    apply,
    put: (record) => succeeds(apply({ put: [record] }), "save"),
    remove: (id) => succeeds(commit(id), "delete"),

    load() {
      records = new Map(
        claimValues(name, schema)
          .map((record) => ({ record, ms: Date.parse(timestampOf(record)) }))
          .sort((a, b) => a.ms - b.ms)
          .map(({ record }) => [record.id, record]),
      );
      publish();
    },
  };
}
