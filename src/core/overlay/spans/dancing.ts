// Chooses the stretch of a take that "With angle" shows, by telling dancing from
// the walks: her hips stay put and her apparent size is steady, or a leg is up.
import { distance } from "@/core/geometry/point";
import { hipCenter } from "@/core/overlay/body-extent";
import {
  findAppearances,
  isWithin,
  splitAtGaps,
  type Appearance,
  type CountedFrame,
} from "@/core/overlay/presence";
import type { OverlayTrack, Span } from "@/core/overlay/track";
import type { LegView } from "@/core/pose/live-sample";
import { liftSpan } from "./lift";
import { widenSpan } from "./widen-span";
import { movementAt } from "./movement";
import { medianPosition } from "./median-position";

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
const SHORTEST_SPAN_SEC = 1;

/** The first window of the frames, in their order, in which she stays on the spot. */
function firstSettled(frames: readonly CountedFrame[], maxLegLength: number) {
  let last = 0;
  for (const [first, { atSec }] of frames.entries()) {
    while (Math.abs(frames[last].atSec - atSec) < SETTLED.windowSec) {
      if (++last === frames.length) return [];
    }
    const middle = (first + last + 1) >> 1;
    const a = medianPosition(frames.slice(first, middle));
    const b = medianPosition(frames.slice(middle, last + 1));
    if (
      a.legLength < maxLegLength &&
      distance(a, b) < SETTLED.travel * a.legLength &&
      Math.abs(a.legLength - b.legLength) < SETTLED.growth * a.legLength
    ) {
      return [atSec, frames[last].atSec];
    }
  }
  return [];
}

/**
 * At the lens her legs leave the picture, and the model squeezes a small, wide
 * pair in at the bottom. Drops such frames, unless she holds poses there too.
 */
function withoutCloseUps(
  appearances: readonly Appearance[],
  held: readonly LegView[],
): readonly Appearance[] {
  const isLow = ({ legs, size }: LegView) =>
    legs !== null && hipCenter(legs).y > LOW_HIPS * size.height;
  if (held.length === 0 || held.some(isLow)) return appearances;
  return appearances.map((appearance) => ({
    ...appearance,
    frames: appearance.frames.filter((frame) => !isLow(frame)),
  }));
}

/**
 * From when she is settled until she leaves the picture or walks up to the
 * phone. It has every hold, every wide movement and the best moment. It is the
 * whole video when the track shows none of those, nor her standing still.
 */
export function dancingSpan(
  track: OverlayTrack,
  durationSec: number,
  holds: readonly { readonly atSec: number; readonly struck: boolean }[],
): Span {
  const whole = { start: 0, end: durationSec };
  const appearances = findAppearances(track);
  const heldSec = track.holds
    // Version 1 has no lifts, and took standing and walking for holds too.
    .filter(({ lift }) => lift !== null)
    .map(({ atSec }) => atSec)
    .concat(holds.map(({ atSec }) => atSec));
  const trusted = withoutCloseUps(
    appearances,
    heldSec.map((atSec) => track.at(atSec)),
  );
  const frames = trusted.flatMap((appearance) => appearance.frames);
  if (frames.length === 0) return whole;

  const wide = trusted.flatMap((appearance) =>
    appearance.frames.filter(
      ({ angleDeg, atSec }) =>
        angleDeg >= WIDE_DEG && isWithin(appearance, atSec, -EDGE_SEC),
    ),
  );
  const peaks = splitAtGaps(wide, EDGE_SEC)
    .map((run) => run.reduce((a, b) => (b.angleDeg > a.angleDeg ? b : a)).atSec)
    .concat(heldSec);
  const outerPeaks =
    peaks.length > 0 ? [Math.min(...peaks), Math.max(...peaks)] : [];

  const dancing = wide.length > 0 ? wide : frames;
  const maxLegLength = NEAR_PHONE_SCALE * medianPosition(dancing).legLength;
  const keptSec = [
    ...outerPeaks
      .map((atSec) => movementAt(track, atSec))
      .flatMap(({ start, end }) => [start, end]),
    ...trusted.flatMap((appearance) => [
      ...firstSettled(appearance.frames, maxLegLength),
      ...firstSettled([...appearance.frames].reverse(), maxLegLength),
    ]),
  ];
  if (keptSec.length === 0) return whole;

  for (const { atSec } of holds) {
    const lift = liftSpan(track, durationSec, atSec);
    if (lift) keptSec.push(lift.start, lift.end);
  }
  const certain = { start: Math.min(...keptSec), end: Math.max(...keptSec) };
  const span = widenSpan(certain, track, maxLegLength, durationSec);
  return span.end - span.start >= SHORTEST_SPAN_SEC ? span : whole;
}
