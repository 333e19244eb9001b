// Decodes a photo with the browser's decoder, which gives its memory back. Skia's
// WebAssembly heap would keep the 190 MB of a 48 MP photo until the tab closed.
import type { Size } from "@/core/geometry/point";
import { logError } from "@/core/log/error-log";
import type * as contract from "./contract";
import { encodeJpeg } from "./encode-jpeg.web";
import { isTooLarge, scaledDown, subsampledSize } from "./size-limits";

/** WebCodecs scales while decoding; `createImageBitmap` resizes only afterwards. */
async function decodeSubsampled(data: Uint8Array, size: Size) {
  const decoder = new ImageDecoder({
    data,
    type: "image/jpeg",
    desiredWidth: size.width,
    desiredHeight: size.height,
  });
  try {
    const { image } = await decoder.decode();
    return await createImageBitmap(image).finally(() => image.close());
  } finally {
    decoder.close();
  }
}

/** Null when the file is too large for this browser to decode. */
function decode({ bytes, headerSize, isJpeg }: contract.PhotoFile) {
  if (!headerSize || !isTooLarge(headerSize)) {
    return createImageBitmap(new Blob([bytes as Uint8Array<ArrayBuffer>]));
  }
  const size = subsampledSize(headerSize);
  return size && isJpeg && "ImageDecoder" in globalThis
    ? decodeSubsampled(bytes, size)
    : null;
}

export const toUprightJpeg: typeof contract.toUprightJpeg = async (
  file,
  maxLongSide,
) => {
  let bitmap: ImageBitmap | null;
  try {
    bitmap = await decode(file);
  } catch (error) {
    logError("photo.decode", error);
    return "undecodable";
  }
  if (!bitmap) return "tooLarge";
  try {
    const decodedSize = { width: bitmap.width, height: bitmap.height };
    if (isTooLarge(decodedSize)) return "tooLarge";
    const size = scaledDown(decodedSize, maxLongSide);
    return { jpeg: await encodeJpeg(bitmap, size), size };
  } finally {
    bitmap.close();
  }
};
