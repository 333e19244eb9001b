// Stands in for `frame-output.native`: the real rules on scripted poses.
import { useEffect, useState } from "react";
import type { PoseFeed } from "@/core/device/pose-feed/pose-feed";
import {
  useDelivery,
  type Delivery,
} from "@/core/device/pose-feed/use-delivery";
import { renderJpeg } from "@/core/overlay/render-jpeg";
import { createScorekeeper, scoreFrame } from "@/core/pose/scorekeeper";
import { scriptedEstimator, type Script } from "@/testing/scripted-poses";

const FRAME_MS = 67;
const keeper = createScorekeeper<ArrayBuffer>();
let delivery: Delivery | null = null;
let clockMs = Date.now();

export function usePoseOutput(feed: PoseFeed): object {
  const mounted = useDelivery(feed);
  useEffect(() => {
    delivery = mounted;
    return () => void (delivery = null);
  }, [mounted]);
  return useState({})[0];
}

/** A blank frame, as the pipeline hands it over with a best. */
export const blankStill = () =>
  renderJpeg({ width: 270, height: 480 }, () => {}).slice();

/** Plays the script through the mounted camera at 15 frames a second. */
export function perform(script: Script): void {
  const estimator = scriptedEstimator(script);
  const still = blankStill().buffer;
  const stills = { take: () => still, release: () => {} };
  for (let left = script.length; left > 0 && delivery; left--) {
    clockMs += FRAME_MS;
    const frame = {
      width: 720,
      height: 1280,
      source: "script",
      timestampMs: clockMs,
    };
    const pose = estimator.estimate(frame);
    delivery.deliver(scoreFrame(keeper, delivery.round(), frame, pose, stills));
  }
}

export const failModel = () => delivery?.fail();
