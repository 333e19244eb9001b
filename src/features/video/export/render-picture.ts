// Renders a hold's picture to a JPEG file, through the export cache.
import PQueue from "p-queue";
import { files } from "@/core/device/files";
import { logError } from "@/core/log/error-log";
import { drawBestPicture, unpackBestView } from "@/core/overlay/best-picture";
import { prepareSkiaPainter } from "@/core/overlay/paint-skia";
import { openTrack } from "@/core/records/overlay-track";
import { probeVideo } from "@/core/records/probe-video";
import { trackPathOf } from "@/core/records/record-files";
import type { Hold, Take } from "@/core/records/takes";
import { cachedExport } from "./export-cache";
import { overlayStyleOf } from "./export-plan";
import type { RunExporter } from "./make-export";

class NoFrame extends Error {}

/** Null when the hold has none, or a kill cut it short. */
async function storedFrame({ framePath }: Hold) {
  if (!framePath || !(await files.size(framePath))) return null;
  const jpeg = await files.read(framePath);
  const view = unpackBestView(jpeg);
  return view && { jpeg, view };
}

/** Null unless both the video and its track reach the hold. */
async function decodedFrame(
  { id, videoPath }: Take,
  { atSec, angleDeg }: Hold,
  output: string,
  run: RunExporter,
) {
  if (videoPath === null) return null;
  const video = await probeVideo(videoPath);
  if (video.kind !== "playable" || atSec > video.durationSec) return null;
  const view = (await openTrack(trackPathOf(id)))?.at(atSec);
  if (!view?.legs) return null;
  const outcome = await run(
    { kind: "frame", videoBytes: video.bytes, atSec },
    { video: videoPath, track: trackPathOf(id), output },
  );
  if (outcome.kind === "failed") logError("picture.decode", outcome.cause);
  if (outcome.kind !== "written") return null;
  return { jpeg: await files.read(output), view: { ...view, angleDeg } };
}

/** The preview and a tap on Save may ask for the same file at once. */
const renders = new PQueue({ concurrency: 1 });

/**
 * The path of the hold's frame at full size, with overlay and caption. Where no
 * frame can be had it is the thumbnail's, which may be null.
 */
export function renderPicture(
  take: Take,
  hold: Hold,
  run: RunExporter,
): Promise<string | null> {
  const request = { take, hold, version: "picture" } as const;
  async function write(output: string): Promise<void> {
    const style = overlayStyleOf(request);
    const frame =
      (await storedFrame(hold)) ??
      (await decodedFrame(take, hold, output, run));
    if (!frame) throw new NoFrame();
    await prepareSkiaPainter();
    await files.write(output, drawBestPicture(frame.jpeg, frame.view, style));
  }
  // The hold that was chosen last goes first.
  return renders
    .add(() => cachedExport(request, write), { priority: performance.now() })
    .catch((error: unknown) => {
      if (error instanceof NoFrame) return hold.thumbnailPath;
      throw error;
    });
}
