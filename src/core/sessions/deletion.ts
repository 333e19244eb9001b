// Deleting sessions and videos: tombstone first, then records, then files. Nothing
// changes on screen until the tombstone has committed. From then on the deletion
// stands, and each launch repeats it until the records and files are gone.
import { files } from "@/core/device/files";
import { logError } from "@/core/log/error-log";
import { notify } from "@/core/notices/notify";
import { deletions, type Deletion } from "@/core/records/deletions";
import { reportWriteFailure } from "@/core/records/disk-space";
import { drafts } from "@/core/records/drafts";
import {
  bestFramePathOf,
  exportFolderOf,
  ownerOf,
  removeFiles,
  removeFilesOf,
  shareFolderOf,
  trackPathOf,
} from "@/core/records/record-files";
import type { RecordList } from "@/core/records/record-list";
import { sessions, type Session } from "@/core/records/sessions";
import { mayBeUnread } from "@/core/records/unread";
import { i18n } from "@/i18n/i18n";

interface DeletionOptions {
  /** Leaves the copies that were shared, which another app may still be reading. */
  readonly keepSharedCopies?: boolean;
}

interface Target extends Deletion {
  readonly videoPath: string | null;
}

function targetOf(id: string, scope: Deletion["scope"]): Target {
  const videoPath = sessions.find(id)?.videoPath ?? drafts.find(id)?.videoPath;
  return { id, scope, videoPath: videoPath ?? null };
}

function applyTo<T extends Session>(
  list: RecordList<T>,
  wanted: readonly Deletion[],
): Promise<void> {
  const put: T[] = [];
  const remove: string[] = [];
  for (const { id, scope } of wanted) {
    const record = list.find(id);
    if (record && scope === "session") remove.push(id);
    else if (record?.videoPath) put.push({ ...record, videoPath: null });
  }
  return list.apply({ put, remove });
}

/** Idempotent. The records change in memory even when storage refuses the write. */
async function changeRecords(wanted: readonly Deletion[]): Promise<void> {
  await Promise.all([applyTo(drafts, wanted), applyTo(sessions, wanted)]);
}

/** Call at launch, before anything is recovered. The sweeps then take the files. */
export const finishDeletions = () => changeRecords(deletions.all());

/** Call at launch, after the videos with a tombstone have been removed. */
export async function dropTombstones(): Promise<void> {
  // Rejects while storage still holds a deleted record.
  await finishDeletions();
  const withVideo = new Set((await files.list("videos")).map(ownerOf));
  const finished = deletions
    .all()
    .map(({ id }) => id)
    .filter((id) => !withVideo.has(id) && !mayBeUnread([sessions, drafts], id));
  await deletions.commit({ remove: finished });
}

const storeTombstones = (targets: readonly Target[]) =>
  deletions.commit({
    put: targets
      // A session's tombstone covers its video, and must not be narrowed to it.
      .filter(({ id }) => deletions.find(id)?.scope !== "session")
      .map(({ id, scope }) => ({ id, scope })),
  });

async function removeVideoFiles(targets: readonly Target[]): Promise<void> {
  for (const { id, videoPath } of targets) {
    await removeFilesOf(id, [videoPath, trackPathOf(id), exportFolderOf(id)]);
  }
}

async function reportFailure(targets: readonly Target[], error: unknown) {
  const sizes = await Promise.allSettled(
    targets.flatMap(({ videoPath }) =>
      videoPath ? files.size(videoPath) : [],
    ),
  );
  if (sizes.some((size) => "value" in size && size.value === null)) {
    logError("sessions.delete", error);
    notify({ tone: "problem", text: i18n.t("storage:delete.onlyVideo") });
  } else await reportWriteFailure("sessions.delete", error, "delete");
}

/** True once the tombstones have committed. Otherwise the user is told what is gone. */
async function runDeletion(targets: readonly Target[]): Promise<boolean> {
  try {
    await storeTombstones(targets).catch(async (error: unknown) => {
      // A full disk refuses even this write until the videos have made room.
      logError("sessions.delete", error);
      await removeVideoFiles(targets);
      await storeTombstones(targets);
    });
  } catch (error) {
    await reportFailure(targets, error);
    return false;
  }
  const writeRecords = () =>
    changeRecords(targets).then(
      () => true,
      (error: unknown) => logError("sessions.deleteRecords", error),
    );
  const written = await writeRecords();
  await removeVideoFiles(targets);
  // With room made, this stores whatever a full disk has refused so far.
  if (!written) await writeRecords();
  return true;
}

/** Deletes a session, or the draft of one, with all its files. */
export async function deleteSession(
  { id, thumbnailPath }: Session,
  { keepSharedCopies }: DeletionOptions = {},
): Promise<boolean> {
  if (!(await runDeletion([targetOf(id, "session")]))) return false;
  await removeFilesOf(id, [
    thumbnailPath,
    bestFramePathOf(id),
    keepSharedCopies ? null : shareFolderOf(id),
  ]);
  return true;
}

/** Deletes the video of a session or a draft. Its result and pictures stay. */
export async function deleteVideo(
  { id }: Session,
  { keepSharedCopies }: DeletionOptions = {},
): Promise<boolean> {
  if (!(await runDeletion([targetOf(id, "video")]))) return false;
  if (!keepSharedCopies) await removeFilesOf(id, [shareFolderOf(id)]);
  return true;
}

/**
 * Deletes every video, those of unreadable records too, and keeps every result.
 * A take that has not reached History yet is left alone. Rejects when the
 * videos cannot be listed.
 */
export async function deleteAllVideos(): Promise<boolean> {
  const paths = new Map<string, string | null>();
  for (const name of await files.list("videos")) {
    const [id, path] = [ownerOf(name), `videos/${name}`];
    if (drafts.find(id) && !sessions.find(id)) continue;
    paths.set(id, path === trackPathOf(id) ? (paths.get(id) ?? null) : path);
  }
  for (const { id, videoPath } of sessions.all()) {
    if (videoPath) paths.set(id, videoPath);
  }
  const targets = [...paths].map(([id, videoPath]): Target => ({
    id,
    scope: "video",
    videoPath,
  }));
  if (!(await runDeletion(targets))) return false;
  await removeFiles(["exports", "share"]);
  return true;
}
