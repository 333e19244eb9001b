// Copies a recording for sending. A browser's is a fragmented MP4 whose header says
// 0 s, which some players cannot seek, so it is remuxed on the way.
import { files } from "@/core/device/files";
import { recordingsNeedRemux, startExport } from "@/core/device/video-export";
import { logError } from "@/core/log/error-log";
import { probeVideo } from "@/core/records/probe-video";
import { trackPathOf } from "@/core/records/record-files";
import { checkNewVideo } from "./check-new-video";
import type { OutgoingFile } from "./outgoing-file";

async function writeRemuxed(
  { recordId, path, takenAt }: OutgoingFile,
  output: string,
) {
  const video = await probeVideo(path);
  if (video.kind !== "playable") throw new Error("The recording does not open");
  const span = { start: 0, end: video.durationSec };
  const exporter = await startExport(
    { kind: "remux", videoBytes: video.bytes, span, startedAt: takenAt },
    { video: path, track: trackPathOf(recordId), output },
  );
  const outcome = await exporter.ended;
  if (outcome.kind === "failed") throw new Error(outcome.fault, outcome);
  await checkNewVideo(output, video);
}

/** If the remux fails, the user still gets the recording as it is. */
export async function copyRecording(file: OutgoingFile, to: string) {
  if (!recordingsNeedRemux) return files.copy(file.path, to);
  return writeRemuxed(file, to).catch((error: unknown) => {
    logError("sharing.remux", error);
    return files.copy(file.path, to);
  });
}
