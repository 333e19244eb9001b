// Chooses the stretch of a take that "Best moment" shows.
import { findAppearances, isWithin } from "@/core/overlay/presence";
import type { OverlayTrack, Span } from "@/core/overlay/track";
import { LEAD_SEC, movementAt, TAIL_SEC } from "./movement";
import type { TakeTimes } from "./take-times";

const SHORTEST_SEC = 4;
const LONGEST_SEC = 15;
/** The track's clock may run this far past the video's last frame. */
const CLOCK_SLACK_SEC = 0.5;

/** Of a movement that is too long, keeps the lift if it can, else the lowering. */
function shortened(span: Span, bestAtSec: number): Span {
  if (span.end - span.start <= LONGEST_SEC) return span;
  let start = bestAtSec - LONGEST_SEC / 2;
  if (bestAtSec + TAIL_SEC <= span.start + LONGEST_SEC) start = span.start;
  else if (bestAtSec - LEAD_SEC >= span.end - LONGEST_SEC) {
    start = span.end - LONGEST_SEC;
  }
  return { start, end: start + LONGEST_SEC };
}

/** The span grown or slid, within the bounds, to at least the shortest length. */
function lengthened(span: Span, bounds: Span): Span {
  const length = Math.max(span.end - span.start, SHORTEST_SEC);
  const centred = (span.start + span.end - length) / 2;
  const start = Math.max(bounds.start, Math.min(centred, bounds.end - length));
  return { start, end: Math.min(start + length, bounds.end) };
}

/**
 * From just before the best's lift until the leg is down, 4 to 15 s. Null
 * without a best, or when the video was cut off before it.
 */
export function bestMomentSpan(
  track: OverlayTrack,
  { durationSec, bestAtSec }: TakeTimes,
): Span | null {
  if (bestAtSec === null || bestAtSec > durationSec + CLOCK_SLACK_SEC) {
    return null;
  }
  const atSec = Math.min(bestAtSec, durationSec);
  const appearances = findAppearances(track);
  const found = movementAt(track, appearances, atSec);
  const movement = {
    start: Math.max(0, found.start),
    end: Math.min(found.end, durationSec),
  };
  // It grows backwards only while she is in the picture, so that it opens on her.
  const entered =
    appearances.find((appearance) => isWithin(appearance, atSec))?.start ?? 0;
  const earliest = Math.min(
    entered,
    movement.start,
    durationSec - SHORTEST_SEC,
  );
  return lengthened(shortened(movement, atSec), {
    start: Math.max(0, earliest),
    end: durationSec,
  });
}
