// A browser camera's preview: a video element that plays its stream.
import { useCallback } from "react";

interface StreamViewProps {
  readonly stream: MediaStream;
  readonly flipped?: boolean;
  /** Must keep its identity. */
  readonly onElement: (video: HTMLVideoElement | null) => void;
}

/** Shows the whole of a camera's picture in its parent. */
export function StreamView({ stream, flipped, onElement }: StreamViewProps) {
  const attach = useCallback(
    (video: HTMLVideoElement | null) => {
      if (video) video.srcObject = stream;
      onElement(video);
    },
    [stream, onElement],
  );
  return (
    <video
      ref={attach}
      autoPlay
      muted
      playsInline
      aria-hidden
      style={{ ...FILL, transform: flipped ? "scaleX(-1)" : undefined }}
    />
  );
}

const FILL = {
  position: "absolute",
  width: "100%",
  height: "100%",
  objectFit: "contain",
} as const;
