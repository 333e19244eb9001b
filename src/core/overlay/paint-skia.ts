// Draws shapes with Skia: the live view, the player, thumbnails and pictures.
import {
  loadData,
  PaintStyle,
  Skia,
  StrokeCap,
  type SkCanvas,
  type SkFont,
  type SkPaint,
} from "@shopify/react-native-skia";
import { FONT_FILES } from "./font-files";
import { layOutLabel, type Label, type Shape, type Sweep } from "./shapes";

// One paint and one set of fonts serve every drawing: in a browser, Skia's
// objects are never collected, so making them per frame would leak.
let resources:
  { readonly paint: SkPaint; readonly fonts: readonly SkFont[] } | undefined;

async function loadFont(file: (typeof FONT_FILES)[number]): Promise<SkFont> {
  const typeface = await loadData(file, (data) =>
    Skia.Typeface.MakeFreeTypeFaceFromData(data),
  );
  if (!typeface) throw new Error("An overlay font could not be opened");
  const font = Skia.Font(typeface, 16);
  // Hinted widths are whole pixels, which spaces small text unevenly.
  font.setLinearMetrics(true);
  return font;
}

async function loadResources(): Promise<void> {
  const fonts = await Promise.all(FONT_FILES.map(loadFont));
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setStrokeCap(StrokeCap.Round);
  resources = { paint, fonts };
}

/** Android's Skia never answers for a file that it cannot read. */
const LOAD_TIMEOUT_MS = 10_000;

let loading: Promise<void> | undefined;

export const isSkiaPainterReady = () => resources !== undefined;

/** Await it before painting. It loads the fonts once, or again after a failure. */
export async function prepareSkiaPainter(): Promise<void> {
  if (resources) return;
  await (loading ??= new Promise((resolve, reject) => {
    const late = new Error("The overlay's fonts did not load in time");
    const timer = setTimeout(() => reject(late), LOAD_TIMEOUT_MS);
    loadResources()
      .finally(() => {
        clearTimeout(timer);
        loading = undefined;
      })
      .then(resolve, reject);
  }));
}

function getResources() {
  if (!resources) throw new Error("prepareSkiaPainter has not finished");
  return resources;
}

/** A stroke when given a width, otherwise a fill. */
function paintFor(color: string, strokeWidth?: number): SkPaint {
  const { paint } = getResources();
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

/** Splits text into runs, each for the first font that has its letters. */
function fontRuns(text: string): { font: SkFont; text: string }[] {
  const { fonts } = getResources();
  const covers = (font: SkFont, part: string) =>
    !font.getGlyphIDs(part).includes(0);
  if (covers(fonts[0], text)) return [{ font: fonts[0], text }];
  return [...text].map((letter) => ({
    font: fonts.find((font) => covers(font, letter)) ?? fonts[0],
    text: letter,
  }));
}

const sum = (values: readonly number[]) => values.reduce((a, b) => a + b, 0);

function paintLabel(canvas: SkCanvas, label: Label): void {
  const runs = fontRuns(label.text);
  const widths = runs.map(({ font, text }) => {
    font.setSize(label.fontSize);
    return sum(font.getGlyphWidths(font.getGlyphIDs(text)));
  });
  const { pill, pillRadius, pillColor, baseline } = layOutLabel(
    label,
    sum(widths),
  );
  canvas.drawRRect(
    { rect: pill, rx: pillRadius, ry: pillRadius },
    paintFor(pillColor),
  );
  runs.forEach(({ font, text }, index) => {
    const x = baseline.x + sum(widths.slice(0, index));
    canvas.drawText(text, x, baseline.y, paintFor(label.color), font);
  });
}

export function paintWithSkia(
  canvas: SkCanvas,
  shapes: readonly Shape[],
): void {
  for (const shape of shapes) {
    switch (shape.kind) {
      case "line": {
        const { from, to, color, width } = shape;
        canvas.drawLine(from.x, from.y, to.x, to.y, paintFor(color, width));
        break;
      }
      case "arc":
        paintSweep(canvas, shape, false, paintFor(shape.color, shape.width));
        break;
      case "wedge":
        paintSweep(canvas, shape, true, paintFor(shape.color));
        break;
      case "dot": {
        const { center, radius, color } = shape;
        canvas.drawCircle(center.x, center.y, radius, paintFor(color));
        break;
      }
      case "label":
        paintLabel(canvas, shape);
        break;
    }
  }
}
