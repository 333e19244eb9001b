// Awaits a condition on a zustand store, with a timeout.
import type { StoreApi } from "zustand";

/** The first value of `pick` that is not null. Rejects if none comes in time. */
export function until<State, Found>(
  store: StoreApi<State>,
  pick: (state: State) => Found | null,
  timeoutMs: number,
): Promise<Found> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      unsubscribe();
      reject(new Error("Timed out"));
    }, timeoutMs);
    const check = (state: State) => {
      const found = pick(state);
      if (found === null) return;
      clearTimeout(timer);
      unsubscribe();
      resolve(found);
    };
    const unsubscribe = store.subscribe(check);
    check(store.getState());
  });
}
