import { createReader } from "exifreader/core";
import { avif, gif, heic, jpeg, png, tiff, webp } from "exifreader/formats";
import { FocalLengthIn35mmFilm } from "exifreader/tags/exif";
import { uprightJpeg } from "@/core/device/photo-decoder";
import { withLongSide } from "@/core/geometry/fit";
import type { Size } from "@/core/geometry/point";
import type { Tilt } from "@/core/geometry/tilt";
import type { Photo } from "@/features/protractor/domain/draft";
import {
  formatOf,
  isCutShort,
  type PhotoFormat,
} from "@/features/protractor/domain/photo-format";

export const PHOTO_LIMITS = { megabytes: 100, megapixels: 120 } as const;

const LONG_SIDE_PX = 2048;

export type Imported =
  | { readonly kind: "photo"; readonly photo: Photo }
  | { readonly kind: "tooLarge" | "notPhoto" | "damaged" | "unreadable" }
  | { readonly kind: "unsupported"; readonly format: PhotoFormat };

/** Every device reads these, so one that fails is damaged. */
const ALWAYS_READ: readonly PhotoFormat[] = [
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

/** What the file says of itself. Broken metadata must not cost a sound picture. */
async function factsOf(bytes: Uint8Array) {
  const tags = await reader.load(bytes).catch(() => null);
  const headers = [tags?.file, tags?.png, tags?.gif];
  const pixels = headers.map(
    (header) =>
      Number(header?.["Image Width"]?.value ?? 0) *
      Number(header?.["Image Height"]?.value ?? 0),
  );
  const focal = tags?.exif?.FocalLengthIn35mmFilm?.value;
  return {
    megapixels: Math.max(...pixels) / 1e6,
    // Zero is EXIF's word for "unknown".
    focal35Mm: typeof focal === "number" && focal >= 1 ? focal : null,
  };
}

/** Checks the limit again, for the formats whose header `factsOf` cannot read. */
function workingSize(size: Size): Size | null {
  const { width, height } = size;
  if ((width * height) / 1e6 > PHOTO_LIMITS.megapixels) return null;
  return withLongSide(size, Math.min(LONG_SIDE_PX, Math.max(width, height)));
}

/** Makes the app's own copy of a picked or just taken photo, or says why not. */
export async function importPhoto(
  bytes: Uint8Array,
  tilt: Tilt | null,
): Promise<Imported> {
  const format = formatOf(bytes);
  if (!format) return { kind: "notPhoto" };
  const { megapixels, focal35Mm } = await factsOf(bytes);
  if (megapixels > PHOTO_LIMITS.megapixels) return { kind: "tooLarge" };
  if (isCutShort(bytes, format)) return { kind: "damaged" };

  const upright = await uprightJpeg(bytes, workingSize);
  if (upright === "refused") return { kind: "tooLarge" };
  if (upright !== "undecodable") {
    return { kind: "photo", photo: { ...upright, focal35Mm, tilt } };
  }
  return ALWAYS_READ.includes(format)
    ? { kind: "damaged" }
    : { kind: "unsupported", format };
}
