import { readFile, unlink } from "@dr.pogodin/react-native-fs";
import { toByteArray } from "base64-js";
import { logError } from "@/core/log/error-log";

// The picker and the camera leave their files outside the app's folders, where
// no sweep would find them.

export async function readLooseFile(path: string): Promise<Uint8Array> {
  return toByteArray(await readFile(path, "base64"));
}

export async function removeLooseFiles(paths: readonly string[]) {
  for (const path of paths) {
    await unlink(path).catch((error: unknown) =>
      logError("photo.removeCopy", error),
    );
  }
}
