import { Skia, type SkImage } from "@shopify/react-native-skia";

/** Upright, as Skia applies the EXIF orientation. Dispose of it after use. */
export function decodeImage(bytes: Uint8Array): SkImage | null {
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  return image;
}
