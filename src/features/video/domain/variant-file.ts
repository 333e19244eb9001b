import { holdsAngle, type Session } from "@/core/records/sessions";
import { anglePart, type OutgoingFile } from "@/core/sharing/outgoing-file";
import type { ShareVariant } from "./share-options";

const NAME_ENDINGS: Record<ShareVariant, readonly string[]> = {
  original: [],
  withAngle: ["with-angle"],
  bestMoment: ["best-moment"],
  picture: [],
};

/** The file at `path`, named after its session's date, mode and best angle. */
export function variantFile(
  session: Session,
  variant: ShareVariant,
  path: string,
): OutgoingFile {
  const angle = holdsAngle(session) ? [anglePart(session.bestAngleDeg)] : [];
  return {
    recordId: session.id,
    path,
    takenAt: session.startedAt,
    nameParts: [session.mode, ...angle, ...NAME_ENDINGS[variant]],
  };
}
