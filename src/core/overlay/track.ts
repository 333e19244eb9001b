// Reads an overlay track: the legs at any time of the video, interpolated
// between analysed frames, and the holds that were counted.
import { distance, type Point, type Size } from "@/core/geometry/point";
import type { Leg, LegView, Mode } from "@/core/pose/live-sample";
import type { LegPair } from "./body-extent";
import { lerp } from "./shapes";
import {
  decodeFrame,
  findRecords,
  type FrameEntry,
  type HoldRecord,
} from "./track-format";

/** A stretch of a video, in seconds from its first frame. */
export interface Span {
  readonly start: number;
  readonly end: number;
}

export interface TrackFrame extends LegView {
  readonly atSec: number;
}

export interface TrackHold {
  readonly atSec: number;
  readonly angleDeg: number;
  /** Null in a version 1 track, as are `direction` and `lift`. */
  readonly confidence: number | null;
  readonly direction: Mode | null;
  readonly isSplit: boolean;
  /** A lift that had not ended when the recording did ends at its hold. */
  readonly lift: Span | null;
}

export interface OverlayTrack {
  /** Of the first analysed frame. */
  readonly size: Size;
  at(seconds: number): LegView;
  /** The analysed frames, thinned to about ten a second. */
  readonly frames: readonly TrackFrame[];
  /** In time order. A version 1 track has only those that were a new best. */
  readonly holds: readonly TrackHold[];
}

/** Over a longer gap the legs' path is unknown, so none is made up. */
const LONGEST_GAP_MS = 500;

const THINNED_STEP_MS = 90;

const totalJointDistance = (from: LegPair, to: LegPair) =>
  from.reduce(
    (sum, { hip, knee, ankle }, index) =>
      sum +
      distance(hip, to[index].hip) +
      distance(knee, to[index].knee) +
      distance(ankle, to[index].ankle),
    0,
  );

/**
 * Moves the joints a fraction of the way to those of `far`. The angle stays the
 * measured one, and confident joints never move towards unconfident ones.
 */
function interpolate(near: LegView, far: LegView, fraction: number): LegView {
  const from = near.legs;
  const alike =
    (near.angleDeg === null) === (far.angleDeg === null) &&
    near.size.width === far.size.width &&
    near.size.height === far.size.height;
  if (!from || !far.legs || !alike) return near;

  // The model may swap left and right from one frame to the next.
  const swapped: LegPair = [far.legs[1], far.legs[0]];
  const to =
    totalJointDistance(from, swapped) < totalJointDistance(from, far.legs)
      ? swapped
      : far.legs;
  const mix = (a: Point, b: Point) => lerp(a, b, fraction);
  const leg = (a: Leg, b: Leg): Leg => ({
    hip: mix(a.hip, b.hip),
    knee: mix(a.knee, b.knee),
    ankle:
      b.end === "knee" && a.end === "ankle" ? a.ankle : mix(a.ankle, b.ankle),
    end: a.end,
  });
  return { ...near, legs: [leg(from[0], to[0]), leg(from[1], to[1])] };
}

/** How many items pass, by binary search: those that do must come first. */
function countWhile<Item>(
  items: readonly Item[],
  passes: (item: Item) => boolean,
): number {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (passes(items[middle])) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Those of the frames, which are in time order, that lie in the span. */
export const sliceByTime = <Frame extends TrackFrame>(
  frames: readonly Frame[],
  { start, end }: Span,
) =>
  frames.slice(
    countWhile(frames, ({ atSec }) => atSec < start),
    countWhile(frames, ({ atSec }) => atSec <= end),
  );

function thinned(entries: readonly FrameEntry[]): FrameEntry[] {
  const kept: FrameEntry[] = [];
  let lastMs = -Infinity;
  for (const entry of entries) {
    if (entry.atMs - lastMs < THINNED_STEP_MS) continue;
    kept.push(entry);
    lastMs = entry.atMs;
  }
  return kept;
}

/** A hold is written again as it rises and when its lift ends; the last stands. */
function latestHolds(records: readonly HoldRecord[]): TrackHold[] {
  const byId = new Map(records.map((record) => [record.id, record]));
  return [...byId.values()].map((hold) => ({
    atSec: hold.atMs / 1000,
    angleDeg: hold.angleDeg,
    confidence: hold.confidence,
    direction: hold.direction,
    isSplit: hold.isSplit,
    lift: {
      start: hold.liftStartMs / 1000,
      end: (hold.liftEndMs ?? hold.atMs) / 1000,
    },
  }));
}

/** Uses whatever is whole in a stored track. Null when no frame is. */
export function parseTrack(bytes: Uint8Array): OverlayTrack | null {
  const data = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const records = findRecords(data);
  if (records.frames.length === 0) return null;
  // A hold's frame is written after the live sample of that time, and replaces it.
  const entries = records.frames
    .sort((a, b) => a.atMs - b.atMs || a.offset - b.offset)
    .filter(({ atMs }, index, all) => all[index + 1]?.atMs !== atMs);
  const viewOf = ({ offset }: FrameEntry) => decodeFrame(data, offset);

  const version1Holds = records.frames
    .filter((entry) => entry.isVersion1Best)
    .map((entry) => ({
      atSec: entry.atMs / 1000,
      angleDeg: viewOf(entry).angleDeg ?? 0,
      confidence: null,
      direction: null,
      isSplit: false,
      lift: null,
    }));
  const holds = [...version1Holds, ...latestHolds(records.holds)].sort(
    (a, b) => a.atSec - b.atSec,
  );

  function at(seconds: number): LegView {
    const ms = seconds * 1000;
    const count = countWhile(entries, ({ atMs }) => atMs <= ms);
    const before = entries[Math.max(0, count - 1)];
    const after = entries[Math.min(count, entries.length - 1)];
    const [near, far] =
      ms - before.atMs <= after.atMs - ms ? [before, after] : [after, before];
    const view = viewOf(near);
    const away = Math.abs(ms - near.atMs);
    const gap = after.atMs - before.atMs;
    if (away > LONGEST_GAP_MS / 2) {
      return { size: view.size, legs: null, angleDeg: null };
    }
    return gap === 0 || gap > LONGEST_GAP_MS
      ? view
      : interpolate(view, viewOf(far), away / gap);
  }

  let frames: TrackFrame[] | undefined;
  return {
    size: viewOf(entries[0]).size,
    at,
    get frames() {
      return (frames ??= thinned(entries).map((entry) => ({
        ...viewOf(entry),
        atSec: entry.atMs / 1000,
      })));
    },
    holds,
  };
}
