import type { Session } from "@/core/records/sessions";

/** How a session stands among the earlier ones of its mode. */
type Comparison =
  | { readonly kind: "first" | "same" }
  | {
      /** `personalBest` counts from the old best, the others from last time. */
      readonly kind: "personalBest" | "higher" | "lower";
      readonly byDeg: number;
    };

/**
 * Angles are compared as they are shown, so that 92° after 92° is never a
 * "personal best, up 0°".
 */
export function compareWithEarlier(
  session: Session,
  all: readonly Session[],
  decimals: 0 | 1,
): Comparison {
  const scale = 10 ** decimals;
  const shown = ({ bestAngleDeg }: Session) => Math.round(bestAngleDeg * scale);
  const startMs = Date.parse(session.startedAt);

  let best = 0;
  let last: { readonly ms: number; readonly angle: number } | undefined;
  for (const other of all) {
    if (other.mode !== session.mode || other.id === session.id) continue;
    const ms = Date.parse(other.startedAt);
    if (ms > startMs) continue;
    best = Math.max(best, shown(other));
    if (!last || ms >= last.ms) last = { ms, angle: shown(other) };
  }

  const angle = shown(session);
  if (!last) return { kind: "first" };
  if (angle > best) {
    return { kind: "personalBest", byDeg: (angle - best) / scale };
  }
  if (angle === last.angle) return { kind: "same" };
  return {
    kind: angle > last.angle ? "higher" : "lower",
    byDeg: Math.abs(angle - last.angle) / scale,
  };
}
