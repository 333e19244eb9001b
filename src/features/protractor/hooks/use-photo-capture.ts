import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { PhotoCameraState } from "@/core/device/photo-camera";
import { useTiltReader } from "@/core/device/tilt";
import { useTask } from "@/core/hooks/use-task";
import { logError } from "@/core/log/error-log";
import { notify } from "@/core/notices/notify";
import { openFromCamera } from "@/features/protractor/data/open-photo";

/** Takes a photo, with the phone's tilt, and makes it the editor's input. */
export function usePhotoCapture(onTaken: () => void) {
  const { t } = useTranslation("protractor");
  const [camera, setCamera] = useState<PhotoCameraState>({ kind: "opening" });
  const [busy, run] = useTask<"shoot">();
  const readTilt = useTiltReader();

  async function shoot() {
    if (camera.kind !== "ready") return;
    let tilt = readTilt();
    try {
      // Read the tilt again, as the phone moves between the tap and the exposure.
      const jpeg = await camera.shoot(() => {
        tilt = readTilt();
      });
      if (await openFromCamera(jpeg, camera.isBackCamera ? tilt : null)) {
        onTaken();
      }
    } catch (error) {
      logError("protractor.takePhoto", error);
      notify({ tone: "problem", text: t("camera.shotFailed") });
    }
  }

  return {
    camera,
    setCamera,
    canShoot: camera.kind === "ready" && busy === null,
    shoot: () => run("shoot", shoot),
  };
}
