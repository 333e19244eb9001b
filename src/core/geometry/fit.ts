// Scales a size to fit a view or a long side, keeping its aspect ratio.
import type { Point, Size } from "./point";

/** Where a picture lies in a view, and how much it was scaled to get there. */
export interface Placement extends Point, Size {
  readonly scale: number;
}

/** Centres the whole of `content` in `view`, as large as it goes. */
export function fitInside(content: Size, view: Size): Placement {
  "worklet";
  const scale = Math.min(
    view.width / content.width,
    view.height / content.height,
  );
  const width = content.width * scale;
  const height = content.height * scale;
  return {
    x: (view.width - width) / 2,
    y: (view.height - height) / 2,
    width,
    height,
    scale,
  };
}

/** The same shape with the given long side, in whole pixels. */
export function withLongSide(size: Size, longSide: number): Size {
  "worklet";
  const scale = longSide / Math.max(size.width, size.height);
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}
