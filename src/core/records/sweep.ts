// Removes files that no record owns, and exports that have expired. Videos are
// not swept: see `core/sessions/orphan-videos.ts`. A failure rejects, and the
// next sweep takes what this one left.
import { files } from "@/core/device/files";
import { drafts } from "./drafts";
import { measurements } from "./measurements";
import { ownerOf, removeFiles, removeFilesOf } from "./record-files";
import type { RecordList } from "./record-list";
import type { Identified } from "./record-pages";
import { sessions } from "./sessions";
import { mayBeUnread } from "./unread";

/** An export can be made again, so it is kept only for sending it on. */
const EXPORT_LIFE_MS = 24 * 3600_000;

type Owners = readonly Pick<RecordList<Identified>, "find" | "unread">[];

async function sweep(
  folder: string,
  lists: Owners,
  spared: ReadonlySet<string> = new Set(),
): Promise<void> {
  const isOwned = (id: string) =>
    lists.some((list) => list.find(id)) ||
    spared.has(id) ||
    mayBeUnread(lists, id);
  const names = await files.list(folder);
  const strays = names.filter((name) => !isOwned(ownerOf(name)));
  await removeFiles(strays.map((name) => `${folder}/${name}`));
}

/** These files are written before their records, so no screen may be open yet. */
export async function sweepUnsavedWork(): Promise<void> {
  await removeFiles(["scratch"]);
  await sweep("photos", [measurements]);
  await sweep("renders", [measurements]);
}

/** Safe while the app is in use, as a draft's record comes before its files. */
export async function sweepSessionFiles(): Promise<void> {
  // A video that could not be recovered this time keeps its pictures for the next.
  const withVideo = new Set((await files.list("videos")).map(ownerOf));
  for (const folder of ["thumbs", "frames", "exports"]) {
    await sweep(folder, [sessions, drafts], withVideo);
  }
}

export async function expireExports(): Promise<void> {
  for (const { path, modifiedMs } of await files.listFiles("exports")) {
    // A clock that was set back must not keep an export for ever.
    if (Math.abs(Date.now() - modifiedMs) < EXPORT_LIFE_MS) continue;
    await removeFilesOf(path.split("/")[1], [path]);
  }
}
