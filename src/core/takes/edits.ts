// Edits of a stored take. Each shows at once, and gives true when it is stored.
import { takes, type Hold, type Take } from "@/core/records/takes";

export async function changeTake(
  id: string,
  change: Partial<Take>,
): Promise<boolean> {
  const take = takes.find(id);
  return take !== undefined && takes.put({ ...take, ...change });
}

/** Corrects holds, strikes them out or brings them back. The sessions follow. */
export const changeHolds = (
  takeId: string,
  holdIds: readonly string[],
  change: Partial<Hold>,
) =>
  changeTake(takeId, {
    holds: takes
      .find(takeId)
      ?.holds.map((hold) =>
        holdIds.includes(hold.id) ? { ...hold, ...change } : hold,
      ),
  });
