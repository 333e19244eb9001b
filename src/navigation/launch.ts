import { prepareSkiaPainter } from "@/core/overlay/paint-skia";
import {
  openRecords,
  sweepSessionFiles,
  sweepUnsavedWork,
} from "@/core/records/all-records";
import { sweepShareCopies } from "@/core/sharing/share-copies";
import { recoverTakes } from "@/features/measure/takes/finish-take";

/** Reads what is stored and puts it in order. What a sweep misses, the next takes. */
export async function launch(showScreens = () => {}): Promise<void> {
  await Promise.all([openRecords(), prepareSkiaPainter()]);
  await Promise.all([recoverTakes(), sweepUnsavedWork()]);
  showScreens();
  await Promise.allSettled([sweepSessionFiles(), sweepShareCopies()]);
}
