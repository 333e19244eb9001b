// Lays a caption out where the dancer needs the picture least, and keeps text clear
// of the parts that story apps cover.
import { fitInside } from "@/core/geometry/fit";
import type { Size } from "@/core/geometry/point";
import type { LegView } from "@/core/pose/live-sample";
import { colors } from "@/theme/tokens";
import { intrusion, type Box } from "./body-extent";
import { PILL, type Label, type Shape } from "./shapes";

/** Such as the mode, the held angle and the date. A line breaks only between parts. */
export type CaptionParts = readonly string[];

export interface Caption {
  /** Shown whenever none of `lifts` is. */
  readonly parts: CaptionParts;
  /** Each is shown during the lift around its time. In time order. */
  readonly lifts: readonly {
    readonly atSec: number;
    readonly parts: CaptionParts;
  }[];
}

/** A corner of the picture, or of the part of it that story apps leave clear. */
interface Place {
  readonly side: "left" | "right";
  readonly edge: "top" | "bottom";
  readonly isStorySafe: boolean;
}

/** In order of preference. */
const PLACES = [true, false].flatMap((isStorySafe) =>
  (["top", "bottom"] as const).flatMap((edge) =>
    (["left", "right"] as const).map((side) => ({ side, edge, isStorySafe })),
  ),
);

/** What story apps cover of an upright picture, as fractions of its height. */
const STORY_BARS = { top: 0.14, bottom: 0.2 };
/** The mean intrusion that is accepted to stay clear of them: a fingertip's. */
const STORY_BAR_COST = 0.04;

// In hundredths of the picture's short side.
const FONT_SIZE = 5.6;
const MARGIN = 2;
const LINE_HEIGHT = FONT_SIZE * PILL.height + 0.5;

/** Korean and Japanese start here; their letters are a whole font size wide. */
const FIRST_WIDE_LETTER = "\u3000";

function letterWidth(letter: string): number {
  if (letter >= FIRST_WIDE_LETTER) return 1;
  return /[\s·.,°]/.test(letter) ? 0.3 : 0.58;
}

/** An upper bound, as only a painter can measure text. */
const pillWidth = (text: string) =>
  FONT_SIZE *
  [...text].reduce((sum, each) => sum + letterWidth(each), 2 * PILL.padding);

const unitOf = ({ width, height }: Size) => Math.min(width, height) / 100;

function linesOf([first, ...rest]: CaptionParts, size: Size): string[] {
  const lines = [first];
  for (const part of rest) {
    const longer = `${lines[lines.length - 1]} · ${part}`;
    const fits = pillWidth(longer) + 2 * MARGIN <= size.width / unitOf(size);
    if (fits) lines[lines.length - 1] = longer;
    else lines.push(part);
  }
  return lines;
}

function textArea(size: Size, isStorySafe: boolean): Box {
  const { width, height } = size;
  const margin = MARGIN * unitOf(size);
  const hasBars = isStorySafe && height > width;
  return {
    left: margin,
    right: width - margin,
    top: hasBars ? STORY_BARS.top * height : margin,
    bottom: height - (hasBars ? STORY_BARS.bottom * height : margin),
  };
}

function captionBox(lines: readonly string[], place: Place, size: Size): Box {
  const width = Math.max(...lines.map(pillWidth)) * unitOf(size);
  const height = lines.length * LINE_HEIGHT * unitOf(size);
  const area = textArea(size, place.isStorySafe);
  const left = place.side === "left" ? area.left : area.right - width;
  const top = place.edge === "top" ? area.top : area.bottom - height;
  return { left, top, right: left + width, bottom: top + height };
}

/** The one place where the longest of these captions covers least of her. */
export function placeCaption(
  captions: readonly CaptionParts[],
  size: Size,
  views: readonly LegView[],
): Place {
  const longest = captions.reduce((a, b) =>
    pillWidth(b.join()) > pillWidth(a.join()) ? b : a,
  );
  const poses = views.flatMap(({ legs }) => (legs ? [legs] : []));
  const costs = PLACES.map((place) => {
    const box = captionBox(linesOf(longest, size), place, size);
    return poses.reduce(
      (cost, legs) => cost + intrusion(legs, box) / poses.length,
      place.isStorySafe ? 0 : STORY_BAR_COST,
    );
  });
  return PLACES[costs.indexOf(Math.min(...costs))];
}

/**
 * Adds the caption under her shapes, and moves their number clear of the story
 * bars. The picture, of `size`, is fitted whole and centred in `target`.
 */
export function withCaption(
  shapes: readonly Shape[],
  parts: CaptionParts,
  place: Place,
  { size, target }: { readonly size: Size; readonly target: Size },
): Shape[] {
  const { x, y, scale } = fitInside(size, target);
  const unit = unitOf(size) * scale;
  const lines = linesOf(parts, size);
  const box = captionBox(lines, place, size);
  const caption = lines.map((text, line): Label => ({
    kind: "label",
    text,
    center: {
      x: x + box[place.side] * scale,
      y: y + box.top * scale + (line + 0.5) * LINE_HEIGHT * unit,
    },
    align: place.side,
    within: target,
    fontSize: FONT_SIZE * unit,
    color: colors.onRoom,
  }));

  const area = textArea(size, true);
  function storySafe(label: Label): Label {
    const half = (label.fontSize * PILL.height) / 2;
    const highest = y + area.top * scale + half;
    const lowest = y + area.bottom * scale - half;
    const middle = Math.max(highest, Math.min(label.center.y, lowest));
    return { ...label, center: { x: label.center.x, y: middle } };
  }
  return [
    ...caption,
    ...shapes.map((each) => (each.kind === "label" ? storySafe(each) : each)),
  ];
}
