import type { Session } from "@/core/takes/sessions";
import { dayOf, type Day } from "./days";

export interface DailyBest {
  readonly day: Day;
  readonly angleDeg: number;
}

/** Oldest first. A day without a session has no entry. */
export function dailyBests(sessions: readonly Session[]): DailyBest[] {
  const bests = new Map<Day, number>();
  for (const { startedAt, bestAngleDeg } of sessions) {
    const day = dayOf(startedAt);
    bests.set(day, Math.max(bests.get(day) ?? 0, bestAngleDeg));
  }
  return [...bests]
    .map(([day, angleDeg]) => ({ day, angleDeg }))
    .sort((a, b) => (a.day < b.day ? -1 : 1));
}

export interface Series {
  readonly split: boolean;
  /** At least one, oldest first. */
  readonly bests: readonly DailyBest[];
}

/** The chart's lines: extensions, then splits, each only if there are any. */
export const seriesOf = (sessions: readonly Session[]): Series[] =>
  [false, true]
    .map((split) => ({
      split,
      bests: dailyBests(sessions.filter((session) => session.split === split)),
    }))
    .filter(({ bests }) => bests.length > 0);

/** The first day that reached the highest angle, of at least one day. */
export const peakOf = (bests: readonly DailyBest[]): DailyBest =>
  bests.reduce((peak, next) => (next.angleDeg > peak.angleDeg ? next : peak));
