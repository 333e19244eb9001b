import { useEffect, useState } from "react";
import type { OverlayTrack } from "@/core/overlay/track";
import { openTrack } from "@/core/records/overlay-track";
import { trackPathOf } from "@/core/records/record-files";
import type { Session } from "@/core/records/sessions";
import { probeVideo } from "@/core/records/probe-video";
import type { Damage } from "@/features/video/domain/offering";

export interface StoredVideo {
  /** Null when the session has no video that opens. */
  readonly path: string | null;
  readonly durationSec: number;
  readonly track: OverlayTrack | null;
  readonly damage: Damage;
}

/** A session's video and overlay track. They count as whole until looked at. */
export function useStoredVideo(session: Session): StoredVideo {
  const { id, videoPath, durationSec } = session;
  const [found, setFound] = useState<Partial<StoredVideo>>({});

  useEffect(() => {
    if (videoPath === null) return;
    void Promise.all([probeVideo(videoPath), openTrack(trackPathOf(id))]).then(
      ([probe, track]) =>
        setFound(
          probe.kind === "broken"
            ? { path: null, damage: "video" }
            : {
                track,
                damage: track ? null : "track",
                ...(probe.kind === "playable" && {
                  durationSec: probe.durationSec,
                }),
              },
        ),
    );
  }, [id, videoPath]);

  return { path: videoPath, durationSec, track: null, damage: null, ...found };
}
