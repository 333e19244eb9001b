// The settings: a zustand store, kept as one stored value. A field that is
// missing or invalid takes its default.
import PQueue from "p-queue";
import * as v from "valibot";
import { create } from "zustand";
import { keyValueStore, type KeyValueChange } from "@/core/device/key-value";
import { logError } from "@/core/log/error-log";
import { MODES } from "@/core/pose/live-sample";
import { reportWriteFailure } from "./disk-space";
import { VIDEO_VERSIONS } from "./sessions";
import { decodeValue, encodeValue, eraseKeysOf } from "./stored-format";
import { ALL_READ } from "./unread";

const settingsSchema = v.object({
  defaultMode: v.fallback(v.picklist(MODES), "side"),
  keepVideos: v.fallback(v.boolean(), true),
  showSkeleton: v.fallback(v.boolean(), true),
  decimals: v.fallback(v.picklist([0, 1]), 1),
  firstRunDone: v.fallback(v.boolean(), false),
  facing: v.fallback(v.picklist(["front", "back"]), "front"),
  videoVersion: v.fallback(v.picklist(VIDEO_VERSIONS), "original"),
});

export type Settings = Readonly<v.InferOutput<typeof settingsSchema>>;

const DEFAULTS: Settings = v.parse(settingsSchema, {});

export const useSettings = create<Settings>(() => DEFAULTS);

const KEY = "settings";
const queue = new PQueue({ concurrency: 1 });

/** What the user has changed since launch, which wins over a late read. */
let changes: Partial<Settings> = {};
let unread = ALL_READ;

async function read(): Promise<void> {
  const text = await keyValueStore.get(KEY);
  unread = ALL_READ;
  if (text === undefined) return;
  const result = v.safeParse(settingsSchema, decodeValue(text));
  if (result.success) useSettings.setState({ ...result.output, ...changes });
  else unread = { texts: [text], failed: false };
}

/** Never over unread text: a failed read is tried again, and invalid text is moved. */
async function write(): Promise<void> {
  if (unread.failed) await read();
  await keyValueStore.write([
    ...unread.texts.map((text): KeyValueChange => [
      `${KEY}.unreadable.${Date.now()}`,
      text,
    ]),
    [KEY, encodeValue(useSettings.getState())],
  ]);
  unread = ALL_READ;
}

function reset(): void {
  changes = {};
  unread = ALL_READ;
  useSettings.setState(DEFAULTS);
}

export const settings = {
  current: useSettings.getState,

  /** Applies at once. If it cannot be stored, the user is told. */
  change(change: Partial<Settings>): void {
    changes = { ...changes, ...change };
    useSettings.setState(change);
    queue
      .add(write)
      .catch((error: unknown) => reportWriteFailure("settings.save", error));
  },

  load: () =>
    queue.add(async () => {
      reset();
      await read().catch((error: unknown) => {
        logError("settings.read", error);
        unread = { texts: [], failed: true };
      });
    }),

  unread: () => unread,

  erase: () => queue.add(() => eraseKeysOf(KEY).then(reset)),
};
