// The settings: a zustand store. Each is stored under `setting.NAME`, so changing
// one cannot overwrite another that failed to be read.
import * as v from "valibot";
import { create } from "zustand";
import { MODES } from "@/core/pose/live-sample";
import { reportWriteFailure } from "./disk-space";
import { claimValues, writeValues, type Change } from "./storage";
import { VIDEO_VERSIONS } from "./takes";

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

export const useSettings = create<Settings>(() => v.parse(settingsSchema, {}));

export const settingChanges = (change: object): Change[] =>
  Object.entries(change).map(([name, value]) => [`setting.${name}`, value]);

export const settings = {
  current: useSettings.getState,

  /** Applies at once. If it cannot be stored, the user is told. */
  change(change: Partial<Settings>): void {
    useSettings.setState(change);
    writeValues(settingChanges(change)).catch((error: unknown) =>
      reportWriteFailure("settings.save", error),
    );
  },

  /** One that is missing or invalid takes its default. */
  load(): void {
    const stored = Object.keys(settingsSchema.entries).map((name) => [
      name,
      claimValues(`setting.${name}`, v.unknown())[0],
    ]);
    useSettings.setState(v.parse(settingsSchema, Object.fromEntries(stored)));
  },
};
