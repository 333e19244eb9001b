// Opens an MP4 or MOV with mediabunny through ranged reads, and seeks in a
// fragmented one by bisection.
import { CustomSource, EncodedPacketSink, Input, MP4, QTFF } from "mediabunny";

export interface VideoSource {
  readonly bytes: number;
  read(start: number, end: number): Promise<Uint8Array>;
}

/** A `moof` box's name, and the `mfhd` box that always opens it. */
const FRAGMENT_MARK = new TextEncoder().encode("moof\0\0\0\x10mfhd");
const HEAD_BYTES = 1 << 16;
/** Two seconds of a take, which has a fragment every second. */
const SEARCH_BYTES = 1 << 20;

/** The library reads ahead in steps of up to 8 MB, and this holds three. */
const READ_AHEAD_CACHE_BYTES = 24 << 20;

/** `readAhead` suits a pass through the whole file; the default, reading its index. */
export function openVideo(
  source: VideoSource,
  { readAhead = false } = {},
): Input {
  return new Input({
    formats: [MP4, QTFF],
    source: new CustomSource({
      getSize: () => source.bytes,
      read: (start, end) => source.read(start, end),
      prefetchProfile: readAhead ? "network" : "fileSystem",
      maxCacheSize: readAhead ? READ_AHEAD_CACHE_BYTES : undefined,
      // A failed read ahead is repeated, and then reported, if its bytes are needed.
      handleUnhandledError: () => {},
    }),
  });
}

async function findFragment(
  source: VideoSource,
  start: number,
  length: number,
) {
  const piece = await source.read(
    start,
    Math.min(start + length, source.bytes),
  );
  const marksAt = (at: number) =>
    FRAGMENT_MARK.every((byte, index) => piece[at + index] === byte);
  // A box's size takes the four bytes before its name.
  let at = 3;
  do at = piece.indexOf(FRAGMENT_MARK[0], at + 1);
  while (at >= 0 && !marksAt(at));
  return at < 0 ? null : start + at - 4;
}

/** The same file, read as if the bytes from `from` to `to` were a `free` box, which readers skip. */
function withFreeBox(
  source: VideoSource,
  from: number,
  to: number,
): VideoSource {
  const header = new TextEncoder().encode("sizefree");
  new DataView(header.buffer).setUint32(0, to - from);
  return {
    bytes: source.bytes,
    async read(start, end) {
      const piece = await source.read(start, end);
      header.forEach((byte, index) => {
        const at = from + index;
        if (at >= start && at < end) piece[at - start] = byte;
      });
      return piece;
    },
  };
}

/** 0 when there is none, or when the fragments do not state their time. */
async function firstKeyFrameSec(source: VideoSource): Promise<number> {
  const input = openVideo(source);
  try {
    const video = await input.getPrimaryVideoTrack();
    const packets = video && new EncodedPacketSink(video);
    const first = await packets?.getFirstKeyPacket({ metadataOnly: true });
    return first?.timestamp ?? 0;
  } finally {
    input.dispose();
  }
}

/**
 * Hides the fragments that end well before `seconds`. A browser's take has no
 * index, so its reader would walk through them all; this bisects the file
 * instead. A phone's take has an index, and is returned as it is.
 */
export async function skipTo(
  seconds: number,
  whole: VideoSource,
): Promise<VideoSource> {
  const first = await findFragment(whole, 0, HEAD_BYTES);
  if (first === null) return whole;
  let [found, low, high] = [whole, first, whole.bytes];
  while (seconds > 0 && high - low > 4 * SEARCH_BYTES) {
    // Stop waits for the search for the end, so that one starts near it.
    const middle =
      seconds === Infinity && high === whole.bytes
        ? high - 2 * SEARCH_BYTES
        : Math.floor((low + high) / 2);
    const next = await findFragment(whole, middle, SEARCH_BYTES);
    const rest = next === null ? null : withFreeBox(whole, first, next);
    const startSec = rest ? await firstKeyFrameSec(rest) : 0;
    if (rest && startSec > 0 && startSec <= seconds)
      [found, low] = [rest, middle];
    else high = middle;
  }
  return found;
}
