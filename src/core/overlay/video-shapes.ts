import { fitInside } from "@/core/geometry/fit";
import { colors } from "@/theme/tokens";
import { legShapes, type LegStyle } from "./leg-shapes";
import type { Shape } from "./shapes";
import type { TrackMoment } from "./track";

export interface VideoStyle extends Omit<LegStyle, "flipped"> {
  /** The word before the best angle. */
  readonly bestLabel: string;
}

/**
 * The overlay of a recorded video, in the player and in an export: the legs,
 * and in the top left corner the reading over the best so far.
 */
export function videoShapes(
  { view, bestDeg }: TrackMoment,
  style: VideoStyle,
): Shape[] {
  const frame = fitInside(view.size, style.target);
  const unit = Math.min(frame.width, frame.height) / 100;
  const figure = (text: string, y: number, size: number, color: string) => ({
    kind: "label" as const,
    text,
    center: { x: frame.x + 23 * unit, y: frame.y + y * unit },
    within: style.target,
    fontSize: size * unit,
    color,
  });
  const reading =
    view.angleDeg === null
      ? figure("–°", 10, 10, colors.greyLine)
      : figure(style.angleText(view.angleDeg), 10, 10, colors.onRoom);
  const best = (degrees: number) =>
    figure(
      `${style.bestLabel} ${style.angleText(degrees)}`,
      22,
      5.5,
      colors.arc,
    );
  return [
    ...legShapes(view, style),
    reading,
    ...(bestDeg === null ? [] : [best(bestDeg)]),
  ];
}
