// Chooses the stretch of a take that "Best moment" or "This lift" shows.
import { findAppearances, isWithin } from "@/core/overlay/presence";
import type { OverlayTrack, Span } from "@/core/overlay/track";
import { movementAt } from "./movement";

const SHORTEST_SEC = 4;
const LONGEST_SEC = 45;
/** A lift that is cut short shows its hold for at least this long. */
const AFTER_HOLD_SEC = 2;
/** The track's clock may run this far past the video's last frame. */
const CLOCK_SLACK_SEC = 0.5;

/** The span grown or slid, within the bounds, to at least the shortest length. */
function lengthened(span: Span, bounds: Span): Span {
  const length = Math.max(span.end - span.start, SHORTEST_SEC);
  const centred = (span.start + span.end - length) / 2;
  const start = Math.max(bounds.start, Math.min(centred, bounds.end - length));
  return { start, end: Math.min(start + length, bounds.end) };
}

/**
 * From just before a hold's lift until the leg is down, at least 4 s. A lift of
 * over 45 s is not whole: it ends there, or just after its hold if that is later.
 * Null when the video was cut off before the hold.
 */
export function liftSpan(
  track: OverlayTrack,
  durationSec: number,
  heldAtSec: number,
): (Span & { readonly isWhole: boolean }) | null {
  if (heldAtSec > durationSec + CLOCK_SLACK_SEC) return null;
  const atSec = Math.min(heldAtSec, durationSec);
  const found = movementAt(track, atSec);
  const movement = {
    start: Math.max(0, found.start),
    end: Math.min(found.end, durationSec),
  };
  // It grows backwards only while she is in the picture, so that it opens on her.
  const entered =
    findAppearances(track).find((each) => isWithin(each, atSec))?.start ?? 0;
  const earliest = Math.min(
    entered,
    movement.start,
    durationSec - SHORTEST_SEC,
  );
  const { start, end } = lengthened(movement, {
    start: Math.max(0, earliest),
    end: durationSec,
  });
  const latest = Math.max(start + LONGEST_SEC, atSec + AFTER_HOLD_SEC);
  return { start, end: Math.min(end, latest), isWhole: end <= latest };
}
