import type { Hold, Take } from "@/core/records/takes";

let count = 0;

/** A counted side extension, for tests to vary. */
export function aHold(change: Partial<Hold> = {}): Hold {
  return {
    id: `hold-${++count}`,
    atSec: 8,
    angleDeg: 92.5,
    confidence: 0.8,
    mode: "side",
    split: false,
    struck: false,
    thumbnailPath: null,
    framePath: null,
    ...change,
  };
}

/** A closed take without a video. Each of its holds names a thumbnail. */
export function aTake(
  change: Partial<Omit<Take, "holds">> & {
    holds?: readonly Partial<Hold>[];
  } = {},
): Take {
  const { id = `take-${++count}`, holds = [{}] } = change;
  return {
    startedAt: "2027-01-06T18:30:00+09:00",
    durationSec: 20,
    stage: "closed",
    videoPath: null,
    note: "",
    savedVersions: [],
    ...change,
    id,
    holds: holds.map((hold, index) => {
      const atSec = hold.atSec ?? 8 + index;
      const thumbnailPath = `thumbs/${id}.${Math.round(atSec * 1000)}.jpg`;
      return aHold({ atSec, thumbnailPath, ...hold });
    }),
  };
}
