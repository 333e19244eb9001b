// Stands in for `frame-output.native`: the real hold rules on scripted poses.
import { useEffect, useLayoutEffect, useMemo } from "react";
import type { Frame } from "react-native-vision-camera";
import type { PoseFeed } from "@/core/device/pose-feed/pose-feed";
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
import type { LiveSample } from "@/core/pose/live-sample";
import { scriptedEstimator, type Script } from "@/testing/scripted-poses";

const FRAME_MS = 67;
const SIZE = { width: 720, height: 1280 };

let tracker = createHoldTracker<boolean>(1);
let resetToken = 0;
let trackedToken: number | null = null;
let delivery: Delivery | null = null;
let clockMs = 0;
let blank: Uint8Array | undefined;

export function usePoseOutput(feed: PoseFeed, onFrame?: () => void): object {
  const mounted = useDelivery(feed);
  useEffect(() => {
    delivery = mounted;
    trackedToken = null;
    return () => void (delivery = null);
  }, [mounted]);
  useLayoutEffect(() => void (resetToken = feed.resetToken), [feed.resetToken]);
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
const blankPicture = () => (blank ??= renderJpeg(SIZE, () => {})).slice();

function send(sample: LiveSample | null, updates: HoldUpdate<boolean>[]) {
  delivery?.deliver({
    resetToken: trackedToken ?? resetToken,
    sample,
    holds: updates.map(({ hold, snapshot }) => ({
      hold,
      picture: snapshot ? blankPicture() : null,
    })),
    isVerifyingHold: tracker.unverified.length > 0,
  });
}

/**
 * Plays the script through the mounted camera at 15 frames a second. Its clock
 * runs ahead of `performance.now()`, as playing takes no time.
 */
export function perform(script: Script): void {
  const estimator = scriptedEstimator(script);
  clockMs = Math.max(clockMs, performance.now());
  for (let left = script.length; left > 0 && delivery; left--) {
    if (trackedToken !== resetToken)
      tracker = createHoldTracker(tracker.nextId);
    trackedToken = resetToken;
    clockMs += FRAME_MS;
    const frame = { ...SIZE, source: "script", timestampMs: clockMs };
    const pose = estimator.estimate(frame);
    const { sample, updates } = trackHolds(tracker, frame, pose, () => true);
    send(sample, updates);
  }
}

/** The second model agrees with every hold that was scripted with `confirmed: false`. */
export function finishChecks(): void {
  while (tracker.unverified.length > 0) {
    const { lift, pose, snapshot } = tracker.unverified[0];
    send(null, commitHold(tracker, lift, pose, snapshot));
  }
}

export const failModel = (cause: unknown = new Error("The model stopped")) =>
  delivery?.fail(cause);
