export interface LoggedError {
  readonly at: string;
  /** What was being done, such as `camera.start`. */
  readonly source: string;
  readonly message: string;
}

const MAX_ENTRIES = 50;

let entries: readonly LoggedError[] = [];

/** Records why something failed. It never throws. */
export function logError(source: string, cause: unknown): void {
  const at = new Date().toISOString();
  entries = [...entries, { at, source, message: String(cause) }].slice(
    -MAX_ENTRIES,
  );
}

/** Oldest first. */
export const loggedErrors = (): readonly LoggedError[] => entries;

export function clearErrorLog(): void {
  entries = [];
}
