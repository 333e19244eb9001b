// Deleting takes, sessions and videos: first the record of what is left, then the
// files. Once that record has committed the deletion stands, and a launch removes
// any file that a kill left behind.
import { files } from "@/core/device/files";
import { logError } from "@/core/log/error-log";
import { notify } from "@/core/notices/notify";
import { reportWriteFailure } from "@/core/records/disk-space";
import {
  exportFolderOf,
  idsWithVideo,
  ownerOf,
  removeFiles,
  removeFilesOf,
  shareFolderOf,
  trackPathOf,
} from "@/core/records/record-files";
import {
  picturesOf,
  takes,
  tombstoneOf,
  type Take,
} from "@/core/records/takes";
import { i18n } from "@/i18n/i18n";
import { withoutSessions, withoutVideo } from "./pruning";
import type { HoldKind } from "./sessions";

const removeVideo = ({ id, videoPath }: Take) =>
  removeFilesOf(id, [exportFolderOf(id), videoPath, trackPathOf(id)]);

const losesVideo = (take: Take, rest: Take) =>
  take.videoPath !== rest.videoPath;

async function removePrunedFiles(take: Take, rest: Take): Promise<void> {
  if (losesVideo(take, rest)) await removeVideo(take);
  const kept = new Set(picturesOf(rest.holds));
  await removeFilesOf(
    take.id,
    picturesOf(take.holds).filter((path) => !kept.has(path)),
  );
}

/** Without its tombstone, a video that is still there would be recovered. */
async function dropTombstones(ids: readonly string[]): Promise<void> {
  const isTombstone = (id: string) => takes.find(id)?.holds.length === 0;
  if (!ids.some(isTombstone)) return;
  const withVideo = await idsWithVideo();
  const remove = ids.filter((id) => isTombstone(id) && !withVideo.has(id));
  await takes.apply({ remove });
}

/**
 * Replaces takes with what `prune` leaves of them, and removes the files of the
 * rest. If that cannot be stored, they are put back and the user is told.
 */
export async function pruneTakes(
  whole: readonly Take[],
  prune: (take: Take) => Take,
  action: "save" | "delete" = "delete",
): Promise<boolean> {
  const rests = whole.map(prune);
  const restorable = [...whole];
  try {
    await takes.apply({ put: rests }).catch(async (error: unknown) => {
      // A full disk refuses even this write until the videos have made room.
      logError("takes.prune", error);
      for (const [index, take] of whole.entries()) {
        if (!losesVideo(take, rests[index])) continue;
        await removeVideo(take);
        restorable[index] = { ...take, videoPath: null };
      }
      await takes.apply({});
    });
  } catch (error) {
    // One that has been edited or deleted meanwhile stays as it now is.
    const put = restorable.filter(({ id }, at) => takes.find(id) === rests[at]);
    await takes
      .apply({ put })
      .catch((again: unknown) => logError("takes.restore", again));
    if (restorable.some((take, index) => take !== whole[index])) {
      logError("takes.prune", error);
      notify({ tone: "problem", text: i18n.t("storage:delete.onlyVideo") });
    } else await reportWriteFailure("takes.prune", error, action);
    return false;
  }
  for (const [index, take] of whole.entries()) {
    await removePrunedFiles(take, rests[index]);
  }
  await dropTombstones(whole.map(({ id }) => id)).catch((error: unknown) =>
    logError("takes.dropTombstones", error),
  );
  return true;
}

async function deleteFrom(id: string, prune: (take: Take) => Take) {
  // No record lists these copies, so they go first and no kill can leave them.
  if (!(await removeFilesOf(id, [shareFolderOf(id), exportFolderOf(id)]))) {
    notify({ tone: "problem", text: i18n.t("storage:delete.failed") });
    return false;
  }
  const take = takes.find(id);
  return !take || pruneTakes([take], prune);
}

/** Deletes a take with all its sessions and files. False when it failed. */
export const deleteTake = (id: string) => deleteFrom(id, tombstoneOf);

/** Deletes a take's video, and keeps its sessions. False when it failed. */
export const deleteVideo = (id: string) => deleteFrom(id, withoutVideo);

/** Deletes a take's holds of one kind. False when it failed. */
export const deleteSession = (takeId: string, kind: HoldKind) =>
  deleteFrom(takeId, (take) => withoutSessions(take, [kind]));

/**
 * Deletes every video, those of unreadable records too, and keeps every session.
 * A take that has not been closed is left alone. Rejects when the videos cannot
 * be listed.
 */
export async function deleteAllVideos(): Promise<boolean> {
  const strays = (await files.list("videos"))
    .filter((name) => !takes.find(ownerOf(name))?.videoPath)
    .map((name) => `videos/${name}`);
  await removeFiles(["share", "exports", ...strays]);
  return pruneTakes(
    takes.all().filter((take) => take.stage === "closed" && take.videoPath),
    withoutVideo,
  );
}
