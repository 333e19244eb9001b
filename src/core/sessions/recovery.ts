// Crash recovery: finishes the drafts that a kill or a reload left behind.
import { drafts, type SessionDraft } from "@/core/records/drafts";
import { groupIdOf, holdsDuring } from "./draft-rules";
import {
  draftsInGroup,
  fileHolds,
  fileTake,
  listTake,
  mergeHoldsIntoTake,
} from "./filing";
import { finishRecording } from "./finish-recording";

const atStage = (stage: SessionDraft["stage"]) =>
  drafts.all().filter((draft) => draft.stage === stage);

/** A pending draft is a closed take or a hold. A hold has no video and no holds of its own. */
const isClosedTake = (draft: SessionDraft) =>
  draft.groupId === undefined &&
  (draft.videoPath !== null ||
    draft.earlierId !== null ||
    holdsDuring(draft.id, drafts.all()).length > 0);

/** Call at launch, before any sweep. */
export async function recoverDrafts(): Promise<void> {
  for (const { id } of atStage("review")) await mergeHoldsIntoTake(id);
  for (const take of atStage("review")) await listTake(take);
  for (const take of atStage("recording")) {
    await finishRecording(take, { reason: "recovered", soundExpected: false });
  }
  for (const take of atStage("pending").filter(isClosedTake)) {
    await fileTake(take);
  }

  const inReview = atStage("review").flatMap((take) => [
    take.id,
    take.earlierId,
  ]);
  for (const groupId of new Set(atStage("pending").map(groupIdOf))) {
    if (!inReview.includes(groupId)) await fileHolds(draftsInGroup(groupId));
  }
}
