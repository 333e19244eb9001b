import { ImageFormat, Skia, type SkCanvas } from "@shopify/react-native-skia";
import type { Size } from "@/core/geometry/point";

/** Draws off screen. The JPEG holds pixels only, so no location or camera data. */
export function renderJpeg(
  size: Size,
  draw: (canvas: SkCanvas) => void,
): Uint8Array {
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error("No memory for the picture");
  try {
    draw(surface.getCanvas());
    const image = surface.makeImageSnapshot();
    const jpeg = image.encodeToBytes(ImageFormat.JPEG, 90);
    image.dispose();
    return jpeg;
  } finally {
    surface.dispose();
  }
}
