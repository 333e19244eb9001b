// Walks the boxes of an MP4 or MOV file without interpreting their contents, as
// a check that does not depend on the full parser.
import type { VideoSource } from "./open-video";

interface Box {
  readonly type: string;
  /** Where its contents lie. `end` is past the end of a file that was cut off. */
  readonly start: number;
  readonly end: number;
}

/** No container that describes a picture is this small. */
const MIN_VIDEO_BYTES = 256;
const HEADER_BYTES = 8;
const LONG_HEADER_BYTES = 16;
/** Far more than a file has before its first picture. */
const MAX_BOXES = 64;

const NON_MEDIA_BOXES = ["ftyp", "free", "skip", "wide", "moov", "moof"];

const textOf = (bytes: Uint8Array) => String.fromCharCode(...bytes);

/** Null when the bytes are not a short, plain run of boxes. */
async function boxesIn(
  source: VideoSource,
  { start, end }: Omit<Box, "type">,
): Promise<Box[] | null> {
  const boxes: Box[] = [];
  for (let at = start; at + HEADER_BYTES <= end;) {
    const bytes = await source.read(at, Math.min(at + LONG_HEADER_BYTES, end));
    const header = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    // A size of 1 is followed by a 64-bit size, and 0 means "to the end".
    const isLong = header.getUint32(0) === 1;
    const headerBytes = isLong ? LONG_HEADER_BYTES : HEADER_BYTES;
    if (bytes.length < headerBytes) break;
    const size =
      (isLong
        ? header.getUint32(8) * 2 ** 32 + header.getUint32(12)
        : header.getUint32(0)) || end - at;
    const type = textOf(bytes.subarray(4, 8));
    const isBox = size >= headerBytes && /^[\w ]{4}$/.test(type);
    if (!isBox || boxes.length === MAX_BOXES) return null;
    boxes.push({ type, start: at + headerBytes, end: at + size });
    at += size;
  }
  return boxes;
}

/** Every box at a path such as trak, mdia, hdlr. Null when one cannot be walked. */
async function boxesAt(
  source: VideoSource,
  parent: Box,
  [type, ...deeper]: readonly string[],
): Promise<Box[] | null> {
  if (parent.end > source.bytes) return null;
  if (type === undefined) return [parent];
  const children = await boxesIn(source, parent);
  const found = await Promise.all(
    (children ?? [])
      .filter((child) => child.type === type)
      .map((child) => boxesAt(source, child, deeper)),
  );
  return children && found.every((each) => each !== null) ? found.flat() : null;
}

async function hasOnlySoundTracks(source: VideoSource, index: Box) {
  const handlers = await boxesAt(source, index, ["trak", "mdia", "hdlr"]);
  for (const { start, end } of handlers ?? []) {
    const contents = await source.read(start, Math.min(start + 12, end));
    if (textOf(contents.subarray(8)) !== "soun") return false;
  }
  return handlers !== null && handlers.length > 0;
}

/**
 * True for a file that is too small, has no media data, or has only sound. One
 * that has frames but lost its index is not among them: it can be repaired.
 */
export async function certainlyHasNoPicture(
  source: VideoSource,
): Promise<boolean> {
  if (source.bytes < MIN_VIDEO_BYTES) return true;
  const boxes = await boxesIn(source, { start: 0, end: source.bytes });
  if (boxes?.[0]?.type !== "ftyp") return false;
  const holdsNoMedia = ({ type, start, end }: Box) =>
    type === "mdat"
      ? start >= source.bytes
      : // A damaged size can swallow the media, so a box must fit to be believed.
        NON_MEDIA_BOXES.includes(type) && end <= source.bytes;
  if (boxes.every(holdsNoMedia)) return true;
  const index = boxes.find(({ type }) => type === "moov");
  return index !== undefined && hasOnlySoundTracks(source, index);
}
