import { useRef, useState } from "react";
import type { PanGestureConfig } from "react-native-gesture-handler";
import type { Point } from "@/core/geometry/point";

/**
 * Drags a point, which keeps its offset from the finger and so never jumps under
 * it. These callbacks set React's state; written inside `usePanGesture`, Babel
 * would turn them into worklets.
 */
export function useGrip(name: string, at: Point, onMove: (to: Point) => void) {
  const offset = useRef<Point>(at);
  const [held, setHeld] = useState(false);

  const follow = (finger: { absoluteX: number; absoluteY: number }) =>
    onMove({
      x: finger.absoluteX + offset.current.x,
      y: finger.absoluteY + offset.current.y,
    });

  const panConfig: PanGestureConfig = {
    testID: name,
    disableReanimated: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: ({ absoluteX, absoluteY }) => {
      offset.current = { x: at.x - absoluteX, y: at.y - absoluteY };
      setHeld(true);
    },
    onActivate: follow,
    onUpdate: follow,
    onFinalize: () => setHeld(false),
  };
  return { held, panConfig };
}
