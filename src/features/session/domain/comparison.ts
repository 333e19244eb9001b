import { roundToTenth } from "@/core/geometry/angles";
import type { Take } from "@/core/records/takes";
import {
  isSameKind,
  PRECISION_DEG,
  sessionsOf,
  sessionsOfAll,
  supersededSessions,
  type Session,
} from "@/core/takes/sessions";

/** How a session stands among the earlier ones of its kind. */
export type Comparison =
  | { readonly kind: "first" | "same" }
  | {
      /** `personalBest` counts from the old best, the others from last time. */
      readonly kind: "personalBest" | "higher" | "lower";
      readonly byDeg: number;
    };

/** Oldest first, by the instant and whatever the time zone. */
export function takesBefore(take: Take, all: readonly Take[]): Take[] {
  const startMs = Date.parse(take.startedAt);
  return all
    .map((other) => ({ other, ms: Date.parse(other.startedAt) }))
    .filter(({ other, ms }) => ms <= startMs && other.id !== take.id)
    .sort((a, b) => a.ms - b.ms)
    .map(({ other }) => other);
}

function compare(angleDeg: number, earlier: readonly Session[]): Comparison {
  const last = earlier.at(-1);
  if (!last) return { kind: "first" };
  const best = earlier.reduce(
    (deg, each) => Math.max(deg, each.bestAngleDeg),
    0,
  );
  const overBest = roundToTenth(angleDeg - best);
  if (overBest >= PRECISION_DEG)
    return { kind: "personalBest", byDeg: overBest };
  const overLast = roundToTenth(angleDeg - last.bestAngleDeg);
  const byDeg = Math.abs(overLast);
  if (byDeg < PRECISION_DEG) return { kind: "same" };
  return { kind: overLast > 0 ? "higher" : "lower", byDeg };
}

/**
 * A take's sessions, each against the takes before it. What she tried just
 * before Record is not "last time" where this take is about to replace it.
 */
export function comparedSessions(take: Take, before: readonly Take[]) {
  const rehearsal = before.find(({ id }) => id === take.earlierId);
  const replaced = rehearsal ? supersededSessions(rehearsal, take) : [];
  const earlier = sessionsOfAll(before).filter(
    (session) => !replaced.some(({ id }) => id === session.id),
  );
  return sessionsOf(take).map((session) => ({
    session,
    comparison: compare(
      session.bestAngleDeg,
      earlier.filter((other) => isSameKind(other, session)),
    ),
  }));
}
