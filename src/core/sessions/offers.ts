// Offers to refile a hold that looked like another direction than its mode.
// An offer is the `suggestedMode` of a stored draft or session.
import { useMemo } from "react";
import type { Mode } from "@/core/pose/live-sample";
import { drafts } from "@/core/records/drafts";
import { localTimestamp } from "@/core/records/fields";
import type { Session } from "@/core/records/sessions";
import { directionOf, hasOffer, holdsBeside } from "./draft-rules";
import { mergeHoldsIntoTake } from "./filing";
import { changeMode, findSession, useSession } from "./lookup";

export interface Offer {
  /** The id of the draft or session that would move. */
  readonly id: string;
  /** Where it is filed unless she accepts. */
  readonly mode: Mode;
  /** What the hold looked like. */
  readonly direction: Mode;
  readonly angleDeg: number;
}

export const offersAmong = (records: readonly Session[]): Offer[] =>
  records.filter(hasOffer).map((record) => ({
    id: record.id,
    mode: record.mode,
    direction: directionOf(record),
    angleDeg: record.bestAngleDeg,
  }));

/** Offers that went to History unanswered. Older ones wait in Session Detail. */
export function filedOffersOfToday(history: readonly Session[]): Offer[] {
  const today = localTimestamp().slice(0, 10);
  return offersAmong(
    history.filter(
      (session) => hasOffer(session) && session.startedAt.startsWith(today),
    ),
  );
}

/** A session's own offer and, while its Summary is open, those of its take's other holds. */
export function useOffers(sessionId: string): readonly Offer[] {
  const session = useSession(sessionId);
  const all = drafts.useAll();
  return useMemo(() => {
    const take = all.find(({ id }) => id === sessionId);
    const beside = take ? holdsBeside(take, all).kept : [];
    return offersAmong(session ? [session, ...beside] : []);
  }, [session, sessionId, all]);
}

async function answerOffer(
  id: string,
  modeOf: (offered: Session) => Mode,
): Promise<void> {
  const offered = findSession(id);
  if (!offered || !hasOffer(offered)) return;
  if (!(await changeMode(id, modeOf(offered)))) return;
  const takeId = drafts.find(id)?.groupId;
  if (takeId) await mergeHoldsIntoTake(takeId);
}

/** Moves that hold alone to the direction that it looked like. */
export const acceptOffer = (id: string) => answerOffer(id, directionOf);

/** Leaves that hold under the mode that was chosen when she danced it. */
export const dismissOffer = (id: string) => answerOffer(id, ({ mode }) => mode);
