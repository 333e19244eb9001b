// Removes files that no record owns, and exports that have expired. Videos are
// not swept: see `core/takes/orphan-videos.ts`. A failure rejects, and the next
// sweep takes what this one left.
import { files } from "@/core/device/files";
import { measurements } from "./measurements";
import { ownerOf, removeFiles, removeFilesOf } from "./record-files";
import { mayBeUnread } from "./storage";
import { picturesOf, takes } from "./takes";

/** An export can be made again, so it is kept only for sending it on. */
const EXPORT_LIFE_MS = 24 * 3600_000;

async function sweep(
  folder: string,
  isOwned: (id: string, path: string) => unknown,
): Promise<void> {
  const strays = (await files.list(folder)).flatMap((name) => {
    const [id, path] = [ownerOf(name), `${folder}/${name}`];
    return isOwned(id, path) || mayBeUnread(id) ? [] : path;
  });
  await removeFiles(strays);
}

/** These files are written before their records, so no screen may be open yet. */
export async function sweepUnsavedWork(): Promise<void> {
  await removeFiles(["scratch"]);
  await sweep("photos", measurements.find);
  await sweep("renders", measurements.find);
}

/** Safe while the app is in use, as a take's record comes before its files. */
export async function sweepTakeFiles(): Promise<void> {
  // A video that could not be recovered this time keeps its pictures for the next.
  const withVideo = new Set((await files.list("videos")).map(ownerOf));
  function isPictureOwned(id: string, path: string) {
    const take = takes.find(id);
    if (!take) return withVideo.has(id);
    return take.stage !== "closed" || picturesOf(take.holds).includes(path);
  }
  await sweep("thumbs", isPictureOwned);
  await sweep("frames", isPictureOwned);
  await sweep("exports", takes.find);
}

export async function expireExports(): Promise<void> {
  for (const { path, modifiedMs } of await files.listFiles("exports")) {
    // A clock that was set back must not keep an export for ever.
    if (Math.abs(Date.now() - modifiedMs) < EXPORT_LIFE_MS) continue;
    await removeFilesOf(path.split("/")[1], [path]);
  }
}
