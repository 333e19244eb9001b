// The protractor's camera on a phone: a VisionCamera session with a photo output.
import { useEffect, useMemo, useRef } from "react";
import { StyleSheet } from "react-native";
import { Camera, usePhotoOutput } from "react-native-vision-camera";
import type { CameraFault } from "@/core/device/camera";
import { OPEN_TIMEOUT_MS } from "@/core/device/camera/camera-monitor";
import { useInterfaceOrientationSource } from "@/core/device/camera/use-interface-orientation.native";
import {
  readTempFile,
  removeTempFiles,
} from "@/core/device/photo-picker/temp-files.native";
import { logError } from "@/core/log/error-log";
import type { PhotoCameraProps } from "./contract";

// The sensor's own 4:3 shape, to which the 35 mm equivalent refers. iOS would
// write HEIC by default, which Skia cannot read.
const PHOTO = {
  targetResolution: { width: 1920, height: 2560 },
  containerFormat: "jpeg",
} as const;

export function PhotoCamera({ onState }: PhotoCameraProps) {
  const output = usePhotoOutput(PHOTO);
  const outputs = useMemo(() => [output], [output]);
  const orientationSource = useInterfaceOrientationSource();

  const openTimeout = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    openTimeout.current = setTimeout(() => {
      logError("photoCamera.neverOpened", `No start in ${OPEN_TIMEOUT_MS} ms`);
      onState({ kind: "unavailable", fault: "neverOpened" });
    }, OPEN_TIMEOUT_MS);
    return () => {
      clearTimeout(openTimeout.current);
      onState({ kind: "opening" });
    };
  }, [onState]);

  async function shoot(onExposure: () => void) {
    // Only the file is sure to carry Android's orientation.
    const { filePath } = await output.capturePhotoToFile(
      { flashMode: "off" },
      { onWillCapturePhoto: onExposure },
    );
    try {
      return await readTempFile(filePath);
    } finally {
      await removeTempFiles([filePath]);
    }
  }

  function ready() {
    clearTimeout(openTimeout.current);
    onState({ kind: "ready", isBackCamera: true, shoot });
  }

  function fail(fault: CameraFault, cause: unknown) {
    clearTimeout(openTimeout.current);
    logError(`photoCamera.${fault}`, cause);
    onState({ kind: "unavailable", fault });
  }

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      resizeMode="contain"
      implementationMode="compatible"
      isActive
      device="back"
      outputs={outputs}
      // How the phone is held is ambiguous when it points at the floor.
      orientationSource={orientationSource}
      mirrorMode="off"
      onStarted={ready}
      onError={(error) => fail("failed", error)}
      onInterruptionStarted={(reason) => fail("busy", `Interrupted: ${reason}`)}
      onInterruptionEnded={ready}
    />
  );
}
