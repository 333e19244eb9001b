// The steps of a launch, in their order.
import { logError } from "@/core/log/error-log";
import { openRecords } from "@/core/records/all-records";
import {
  expireExports,
  sweepTakeFiles,
  sweepUnsavedWork,
} from "@/core/records/sweep";
import { sweepShareCopies } from "@/core/sharing/share-copies";
import { recoverOrphanVideos } from "@/core/takes/orphan-videos";
import { recoverTakes } from "@/core/takes/recovery";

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
  await attempt("recoverVideos", recoverOrphanVideos);
  await attempt("recoverTakes", recoverTakes);
  showScreens();
  await attempt("sweepTakeFiles", sweepTakeFiles);
  await expireCopies();
}
