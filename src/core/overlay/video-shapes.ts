// What is drawn over a recorded video, in the preview and in the export alike.
import type { Size } from "@/core/geometry/point";
import { captionShapes, placeCaption, type Caption } from "./caption";
import { legShapes, type LegStyle } from "./leg-shapes";
import { findAppearances, isWithin, spanOf, splitAtGaps } from "./presence";
import type { Shape } from "./shapes";
import type { OverlayTrack, Span } from "./track";

export interface OverlayStyle extends Omit<LegStyle, "target" | "flipped"> {
  readonly caption: Caption;
}

/** The video is taken to be fitted whole and centred in `target`. */
export type ShapesAt = (seconds: number, target: Size) => Shape[];

/** Covers the time between two of a track's thinned frames. */
const FRAME_SLACK_SEC = 0.2;
/** The caption stays hidden over shorter gaps than this, so that it does not blink. */
const SHORTEST_SHOWING_SEC = 2;

/**
 * Nothing is drawn while the dancer is out of the picture. The caption keeps
 * one corner for the whole span, and hides whenever she moves into it.
 */
export function videoShapes(
  track: OverlayTrack,
  span: Span,
  style: OverlayStyle,
): ShapesAt {
  const appearances = findAppearances(track);
  const { corner, covered } = placeCaption(
    style.caption,
    track.size,
    appearances
      .flatMap(({ frames }) => frames)
      .filter(({ atSec }) => isWithin(span, atSec, FRAME_SLACK_SEC)),
  );
  const hidden = splitAtGaps(covered, SHORTEST_SHOWING_SEC).map(spanOf);

  return (seconds, target) => {
    const isNow = (stretch: Span) =>
      isWithin(stretch, seconds, FRAME_SLACK_SEC);
    const isInView =
      appearances.some(isNow) &&
      // One missed frame must not blink the caption.
      [0, -FRAME_SLACK_SEC, FRAME_SLACK_SEC].some(
        (offset) => track.at(seconds + offset).legs,
      );
    if (!isInView) return [];
    const legs = legShapes(track.at(seconds), { ...style, target });
    return hidden.some(isNow)
      ? legs
      : [...captionShapes(style.caption, corner, track.size, target), ...legs];
  };
}
