export interface TakeTimes {
  /** The video's own length, which a kill can leave short of the track's. */
  readonly durationSec: number;
  /** Null when no angle was held. */
  readonly bestAtSec: number | null;
}
