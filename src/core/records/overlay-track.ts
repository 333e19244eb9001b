import { files } from "@/core/device/files";
import { parseTrack, type OverlayTrack } from "@/core/overlay/track";
import { encodeRecord, RECORD_BYTES } from "@/core/overlay/track-format";
import type { HeldBest, LiveSample } from "@/core/pose/live-sample";

export interface TrackWriter {
  add(sample: LiveSample): void;
  addBest(best: HeldBest): void;
  /** Resolves once all is written. Anything added later is ignored. */
  close(): Promise<void>;
}

const WRITE_EVERY_MS = 1000;

/** A minute at 60 frames a second; a disk that hangs costs no more memory. */
const MOST_WAITING = 3600;

/**
 * Keeps the overlay of a take whose first frame was captured at `zeroMs`. A
 * failed write leaves a gap in the lines and never disturbs the recording.
 */
export function startTrack(path: string, zeroMs: number): TrackWriter {
  let waiting: Uint8Array[] = [];
  let written = Promise.resolve();
  let writtenUntilMs = zeroMs;
  let closed = false;

  async function writeWaiting(): Promise<void> {
    if (waiting.length === 0) return;
    const bytes = new Uint8Array(waiting.length * RECORD_BYTES);
    waiting.forEach((record, index) => bytes.set(record, index * RECORD_BYTES));
    waiting = [];
    await files.append(path, bytes);
  }

  const flush = () => (written = written.then(writeWaiting).catch(() => {}));

  function keep(sample: LiveSample, isBest: boolean): void {
    if (closed || waiting.length >= MOST_WAITING) return;
    const atMs = sample.timestampMs - zeroMs;
    waiting.push(encodeRecord({ atMs, isBest }, sample));
    // A best is written at once, as its session is, so both outlive a kill.
    if (isBest || sample.timestampMs - writtenUntilMs >= WRITE_EVERY_MS) {
      writtenUntilMs = sample.timestampMs;
      void flush();
    }
  }

  return {
    add: (sample) => keep(sample, false),
    addBest: (best) => keep(best, true),
    close() {
      closed = true;
      return flush();
    },
  };
}

/** Null when the track is missing or nothing in it is whole. */
export function openTrack(path: string): Promise<OverlayTrack | null> {
  return files.read(path).then(parseTrack, () => null);
}
