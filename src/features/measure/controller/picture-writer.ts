// Writes a hold's thumbnail and full-size frame through a queue in which the
// latest report of a hold replaces any that is still waiting.
import PQueue from "p-queue";
import { files } from "@/core/device/files";
import { drawThumbnail, packBestFrame } from "@/core/overlay/best-picture";
import type { DetectedHold } from "@/core/pose/live-sample";
import { angleText } from "@/core/records/angle-text";
import { reportWriteFailure } from "@/core/records/disk-space";
import type { SessionDraft } from "@/core/records/drafts";
import { bestFramePathOf, usingFilesOf } from "@/core/records/record-files";
import { settings } from "@/core/records/settings";

interface PictureJob {
  readonly draft: SessionDraft;
  readonly hold: DetectedHold;
  readonly picture: Uint8Array;
}

async function writePictures({ draft, hold, picture }: PictureJob) {
  const { showSkeleton } = settings.current();
  try {
    const thumbnail = drawThumbnail(picture, hold, { showSkeleton, angleText });
    await files.write(draft.thumbnailPath, thumbnail);
    await files.write(bestFramePathOf(draft.id), packBestFrame(picture, hold));
  } catch (error) {
    await reportWriteFailure("measure.pictures", error);
  }
}

export function createPictureWriter() {
  const queue = new PQueue({ concurrency: 1 });
  let latest: PictureJob | undefined;

  return {
    write(job: PictureJob): void {
      const sameDraft = () => latest?.draft.id === job.draft.id;
      if (sameDraft() && latest?.picture === job.picture) return;
      latest = job;
      void usingFilesOf(job.draft.id, () =>
        queue.add(async () => {
          if (latest === job || !sameDraft()) await writePictures(job);
        }),
      );
    },
    written: () => queue.onIdle(),
  };
}
