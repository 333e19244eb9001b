// Chooses the stretch of a take that "With angle" shows. It finds what is certainly
// dancing, and widens that as far as the nearest walk or empty room, since a wrong
// cut loses dancing and a missed one only adds seconds.
import { distance } from "@/core/geometry/point";
import { hipCenter, legLength } from "@/core/overlay/body-extent";
import {
  findAppearances,
  isCounted,
  isWithin,
  sampleOf,
  spanOf,
  splitAtGaps,
  type CountedFrame,
} from "@/core/overlay/presence";
import {
  sliceByTime,
  type OverlayTrack,
  type Span,
} from "@/core/overlay/track";
import type { LegView } from "@/core/pose/live-sample";
import { liftSpan } from "./lift";
import { medianPosition, walksIn } from "./walks";

/** A brisk stride seen from the side reads up to 62°. */
const WIDE_DEG = 70;
/** Angles are not trusted this soon after she appears, or before she is lost. */
const EDGE_SEC = 0.5;
/** A briefer stop is a pause in a walk, and one step does not end a stay. */
const STAY = { shortestSec: 3, gapSec: 1 };
/** At this many times her size while dancing, she is at the phone. */
const NEAR_PHONE_SCALE = 1.4;
/** Hips below this fraction of the picture's height are at the lens, or on the floor. */
const LOW_HIPS = 0.72;
/** Within this fraction of her leg length, she is where she danced. */
const SAME_SPOT = 0.2;
/** A stall or a damaged track leaves too few frames a second to justify a cut. */
const FEWEST_FRAMES = { firstSec: 3, perFirstSec: 2, perSec: 0.5 };
const SHORTEST_SPAN_SEC = 1;

interface TimedHold {
  readonly atSec: number;
  readonly struck: boolean;
}

/** When she held a pose that she has not struck out since. */
function heldTimes(track: OverlayTrack, holds: readonly TimedHold[]): number[] {
  const struck = holds.filter((hold) => hold.struck).map(({ atSec }) => atSec);
  // Version 1 has no lifts, and took standing and walking for holds too.
  return [...holds, ...track.holds.filter(({ lift }) => lift !== null)]
    .map(({ atSec }) => atSec)
    .filter((atSec) => struck.every((other) => Math.abs(other - atSec) > 0.01));
}

/** At the lens, the model squeezes a small, wide pair of legs in at the bottom. */
const isLow = ({ legs, size }: LegView) =>
  legs !== null && hipCenter(legs).y > LOW_HIPS * size.height;

/** Tells the frames in which she is at the phone, unless she holds poses there too. */
function atPhoneTest(frames: readonly CountedFrame[], held: LegView[]) {
  const holdsLow = held.length === 0 || held.some(isLow);
  const largest = Math.max(
    medianPosition(sampleOf(frames)).legLength,
    ...held.map(({ legs }) => (legs ? legLength(legs) : 0)),
  );
  return (frame: CountedFrame) =>
    legLength(frame.legs) > NEAR_PHONE_SCALE * largest ||
    (!holdsLow && isLow(frame));
}

function isUnobserved(track: OverlayTrack, cut: Span): boolean {
  const frames = sliceByTime(track.frames, cut);
  const seconds = cut.end - cut.start;
  const { firstSec, perFirstSec, perSec } = FEWEST_FRAMES;
  return (
    frames.length <=
    perFirstSec * Math.min(seconds, firstSec) + perSec * seconds
  );
}

/** The times, up to the nearest walks, at which she is seen where she danced. */
function timesOnSpot(track: OverlayTrack, span: Span, walks: readonly Span[]) {
  const before = walks.filter(({ start }) => start < span.start).at(-1);
  const after = walks.find(({ end }) => end > span.end);
  const counted = track.frames.filter(isCounted);
  const dancing = sliceByTime(counted, span);
  if (dancing.length === 0) return [];
  const spots = [dancing.slice(0, 10), dancing.slice(-10)].map(medianPosition);
  const isOnSpot = ({ legs }: CountedFrame) =>
    spots.some(
      (spot) => distance(hipCenter(legs), spot) < SAME_SPOT * spot.legLength,
    );
  return [
    ...sliceByTime(counted, { start: before?.end ?? 0, end: span.start }),
    ...sliceByTime(counted, { start: span.end, end: after?.start ?? Infinity }),
  ]
    .filter(isOnSpot)
    .map(({ atSec }) => atSec);
}

const extentOf = (times: number[]): Span => ({
  start: Math.min(...times),
  end: Math.max(...times),
});

/**
 * From the end of her walk in to the start of her walk out. It has the lift of
 * every counted hold, every wide movement and every stay of some seconds. It is
 * the whole video when the track shows none of those.
 */
export function dancingSpan(
  track: OverlayTrack,
  durationSec: number,
  holds: readonly TimedHold[],
): Span {
  const whole = { start: 0, end: durationSec };
  const appearances = findAppearances(track);
  if (appearances.length === 0) return whole;
  const heldSec = heldTimes(track, holds);
  const isAtPhone = atPhoneTest(
    appearances.flatMap(({ frames }) => frames),
    heldSec.map((atSec) => track.at(atSec)),
  );
  const walks = appearances.flatMap(walksIn);
  const liftsAt = (times: readonly number[]) =>
    times.flatMap((atSec) => liftSpan(track, durationSec, atSec) ?? []);
  const struck = liftsAt(holds.flatMap((it) => (it.struck ? it.atSec : [])));
  function outside(spans: readonly Span[]) {
    const inside = new Set(
      spans.flatMap((it) => sliceByTime(track.frames, it)),
    );
    return (frame: CountedFrame) => !inside.has(frame) && !isAtPhone(frame);
  }

  const peakSec = appearances
    .flatMap((each) =>
      each.frames.filter(
        ({ angleDeg, atSec }) =>
          angleDeg >= WIDE_DEG && isWithin(each, atSec, -EDGE_SEC),
      ),
    )
    .filter(outside(struck))
    .map(({ atSec }) => atSec)
    .concat(heldSec)
    .map((atSec) => Math.min(atSec, durationSec));
  const outerPeaks =
    peakSec.length > 0 ? [Math.min(...peakSec), Math.max(...peakSec)] : [];
  const isStaying = outside(walks);
  const stays = appearances
    .flatMap(({ frames }) => splitAtGaps(frames.filter(isStaying), STAY.gapSec))
    .map(spanOf)
    .filter(({ start, end }) => end - start >= STAY.shortestSec);
  const certainSec = [...liftsAt(outerPeaks), ...stays].flatMap(
    ({ start, end }) => [start, end],
  );
  if (certainSec.length === 0) return whole;

  const onSpotSec = timesOnSpot(track, extentOf(certainSec), walks);
  let { start, end } = extentOf([...certainSec, ...onSpotSec]);
  if (isUnobserved(track, { start: 0, end: start })) start = 0;
  if (isUnobserved(track, { start: end, end: durationSec })) end = durationSec;
  [start, end] = [Math.max(0, start), Math.min(end, durationSec)];
  return end - start >= SHORTEST_SPAN_SEC ? { start, end } : whole;
}
