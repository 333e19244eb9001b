// Deleting sessions and videos: tombstone first, then records, then files. Nothing
// changes on screen until the tombstone has committed, and from then on the next
// launch finishes whatever a kill cuts short.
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
  return list.commit({ put, remove });
}

/** Idempotent. Drafts go first: one left alone would be added to History again. */
async function changeRecords(wanted: readonly Deletion[]): Promise<void> {
  await applyTo(drafts, wanted);
  await applyTo(sessions, wanted);
}

/** Call at launch, before anything is recovered. The sweeps then take the files. */
export const finishDeletions = () => changeRecords(deletions.all());

async function storeDeletions(targets: readonly Target[]): Promise<void> {
  await deletions.commit({
    put: targets.map(({ id, scope }) => ({ id, scope })),
  });
  await changeRecords(targets);
}

async function removeVideoFiles(targets: readonly Target[]): Promise<void> {
  for (const { id, videoPath } of targets) {
    await removeFilesOf(id, [videoPath, trackPathOf(id), exportFolderOf(id)]);
  }
}

/** Withdraws the tombstones, so that what is still listed stays, and says what is gone. */
async function abandonDeletion(targets: readonly Target[], error: unknown) {
  await deletions
    .commit({ remove: targets.map(({ id }) => id) })
    .catch((cause: unknown) => logError("sessions.withdrawDeletion", cause));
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

/** True once the records have committed. Otherwise the user is told what happened. */
async function runDeletion(targets: readonly Target[]): Promise<boolean> {
  try {
    await storeDeletions(targets).catch(async (error: unknown) => {
      // A full disk refuses even these writes until the videos have made room.
      logError("sessions.delete", error);
      await removeVideoFiles(targets);
      await storeDeletions(targets);
    });
  } catch (error) {
    await abandonDeletion(targets, error);
    return false;
  }
  await removeVideoFiles(targets);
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
