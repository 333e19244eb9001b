import type * as contract from "./contract";
import { jpegOf } from "./jpeg-of.web";

// The browser decodes off the main thread and gives the memory back. Skia's
// WebAssembly heap would keep the 190 MB of a 48 MP photo until the tab closed.
export const uprightJpeg: typeof contract.uprightJpeg = async (
  bytes,
  sizeFor,
) => {
  const file = new Blob([bytes as Uint8Array<ArrayBuffer>]);
  const bitmap = await createImageBitmap(file).catch(() => null);
  if (!bitmap) return "undecodable";
  try {
    const size = sizeFor({ width: bitmap.width, height: bitmap.height });
    return size ? { jpeg: await jpegOf(bitmap, size), size } : "refused";
  } finally {
    bitmap.close();
  }
};
