// Zoom and pan maths for the editor's stage, as worklets.
import { fitInside, type Placement } from "@/core/geometry/fit";
import type { Point, Size } from "@/core/geometry/point";

/** Zoom and pan, as ratios, so that they stay valid when the stage is resized. */
export interface Zoom {
  /** 1 shows the whole view. */
  readonly factor: number;
  /** The point of the view in the middle of the stage, from 0 to 1. */
  readonly middle: Point;
}

interface StageLayout {
  readonly content: Size;
  readonly stage: Size;
}

export const FIT_TO_STAGE: Zoom = { factor: 1, middle: { x: 0.5, y: 0.5 } };

const MAX_FACTOR = 12;
/** Room for a handle at the view's edge. */
const MARGIN = 12;

export function placementOf(zoom: Zoom, layout: StageLayout): Placement {
  "worklet";
  const { content, stage } = layout;
  const room = {
    width: Math.max(1, stage.width - 2 * MARGIN),
    height: Math.max(1, stage.height - 2 * MARGIN),
  };
  const scale = fitInside(content, room).scale * zoom.factor;
  const width = content.width * scale;
  const height = content.height * scale;
  // The view stays centred until it overflows, and then leaves no gap.
  const start = (middle: number, length: number, visible: number) => {
    const slack = Math.max(0, length - visible) / 2;
    const shift = Math.max(-slack, Math.min((0.5 - middle) * length, slack));
    return MARGIN + (visible - length) / 2 + shift;
  };
  return {
    x: start(zoom.middle.x, width, room.width),
    y: start(zoom.middle.y, height, room.height),
    width,
    height,
    scale,
  };
}

/** Zooms about `from`, then pans that point to `to`. Both are in stage pixels. */
export function applyZoom(
  zoom: Zoom,
  layout: StageLayout,
  change: { readonly by: number; readonly from: Point; readonly to: Point },
): Zoom {
  "worklet";
  const { x, y, width, height } = placementOf(zoom, layout);
  const { by, from, to } = change;
  const factor = Math.max(1, Math.min(zoom.factor * by, MAX_FACTOR));
  const growth = factor / zoom.factor;
  return {
    factor,
    middle: {
      x: (from.x - x + (layout.stage.width / 2 - to.x) / growth) / width,
      y: (from.y - y + (layout.stage.height / 2 - to.y) / growth) / height,
    },
  };
}
