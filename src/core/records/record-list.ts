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
  /** On failure it undoes the changes and rejects, and tells nobody. */
  commit(changes: RecordChanges<T>): Promise<void>;
  /** Like `commit`, but on failure the changes stay, to be stored later. */
  apply(changes: RecordChanges<T>): Promise<void>;
  /** Takes its records from what `readStorage` found. */
  load(): void;
}

export function recordList<T extends { readonly id: string }>(
  name: string,
  schema: v.GenericSchema<unknown, T>,
  timestampOf: (record: T) => string,
): RecordList<T> {
  type Edit = readonly [id: string, record: T | undefined];

  const useAll = create<readonly T[]>(() => []);
  let records = new Map<string, T>();

  const publish = () => useAll.setState([...records.values()], true);

  const editsOf = ({ put = [], remove = [] }: RecordChanges<T>): Edit[] => [
    ...put.map((record): Edit => [record.id, record]),
    ...remove.map((id): Edit => [id, undefined]),
  ];

  function edit(edits: readonly Edit[]): Promise<void> {
    for (const [id, record] of edits) {
      if (record) records.set(id, record);
      else records.delete(id);
    }
    const writing = writeValues(
      edits.map(([id, record]) => [`${name}.${id}`, record]),
    );
    publish();
    return writing;
  }

  async function commit(changes: RecordChanges<T>): Promise<void> {
    const edits = editsOf(changes);
    const undo = edits.map(([id]): Edit => [id, records.get(id)]);
    try {
      await edit(edits);
    } catch (error) {
      await edit(
        undo.filter(([id], index) => records.get(id) === edits[index][1]),
      ).catch((again: unknown) => logError(`${name}.undo`, again));
      throw error;
    }
  }

  const apply = (changes: RecordChanges<T>) => edit(editsOf(changes));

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
    commit,
    apply,
    put: (record) => succeeds(apply({ put: [record] }), "save"),
    remove: (id) => succeeds(commit({ remove: [id] }), "delete"),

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
