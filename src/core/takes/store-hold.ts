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
import { picturesOf, takes, type Hold } from "@/core/records/takes";
import { changeHolds } from "./edits";
import { fileHold, holdIdOf, type HoldReport } from "./filing";
import { leadingHolds } from "./sessions";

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
  /** The take, unless the hold has since risen, got its pictures or been removed. */
  function takeInNeed() {
    const take = takes.find(takeId);
    const hold = take?.holds.find((each) => each.id === id);
    return hold?.atSec === atSec && !hold.thumbnailPath ? take : undefined;
  }
  async function write(folder: "thumbs" | "frames", bytes: Uint8Array) {
    const path = picturePathOf(folder, takeId, atSec);
    await files.write(path, bytes);
    return path;
  }

  const take = takeInNeed();
  if (!take) return;
  const thumbnail = await thumbnailOf(jpeg, view);
  const thumbnailPath = thumbnail && (await write("thumbs", thumbnail));
  const framePath = leadingHolds(take).some((hold) => hold.id === id)
    ? await write("frames", packBestFrame(jpeg, view))
    : null;
  if (takeInNeed())
    await changeHolds(takeId, [id], { thumbnailPath, framePath });
  else await removeFilesOf(takeId, [thumbnailPath, framePath]);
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
