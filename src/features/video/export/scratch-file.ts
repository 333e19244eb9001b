import { files } from "@/core/device/files";
import { logError } from "@/core/log/error-log";
import { newId } from "@/core/records/fields";

/** Lends `work` a temporary path, and removes whatever it leaves there. */
export async function withScratchFile(
  extension: string,
  work: (path: string) => Promise<void>,
): Promise<void> {
  const path = `scratch/${newId()}.${extension}`;
  try {
    await work(path);
  } finally {
    // What cannot be removed now goes at the next launch.
    await files
      .remove(path)
      .catch((error: unknown) => logError("export.removePartial", error));
  }
}
