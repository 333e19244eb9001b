// The ways in which a save or share ends, and the toast for each.
import type { GalleryAnswer } from "@/core/device/gallery";
import { logError } from "@/core/log/error-log";
import { notify, openSystemSettings, type Notice } from "@/core/notices/notify";
import { isDiskFull } from "@/core/records/disk-space";
import { formatDate } from "@/i18n/format";
import { i18n } from "@/i18n/i18n";
import { formatOf, type OutgoingFile } from "./outgoing-file";
import type { CopyRefusal } from "./share-copies";

export type SaveOutcome =
  CopyRefusal | { readonly kind: Exclude<GalleryAnswer, "noSpace"> } | Failure;

interface Failure {
  readonly kind: "saveFailed" | "shareFailed" | "diskFull";
}

/** Logs an error and names its cause. Call it before removing a partial file. */
export async function failureOf(
  action: "save" | "share",
  error: unknown,
): Promise<Failure> {
  logError(`sharing.${action}`, error);
  return { kind: (await isDiskFull(error)) ? "diskFull" : `${action}Failed` };
}

export async function reportFailure(
  action: "save" | "share",
  error: unknown,
): Promise<void> {
  const { kind } = await failureOf(action, error);
  notify({ tone: "problem", text: i18n.t(`sharing:${kind}`) });
}

export const reachedGallery = ({ kind }: SaveOutcome) =>
  kind === "saved" || kind === "downloading";

/** A permission refusal, which the user can undo in the system's settings. */
export const wasRefused = ({ kind }: SaveOutcome) =>
  kind === "denied" || kind === "blocked";

/** The toast for a save's outcome, or for a share whose copy could not be made. */
export function noticeOf(outcome: SaveOutcome, file: OutgoingFile): Notice {
  switch (outcome.kind) {
    case "saved": {
      // A gallery files a video under the date inside it, which may be far back.
      const date = formatDate(file.takenAt);
      const text =
        formatOf(file).kind === "video"
          ? i18n.t("sharing:videoSaved", { date })
          : i18n.t("sharing:photoSaved");
      return { tone: "good", text };
    }
    case "downloading":
      return { tone: "good", text: i18n.t("sharing:downloading") };
    case "unsure":
      return { tone: "info", text: i18n.t("sharing:unsure") };
    case "denied":
    case "blocked":
      return {
        tone: "problem",
        text: i18n.t(`sharing:${outcome.kind}`),
        action: { label: i18n.t("openSettings"), run: openSystemSettings },
      };
    case "noSpace": {
      const megabytes = Math.ceil(outcome.shortBytes / 1e6);
      return {
        tone: "problem",
        text: i18n.t("sharing:noSpace", { megabytes }),
      };
    }
    case "restricted":
    case "missing":
    case "diskFull":
    case "saveFailed":
    case "shareFailed":
      return { tone: "problem", text: i18n.t(`sharing:${outcome.kind}`) };
  }
}
