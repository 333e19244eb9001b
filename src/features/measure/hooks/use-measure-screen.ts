import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useAppInFront } from "@/core/device/app-state";
import { useKeepAwake } from "@/core/device/keep-awake";
import type { PoseFeed } from "@/core/device/pose-feed/pose-feed";
import { settings, useSettings } from "@/core/records/settings";
import { isPresent, useMeasure } from "@/features/measure/store/measure-store";
import {
  checkSpace,
  chooseMode,
  onBest,
  onDirection,
  onSample,
  setPresence,
} from "@/features/measure/store/measuring";

/** A video keeps the orientation that it began in, so the screen must too. */
function useOrientationLock(locked: boolean, landscape: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (!locked) return undefined;
    const stack = navigation.getParent();
    stack?.setOptions({ orientation: landscape ? "landscape" : "portrait_up" });
    return () => stack?.setOptions({ orientation: "default" });
  }, [navigation, locked, landscape]);
}

export function useMeasureScreen() {
  const focused = useIsFocused();
  const inFront = useAppInFront();
  const { width, height } = useWindowDimensions();
  const state = useMeasure();
  const { defaultMode, facing } = useSettings();
  const [attempt, setAttempt] = useState(0);
  const [modelFailed, setModelFailed] = useState(false);

  const present = isPresent(state);
  const filming = ["recording", "finishing"].includes(state.phase.kind);
  const landscape = width > height;

  useEffect(() => chooseMode(defaultMode), [defaultMode]);
  useEffect(() => setPresence(focused, inFront), [focused, inFront]);
  useEffect(() => () => setPresence(false, true), []);
  useEffect(() => {
    // Record looks again, and reports a disk that cannot be read.
    if (present) checkSpace().catch(() => {});
  }, [present]);
  useKeepAwake(present && state.camera.kind === "live");
  useOrientationLock(filming, landscape);

  const feed = useMemo(
    (): PoseFeed => ({
      round: state.round,
      onSample,
      onBest,
      onDirection,
      onModelFailure: () => setModelFailed(true),
    }),
    [state.round],
  );

  return {
    ...state,
    feed,
    facing,
    landscape,
    modelFailed,
    // A take that is ending needs its camera until the file is closed.
    cameraOn: present || filming,
    cameraKey: `${facing}-${attempt}`,
    flip: () =>
      settings.change({ facing: facing === "front" ? "back" : "front" }),
    retry: () => {
      setModelFailed(false);
      setAttempt(attempt + 1);
    },
  };
}

export type MeasureScreenModel = ReturnType<typeof useMeasureScreen>;
