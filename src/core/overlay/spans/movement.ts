// Finds where a lift starts and ends, by following the leg angle outwards from
// its peak to the valley on each side.
import { legLength } from "@/core/overlay/body-extent";
import {
  findAppearances,
  isWithin,
  type CountedFrame,
} from "@/core/overlay/presence";
import {
  sliceByTime,
  type OverlayTrack,
  type Span,
} from "@/core/overlay/track";

/** Shown before a leg leaves the floor, and after it is down. */
const LEAD_SEC = 1;
const TAIL_SEC = 0.7;

/** The ankles' difference in height, in leg lengths, up to a pointed foot's. */
const FEET_LEVEL = 0.22;
/**
 * Level feet are down under this fraction of the peak. No fixed angle will do:
 * she stands at 40° in second position, and a split's feet are always level.
 */
const DOWN_FRACTION = 0.55;
const ALWAYS_DOWN_DEG = 15;
/** The angle is still falling while it loses this much within this time. */
const FALLING = { deg: 3, withinSec: 0.35 };

function areFeetLevel({ legs }: CountedFrame): boolean {
  const rise = Math.abs(legs[0].ankle.y - legs[1].ankle.y);
  return rise < FEET_LEVEL * legLength(legs);
}

/** When the leg is down and at rest, in frames that lead away from the peak. */
function valleySec(frames: readonly CountedFrame[], peakDeg: number) {
  const downDeg = Math.max(ALWAYS_DOWN_DEG, DOWN_FRACTION * peakDeg);
  const first = frames.findIndex(
    (frame) => frame.angleDeg < downDeg && areFeetLevel(frame),
  );
  if (first < 0) return null;
  let valley = frames[first];
  for (const frame of frames.slice(first + 1)) {
    if (Math.abs(frame.atSec - valley.atSec) > FALLING.withinSec) break;
    if (frame.angleDeg <= valley.angleDeg - FALLING.deg) valley = frame;
  }
  return valley.atSec;
}

/**
 * The lift around a time, with its lead and tail. Where the frames lose her
 * before the leg is down, a hold's recorded lift stands in for them. It never
 * reaches into another lift, as it would between two splits.
 */
export function movementAt(track: OverlayTrack, atSec: number): Span {
  const moment = { start: atSec, end: atSec };
  const lifts = track.holds.flatMap((hold) => hold.lift ?? []);
  const lift = lifts.find((span) => isWithin(span, atSec)) ?? moment;
  const bounds = {
    start: lifts.filter(({ end }) => end < lift.start).at(-1)?.end ?? -Infinity,
    end: lifts.find(({ start }) => start > lift.end)?.start ?? Infinity,
  };
  const appearance = findAppearances(track).find((span) =>
    isWithin(span, atSec, TAIL_SEC),
  ) ?? { ...moment, frames: [] };

  const framesIn = (span: Span) => sliceByTime(appearance.frames, span);
  const peakDeg = track.at(atSec).angleDeg ?? 0;
  const up = valleySec(framesIn({ ...bounds, end: atSec }).reverse(), peakDeg);
  const down = valleySec(framesIn({ ...bounds, start: atSec }), peakDeg);
  const start =
    up === null
      ? Math.min(appearance.start, lift.start)
      : Math.max(appearance.start, up - LEAD_SEC);
  const end =
    down === null
      ? Math.max(appearance.end, lift.end)
      : Math.min(appearance.end, down + TAIL_SEC);
  return {
    start: Math.max(start, bounds.start),
    end: Math.min(end, bounds.end),
  };
}
