// Moves drafts into History. A draft is removed only after its session has been
// stored, and every step is idempotent, so the next launch can repeat any of it.
import PQueue from "p-queue";
import { notify } from "@/core/notices/notify";
import { angleText } from "@/core/records/angle-text";
import { drafts, type SessionDraft } from "@/core/records/drafts";
import { removeFiles, removeFilesOf } from "@/core/records/record-files";
import { holdsAngle, sessions, type Session } from "@/core/records/sessions";
import { i18n } from "@/i18n/i18n";
import { adoptHold, picturesOf } from "./best-pictures";
import { deleteSession } from "./deletion";
import {
  bestPerDirection,
  competes,
  groupIdOf,
  hasOffer,
  holdsBeside,
  holdsDuring,
  type Selection,
} from "./draft-rules";
import { changeSession, findSession } from "./lookup";

export const draftsInGroup = (groupId: string | null) =>
  drafts.all().filter((draft) => groupIdOf(draft) === groupId);

/** True once the session is stored. Doing it twice adds it once. */
async function addToHistory(draft: SessionDraft): Promise<boolean> {
  const { stage, groupId, earlierId, ...session } = draft;
  return sessions.put(sessions.find(draft.id) ?? session);
}

function announceSaved(saved: readonly Session[]): void {
  if (saved.length === 0) return;
  const bests = saved.map(({ mode, bestAngleDeg }) =>
    i18n.t("measure:modeAndAngle", {
      mode: i18n.t(`mode.${mode}`),
      angle: angleText(bestAngleDeg),
    }),
  );
  const text = i18n.t("measure:saved", { bests: bests.join(" · ") });
  notify({ tone: "good", text });
}

/** Adds the holds to History, and names the new ones in a toast. Returns those stored. */
async function addHolds(
  holds: readonly SessionDraft[],
): Promise<SessionDraft[]> {
  const fresh = holds.filter(({ id }) => !sessions.find(id));
  const results = await Promise.all(holds.map(addToHistory));
  const stored = holds.filter((_, index) => results[index]);
  announceSaved(stored.filter((hold) => fresh.includes(hold)));
  return stored;
}

/** Removes a hold's draft, and its pictures unless History shows them. */
export async function discardHold(hold: SessionDraft): Promise<boolean> {
  if (!(await drafts.remove(hold.id))) return false;
  if (!findSession(hold.id)) await removeFilesOf(hold.id, picturesOf(hold));
  return true;
}

/** False when a dropped hold could not be removed. */
async function fileSelection({ kept, dropped }: Selection): Promise<boolean> {
  const [stored, discarded] = await Promise.all([
    addHolds(kept),
    Promise.all(dropped.map(discardHold)),
  ]);
  // Without the drafts that beat it, a leftover would be recovered as a best.
  if (discarded.includes(false)) return false;
  await Promise.all(stored.map(({ id }) => drafts.remove(id)));
  return true;
}

/** Makes a session of the best hold of each direction, and drops the rest. */
export async function fileHolds(holds: readonly SessionDraft[]): Promise<void> {
  await fileSelection(bestPerDirection(holds));
}

/** Closing Summary waits for a merge under way, or it would file that hold twice. */
const merges = new PQueue({ concurrency: 1 });

/**
 * A hold that an answer on Summary has put in its take's mode competes with the
 * take's best: it replaces it if it is higher, and is then dropped either way.
 */
export const mergeHoldsIntoTake = (takeId: string) =>
  merges.add(async () => {
    for (const hold of holdsDuring(takeId, drafts.all())) {
      const take = sessions.find(takeId);
      if (!take || sessions.find(hold.id) || !competes(hold, take)) continue;
      if (hold.bestAngleDeg > take.bestAngleDeg) {
        if (!(await changeSession(takeId, await adoptHold(take, hold)))) return;
        await removeFiles([take.thumbnailPath]);
      }
      await discardHold(hold);
    }
  });

/**
 * Lists an ended take in History, with the bests beside it that need no answer.
 * All stay drafts until its Summary closes, as she may yet refile or discard it.
 */
export async function listTake(take: SessionDraft): Promise<void> {
  const { kept, dropped } = holdsBeside(take, drafts.all());
  const [, listed] = await Promise.all([
    addHolds(kept.filter((hold) => !hasOffer(hold))),
    holdsAngle(take) && addToHistory(take),
  ]);
  // A best from before Record waits: it stands again if the take changes mode.
  const beaten = dropped.filter(({ groupId }) => groupId === take.id);
  if (listed) await Promise.all(beaten.map(discardHold));
}

/** Files a closed take and the holds beside it. A take without a best is deleted. */
export async function fileTake(closed: SessionDraft): Promise<void> {
  await mergeHoldsIntoTake(closed.id);
  const take = { ...closed, ...sessions.find(closed.id) };
  if (!(await fileSelection(holdsBeside(take, drafts.all())))) return;
  if (!holdsAngle(take)) await deleteSession(take, { keepSharedCopies: true });
  else if (await addToHistory(take)) await drafts.remove(take.id);
}
