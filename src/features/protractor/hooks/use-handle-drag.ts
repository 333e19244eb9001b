// Drags the stage's handles with one pan gesture.
import { useRef, useState } from "react";
import type { PanGestureConfig } from "react-native-gesture-handler";
import type { SharedValue } from "react-native-reanimated";
import { distance, type Point } from "@/core/geometry/point";
import { sizes } from "@/theme/tokens";

export interface DraggableHandle {
  /** Its centre, in stage pixels. */
  readonly at: Point;
  readonly moveTo: (to: Point) => void;
}

interface Drag {
  readonly index: number;
  readonly handleStart: Point;
  readonly fingerStart: Point;
  movedPx: number;
}

interface Finger {
  readonly absoluteX: number;
  readonly absoluteY: number;
  readonly numberOfPointers: number;
}

/** Reaches the corners of a handle's square touch target. */
const GRAB_RADIUS = sizes.touch / Math.SQRT2;
/** A first finger that moved less than this was the start of a pinch. */
const PINCH_SLOP = 16;

/**
 * Drags the handle nearest the finger. A gesture on each handle would block a pinch
 * that starts there, and would pick the wrong one of two overlapping handles.
 * This returns a config because its callbacks set React state: written inside
 * `usePanGesture`, Babel would turn them into worklets.
 */
export function useHandleDrag(
  handles: readonly DraggableHandle[],
  isDragging: SharedValue<boolean>,
): { config: PanGestureConfig; heldAt?: Point } {
  const drag = useRef<Drag>(null);
  const [held, setHeld] = useState(-1);

  function release() {
    drag.current = null;
    isDragging.set(false);
    setHeld(-1);
  }

  function follow({ absoluteX, absoluteY, numberOfPointers }: Finger) {
    if (!drag.current) return;
    const { index, handleStart, fingerStart, movedPx } = drag.current;
    if (numberOfPointers > 1) {
      if (movedPx > 0 && movedPx < PINCH_SLOP) {
        handles[index]?.moveTo(handleStart);
      }
      return release();
    }
    // The handle keeps its offset from the finger, so it never jumps.
    const to = {
      x: handleStart.x + absoluteX - fingerStart.x,
      y: handleStart.y + absoluteY - fingerStart.y,
    };
    drag.current.movedPx = Math.max(movedPx, distance(handleStart, to));
    if (drag.current.movedPx > 0) handles[index]?.moveTo(to);
  }

  const config: PanGestureConfig = {
    testID: "handle-drag",
    disableReanimated: true,
    minDistance: 0,
    onBegin: ({ x, y, absoluteX, absoluteY }) => {
      const distances = handles.map(({ at }) => distance(at, { x, y }));
      const nearest = Math.min(...distances);
      if (nearest > GRAB_RADIUS) return;
      const index = distances.indexOf(nearest);
      drag.current = {
        index,
        handleStart: handles[index].at,
        fingerStart: { x: absoluteX, y: absoluteY },
        movedPx: 0,
      };
      isDragging.set(true);
      setHeld(index);
    },
    onActivate: follow,
    onUpdate: follow,
    onFinalize: release,
  };
  return { config, heldAt: handles[held]?.at };
}
