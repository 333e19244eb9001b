import type { RecordingEnd } from "@/core/device/camera";
import { notify } from "@/core/notices/notify";
import { angleText } from "@/core/records/angle-text";
import { removeFilesOf } from "@/core/records/record-files";
import {
  addToHistory,
  discardTake,
  settleTake,
  videoFilesOf,
} from "@/core/records/session-actions";
import { holdsAngle, sessions } from "@/core/records/sessions";
import { takes, type Take } from "@/core/records/takes";
import { probeVideo, type VideoProbe } from "@/core/records/probe-video";
import {
  earlierBestStands,
  withDuration,
} from "@/features/measure/domain/take-rules";
import { i18n } from "@/i18n/i18n";

export interface Ending {
  /** `unconfirmed`: the recorder never answered, and may still be writing. */
  readonly reason: RecordingEnd | "recovered" | "unconfirmed";
  readonly soundExpected: boolean;
}

/** Saves a best that has no video, and says so. */
export async function saveBest(take: Take): Promise<void> {
  const isNew = holdsAngle(take) && !sessions.find(take.id);
  const saved = await settleTake(take);
  if (!isNew || !saved) return;
  const mode = i18n.t(`mode.${take.mode}`);
  const angle = angleText(take.bestAngleDeg);
  notify({ tone: "good", text: i18n.t("measure:saved", { mode, angle }) });
}

function tell(take: Take, probe: VideoProbe, ending: Ending): void {
  const say = (tone: "info" | "problem", text: string) =>
    notify({ tone, text });
  const { reason, soundExpected } = ending;
  if (take.videoPath === null) {
    const loss = holdsAngle(take) ? "videoLost" : "nothing";
    say("problem", i18n.t(`measure:ended.${loss}`));
  } else if (reason === "failed" || reason === "unconfirmed") {
    say("problem", i18n.t("measure:ended.failed"));
  } else if (reason !== "stopped") {
    say("info", i18n.t(`measure:ended.${reason}`));
  } else if (soundExpected && probe.kind === "playable" && !probe.hasSound) {
    say("info", i18n.t("measure:ended.silent"));
  }
}

/**
 * Takes an ended recording to History and to its Summary. Each step can be
 * repeated, so a kill between any two is made good at the next launch.
 */
export async function finishRecording(
  recorded: Take,
  ending: Ending,
): Promise<void> {
  const earlier = recorded.earlierId && takes.find(recorded.earlierId);
  if (earlier) {
    const stands = earlierBestStands(earlier, recorded);
    await (stands ? saveBest(earlier) : discardTake(earlier));
  }

  const probe: VideoProbe = recorded.videoPath
    ? await probeVideo(recorded.videoPath)
    : { kind: "broken" };
  const lost = probe.kind === "broken" && ending.reason !== "unconfirmed";
  const take: Take = {
    ...(probe.kind === "playable"
      ? withDuration(recorded, probe.durationSec)
      : recorded),
    videoPath: lost ? null : recorded.videoPath,
    stage: "review",
  };
  // Freeing the space first gives the records room on a full disk.
  if (lost) await removeFilesOf(take.id, videoFilesOf(recorded));
  tell(take, probe, ending);

  if (holdsAngle(take)) addToHistory(take);
  if (holdsAngle(take) || !lost) takes.put(take);
  else await discardTake(take);
}

/** Finishes what a kill or a reload cut short. Call at launch, before the sweep. */
export async function recoverTakes(): Promise<void> {
  const at = (stage: Take["stage"]) =>
    takes.all().filter((take) => take.stage === stage);
  for (const take of at("review").filter(holdsAngle)) addToHistory(take);
  for (const take of at("recording")) {
    await finishRecording(take, { reason: "recovered", soundExpected: false });
  }
  for (const take of at("pending")) await saveBest(take);
}
