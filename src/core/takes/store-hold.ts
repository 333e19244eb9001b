// Stores a hold at the moment it counts, and its pictures as soon as they are drawn.
import PQueue from "p-queue";
import { files } from "@/core/device/files";
import { logError } from "@/core/log/error-log";
import { drawThumbnail, packBestFrame } from "@/core/overlay/best-picture";
import { prepareSkiaPainter } from "@/core/overlay/paint-skia";
import type { LegView } from "@/core/pose/live-sample";
import { angleText } from "@/core/records/angle-text";
import { reportWriteFailure } from "@/core/records/disk-space";
import { picturePathOf, removeFilesOf } from "@/core/records/record-files";
import { settings } from "@/core/records/settings";
import { picturesOf, takes, type Hold, type Take } from "@/core/records/takes";
import { changeHolds } from "./edits";
import { fileHold, holdIdOf, type HoldReport } from "./filing";
import { leadingHolds } from "./sessions";

const FOLDERS = { thumbnailPath: "thumbs", framePath: "frames" } as const;

const pictureQueue = new PQueue({ concurrency: 1 });

export const picturesWritten = () => pictureQueue.onIdle();

/** Null when Skia fails, which is no fault of storage. */
async function thumbnailOf(jpeg: Uint8Array, view: LegView) {
  try {
    await prepareSkiaPainter();
    const { showSkeleton } = settings.current();
    return drawThumbnail(jpeg, view, { showSkeleton, angleText });
  } catch (error) {
    logError("hold.thumbnail", error);
    return null;
  }
}

async function writePictures(
  takeId: string,
  { id, atSec }: Hold,
  view: LegView,
  jpeg: Uint8Array,
): Promise<void> {
  /** The hold among these, unless it has since risen or been removed. */
  function findIn(holdsOf = (take: Take) => take.holds) {
    const take = takes.find(takeId);
    const holds = take ? holdsOf(take) : [];
    return holds.find((hold) => hold.id === id && hold.atSec === atSec);
  }
  async function attach(field: keyof typeof FOLDERS, bytes: Uint8Array) {
    const path = picturePathOf(FOLDERS[field], takeId, atSec);
    await files.write(path, bytes);
    if (findIn()) await changeHolds(takeId, [id], { [field]: path });
    else await removeFilesOf(takeId, [path]);
  }

  if (findIn()?.thumbnailPath === null) {
    const thumbnail = await thumbnailOf(jpeg, view);
    if (thumbnail) await attach("thumbnailPath", thumbnail);
  }
  if (findIn(leadingHolds)?.framePath === null) {
    await attach("framePath", packBestFrame(jpeg, view));
  }
}

/** Takes every report of a hold, with its frame as a JPEG. The take shows it at once. */
export async function storeHold(
  takeId: string,
  report: HoldReport,
  jpeg: Uint8Array | null,
): Promise<void> {
  const before = takes.find(takeId);
  if (!before) return;
  const after = fileHold(before, report);
  const id = holdIdOf(takeId, report.detected.id);
  const [earlier, hold] = [before, after].map((take) =>
    take.holds.find((each) => each.id === id),
  );
  if (!hold) return;
  await Promise.all([
    takes.put(after),
    pictureQueue
      .add(async () => {
        if (earlier && earlier.atSec !== hold.atSec) {
          await removeFilesOf(takeId, picturesOf([earlier]));
        }
        if (jpeg) await writePictures(takeId, hold, report.detected, jpeg);
      })
      .catch((error: unknown) => reportWriteFailure("hold.pictures", error)),
  ]);
}
