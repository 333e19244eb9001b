// The error log's storage (a memory-mapped MMKV file) and error hooks on a phone.
import { type ErrorUtils, Platform } from "react-native";
import { createMMKV, type MMKV } from "react-native-mmkv";
import type * as contract from "./contract";

interface RuntimeGlobals {
  readonly ErrorUtils: ErrorUtils;
  readonly HermesInternal?: {
    enablePromiseRejectionTracker(options: {
      allRejections: boolean;
      onUnhandled(id: number, error: unknown): void;
      onHandled(): void;
    }): void;
  };
}

const KEY = "errorLog";

let instance: MMKV | undefined;
const mmkv = () => (instance ??= createMMKV({ id: "error-log" }));

export const logStorage: contract.LogStorage = {
  read: () => mmkv().getString(KEY) ?? null,
  write: (text) => Promise.resolve(mmkv().set(KEY, text)),
};

export const onUncaughtError: typeof contract.onUncaughtError = (listener) => {
  const runtime = globalThis as unknown as RuntimeGlobals;
  const report = runtime.ErrorUtils.getGlobalHandler();
  runtime.ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener("exception", error);
    report(error, isFatal);
  });
  // Hermes has one tracker, which a debug build uses to show rejections on screen.
  if (__DEV__) return;
  runtime.HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => listener("rejection", error),
    onHandled() {},
  });
};

export function describeSystem(): string {
  if (Platform.OS !== "android") return `iOS ${Platform.Version}`;
  const { Release, Manufacturer, Model } = Platform.constants;
  return `Android ${Release} (API ${Platform.Version}), ${Manufacturer} ${Model}`;
}
