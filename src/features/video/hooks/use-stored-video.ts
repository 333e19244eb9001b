import { useEffect, useState } from "react";
import { openTrack } from "@/core/records/overlay-track";
import { probeVideo } from "@/core/records/probe-video";
import { trackPathOf } from "@/core/records/record-files";
import type { Take } from "@/core/records/takes";
import type { StoredVideo } from "@/features/video/domain/share-options";

const NO_VIDEO: StoredVideo = { kind: "none" };

async function inspect(take: Take, path: string): Promise<StoredVideo> {
  const [probe, track] = await Promise.all([
    probeVideo(path),
    openTrack(trackPathOf(take.id)),
  ]);
  if (probe.kind === "broken") return { kind: "missing" };
  // A failed read says nothing about the file, so the record's length stands in.
  const { durationSec } = probe.kind === "playable" ? probe : take;
  return probe.kind === "unparsed"
    ? { kind: "unparsed", path, durationSec }
    : { kind: "playable", path, durationSec, track: track ?? undefined };
}

/** Probes a take's video and opens its overlay track, once. */
export function useStoredVideo(take: Take): StoredVideo {
  const [opened] = useState(take);
  const { videoPath: path, durationSec } = opened;
  const [video, setVideo] = useState<StoredVideo>(
    path === null ? NO_VIDEO : { kind: "inspecting", path, durationSec },
  );

  useEffect(() => {
    if (path) void inspect(opened, path).then(setVideo);
  }, [opened, path]);

  return take.videoPath === null ? NO_VIDEO : video;
}
