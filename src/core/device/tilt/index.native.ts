// Reads the phone's tilt from Reanimated's gravity sensor.
import { SensorType, useAnimatedSensor } from "react-native-reanimated";
import { tiltFromGravity } from "@/core/geometry/tilt";
import type * as contract from "./contract";

const CONFIG = { interval: 20, adjustToInterfaceOrientation: false };

export const requestTiltPermission: typeof contract.requestTiltPermission =
  async () => {};

export const useTiltReader: typeof contract.useTiltReader = () => {
  const { sensor } = useAnimatedSensor(SensorType.GRAVITY, CONFIG);
  return () => {
    const gravity = sensor.get();
    // In m/s². A missing sensor leaves zeros.
    if (Math.hypot(gravity.x, gravity.y, gravity.z) < 1) return null;
    // A tablet may turn the screen although it is locked to portrait.
    return tiltFromGravity(gravity, gravity.interfaceOrientation);
  };
};
