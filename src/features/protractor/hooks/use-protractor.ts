import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { askForTilt } from "@/core/device/tilt";
import {
  measurements,
  type ManualMeasurement,
} from "@/core/records/measurements";
import {
  openFromGallery,
  openSaved,
} from "@/features/protractor/data/open-photo";
import { useTask } from "./use-task";

export function useProtractor() {
  const navigation = useNavigation();
  const [busy, run] = useTask<"camera" | "gallery" | "list">();
  const all = measurements.useAll();

  async function edit(opening: Promise<boolean>) {
    if (await opening) navigation.navigate("ProtractorEditor");
  }

  return {
    // They are kept in the order they were made.
    newestFirst: useMemo(() => [...all].reverse(), [all]),
    choosing: busy === "gallery",
    take: () =>
      run("camera", async () => {
        await askForTilt();
        navigation.navigate("PhotoCapture");
      }),
    choose: () => run("gallery", () => edit(openFromGallery())),
    reopen: (saved: ManualMeasurement) =>
      run("list", () => edit(openSaved(saved))),
  };
}
