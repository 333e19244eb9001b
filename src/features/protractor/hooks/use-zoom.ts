import { useEffect, useMemo, useState } from "react";
import type {
  PanGestureConfig,
  PinchGestureConfig,
} from "react-native-gesture-handler";
import {
  useAnimatedReaction,
  useSharedValue,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useWheelZoom } from "@/core/device/mouse-and-keys";
import type { Point, Size } from "@/core/geometry/point";
import type { PhotoView } from "@/features/protractor/domain/photo-view";
import {
  applyZoom,
  FIT_TO_STAGE,
  placementOf,
} from "@/features/protractor/domain/zoom";

/**
 * Zoom by pinch or wheel, and pan by drag unless `isPanLocked`. The gestures
 * accumulate on the UI thread and reach React once a frame. A new view resets
 * the zoom, so that all its handles are in sight.
 */
export function useZoom(
  view: PhotoView,
  stage: Size,
  isPanLocked: SharedValue<boolean>,
) {
  const layout = useMemo(() => ({ content: view.size, stage }), [view, stage]);
  const live = useSharedValue(FIT_TO_STAGE);
  const [zoom, setZoom] = useState(FIT_TO_STAGE);
  useAnimatedReaction(
    () => live.get(),
    (latest) => scheduleOnRN(setZoom, latest),
  );
  useEffect(() => live.set(FIT_TO_STAGE), [live, view]);

  const { zoomAbout, pinch, pan } = useMemo(() => {
    const about = (by: number, at: Point) => {
      "worklet";
      live.set(applyZoom(live.get(), layout, { by, from: at, to: at }));
    };
    const pinchConfig: PinchGestureConfig = {
      onUpdate: ({ scaleChange, focalX, focalY }) => {
        "worklet";
        about(scaleChange, { x: focalX, y: focalY });
      },
    };
    const panConfig: PanGestureConfig = {
      averageTouches: true,
      onUpdate: ({ changeX, changeY }) => {
        "worklet";
        if (isPanLocked.get()) return;
        const to = { x: changeX, y: changeY };
        live.set(
          applyZoom(live.get(), layout, { by: 1, from: { x: 0, y: 0 }, to }),
        );
      },
    };
    return { zoomAbout: about, pinch: pinchConfig, pan: panConfig };
  }, [live, layout, isPanLocked]);

  return {
    placement: useMemo(() => placementOf(zoom, layout), [zoom, layout]),
    pinch,
    pan,
    wheelRef: useWheelZoom(zoomAbout),
  };
}
