// Draws shapes with Canvas 2D, for the exporter: Skia does not run in a WebView.
import {
  layOutLabel,
  toRadians,
  type Label,
  type Shape,
  type Sweep,
} from "./shapes";

type Context = OffscreenCanvasRenderingContext2D;

/** The families under which `FONT_FILES` must have been loaded, in order. */
export const FONT_FAMILIES = ["Overlay", "OverlayJapanese", "OverlayKorean"];

function traceSweep(context: Context, sweep: Sweep): void {
  const { center, radius, startDeg, sweepDeg } = sweep;
  const [from, to] = [toRadians(startDeg), toRadians(startDeg + sweepDeg)];
  context.arc(center.x, center.y, radius, from, to, sweepDeg < 0);
}

function stroke(context: Context, color: string, width: number): void {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.lineCap = "round";
  context.stroke();
}

function fill(context: Context, color: string): void {
  context.fillStyle = color;
  context.fill();
}

function paintLabel(context: Context, label: Label): void {
  context.font = `${label.fontSize}px ${FONT_FAMILIES.join()}, sans-serif`;
  const { pill, pillRadius, pillColor, baseline } = layOutLabel(
    label,
    context.measureText(label.text).width,
  );
  context.roundRect(pill.x, pill.y, pill.width, pill.height, pillRadius);
  fill(context, pillColor);
  context.fillStyle = label.color;
  context.fillText(label.text, baseline.x, baseline.y);
}

export function paintOnCanvas(
  context: Context,
  shapes: readonly Shape[],
): void {
  for (const shape of shapes) {
    context.beginPath();
    switch (shape.kind) {
      case "line":
        context.moveTo(shape.from.x, shape.from.y);
        context.lineTo(shape.to.x, shape.to.y);
        stroke(context, shape.color, shape.width);
        break;
      case "arc":
        traceSweep(context, shape);
        stroke(context, shape.color, shape.width);
        break;
      case "wedge":
        context.moveTo(shape.center.x, shape.center.y);
        traceSweep(context, shape);
        fill(context, shape.color);
        break;
      case "dot":
        traceSweep(context, { ...shape, startDeg: 0, sweepDeg: 360 });
        fill(context, shape.color);
        break;
      case "label":
        paintLabel(context, shape);
        break;
    }
  }
}
