// The overlay track's file format: a row of 40-byte big-endian records. Each has
// its own type and checksum, so damage costs only the records that it hits.
import type { Point } from "@/core/geometry/point";
import {
  MODES,
  type Leg,
  type LegView,
  type Mode,
} from "@/core/pose/live-sample";

export const RECORD_BYTES = 40;

/** The first byte. Format version 1 wrote only frame records. */
const TYPE = { frame: 1, hold: 2, shift: 3 };
/** Byte offsets: in every record, in a frame record, and in a hold record. */
const AT = { angle: 2, time: 4, checksum: 36 };
const FRAME_AT = { flags: 1, size: 8, joints: 12 };
const HOLD_AT = {
  direction: 1,
  id: 8,
  liftStart: 12,
  liftEnd: 16,
  confidence: 20,
  isSplit: 22,
};
/** `best` is only read: version 1 marked the frame of each new best with it. */
const FLAG = { best: 1, legs: 2, knee: [4, 8] };
const NO_ANGLE = 0xffff;
const NO_TIME = 0x7fffffff;
const STEPS_PER_PIXEL = 4;
const INT16_MAX = 0x7fff;

/** Times are in milliseconds from the video's first frame. */
export interface HoldRecord {
  readonly id: number;
  readonly atMs: number;
  readonly angleDeg: number;
  readonly confidence: number;
  readonly direction: Mode | null;
  /** False in tracks from before it was written, which left its byte at 0. */
  readonly isSplit: boolean;
  readonly liftStartMs: number;
  /** Null while the leg is still up. */
  readonly liftEndMs: number | null;
}

/** Where a frame record lies. Its view is decoded only when it is needed. */
export interface FrameEntry {
  readonly offset: number;
  readonly atMs: number;
  readonly isVersion1Best: boolean;
}

/** FNV-1a over 16-bit words. */
function checksum(data: DataView, offset: number): number {
  let hash = 0x811c9dc5;
  for (let at = offset; at < offset + AT.checksum; at += 2) {
    hash = Math.imul(hash ^ data.getUint16(at), 0x01000193);
  }
  return hash;
}

function encodeRecord(
  type: number,
  atMs: number,
  angleDeg: number | null,
  writeFields: (data: DataView) => void,
): Uint8Array {
  const data = new DataView(new ArrayBuffer(RECORD_BYTES));
  data.setUint8(0, type);
  data.setUint16(
    AT.angle,
    angleDeg === null ? NO_ANGLE : Math.round(angleDeg * 10),
  );
  data.setInt32(AT.time, Math.round(atMs));
  writeFields(data);
  data.setInt32(AT.checksum, checksum(data, 0));
  return new Uint8Array(data.buffer);
}

export function encodeFrame(atMs: number, view: LegView): Uint8Array {
  const { size, legs, angleDeg } = view;
  return encodeRecord(TYPE.frame, atMs, angleDeg, (data) => {
    let flags = legs ? FLAG.legs : 0;
    let at = FRAME_AT.joints;
    legs?.forEach(({ hip, knee, ankle, end }, index) => {
      if (end === "knee") flags |= FLAG.knee[index];
      for (const value of [hip, knee, ankle].flatMap(({ x, y }) => [x, y])) {
        const steps = Math.round(value * STEPS_PER_PIXEL);
        data.setInt16(at, Math.max(-INT16_MAX, Math.min(steps, INT16_MAX)));
        at += 2;
      }
    });
    data.setUint8(FRAME_AT.flags, flags);
    data.setUint16(FRAME_AT.size, size.width);
    data.setUint16(FRAME_AT.size + 2, size.height);
  });
}

export function encodeHold(hold: HoldRecord): Uint8Array {
  const { direction, liftEndMs } = hold;
  return encodeRecord(TYPE.hold, hold.atMs, hold.angleDeg, (data) => {
    data.setUint8(
      HOLD_AT.direction,
      direction ? MODES.indexOf(direction) + 1 : 0,
    );
    data.setUint32(HOLD_AT.id, hold.id);
    data.setInt32(HOLD_AT.liftStart, Math.round(hold.liftStartMs));
    data.setInt32(HOLD_AT.liftEnd, Math.round(liftEndMs ?? NO_TIME));
    data.setUint16(HOLD_AT.confidence, Math.round(hold.confidence * 1000));
    data.setUint8(HOLD_AT.isSplit, hold.isSplit ? 1 : 0);
  });
}

/** Closes a track whose zero proved wrong: readers add `shiftMs` to every time. */
export const encodeShift = (shiftMs: number) =>
  encodeRecord(TYPE.shift, shiftMs, null, () => {});

export function decodeFrame(data: DataView, offset: number): LegView {
  const flags = data.getUint8(offset + FRAME_AT.flags);
  const tenths = data.getUint16(offset + AT.angle);
  const joints = offset + FRAME_AT.joints;
  const joint = (index: number): Point => ({
    x: data.getInt16(joints + 4 * index) / STEPS_PER_PIXEL,
    y: data.getInt16(joints + 4 * index + 2) / STEPS_PER_PIXEL,
  });
  const leg = (index: number): Leg => ({
    hip: joint(3 * index),
    knee: joint(3 * index + 1),
    ankle: joint(3 * index + 2),
    end: flags & FLAG.knee[index] ? "knee" : "ankle",
  });
  return {
    size: {
      width: data.getUint16(offset + FRAME_AT.size),
      height: data.getUint16(offset + FRAME_AT.size + 2),
    },
    legs: flags & FLAG.legs ? [leg(0), leg(1)] : null,
    angleDeg: tenths === NO_ANGLE ? null : tenths / 10,
  };
}

function decodeHold(
  data: DataView,
  offset: number,
  shiftMs: number,
): HoldRecord {
  const liftEndMs = data.getInt32(offset + HOLD_AT.liftEnd);
  return {
    id: data.getUint32(offset + HOLD_AT.id),
    atMs: data.getInt32(offset + AT.time) + shiftMs,
    angleDeg: data.getUint16(offset + AT.angle) / 10,
    confidence: data.getUint16(offset + HOLD_AT.confidence) / 1000,
    direction: MODES[data.getUint8(offset + HOLD_AT.direction) - 1] ?? null,
    isSplit: data.getUint8(offset + HOLD_AT.isSplit) === 1,
    liftStartMs: data.getInt32(offset + HOLD_AT.liftStart) + shiftMs,
    liftEndMs: liftEndMs === NO_TIME ? null : liftEndMs + shiftMs,
  };
}

const isRecordAt = (data: DataView, offset: number, type: number) =>
  data.getUint8(offset) === type &&
  data.getInt32(offset + AT.checksum) === checksum(data, offset);

/** Every whole record, in file order. After damage it finds the next one. */
export function findRecords(data: DataView) {
  const frames: FrameEntry[] = [];
  const holds: HoldRecord[] = [];
  const last = data.byteLength - RECORD_BYTES;
  const isShifted = last >= 0 && isRecordAt(data, last, TYPE.shift);
  const shiftMs = isShifted ? data.getInt32(last + AT.time) : 0;
  let offset = 0;
  while (offset <= last) {
    const isHold = isRecordAt(data, offset, TYPE.hold);
    const isFrame = isRecordAt(data, offset, TYPE.frame);
    if (isHold) holds.push(decodeHold(data, offset, shiftMs));
    if (isFrame) {
      frames.push({
        offset,
        atMs: data.getInt32(offset + AT.time) + shiftMs,
        isVersion1Best:
          (data.getUint8(offset + FRAME_AT.flags) & FLAG.best) !== 0,
      });
    }
    offset += isHold || isFrame ? RECORD_BYTES : 1;
  }
  return { frames, holds };
}
