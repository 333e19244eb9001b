import {
  exportFolderOf,
  removeFilesOf,
  shareFolderOf,
  trackPathOf,
} from "./record-files";
import { holdsAngle, sessions, type Session } from "./sessions";
import { settings } from "./settings";
import { takes, type Take } from "./takes";

/** A session in History, or a take that held no angle while its Summary is open. */
export function useSession(id: string): Session | undefined {
  const saved = sessions.useAll(() => sessions.find(id));
  const take = takes.useAll(() => takes.find(id));
  return saved ?? take;
}

export function changeSession(id: string, change: Partial<Session>): void {
  const saved = sessions.find(id);
  const take = takes.find(id);
  if (saved) sessions.put({ ...saved, ...change });
  if (take) takes.put({ ...take, ...change });
}

/** The video with its overlay track and exports. Share copies outlive it. */
export const videoFilesOf = ({ id, videoPath }: Session) => [
  videoPath,
  trackPathOf(id),
  exportFolderOf(id),
];

/** True once the session is safely stored. Doing it twice adds it once. */
export function addToHistory(take: Take): boolean {
  const { stage, earlierId, ...session } = take;
  return sessions.put(sessions.find(take.id) ?? session);
}

/**
 * Moves a take to History, or drops it with its files if it held no angle. If
 * History cannot be written, the take stays for the next launch to try again.
 * True once it is safe in History.
 */
export async function settleTake(take: Take): Promise<boolean> {
  if (!holdsAngle(take)) {
    await discardTake(take);
    return false;
  }
  const saved = addToHistory(take);
  if (saved) takes.remove(take.id);
  return saved;
}

export async function discardTake(take: Take): Promise<void> {
  if (!takes.remove(take.id)) return;
  await removeFilesOf(take.id, [take.thumbnailPath, ...videoFilesOf(take)]);
}

/** Whether closing this take's Summary keeps its video in the app. */
export const keepsVideo = (session: Session, keepVideos: boolean): boolean =>
  keepVideos && holdsAngle(session);

/** Call when a take's Summary closes, by any route. */
export async function closeTake(id: string): Promise<void> {
  const take = takes.find(id);
  if (take?.stage !== "review") return;
  const kept = keepsVideo(take, settings.current().keepVideos);
  const videoPath = kept ? take.videoPath : null;
  if (!kept) changeSession(id, { videoPath });
  const closed: Take = { ...take, stage: "pending", videoPath };
  const stored = takes.put(closed);
  await settleTake(closed);
  if (!kept && stored) await removeFilesOf(id, videoFilesOf(take));
}

/** The record goes first, so History never lists a session without its files. */
export async function deleteSession(session: Session): Promise<void> {
  const { id, thumbnailPath } = session;
  const takeGone = !takes.find(id) || takes.remove(id);
  if (!sessions.remove(id) || !takeGone) return;
  await removeFilesOf(id, [
    thumbnailPath,
    ...videoFilesOf(session),
    shareFolderOf(id),
  ]);
}
