import type { ReactNode, Ref } from "react";

export interface Seekable {
  /** To the exact frame, not the nearest key frame. Call after `onReady`. */
  seek(seconds: number): void;
}

interface VideoSurfaceProps {
  readonly ref: Ref<Seekable>;
  readonly uri: string;
  readonly playing: boolean;
  readonly onReady: () => void;
  /** The time of the frame on show, about once a frame. */
  readonly onTime: (seconds: number) => void;
  /** It stopped by itself: at the end, or because the system paused it. */
  readonly onStop: (reason: "ended" | "interrupted") => void;
  readonly onError: (cause: unknown) => void;
}

/** The whole picture, centred in its parent, with no controls of its own. */
export declare const VideoSurface: (props: VideoSurfaceProps) => ReactNode;
