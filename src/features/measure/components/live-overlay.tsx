import type { SkCanvas } from "@shopify/react-native-skia";
import { useCallback } from "react";
import { Drawing } from "@/components/drawing";
import type { Size } from "@/core/geometry/point";
import { legShapes } from "@/core/overlay/leg-shapes";
import { paintWithSkia } from "@/core/overlay/paint-skia";
import { angleText } from "@/core/records/angle-text";
import { useSettings } from "@/core/records/settings";
import { useLiveView } from "@/features/measure/store/live-view";

export function LiveOverlay({ flipped }: { readonly flipped: boolean }) {
  // An empty room is one blank picture, not a new one for every frame.
  const view = useLiveView(({ sample }) => (sample?.legs ? sample : null));
  const showSkeleton = useSettings((settings) => settings.showSkeleton);
  const draw = useCallback(
    (canvas: SkCanvas, target: Size) => {
      if (!view) return;
      const style = { target, flipped, showSkeleton, angleText };
      paintWithSkia(canvas, legShapes(view, style));
    },
    [view, flipped, showSkeleton],
  );
  return <Drawing draw={draw} />;
}
