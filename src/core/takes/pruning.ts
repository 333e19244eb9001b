// What is left of a take when parts of it go. Pure.
import { tombstoneOf, type Take } from "@/core/records/takes";
import {
  hasSessions,
  isSameKind,
  leadingHolds,
  type HoldKind,
} from "./sessions";

/**
 * Saves space. Beyond the leading holds, a take with a video keeps no full-size
 * frames, as the video has them, and one without keeps no holds.
 */
export function compacted(take: Take): Take {
  if (!hasSessions(take)) return tombstoneOf(take);
  const leading = new Set(leadingHolds(take));
  const holds = take.holds.flatMap((hold) => {
    if (leading.has(hold)) return hold;
    return take.videoPath ? { ...hold, framePath: null } : [];
  });
  return { ...take, holds };
}

export const withoutVideo = (take: Take): Take =>
  compacted({ ...take, videoPath: null });

/** The video goes with the last session. */
export function withoutSessions(take: Take, kinds: readonly HoldKind[]): Take {
  const holds = take.holds.filter(
    (hold) => !kinds.some((kind) => isSameKind(hold, kind)),
  );
  const rest = { ...take, holds };
  return hasSessions(rest) ? rest : tombstoneOf(take);
}
