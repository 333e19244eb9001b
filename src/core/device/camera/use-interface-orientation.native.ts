// Works around VisionCamera missing changes of the screen's orientation on iOS.
import { useDeferredValue } from "react";
import { useWindowDimensions } from "react-native";
import { useAppActive } from "@/core/device/app-state";

/**
 * The `orientationSource` that keeps a VisionCamera's pictures upright as on
 * screen. On iOS the library reads the screen's orientation only when the phone
 * itself turns, and gets none while the app is inactive, as it is just after a
 * permission prompt. So it misses a screen that locks or unlocks, too. Changing
 * the source, even for one render, makes it read again.
 */
export function useInterfaceOrientationSource(): "interface" | "custom" {
  const { width, height } = useWindowDimensions();
  const landscape = width > height;
  const settled = useDeferredValue(landscape) === landscape;
  return useAppActive() && settled ? "interface" : "custom";
}
