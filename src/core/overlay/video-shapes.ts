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
  const isPresent = (seconds: number) =>
    appearances.some((each) => isWithin(each, seconds, FRAME_SLACK_SEC));
  const { corner, covered } = placeCaption(
    style.caption,
    track.size,
    // Frames that did not count too: a foot past the edge puts her in a corner.
    track.frames.filter(
      ({ atSec }) => isWithin(span, atSec, FRAME_SLACK_SEC) && isPresent(atSec),
    ),
  );
  const hidden = splitAtGaps(covered, SHORTEST_SHOWING_SEC).map(spanOf);

  return (seconds, target) => {
    const view = track.at(seconds);
    // One missed frame must not blink the caption.
    const hasLegs =
      view.legs ??
      track.at(seconds - FRAME_SLACK_SEC).legs ??
      track.at(seconds + FRAME_SLACK_SEC).legs;
    if (!hasLegs || !isPresent(seconds)) return [];
    const legs = legShapes(view, { ...style, target });
    return hidden.some((each) => isWithin(each, seconds, FRAME_SLACK_SEC))
      ? legs
      : [...captionShapes(style.caption, corner, track.size, target), ...legs];
  };
}
