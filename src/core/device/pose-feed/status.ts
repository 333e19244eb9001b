// What the running pose pipeline is doing, for code outside the feed's callbacks.
import { createStore } from "zustand";
import { until } from "@/core/device/waiting";
import type { Size } from "@/core/geometry/point";
import { logError } from "@/core/log/error-log";

export interface PoseStats {
  /** The camera's frames. */
  readonly size: Size;
  /** Frames analysed a second, the last time that someone was in view. */
  readonly fps: number | null;
  /** How long the second model's latest check took. */
  readonly verifyMs: number | null;
}

const MAX_WAIT_MS = 8000;
const FPS_WINDOW = 30;

const status = createStore(() => ({ isVerifyingHold: false }));

let size: Size | null = null;
let verifyMs: number | null = null;
let frameTimes: number[] = [];
let fps: number | null = null;

/**
 * Resolves once every hold so far has been delivered or refused, which needs no
 * further frames. Await it before changing `resetToken`. It never rejects.
 */
export async function holdsVerified(): Promise<void> {
  await until(
    status,
    ({ isVerifyingHold }) => (isVerifyingHold ? null : true),
    MAX_WAIT_MS,
  ).catch((error: unknown) => logError("pose.verifyHold", error));
}

/** The latest figures, kept after the camera stops. Null before the first frame. */
export function poseStats(): PoseStats | null {
  return size && { size, fps, verifyMs };
}

export function setVerifyingHold(isVerifyingHold: boolean): void {
  status.setState({ isVerifyingHold });
}

export function recordVerifyTime(ms: number): void {
  verifyMs = ms;
}

/** An empty room is analysed less often, so its frames are left out of the rate. */
export function recordFrame(frame: Size, atMs: number, hasPerson: boolean) {
  size = frame;
  const isRun = hasPerson && atMs - (frameTimes.at(-1) ?? atMs) < 1000;
  frameTimes = isRun ? [...frameTimes, atMs].slice(-FPS_WINDOW) : [];
  const spanMs = atMs - frameTimes[0];
  if (spanMs > 0) fps = (1000 * (frameTimes.length - 1)) / spanMs;
}
