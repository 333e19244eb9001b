// Formats angles, dates and lengths of time in the user's language, with Intl.
import { i18n } from "./i18n";

/** Building an Intl formatter costs far more than using one, above all in Hermes. */
function perLanguage<T>(create: (tag: string) => T): () => T {
  const made = new Map<string, T>();
  return () => {
    const formatter = made.get(i18n.language) ?? create(i18n.language);
    made.set(i18n.language, formatter);
    return formatter;
  };
}

const numberFormats = [0, 1].map((digits) =>
  perLanguage(
    (tag) =>
      new Intl.NumberFormat(tag, {
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
  ),
);

export function formatAngle(degrees: number, decimals: 0 | 1): string {
  return `${numberFormats[decimals]().format(degrees)}°`;
}

/**
 * Formats a stored time as the clock read where it was taken, so that its date
 * agrees with the day it is grouped under, also after travel.
 */
function wallClockFormat(options: Intl.DateTimeFormatOptions) {
  const format = perLanguage(
    (tag) => new Intl.DateTimeFormat(tag, { ...options, timeZone: "UTC" }),
  );
  return (localIso: string): string => {
    const [day, time = "00:00:00"] = localIso.slice(0, 19).split("T");
    return format().format(new Date(`${day}T${time}Z`));
  };
}

const DAY = { month: "short", day: "numeric" } as const;

/** Each takes a stored time (`2027-01-06T18:30:00+09:00`) or only its date. */
export const formatDayAndMonth = wallClockFormat(DAY);
export const formatDate = wallClockFormat({ ...DAY, year: "numeric" });
export const formatDateAndTime = wallClockFormat({
  ...DAY,
  year: "numeric",
  hour: "numeric",
  minute: "2-digit",
});

/** Minutes and seconds, such as 1:05. */
export function formatClock(seconds: number): string {
  const whole = Math.floor(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, "0")}`;
}
