// Widens a span to whatever the track does not show to be a walk or an
// empty room, since a wrong cut loses dancing and a missed one only adds seconds.
import { distance } from "@/core/geometry/point";
import {
  findAppearances,
  isCounted,
  isWithin,
  type Appearance,
} from "@/core/overlay/presence";
import type { OverlayTrack, Span } from "@/core/overlay/track";
import { medianPosition } from "./median-position";

/** Her hips are this near a side of the picture, in leg lengths, as she leaves it. */
const EXIT_MARGIN = 0.5;
/** Whatever she does in view for longer than this is not the walk. */
const LONGEST_WALK_SEC = 6;
/** Within these fractions of her leg length, she is where she stood at the cut. */
const SAME_SPOT = { travel: 0.2, growth: 0.06, lookBackSec: 2 };
/**
 * A stall or a damaged track leaves too few frames to justify a cut. Its first
 * seconds need several frames each, and the rest an occasional one.
 */
const FEWEST_FRAMES = { firstSec: 3, perFirstSec: 2, perSec: 0.5 };

function leavesSideways({ frames }: Appearance, maxLegLength: number): boolean {
  const { x, legLength } = medianPosition(frames.slice(-3));
  const toSide = Math.min(x, frames[0].size.width - x);
  return legLength < maxLegLength && toSide < EXIT_MARGIN * legLength;
}

/** The times outside the span at which she is where she was at its edge. */
function timesOnSpot(track: OverlayTrack, span: Span, edgeSec: number) {
  const counted = track.frames.filter(isCounted);
  const atEdge = counted.filter(
    ({ atSec }) =>
      isWithin(span, atSec) &&
      Math.abs(atSec - edgeSec) <= SAME_SPOT.lookBackSec,
  );
  if (atEdge.length === 0) return [];
  const spot = medianPosition(atEdge);
  return counted
    .filter((frame) => {
      if (isWithin(span, frame.atSec)) return false;
      const place = medianPosition([frame]);
      return (
        distance(place, spot) < SAME_SPOT.travel * spot.legLength &&
        Math.abs(place.legLength - spot.legLength) <
          SAME_SPOT.growth * spot.legLength
      );
    })
    .map(({ atSec }) => atSec);
}

function isUnobserved(track: OverlayTrack, cut: Span): boolean {
  const frames = track.frames.filter(({ atSec }) => isWithin(cut, atSec));
  const seconds = cut.end - cut.start;
  const { firstSec, perFirstSec, perSec } = FEWEST_FRAMES;
  return (
    frames.length <=
    perFirstSec * Math.min(seconds, firstSec) + perSec * seconds
  );
}

/** `maxLegLength` is the leg length above which she is on her way to the phone. */
export function widenSpan(
  span: Span,
  track: OverlayTrack,
  maxLegLength: number,
  durationSec: number,
): Span {
  let start = Math.min(span.start, ...timesOnSpot(track, span, span.start));
  let end = Math.max(span.end, ...timesOnSpot(track, span, span.end));
  for (const appearance of findAppearances(track)) {
    if (appearance.start <= end && leavesSideways(appearance, maxLegLength)) {
      end = Math.max(end, appearance.end);
    }
    if (appearance.end - appearance.start > LONGEST_WALK_SEC) {
      start = Math.min(start, appearance.start + LONGEST_WALK_SEC);
      end = Math.max(end, appearance.end - LONGEST_WALK_SEC);
    }
  }
  if (isUnobserved(track, { start: 0, end: start })) start = 0;
  if (isUnobserved(track, { start: end, end: durationSec })) end = durationSec;
  return { start: Math.max(0, start), end: Math.min(end, durationSec) };
}
