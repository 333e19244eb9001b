// Caches the Motion JPEG files that Chromium's fake camera plays, by a hash of their inputs.
import { createHash, randomUUID } from "node:crypto";
import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

/** Chromium plays an .mjpeg file at this rate, in a loop. */
export const CAMERA_FPS = 30;

/** The file's path. It is encoded again only if `inputs` or one of `sourceFiles` changes. */
export function cameraFile(
  inputs: unknown,
  sourceFiles: readonly string[],
  encode: () => Buffer,
): string {
  const hash = createHash("sha256").update(JSON.stringify(inputs));
  for (const source of sourceFiles) hash.update(fs.readFileSync(source));
  const file = path.join(
    tmpdir(),
    `camera-${hash.digest("hex").slice(0, 16)}.mjpeg`,
  );
  if (!fs.existsSync(file)) {
    // Renamed when whole, so that a parallel run never plays half a file.
    const partial = `${file}.${randomUUID()}`;
    fs.writeFileSync(partial, encode());
    fs.renameSync(partial, file);
  }
  return file;
}
