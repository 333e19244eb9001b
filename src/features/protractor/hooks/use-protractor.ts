import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { requestTiltPermission } from "@/core/device/tilt";
import { useTask } from "@/core/hooks/use-task";
import {
  measurements,
  type ManualMeasurement,
} from "@/core/records/measurements";
import {
  openFromGallery,
  openSaved,
} from "@/features/protractor/data/open-photo";

/** Drives the Protractor tab: the saved list, and the three ways into the editor. */
export function useProtractor() {
  const navigation = useNavigation();
  const [busy, run] = useTask<"camera" | "gallery" | "list">();
  const all = measurements.useAll();

  async function edit(opened: Promise<boolean>) {
    if (await opened) navigation.navigate("ProtractorEditor");
  }

  return {
    // The store keeps them oldest first.
    newestFirst: useMemo(() => [...all].reverse(), [all]),
    choosing: busy === "gallery",
    take: () =>
      run("camera", async () => {
        await requestTiltPermission();
        navigation.navigate("PhotoCapture");
      }),
    choose: () => run("gallery", () => edit(openFromGallery())),
    reopen: (saved: ManualMeasurement) =>
      run("list", () => edit(openSaved(saved))),
  };
}
