import * as v from "valibot";
import { create } from "zustand";
import { MODES } from "@/core/pose/live-sample";
import { VIDEO_VERSIONS } from "./sessions";
import { storedValue } from "./stored-value";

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

let changes: Partial<Settings> = {};

const stored = storedValue("settings", settingsSchema, {
  merge: (data) => useSettings.setState({ ...data, ...changes }),
  current: useSettings.getState,
});

function forget(): void {
  changes = {};
  useSettings.setState(DEFAULTS);
}

export const settings = {
  current: useSettings.getState,

  change(change: Partial<Settings>): void {
    changes = { ...changes, ...change };
    useSettings.setState(change);
    stored.save();
  },

  load(): void {
    forget();
    stored.load();
  },

  erase(): void {
    stored.erase();
    forget();
  },
};
