// Crash recovery: finishes the takes that a kill or a reload left half done.
import { files } from "@/core/device/files";
import { ownerOf } from "@/core/records/record-files";
import { takes } from "@/core/records/takes";
import { closeTake } from "./close-take";
import { changeTake } from "./edits";
import { finishRecording } from "./finish-recording";
import { hasSessions } from "./sessions";

/** Call at launch, after the videos of deleted takes have been removed. */
export async function recoverTakes(): Promise<void> {
  for (const { id, stage, videoPath } of takes.all()) {
    if (stage !== "open") continue;
    if (videoPath) {
      await finishRecording(id, { reason: "recovered", soundExpected: false });
    } else await closeTake(id);
  }

  const withVideo = new Set((await files.list("videos")).map(ownerOf));
  for (const take of takes.all()) {
    if (take.stage !== "closed" || hasSessions(take)) continue;
    // Its last hold was struck out, and nobody has been asked about the video.
    if (take.videoPath) await changeTake(take.id, { stage: "review" });
    else if (!withVideo.has(take.id)) await closeTake(take.id);
  }
}
