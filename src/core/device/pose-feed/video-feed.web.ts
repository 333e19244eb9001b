// Feeds a playing video element's frames to the browser's pose workers.
import { useEffect } from "react";
import type { FrameJob } from "./frame-worker.web";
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

type CapturedFrame = Pick<FrameJob, "videoFrame" | "timestampMs">;

/**
 * Returns a function that waits for the newest unread frame. A frame is taken in
 * its own callback: any later, the video may show a newer one than the timestamp's.
 */
function watchFrames(video: HTMLVideoElement, stopped: AbortSignal) {
  let unread: CapturedFrame | null = null;
  let wake = () => {};
  const dropUnread = () => {
    unread?.videoFrame.close();
    unread = null;
  };
  const onFrame: VideoFrameRequestCallback = (_now, metadata) => {
    if (stopped.aborted) return;
    video.requestVideoFrameCallback(onFrame);
    dropUnread();
    const videoFrame = currentFrame(video);
    const timestampMs = metadata.captureTime ?? metadata.presentationTime;
    unread = videoFrame && { videoFrame, timestampMs };
    wake();
  };
  video.requestVideoFrameCallback(onFrame);
  stopped.addEventListener("abort", dropUnread);
  return async (): Promise<CapturedFrame> => {
    while (unread === null)
      await new Promise<void>((resolve) => (wake = resolve));
    const frame = unread;
    unread = null;
    return frame;
  };
}

/** Analyses the newest frame whenever the last one is done, until `stopped`. */
async function analyseVideo(
  video: HTMLVideoElement,
  resetToken: number,
  delivery: Delivery,
  stopped: AbortSignal,
) {
  const analyse = await poseWorkers();
  const nextFrame = watchFrames(video, stopped);
  while (!stopped.aborted) {
    const frame = await nextFrame();
    const source = (video.srcObject as MediaStream | null)?.id ?? "";
    // After a failure the frame is never sent. Closing one that was sent does nothing.
    await analyse({ ...frame, resetToken, source }, delivery).finally(() =>
      frame.videoFrame.close(),
    );
  }
}

/** Its coordinates are never mirrored. */
export function useVideoFeed(
  video: HTMLVideoElement | null,
  feed: PoseFeed,
): void {
  const delivery = useDelivery(feed);
  const { resetToken } = feed;
  useEffect(() => {
    const stop = new AbortController();
    // With no video yet, the models load while the camera starts.
    const work = video
      ? analyseVideo(video, resetToken, delivery, stop.signal)
      : poseWorkers();
    work.catch(delivery.fail);
    return () => stop.abort();
  }, [video, resetToken, delivery]);
}
