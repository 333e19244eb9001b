// Works a take's sessions out from its holds. Pure.
import { roundToTenth } from "@/core/geometry/angles";
import type { Hold, Take } from "@/core/records/takes";

/** Holds compete only with those of their own kind. */
export type HoldKind = Pick<Hold, "mode" | "split">;

/** In the order in which a take's sessions are listed. */
export const HOLD_KINDS: readonly HoldKind[] = [
  { mode: "side", split: false },
  { mode: "front", split: false },
  { mode: "back", split: false },
  { mode: "side", split: true },
  { mode: "front", split: true },
];

export const isSameKind = (a: HoldKind, b: HoldKind): boolean =>
  a.mode === b.mode && a.split === b.split;

/** One camera repeats to about this, so a smaller difference means nothing. */
export const PRECISION_DEG = 3;

/** A take's highest counted hold of one kind. Sessions are never stored. */
export interface Session
  extends
    HoldKind,
    Pick<Take, "startedAt" | "durationSec" | "videoPath" | "note">,
    Pick<Hold, "thumbnailPath" | "confidence"> {
  /** Its hold's id. */
  readonly id: string;
  readonly takeId: string;
  readonly bestAngleDeg: number;
  readonly bestAtSec: number;
}

/** The `count` highest counted holds of each kind; of equals, the earlier. */
export const leadingHolds = (take: Take, count = 3): Hold[] =>
  HOLD_KINDS.flatMap((kind) =>
    take.holds
      .filter((hold) => !hold.struck && isSameKind(hold, kind))
      .sort((a, b) => b.angleDeg - a.angleDeg || a.atSec - b.atSec)
      .slice(0, count),
  );

export const hasSessions = (take: Take): boolean =>
  take.holds.some((hold) => !hold.struck);

export const sessionsOf = (take: Take): Session[] =>
  leadingHolds(take, 1).map((hold) => ({
    id: hold.id,
    takeId: take.id,
    startedAt: take.startedAt,
    durationSec: take.durationSec,
    mode: hold.mode,
    split: hold.split,
    bestAngleDeg: hold.angleDeg,
    bestAtSec: hold.atSec,
    thumbnailPath: hold.thumbnailPath,
    videoPath: take.videoPath,
    note: take.note,
    confidence: hold.confidence,
  }));

const cache = new WeakMap<Take, Session[]>();

/** All of History. Only the takes that have changed are worked out again. */
export const sessionsOfAll = (takes: readonly Take[]): Session[] =>
  takes.flatMap((take) => {
    const sessions = cache.get(take) ?? sessionsOf(take);
    cache.set(take, sessions);
    return sessions;
  });

/** The sessions from before Record that the recording matches or beats. */
export function supersededSessions(earlier: Take, recorded: Take): Session[] {
  // Her note would go with them.
  if (earlier.note) return [];
  const bests = sessionsOf(recorded);
  return sessionsOf(earlier).filter((session) =>
    bests.some(
      (best) =>
        isSameKind(session, best) &&
        roundToTenth(session.bestAngleDeg - best.bestAngleDeg) <= PRECISION_DEG,
    ),
  );
}
