// Draws each decoded frame upright with its overlay, on Canvas 2D.
import type { VideoSample } from "mediabunny";
import { withLongSide } from "@/core/geometry/fit";
import type { Size } from "@/core/geometry/point";
import { FONT_FILES } from "@/core/overlay/font-files";
import { FONT_FAMILIES, paintOnCanvas } from "@/core/overlay/paint-canvas";
import { toRadians } from "@/core/overlay/shapes";
import type { ShapesAt } from "@/core/overlay/video-shapes";
import type { EncoderSetting } from "./encoder-settings";

const PREVIEW_LONG_SIDE = 480;
/** Used in turn, as drawing on a canvas that the encoder still holds copies it first. */
const CANVAS_COUNT = 4;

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

type Context = OffscreenCanvasRenderingContext2D;

const RGBA = { format: "RGBA" } as const;

/**
 * Draws decoded frames upright. Chromium allocates two new bitmaps to draw a frame
 * from a software decoder, which takes three times as long as copying it to one
 * that is reused. A hardware decoder's frames are drawn as they are.
 */
function frameDrawer({ width, height }: Size) {
  let staging: { pixels: ImageData; context: Context } | undefined;
  return async (frame: VideoSample, to: Context) => {
    const stored = frame.visibleRect;
    const copiesAsRgba =
      frame.format === "I420" &&
      frame.allocationSize(RGBA) === 4 * width * height;
    if (!copiesAsRgba) return frame.draw(to, 0, 0, width, height);

    staging ??= {
      pixels: new ImageData(stored.width, stored.height),
      context: opaqueContext(stored),
    };
    await frame.copyTo(staging.pixels.data, RGBA);
    staging.context.putImageData(staging.pixels, 0, 0);
    to.setTransform(frame.flip ? -1 : 1, 0, 0, 1, width / 2, height / 2);
    to.rotate(toRadians(frame.rotation));
    to.drawImage(staging.context.canvas, -stored.width / 2, -stored.height / 2);
    to.resetTransform();
  };
}

export interface FramePainter {
  /** Gives a canvas that holds the frame as the encoder setting wants it. */
  paint(frame: VideoSample): Promise<OffscreenCanvas>;
  /** Copies the last painted frame, small, to the canvas that she watches. */
  showIn(preview: HTMLCanvasElement): void;
}

export function framePainter(
  shapesAt: ShapesAt,
  size: Size,
  setting: EncoderSetting,
): FramePainter {
  const drawFrame = frameDrawer(size);
  const ring = Array.from({ length: CANVAS_COUNT }, () => opaqueContext(size));
  let turn = 0;

  const { width, height } = setting.size;
  const isAsRecorded = width === size.width && height === size.height;
  const resized = isAsRecorded ? null : opaqueContext(setting.size);
  // A quarter turn counter-clockwise, which the file's rotation undoes.
  if (setting.isRotated) resized?.setTransform(0, -1, 1, 0, 0, height);
  const drawn = setting.isRotated ? [height, width] : [width, height];

  return {
    async paint(frame) {
      turn = (turn + 1) % CANVAS_COUNT;
      const upright = ring[turn];
      // A frame is turned but not scaled, so filtering would only cost time.
      upright.imageSmoothingEnabled = false;
      await drawFrame(frame, upright);
      paintOnCanvas(upright, shapesAt(frame.timestamp, size));
      resized?.drawImage(upright.canvas, 0, 0, drawn[0], drawn[1]);
      return (resized ?? upright).canvas;
    },
    showIn(preview) {
      const small = withLongSide(size, PREVIEW_LONG_SIDE);
      Object.assign(preview, small);
      const context = preview.getContext("2d");
      context?.drawImage(ring[turn].canvas, 0, 0, small.width, small.height);
    },
  };
}
