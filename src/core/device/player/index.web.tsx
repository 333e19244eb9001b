import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import { flushSync } from "react-dom";
import type * as contract from "./contract";

/** A `<video>` element, with each frame's time from `requestVideoFrameCallback`. */
export const VideoSurface: typeof contract.VideoSurface = ({
  ref,
  uri,
  playing,
  onReady,
  onTime,
  onStop,
  onError,
}) => {
  const video = useRef<HTMLVideoElement>(null);
  useImperativeHandle(ref, () => ({
    seek(seconds) {
      if (video.current) video.current.currentTime = seconds;
    },
  }));

  const onPlayRejected = useEffectEvent((error: Error) => {
    // An abort only means that a pause came before the start.
    if (error.name !== "AbortError") onStop("interrupted");
  });
  useEffect(() => {
    if (playing) video.current?.play().catch(onPlayRejected);
    else video.current?.pause();
  }, [playing]);

  const frameShown = useEffectEvent(onTime);
  useEffect(() => {
    const element = video.current;
    if (!element) return undefined;
    const onFrame: VideoFrameRequestCallback = (_, { mediaTime }) => {
      // Rendered at once, the overlay is painted with this frame and not the next.
      if (!element.seeking) flushSync(() => frameShown(mediaTime));
      request = element.requestVideoFrameCallback(onFrame);
    };
    let request = element.requestVideoFrameCallback(onFrame);
    return () => element.cancelVideoFrameCallback(request);
  }, []);

  return (
    <video
      ref={video}
      src={uri}
      playsInline
      preload="auto"
      onLoadedData={onReady}
      onPause={({ currentTarget: { paused, ended } }) => {
        if (playing && paused) onStop(ended ? "ended" : "interrupted");
      }}
      onError={({ currentTarget }) => onError(currentTarget.error?.message)}
      style={FILL}
    />
  );
};

const FILL = { position: "absolute", width: "100%", height: "100%" } as const;
