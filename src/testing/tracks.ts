// Overlay tracks for tests, as the app writes them now and as version 1 did.
import type { Size } from "@/core/geometry/point";
import { encodeFrame, RECORD_BYTES } from "@/core/overlay/track-format";
import type { Leg, LegView } from "@/core/pose/live-sample";
import { jointsIn } from "./dancer/skeleton";
import { poseAt, secondsOf, type Timeline } from "./dancer/timeline";

/** A frame record marked as a new best, which was version 1's only trace of a hold. */
export function version1Best(atMs: number, view: LegView): Uint8Array {
  const record = encodeFrame(atMs, view);
  const data = new DataView(record.buffer);
  record[1] |= 1;
  let hash = 0x811c9dc5;
  for (let at = 0; at < RECORD_BYTES - 4; at += 2) {
    hash = Math.imul(hash ^ data.getUint16(at), 0x01000193);
  }
  data.setInt32(RECORD_BYTES - 4, hash);
  return record;
}

interface TrackOptions {
  readonly size?: Size;
  readonly samplesPerSec?: number;
  /** The timeline loops to fill this. */
  readonly seconds?: number;
  /** Changes a frame's view, as a pose model's faults would. */
  readonly spoil?: (view: LegView, atSec: number) => LegView;
}

const PORTRAIT = { width: 720, height: 1280 };

/** The drawn dancer's true joints. A frame counts while her feet are in the picture. */
export function dancerView(
  timeline: Timeline,
  atSec: number,
  size: Size = PORTRAIT,
): LegView {
  const pose = poseAt(timeline, atSec);
  if (!pose) return { size, legs: null, angleDeg: null };
  const { standing, working } = jointsIn(size, pose);
  const legOf = ({ hip, knee, ankle }: typeof standing): Leg => ({
    hip,
    knee,
    ankle,
    end: "ankle",
  });
  const counts = [standing, working].every((leg) => leg.ankle.y < size.height);
  return {
    size,
    legs: [legOf(standing), legOf(working)],
    angleDeg: counts ? pose.angleDeg : null,
  };
}

/** The frame records of the drawn dancer, to which a test can add holds. */
export function dancerFrames(
  timeline: Timeline,
  options: TrackOptions = {},
): Uint8Array[] {
  const { size, samplesPerSec = 15, spoil = (view) => view } = options;
  const seconds = options.seconds ?? secondsOf(timeline);
  return Array.from({ length: seconds * samplesPerSec }, (_, index) => {
    const atSec = index / samplesPerSec;
    const view = spoil(dancerView(timeline, atSec, size), atSec);
    return encodeFrame(atSec * 1000, view);
  });
}
