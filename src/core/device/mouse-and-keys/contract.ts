import type { RefCallback } from "react";
import type { View } from "react-native";
import type { Point } from "@/core/geometry/point";

// Each hook gives a view's `ref`. On a phone they do nothing.

/** A wheel, or a pinch on a trackpad: how much to enlarge, about which point of the view. */
export declare function useWheelZoom(
  onZoom: (by: number, at: Point) => void,
): RefCallback<View> | undefined;

/** An arrow key while the view has the focus: one step, or ten with Shift. */
export declare function useArrowKeys(
  onStep: (step: Point) => void,
): RefCallback<View> | undefined;
