// Derives what the Measure screen shows from the controller's state.
import { useNavigation } from "@react-navigation/native";
import { useEffect, useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { useStore } from "zustand";
import { useKeepAwake } from "@/core/device/keep-awake";
import { settings, useSettings } from "@/core/records/settings";
import type { MeasureController } from "@/features/measure/controller/measure-controller";
import {
  isInTake,
  isPresent,
  isRecording,
} from "@/features/measure/domain/measure-state";

/** On a screen whose long side is shorter, the figures give some room to the picture. */
const COMPACT_BELOW = 700;

/** Hides the tab bar, and locks the orientation, as a video keeps the one it began in. */
function useTakeOptions(inTake: boolean, landscape: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (!inTake) return undefined;
    const stack = navigation.getParent();
    navigation.setOptions({ tabBarStyle: { display: "none" } });
    stack?.setOptions({ orientation: landscape ? "landscape" : "portrait_up" });
    return () => {
      navigation.setOptions({ tabBarStyle: undefined });
      stack?.setOptions({ orientation: "default" });
    };
  }, [navigation, inTake, landscape]);
}

export function useMeasureScreen(controller: MeasureController) {
  const state = useStore(controller.store);
  const { phase, camera, resetToken } = state;
  const { width, height } = useWindowDimensions();
  const facing = useSettings((now) => now.facing);
  const firstRunDone = useSettings((now) => now.firstRunDone);

  const present = isPresent(state);
  const inTake = isInTake(state);
  const landscape = width > height;
  const settingUp = !inTake && state.latestHoldId === null;

  useKeepAwake(present && camera.kind === "live");
  useTakeOptions(inTake, landscape);

  const feed = useMemo(
    () => controller.feed(resetToken),
    [controller, resetToken],
  );

  return {
    ...state,
    controller,
    feed,
    facing,
    landscape,
    compact: Math.max(width, height) < COMPACT_BELOW,
    inTake,
    // A take that is ending needs its camera until the file is closed. After
    // that, its frames would only delay Summary.
    cameraActive: inTake ? isRecording(phase) : present,
    /** The set-up advice is hidden after the first hold, to enlarge the picture. */
    settingUp,
    showsFirstHint: settingUp && !firstRunDone,
    dismissFirstHint: () => settings.change({ firstRunDone: true }),
    flip: () =>
      settings.change({ facing: facing === "front" ? "back" : "front" }),
  };
}

export interface ScreenProps {
  readonly screen: ReturnType<typeof useMeasureScreen>;
}
