// Reads and edits a session wherever it is stored: in History, as a draft, or
// as both while its Summary is open.
import type { Mode } from "@/core/pose/live-sample";
import { drafts } from "@/core/records/drafts";
import { sessions, type Session } from "@/core/records/sessions";
import { filedUnder } from "./draft-rules";

export const findSession = (id: string): Session | undefined =>
  sessions.find(id) ?? drafts.find(id);

/** A session in History, or a take that held no angle while its Summary is open. */
export function useSession(id: string): Session | undefined {
  const saved = sessions.useAll(() => sessions.find(id));
  const draft = drafts.useAll(() => drafts.find(id));
  return saved ?? draft;
}

/** The change shows at once. True when it has been stored. */
export async function changeSession(
  id: string,
  change: Partial<Session>,
): Promise<boolean> {
  const saved = sessions.find(id);
  const draft = drafts.find(id);
  const writes = [
    ...(saved ? [sessions.put({ ...saved, ...change })] : []),
    ...(draft ? [drafts.put({ ...draft, ...change })] : []),
  ];
  return (await Promise.all(writes)).every(Boolean);
}

/** Corrects a session's mode, which also answers its offer. */
export const changeMode = (id: string, mode: Mode) =>
  changeSession(id, filedUnder(mode));
