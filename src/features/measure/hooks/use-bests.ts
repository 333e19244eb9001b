import { takes } from "@/core/records/takes";
import { isSameKind, sessionsOf } from "@/core/takes/sessions";
import type { MeasureState } from "@/features/measure/domain/measure-state";

/** The latest hold and the best of its kind. Without a hold, the chip's best. */
export function useBests({ takeId, latestHoldId, mode }: MeasureState) {
  const take = takes.useAll(() => takes.find(takeId));
  const hold = take?.holds.find(({ id }) => id === latestHoldId);
  const best = (take ? sessionsOf(take) : []).find((session) =>
    hold ? isSameKind(session, hold) : session.mode === mode,
  );
  return { best, latest: hold && { ...hold, isBest: hold.id === best?.id } };
}
