// Closing a take's Summary, which keeps the take, and discarding the take.
import { drafts } from "@/core/records/drafts";
import { holdsAngle, type Session } from "@/core/records/sessions";
import { settings } from "@/core/records/settings";
import { deleteSession, deleteVideo } from "./deletion";
import { hasOffer } from "./draft-rules";
import { discardHold, draftsInGroup, fileHolds, fileTake } from "./filing";

/** The take whose Summary is open, or is waiting to open. */
export const draftInReview = () =>
  drafts.all().find(({ stage }) => stage === "review");

/** Whether closing this take's Summary keeps its video in the app. */
export const keepsVideo = (session: Session, keepVideos: boolean): boolean =>
  keepVideos && holdsAngle(session);

/** Call when a take's Summary closes, by any route. */
export async function closeReview(id: string): Promise<void> {
  const take = drafts.find(id);
  if (take?.stage !== "review") return;
  const dropsVideo = holdsAngle(take) && !settings.current().keepVideos;
  // The tombstone goes first, so a kill cannot leave a closed take its video.
  // The stage changes before anything is awaited, so Summary does not open again.
  await Promise.all([
    dropsVideo && deleteVideo(take, { keepSharedCopies: true }),
    drafts.put({ ...take, stage: "pending" }),
  ]);
  const closed = drafts.find(id);
  if (closed) await fileTake(closed);
}

/**
 * Deletes a take with its open offers. Bests of other modes, and those from
 * before Record, are sessions of their own and stay. False when it failed.
 */
export async function discardReview(id: string): Promise<boolean> {
  const take = drafts.find(id);
  if (!take) return true;
  if (!(await deleteSession(take))) return false;
  const during = draftsInGroup(id);
  await Promise.all(during.filter(hasOffer).map(discardHold));
  await fileHolds(draftsInGroup(take.earlierId));
  await fileHolds(during.filter((hold) => !hasOffer(hold)));
  return true;
}
