// Creates the controller, and tells it about focus, the app's state and Settings.
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useAppInFront } from "@/core/device/app-state";
import { useSettings } from "@/core/records/settings";
import { createMeasureController } from "@/features/measure/controller/measure-controller";

/** Call it above the permission gate, so that the mode outlives a revoked camera. */
export function useMeasureController() {
  const [controller] = useState(createMeasureController);
  const focused = useIsFocused();
  const inFront = useAppInFront();
  const defaultMode = useSettings((settings) => settings.defaultMode);

  useEffect(
    () => controller.setDefaultMode(defaultMode),
    [controller, defaultMode],
  );
  useEffect(
    () => controller.setPresence(focused, inFront),
    [controller, focused, inFront],
  );
  useEffect(() => () => controller.setPresence(false, true), [controller]);
  return controller;
}
