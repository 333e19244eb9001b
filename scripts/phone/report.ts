/** Prints one check's result. Any fault fails the command. */
export function report(what: string, faults: readonly string[]): void {
  console.log(`${faults.length === 0 ? "ok  " : "FAIL"} ${what}`);
  for (const fault of faults) console.log(fault.replace(/^/gm, "       "));
  if (faults.length > 0) process.exitCode = 1;
}

/** Runs a check that rejects with its fault. Returns its result, if it passed. */
export async function attempt<T>(
  what: string,
  check: () => Promise<T>,
): Promise<T | undefined> {
  const startMs = Date.now();
  try {
    const result = await check();
    report(`${what} (${((Date.now() - startMs) / 1000).toFixed(1)} s)`, []);
    return result;
  } catch (error) {
    report(what, [(error as Error).message]);
    return undefined;
  }
}
