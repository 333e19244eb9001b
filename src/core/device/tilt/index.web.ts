// Reads the phone's tilt from `deviceorientation` events.
import { useEffect, useRef } from "react";
import { tiltFromGravity, type Vector } from "@/core/geometry/tilt";
import { logError } from "@/core/log/error-log";
import type * as contract from "./contract";

interface SafariOrientation {
  requestPermission?: () => Promise<PermissionState>;
}

export const requestTiltPermission: typeof contract.requestTiltPermission =
  async () => {
    const events = window.DeviceOrientationEvent as
      SafariOrientation | undefined;
    await events
      ?.requestPermission?.()
      .catch((error: unknown) => logError("tilt.requestPermission", error));
  };

/** A machine without the sensor sends one event, of nulls. */
function gravityOf({ beta, gamma }: DeviceOrientationEvent): Vector | null {
  if (beta === null || gamma === null) return null;
  const [pitch, roll] = [beta, gamma].map((deg) => (deg * Math.PI) / 180);
  return {
    x: Math.cos(pitch) * Math.sin(roll),
    y: -Math.sin(pitch),
    z: -Math.cos(pitch) * Math.cos(roll),
  };
}

export const useTiltReader: typeof contract.useTiltReader = () => {
  const gravity = useRef<Vector>(null);
  useEffect(() => {
    const listener = (event: DeviceOrientationEvent) => {
      gravity.current = gravityOf(event);
    };
    window.addEventListener("deviceorientation", listener);
    return () => window.removeEventListener("deviceorientation", listener);
  }, []);
  return () =>
    gravity.current &&
    tiltFromGravity(gravity.current, screen.orientation.angle);
};
