// The per-frame store behind the live reading and overlay. It changes with every
// frame, so only small leaves of the screen may subscribe to it.
import { createStore } from "zustand";
import type { LiveSample } from "@/core/pose/live-sample";
import { EMPTY_VIEW, nextView } from "@/features/measure/domain/reading";

/** The camera takes longer to report a stall, and the reading must not look live meanwhile. */
const STALE_AFTER_MS = 1000;

export function createLiveView() {
  const store = createStore(() => EMPTY_VIEW);
  let staleTimer: ReturnType<typeof setTimeout> | undefined;
  return {
    store,
    show(sample: LiveSample): void {
      store.setState((view) => nextView(view, sample));
      clearTimeout(staleTimer);
      staleTimer = setTimeout(
        () => store.setState({ stale: true }),
        STALE_AFTER_MS,
      );
    },
    noteHold: () => store.setState({ liftedSinceHold: false }),
    clear(): void {
      clearTimeout(staleTimer);
      store.setState(EMPTY_VIEW);
    },
  };
}
