import {
  loadData,
  PaintStyle,
  Skia,
  StrokeCap,
  type SkCanvas,
  type SkFont,
  type SkPaint,
} from "@shopify/react-native-skia";
import boldFace from "@assets/fonts/SourceSans3-Bold.ttf";
import { layOutLabel, type Label, type Shape, type Sweep } from "./shapes";

// One paint and one font serve every drawing: in a browser, Skia's objects are
// never collected, so making them per frame would leak.
let tools: { readonly paint: SkPaint; readonly font: SkFont } | undefined;

/** Call once at launch. The font has Latin and Cyrillic letters only. */
export async function prepareSkiaPainter(): Promise<void> {
  if (tools) return;
  const typeface = await loadData(boldFace, (data) =>
    Skia.Typeface.MakeFreeTypeFaceFromData(data),
  );
  if (!typeface) throw new Error("The overlay's font could not be opened");
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setStrokeCap(StrokeCap.Round);
  tools = { paint, font: Skia.Font(typeface, 16) };
}

function preparedTools() {
  if (!tools) throw new Error("prepareSkiaPainter has not finished");
  return tools;
}

/** A stroke when given a width, otherwise a fill. */
function brush(color: string, strokeWidth?: number): SkPaint {
  const { paint } = preparedTools();
  paint.setColor(Skia.Color(color));
  paint.setStyle(strokeWidth ? PaintStyle.Stroke : PaintStyle.Fill);
  paint.setStrokeWidth(strokeWidth ?? 0);
  return paint;
}

function paintSweep(
  canvas: SkCanvas,
  sweep: Sweep,
  fill: boolean,
  paint: SkPaint,
) {
  const { center, radius, startDeg, sweepDeg } = sweep;
  const oval = {
    x: center.x - radius,
    y: center.y - radius,
    width: 2 * radius,
    height: 2 * radius,
  };
  canvas.drawArc(oval, startDeg, sweepDeg, fill, paint);
}

function paintLabel(canvas: SkCanvas, label: Label): void {
  const { font } = preparedTools();
  font.setSize(label.fontSize);
  const textWidth = font
    .getGlyphWidths(font.getGlyphIDs(label.text))
    .reduce((sum, width) => sum + width, 0);
  const { pill, pillRadius, pillColor, baseline } = layOutLabel(
    label,
    textWidth,
  );
  canvas.drawRRect(
    { rect: pill, rx: pillRadius, ry: pillRadius },
    brush(pillColor),
  );
  canvas.drawText(label.text, baseline.x, baseline.y, brush(label.color), font);
}

export function paintWithSkia(
  canvas: SkCanvas,
  shapes: readonly Shape[],
): void {
  for (const shape of shapes) {
    switch (shape.kind) {
      case "line": {
        const { from, to, color, width } = shape;
        canvas.drawLine(from.x, from.y, to.x, to.y, brush(color, width));
        break;
      }
      case "arc":
        paintSweep(canvas, shape, false, brush(shape.color, shape.width));
        break;
      case "wedge":
        paintSweep(canvas, shape, true, brush(shape.color));
        break;
      case "dot": {
        const { center, radius, color } = shape;
        canvas.drawCircle(center.x, center.y, radius, brush(color));
        break;
      }
      case "label":
        paintLabel(canvas, shape);
        break;
    }
  }
}
