// Whether the app is in front, from React Native's AppState.
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribe(onChange: () => void) {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/**
 * iOS's `inactive` (a system prompt, Control Centre) still counts as in front.
 * Android reports `background` for a system prompt too.
 */
const isInFront = () => AppState.currentState !== "background";

export function useAppInFront(): boolean {
  return useSyncExternalStore(subscribe, isInFront);
}

/** Calls back now and at each change, with no wait for a render. Returns an unsubscribe function. */
export function watchAppInFront(
  listener: (inFront: boolean) => void,
): () => void {
  listener(isInFront());
  return subscribe(() => listener(isInFront()));
}

/** In front, with no system prompt or panel over it. */
export function useAppActive(): boolean {
  return useSyncExternalStore(
    subscribe,
    () => AppState.currentState === "active",
  );
}

/** Calls back each time the app becomes active again. Returns an unsubscribe function. */
export function onAppReturn(listener: () => void): () => void {
  return subscribe(() => {
    if (AppState.currentState === "active") listener();
  });
}
