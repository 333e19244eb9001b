// Files what the pose pipeline reports as a take's holds. Pure.
import { v5 } from "uuid";
import { roundToTenth } from "@/core/geometry/angles";
import type { DetectedHold, Mode } from "@/core/pose/live-sample";
import type { Hold, Take } from "@/core/records/takes";
import type { HoldKind } from "./sessions";

const MIN_ANGLE_DEG = 5;

/** The same for every report of one hold. */
export const holdIdOf = (takeId: string, detectedId: number): string =>
  v5(`${takeId}/${detectedId}`, v5.URL);

/** What was recognised, or else the chip. A split is a straddle or a front split. */
export function kindOf(
  { direction, isSplit }: Pick<DetectedHold, "direction" | "isSplit">,
  chip: Mode,
): HoldKind {
  const mode = direction ?? chip;
  return { mode: isSplit && mode === "back" ? "front" : mode, split: isSplit };
}

export interface HoldReport {
  readonly detected: DetectedHold;
  /** The mode that was chosen when the hold was danced. */
  readonly chip: Mode;
  /** When the take began, on the frames' clock. */
  readonly zeroMs: number;
}

/** Adds a hold, or replaces its earlier report. Pictures of another frame are dropped. */
export function fileHold(
  take: Take,
  { detected, chip, zeroMs }: HoldReport,
): Take {
  if (detected.angleDeg < MIN_ANGLE_DEG) return take;
  const secondsTo = (ms: number) => Math.max(0, Math.round(ms - zeroMs) / 1000);
  const id = holdIdOf(take.id, detected.id);
  const atSec = secondsTo(detected.timestampMs);
  const earlier = take.holds.find((hold) => hold.id === id);
  const sameFrame = earlier?.atSec === atSec ? earlier : undefined;
  const hold: Hold = {
    id,
    atSec,
    angleDeg: roundToTenth(detected.angleDeg),
    confidence: Math.min(1, Math.round(detected.confidence * 100) / 100),
    // A tap on a chip affects later holds only.
    ...kindOf(detected, earlier?.mode ?? chip),
    struck: sameFrame?.struck ?? false,
    thumbnailPath: sameFrame?.thumbnailPath ?? null,
    framePath: sameFrame?.framePath ?? null,
  };
  const endSec = secondsTo(detected.liftEndMs ?? detected.timestampMs);
  return {
    ...take,
    durationSec: Math.max(take.durationSec, Math.ceil(endSec)),
    holds: [...take.holds.filter((other) => other !== earlier), hold].sort(
      (a, b) => a.atSec - b.atSec,
    ),
  };
}
