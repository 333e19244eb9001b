// Draws each decoded frame upright with its overlay, on Canvas 2D.
import type { VideoSample } from "mediabunny";
import { withLongSide } from "@/core/geometry/fit";
import type { Size } from "@/core/geometry/point";
import { FONT_FILES } from "@/core/overlay/font-files";
import { FONT_FAMILIES, paintOnCanvas } from "@/core/overlay/paint-canvas";
import type { ShapesAt } from "@/core/overlay/video-shapes";
import type { EncoderSetting } from "./encoder-settings";

const PREVIEW_LONG_SIDE = 480;

let areFontsLoaded = false;

export async function loadOverlayFonts(): Promise<void> {
  if (areFontsLoaded) return;
  const faces = FONT_FILES.map((url, index) =>
    new FontFace(FONT_FAMILIES[index], `url(${url})`).load(),
  );
  for (const face of await Promise.all(faces)) document.fonts.add(face);
  areFontsLoaded = true;
}

export function opaqueContext({ width, height }: Size) {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d", { alpha: false });
  if (!context) throw new Error("No memory for the picture");
  return context;
}

export interface FramePainter {
  /** Holds the last painted frame, as the encoder setting wants it. */
  readonly canvas: OffscreenCanvas;
  paint(frame: VideoSample): void;
  /** Copies the last painted frame, small, to the canvas that she watches. */
  showIn(preview: HTMLCanvasElement): void;
}

export function framePainter(
  shapesAt: ShapesAt,
  size: Size,
  setting: EncoderSetting,
): FramePainter {
  const upright = opaqueContext(size);
  // A frame is turned but not scaled, so filtering would only cost time.
  upright.imageSmoothingEnabled = false;

  const { width, height } = setting.size;
  const isAsRecorded = width === size.width && height === size.height;
  const resized = isAsRecorded ? null : opaqueContext(setting.size);
  // A quarter turn counter-clockwise, which the file's rotation undoes.
  if (setting.isRotated) resized?.setTransform(0, -1, 1, 0, 0, height);
  const drawn = setting.isRotated ? [height, width] : [width, height];

  return {
    canvas: (resized ?? upright).canvas,
    paint(frame) {
      frame.draw(upright, 0, 0, size.width, size.height);
      paintOnCanvas(upright, shapesAt(frame.timestamp, size));
      resized?.drawImage(upright.canvas, 0, 0, drawn[0], drawn[1]);
    },
    showIn(preview) {
      const small = withLongSide(size, PREVIEW_LONG_SIDE);
      Object.assign(preview, small);
      const context = preview.getContext("2d");
      context?.drawImage(upright.canvas, 0, 0, small.width, small.height);
    },
  };
}
