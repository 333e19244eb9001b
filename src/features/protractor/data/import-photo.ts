// Turns an image file into the app's photo: checks it, reads its EXIF lens, decodes it.
import { createReader } from "exifreader/core";
import { avif, gif, heic, jpeg, png, tiff, webp } from "exifreader/formats";
import { FocalLengthIn35mmFilm } from "exifreader/tags/exif";
import { toUprightJpeg } from "@/core/device/photo-decoder";
import type { Size } from "@/core/geometry/point";
import type { Tilt } from "@/core/geometry/tilt";
import { logError } from "@/core/log/error-log";
import type { Photo } from "@/features/protractor/domain/photo";
import {
  formatOf,
  isTruncated,
  type PhotoFormat,
} from "@/features/protractor/domain/photo-format";

export type ImportResult =
  | { readonly kind: "photo"; readonly photo: Photo }
  | { readonly kind: "tooLarge" | "notPhoto" | "damaged" | "unreadable" }
  | { readonly kind: "unsupported"; readonly format: PhotoFormat };

const LONG_SIDE_PX = 2048;

/** Every device decodes these, so a file that fails is damaged. */
const UNIVERSAL_FORMATS: readonly PhotoFormat[] = [
  "JPEG",
  "PNG",
  "WebP",
  "GIF",
  "BMP",
];

const reader = createReader({
  formats: [jpeg, png, webp, gif, heic, avif, tiff],
  tags: [FocalLengthIn35mmFilm],
});

type Tag = { readonly value: unknown } | undefined;

function sizeFromTags(widthTag: Tag, heightTag: Tag): Size | null {
  const [width, height] = [Number(widthTag?.value), Number(heightTag?.value)];
  return width > 0 && height > 0 ? { width, height } : null;
}

/** Broken metadata is treated as absent, so that the picture still opens. */
async function readMetadata(bytes: Uint8Array) {
  const tags = await reader.load(bytes).catch((error: unknown) => {
    logError("protractor.readMetadata", error);
    return null;
  });
  const headerSizes = [tags?.file, tags?.png, tags?.gif].map((header) =>
    sizeFromTags(header?.["Image Width"], header?.["Image Height"]),
  );
  const focal = tags?.exif?.FocalLengthIn35mmFilm?.value;
  return {
    headerSize: headerSizes.find((size) => size !== null) ?? null,
    // In EXIF, zero means unknown.
    focal35Mm: typeof focal === "number" && focal >= 1 ? focal : null,
  };
}

/** Makes the app's own copy of a picked or just taken photo, or says why not. */
export async function importPhoto(
  bytes: Uint8Array,
  tilt: Tilt | null = null,
): Promise<ImportResult> {
  const format = formatOf(bytes);
  if (!format) return { kind: "notPhoto" };
  if (isTruncated(bytes, format)) return { kind: "damaged" };
  const { headerSize, focal35Mm } = await readMetadata(bytes);

  const file = { bytes, headerSize, isJpeg: format === "JPEG" };
  const decoded = await toUprightJpeg(file, LONG_SIDE_PX);
  if (decoded === "tooLarge") return { kind: "tooLarge" };
  if (decoded === "undecodable") {
    return UNIVERSAL_FORMATS.includes(format)
      ? { kind: "damaged" }
      : { kind: "unsupported", format };
  }
  return { kind: "photo", photo: { ...decoded, focal35Mm, tilt } };
}
