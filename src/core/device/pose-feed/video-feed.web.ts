// Feeds a playing video element's frames to the browser's pose workers.
import { useEffect } from "react";
import type { PoseFeed } from "./pose-feed";
import { type Delivery, useDelivery } from "./use-delivery";
import { poseWorkers } from "./workers.web";

/** Null for a moment while a stream starts or changes. */
function currentFrame(video: HTMLVideoElement): VideoFrame | null {
  try {
    return new VideoFrame(video);
  } catch (error) {
    if ((error as Error).name === "InvalidStateError") return null;
    throw error;
  }
}

/** Returns a function that waits for an unread frame, and gives its capture time. */
function watchFrames(video: HTMLVideoElement, stopped: AbortSignal) {
  let unreadMs: number | null = null;
  let wake = () => {};
  const onFrame: VideoFrameRequestCallback = (_now, metadata) => {
    unreadMs = metadata.captureTime ?? metadata.presentationTime;
    wake();
    if (!stopped.aborted) video.requestVideoFrameCallback(onFrame);
  };
  video.requestVideoFrameCallback(onFrame);
  return async () => {
    while (unreadMs === null)
      await new Promise<void>((resolve) => (wake = resolve));
    const captureMs = unreadMs;
    unreadMs = null;
    return captureMs;
  };
}

/** Analyses the newest frame whenever the last one is done, until `stopped`. */
async function pump(
  video: HTMLVideoElement,
  round: number,
  delivery: Delivery,
  stopped: AbortSignal,
) {
  const analyse = await poseWorkers();
  const nextFrame = watchFrames(video, stopped);
  for (;;) {
    const timestampMs = await nextFrame();
    if (stopped.aborted) return;
    const source = (video.srcObject as MediaStream | null)?.id ?? "";
    const videoFrame = currentFrame(video);
    if (videoFrame)
      await analyse({ videoFrame, timestampMs, round, source }, delivery);
  }
}

/** Its coordinates are never mirrored. */
export function useVideoFeed(
  video: HTMLVideoElement | null,
  feed: PoseFeed,
): void {
  const delivery = useDelivery(feed);
  const { round } = feed;
  useEffect(() => {
    const stop = new AbortController();
    // With no video yet, the models load while the camera starts.
    const work = video
      ? pump(video, round, delivery, stop.signal)
      : poseWorkers();
    work.catch(delivery.fail);
    return () => stop.abort();
  }, [video, round, delivery]);
}
