import type { SkCanvas } from "@shopify/react-native-skia";
import { useCallback, useMemo } from "react";
import { Drawing } from "@/components/drawing";
import type { Size } from "@/core/geometry/point";
import { paintWithSkia } from "@/core/overlay/paint-skia";
import type { OverlayTrack, Span } from "@/core/overlay/track";
import { videoShapes, type OverlayStyle } from "@/core/overlay/video-shapes";

interface PlayerOverlayProps {
  readonly track: OverlayTrack;
  readonly span: Span;
  readonly style: OverlayStyle;
  /** Null draws nothing. The canvas stays, as making one delays the first frame. */
  readonly atSec: number | null;
}

/** Paints the shapes that an export would burn in over the playing video. */
export function PlayerOverlay({
  track,
  span: { start, end },
  style: { showSkeleton, angleText, caption },
  atSec,
}: PlayerOverlayProps) {
  const [title, date] = caption;
  const drawn = atSec !== null;
  // Placing the caption reads the whole span, so it must not happen per frame.
  const shapesAt = useMemo(
    () =>
      drawn &&
      videoShapes(
        track,
        { start, end },
        {
          showSkeleton,
          angleText,
          caption: [title, date],
        },
      ),
    [drawn, track, start, end, showSkeleton, angleText, title, date],
  );
  const draw = useCallback(
    (canvas: SkCanvas, target: Size) => {
      if (shapesAt && atSec !== null)
        paintWithSkia(canvas, shapesAt(atSec, target));
    },
    [shapesAt, atSec],
  );
  return <Drawing draw={draw} />;
}
