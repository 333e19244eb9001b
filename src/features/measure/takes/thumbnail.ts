import { files } from "@/core/device/files";
import { notify } from "@/core/notices/notify";
import { decodeImage } from "@/core/overlay/decode-image";
import { legShapes } from "@/core/overlay/leg-shapes";
import { paintWithSkia } from "@/core/overlay/paint-skia";
import { renderJpeg } from "@/core/overlay/render-jpeg";
import type { HeldBest } from "@/core/pose/live-sample";
import { angleText } from "@/core/records/angle-text";
import { thumbnailPathOf, usingFilesOf } from "@/core/records/record-files";
import { settings } from "@/core/records/settings";
import { i18n } from "@/i18n/i18n";

function drawThumbnail(best: HeldBest, still: Uint8Array): Uint8Array {
  const frame = decodeImage(still);
  if (!frame) throw new Error("The frame could not be decoded");
  try {
    const target = { width: frame.width(), height: frame.height() };
    const { showSkeleton } = settings.current();
    return renderJpeg(target, (canvas) => {
      canvas.drawImage(frame, 0, 0);
      paintWithSkia(
        canvas,
        legShapes(best, { target, showSkeleton, angleText }),
      );
    });
  } finally {
    frame.dispose();
  }
}

export interface ThumbnailWriter {
  replace(best: HeldBest, still: Uint8Array): void;
  written(): Promise<void>;
}

/** Bests come quickly while a leg rises; one that is overtaken is never drawn. */
export function thumbnailWriter(id: string): ThumbnailWriter {
  let latest: HeldBest | undefined;
  let queue = Promise.resolve();

  async function write(best: HeldBest, still: Uint8Array): Promise<void> {
    if (best !== latest) return;
    try {
      await files.write(thumbnailPathOf(id), drawThumbnail(best, still));
    } catch {
      notify({ tone: "problem", text: i18n.t("storage:writeFailed") });
    }
  }

  return {
    replace(best, still) {
      latest = best;
      const before = queue;
      queue = usingFilesOf(id, () => before.then(() => write(best, still)));
    },
    written: () => queue,
  };
}
