// The steps of a launch, in their order.
import { logError } from "@/core/log/error-log";
import { openRecords } from "@/core/records/all-records";
import {
  expireExports,
  sweepSessionFiles,
  sweepUnsavedWork,
} from "@/core/records/sweep";
import { dropTombstones, finishDeletions } from "@/core/sessions/deletion";
import { recoverOrphanVideos } from "@/core/sessions/orphan-videos";
import { recoverDrafts } from "@/core/sessions/recovery";
import { sweepShareCopies } from "@/core/sharing/share-copies";

/** A step that fails is logged and tried at the next launch; it stops no other. */
const attempt = (name: string, step: () => Promise<void>) =>
  step().catch((error: unknown) => logError(`launch.${name}`, error));

/** Also run when the app returns to the front, as it may not be launched for weeks. */
export async function expireCopies(): Promise<void> {
  await attempt("expireExports", expireExports);
  await attempt("expireShareCopies", sweepShareCopies);
}

/** Reads what is stored, recovers what a kill cut short, and removes what is left over. */
export async function launch(showScreens = () => {}): Promise<void> {
  await openRecords();
  await attempt("sweepUnsavedWork", sweepUnsavedWork);
  await attempt("finishDeletions", finishDeletions);
  await attempt("recoverDrafts", recoverDrafts);
  await attempt("recoverVideos", recoverOrphanVideos);
  await attempt("dropTombstones", dropTombstones);
  showScreens();
  await attempt("sweepSessionFiles", sweepSessionFiles);
  await expireCopies();
}
