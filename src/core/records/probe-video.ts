import type { Input } from "mediabunny";
import { files } from "@/core/device/files";
import { openVideo, skipTo } from "@/core/video-file/open-video";

export type VideoProbe =
  | {
      readonly kind: "playable";
      readonly durationSec: number;
      readonly hasSound: boolean;
      readonly bytes: number;
    }
  /** Missing, empty, or cut off before its index was written. */
  | { readonly kind: "broken" }
  /** The disk could not be read, which says nothing about the file. */
  | { readonly kind: "unknown" };

/** Reads only the file's index, so it is quick on a long take. */
export async function probeVideo(path: string): Promise<VideoProbe> {
  let diskFailed = false;
  const fromDisk = <T>(reading: Promise<T>) =>
    reading.catch((error: unknown) => {
      diskFailed = true;
      throw error;
    });

  let input: Input | undefined;
  try {
    const bytes = await fromDisk(files.size(path));
    if (!bytes) return { kind: "broken" };
    const read = (start: number, end: number) =>
      fromDisk(files.read(path, { start, end }));
    input = openVideo(await skipTo(Infinity, { bytes, read }));
    const picture = await input.getPrimaryVideoTrack();
    const durationSec = (await picture?.computeDuration()) ?? 0;
    if (durationSec <= 0) return { kind: "broken" };
    const hasSound = (await input.getPrimaryAudioTrack()) !== null;
    return { kind: "playable", durationSec, hasSound, bytes };
  } catch {
    return { kind: diskFailed ? "unknown" : "broken" };
  } finally {
    input?.dispose();
  }
}
