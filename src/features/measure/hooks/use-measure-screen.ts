// Derives what the Measure screen shows from the controller's state.
import { useNavigation } from "@react-navigation/native";
import { useEffect, useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { useStore } from "zustand";
import { useKeepAwake } from "@/core/device/keep-awake";
import { sessions } from "@/core/records/sessions";
import { settings, useSettings } from "@/core/records/settings";
import { filedOffersOfToday, offersAmong } from "@/core/sessions/offers";
import type { MeasureController } from "@/features/measure/controller/measure-controller";
import { emptyGroup, shownBest } from "@/features/measure/domain/hold-group";
import { isPresent, isTake } from "@/features/measure/domain/measure-state";

/** On a screen whose long side is shorter, the figures give some room to the picture. */
const COMPACT_BELOW = 700;

const NO_HOLDS = emptyGroup("");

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

export function useMeasureScreen(controller: MeasureController) {
  const state = useStore(controller.store);
  const { phase, camera, mode, resetToken } = state;
  const { width, height } = useWindowDimensions();
  const facing = useSettings((now) => now.facing);
  const firstRunDone = useSettings((now) => now.firstRunDone);

  const present = isPresent(state);
  const inTake = isTake(phase) || phase.kind === "finishing";
  const landscape = width > height;
  const group = "group" in phase ? phase.group : NO_HOLDS;

  useKeepAwake(present && camera.kind === "live");
  useOrientationLock(inTake, landscape);

  const feed = useMemo(
    () => controller.feed(resetToken),
    [controller, resetToken],
  );
  // While another screen is in front, its edits must not render this one.
  const history = sessions.useAll((all) => (present ? all : null));
  const filedOffers = useMemo(
    () => filedOffersOfToday(history ?? []),
    [history],
  );
  const offers = [...(inTake ? [] : filedOffers), ...offersAmong(group.drafts)];

  return {
    ...state,
    controller,
    feed,
    facing,
    landscape,
    compact: Math.max(width, height) < COMPACT_BELOW,
    inTake,
    // A take that is ending needs its camera until the file is closed.
    cameraActive: present || isTake(phase),
    best: shownBest(group, mode),
    latestHold: group.latest,
    /** The newest; the next shows when it has been answered. */
    offer: offers.at(-1),
    /** The set-up advice is hidden after the first hold, to enlarge the picture. */
    settingUp: !inTake && group.drafts.length === 0,
    showsFirstHint: !firstRunDone && !inTake,
    dismissFirstHint: () => settings.change({ firstRunDone: true }),
    flip: () =>
      settings.change({ facing: facing === "front" ? "back" : "front" }),
  };
}

export interface ScreenProps {
  readonly screen: ReturnType<typeof useMeasureScreen>;
}
