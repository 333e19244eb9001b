/** A calendar date, such as `2027-01-06`. Days sort as text. */
export type Day = string;

const DAY_MS = 86_400_000;

/** The date where the timestamp was taken, wherever the phone is now. */
export const dayOf = (localIso: string): Day => localIso.slice(0, 10);

// A bare date parses as midnight in UTC, which has no clock changes.

export const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const shiftDay = (day: Day, days: number): Day =>
  dayOf(new Date(Date.parse(day) + days * DAY_MS).toISOString());
