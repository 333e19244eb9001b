import { useEffect, useMemo } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Camera, usePhotoOutput } from "react-native-vision-camera";
import {
  readLooseFile,
  removeLooseFiles,
} from "@/core/device/photo-picker/loose-file.native";
import type { PhotoCameraProps } from "./contract";

// The sensor's own 4:3 shape, to which the 35 mm equivalent refers. iOS would
// write HEIC by default, which Skia cannot read.
const PHOTO = {
  targetResolution: { width: 1920, height: 2560 },
  containerFormat: "jpeg",
} as const;

function Session({ onState }: PhotoCameraProps) {
  const output = usePhotoOutput(PHOTO);
  const outputs = useMemo(() => [output], [output]);

  useEffect(() => () => onState({ kind: "opening" }), [onState]);

  async function shoot(onExposure: () => void) {
    // Only the file is sure to carry Android's orientation.
    const { filePath } = await output.capturePhotoToFile(
      { flashMode: "off" },
      { onWillCapturePhoto: onExposure },
    );
    try {
      return await readLooseFile(filePath);
    } finally {
      await removeLooseFiles([filePath]);
    }
  }

  const ready = () => onState({ kind: "ready", isBackCamera: true, shoot });

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      resizeMode="contain"
      implementationMode="compatible"
      isActive
      device="back"
      outputs={outputs}
      // How the phone is held is ambiguous when it points at the floor.
      orientationSource="interface"
      mirrorMode="off"
      onStarted={ready}
      onError={() => onState({ kind: "unavailable", fault: "failed" })}
      onInterruptionStarted={() =>
        onState({ kind: "unavailable", fault: "busy" })
      }
      onInterruptionEnded={ready}
    />
  );
}

/**
 * On iOS the library notices a turned screen only when the phone itself turns.
 * A screen that locks to portrait would leave the photo a quarter turn off the
 * gravity reading, so the camera starts again.
 */
export function PhotoCamera(props: PhotoCameraProps) {
  const { width, height } = useWindowDimensions();
  return <Session key={width > height ? "wide" : "tall"} {...props} />;
}
