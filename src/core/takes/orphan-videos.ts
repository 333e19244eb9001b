// Accounts for every file in `videos/` at launch. A video with no readable record
// may be the user's only copy, so it is recovered, not deleted.
import * as v from "valibot";
import { files, type FileInfo } from "@/core/device/files";
import { logError } from "@/core/log/error-log";
import { notify } from "@/core/notices/notify";
import { parseTrack } from "@/core/overlay/track";
import { localTimestamp, newId } from "@/core/records/fields";
import { probeVideo } from "@/core/records/probe-video";
import {
  exportFolderOf,
  ownerOf,
  picturePathOf,
  removeFiles,
  trackPathOf,
} from "@/core/records/record-files";
import { settings } from "@/core/records/settings";
import { isOfLaterVersion, unreadStorage } from "@/core/records/storage";
import { newTake, takes, takeSchema, type Take } from "@/core/records/takes";
import { formatDate } from "@/i18n/format";
import { i18n } from "@/i18n/i18n";
import { kindOf } from "./filing";
import { hasSessions } from "./sessions";

const ifStored = async (path: string) =>
  (await files.size(path)) ? path : null;

/** Rebuilt from the video's length and time, and the holds in its track. */
async function rebuildTake(
  id: string,
  video: FileInfo,
  probedSec: number | null,
): Promise<Take> {
  // A track that fails to be read rejects, so that the next launch tries again.
  const track = await ifStored(trackPathOf(id));
  const tracked = (track && parseTrack(await files.read(track))?.holds) || [];
  const [best] = [...tracked].sort((a, b) => b.angleDeg - a.angleDeg);
  const seconds = probedSec ?? Math.max(0, tracked.at(-1)?.atSec ?? 0);
  const holds = await Promise.all(
    tracked.map(async (hold) => ({
      id: newId(),
      atSec: Math.max(0, hold.atSec),
      angleDeg: hold.angleDeg,
      confidence: hold.confidence ?? 0,
      ...kindOf(hold, settings.current().defaultMode),
      struck: false,
      thumbnailPath:
        (await ifStored(picturePathOf("thumbs", id, hold.atSec))) ??
        // Format version 1 kept one picture, under the take's id alone.
        (hold === best ? await ifStored(`thumbs/${id}.jpg`) : null),
      framePath: await ifStored(picturePathOf("frames", id, hold.atSec)),
    })),
  );
  return v.parse(takeSchema, {
    ...newTake(id, localTimestamp(new Date(video.modifiedMs - seconds * 1000))),
    durationSec: Math.round(seconds),
    // One without a hold cannot enter History, so its Summary opens instead.
    stage: holds.length > 0 ? "closed" : "review",
    videoPath: video.path,
    holds,
  });
}

/** Deals with all the files of one id. Gives the take, if it recovered one. */
async function keepRemoveOrRecover(
  id: string,
  stored: FileInfo[],
): Promise<Take | null> {
  // A record without a `videoPath` says that its video was deleted.
  const record = takes.find(id);
  if (record?.videoPath || isOfLaterVersion(`take.${id}`)) return null;

  const video = stored.find(({ path }) => path !== trackPathOf(id));
  const probe = video && !record ? await probeVideo(video.path) : null;
  if (!video || !probe || probe.kind === "broken") {
    await removeFiles([exportFolderOf(id), ...stored.map(({ path }) => path)]);
    return null;
  }
  if (probe.kind === "unknown") return null;

  const probedSec = probe.kind === "playable" ? probe.durationSec : null;
  const take = await rebuildTake(id, video, probedSec);
  return (await takes.put(take)) ? take : null;
}

function announce(recovered: readonly Take[]): void {
  if (recovered.length === 0) return;
  const listed = recovered.filter(hasSessions);
  const date = formatDate((listed[0] ?? recovered[0]).startedAt);
  const text =
    listed.length > 1
      ? i18n.t("storage:recovered.sessions", { total: listed.length })
      : i18n.t(`storage:recovered.${listed[0] ? "session" : "unlisted"}`, {
          date,
        });
  notify({ tone: "info", text });
}

/** Call at launch, before any screen opens. */
export async function recoverOrphanVideos(): Promise<void> {
  // A read that failed may work next time; a damaged record will not.
  if (unreadStorage().readFailed) return;

  const filesById = new Map<string, FileInfo[]>();
  for (const file of await files.listFiles("videos")) {
    const id = ownerOf(file.path.slice("videos/".length));
    filesById.set(id, [...(filesById.get(id) ?? []), file]);
  }

  const recovered: Take[] = [];
  for (const [id, stored] of filesById) {
    try {
      const take = await keepRemoveOrRecover(id, stored);
      if (take) recovered.push(take);
    } catch (error) {
      logError("takes.recoverVideo", error);
    }
  }
  announce(recovered);
}
