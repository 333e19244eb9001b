// The latest errors, kept on the device for Technical details. Each is written
// at once, so it survives a crash. Nothing is ever sent.
import * as v from "valibot";
import { logStorage } from "@/core/device/diagnostics";
import { describeError } from "./describe-error";

const LoggedError = v.object({
  /** When it last happened, in UTC. */
  at: v.string(),
  /** What was being done, such as `camera.start`. */
  source: v.string(),
  message: v.string(),
  /** A repeat is counted, so that it cannot push other errors out. */
  count: v.number(),
});

export type LoggedError = v.InferOutput<typeof LoggedError>;

export const MAX_LOGGED_ERRORS = 50;

/** The whole log, until storage has taken it, which a full disk may not. */
let unsaved: readonly LoggedError[] | null = null;

/** Oldest first. */
export function loggedErrors(): readonly LoggedError[] {
  if (unsaved) return unsaved;
  try {
    return v.parse(v.array(LoggedError), JSON.parse(logStorage.read() ?? "[]"));
  } catch (error) {
    return [entryFor("log.read", error)];
  }
}

/** Records why something failed. It never throws. */
export function logError(source: string, cause: unknown): void {
  // eslint-disable-next-line no-restricted-syntax -- the log cannot log its own failure
  save(withEntry(loggedErrors(), entryFor(source, cause))).catch(() => {});
}

/** Resolves once no kill can bring the entries back, and rejects if one could. */
export const clearErrorLog = (): Promise<void> => save([]);

function entryFor(source: string, cause: unknown): LoggedError {
  const at = new Date().toISOString();
  return { at, source, message: describeError(cause), count: 1 };
}

function withEntry(log: readonly LoggedError[], entry: LoggedError) {
  const earlier = log.find(
    ({ source, message }) =>
      source === entry.source && message === entry.message,
  );
  return [
    ...log.filter((other) => other !== earlier),
    { ...entry, count: (earlier?.count ?? 0) + 1 },
  ].slice(-MAX_LOGGED_ERRORS);
}

async function save(log: readonly LoggedError[]): Promise<void> {
  unsaved = log;
  await logStorage.write(JSON.stringify(log));
  if (unsaved === log) unsaved = null;
}
