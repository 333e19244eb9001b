// Chooses the stretch of a take that "With angle" shows, by telling dancing from
// the walks: her hips stay put and her apparent size is steady, or a leg is up.
import { distance } from "@/core/geometry/point";
import { hipCenter, legLength } from "@/core/overlay/body-extent";
import {
  findAppearances,
  isWithin,
  splitAtGaps,
  type Appearance,
  type CountedFrame,
} from "@/core/overlay/presence";
import type { OverlayTrack, Span } from "@/core/overlay/track";
import type { LegView } from "@/core/pose/live-sample";
import { movementAt } from "./movement";
import type { TakeTimes } from "./take-times";

/** A brisk stride seen from the side reaches 55°. */
const WIDE_DEG = 65;
/** Angles are not trusted this soon after she appears, or before she is lost. */
const EDGE_SEC = 0.5;
/**
 * She is settled when, between the two halves of this window, her hips move and
 * her size changes by less than these fractions of her leg length.
 */
const SETTLED = { windowSec: 1.2, travel: 0.1, growth: 0.04 };
/** At this many times her size while dancing, she is on her way to the phone. */
const NEAR_PHONE_SCALE = 1.4;
/** Hips below this fraction of the picture's height are at the lens, or on the floor. */
const LOW_HIPS = 0.72;
/** Her hips are this near a side of the picture, in leg lengths, as she leaves it. */
const EXIT_MARGIN = 0.5;
/** Whatever she does in view for longer than this is not the walk, and is kept. */
const LONGEST_WALK_SEC = 6;
const SHORTEST_SPAN_SEC = 1;

function median(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[values.length >> 1];
}

/** Her median hip position and leg length. */
function placeIn(frames: readonly CountedFrame[]) {
  const hips = frames.map(({ legs }) => hipCenter(legs));
  return {
    x: median(hips.map(({ x }) => x)),
    y: median(hips.map(({ y }) => y)),
    size: median(frames.map(({ legs }) => legLength(legs))),
  };
}

/** The first window of the frames, in their order, in which she stays on the spot. */
function firstSettled(frames: readonly CountedFrame[], maxSize: number) {
  let last = 0;
  for (const [first, { atSec }] of frames.entries()) {
    while (Math.abs(frames[last].atSec - atSec) < SETTLED.windowSec) {
      if (++last === frames.length) return [];
    }
    const middle = (first + last + 1) >> 1;
    const a = placeIn(frames.slice(first, middle));
    const b = placeIn(frames.slice(middle, last + 1));
    if (
      a.size < maxSize &&
      distance(a, b) < SETTLED.travel * a.size &&
      Math.abs(a.size - b.size) < SETTLED.growth * a.size
    ) {
      return [atSec, frames[last].atSec];
    }
  }
  return [];
}

/**
 * At the lens her legs leave the picture, and the model squeezes a small, wide
 * pair into its foot. Drops such frames, unless she also holds poses down there.
 */
function withoutCloseUps(
  appearances: readonly Appearance[],
  held: readonly LegView[],
): readonly Appearance[] {
  const isLow = ({ legs, size }: LegView) =>
    legs !== null && hipCenter(legs).y > LOW_HIPS * size.height;
  if (held.length === 0 || held.some(isLow)) return appearances;
  return appearances.map((stay) => ({
    ...stay,
    frames: stay.frames.filter((frame) => !isLow(frame)),
  }));
}

function leavesSideways({ frames }: Appearance, maxSize: number): boolean {
  const { x, size } = placeIn(frames.slice(-3));
  const toSide = Math.min(x, frames[0].size.width - x);
  return size < maxSize && toSide < EXIT_MARGIN * size;
}

/**
 * From when she is settled until she leaves the picture or walks up to the
 * phone. It has every hold and every wide movement, and is the whole video when
 * the track shows neither those nor her standing still.
 */
export function dancingSpan(
  track: OverlayTrack,
  { durationSec, bestAtSec }: TakeTimes,
): Span {
  const whole = { start: 0, end: durationSec };
  const appearances = findAppearances(track);
  const heldSec = track.holds
    // Version 1 has no lifts, and took standing and walking for holds too.
    .filter(({ lift }) => lift !== null)
    .map(({ atSec }) => atSec)
    .concat(bestAtSec ?? []);
  const trusted = withoutCloseUps(
    appearances,
    heldSec.map((atSec) => track.at(atSec)),
  );
  const frames = trusted.flatMap((stay) => stay.frames);
  if (frames.length === 0) return whole;

  const wide = trusted.flatMap((stay) =>
    stay.frames.filter(
      ({ angleDeg, atSec }) =>
        angleDeg >= WIDE_DEG && isWithin(stay, atSec, -EDGE_SEC),
    ),
  );
  const peaks = splitAtGaps(wide, EDGE_SEC)
    .map((run) => run.reduce((a, b) => (b.angleDeg > a.angleDeg ? b : a)).atSec)
    .concat(heldSec);
  const outerPeaks =
    peaks.length > 0 ? [Math.min(...peaks), Math.max(...peaks)] : [];

  const dancing = wide.length > 0 ? wide : frames;
  const maxSize = NEAR_PHONE_SCALE * placeIn(dancing).size;
  const keptSec = [
    ...outerPeaks
      .map((atSec) => movementAt(track, appearances, atSec))
      .flatMap(({ start, end }) => [start, end]),
    ...trusted.flatMap((stay) => [
      ...firstSettled(stay.frames, maxSize),
      ...firstSettled([...stay.frames].reverse(), maxSize),
    ]),
  ];
  if (keptSec.length === 0) return whole;

  let [start, end] = [Math.min(...keptSec), Math.max(...keptSec)];
  for (const stay of appearances) {
    if (stay.start <= end && leavesSideways(stay, maxSize)) {
      end = Math.max(end, stay.end);
    }
    if (stay.end - stay.start > LONGEST_WALK_SEC) {
      start = Math.min(start, stay.start + LONGEST_WALK_SEC);
      end = Math.max(end, stay.end - LONGEST_WALK_SEC);
    }
  }
  const span = { start: Math.max(0, start), end: Math.min(end, durationSec) };
  return span.end - span.start >= SHORTEST_SPAN_SEC ? span : whole;
}
