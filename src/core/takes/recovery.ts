// Crash recovery: finishes the takes that a kill or a reload left half done.
import { takes, tombstoneOf, type Take } from "@/core/records/takes";
import { closeTake } from "./close-take";
import { pruneTakes } from "./deletion";
import { changeTake } from "./edits";
import { finishRecording } from "./finish-recording";
import { hasSessions } from "./sessions";

/** Call at launch, after the videos of deleted takes have been removed. */
export async function recoverTakes(): Promise<void> {
  const empty: Take[] = [];
  for (const take of takes.all()) {
    const { id, stage, videoPath } = take;
    if (!videoPath) {
      if (!hasSessions(take)) empty.push(take);
      else if (stage === "open") await closeTake(id);
    } else if (stage === "open") {
      await finishRecording(id, { reason: "recovered", soundExpected: false });
    } else if (stage === "closed" && !hasSessions(take)) {
      // Its last hold was struck out, and nobody has been asked about the video.
      await changeTake(id, { stage: "review" });
    }
  }
  if (empty.length > 0) await pruneTakes(empty, tombstoneOf, "save");
}
