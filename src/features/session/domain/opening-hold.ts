import type { Hold, Take } from "@/core/records/takes";
import { leadingHolds } from "@/core/takes/sessions";

/** A leg below this is a tendu or a dégagé, which only prepares what follows. */
const LOWEST_EXTENSION_DEG = 60;

/** What Summary opens on: her highest extension, or else her highest hold. */
export function openingHold(take: Take): Hold | undefined {
  const bests = leadingHolds(take, 1).sort((a, b) => b.angleDeg - a.angleDeg);
  return (
    bests.find(
      (hold) => !hold.split && hold.angleDeg >= LOWEST_EXTENSION_DEG,
    ) ?? bests.at(0)
  );
}
