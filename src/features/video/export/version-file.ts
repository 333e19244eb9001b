import { anglePart } from "@/core/sharing/outgoing-file";
import type { PreparedFile } from "@/core/sharing/use-save-and-share";
import { leadingHolds } from "@/core/takes/sessions";
import {
  countedHoldsIn,
  exportKey,
  kindSlug,
  type ExportRequest,
} from "./export-plan";

function nameEnding({ take, hold, version }: ExportRequest): string[] {
  if (version === "withAngle") return ["with-angle"];
  if (version !== "bestMoment") return [];
  const isBest = leadingHolds(take, 1).some(({ id }) => id === hold?.id);
  return [isBest ? "best-moment" : "lift"];
}

/** The file at `path`, named after its hold, or as a practice if it has several or none. */
export function versionFile(
  request: ExportRequest,
  path: string,
): PreparedFile {
  const holds = countedHoldsIn(request);
  const subject =
    holds.length === 1
      ? [kindSlug(holds[0]), anglePart(holds[0].angleDeg)]
      : ["practice"];
  return {
    recordId: request.take.id,
    path,
    isRecording: request.version === "original",
    takenAt: request.take.startedAt,
    nameParts: [...subject, ...nameEnding(request)],
    content: exportKey(request),
  };
}
