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
  /** Reports at most one failure for each reset token. */
  readonly fail: (cause: unknown) => void;
}

let lastHoldId = 0;

/** Where a new pipeline starts counting, so that no id is used twice. */
export const nextHoldId = () => lastHoldId + 1;

function createDelivery() {
  let feed: PoseFeed | null = null;
  let failedToken: number | null = null;
  /** Of holds whose lift is under way, which will be reported again. */
  const pictures = new Map<number, Uint8Array>();

  function deliver({ resetToken, sample, holds, isVerifyingHold }: Report) {
    // The frame that was being analysed when a model failed is reported after it.
    const hasFailed = resetToken === failedToken;
    const isCurrent = resetToken === feed?.resetToken;
    if (sample && !hasFailed) {
      recordFrame(sample.size, sample.timestampMs, sample.legs !== null);
      feed?.onSample(sample);
    }
    for (const { hold, picture: newPicture } of holds) {
      const picture = newPicture ?? pictures.get(hold.id);
      lastHoldId = Math.max(lastHoldId, hold.id);
      if (picture && hold.liftEndMs === null) pictures.set(hold.id, picture);
      else pictures.delete(hold.id);
      if (picture && isCurrent) feed?.onHold(hold, picture);
    }
    setVerifyingHold(isVerifyingHold && isCurrent && !hasFailed);
  }

  function fail(cause: unknown) {
    setVerifyingHold(false);
    if (feed && feed.resetToken === failedToken) return;
    failedToken = feed?.resetToken ?? null;
    logError("pose.model", cause);
    feed?.onModelFailure(cause);
  }

  function setFeed(next: PoseFeed | null) {
    feed = next;
  }

  function reset() {
    pictures.clear();
    setVerifyingHold(false);
  }

  return { deliver, fail, setFeed, reset };
}

/** It keeps its identity, and goes quiet on unmounting. */
export function useDelivery(feed: PoseFeed): Delivery {
  const [delivery] = useState(createDelivery);
  useLayoutEffect(() => {
    delivery.setFeed(feed);
    return () => delivery.setFeed(null);
  }, [delivery, feed]);
  useLayoutEffect(() => delivery.reset(), [delivery, feed.resetToken]);
  return delivery;
}
