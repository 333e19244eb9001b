// Accounts for every file in `videos/` at launch. A video with no readable record
// and no tombstone may be the user's only copy, so it is recovered, not deleted.
import * as v from "valibot";
import { files, type FileInfo } from "@/core/device/files";
import { logError } from "@/core/log/error-log";
import { notify } from "@/core/notices/notify";
import { parseTrack } from "@/core/overlay/track";
import { deletions } from "@/core/records/deletions";
import { drafts } from "@/core/records/drafts";
import { localTimestamp } from "@/core/records/fields";
import { probeVideo } from "@/core/records/probe-video";
import {
  exportFolderOf,
  ownerOf,
  removeFiles,
  thumbnailPathOf,
  trackPathOf,
} from "@/core/records/record-files";
import {
  holdsAngle,
  sessions,
  sessionSchema,
  type Session,
} from "@/core/records/sessions";
import { settings } from "@/core/records/settings";
import { mayBeUnread } from "@/core/records/unread";
import { formatDate } from "@/i18n/format";
import { i18n } from "@/i18n/i18n";

/** Rebuilt from the video's length and time, and the highest hold in its track. */
async function rebuildSession(
  id: string,
  video: FileInfo,
  probedSec: number | null,
): Promise<Session> {
  // A track that fails to be read rejects, so that the next launch tries again.
  const track = trackPathOf(id);
  const best = (await files.size(track))
    ? parseTrack(await files.read(track))?.best
    : null;
  const seconds = probedSec ?? Math.max(0, best?.atSec ?? 0);
  const thumbnail = (await files.list("thumbs")).find(
    (name) => ownerOf(name) === id,
  );
  return v.parse(sessionSchema, {
    id,
    startedAt: localTimestamp(new Date(video.modifiedMs - seconds * 1000)),
    durationSec: Math.round(seconds),
    mode: best?.direction ?? settings.current().defaultMode,
    bestAngleDeg: best?.angleDeg ?? 0,
    bestAtSec: Math.max(0, Math.min(best?.atSec ?? 0, seconds)),
    thumbnailPath: thumbnail ? `thumbs/${thumbnail}` : thumbnailPathOf(id),
    videoPath: video.path,
    note: "",
    confidence: best?.confidence ?? 0,
  });
}

/** One without a best cannot enter History, so its Summary opens instead. */
const store = (session: Session) =>
  holdsAngle(session)
    ? sessions.put(session)
    : drafts.put({ ...session, stage: "review", earlierId: null });

/** Deals with all the files of one id. Gives the session, if it recovered one. */
async function keepRemoveOrRecover(
  id: string,
  stored: FileInfo[],
): Promise<Session | null> {
  const records = [sessions.find(id), drafts.find(id)];
  if (records.some((record) => record?.videoPath)) return null;
  if (mayBeUnread([deletions], id)) return null;

  // A record that has lost its `videoPath` is a recorded deletion too.
  const deleted = deletions.find(id) ?? records.find(Boolean);
  const video = stored.find(({ path }) => path !== trackPathOf(id));
  const probe = video && !deleted ? await probeVideo(video.path) : null;
  if (!video || !probe || probe.kind === "broken") {
    await removeFiles([...stored.map(({ path }) => path), exportFolderOf(id)]);
    return null;
  }
  if (probe.kind === "unknown") return null;

  const probedSec = probe.kind === "playable" ? probe.durationSec : null;
  const session = await rebuildSession(id, video, probedSec);
  return (await store(session)) ? session : null;
}

function announce(recovered: readonly Session[]): void {
  if (recovered.length === 0) return;
  const listed = recovered.filter(holdsAngle);
  const date = formatDate((listed[0] ?? recovered[0]).startedAt);
  const text =
    listed.length > 1
      ? i18n.t("storage:recovered.sessions", { total: listed.length })
      : i18n.t(`storage:recovered.${listed[0] ? "session" : "draft"}`, {
          date,
        });
  notify({ tone: "info", text });
}

/** Call at launch, after the drafts are recovered and before any screen opens. */
export async function recoverOrphanVideos(): Promise<void> {
  // A read that failed may work next time; a damaged record will not. If one ever
  // becomes readable, it has the recovered session's id and takes its place.
  if ([sessions, drafts].some((list) => list.unread().failed)) return;

  const filesById = new Map<string, FileInfo[]>();
  for (const file of await files.listFiles("videos")) {
    const id = ownerOf(file.path.slice("videos/".length));
    filesById.set(id, [...(filesById.get(id) ?? []), file]);
  }

  const recovered: Session[] = [];
  for (const [id, stored] of filesById) {
    try {
      const session = await keepRemoveOrRecover(id, stored);
      if (session) recovered.push(session);
    } catch (error) {
      logError("sessions.recoverVideo", error);
    }
  }
  announce(recovered);
}
