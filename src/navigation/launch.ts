import { prepareSkiaPainter } from "@/core/overlay/paint-skia";
import { openRecords, sweepStrayFiles } from "@/core/records/all-records";
import { sweepShareCopies } from "@/core/sharing/share-copies";
import { recoverTakes } from "@/features/measure/takes/finish-take";

/** Reads what is stored and puts it in order. */
export async function launch(): Promise<void> {
  await Promise.all([openRecords(), prepareSkiaPainter()]);
  await recoverTakes();
  // A sweep that fails is tried again at the next launch.
  await Promise.allSettled([sweepStrayFiles(), sweepShareCopies()]);
}
