import { files } from "@/core/device/files";
import { CACHE_FOLDERS, LASTING_FOLDERS } from "@/core/device/files/folders";
import { measurements } from "./measurements";
import { ownerOf } from "./record-files";
import { sessions } from "./sessions";
import { settings } from "./settings";
import { takes } from "./takes";

const LISTS = [sessions, takes, measurements];

export async function openRecords(): Promise<void> {
  await files.prepare();
  for (const store of [settings, ...LISTS]) store.load();
}

/**
 * Removes files that no record owns. Call at launch, before anything new is
 * written. After a failed read it removes none, as their owners may be unread.
 */
export async function sweepStrayFiles(): Promise<void> {
  await files.remove("scratch");
  const folders = [...LASTING_FOLDERS, "exports"];
  const listings = await Promise.all(folders.map((name) => files.list(name)));
  if (!LISTS.every((list) => list.isWhole())) return;

  const filmed = [...sessions.all(), ...takes.all()];
  const idsOf = (records: readonly { id: string }[]) =>
    new Set(records.map(({ id }) => id));
  const owners = idsOf([...filmed, ...measurements.all()]);
  const videoOwners = idsOf(filmed.filter(({ videoPath }) => videoPath));

  const strays = folders.flatMap((folder, index) => {
    const known = ["videos", "exports"].includes(folder) ? videoOwners : owners;
    return listings[index]
      .filter((name) => !known.has(ownerOf(name)))
      .map((name) => `${folder}/${name}`);
  });
  await Promise.allSettled(strays.map((path) => files.remove(path)));
}

/** Every record, setting and file, exports and share copies too. Rejects on failure. */
export async function eraseEverything(): Promise<void> {
  for (const store of [...LISTS, settings]) store.erase();
  await Promise.all(
    [...LASTING_FOLDERS, ...CACHE_FOLDERS].map((name) => files.remove(name)),
  );
}
