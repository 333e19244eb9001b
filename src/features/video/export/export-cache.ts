// Keeps the latest export of each kind in `exports/ID/`, named by its export key.
import { files } from "@/core/device/files";
import { exportFolderOf, usingFilesOf } from "@/core/records/record-files";
import type { Session } from "@/core/records/sessions";
import { exportKey, type DrawnVersion } from "./export-plan";
import { withScratchFile } from "./scratch-file";

/**
 * Returns the path of the export, and calls `write` only if it does not exist.
 * The file is written to a scratch path and moved once `write` has resolved, so
 * a failure or a kill never leaves a partial file to be reused.
 */
export function cachedExport(
  session: Session,
  content: DrawnVersion | "picture",
  write: (scratchPath: string) => Promise<void>,
): Promise<string> {
  const extension = content === "picture" ? "jpg" : "mp4";
  const folder = exportFolderOf(session.id);
  const name = `${exportKey(session, content)}.${extension}`;
  const path = `${folder}/${name}`;

  return usingFilesOf(session.id, async () => {
    const earlier = await files.list(folder);
    if (earlier.includes(name)) return path;
    for (const stale of earlier.filter((old) => old.startsWith(content))) {
      await files.remove(`${folder}/${stale}`);
    }
    await withScratchFile(extension, async (scratch) => {
      await write(scratch);
      await files.move(scratch, path);
    });
    return path;
  });
}
