import type { Point } from "@/core/geometry/point";
import type { Leg, LegView } from "@/core/pose/live-sample";

// The stored form of an overlay track, laid out in docs/export.md. Each record
// carries its own version and checksum, so damage costs only the records it hits.

export const RECORD_BYTES = 40;

const VERSION = 1;
const AT = { flags: 1, angle: 2, time: 4, size: 8, joints: 12, check: 36 };
const FLAG = { best: 1, legs: 2, knee: [4, 8] };
const NO_ANGLE = 0xffff;
const STEPS_PER_PIXEL = 4;
const INT16_MAX = 0x7fff;

/** A frame of the live view, or a new best, at its time in the video. */
export interface TrackEntry {
  readonly atMs: number;
  readonly isBest: boolean;
}

/** FNV-1a over 16-bit words. */
function checksum(data: DataView, offset: number): number {
  let hash = 0x811c9dc5;
  for (let at = offset; at < offset + AT.check; at += 2) {
    hash = Math.imul(hash ^ data.getUint16(at), 0x01000193);
  }
  return hash;
}

export function encodeRecord(entry: TrackEntry, view: LegView): Uint8Array {
  const data = new DataView(new ArrayBuffer(RECORD_BYTES));
  const { size, legs, angleDeg } = view;
  let flags = (entry.isBest ? FLAG.best : 0) | (legs ? FLAG.legs : 0);
  let at = AT.joints;
  legs?.forEach(({ hip, knee, ankle, end }, index) => {
    if (end === "knee") flags |= FLAG.knee[index];
    for (const value of [hip, knee, ankle].flatMap(({ x, y }) => [x, y])) {
      const steps = Math.round(value * STEPS_PER_PIXEL);
      data.setInt16(at, Math.max(-INT16_MAX, Math.min(steps, INT16_MAX)));
      at += 2;
    }
  });
  data.setUint8(0, VERSION);
  data.setUint8(AT.flags, flags);
  data.setUint16(
    AT.angle,
    angleDeg === null ? NO_ANGLE : Math.round(angleDeg * 10),
  );
  data.setInt32(AT.time, Math.round(entry.atMs));
  data.setUint16(AT.size, size.width);
  data.setUint16(AT.size + 2, size.height);
  data.setInt32(AT.check, checksum(data, 0));
  return new Uint8Array(data.buffer);
}

/** Every whole record, in time order. After damage it finds the next one. */
export function findRecords(data: DataView) {
  const found: (TrackEntry & { readonly offset: number })[] = [];
  let offset = 0;
  while (offset + RECORD_BYTES <= data.byteLength) {
    if (
      data.getUint8(offset) === VERSION &&
      data.getInt32(offset + AT.check) === checksum(data, offset)
    ) {
      found.push({
        offset,
        atMs: data.getInt32(offset + AT.time),
        isBest: (data.getUint8(offset + AT.flags) & FLAG.best) !== 0,
      });
      offset += RECORD_BYTES;
    } else {
      offset += 1;
    }
  }
  return found.sort((a, b) => a.atMs - b.atMs);
}

export function decodeView(data: DataView, offset: number): LegView {
  const flags = data.getUint8(offset + AT.flags);
  const tenths = data.getUint16(offset + AT.angle);
  const joint = (index: number): Point => ({
    x: data.getInt16(offset + AT.joints + 4 * index) / STEPS_PER_PIXEL,
    y: data.getInt16(offset + AT.joints + 4 * index + 2) / STEPS_PER_PIXEL,
  });
  const leg = (index: number): Leg => ({
    hip: joint(3 * index),
    knee: joint(3 * index + 1),
    ankle: joint(3 * index + 2),
    end: flags & FLAG.knee[index] ? "knee" : "ankle",
  });
  return {
    size: {
      width: data.getUint16(offset + AT.size),
      height: data.getUint16(offset + AT.size + 2),
    },
    legs: flags & FLAG.legs ? [leg(0), leg(1)] : null,
    angleDeg: tenths === NO_ANGLE ? null : tenths / 10,
  };
}
