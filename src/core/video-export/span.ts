import { BEST_MOMENT_SEC } from "./job";

/** In seconds of the take. */
export interface Span {
  readonly start: number;
  readonly end: number;
}

/** The take's clock may run this far past the video's last frame. */
const SLACK_SEC = 0.5;

/**
 * Six seconds with the best in the middle, moved inwards at the take's ends.
 * Null when the video was cut off before the best.
 */
export function bestMomentSpan(
  bestAtSec: number,
  videoEndSec: number,
): Span | null {
  if (bestAtSec > videoEndSec + SLACK_SEC) return null;
  const centred = bestAtSec - BEST_MOMENT_SEC / 2;
  const start = Math.max(0, Math.min(centred, videoEndSec - BEST_MOMENT_SEC));
  return { start, end: Math.min(start + BEST_MOMENT_SEC, videoEndSec) };
}
