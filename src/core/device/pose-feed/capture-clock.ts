// Converts a camera's timestamps to `performance.now()`. Some phones stamp frames on
// that same clock. For the rest, the offset is the smallest delay seen so far.

export interface CaptureClock {
  offsetMs: number;
}

/** A longer delay means that the clocks differ, or have moved apart during sleep. */
const MAX_DELAY_MS = 1000;

export function createCaptureClock(): CaptureClock {
  "worklet";
  return { offsetMs: 0 };
}

export function captureTimeMs(
  clock: CaptureClock,
  cameraMs: number,
  nowMs: number,
): number {
  "worklet";
  const delayMs = nowMs - cameraMs - clock.offsetMs;
  if (delayMs < 0 || delayMs > MAX_DELAY_MS) clock.offsetMs += delayMs;
  return cameraMs + clock.offsetMs;
}
