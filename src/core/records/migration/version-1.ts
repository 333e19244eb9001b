// Migrates format version 1 to version 2. Every new key is written before an old
// one is removed, and none that exists is written again, so the next launch can
// take it up after a kill at any step. No file changes.
import * as v from "valibot";
import { idField } from "@/core/records/fields";
import { settingChanges } from "@/core/records/settings";
import {
  replaceUnread,
  storedText,
  unreadStorage,
  type Change,
} from "@/core/records/storage";
import { readList } from "./version-1-lists";
import {
  deletionSchema,
  draftSchema,
  sessionSchema,
  takesOfVersion1,
} from "./version-1-takes";

/** Their fields are the same in both versions, and the stores check them. */
const measurementSchema = v.looseObject({ id: idField });
const settingsText = storedText(v.record(v.string(), v.unknown()), 1);

/** Call after `readStorage`, before the stores load. It never rejects. */
export function migrateVersion1(): Promise<void> {
  const { entries } = unreadStorage();
  const stored = new Map(entries);
  const sessions = readList(entries, "sessions", sessionSchema);
  const drafts = readList(entries, "takes", draftSchema);
  const deletions = readList(entries, "deletions", deletionSchema);
  const measurements = readList(entries, "measurements", measurementSchema);
  const settings = v.safeParse(settingsText, stored.get("settings"));

  const added = [
    ...takesOfVersion1(sessions.records, drafts.records, deletions.records).map(
      (take): Change => [`take.${take.id}`, take],
    ),
    ...[...measurements.records].map(([id, measurement]): Change => [
      `measurement.${id}`,
      measurement,
    ]),
    ...(settings.success ? settingChanges(settings.output) : []),
  ];
  // Tombstones go after the records that they cover.
  const removed = [drafts, sessions, deletions, measurements].flatMap(
    ({ removal }) => removal,
  );
  if (settings.success) removed.push(["settings", undefined]);
  if (stored.has("unreadWarnings")) removed.push(["unreadWarnings", undefined]);

  return replaceUnread([
    ...added.filter(([key]) => !stored.has(key)),
    ...removed,
  ]);
}
