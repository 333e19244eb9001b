import { files } from "@/core/device/files";
import { logError } from "@/core/log/error-log";
import { notify } from "@/core/notices/notify";
import { reportWriteFailure } from "@/core/records/disk-space";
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
import { drafts } from "@/core/records/drafts";
import { videoDeletions } from "@/core/records/video-deletions";
import { i18n } from "@/i18n/i18n";

// Every deletion goes tombstone, records, files. After a kill at any step the
// session is either whole or gone, and the next launch removes what is left.

interface DeletionOptions {
  /** Leaves the copies that were shared, which another app may still be reading. */
  readonly keepSharedCopies?: boolean;
}

interface Deletion {
  /** Each video that goes, with its track and exports. */
  readonly videos: readonly { readonly id: string; readonly path: string }[];
  /** Rejects on failure, and can be repeated. */
  readonly changeRecords: () => Promise<void>;
}

/** True once the records have committed. Otherwise the user is told what happened. */
async function carryOut({ videos, changeRecords }: Deletion): Promise<boolean> {
  async function removeVideos(): Promise<void> {
    for (const { id, path } of videos) {
      await removeFilesOf(id, [path, trackPathOf(id), exportFolderOf(id)]);
    }
  }
  async function record(): Promise<void> {
    await videoDeletions.commit({ put: videos.map(({ id }) => ({ id })) });
    await changeRecords();
  }

  try {
    await record().catch(async (error: unknown) => {
      // A full disk refuses even these writes until the videos have made room.
      logError("sessions.delete", error);
      await removeVideos();
      await record();
    });
  } catch (error) {
    await reportFailure(videos, error);
    return false;
  }
  await removeVideos();
  return true;
}

async function reportFailure(videos: Deletion["videos"], error: unknown) {
  const sizes = await Promise.allSettled(
    videos.map(({ path }) => files.size(path)),
  );
  const gone = sizes.some((size) => "value" in size && size.value === null);
  if (!gone) return reportWriteFailure("sessions.delete", error, "delete");
  logError("sessions.delete", error);
  notify({ tone: "problem", text: i18n.t("storage:delete.onlyVideo") });
}

function videosOf(id: string): Deletion["videos"] {
  const path = sessions.find(id)?.videoPath ?? drafts.find(id)?.videoPath;
  return path ? [{ id, path }] : [];
}

function clearVideoPaths<T extends Session>(
  list: RecordList<T>,
  ids: readonly string[],
): Promise<void> {
  const filmed = ids.flatMap((id) => {
    const record = list.find(id);
    return record?.videoPath ? [{ ...record, videoPath: null }] : [];
  });
  return list.commit({ put: filmed });
}

function deleteVideos(videos: Deletion["videos"]): Promise<boolean> {
  const ids = videos.map(({ id }) => id);
  return carryOut({
    videos,
    async changeRecords() {
      await clearVideoPaths(drafts, ids);
      await clearVideoPaths(sessions, ids);
    },
  });
}

/** Deletes a session, or the draft of one, with all its files. */
export async function deleteSession(
  { id, thumbnailPath }: Session,
  { keepSharedCopies }: DeletionOptions = {},
): Promise<boolean> {
  const deleted = await carryOut({
    videos: videosOf(id),
    async changeRecords() {
      // The draft first: left alone, it would be added to History again.
      await drafts.commit({ remove: [id] });
      await sessions.commit({ remove: [id] });
    },
  });
  if (!deleted) return false;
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
  if (!(await deleteVideos(videosOf(id)))) return false;
  if (!keepSharedCopies) await removeFilesOf(id, [shareFolderOf(id)]);
  return true;
}

/**
 * Deletes every video, those of unreadable records too, and keeps every result.
 * A take that has not reached History yet is left alone. Rejects when the
 * videos cannot be listed.
 */
export async function deleteAllVideos(): Promise<boolean> {
  const stored = (await files.list("videos")).map((name) => ({
    id: ownerOf(name),
    path: `videos/${name}`,
  }));
  const videos = [
    ...sessions.all().flatMap(({ id }) => videosOf(id)),
    ...stored,
  ]
    .filter(({ id, path }) => path !== trackPathOf(id))
    .filter(({ id }) => sessions.find(id) ?? !drafts.find(id));
  const distinct = new Map(videos.map((video) => [video.path, video]));
  if (!(await deleteVideos([...distinct.values()]))) return false;
  await removeFiles(["exports", "share"]);
  return true;
}
