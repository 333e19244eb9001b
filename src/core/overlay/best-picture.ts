// Renders the best frame with Skia: as the thumbnail, and at full size with its
// caption.
import { withLongSide } from "@/core/geometry/fit";
import type { Size } from "@/core/geometry/point";
import { FilterMode, MipmapMode } from "@shopify/react-native-skia";
import type { LegView } from "@/core/pose/live-sample";
import { placeCaption, withCaption } from "./caption";
import { decodeImage } from "./decode-image";
import { legShapes } from "./leg-shapes";
import { paintWithSkia } from "./paint-skia";
import { renderJpeg } from "./render-jpeg";
import type { Shape } from "./shapes";
import { parseTrack } from "./track";
import { encodeFrame, RECORD_BYTES } from "./track-format";
import type { OverlayStyle } from "./video-shapes";

const THUMBNAIL_LONG_SIDE = 480;

function render(
  jpeg: Uint8Array,
  sizeFor: (frame: Size) => Size,
  shapesFor: (target: Size) => Shape[],
): Uint8Array {
  const frame = decodeImage(jpeg);
  if (!frame) throw new Error("The best frame could not be decoded");
  try {
    const source = { width: frame.width(), height: frame.height() };
    const target = sizeFor(source);
    return renderJpeg(target, (canvas) => {
      canvas.drawImageRectOptions(
        frame,
        { x: 0, y: 0, ...source },
        { x: 0, y: 0, ...target },
        FilterMode.Linear,
        MipmapMode.Linear,
      );
      paintWithSkia(canvas, shapesFor(target));
    });
  } finally {
    frame.dispose();
  }
}

/** The clean frame with its overlay, 480 px on the long side. */
export function drawThumbnail(
  jpeg: Uint8Array,
  view: LegView,
  style: Omit<OverlayStyle, "caption">,
): Uint8Array {
  return render(
    jpeg,
    (frame) => withLongSide(frame, THUMBNAIL_LONG_SIDE),
    (target) => legShapes(view, { ...style, target }),
  );
}

/**
 * The stored form of a best frame: the clean JPEG followed by one frame record.
 * Decoders ignore what follows a JPEG, and one write keeps the two in step.
 */
export function packBestFrame(jpeg: Uint8Array, view: LegView): Uint8Array {
  const bytes = new Uint8Array(jpeg.length + RECORD_BYTES);
  bytes.set(jpeg);
  bytes.set(encodeFrame(0, view), jpeg.length);
  return bytes;
}

/** The legs of a stored best frame. Null when its write was cut short. */
export function unpackBestView(packed: Uint8Array): LegView | null {
  return parseTrack(packed.subarray(-RECORD_BYTES))?.at(0) ?? null;
}

/** The clean frame at full size, with its overlay and caption. */
export function drawBestPicture(
  jpeg: Uint8Array,
  view: LegView,
  style: OverlayStyle,
): Uint8Array {
  const { parts } = style.caption;
  const { size } = view;
  const place = placeCaption([parts], size, [view]);
  return render(
    jpeg,
    (frame) => frame,
    (target) => {
      const legs = legShapes(view, { ...style, target });
      return withCaption(legs, parts, place, { size, target });
    },
  );
}
