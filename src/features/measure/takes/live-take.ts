import type { HeldBest, Mode } from "@/core/pose/live-sample";
import { localTimestamp, newId } from "@/core/records/fields";
import { thumbnailPathOf } from "@/core/records/record-files";
import { takes, type Take } from "@/core/records/takes";
import { withBest } from "@/features/measure/domain/take-rules";
import { thumbnailWriter } from "./thumbnail";

/** The take that bests are going to. Every change to it is stored at once. */
export class LiveTake {
  readonly id = newId();
  /** The direction that the best was recognised as, if any. */
  bestDirection: Mode | null = null;
  readonly thumbnail = thumbnailWriter(this.id);
  record: Take;

  /** Nothing is stored until the first change. */
  constructor(
    mode: Mode,
    public zeroMs = Date.now(),
  ) {
    this.record = {
      id: this.id,
      startedAt: localTimestamp(new Date(zeroMs)),
      durationSec: 0,
      mode,
      bestAngleDeg: 0,
      bestAtSec: 0,
      thumbnailPath: thumbnailPathOf(this.id),
      videoPath: null,
      note: "",
      confidence: 0,
      savedVersions: [],
      stage: "pending",
      earlierId: null,
    };
  }

  change(change: Partial<Take>): void {
    this.record = { ...this.record, ...change };
    takes.put(this.record);
  }

  /** False when it does not beat the best so far. */
  offer(best: HeldBest, still: Uint8Array): boolean {
    const next = withBest(this.record, best, this.zeroMs);
    if (next.bestAngleDeg <= this.record.bestAngleDeg) return false;
    this.bestDirection = best.direction;
    this.change(next);
    this.thumbnail.replace(best, still);
    return true;
  }

  elapsedSec(): number {
    return (Date.now() - this.zeroMs) / 1000;
  }
}
