import type { Session } from "@/core/records/sessions";

let count = 0;

/** A valid session without a video, for tests to vary. */
export function aSession(change: Partial<Session> = {}): Session {
  const id = change.id ?? `session-${++count}`;
  return {
    id,
    startedAt: "2027-01-06T18:30:00+09:00",
    durationSec: 20,
    mode: "side",
    bestAngleDeg: 92.5,
    bestAtSec: 8,
    thumbnailPath: `thumbs/${id}.jpg`,
    videoPath: null,
    note: "",
    confidence: 0.8,
    savedVersions: [],
    ...change,
  };
}
