// Takes an ended recording to History and to its Summary, and says how it ended.
import type { RecordingEnd } from "@/core/device/camera";
import { notify } from "@/core/notices/notify";
import { drafts, type SessionDraft } from "@/core/records/drafts";
import { probeVideo, type VideoProbe } from "@/core/records/probe-video";
import { removeFilesOf } from "@/core/records/record-files";
import { videoFilesOf } from "@/core/records/session-actions";
import { holdsAngle, sessions } from "@/core/records/sessions";
import { i18n } from "@/i18n/i18n";
import { adoptHold } from "./best-pictures";
import { mainHold, withDuration } from "./draft-rules";
import { fileTake, listTake } from "./filing";

export interface Ending {
  /** `unconfirmed`: the recorder never answered, and may still be writing. */
  readonly reason: RecordingEnd | "recovered" | "unconfirmed";
  readonly soundExpected: boolean;
}

/** A recorder that is stopped this soon may not have written a frame yet. */
const TOO_SHORT_SEC = 1;

function endingNotice(
  take: SessionDraft,
  probe: VideoProbe,
  { reason, soundExpected }: Ending,
) {
  const failed = reason === "failed" || reason === "unconfirmed";
  const cutShort = reason === "stopped" || reason === "interrupted";
  if (take.videoPath === null) {
    if (holdsAngle(take)) return ["problem", "videoLost"] as const;
    return cutShort && take.durationSec <= TOO_SHORT_SEC
      ? (["info", "tooShort"] as const)
      : (["problem", "nothing"] as const);
  }
  if (failed) return ["problem", "failed"] as const;
  if (reason !== "stopped") return ["info", reason] as const;
  const silent = soundExpected && probe.kind === "playable" && !probe.hasSound;
  return silent ? (["info", "silent"] as const) : null;
}

async function withBest(take: SessionDraft): Promise<SessionDraft> {
  // An earlier attempt, cut short by a kill, may have got as far as History.
  const listed = sessions.find(take.id);
  if (listed) return { ...take, ...listed };
  const holds = drafts.all().filter(({ groupId }) => groupId === take.id);
  const hold = mainHold(take, holds);
  return hold ? { ...take, ...(await adoptHold(take, hold)) } : take;
}

/** Idempotent, so the next launch can repeat it after a kill at any step. */
export async function finishRecording(
  recorded: SessionDraft,
  ending: Ending,
): Promise<void> {
  const [best, probe] = await Promise.all([
    withBest(recorded),
    recorded.videoPath
      ? probeVideo(recorded.videoPath)
      : ({ kind: "broken" } as const),
  ]);
  const lost = probe.kind === "broken" && ending.reason !== "unconfirmed";
  const take: SessionDraft = {
    ...(probe.kind === "playable"
      ? withDuration(best, probe.durationSec)
      : best),
    videoPath: lost ? null : recorded.videoPath,
    stage: "review",
  };
  // Freeing the space first gives the records room on a full disk.
  if (lost) await removeFilesOf(take.id, videoFilesOf(recorded));

  if (holdsAngle(take) || !lost) {
    await listTake(take);
    await drafts.put(take);
  } else {
    await fileTake(take);
  }

  const said = endingNotice(take, probe, ending);
  if (said) notify({ tone: said[0], text: i18n.t(`measure:ended.${said[1]}`) });
}
