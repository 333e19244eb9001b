import { useLayoutEffect, useMemo, useRef } from "react";
import type { Outcome } from "@/core/pose/scorekeeper";
import type { PoseFeed } from "./pose-feed";

/** One frame's outcome, with a best's picture as a JPEG. */
export type Report = Outcome<ArrayBuffer>;

export interface Delivery {
  readonly round: () => number;
  readonly deliver: (report: Report) => void;
  readonly fail: () => void;
}

/** Steady functions that reach the latest feed, and go quiet on unmounting. */
export function useDelivery(feed: PoseFeed): Delivery {
  const latest = useRef<PoseFeed | null>(null);
  useLayoutEffect(() => {
    latest.current = feed;
    return () => {
      latest.current = null;
    };
  });
  return useMemo(
    () => ({
      round: () => latest.current?.round ?? 0,
      deliver({ round, sample, best, direction }) {
        latest.current?.onSample(sample);
        if (round !== latest.current?.round) return;
        if (best) latest.current.onBest(best.held, new Uint8Array(best.still));
        if (direction) latest.current.onDirection(direction);
      },
      fail: () => latest.current?.onModelFailure(),
    }),
    [],
  );
}
