import type { SkCanvas } from "@shopify/react-native-skia";
import { useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { Drawing } from "@/components/drawing";
import type { Size } from "@/core/geometry/point";
import { paintWithSkia } from "@/core/overlay/paint-skia";
import type { ShapesAt } from "@/core/overlay/video-shapes";

interface PlayerOverlayProps {
  /** Null draws nothing. The canvas stays, as making one delays the first frame. */
  readonly shapesAt: ShapesAt | null;
  readonly atSec: number;
  readonly visible: boolean;
}

/** Paints the shapes that an export would burn in over the playing video. */
export function PlayerOverlay({
  shapesAt,
  atSec,
  visible,
}: PlayerOverlayProps) {
  const draw = useCallback(
    (canvas: SkCanvas, target: Size) => {
      if (shapesAt) paintWithSkia(canvas, shapesAt(atSec, target));
    },
    [shapesAt, atSec],
  );
  return (
    <View style={[StyleSheet.absoluteFill, { opacity: visible ? 1 : 0 }]}>
      <Drawing draw={draw} />
    </View>
  );
}
