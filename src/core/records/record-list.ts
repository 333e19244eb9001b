import * as v from "valibot";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { notify } from "@/core/notices/notify";
import { i18n } from "@/i18n/i18n";
import { storedValue } from "./stored-value";

export interface RecordList<T> {
  /** A hook over every record, in the order they were added. */
  readonly useAll: UseBoundStore<StoreApi<readonly T[]>>;
  readonly all: () => readonly T[];
  find(id: string): T | undefined;
  /** Adds or replaces. False when the change is held in memory only. */
  put(record: T): boolean;
  /** False when the removal is held in memory only. */
  remove(id: string): boolean;
  load(): void;
  /** Whether memory and storage agree, so that an unlisted file is a stray. */
  isWhole(): boolean;
  erase(): void;
}

/** Records are checked one by one; a damaged one is hidden but written back. */
export function recordList<T extends { readonly id: string }>(
  key: string,
  schema: v.GenericSchema<unknown, T>,
): RecordList<T> {
  const useAll = create<readonly T[]>(() => []);
  const all = useAll.getState;
  let damaged: unknown[] = [];
  let written = true;

  const stored = storedValue(key, v.array(v.unknown()), {
    merge(entries) {
      const records = new Map<string, T>();
      for (const entry of entries) {
        const result = v.safeParse(schema, entry);
        if (result.success) records.set(result.output.id, result.output);
        else damaged.push(entry);
      }
      for (const record of all()) records.set(record.id, record);
      useAll.setState([...records.values()], true);
    },
    current: () => [...damaged, ...all()],
  });

  function commit(records: readonly T[]): boolean {
    useAll.setState(records, true);
    written = stored.save();
    return written;
  }

  function forget(): void {
    damaged = [];
    written = true;
    useAll.setState([], true);
  }

  return {
    useAll,
    all,
    find: (id) => all().find((record) => record.id === id),

    put(record) {
      const records = [...all()];
      const index = records.findIndex(({ id }) => id === record.id);
      records[index < 0 ? records.length : index] = record;
      return commit(records);
    },

    remove: (id) => commit(all().filter((record) => record.id !== id)),

    load() {
      forget();
      stored.load();
      if (damaged.length > 0) {
        notify({ tone: "problem", text: i18n.t("storage:readFailed") });
      }
    },

    isWhole: () => written && damaged.length === 0 && stored.isWhole(),

    erase() {
      stored.erase();
      forget();
    },
  };
}
