/** Moves the monotonic clock ahead from now on, without running any timer. */
export function skipTime(ms: number): void {
  const aheadMs = performance.now() - Date.now() + ms;
  jest.spyOn(performance, "now").mockImplementation(() => Date.now() + aheadMs);
}
