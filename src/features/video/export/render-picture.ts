import { files } from "@/core/device/files";
import { drawBestPicture } from "@/core/overlay/best-picture";
import { bestFramePathOf } from "@/core/records/record-files";
import type { Session } from "@/core/records/sessions";
import { cachedExport } from "./export-cache";
import { overlayStyleOf } from "./export-plan";

/**
 * The path of the session's best frame at full size, with overlay and caption.
 * A session with no stored frame, as all of version 1, gives its thumbnail.
 */
export async function renderPicture(session: Session): Promise<string> {
  const frame = bestFramePathOf(session.id);
  if (!(await files.size(frame))) return session.thumbnailPath;
  return cachedExport(session, "picture", async (output) => {
    const style = overlayStyleOf(session);
    await files.write(output, drawBestPicture(await files.read(frame), style));
  });
}
