// What is drawn over a recorded video, in the preview and in the export alike.
import type { Size } from "@/core/geometry/point";
import { placeCaption, withCaption, type Caption } from "./caption";
import { legShapes, type LegStyle } from "./leg-shapes";
import { findAppearances, isWithin, sampleOf } from "./presence";
import type { Shape } from "./shapes";
import { movementAt } from "./spans/movement";
import { sliceByTime, type OverlayTrack, type Span } from "./track";

export interface OverlayStyle extends Omit<LegStyle, "target" | "flipped"> {
  readonly caption: Caption;
}

/** The video is taken to be fitted whole and centred in `target`. */
export type ShapesAt = (seconds: number, target: Size) => Shape[];

/** Covers the time between two of a track's thinned frames. */
const FRAME_SLACK_SEC = 0.2;
/** A lift's caption stays through a shorter pause, so that it does not flicker. */
const SHORTEST_PAUSE_SEC = 2;

/** When the caption's text changes, as a subtitle track would list it. */
function cuesOf(track: OverlayTrack, span: Span, caption: Caption) {
  const cues = [{ fromSec: -Infinity, parts: caption.parts }];
  let last = { atSec: -Infinity, end: span.start };
  for (const { atSec, parts } of caption.lifts) {
    const { start, end } = movementAt(track, atSec);
    if (start - last.end >= SHORTEST_PAUSE_SEC) {
      cues.push({ fromSec: last.end, parts: caption.parts });
      cues.push({ fromSec: start, parts });
    } else if (cues.length === 1) {
      cues.push({ fromSec: -Infinity, parts });
    } else {
      // Two holds share a lift when the leg is carried round.
      const sum = Math.min(last.end, atSec) + Math.max(start, last.atSec);
      cues.push({ fromSec: sum / 2, parts });
    }
    last = { atSec, end };
  }
  if (span.end - last.end >= SHORTEST_PAUSE_SEC) {
    cues.push({ fromSec: last.end, parts: caption.parts });
  }
  return cues;
}

/**
 * The caption shows in one place for the whole span. No lines are drawn while the
 * dancer is out of the picture.
 */
export function videoShapes(
  track: OverlayTrack,
  span: Span,
  style: OverlayStyle,
): ShapesAt {
  const appearances = findAppearances(track);
  const isPresent = (seconds: number) =>
    appearances.some((each) => isWithin(each, seconds, FRAME_SLACK_SEC));
  const latestFirst = cuesOf(track, span, style.caption).reverse();
  const place = placeCaption(
    latestFirst.map(({ parts }) => parts),
    track.size,
    // Frames that did not count too: a foot past the edge puts her in a corner.
    sampleOf(sliceByTime(track.frames, span)).filter(({ atSec }) =>
      isPresent(atSec),
    ),
  );

  return (seconds, target) => {
    const { parts } =
      latestFirst.find(({ fromSec }) => fromSec <= seconds) ?? style.caption;
    const legs = isPresent(seconds)
      ? legShapes(track.at(seconds), { ...style, target })
      : [];
    return withCaption(legs, parts, place, { size: track.size, target });
  };
}
