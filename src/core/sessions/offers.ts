// Offers to refile a hold that looked like another direction than its mode.
// An offer is the `suggestedMode` of a stored draft or session.
import { useMemo } from "react";
import type { Mode } from "@/core/pose/live-sample";
import { drafts, type SessionDraft } from "@/core/records/drafts";
import { localTimestamp } from "@/core/records/fields";
import { removeFilesOf } from "@/core/records/record-files";
import type { Session } from "@/core/records/sessions";
import { adoptHold } from "./best-pictures";
import { competes, directionOf, hasOffer, holdsBeside } from "./draft-rules";
import { discardHold } from "./filing";
import { changeMode, changeSession, findSession, useSession } from "./lookup";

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

/** A take's other hold that joins the take's mode competes with its best. */
async function mergeIntoTake(hold: SessionDraft): Promise<void> {
  const take = hold.groupId && drafts.find(hold.groupId);
  if (!take || take.stage !== "review" || !competes(hold, take)) return;
  if (hold.bestAngleDeg > take.bestAngleDeg) {
    const best = await adoptHold(take, hold);
    if (!(await changeSession(take.id, best))) return;
    await removeFilesOf(take.id, [take.thumbnailPath]);
  }
  await discardHold(hold);
}

async function answerOffer(
  id: string,
  modeOf: (offered: Session) => Mode,
): Promise<void> {
  const offered = findSession(id);
  if (!offered || !hasOffer(offered)) return;
  const stored = changeMode(id, modeOf(offered));
  const hold = drafts.find(id);
  await Promise.all([stored, hold && mergeIntoTake(hold)]);
}

/** Moves that hold alone to the direction that it looked like. */
export const acceptOffer = (id: string) => answerOffer(id, directionOf);

/** Leaves that hold under the mode that was chosen when she danced it. */
export const dismissOffer = (id: string) => answerOffer(id, ({ mode }) => mode);
