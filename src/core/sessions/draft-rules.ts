// Pure rules for which holds become sessions: the best of each direction, and
// the 3° rule for a best from before Record.
import { roundToTenth } from "@/core/geometry/angles";
import type { Mode } from "@/core/pose/live-sample";
import type { SessionDraft } from "@/core/records/drafts";
import { holdsAngle, type Session } from "@/core/records/sessions";

/** Warming up a little higher than in the take is not worth a second session. */
const EARLIER_BEST_MARGIN_DEG = 3;

export interface Selection {
  readonly kept: readonly SessionDraft[];
  readonly dropped: readonly SessionDraft[];
}

export const groupIdOf = (draft: SessionDraft) => draft.groupId ?? draft.id;

export const holdsDuring = (takeId: string, drafts: readonly SessionDraft[]) =>
  drafts.filter(({ groupId }) => groupId === takeId);

export const hasOffer = (session: Session) =>
  session.suggestedMode !== undefined;

export const directionOf = (session: Session): Mode =>
  session.suggestedMode ?? session.mode;

/** Files a session under `mode`, which also answers its offer. */
export const filedUnder = (mode: Mode) => ({ mode, suggestedMode: undefined });

/** A hold with an open offer may end up in either mode, so it beats no filed one. */
export const competes = (a: Session, b: Session) =>
  directionOf(a) === directionOf(b) && hasOffer(a) === hasOffer(b);

const highestFirst = (holds: readonly SessionDraft[]) =>
  [...holds].sort((a, b) => b.bestAngleDeg - a.bestAngleDeg);

function select(
  drafts: readonly SessionDraft[],
  keep: (draft: SessionDraft) => boolean,
): Selection {
  return {
    kept: drafts.filter(keep),
    dropped: drafts.filter((draft) => !keep(draft)),
  };
}

/** Keeps the highest hold of each direction; of equals, the first. */
export function bestPerDirection(holds: readonly SessionDraft[]): Selection {
  const ranked = highestFirst(holds.filter(holdsAngle));
  return select(
    holds,
    (hold) => hold === ranked.find((other) => competes(hold, other)),
  );
}

/** The hold that gets the take's video: the best of its mode, else the highest. */
export function mainHold(
  take: SessionDraft,
  holds: readonly SessionDraft[],
): SessionDraft | undefined {
  const ranked = highestFirst(holds.filter(holdsAngle));
  return ranked.find((hold) => directionOf(hold) === take.mode) ?? ranked[0];
}

/** Whether a best from before Record is merged into a best of the take. */
const mergesInto = (earlier: Session, recorded: Session) =>
  holdsAngle(recorded) &&
  directionOf(earlier) === directionOf(recorded) &&
  (hasOffer(earlier) || !hasOffer(recorded)) &&
  roundToTenth(earlier.bestAngleDeg - recorded.bestAngleDeg) <=
    EARLIER_BEST_MARGIN_DEG;

/** Which of the holds from before and during a take become sessions beside it. */
export function holdsBeside(
  take: SessionDraft,
  drafts: readonly SessionDraft[],
): Selection {
  const before = drafts.filter((draft) => groupIdOf(draft) === take.earlierId);
  const during = holdsDuring(take.id, drafts);
  const recorded = bestPerDirection([take, ...during]).kept;
  const earlier = bestPerDirection(before).kept.filter(
    (hold) => !recorded.some((best) => mergesInto(hold, best)),
  );
  return select(
    [...before, ...during],
    (hold) => earlier.includes(hold) || recorded.includes(hold),
  );
}

/** A recovered video can end before its best moment, which then moves to the end. */
export function withDuration(
  take: SessionDraft,
  seconds: number,
): SessionDraft {
  const duration = Math.max(0, seconds);
  return {
    ...take,
    durationSec: Math.round(duration),
    bestAtSec: Math.min(take.bestAtSec, duration),
  };
}
