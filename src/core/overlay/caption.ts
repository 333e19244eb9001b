// Lays a caption out in the corner of the picture that the dancer needs least.
import { fitInside } from "@/core/geometry/fit";
import type { Size } from "@/core/geometry/point";
import type { LegView } from "@/core/pose/live-sample";
import { colors } from "@/theme/tokens";
import { mayTouch, type Box } from "./body-extent";
import { PILL, type Label } from "./shapes";

/** The mode and the best angle, then the date. */
export type Caption = readonly [string, string];

export interface Corner {
  readonly side: "left" | "right";
  readonly edge: "top" | "bottom";
}

/** In order of preference: the floor is emptier than the air above her. */
const CORNERS: readonly Corner[] = [
  { edge: "bottom", side: "left" },
  { edge: "bottom", side: "right" },
  { edge: "top", side: "left" },
  { edge: "top", side: "right" },
];

// In hundredths of the picture's short side.
const FONT_SIZES = [3.8, 3];
const MARGIN = 2;
const LINE_GAP = 0.5;
const LINE_HEIGHTS = FONT_SIZES.map((size) => size * PILL.height);
const HEIGHT = LINE_HEIGHTS[0] + LINE_GAP + LINE_HEIGHTS[1];

/** Korean and Japanese start here; their letters are a whole font size wide. */
const FIRST_WIDE_LETTER = "\u3000";

/** An upper bound in font sizes, as only a painter can measure text. */
const widestText = (text: string) =>
  [...text].reduce(
    (sum, letter) => sum + (letter >= FIRST_WIDE_LETTER ? 1 : 0.52),
    0,
  );

/** Where the caption lies in a picture of this size. */
export function captionBox(caption: Caption, corner: Corner, size: Size): Box {
  const unit = Math.min(size.width, size.height) / 100;
  const widths = caption.map(
    (text, line) => (widestText(text) + 2 * PILL.padding) * FONT_SIZES[line],
  );
  const [width, height] = [Math.max(...widths) * unit, HEIGHT * unit];
  const margin = MARGIN * unit;
  const left = corner.side === "left" ? margin : size.width - margin - width;
  const top = corner.edge === "top" ? margin : size.height - margin - height;
  return { left, top, right: left + width, bottom: top + height };
}

/** The corner that covers her in the fewest of the views, with those views. */
export function placeCaption<View extends LegView>(
  caption: Caption,
  size: Size,
  views: readonly View[],
): { readonly corner: Corner; readonly covered: readonly View[] } {
  let best = { corner: CORNERS[0], covered: views.filter(({ legs }) => legs) };
  for (const corner of CORNERS) {
    if (best.covered.length === 0) break;
    const box = captionBox(caption, corner, size);
    const covered = views.filter(({ legs }) => legs && mayTouch(legs, box));
    if (covered.length < best.covered.length) best = { corner, covered };
  }
  return best;
}

/** For a picture of `size` that is fitted whole and centred in `target`. */
export function captionShapes(
  caption: Caption,
  corner: Corner,
  size: Size,
  target: Size,
): Label[] {
  const frame = fitInside(size, target);
  const unit = Math.min(frame.width, frame.height) / 100;
  const box = captionBox(caption, corner, frame);
  const middles = [
    box.top + (LINE_HEIGHTS[0] * unit) / 2,
    box.bottom - (LINE_HEIGHTS[1] * unit) / 2,
  ];
  return caption.map((text, line) => ({
    kind: "label",
    text,
    center: { x: frame.x + box[corner.side], y: frame.y + middles[line] },
    align: corner.side,
    within: target,
    fontSize: FONT_SIZES[line] * unit,
    color: colors.onRoom,
  }));
}
