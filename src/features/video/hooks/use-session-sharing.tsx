// A session's chosen version, with Save and Share for it and the record of what
// has been saved.
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Session } from "@/core/records/sessions";
import { settings, useSettings } from "@/core/records/settings";
import { changeSession, findSession } from "@/core/sessions/lookup";
import {
  useSaveAndShare,
  type PreparedFile,
  type SaveAndShare,
} from "@/core/sharing/use-save-and-share";
import {
  chooseOption,
  shareOptionsOf,
  type Choice,
  type ShareOption,
  type ShareOptions,
  type ShareVariant,
  type StoredVideo,
} from "@/features/video/domain/share-options";
import { variantFile } from "@/features/video/domain/variant-file";
import {
  bestTimeOf,
  exportKey,
  THUMBNAIL_KEY,
} from "@/features/video/export/export-plan";
import { usePicture } from "@/features/video/export/use-picture";
import { useVideoExport } from "@/features/video/export/use-video-export";
import { useStoredVideo } from "./use-stored-video";

export interface SessionSharing extends SaveAndShare, ShareOptions {
  readonly video: StoredVideo;
  /** What the preview shows and Save and Share act on; null when there is nothing. */
  readonly chosen: ShareOption | null;
  /** Changes whenever the chosen version's file would. */
  readonly contentKey: string;
  /** Null until the user has tapped a version on this screen. */
  readonly lastChoice: Choice | null;
  readonly choose: (variant: ShareVariant) => void;
  /** Whether Original or With angle has been saved or shared. */
  readonly videoSent: boolean;
  /** Gives the path of the picture that would be sent. */
  readonly renderPicture: () => Promise<string>;
  /** The exporter's views, such as its progress sheet. The screen renders them. */
  readonly exportViews: ReactNode;
}

/** What `savedVersions` holds: a file counts as saved only while it would be the same. */
function contentKeyOf(session: Session, variant: ShareVariant): string {
  if (variant === "original") return variant;
  return variant === "picture" && session.savedVersions.includes(THUMBNAIL_KEY)
    ? THUMBNAIL_KEY
    : exportKey(session, variant);
}

/** These hold all the dancing, which Best moment and the picture do not. */
const isWholeVideo = (key: string) => /^(original|withAngle)/.test(key);

export function useSessionSharing(session: Session): SessionSharing {
  const video = useStoredVideo(session);
  const exporter = useVideoExport();
  const picture = usePicture(session);
  const [lastChoice, setLastChoice] = useState<Choice | null>(null);
  // Export keys contain the language and the settings, so subscribe to both.
  useTranslation();
  const { videoVersion } = useSettings();

  // Finding the spans reads the whole track, so typing a note must not redo it.
  const { durationSec } = session;
  const bestAtSec = bestTimeOf(session);
  const shareOptions = useMemo(
    () => shareOptionsOf(video, { durationSec, bestAtSec }),
    [video, durationSec, bestAtSec],
  );
  const chosen = chooseOption(
    shareOptions.options,
    lastChoice?.variant ?? videoVersion,
  );
  const variant = chosen?.variant ?? "picture";
  const contentKey = contentKeyOf(session, variant);

  async function prepare(wanted: ShareVariant): Promise<PreparedFile | null> {
    const fileAt = (path: string) => ({
      ...variantFile(session, wanted, path),
      content:
        path === session.thumbnailPath
          ? THUMBNAIL_KEY
          : contentKeyOf(session, wanted),
    });
    if (wanted === "picture") return fileAt(await picture.render());
    if (session.videoPath === null) return null;
    if (wanted === "original") return fileAt(session.videoPath);
    const prepared = await exporter.prepare(session, wanted);
    if (prepared.kind === "instead") return prepare(prepared.choice);
    return prepared.kind === "ready" ? fileAt(prepared.path) : null;
  }

  const saveAndShare = useSaveAndShare({
    content: contentKey,
    prepare: () => prepare(variant),
    savedBefore: session.savedVersions,
    onSaved(key) {
      const earlier = findSession(session.id)?.savedVersions ?? [];
      const savedVersions = [...new Set([...earlier, key])];
      void changeSession(session.id, { savedVersions });
    },
    onShared(key) {
      if (isWholeVideo(key)) void changeSession(session.id, { shared: true });
    },
  });

  return {
    ...saveAndShare,
    ...shareOptions,
    video,
    chosen,
    contentKey,
    lastChoice,
    choose(tapped) {
      setLastChoice({ variant: tapped });
      // The picture is not remembered: the next take opens on its video.
      if (tapped !== "picture") settings.change({ videoVersion: tapped });
    },
    videoSent:
      Boolean(session.shared) || session.savedVersions.some(isWholeVideo),
    renderPicture: picture.render,
    exportViews: (
      <>
        {picture.exporterView}
        {exporter.sheet}
      </>
    ),
  };
}
