// The fake phone under Jest and `check:phone`: its system, app state and injected
// faults. The fakes stand for native code, so none of them imports React Native.
import type { AppStateStatus } from "react-native";

const SYSTEMS = {
  ios: { os: "ios", release: "18.0", apiLevel: 0 },
  android9: { os: "android", release: "9", apiLevel: 28 },
  android14: { os: "android", release: "14", apiLevel: 34 },
} as const;

export type PhoneModel = keyof typeof SYSTEMS;

export const PHONE_MODELS = Object.keys(SYSTEMS) as readonly PhoneModel[];

/** What a fake library does at one of its steps. */
export type Fault = "fail" | "kill" | undefined;

const resets: (() => void)[] = [];
const appStateListeners = new Set<(state: AppStateStatus) => void>();

/**
 * The state that the fakes share. It is reset before each test to an iPhone in
 * English, in front, with an empty disk.
 */
export const phone = {
  ...(SYSTEMS.ios as (typeof SYSTEMS)[PhoneModel]),
  languages: ["en-US"],
  appState: "active" as AppStateStatus,
  screenIsWide: (): boolean => false,

  /** The fault to inject at a step of a fake library, if any. */
  faultAt: (_step: string): Fault => undefined,
  /** After a kill no step happens, until `revive`. */
  dead: false,

  /** A fake calls this before it acts, and rejects or throws if this throws. */
  step(name: string): void {
    const fault = phone.dead ? "kill" : phone.faultAt(name);
    if (fault === "kill") phone.dead = true;
    if (fault) throw new Error(`Injected ${fault} at ${name}`);
  },

  revive(): void {
    phone.dead = false;
    phone.faultAt = () => undefined;
  },

  become(model: PhoneModel): void {
    Object.assign(phone, SYSTEMS[model]);
  },

  setAppState(state: AppStateStatus): void {
    phone.appState = state;
    [...appStateListeners].forEach((listener) => listener(state));
  },

  onAppState(listener: (state: AppStateStatus) => void) {
    appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  },

  /** A fake registers how to forget its state. */
  onReset(reset: () => void): void {
    resets.push(reset);
    reset();
  },

  reset(): void {
    phone.become("ios");
    phone.revive();
    phone.languages = ["en-US"];
    phone.appState = "active";
    resets.forEach((reset) => reset());
  },
};

/** Waits as work on another thread does: until the app's current task is over. */
export const onAnotherThread = () =>
  new Promise<void>((resolve) => setTimeout(resolve, 0));

/** react-native-localize. */
export const RNLocalize = {
  getLocales: () =>
    phone.languages.map((languageTag) => ({
      languageTag,
      languageCode: languageTag.split("-")[0],
    })),
};
