import { CustomSource, Input, MP4, QTFF } from "mediabunny";
import { files } from "@/core/device/files";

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
    input = new Input({
      formats: [MP4, QTFF],
      source: new CustomSource({
        getSize: () => bytes,
        read: (start, end) => fromDisk(files.read(path, { start, end })),
        prefetchProfile: "fileSystem",
        // A failed read-ahead is already noted in `diskFailed`.
        handleUnhandledError: () => {},
      }),
    });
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
