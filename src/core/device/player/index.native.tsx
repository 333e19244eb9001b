import { useImperativeHandle, useMemo, useRef } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { StyleSheet } from "react-native";
// By name, as Metro loads a default import at once, and so outside the boundary.
import { Video, type VideoRef } from "react-native-video";
import type * as contract from "./contract";

const FRAME_MS = 33;

/** react-native-video, kept off iOS's audio session, which recording needs. */
const NativeVideo: typeof contract.VideoSurface = ({
  ref,
  uri,
  playing,
  onReady,
  onTime,
  onStop,
  onError,
}) => {
  const video = useRef<VideoRef>(null);
  const source = useMemo(() => ({ uri }), [uri]);
  useImperativeHandle(ref, () => ({
    seek: (seconds) => video.current?.seek(seconds, 0),
  }));
  return (
    <Video
      ref={video}
      source={source}
      paused={!playing}
      resizeMode="contain"
      disableAudioSessionManagement
      // Else Control Centre would pause it, with no event.
      playWhenInactive
      progressUpdateInterval={FRAME_MS}
      onLoad={onReady}
      onProgress={({ currentTime }) => onTime(currentTime)}
      onEnd={() => onStop("ended")}
      onAudioBecomingNoisy={() => onStop("interrupted")}
      onAudioFocusChanged={({ hasAudioFocus }) => {
        if (!hasAudioFocus) onStop("interrupted");
      }}
      onError={({ error }) => onError(JSON.stringify(error))}
      style={StyleSheet.absoluteFill}
    />
  );
};

export const VideoSurface: typeof contract.VideoSurface = (props) => (
  <ErrorBoundary fallback={null} onError={props.onError}>
    <NativeVideo {...props} />
  </ErrorBoundary>
);
