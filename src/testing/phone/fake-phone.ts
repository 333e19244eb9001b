// The fake phone under every Jest test: its system, app state and injected faults.
import { AppState, Platform, type AppStateStatus } from "react-native";

type PhoneModel = "ios" | "android9" | "android14";

export const PHONE_MODELS: readonly PhoneModel[] = [
  "ios",
  "android9",
  "android14",
];

const android = (Version: number, Release: string) => ({
  OS: "android",
  Version,
  constants: {
    ...Platform.constants,
    Release,
    Manufacturer: "Acme",
    Model: "One",
  },
});

const SYSTEMS = {
  ios: { OS: "ios", Version: "18.0" },
  android9: android(28, "9"),
  android14: android(34, "14"),
};

/** What a fake library does at one of its steps. */
export type Fault = "fail" | "kill" | undefined;

const resets: (() => void)[] = [];
const appStateListeners = new Set<(state: AppStateStatus) => void>();

/**
 * The state that the fakes in `__mocks__/` share. It is reset before each test
 * to an iPhone in English, in front, with an empty disk.
 */
export const phone = {
  languages: ["en-US"],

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
    for (const [key, value] of Object.entries(SYSTEMS[model])) {
      Object.defineProperty(Platform, key, { value, configurable: true });
    }
  },

  setAppState(state: AppStateStatus): void {
    AppState.currentState = state;
    [...appStateListeners].forEach((listener) => listener(state));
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
    AppState.currentState = "active";
    AppState.addEventListener = (event, listener) => {
      if (event === "change") appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    };
    resets.forEach((reset) => reset());
  },
};
