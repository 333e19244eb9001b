// Keeps exports in `exports/ID/`, named by their export keys: the latest video of
// each version, and the latest picture of each hold.
import { files } from "@/core/device/files";
import { newId } from "@/core/records/fields";
import {
  exportFolderOf,
  removeFiles,
  usingFilesOf,
} from "@/core/records/record-files";
import { exportKey, type ExportRequest } from "./export-plan";

/**
 * Returns the path of the export, and calls `write` only if it does not exist.
 * The file is written to a scratch path and moved once `write` has resolved, so
 * a failure or a kill never leaves a partial file to be reused.
 */
export function cachedExport(
  request: ExportRequest,
  write: (scratchPath: string) => Promise<void>,
): Promise<string> {
  const { take, hold, version } = request;
  const [slot, extension] =
    version === "picture" ? [`${hold?.id}-picture`, "jpg"] : [version, "mp4"];
  const folder = exportFolderOf(take.id);
  const name = `${slot}.${exportKey(request)}.${extension}`;
  const path = `${folder}/${name}`;

  return usingFilesOf(take.id, async () => {
    const earlier = await files.list(folder);
    if (earlier.includes(name)) return path;
    for (const stale of earlier.filter((old) => old.startsWith(slot))) {
      await files.remove(`${folder}/${stale}`);
    }
    const scratch = `scratch/${newId()}.${extension}`;
    try {
      await write(scratch);
      await files.move(scratch, path);
    } finally {
      // What cannot be removed now goes at the next launch.
      await removeFiles([scratch]);
    }
    return path;
  });
}
