import { useEffect, useState } from "react";
import type { PoseFeed } from "./pose-feed";
import { type Delivery, useDelivery } from "./use-delivery";
import { poseWorkers } from "./workers.web";

/** Null for a moment while a stream starts or changes. */
function pictureOf(video: HTMLVideoElement): VideoFrame | null {
  try {
    return new VideoFrame(video);
  } catch {
    return null;
  }
}

/** Analyses the newest frame whenever the last one is done, until `stopped`. */
async function pump(
  video: HTMLVideoElement,
  owner: string,
  delivery: Delivery,
  stopped: AbortSignal,
) {
  const analyse = await poseWorkers();
  const mount = crypto.randomUUID();
  const nextFrame = () =>
    new Promise((resolve) => video.requestVideoFrameCallback(resolve));
  let arrival = nextFrame();
  for (;;) {
    await arrival;
    if (stopped.aborted) return;
    arrival = nextFrame();
    const picture = pictureOf(video);
    if (!picture) continue;
    const report = await analyse({
      picture,
      owner,
      timestampMs: performance.now(),
      round: delivery.round(),
      source: `${mount} ${(video.srcObject as MediaStream | null)?.id}`,
    });
    // In a later task, so that the worker has its next frame before the screen draws this one.
    setTimeout(() => delivery.deliver(report));
  }
}

/** Feeds a playing video to the pose pipeline. Its coordinates are never mirrored. */
export function useVideoFeed(
  video: HTMLVideoElement | null,
  feed: PoseFeed,
): void {
  const delivery = useDelivery(feed);
  const [owner] = useState(() => crypto.randomUUID());
  useEffect(() => {
    const stop = new AbortController();
    // With no video yet, the models load while the camera starts.
    const work = video
      ? pump(video, owner, delivery, stop.signal)
      : poseWorkers();
    work.catch(() => stop.signal.aborted || delivery.fail());
    return () => stop.abort();
  }, [video, owner, delivery]);
}
