import { FilterMode, MipmapMode, Skia } from "@shopify/react-native-skia";
import { decodeImage } from "@/core/overlay/decode-image";
import { renderJpeg } from "@/core/overlay/render-jpeg";
import type * as contract from "./contract";

export const uprightJpeg: typeof contract.uprightJpeg = async (
  bytes,
  sizeFor,
) => {
  // Decoding holds this thread, so let the screen show that it is busy first.
  await new Promise((resolve) => setTimeout(resolve));
  const image = decodeImage(bytes);
  if (!image) return "undecodable";
  try {
    const size = sizeFor({ width: image.width(), height: image.height() });
    if (!size) return "refused";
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
