import { usePreventRemove } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { notify } from "@/core/notices/notify";
import { changeSession } from "@/core/records/session-actions";
import type { Session } from "@/core/records/sessions";
import { useSettings } from "@/core/records/settings";
import {
  useSaveAndShare,
  type SaveAndShare,
} from "@/core/sharing/use-save-and-share";
import { keepsakeFile } from "@/features/video/domain/keepsake-file";
import {
  offeringOf,
  type Keepsake,
  type Offering,
} from "@/features/video/domain/offering";
import { useVideoExport } from "@/features/video/export/use-video-export";
import { useStoredVideo, type StoredVideo } from "./use-stored-video";

export interface SessionSharing extends SaveAndShare, Offering {
  readonly video: StoredVideo;
  /** An export's progress. The screen renders it. */
  readonly sheet: ReactNode;
}

/** Save and Share for a session. Its screen cannot close while either runs. */
export function useSessionSharing(session: Session): SessionSharing {
  const { t } = useTranslation("video");
  const video = useStoredVideo(session);
  const wanted = useSettings((state) => state.videoVersion);
  const offering = offeringOf(session, video.damage, wanted);
  const exporter = useVideoExport();

  async function fileOf(content: Keepsake) {
    if (content === "picture" || session.videoPath === null) {
      return keepsakeFile(session, "picture", session.thumbnailPath);
    }
    if (content === "original") {
      return keepsakeFile(session, content, session.videoPath);
    }
    const prepared = await exporter.prepare(session, content);
    if (prepared.kind === "instead") return fileOf(prepared.choice);
    return prepared.kind === "ready"
      ? keepsakeFile(session, content, prepared.path)
      : null;
  }

  const content = offering.chosen ?? "picture";
  const buttons = useSaveAndShare<Keepsake>({
    content,
    prepare: () => fileOf(content),
    savedBefore: session.savedVersions,
    onSaved(saved) {
      const savedVersions = [...new Set([...session.savedVersions, saved])];
      changeSession(session.id, { savedVersions });
    },
  });

  // Closing may delete the video, and the save may yet fail or be refused.
  usePreventRemove(buttons.busy !== null, () =>
    notify({ tone: "info", text: t("stillBusy") }),
  );

  return { ...buttons, ...offering, video, sheet: exporter.sheet };
}
