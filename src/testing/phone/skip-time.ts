/** Moves the monotonic clock ahead from now on, without running any timer. */
export function skipTime(ms: number): void {
  const aheadMs = performance.now() - Date.now() + ms;
  jest.spyOn(performance, "now").mockImplementation(() => Date.now() + aheadMs);
}

/** Node makes a timer of 0 ms wait a whole one, which thousands of steps add up. */
export function hurryZeroTimers(): void {
  const wait = setTimeout;
  Object.assign(globalThis, {
    setTimeout: (run: () => void, ms?: number) =>
      ms ? wait(run, ms) : setImmediate(run),
  });
}
