// Chooses the stretch of a take that "With angle" and "Best moment" show, from
// how the dancer's hips, apparent size and leg angle change along its track.
import { distance } from "@/core/geometry/point";
import { hipCenter, legLength } from "./body-extent";
import {
  findAppearances,
  isWithin,
  spanOf,
  splitAtGaps,
  type Appearance,
  type CountedFrame,
} from "./presence";
import type { OverlayTrack, Span } from "./track";

export interface TakeTimes {
  /** The video's own length, which a kill can leave short of the track's. */
  readonly durationSec: number;
  /** Null when no angle was held. */
  readonly bestAtSec: number | null;
}

export const BEST_MOMENT_SEC = { shortest: 4, longest: 15 };

/** Shown before a leg leaves the floor, and after it is down. */
const LEAD_SEC = 1;
const TAIL_SEC = 0.7;
/** The track's clock may run this far past the video's last frame. */
const CLOCK_SLACK_SEC = 0.5;

/** Wider than a walking stride. */
const DANCING_DEG = 50;
/** Both feet are down below this angle and this difference in height, in leg lengths. */
const FEET_DOWN = { angleDeg: 25, rise: 0.12 };

/**
 * She is settled when, between the two halves of this window, her hips move and
 * her size changes by less than these fractions of her leg length.
 */
const SETTLED = { windowSec: 1.2, travel: 0.1, growth: 0.04 };
/** Larger than this, against her size while dancing, she is at the phone. */
const AT_PHONE_SCALE = 1.5;

function median(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[values.length >> 1];
}

const sizeIn = (frames: readonly CountedFrame[]) =>
  median(frames.map(({ legs }) => legLength(legs)));

const hull = (spans: readonly Span[]): Span => ({
  start: Math.min(...spans.map(({ start }) => start)),
  end: Math.max(...spans.map(({ end }) => end)),
});

function areFeetDown({ legs, angleDeg }: CountedFrame): boolean {
  const rise = Math.abs(legs[0].ankle.y - legs[1].ankle.y) / legLength(legs);
  return angleDeg < FEET_DOWN.angleDeg && rise < FEET_DOWN.rise;
}

/** The lift around a time, from feet down to feet down, with its lead and tail. */
function movementAt(appearances: readonly Appearance[], atSec: number): Span {
  const stay = appearances.find((span) => isWithin(span, atSec, LEAD_SEC));
  if (!stay) return { start: atSec - LEAD_SEC, end: atSec + TAIL_SEC };
  let [up, down] = [stay.start, stay.end];
  for (const frame of stay.frames) {
    if (!areFeetDown(frame)) continue;
    if (frame.atSec > atSec) {
      down = frame.atSec;
      break;
    }
    up = frame.atSec;
  }
  return {
    start: Math.min(atSec, Math.max(stay.start, up - LEAD_SEC)),
    end: Math.max(atSec, Math.min(stay.end, down + TAIL_SEC)),
  };
}

/** The windows in which she stays on the spot, each with her size in it. */
function settledWindows({ frames }: Appearance) {
  const windows: (Span & { readonly size: number })[] = [];
  const summary = (half: readonly CountedFrame[]) => {
    const hips = half.map(({ legs }) => hipCenter(legs));
    const [x, y] = [hips.map((p) => p.x), hips.map((p) => p.y)].map(median);
    return { x, y, size: sizeIn(half) };
  };
  let last = 0;
  for (let first = 0; first < frames.length; first += 2) {
    const until = frames[first].atSec + SETTLED.windowSec;
    while (last < frames.length && frames[last].atSec < until) last++;
    if (last === frames.length) break;
    const window = frames.slice(first, last + 1);
    const middle = window.length >> 1;
    const [a, b] = [window.slice(0, middle), window.slice(middle)].map(summary);
    if (
      distance(a, b) < SETTLED.travel * a.size &&
      Math.abs(a.size - b.size) < SETTLED.growth * a.size
    ) {
      windows.push({ ...spanOf(window), size: a.size });
    }
  }
  return windows;
}

/**
 * "With angle": from when she is settled until she leaves or walks up to the
 * phone. It holds every hold and every wide movement, and is the whole video
 * when the track shows neither those nor her standing still.
 */
export function dancingSpan(track: OverlayTrack, take: TakeTimes): Span {
  const whole = { start: 0, end: take.durationSec };
  const appearances = findAppearances(track);
  const frames = appearances.flatMap((stay) => stay.frames);
  if (frames.length === 0) return whole;

  const wide = frames.filter(({ angleDeg }) => angleDeg >= DANCING_DEG);
  // Version 1 counted standing still as a hold.
  const holds = track.holds.filter(
    ({ lift, angleDeg }) => lift !== null || angleDeg >= FEET_DOWN.angleDeg,
  );
  const moments = [
    ...splitAtGaps(wide, 0.5).flatMap((run) => run.slice(1, 2)),
    ...holds,
    ...(take.bestAtSec === null ? [] : [{ atSec: take.bestAtSec }]),
  ].map(({ atSec }) => atSec);
  const outermost =
    moments.length > 0 ? [Math.min(...moments), Math.max(...moments)] : [];

  const dancingSize = sizeIn(wide.length > 0 ? wide : frames);
  const kept = [
    ...outermost.map((atSec) => movementAt(appearances, atSec)),
    ...holds.flatMap(({ lift }) => lift ?? []),
    ...appearances
      .flatMap(settledWindows)
      .filter(({ size }) => size < AT_PHONE_SCALE * dancingSize),
  ];
  if (kept.length === 0) return whole;
  const { start, end } = hull(kept);
  const span = { start: Math.max(0, start), end: Math.min(end, whole.end) };
  return span.end - span.start >= 1 ? span : whole;
}

/** The span grown or slid, within the bounds, to at least the shortest length. */
function lengthened(span: Span, bounds: Span): Span {
  const length = Math.max(span.end - span.start, BEST_MOMENT_SEC.shortest);
  const centred = (span.start + span.end - length) / 2;
  const start = Math.max(bounds.start, Math.min(centred, bounds.end - length));
  return { start, end: Math.min(start + length, bounds.end) };
}

/** Of a movement that is too long, keeps the lift if it can, else the lowering. */
function shortened(span: Span, bestAtSec: number): Span {
  const { longest } = BEST_MOMENT_SEC;
  if (span.end - span.start <= longest) return span;
  let start = bestAtSec - longest / 2;
  if (bestAtSec + TAIL_SEC <= span.start + longest) start = span.start;
  else if (bestAtSec - LEAD_SEC >= span.end - longest) {
    start = span.end - longest;
  }
  return { start, end: start + longest };
}

/**
 * "Best moment": from just before the best's lift until the leg is down, 4 to
 * 15 s. Null without a best, or when the video was cut off before it.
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
  const lifts = track.holds
    .flatMap(({ lift }) => lift ?? [])
    .filter((lift) => isWithin(lift, atSec));
  const found = hull([movementAt(appearances, atSec), ...lifts]);
  const movement = {
    start: Math.max(0, found.start),
    end: Math.min(found.end, durationSec),
  };
  // It grows backwards only as far as she is in the picture, so that it opens on her.
  const entered = appearances.find((stay) => isWithin(stay, atSec))?.start ?? 0;
  const earliest = Math.min(
    entered,
    movement.start,
    durationSec - BEST_MOMENT_SEC.shortest,
  );
  return lengthened(shortened(movement, atSec), {
    start: Math.max(0, earliest),
    end: durationSec,
  });
}
