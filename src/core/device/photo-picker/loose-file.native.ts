import { readFile, unlink } from "@dr.pogodin/react-native-fs";
import { toByteArray } from "base64-js";

// The picker and the camera leave their files outside the app's folders, where
// no sweep would find them.

export async function readLooseFile(path: string): Promise<Uint8Array> {
  return toByteArray(await readFile(path, "base64"));
}

export async function removeLooseFiles(paths: readonly string[]) {
  // eslint-disable-next-line no-restricted-syntax -- clean-up: the system empties these folders too
  await Promise.allSettled(paths.map((path) => unlink(path)));
}
