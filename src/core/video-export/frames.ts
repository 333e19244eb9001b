import type { VideoSample } from "mediabunny";
import { withLongSide } from "@/core/geometry/fit";
import type { Size } from "@/core/geometry/point";
import { paintOnCanvas } from "@/core/overlay/paint-canvas";
import type { OverlayTrack } from "@/core/overlay/track";
import { videoShapes, type VideoStyle } from "@/core/overlay/video-shapes";
import type { ExportJob } from "./job";

const PREVIEW_LONG_SIDE = 480;

/** Draws each frame of a video upright, with its overlay, always on the same canvas. */
export function framePainter(
  job: ExportJob,
  track: OverlayTrack,
  target: Size,
) {
  const canvas = new OffscreenCanvas(target.width, target.height);
  const context = canvas.getContext("2d", { alpha: false });
  if (!context) throw new Error("No memory for the picture");
  // A frame is turned but not scaled, so filtering would only cost time.
  context.imageSmoothingEnabled = false;
  const { best, showSkeleton, bestLabel, angleTexts } = job;
  const style: VideoStyle = {
    target,
    showSkeleton,
    bestLabel,
    angleText: (degrees) => angleTexts[Math.round(degrees * 10)],
  };

  const paint = (frame: VideoSample): void => {
    const atSec = frame.timestamp;
    const moment = track.at(atSec);
    const reached = best !== null && atSec >= best.atSec;
    const bestDeg = reached ? best.angleDeg : moment.bestDeg;
    frame.draw(context, 0, 0, target.width, target.height);
    paintOnCanvas(context, videoShapes({ ...moment, bestDeg }, style));
  };

  return { canvas, paint };
}

/** Copies a frame, small, to the canvas that the dancer watches. */
export function showPreview(
  frame: OffscreenCanvas,
  preview: HTMLCanvasElement,
): void {
  const size = withLongSide(frame, PREVIEW_LONG_SIDE);
  Object.assign(preview, size);
  preview.getContext("2d")?.drawImage(frame, 0, 0, size.width, size.height);
}
