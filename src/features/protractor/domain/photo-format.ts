export type PhotoFormat =
  "JPEG" | "PNG" | "WebP" | "GIF" | "BMP" | "TIFF" | "AVIF" | "HEIC";

/** Matched against a file's first bytes in hexadecimal. Its name may lie. */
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

/** Searches from the end, where a closing mark normally is. */
function holdsAfter(bytes: Uint8Array, from: number, mark: readonly number[]) {
  let at = bytes.lastIndexOf(mark[0]);
  while (at > from) {
    const found = at;
    if (mark.every((byte, index) => bytes[found + index] === byte)) return true;
    at = bytes.lastIndexOf(mark[0], at - 1);
  }
  return false;
}

/** Steps over the segments before the pixels, as a thumbnail there has its own end. */
function jpegPixelsAt(bytes: Uint8Array): number {
  let at = 2;
  while (bytes[at] === 0xff && bytes[at + 1] !== 0xda) {
    at += bytes[at + 1] === 0xff ? 1 : 2 + bytes[at + 2] * 256 + bytes[at + 3];
  }
  return at;
}

/** Decoders fill in what a half-copied file lacks, and report nothing. */
export function isCutShort(bytes: Uint8Array, format: PhotoFormat): boolean {
  switch (format) {
    case "JPEG":
      return !holdsAfter(bytes, jpegPixelsAt(bytes), [0xff, 0xd9]);
    case "PNG":
      return !holdsAfter(bytes, 0, [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42]);
    case "WebP": {
      const header = new DataView(bytes.buffer, bytes.byteOffset);
      return header.getUint32(4, true) + 8 > bytes.length;
    }
    default:
      return false;
  }
}
