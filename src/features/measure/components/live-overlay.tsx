// Draws the leg lines and the arc over the camera with Skia.
import type { SkCanvas } from "@shopify/react-native-skia";
import { useCallback } from "react";
import { useStore, type StoreApi } from "zustand";
import { Drawing } from "@/components/drawing";
import type { Size } from "@/core/geometry/point";
import { legShapes } from "@/core/overlay/leg-shapes";
import { paintWithSkia } from "@/core/overlay/paint-skia";
import { angleText } from "@/core/records/angle-text";
import { useSettings } from "@/core/records/settings";
import type { LiveView } from "@/features/measure/domain/reading";

interface LiveOverlayProps {
  readonly liveView: StoreApi<LiveView>;
  readonly flipped: boolean;
}

export function LiveOverlay({ liveView, flipped }: LiveOverlayProps) {
  // An empty room is one blank picture, not a new one for every frame.
  const view = useStore(liveView, ({ sample }) =>
    sample?.legs ? sample : null,
  );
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
