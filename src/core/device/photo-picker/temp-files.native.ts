// Reads and removes the temporary files of the photo picker and the camera. They lie
// outside the app's folders, so the clean-up at launch would not find them.
import { readFile, unlink } from "@dr.pogodin/react-native-fs";
import { toByteArray } from "base64-js";
import { logError } from "@/core/log/error-log";

export async function readTempFile(path: string): Promise<Uint8Array> {
  return toByteArray(await readFile(path, "base64"));
}

export async function removeTempFiles(paths: readonly string[]) {
  for (const path of paths) {
    await unlink(path).catch((error: unknown) =>
      logError("photo.removeCopy", error),
    );
  }
}
