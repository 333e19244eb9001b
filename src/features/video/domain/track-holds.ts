import { isWithin } from "@/core/overlay/presence";
import type { OverlayTrack } from "@/core/overlay/track";
import type { Hold } from "@/core/records/takes";
import { kindOf } from "@/core/takes/filing";

/**
 * A migrated take's holds, with those that only its track has. Those of release
 * 0.1.0 have no lift and are left out, as it marked every rise of the best.
 */
export function withTrackHolds(
  stored: readonly Hold[],
  track: OverlayTrack,
): Hold[] {
  const others = track.holds
    .filter(
      ({ lift }) => lift && !stored.some(({ atSec }) => isWithin(lift, atSec)),
    )
    .map((hold) => ({
      id: `track-${Math.round(hold.atSec * 1000)}`,
      atSec: Math.max(0, hold.atSec),
      angleDeg: hold.angleDeg,
      confidence: hold.confidence ?? 0,
      ...kindOf(hold, stored.at(0)?.mode ?? "side"),
      struck: false,
      thumbnailPath: null,
      framePath: null,
    }));
  return [...stored, ...others].sort((a, b) => a.atSec - b.atSec);
}
