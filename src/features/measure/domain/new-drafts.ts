// Builds the stored drafts of a take and of a hold.
import { roundToTenth } from "@/core/geometry/angles";
import type { DetectedHold, Mode } from "@/core/pose/live-sample";
import type { SessionDraft } from "@/core/records/drafts";
import { localTimestamp } from "@/core/records/fields";
import { thumbnailPathOf } from "@/core/records/record-files";

export function emptyDraft(
  id: string,
  mode: Mode,
  startedAt: Date,
): SessionDraft {
  return {
    id,
    startedAt: localTimestamp(startedAt),
    durationSec: 0,
    mode,
    bestAngleDeg: 0,
    bestAtSec: 0,
    thumbnailPath: thumbnailPathOf(id),
    videoPath: null,
    note: "",
    confidence: 0,
    savedVersions: [],
    stage: "pending",
    earlierId: null,
  };
}

/** A hold as a session's best. `zeroMs` is when that session began. */
export function bestFields(hold: DetectedHold, zeroMs: number) {
  const secondsTo = (ms: number) => Math.max(0, (ms - zeroMs) / 1000);
  return {
    bestAngleDeg: roundToTenth(hold.angleDeg),
    bestAtSec: Math.round(secondsTo(hold.timestampMs) * 1000) / 1000,
    confidence: Math.min(1, Math.round(hold.confidence * 100) / 100),
    durationSec: Math.ceil(secondsTo(hold.liftEndMs ?? hold.timestampMs)),
  };
}
