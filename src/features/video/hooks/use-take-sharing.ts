// The chosen hold and version of a take, with Save and Share for them and the
// record of what has been saved.
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFileUri } from "@/components/use-file-uri";
import { settings, useSettings } from "@/core/records/settings";
import { takes, type Take } from "@/core/records/takes";
import { useSaveAndShare } from "@/core/sharing/use-save-and-share";
import { changeTake } from "@/core/takes/edits";
import { leadingHolds } from "@/core/takes/sessions";
import type { Cue } from "@/features/video/domain/playback";
import {
  holdOptions,
  takeOptions,
  unavailableReasonOf,
} from "@/features/video/domain/share-options";
import { withTrackHolds } from "@/features/video/domain/track-holds";
import { exportKey, type Version } from "@/features/video/export/export-plan";
import { useVersionFiles } from "@/features/video/export/use-version-files";
import { useStoredVideo } from "./use-stored-video";

/** These have all the dancing, which one lift and its picture do not. */
const isWholeVideo = (key: string) => /^(original|withAngle)/.test(key);

export function useTakeSharing(stored: Take, firstHoldId: string | undefined) {
  const video = useStoredVideo(stored);
  const versionFiles = useVersionFiles();
  const [holdId, setHoldId] = useState(firstHoldId);
  const [tappedVersion, setTappedVersion] = useState<Version>();
  const [cue, setCue] = useState<Cue | null>(null);
  // Export keys contain the language and the settings, so subscribe to both.
  useTranslation();
  const { videoVersion } = useSettings();

  const holds = useMemo(
    () =>
      stored.migrated && video.track
        ? withTrackHolds(stored.holds, video.track)
        : stored.holds,
    [stored.migrated, stored.holds, video],
  );
  const hold = holds.find(({ id }) => id === holdId) ?? holds.at(0) ?? null;
  const thumbnail = useFileUri(hold?.thumbnailPath ?? null);
  const frame = useFileUri(hold?.framePath ?? null);
  const hasPicture = thumbnail.kind !== "missing" || frame.kind !== "missing";

  const options = [
    ...useMemo(() => takeOptions(video, holds), [video, holds]),
    ...useMemo(
      () => (hold ? holdOptions(video, hold, hasPicture) : []),
      [video, hold, hasPicture],
    ),
  ];
  // Whoever taps a hold means to send that lift, unless she has said otherwise.
  const wanted = tappedVersion ?? (cue ? "bestMoment" : videoVersion);
  const chosen =
    options.find(({ version }) => version === wanted) ?? options.at(0);
  const request = {
    take: { ...stored, holds },
    hold,
    version: chosen?.version ?? "original",
  };

  const saveAndShare = useSaveAndShare({
    content: exportKey(request),
    prepare: () => versionFiles.prepare(request),
    savedBefore: stored.savedVersions,
    onSaved(key) {
      const earlier = takes.find(stored.id)?.savedVersions ?? [];
      const savedVersions = [...new Set([...earlier, key])];
      void changeTake(stored.id, { savedVersions });
    },
    onShared(key) {
      if (isWholeVideo(key)) void changeTake(stored.id, { shared: true });
    },
  });

  const chooseHold = useCallback(
    (id: string) => {
      setHoldId(id);
      setCue({ kind: isWholeVideo(tappedVersion ?? "") ? "jump" : "show" });
    },
    [tappedVersion],
  );

  return {
    ...saveAndShare,
    video,
    /** The chosen hold's stored frame, which has nothing drawn on it. */
    frameUri: frame.kind === "open" ? frame.uri : null,
    /** The holds that are a session's best. */
    bests: leadingHolds(stored, 1),
    options,
    unavailableReason: unavailableReasonOf(video, hold, options),
    /** What the preview shows and Save and Share act on, if there is anything. */
    chosen,
    request,
    /** Null until the user has tapped a hold or a version on this screen. */
    cue,
    chooseHold,
    chooseVersion: (version: Version) => {
      setTappedVersion(version);
      setCue({ kind: version === "picture" ? "show" : "play" });
      // The picture is not remembered: the next take opens on its video.
      if (version !== "picture") settings.change({ videoVersion: version });
    },
    /** Whether Original or With angle has been saved or shared. */
    videoSent:
      Boolean(stored.shared) || stored.savedVersions.some(isWholeVideo),
    renderPicture: versionFiles.picture,
    /** The exporter's views, such as its progress sheet. The screen renders them. */
    exportViews: versionFiles.views,
  } as const;
}

export type TakeSharing = ReturnType<typeof useTakeSharing>;
