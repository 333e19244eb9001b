// Filters History by mode and date range, and sorts it.
import { MODES } from "@/core/pose/live-sample";
import type { Session } from "@/core/takes/sessions";
import { dayOf, shiftDay, type Day } from "./days";

export const MODE_FILTERS = ["all", ...MODES] as const;

/** A number of days, of which today is the last. */
export const RANGES = [30, 90, "all"] as const;

export interface HistoryFilter {
  readonly mode: (typeof MODE_FILTERS)[number];
  readonly range: (typeof RANGES)[number];
}

export const NO_FILTER: HistoryFilter = { mode: "all", range: "all" };

export interface DaySpan {
  readonly first: Day;
  readonly last: Day;
}

export function spanOfRange(
  range: HistoryFilter["range"],
  today: Day,
): DaySpan | null {
  if (range === "all") return null;
  return { first: shiftDay(today, 1 - range), last: today };
}

/**
 * A range has no end, because a session can be dated after today: one from
 * just past midnight, or from before a flight west.
 */
function matcher({ mode, range }: HistoryFilter, today: Day) {
  const firstDay = spanOfRange(range, today)?.first ?? "";
  return (session: Session) =>
    (mode === "all" || session.mode === mode) &&
    dayOf(session.startedAt) >= firstDay;
}

/** The same filter, with whichever of its parts hides one of these lifted. */
export function widenToShow(
  { mode, range }: HistoryFilter,
  sessions: readonly Session[],
  today: Day,
): HistoryFilter {
  const shows = (part: Partial<HistoryFilter>) =>
    sessions.every(matcher({ ...NO_FILTER, ...part }, today));
  return {
    mode: shows({ mode }) ? mode : "all",
    range: shows({ range }) ? range : "all",
  };
}

/** Newest first. Those of the same second keep their order. */
export function filterSessions(
  all: readonly Session[],
  filter: HistoryFilter,
  today: Day,
): Session[] {
  return all
    .filter(matcher(filter, today))
    .map((session) => ({ session, at: Date.parse(session.startedAt) }))
    .sort((a, b) => b.at - a.at)
    .map(({ session }) => session);
}
