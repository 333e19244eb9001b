// Finds out whether a stored video plays, and how long it is, from its index.
import { files } from "@/core/device/files";
import { logError } from "@/core/log/error-log";
import {
  openVideo,
  skipTo,
  type VideoSource,
} from "@/core/video-file/open-video";

export type VideoProbe =
  | {
      readonly kind: "playable";
      readonly durationSec: number;
      readonly hasSound: boolean;
      readonly bytes: number;
    }
  /** It may hold a picture, though our parser finds none. Keep it, and offer it as it is. */
  | { readonly kind: "unparsed"; readonly bytes: number }
  /** Missing, or too small to hold a picture. Only this may be deleted. */
  | { readonly kind: "broken" }
  /** The disk could not be read, which says nothing about the file. */
  | { readonly kind: "unknown" };

/** Less than a container's header and one camera frame. */
const TINY_BYTES = 1024;

/** Null when the parser finds no picture; it throws on what it does not expect. */
async function parse(source: VideoSource): Promise<VideoProbe | null> {
  const input = openVideo(await skipTo(Infinity, source));
  try {
    const picture = await input.getPrimaryVideoTrack();
    const durationSec = (await picture?.computeDuration()) ?? 0;
    if (durationSec <= 0) return null;
    const hasSound = (await input.getPrimaryAudioTrack()) !== null;
    return { kind: "playable", durationSec, hasSound, bytes: source.bytes };
  } finally {
    input.dispose();
  }
}

/** Rejects only when the disk fails. */
async function inspect(path: string, bytes: number): Promise<VideoProbe> {
  let diskFailed = false;
  const read = (start: number, end: number) =>
    files.read(path, { start, end }).catch((error: unknown) => {
      diskFailed = true;
      throw error;
    });
  const parsed = await parse({ bytes, read }).catch((error: unknown) => {
    if (diskFailed) throw error;
    logError("video.parse", error);
    return null;
  });
  if (parsed) return parsed;
  return bytes < TINY_BYTES ? { kind: "broken" } : { kind: "unparsed", bytes };
}

const CACHE_SIZE = 8;

/** Recent probes, by path and size. Only `playable` stays, as the others can change. */
const cache = new Map<string, Promise<VideoProbe>>();

/**
 * Reads only the file's index, and only once for a take, however many callers
 * ask. It never rejects.
 */
export async function probeVideo(path: string): Promise<VideoProbe> {
  let key = "";
  try {
    const bytes = await files.size(path);
    if (!bytes) return { kind: "broken" };
    key = `${path} ${bytes}`;
    const probing = cache.get(key) ?? inspect(path, bytes);
    cache.set(key, probing);
    if (cache.size > CACHE_SIZE) cache.delete([...cache.keys()][0]);
    const probe = await probing;
    if (probe.kind !== "playable") cache.delete(key);
    return probe;
  } catch (error) {
    cache.delete(key);
    logError("video.probe", error);
    return { kind: "unknown" };
  }
}

export const clearProbeCache = (): void => cache.clear();
