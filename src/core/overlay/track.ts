import { distance, type Point } from "@/core/geometry/point";
import type { Leg, LegView } from "@/core/pose/live-sample";
import { decodeView, findRecords } from "./track-format";

/** What is drawn over one moment of a video. */
export interface TrackMoment {
  readonly view: LegView;
  /** The best so far; null until an angle has been held. */
  readonly bestDeg: number | null;
}

export interface OverlayTrack {
  at(seconds: number): TrackMoment;
}

/** Over a longer gap the legs' path is unknown, so none is made up. */
const LONGEST_GAP_MS = 500;

/** A best shows this early, so that a frame or a seek just short of it has it. */
const BEST_LEAD_MS = 100;

type Legs = readonly [Leg, Leg];

const travel = (from: Legs, to: Legs) =>
  from.reduce(
    (sum, { hip, knee, ankle }, index) =>
      sum +
      distance(hip, to[index].hip) +
      distance(knee, to[index].knee) +
      distance(ankle, to[index].ankle),
    0,
  );

/**
 * Moves the lines part of the way to those of `far`. The number stays the one
 * that was measured, and sure joints never drift towards unsure ones.
 */
function towards(near: LegView, far: LegView, share: number): LegView {
  const from = near.legs;
  const alike =
    (near.angleDeg === null) === (far.angleDeg === null) &&
    near.size.width === far.size.width &&
    near.size.height === far.size.height;
  if (!from || !far.legs || !alike) return near;

  // The model may swap left and right from one frame to the next.
  const swapped: Legs = [far.legs[1], far.legs[0]];
  const to =
    travel(from, swapped) < travel(from, far.legs) ? swapped : far.legs;
  const mix = (a: Point, b: Point): Point => ({
    x: a.x + (b.x - a.x) * share,
    y: a.y + (b.y - a.y) * share,
  });
  const leg = (a: Leg, b: Leg): Leg => ({
    hip: mix(a.hip, b.hip),
    knee: mix(a.knee, b.knee),
    ankle:
      b.end === "knee" && a.end === "ankle" ? a.ankle : mix(a.ankle, b.ankle),
    end: a.end,
  });
  return { ...near, legs: [leg(from[0], to[0]), leg(from[1], to[1])] };
}

/** How many of the entries, which are in time order, lie at or before `ms`. */
function countUntil(entries: readonly { atMs: number }[], ms: number): number {
  let [low, high] = [0, entries.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (entries[middle].atMs <= ms) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Uses whatever is whole in a stored track. Null when nothing is. */
export function parseTrack(bytes: Uint8Array): OverlayTrack | null {
  const data = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const frames = findRecords(data);
  if (frames.length === 0) return null;

  let highest = 0;
  const bests = frames
    .filter(({ isBest }) => isBest)
    .map(({ atMs, offset }) => {
      highest = Math.max(highest, decodeView(data, offset).angleDeg ?? 0);
      return { atMs, angleDeg: highest };
    });

  function viewAt(ms: number): LegView {
    const count = countUntil(frames, ms);
    const before = frames[Math.max(0, count - 1)];
    const after = frames[Math.min(count, frames.length - 1)];
    const [near, far] =
      ms - before.atMs <= after.atMs - ms ? [before, after] : [after, before];
    const view = decodeView(data, near.offset);
    const away = Math.abs(ms - near.atMs);
    const gap = after.atMs - before.atMs;
    if (away > LONGEST_GAP_MS / 2) {
      return { size: view.size, legs: null, angleDeg: null };
    }
    return gap === 0 || gap > LONGEST_GAP_MS
      ? view
      : towards(view, decodeView(data, far.offset), away / gap);
  }

  return {
    at(seconds) {
      const ms = seconds * 1000;
      const held = countUntil(bests, ms + BEST_LEAD_MS);
      return {
        view: viewAt(ms),
        bestDeg: held > 0 ? bests[held - 1].angleDeg : null,
      };
    },
  };
}
