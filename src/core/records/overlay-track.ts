// Writes a take's overlay track while it is recorded, and opens a stored one.
import PQueue from "p-queue";
import { files } from "@/core/device/files";
import { logError } from "@/core/log/error-log";
import { parseTrack, type OverlayTrack } from "@/core/overlay/track";
import {
  encodeFrame,
  encodeHold,
  encodeShift,
  RECORD_BYTES,
} from "@/core/overlay/track-format";
import type { DetectedHold, TimedLegView } from "@/core/pose/live-sample";

interface TrackWriter {
  add(sample: TimedLegView): void;
  /** Takes every report of a hold; the last one with its id stands. */
  addHold(hold: DetectedHold): void;
  /** Resolves once all is written. Anything added later is ignored. */
  close(): Promise<void>;
}

const WRITE_EVERY_MS = 1000;

/** A minute at 60 frames a second, which bounds memory while the disk hangs. */
const MAX_BUFFERED_RECORDS = 3600;

/**
 * Keeps the overlay of a take whose first frame was captured at `zeroMs`. A
 * failed write leaves a gap in the lines and never disturbs the recording.
 */
export function startTrack(path: string, zeroMs: number): TrackWriter {
  const writes = new PQueue({ concurrency: 1 });
  let buffered: Uint8Array[] = [];
  let flushedAtMs = zeroMs;
  let closed = false;

  async function appendBuffered(): Promise<void> {
    if (buffered.length === 0) return;
    const bytes = new Uint8Array(buffered.length * RECORD_BYTES);
    buffered.forEach((record, at) => bytes.set(record, at * RECORD_BYTES));
    buffered = [];
    await files.append(path, bytes);
  }

  const flush = () =>
    writes
      .add(appendBuffered)
      .catch((error: unknown) => logError("track.append", error));

  function buffer(record: Uint8Array): void {
    if (!closed && buffered.length < MAX_BUFFERED_RECORDS) {
      buffered.push(record);
    }
  }

  return {
    add(sample) {
      buffer(encodeFrame(sample.timestampMs - zeroMs, sample));
      if (sample.timestampMs - flushedAtMs < WRITE_EVERY_MS) return;
      flushedAtMs = sample.timestampMs;
      void flush();
    },
    addHold(hold) {
      const atMs = hold.timestampMs - zeroMs;
      const liftStartMs = hold.liftStartMs - zeroMs;
      const liftEndMs =
        hold.liftEndMs === null ? null : hold.liftEndMs - zeroMs;
      // Its own frame, so that the video shows the held angle at that time.
      buffer(encodeFrame(atMs, hold));
      buffer(encodeHold({ ...hold, atMs, liftStartMs, liftEndMs }));
      // Written at once, so that it outlives a kill.
      void flush();
    },
    close() {
      closed = true;
      return flush();
    },
  };
}

/** Moves every time of a closed track. Gives the shift that is stored: 0 after a failure. */
export async function shiftTrack(path: string, shiftMs: number) {
  try {
    await files.append(path, encodeShift(shiftMs));
    return shiftMs;
  } catch (error) {
    logError("track.shift", error);
    return 0;
  }
}

/** Null when the track is missing, cannot be read, or has no whole frame. */
export async function openTrack(path: string): Promise<OverlayTrack | null> {
  try {
    return (await files.size(path)) ? parseTrack(await files.read(path)) : null;
  } catch (error) {
    logError("track.open", error);
    return null;
  }
}
