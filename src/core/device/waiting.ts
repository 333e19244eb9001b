// Awaits a condition on a zustand store, with a timeout.
import type { StoreApi } from "zustand";

/** The first thing that `pick` finds in the store. Rejects if none comes in time. */
export function until<State, Found>(
  store: StoreApi<State>,
  pick: (state: State) => Found | null,
  timeoutMs: number,
): Promise<Found> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      stopWatching();
      reject(new Error("Timed out"));
    }, timeoutMs);
    const look = (state: State) => {
      const found = pick(state);
      if (found === null) return;
      clearTimeout(timer);
      stopWatching();
      resolve(found);
    };
    const stopWatching = store.subscribe(look);
    look(store.getState());
  });
}
