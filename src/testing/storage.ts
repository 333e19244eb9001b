import Toast from "react-native-toast-message";
import type { Notice } from "@/core/notices/notify";
import { takes } from "@/core/records/takes";
import { kindName } from "@/core/takes/kind-name";
import { sessionsOfAll } from "@/core/takes/sessions";
import { disk } from "./phone/fake-disk";

/** Puts a value on the fake phone as the first release stored it. */
export function storeVersion1(key: string, data: unknown): void {
  disk.values.set(key, JSON.stringify({ version: 1, data }));
}

export function storeTakes(...stored: { readonly id: string }[]): void {
  for (const data of stored) {
    disk.values.set(`take.${data.id}`, JSON.stringify({ version: 2, data }));
  }
}

export const allSessions = () => sessionsOfAll(takes.all());

/** History's rows, oldest take first, such as `Back 109 with video`. */
export const historyRows = () =>
  allSessions().map(
    (session) =>
      `${kindName(session)} ${session.bestAngleDeg}${session.videoPath ? " with video" : ""}`,
  );

/** Call outside a test. Gives the text of each toast that the running test has shown. */
export function watchToasts(): () => string[] {
  const show = jest.spyOn(Toast, "show");
  beforeEach(() => void show.mockClear());
  return () => show.mock.calls.map(([{ props }]) => (props as Notice).text);
}
