import { create } from "zustand";
import type { LiveSample } from "@/core/pose/live-sample";

/** One unsure frame greys the number; only a longer loss replaces it with words. */
const LOST_AFTER_MS = 300;

interface LiveView {
  /** Null until the first frame. */
  readonly sample: LiveSample | null;
  /** The last frame that counted, unless she has been lost since. */
  readonly counted: LiveSample | null;
}

const NOTHING = { sample: null, counted: null };

/** Changes with every frame, so only small leaves of the screen may watch it. */
export const useLiveView = create<LiveView>(() => NOTHING);

export function showSample(sample: LiveSample): void {
  const last =
    sample.angleDeg === null ? useLiveView.getState().counted : sample;
  const recent = last && sample.timestampMs - last.timestampMs < LOST_AFTER_MS;
  useLiveView.setState({ sample, counted: recent ? last : null });
}

export const clearLiveView = () => useLiveView.setState(NOTHING);
