import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { requestTiltPermission } from "@/core/device/tilt";
import { useTask } from "@/core/hooks/use-task";
import { logError } from "@/core/log/error-log";
import { notify } from "@/core/notices/notify";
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
  const { t } = useTranslation("protractor");
  const navigation = useNavigation();
  const [busy, run] = useTask<"camera" | "gallery" | "list">();
  const all = measurements.useAll();

  async function edit(opened: Promise<boolean>) {
    try {
      if (await opened) navigation.navigate("ProtractorEditor");
    } catch (error) {
      logError("protractor.openPhoto", error);
      notify({ tone: "problem", text: t("refused.failed") });
    }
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
