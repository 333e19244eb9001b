import { useDeferredValue } from "react";
import { useWindowDimensions } from "react-native";

/**
 * The `orientationSource` that keeps a VisionCamera's pictures upright as on
 * screen. On iOS the library reads the screen's orientation only when the phone
 * itself turns, and so misses a screen that locks or unlocks. Changing the
 * source for one render makes it read again.
 */
export function useInterfaceOrientationSource(): "interface" | "custom" {
  const { width, height } = useWindowDimensions();
  const landscape = width > height;
  return useDeferredValue(landscape) === landscape ? "interface" : "custom";
}
