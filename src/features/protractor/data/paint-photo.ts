// Draws the photo with Skia, on screen and into the exported JPEG.
import {
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
} from "@shopify/react-native-skia";
import { compose, scaling, type Homography } from "@/core/geometry/homography";
import { decodeImage } from "@/core/overlay/decode-image";
import { paintWithSkia } from "@/core/overlay/paint-skia";
import { renderJpeg } from "@/core/overlay/render-jpeg";
import type { Magnifier } from "@/features/protractor/domain/magnifier";
import type { Photo } from "@/features/protractor/domain/photo";
import type { PhotoView } from "@/features/protractor/domain/photo-view";
import type { Vee } from "@/features/protractor/domain/vee";
import {
  veeShapes,
  type Reading,
} from "@/features/protractor/domain/vee-shapes";
import { colors } from "@/theme/tokens";

/** Skia warps the photo by the homography as it draws, so no rectified copy is made. */
export function paintPhoto(
  canvas: SkCanvas,
  image: SkImage,
  toPixels: Homography,
): void {
  const normalize = scaling(1 / image.width(), 1 / image.height());
  canvas.save();
  canvas.concat([...compose(normalize, toPixels)]);
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest);
  canvas.restore();
}

export function paintMagnifier(
  canvas: SkCanvas,
  image: SkImage,
  { outline, toPixels, shapes }: Magnifier,
): void {
  canvas.save();
  canvas.clipRRect(outline, ClipOp.Intersect, true);
  canvas.drawColor(Skia.Color(colors.viewfinder));
  paintPhoto(canvas, image, toPixels);
  canvas.restore();
  paintWithSkia(canvas, shapes);
}

/** The view as a JPEG, with the V and its angle burned in. */
export function renderMeasurement(
  photo: Photo,
  view: PhotoView,
  vee: Vee,
  reading: Reading,
): Uint8Array {
  const image = decodeImage(photo.jpeg);
  if (!image) throw new Error("The photo could not be decoded");
  const short = Math.min(view.size.width, view.size.height);
  const long = Math.max(view.size.width, view.size.height);
  // A panorama is shrunk to fit by its long side, so that sets the size of its text.
  const unit = Math.min(Math.max(short, long / 2) / 100, short / 10);
  try {
    return renderJpeg(view.size, (canvas) => {
      canvas.clear(Skia.Color(colors.viewfinder));
      paintPhoto(canvas, image, view.toPixels);
      paintWithSkia(canvas, veeShapes(vee, reading, { ...view, unit }));
    });
  } finally {
    image.dispose();
  }
}
