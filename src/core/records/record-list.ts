// A list of records as a zustand store, written through a queue to paged storage.
import PQueue from "p-queue";
import type * as v from "valibot";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { logError } from "@/core/log/error-log";
import { reportWriteFailure } from "./disk-space";
import { RecordPages, type Identified } from "./record-pages";
import { eraseKeysOf } from "./stored-format";
import { ALL_READ, type Unread } from "./unread";

interface RecordChanges<T> {
  readonly put?: readonly T[];
  readonly remove?: readonly string[];
}

/**
 * Stored records, held in memory too. A change shows in reads at once, and its
 * promise settles when storage has committed it.
 */
export interface RecordList<T> {
  /** A hook over every record, in the order they were added. */
  readonly useAll: UseBoundStore<StoreApi<readonly T[]>>;
  readonly all: () => readonly T[];
  find(id: string): T | undefined;
  /**
   * Adds or replaces. On failure it tells the user and gives false; the record
   * stays in memory, and the list's next write stores it.
   */
  put(record: T): Promise<boolean>;
  /** On failure it tells the user and gives false, and the record is back. */
  remove(id: string): Promise<boolean>;
  /** On failure it undoes the changes and rejects, and tells nobody. */
  commit(changes: RecordChanges<T>): Promise<void>;
  /** Like `commit`, but on failure the changes stay, for the next write to store. */
  apply(changes: RecordChanges<T>): Promise<void>;
  load(): Promise<void>;
  unread(): Unread;
  /** Removes everything, unreadable entries too. Rejects on failure. */
  erase(): Promise<void>;
}

export function recordList<T extends Identified>(
  name: string,
  schema: v.GenericSchema<unknown, T>,
): RecordList<T> {
  const useAll = create<readonly T[]>(() => []);
  const queue = new PQueue({ concurrency: 1 });
  let pages = new RecordPages(name, schema);
  let unread = ALL_READ;

  const publish = () => useAll.setState(pages.all(), true);

  function editInMemory({ put = [], remove = [] }: RecordChanges<T>) {
    const edits = [
      ...put.map((record) => ({ id: record.id, after: record })),
      ...remove.map((id) => ({ id, after: undefined })),
    ].map((edit) => ({ ...edit, before: pages.find(edit.id) }));
    for (const { id, after } of edits) pages.set(id, after);
    if (edits.length > 0) publish();
    return edits;
  }

  function apply(changes: RecordChanges<T>): Promise<void> {
    editInMemory(changes);
    return queue.add(() => pages.write());
  }

  function commit(changes: RecordChanges<T>): Promise<void> {
    const edits = editInMemory(changes);
    // The undo is inside the queue, so that the next write does not store the edits.
    return queue.add(() =>
      pages.write().catch((error: unknown) => {
        for (const { id, before, after } of edits) {
          if (pages.find(id) === after) pages.set(id, before);
        }
        publish();
        throw error;
      }),
    );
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
    find: (id) => pages.find(id),
    commit,
    apply,
    put: (record) => succeeds(apply({ put: [record] }), "save"),
    remove: (id) => succeeds(commit({ remove: [id] }), "delete"),

    load: () =>
      queue.add(async () => {
        const stored = new RecordPages(name, schema);
        unread = await stored.read();
        pages = stored;
        publish();
        await pages
          .write()
          .catch((error: unknown) => logError(`${name}.split`, error));
      }),

    unread: () => unread,

    erase: () =>
      queue.add(async () => {
        await eraseKeysOf(name);
        pages = new RecordPages(name, schema);
        unread = ALL_READ;
        publish();
      }),
  };
}
