import type { SkCanvas } from "@shopify/react-native-skia";
import { useCallback } from "react";
import { Drawing } from "@/components/drawing";
import type { Size } from "@/core/geometry/point";
import { paintWithSkia } from "@/core/overlay/paint-skia";
import type { ShapesAt } from "@/core/overlay/video-shapes";

interface PlayerOverlayProps {
  /** Null draws nothing. The canvas stays, as making one delays the first frame. */
  readonly shapesAt: ShapesAt | null;
  readonly atSec: number;
}

/** Paints the shapes that an export would burn in over the playing video. */
export function PlayerOverlay({ shapesAt, atSec }: PlayerOverlayProps) {
  const draw = useCallback(
    (canvas: SkCanvas, target: Size) => {
      if (shapesAt) paintWithSkia(canvas, shapesAt(atSec, target));
    },
    [shapesAt, atSec],
  );
  return <Drawing draw={draw} />;
}
