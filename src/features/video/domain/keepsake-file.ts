import { holdsAngle, type Session } from "@/core/records/sessions";
import { anglePart, type OutgoingFile } from "@/core/sharing/outgoing-file";
import type { Keepsake } from "./offering";

const NAME_ENDINGS: Record<Keepsake, readonly string[]> = {
  original: [],
  withAngle: ["with-angle"],
  bestMoment: ["best-moment"],
  picture: [],
};

/** The file at `path`, named after its session's date, mode and best angle. */
export function keepsakeFile(
  session: Session,
  content: Keepsake,
  path: string,
): OutgoingFile & { readonly content: Keepsake } {
  const angle = holdsAngle(session) ? [anglePart(session.bestAngleDeg)] : [];
  return {
    recordId: session.id,
    path,
    takenAt: session.startedAt,
    nameParts: [session.mode, ...angle, ...NAME_ENDINGS[content]],
    content,
  };
}
