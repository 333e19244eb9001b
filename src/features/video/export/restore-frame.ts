// Restores a session's missing best frame from its video. Format version 1 stored
// none, and a kill can cut one short.
import { files } from "@/core/device/files";
import { startExport, type RunningExport } from "@/core/device/video-export";
import { packBestFrame } from "@/core/overlay/best-picture";
import { openTrack } from "@/core/records/overlay-track";
import { probeVideo } from "@/core/records/probe-video";
import {
  bestFramePathOf,
  trackPathOf,
  usingFilesOf,
} from "@/core/records/record-files";
import type { Session } from "@/core/records/sessions";
import { changeSession, findSession } from "@/core/sessions/lookup";
import { THUMBNAIL_KEY } from "./export-plan";
import { withScratchFile } from "./scratch-file";

/** Null unless both the video and its track reach the best. */
async function findBestInVideo(session: Session) {
  const { id, videoPath, bestAtSec: atSec, bestAngleDeg: angleDeg } = session;
  if (videoPath === null) return null;
  const video = await probeVideo(videoPath);
  if (video.kind !== "playable" || atSec > video.durationSec) return null;
  const trackPath = trackPathOf(id);
  const view = (await openTrack(trackPath))?.at(atSec);
  if (!view?.legs) return null;
  return {
    job: { kind: "frame", videoBytes: video.bytes, atSec } as const,
    inputs: { video: videoPath, track: trackPath },
    view: { ...view, angleDeg },
  };
}

/** A thumbnail in the gallery is no longer the picture that Save would give. */
async function unmarkSavedThumbnail(id: string): Promise<void> {
  const saved = findSession(id)?.savedVersions ?? [];
  if (!saved.includes(THUMBNAIL_KEY)) return;
  const savedVersions = saved.filter((key) => key !== THUMBNAIL_KEY);
  await changeSession(id, { savedVersions });
}

const NO_LISTENER = { onStatus() {}, onEncoderError() {} };

/**
 * Does nothing if the frame cannot be in the video. `mount` must
 * put the exporter's view on screen. Rejects when the exporter or the disk fails.
 */
export function restoreBestFrame(
  session: Session,
  mount: (exporter: RunningExport) => void,
): Promise<void> {
  return usingFilesOf(session.id, async () => {
    const best = await findBestInVideo(session);
    if (!best) return;
    await withScratchFile("jpg", async (output) => {
      const paths = { ...best.inputs, output };
      const exporter = await startExport(best.job, paths, NO_LISTENER);
      mount(exporter);
      const outcome = await exporter.ended;
      if (outcome.kind === "cancelled") return;
      if (outcome.kind === "failed") {
        throw new Error(outcome.fault, { cause: outcome.cause });
      }
      const packed = packBestFrame(await files.read(output), best.view);
      await files.write(bestFramePathOf(session.id), packed);
      await unmarkSavedThumbnail(session.id);
    });
  });
}
