// Decodes a photo with Skia, always at full size. Android's picker subsamples first.
import { FilterMode, MipmapMode, Skia } from "@shopify/react-native-skia";
import { decodeImage } from "@/core/overlay/decode-image";
import { renderJpeg } from "@/core/overlay/render-jpeg";
import type * as contract from "./contract";
import { isTooLarge, scaledDown } from "./size-limits";

export const toUprightJpeg: typeof contract.toUprightJpeg = async (
  { bytes, headerSize },
  maxLongSide,
) => {
  if (headerSize && isTooLarge(headerSize)) return "tooLarge";
  // Decoding blocks this thread, so let the screen show that it is busy first.
  await new Promise((resolve) => setTimeout(resolve));
  const image = decodeImage(bytes);
  if (!image) return "undecodable";
  try {
    const decodedSize = { width: image.width(), height: image.height() };
    if (isTooLarge(decodedSize)) return "tooLarge";
    const size = scaledDown(decodedSize, maxLongSide);
    const jpeg = renderJpeg(size, (canvas) => {
      canvas.clear(Skia.Color("white"));
      canvas.scale(size.width / image.width(), size.height / image.height());
      canvas.drawImageOptions(
        image,
        0,
        0,
        FilterMode.Linear,
        MipmapMode.Nearest,
      );
    });
    return { jpeg, size };
  } finally {
    image.dispose();
  }
};
