// Stands in for `frame-output.native`: the real hold rules on scripted poses.
import { useEffect, useMemo } from "react";
import type { Frame } from "react-native-vision-camera";
import type { PoseFeed } from "@/core/device/pose-feed/pose-feed";
import { setVerifyingHold } from "@/core/device/pose-feed/status";
import {
  useDelivery,
  type Delivery,
} from "@/core/device/pose-feed/use-delivery";
import { renderJpeg } from "@/core/overlay/render-jpeg";
import {
  commitHold,
  createHoldTracker,
  type HoldUpdate,
  trackHolds,
} from "@/core/pose/holds/hold-tracker";
import { scriptedEstimator, type Script } from "@/testing/scripted-poses";

const FRAME_MS = 67;
const SIZE = { width: 720, height: 1280 };

let tracker = createHoldTracker<boolean>(1);
let round: number | null = null;
let delivery: Delivery | null = null;
let clockMs = 0;
let blank: Uint8Array | undefined;

export function usePoseOutput(feed: PoseFeed, onFrame?: () => void): object {
  const mounted = useDelivery(feed);
  useEffect(() => {
    delivery = mounted;
    round = null;
    setVerifyingHold(false);
    return () => void (delivery = null);
  }, [mounted]);
  return useMemo(
    () => ({
      onFrame(frame: Frame) {
        onFrame?.();
        frame.dispose();
      },
    }),
    [onFrame],
  );
}

/** A blank frame, as the pipeline hands it over with a hold. */
export const blankStill = () => (blank ??= renderJpeg(SIZE, () => {})).slice();

const pictures = new Map<number, Uint8Array>();

function send(updates: HoldUpdate<boolean>[]) {
  for (const { hold, snapshot } of updates) {
    if (snapshot) pictures.set(hold.id, blankStill());
    const feed = delivery?.feed();
    if (feed?.round !== round) continue;
    feed.onHold?.(hold, pictures.get(hold.id)!);
    if (snapshot) feed.onBest?.(hold, pictures.get(hold.id)!);
    if (snapshot && hold.direction) feed.onDirection?.(hold.direction);
  }
  setVerifyingHold(tracker.unverified.length > 0);
}

/**
 * Plays the script through the mounted camera at 15 frames a second. Its clock
 * runs ahead of `performance.now()`, as playing takes no time.
 */
export function perform(script: Script): void {
  const estimator = scriptedEstimator(script);
  clockMs = Math.max(clockMs, performance.now());
  for (let left = script.length; left > 0 && delivery; left--) {
    if (round !== delivery.round()) tracker = createHoldTracker(tracker.nextId);
    round = delivery.round();
    clockMs += FRAME_MS;
    const frame = { ...SIZE, source: "script", timestampMs: clockMs };
    const pose = estimator.estimate(frame);
    const { sample, updates } = trackHolds(tracker, frame, pose, () => true);
    delivery.feed()?.onSample(sample);
    send(updates);
  }
}

/** The second model agrees with every hold that was scripted as unconfirmed. */
export function finishChecks(): void {
  while (tracker.unverified.length > 0) {
    const { lift, pose, snapshot } = tracker.unverified[0];
    send(commitHold(tracker, lift, pose, snapshot));
  }
}

export const failModel = (cause: unknown = new Error("The model stopped")) =>
  delivery?.fail(cause);
