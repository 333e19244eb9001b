// Takes an ended recording to History and to its Summary, and says how it ended.
import type { RecordingEnd } from "@/core/device/camera";
import { notify } from "@/core/notices/notify";
import { isDiskFull } from "@/core/records/disk-space";
import { drafts, type SessionDraft } from "@/core/records/drafts";
import { probeVideo, type VideoProbe } from "@/core/records/probe-video";
import { holdsAngle, sessions } from "@/core/records/sessions";
import { i18n } from "@/i18n/i18n";
import { adoptHold } from "./best-pictures";
import { deleteVideo } from "./deletion";
import { holdsDuring, mainHold, withDuration } from "./draft-rules";
import { fileTake, listTake } from "./filing";

export interface RecordingOutcome {
  /** `unconfirmed`: the recorder never answered, and may still be writing. */
  readonly reason: RecordingEnd | "recovered" | "unconfirmed";
  readonly soundExpected: boolean;
  /** The error behind a `failed` recording. */
  readonly failure?: unknown;
}

/** A recorder that is stopped this soon may not have written a frame yet. */
const TOO_SHORT_SEC = 1;

const WRITE_FAILURES = ["failed", "videoLost", "nothing"];

/** The key of the message that says how the take ended; null when all went well. */
function messageFor(
  take: SessionDraft,
  probe: VideoProbe,
  { reason, soundExpected }: RecordingOutcome,
) {
  if (take.videoPath === null) {
    if (holdsAngle(take)) return "videoLost";
    const cutShort = reason === "stopped" || reason === "interrupted";
    return cutShort && take.durationSec <= TOO_SHORT_SEC
      ? "tooShort"
      : "nothing";
  }
  if (reason === "unconfirmed") return "failed";
  if (reason !== "stopped") return reason;
  const silent = soundExpected && probe.kind === "playable" && !probe.hasSound;
  return silent ? "silent" : null;
}

function announceOutcome(
  key: ReturnType<typeof messageFor>,
  diskFull: boolean,
) {
  if (key === null) return;
  const text = i18n.t(`measure:ended.${key}`);
  if (!WRITE_FAILURES.includes(key)) return notify({ tone: "info", text });
  const cause = diskFull ? ` ${i18n.t("measure:diskFull")}` : "";
  notify({ tone: "problem", text: text + cause });
}

async function withBest(take: SessionDraft): Promise<SessionDraft> {
  // An earlier attempt, cut short by a kill, may have got as far as History.
  const listed = sessions.find(take.id);
  if (listed) return { ...take, ...listed };
  const hold = mainHold(take, holdsDuring(take.id, drafts.all()));
  if (!hold) return take;
  // After a kill, the take is known to have lasted until its hold.
  const durationSec = Math.max(take.durationSec, hold.durationSec);
  return { ...take, ...(await adoptHold(take, hold)), durationSec };
}

/** Idempotent, so the next launch can repeat it after a kill at any step. */
export async function finishRecording(
  recorded: SessionDraft,
  outcome: RecordingOutcome,
): Promise<void> {
  const [best, probe, diskFull] = await Promise.all([
    withBest(recorded),
    recorded.videoPath
      ? probeVideo(recorded.videoPath)
      : ({ kind: "broken" } as const),
    isDiskFull(outcome.failure),
  ]);
  const lost = probe.kind === "broken" && outcome.reason !== "unconfirmed";
  const take: SessionDraft = {
    ...(probe.kind === "playable"
      ? withDuration(best, probe.durationSec)
      : best),
    videoPath: lost ? null : recorded.videoPath,
    stage: "review",
  };
  // Freeing the space first gives the records room on a full disk.
  if (lost) await deleteVideo(recorded);

  if (holdsAngle(take) || !lost) {
    await listTake(take);
    await drafts.put(take);
  } else {
    await fileTake(take);
  }

  announceOutcome(messageFor(take, probe, outcome), diskFull);
}
