import {
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
} from "@shopify/react-native-skia";
import { inTurn, scaling, type Homography } from "@/core/geometry/homography";
import { decodeImage } from "@/core/overlay/decode-image";
import { paintWithSkia } from "@/core/overlay/paint-skia";
import { renderJpeg } from "@/core/overlay/render-jpeg";
import type { Photo } from "@/features/protractor/domain/draft";
import type { Picture } from "@/features/protractor/domain/picture";
import type { Vee } from "@/features/protractor/domain/vee";
import {
  veeShapes,
  type Reading,
} from "@/features/protractor/domain/vee-shapes";
import { colors } from "@/theme/tokens";

/** The mapping warps the photo as it is drawn, so no straightened copy is made. */
export function paintPhoto(
  canvas: SkCanvas,
  image: SkImage,
  fromSpot: Homography,
): void {
  const toSpot = scaling(1 / image.width(), 1 / image.height());
  canvas.save();
  canvas.concat([...inTurn(toSpot, fromSpot)]);
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest);
  canvas.restore();
}

/** The picture as measured, with the V and its angle burned in. */
export function renderMeasured(
  photo: Photo,
  picture: Picture,
  vee: Vee,
  reading: Reading,
): Uint8Array {
  const image = decodeImage(photo.jpeg);
  if (!image) throw new Error("The photo could not be decoded");
  const unit = Math.min(picture.size.width, picture.size.height) / 100;
  try {
    return renderJpeg(picture.size, (canvas) => {
      canvas.clear(Skia.Color(colors.viewfinder));
      paintPhoto(canvas, image, picture.fromSpot);
      paintWithSkia(canvas, veeShapes(vee, reading, { ...picture, unit }));
    });
  } finally {
    image.dispose();
  }
}
