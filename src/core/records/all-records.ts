import { files } from "@/core/device/files";
import { CACHE_FOLDERS, LASTING_FOLDERS } from "@/core/device/files/folders";
import { measurements } from "./measurements";
import { clearProbeCache } from "./probe-video";
import { ownerOf } from "./record-files";
import { sessions } from "./sessions";
import { settings } from "./settings";
import { drafts } from "./drafts";
import { videoDeletions } from "./video-deletions";

const LISTS = [sessions, drafts, measurements, videoDeletions];

export async function openRecords(): Promise<void> {
  await files.prepare();
  clearProbeCache();
  await Promise.all([settings, ...LISTS].map((store) => store.load()));
}

/** After a failed read nothing is removed, as a file's owner may be unread. */
async function sweep(
  folder: string,
  owners: () => readonly { readonly id: string }[],
): Promise<void> {
  const names = await files.list(folder);
  if (
    !LISTS.every(
      (list) =>
        list.isSaved() &&
        !list.unread().failed &&
        list.unread().texts.length === 0,
    )
  )
    return;
  const known = new Set(owners().map(({ id }) => id));
  const strays = names.filter((name) => !known.has(ownerOf(name)));
  await Promise.allSettled(
    strays.map((name) => files.remove(`${folder}/${name}`)),
  );
}

/** These files are written before their records, so no screen may be open yet. */
export async function sweepUnsavedWork(): Promise<void> {
  await Promise.allSettled([
    files.remove("scratch"),
    sweep("photos", measurements.all),
    sweep("renders", measurements.all),
  ]);
}

/** Safe while the app is in use, as a take's record comes before its files. */
export async function sweepSessionFiles(): Promise<void> {
  const all = () => [...sessions.all(), ...drafts.all()];
  const filmed = () => all().filter(({ videoPath }) => videoPath);
  await Promise.allSettled([
    sweep("thumbs", all),
    sweep("frames", all),
    sweep("videos", filmed),
    sweep("exports", filmed),
  ]);
}

/** Every record, setting and file, exports and share copies too. Rejects on failure. */
export async function eraseEverything(): Promise<void> {
  for (const store of [...LISTS, settings]) await store.erase();
  await Promise.all(
    [...LASTING_FOLDERS, ...CACHE_FOLDERS].map((name) => files.remove(name)),
  );
}
