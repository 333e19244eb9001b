import { useLayoutEffect, useMemo, useRef } from "react";
import { logError } from "@/core/log/error-log";
import type { Outcome } from "@/core/pose/scorekeeper";
import type { PoseFeed } from "./pose-feed";

/** One frame's outcome, with a best's picture as a JPEG. */
export type Report = Outcome<ArrayBuffer>;

export interface Delivery {
  readonly feed: () => PoseFeed | null;
  readonly round: () => number;
  readonly deliver: (report: Report) => void;
  readonly fail: (cause?: unknown) => void;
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
      feed: () => latest.current,
      round: () => latest.current?.round ?? 0,
      deliver({ round, sample, best, direction }) {
        latest.current?.onSample(sample);
        if (round !== latest.current?.round) return;
        if (best) {
          const picture = new Uint8Array(best.still);
          const liftStartMs = best.held.timestampMs - 2000;
          latest.current.onBest?.(best.held, picture);
          latest.current.onHold?.(
            { ...best.held, id: round, liftStartMs, liftEndMs: null },
            picture,
          );
        }
        if (direction) latest.current.onDirection?.(direction);
      },
      fail(cause) {
        logError("pose.model", cause);
        latest.current?.onModelFailure(cause);
      },
    }),
    [],
  );
}
