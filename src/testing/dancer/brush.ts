// Canvas 2D helpers for the drawn dancer: gradients, smooth outlines and shaded limbs.
import { distance, midpoint, type Point } from "@/core/geometry/point";

/** The part of Canvas 2D that both the browser and `@napi-rs/canvas` offer. */
export type Brush = Omit<CanvasPath, "roundRect"> &
  Pick<CanvasState, "save" | "restore"> &
  Pick<CanvasTransform, "translate" | "rotate" | "scale"> &
  Pick<CanvasRect, "fillRect"> &
  Pick<CanvasPathDrawingStyles, "lineWidth" | "lineCap"> &
  Pick<CanvasFillStrokeStyles, "createLinearGradient"> & {
    fillStyle: unknown;
    strokeStyle: unknown;
    beginPath(): void;
    fill(): void;
    stroke(): void;
  };

/** Colours from a shape's shaded edge, over its lit middle, to its other edge. */
export type Shading = readonly [string, string, string];

/** A cross-section: how far along the bone, and its width to either side. */
export type Section = readonly [along: number, left: number, right: number];

export function setGradient(
  brush: Brush,
  from: Point,
  to: Point,
  colours: readonly string[],
): void {
  const gradient = brush.createLinearGradient(from.x, from.y, to.x, to.y);
  colours.forEach((colour, i) =>
    gradient.addColorStop(i / (colours.length - 1), colour),
  );
  brush.fillStyle = gradient;
}

/** Fills a rounded outline through the points. A repeated point is a corner. */
export function fillOutline(brush: Brush, outline: readonly Point[]): void {
  const start = midpoint(outline[outline.length - 1], outline[0]);
  brush.beginPath();
  brush.moveTo(start.x, start.y);
  outline.forEach((point, i) => {
    const next = midpoint(point, outline[(i + 1) % outline.length]);
    brush.quadraticCurveTo(point.x, point.y, next.x, next.y);
  });
  brush.fill();
}

export function fillEllipse(
  brush: Brush,
  colour: string,
  [x, y, radiusX, radiusY]: readonly number[],
): void {
  brush.fillStyle = colour;
  brush.beginPath();
  brush.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
  brush.fill();
}

/** A rounded, shaded body part along the bone from `from` to `to`. */
export function drawLimb(
  brush: Brush,
  from: Point,
  to: Point,
  sections: readonly Section[],
  shading: Shading,
  flipped = false,
): void {
  const length = distance(from, to);
  const widest = Math.max(...sections.flatMap(([, a, b]) => [a, b]));
  brush.save();
  brush.translate(from.x, from.y);
  brush.rotate(Math.atan2(to.y - from.y, to.x - from.x));
  brush.scale(1, flipped ? -1 : 1);
  setGradient(brush, { x: 0, y: -widest }, { x: 0, y: widest }, shading);
  fillOutline(brush, [
    ...sections.map(([at, left]) => ({ x: at * length, y: -left })),
    ...sections
      .map(([at, , right]) => ({ x: at * length, y: right }))
      .reverse(),
  ]);
  brush.restore();
}
