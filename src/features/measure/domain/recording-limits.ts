// Limits on a take's length and on the disk space that it may use.

export const MAX_TAKE_SECONDS = 600;

/** With no hold yet, a Stop this soon is the second tap of a double tap on Record. */
export const MIN_TAKE_MS = 700;

const BYTES_NEEDED_TO_RECORD = 200e6;

/** Left free for the file's index, the records and the system itself. */
const RESERVE_BYTES = 100e6;

export const hasRoomToRecord = (freeBytes: number) =>
  freeBytes >= BYTES_NEEDED_TO_RECORD;

/** How much more a take may write. It stops cleanly when this runs out. */
export const videoBudget = (freeBytes: number) => freeBytes - RESERVE_BYTES;
