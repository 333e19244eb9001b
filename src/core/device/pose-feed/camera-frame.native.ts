// Reads a VisionCamera frame's pixels and capture time, inside the frame worklet.
import type { Frame } from "react-native-vision-camera";
import type { CameraFrame } from "@/core/pose/pose-frame";
import { type CaptureClock, captureTimeMs } from "./capture-clock";

/** Valid until the frame is disposed. Null when CameraX failed to convert it from YUV. */
export function readFrame(
  frame: Frame,
  android: boolean,
  clock: CaptureClock,
  camera: string,
): CameraFrame | null {
  "worklet";
  const bgra = frame.pixelFormat === "rgb-bgra-8-bit";
  if (!bgra && frame.pixelFormat !== "rgb-rgba-8-bit") return null;
  // On Android the frame's own buffer may be a hardware one, with other rows.
  const plane = android ? frame.getPlanes()[0] : frame;
  const buffer = plane.getPixelBuffer();
  // Nanoseconds on Android, seconds on iOS.
  const cameraMs = android ? frame.timestamp / 1e6 : frame.timestamp * 1000;
  return {
    words: new Int32Array(buffer, 0, buffer.byteLength >> 2),
    width: frame.width,
    height: frame.height,
    stride: plane.bytesPerRow >> 2,
    bgra,
    isShownMirrored: frame.isMirrored,
    // A worklet runtime's `performance.now()` reads the same clock as the JS thread's.
    timestampMs: captureTimeMs(clock, cameraMs, performance.now()),
    // The flag alone misses a flip on iOS, which mirrors the pixels themselves.
    source: frame.isMirrored ? `${camera}, mirrored` : camera,
  };
}
