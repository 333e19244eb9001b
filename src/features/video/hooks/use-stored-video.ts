import { useEffect, useState } from "react";
import { openTrack } from "@/core/records/overlay-track";
import { probeVideo } from "@/core/records/probe-video";
import { trackPathOf } from "@/core/records/record-files";
import type { Session } from "@/core/records/sessions";
import type { StoredVideo } from "@/features/video/domain/share-options";

const NO_VIDEO: StoredVideo = { kind: "none" };

async function inspect(session: Session, path: string): Promise<StoredVideo> {
  const [probe, track] = await Promise.all([
    probeVideo(path),
    openTrack(trackPathOf(session.id)),
  ]);
  if (probe.kind === "broken") return { kind: "missing" };
  if (probe.kind === "unparsed") return { kind: "unparsed", path };
  // A failed read says nothing about the file, so the record's length stands in.
  const { durationSec } = probe.kind === "playable" ? probe : session;
  return { kind: "playable", path, durationSec, track };
}

/** Probes a session's video and opens its overlay track, once. */
export function useStoredVideo(session: Session): StoredVideo {
  const [opened] = useState(session);
  const [video, setVideo] = useState<StoredVideo>(
    opened.videoPath === null
      ? NO_VIDEO
      : { kind: "inspecting", path: opened.videoPath },
  );

  useEffect(() => {
    if (opened.videoPath) void inspect(opened, opened.videoPath).then(setVideo);
  }, [opened]);

  return session.videoPath === null ? NO_VIDEO : video;
}
