// Creates the controller, and tells it about focus, the app's state and Settings.
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { watchAppInFront } from "@/core/device/app-state";
import { useSettings } from "@/core/records/settings";
import { createMeasureController } from "@/features/measure/controller/measure-controller";

/** Call it above the permission gate, so that the mode outlives a revoked camera. */
export function useMeasureController() {
  const [controller] = useState(createMeasureController);
  const focused = useIsFocused();
  const defaultMode = useSettings((settings) => settings.defaultMode);

  useEffect(
    () => void controller.chooseMode(defaultMode),
    [controller, defaultMode],
  );
  // Android can pause the app and answer a permission request before any render.
  useEffect(
    () =>
      watchAppInFront((inFront) => controller.setPresence(focused, inFront)),
    [controller, focused],
  );
  useEffect(() => () => controller.setPresence(false, true), [controller]);
  return controller;
}
