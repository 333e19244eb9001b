import { roundToTenth } from "@/core/geometry/angles";
import type { HeldBest } from "@/core/pose/live-sample";
import type { Take } from "@/core/records/takes";

export const MAX_TAKE_SECONDS = 600;

const BYTES_NEEDED_TO_RECORD = 200e6;

/** Left free for the file's index, the records and the system itself. */
const RESERVE_BYTES = 100e6;

/** Warming up a little higher than in the take is not worth a second session. */
const EARLIER_BEST_MARGIN_DEG = 3;

export const hasRoomToRecord = (freeBytes: number) =>
  freeBytes >= BYTES_NEEDED_TO_RECORD;

/** How much more a take may write. It stops cleanly when this runs out. */
export const videoBudget = (freeBytes: number) => freeBytes - RESERVE_BYTES;

/** Whether a best from before Record was tapped becomes a session of its own. */
export const earlierBestStands = (earlier: Take, recorded: Take) =>
  roundToTenth(earlier.bestAngleDeg - recorded.bestAngleDeg) >
  EARLIER_BEST_MARGIN_DEG;

export function withBest(take: Take, best: HeldBest, zeroMs: number): Take {
  const seconds = Math.max(0, (best.timestampMs - zeroMs) / 1000);
  return {
    ...take,
    bestAngleDeg: roundToTenth(best.angleDeg),
    bestAtSec: Math.round(seconds * 1000) / 1000,
    confidence: Math.min(1, Math.round(best.confidence * 100) / 100),
    // Should the app be killed, the take lasted at least this long.
    durationSec: Math.ceil(seconds),
  };
}

/** A recovered video can end before its best moment, which then moves to the end. */
export function withDuration(take: Take, seconds: number): Take {
  const duration = Math.max(0, seconds);
  return {
    ...take,
    durationSec: Math.round(duration),
    bestAtSec: Math.min(take.bestAtSec, duration),
  };
}
