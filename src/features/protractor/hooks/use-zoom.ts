import { useEffect, useMemo, useState } from "react";
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  type PanGestureConfig,
  type PinchGestureConfig,
} from "react-native-gesture-handler";
import { useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useWheelZoom } from "@/core/device/mouse-and-keys";
import type { Point } from "@/core/geometry/point";
import {
  placementOf,
  rezoomed,
  WHOLE,
  type Staging,
} from "@/features/protractor/domain/zoom";

/**
 * Pinch, drag and wheel. The gestures add up on the UI thread, and React hears
 * of them once a frame. Another picture starts whole. Memoise `staging`.
 */
export function useZoom(staging: Staging) {
  const live = useSharedValue(WHOLE);
  const [zoom, setZoom] = useState(WHOLE);
  useAnimatedReaction(
    () => live.get(),
    (latest) => scheduleOnRN(setZoom, latest),
  );
  useEffect(() => live.set(WHOLE), [live, staging.picture]);

  const { zoomAbout, pinch, pan } = useMemo(() => {
    const about = (by: number, at: Point) => {
      "worklet";
      live.set(rezoomed(live.get(), staging, { by, from: at, to: at }));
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
        const to = { x: changeX, y: changeY };
        live.set(
          rezoomed(live.get(), staging, { by: 1, from: { x: 0, y: 0 }, to }),
        );
      },
    };
    return { zoomAbout: about, pinch: pinchConfig, pan: panConfig };
  }, [live, staging]);

  return {
    placement: useMemo(() => placementOf(zoom, staging), [zoom, staging]),
    gesture: useSimultaneousGestures(
      usePinchGesture(pinch),
      usePanGesture(pan),
    ),
    wheelRef: useWheelZoom(zoomAbout),
  };
}
