import Toast from "react-native-toast-message";
import type { Notice } from "@/core/notices/notify";
import { disk } from "./phone/fake-disk";

/** Puts a value on the fake phone as the first release stored it. */
export function storeVersion1(key: string, data: unknown): void {
  disk.values.set(key, JSON.stringify({ version: 1, data }));
}

/** Call outside a test. Gives the text of each toast that the running test has shown. */
export function watchToasts(): () => string[] {
  const show = jest.spyOn(Toast, "show");
  beforeEach(() => void show.mockClear());
  return () => show.mock.calls.map(([{ props }]) => (props as Notice).text);
}
