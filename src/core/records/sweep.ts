// Removes files that no record owns, and exports that have expired. Videos are
// not swept: see `core/takes/orphan-videos.ts`. A failure rejects, and the next
// sweep takes what this one left.
import { files } from "@/core/device/files";
import { measurements } from "./measurements";
import {
  idsWithVideo,
  ownerOf,
  removeFiles,
  removeFilesOf,
} from "./record-files";
import { unreadIds } from "./storage";
import { picturesOf, takes } from "./takes";

/** An export can be made again, so it is kept only for sending it on. */
const EXPORT_LIFE_MS = 24 * 3600_000;

async function entriesIn(...folders: string[]) {
  const entries = [];
  for (const folder of folders) {
    for (const name of await files.list(folder)) {
      entries.push({ id: ownerOf(name), path: `${folder}/${name}` });
    }
  }
  return entries;
}

function removeStrays(strays: readonly { id: string; path: string }[]) {
  const mayBeUnread = unreadIds();
  return removeFiles(
    strays.flatMap(({ id, path }) => (mayBeUnread(id) ? [] : path)),
  );
}

/** These files are written before their records, so no screen may be open yet. */
export async function sweepUnsavedWork(): Promise<void> {
  await removeFiles(["scratch"]);
  const images = await entriesIn("photos", "renders");
  await removeStrays(images.filter(({ id }) => !measurements.find(id)));
}

/** Safe while the app is in use, as a take's record comes before its files. */
export async function sweepTakeFiles(): Promise<void> {
  const exported = await entriesIn("exports");
  await removeStrays(exported.filter(({ id }) => !takes.find(id)));

  const withVideo = await idsWithVideo();
  /** A take still getting its pictures, or a video that is yet to be recovered. */
  function isUnsettled(id: string) {
    const take = takes.find(id);
    return take ? take.stage !== "closed" : withVideo.has(id);
  }
  const pictures = await entriesIn("thumbs", "frames");
  const inUse = new Set(takes.all().flatMap(({ holds }) => picturesOf(holds)));
  await removeStrays(
    pictures.filter(({ id, path }) => !inUse.has(path) && !isUnsettled(id)),
  );
}

export async function expireExports(): Promise<void> {
  for (const { path, modifiedMs } of await files.listFiles("exports")) {
    // A clock that was set back must not keep an export for ever.
    if (Math.abs(Date.now() - modifiedMs) < EXPORT_LIFE_MS) continue;
    await removeFilesOf(path.split("/")[1], [path]);
  }
}
