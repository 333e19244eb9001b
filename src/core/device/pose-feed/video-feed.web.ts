import { useEffect, useState } from "react";
import type { PoseFeed } from "./pose-feed";
import { type Delivery, useDelivery } from "./use-delivery";
import { poseWorkers } from "./workers.web";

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
  while (!stopped.aborted) {
    await arrival;
    arrival = nextFrame();
    const timestampMs = Date.now();
    const round = delivery.round();
    const source = `${mount} ${(video.srcObject as MediaStream | null)?.id}`;
    // A video has no picture for a moment while its stream starts or changes.
    const picture = await createImageBitmap(video).catch(() => null);
    if (!picture) continue;
    if (stopped.aborted) return picture.close();
    delivery.deliver(
      await analyse({ picture, timestampMs, source, owner, round }),
    );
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
