// Identifies an image file by its magic bytes, and detects a truncated one.

export type PhotoFormat =
  "JPEG" | "PNG" | "WebP" | "GIF" | "BMP" | "TIFF" | "AVIF" | "HEIC";

/** Matched against a file's first 12 bytes, in hexadecimal. */
const SIGNATURES: readonly (readonly [PhotoFormat, RegExp])[] = [
  ["JPEG", /^ffd8ff/],
  ["PNG", /^89504e47/],
  ["WebP", /^52494646.{8}57454250/],
  ["GIF", /^47494638/],
  ["BMP", /^424d.{8}00000000/],
  ["TIFF", /^(49492a00|4d4d002a)/],
  ["AVIF", /^.{8}66747970617669/],
  ["HEIC", /^.{8}66747970(6865|6d696631|6d736631)/],
];

export function formatOf(bytes: Uint8Array): PhotoFormat | null {
  const start = Array.from(bytes.subarray(0, 12), (byte) =>
    byte.toString(16).padStart(2, "0"),
  ).join("");
  return SIGNATURES.find(([, pattern]) => pattern.test(start))?.[0] ?? null;
}

/** Searches from the end, where an end marker normally is. */
function containsAfter(
  bytes: Uint8Array,
  from: number,
  mark: readonly number[],
) {
  let at = bytes.lastIndexOf(mark[0]);
  while (at > from) {
    const found = at;
    if (mark.every((byte, index) => bytes[found + index] === byte)) return true;
    at = bytes.lastIndexOf(mark[0], at - 1);
  }
  return false;
}

/** Skips the header segments, because an EXIF thumbnail has its own end marker. */
function jpegScanOffset(bytes: Uint8Array): number {
  let at = 2;
  while (bytes[at] === 0xff && bytes[at + 1] !== 0xda) {
    at += bytes[at + 1] === 0xff ? 1 : 2 + bytes[at + 2] * 256 + bytes[at + 3];
  }
  return at;
}

/** AVIF and HEIC are a row of length-prefixed boxes; `mdat` holds the pixels. */
function hasIncompleteBoxes(bytes: Uint8Array): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  for (let at = 0; at + 8 <= bytes.length;) {
    const type = String.fromCharCode(...bytes.subarray(at + 4, at + 8));
    let length = view.getUint32(at);
    // 0 means "to the end of the file"; 1 means that a 64-bit length follows.
    if (length === 0) return false;
    if (length === 1) {
      if (at + 16 > bytes.length) return true;
      length = view.getUint32(at + 8) * 2 ** 32 + view.getUint32(at + 12);
    }
    if (length < 8 || at + length > bytes.length) return true;
    // Some phones append data that is not a box, so stop at the pixels.
    if (type === "mdat") return false;
    at += length;
  }
  return true;
}

/** Decoders fill in the missing part of a truncated file without an error. */
export function isTruncated(bytes: Uint8Array, format: PhotoFormat): boolean {
  switch (format) {
    case "JPEG":
      return !containsAfter(bytes, jpegScanOffset(bytes), [0xff, 0xd9]);
    case "PNG":
      return !containsAfter(bytes, 0, [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42]);
    case "WebP": {
      const header = new DataView(bytes.buffer, bytes.byteOffset);
      return header.getUint32(4, true) + 8 > bytes.length;
    }
    case "AVIF":
    case "HEIC":
      return hasIncompleteBoxes(bytes);
    default:
      return false;
  }
}
