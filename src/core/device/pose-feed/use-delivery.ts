// Hands the pipeline's reports to the latest `PoseFeed`, on either platform.
import { useLayoutEffect, useState } from "react";
import { logError } from "@/core/log/error-log";
import type { PipelineReport } from "@/core/pose/pipeline";
import type { PoseFeed } from "./pose-feed";
import { recordFrame, setVerifyingHold } from "./status";

/** Its pictures are JPEGs. */
export type Report = PipelineReport<Uint8Array>;

export interface Delivery {
  readonly deliver: (report: Report) => void;
  /** Reports at most one failure a round. */
  readonly fail: (cause: unknown) => void;
}

let lastHoldId = 0;

/** Where a new pipeline starts counting, so that no id is used twice. */
export const nextHoldId = () => lastHoldId + 1;

function createDelivery() {
  let feed: PoseFeed | null = null;
  let failedRound: number | null = null;
  /** Of holds whose lift is under way, which will be reported again. */
  const pictures = new Map<number, Uint8Array>();

  function deliver({ round, sample, holds, isVerifyingHold }: Report) {
    if (sample) {
      recordFrame(sample.size, sample.timestampMs, sample.legs !== null);
      feed?.onSample(sample);
    }
    for (const { hold, picture: newPicture } of holds) {
      const picture = newPicture ?? pictures.get(hold.id);
      lastHoldId = Math.max(lastHoldId, hold.id);
      if (picture && hold.liftEndMs === null) pictures.set(hold.id, picture);
      else pictures.delete(hold.id);
      if (picture && round === feed?.round) feed.onHold(hold, picture);
    }
    setVerifyingHold(isVerifyingHold && round === feed?.round);
  }

  function fail(cause: unknown) {
    setVerifyingHold(false);
    if (feed && feed.round === failedRound) return;
    failedRound = feed?.round ?? null;
    logError("pose.model", cause);
    feed?.onModelFailure(cause);
  }

  function setFeed(next: PoseFeed | null) {
    feed = next;
  }

  function startRound() {
    pictures.clear();
    setVerifyingHold(false);
  }

  return { deliver, fail, setFeed, startRound };
}

/** It keeps its identity, and goes quiet on unmounting. */
export function useDelivery(feed: PoseFeed): Delivery {
  const [delivery] = useState(createDelivery);
  useLayoutEffect(() => {
    delivery.setFeed(feed);
    return () => delivery.setFeed(null);
  }, [delivery, feed]);
  useLayoutEffect(() => delivery.startRound(), [delivery, feed.round]);
  return delivery;
}
