// What the frame worklet reads from a VisionCamera frame.
import type { Image } from "react-native-nitro-image";
import { type Frame, HybridFrameConverter } from "react-native-vision-camera";
import { withLongSide } from "@/core/geometry/fit";
import type { CameraFrame } from "@/core/pose/estimator";
import { STILL_LONG_SIDE } from "./pose-feed";

/** Borrows the frame's pixels. Null when CameraX failed to convert it from YUV. */
export function borrowPixels(
  frame: Frame,
  android: boolean,
): CameraFrame | null {
  "worklet";
  const bgra = frame.pixelFormat === "rgb-bgra-8-bit";
  if (!bgra && frame.pixelFormat !== "rgb-rgba-8-bit") return null;
  // On Android the frame's own buffer may be a hardware one, with other rows.
  const plane = android ? frame.getPlanes()[0] : frame;
  const buffer = plane.getPixelBuffer();
  return {
    words: new Int32Array(buffer, 0, buffer.byteLength >> 2),
    width: frame.width,
    height: frame.height,
    stride: plane.bytesPerRow >> 2,
    bgra,
    timestampMs: Date.now(),
    source: frame.isMirrored ? "mirrored" : "plain",
  };
}

/** A small copy that outlives the frame, mirrored as the preview is. */
export function takeStill(frame: Frame): Image {
  "worklet";
  const { width, height } = withLongSide(frame, STILL_LONG_SIDE);
  const whole = HybridFrameConverter.convertFrameToImage(frame);
  // Asked for the same size, Android would hand back the same bitmap.
  if (width === frame.width && height === frame.height) return whole;
  const still = whole.resize(width, height);
  whole.dispose();
  return still;
}
