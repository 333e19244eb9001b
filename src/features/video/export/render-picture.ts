// Renders a session's best frame to a JPEG file, through the export cache.
import PQueue from "p-queue";
import { files } from "@/core/device/files";
import { drawBestPicture, unpackBestView } from "@/core/overlay/best-picture";
import { bestFramePathOf } from "@/core/records/record-files";
import type { Session } from "@/core/records/sessions";
import { cachedExport } from "./export-cache";
import { overlayStyleOf } from "./export-plan";

/** The preview and a tap on Save may ask for the same file at once. */
const renders = new PQueue({ concurrency: 1 });

/**
 * The path of the session's best frame at full size, with overlay and caption.
 * A session with no whole stored frame gives its thumbnail.
 */
export async function renderPicture(session: Session): Promise<string> {
  const path = bestFramePathOf(session.id);
  const frame = (await files.size(path)) ? await files.read(path) : null;
  const view = frame && unpackBestView(frame);
  if (!view) return session.thumbnailPath;
  return renders.add(() => {
    const style = overlayStyleOf(session);
    return cachedExport(session, "picture", (output) =>
      files.write(output, drawBestPicture(frame, view, style)),
    );
  });
}
