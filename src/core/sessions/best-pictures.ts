// The pictures of a draft's best: its thumbnail and its full-size frame.
import { files } from "@/core/device/files";
import { logError } from "@/core/log/error-log";
import { bestFramePathOf, thumbnailPathOf } from "@/core/records/record-files";
import { holdsAngle, type Session } from "@/core/records/sessions";

export const picturesOf = (session: Session) => [
  session.thumbnailPath,
  bestFramePathOf(session.id),
];

/** A source that is missing was moved before a kill, or never written. */
async function movePicture(from: string, to: string): Promise<void> {
  try {
    if ((await files.size(from)) !== null) await files.move(from, to);
  } catch (error) {
    logError("session.movePicture", error);
  }
}

/** Moves a hold's pictures to a take. Returns the fields that make it the take's best. */
export async function adoptHold(take: Session, hold: Session) {
  const { mode, suggestedMode, bestAngleDeg, bestAtSec, confidence } = hold;
  // Phones cache pictures by address, so one that was shown needs a new name.
  const name = holdsAngle(take) ? `${take.id}.${hold.id}` : take.id;
  const thumbnailPath = thumbnailPathOf(name);
  const targets = picturesOf({ ...take, thumbnailPath });
  await Promise.all(
    picturesOf(hold).map((path, index) => movePicture(path, targets[index])),
  );
  return {
    mode,
    suggestedMode,
    bestAngleDeg,
    bestAtSec,
    confidence,
    thumbnailPath,
  };
}
