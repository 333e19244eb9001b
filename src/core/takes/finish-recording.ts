// Takes an ended recording to History and to its Summary, and says how it ended.
import type { RecordingEnd } from "@/core/device/camera";
import { notify } from "@/core/notices/notify";
import { isDiskFull } from "@/core/records/disk-space";
import { shiftTrack } from "@/core/records/overlay-track";
import { probeVideo, type VideoProbe } from "@/core/records/probe-video";
import { removeFiles, trackPathOf } from "@/core/records/record-files";
import { takes, type Take } from "@/core/records/takes";
import { i18n } from "@/i18n/i18n";
import { deleteTake } from "./deletion";
import { hasSessions } from "./sessions";
import { picturesWritten } from "./store-hold";

export interface RecordingOutcome {
  /** `unconfirmed`: the recorder never answered, and may still be writing. */
  readonly reason: RecordingEnd | "recovered" | "unconfirmed";
  readonly soundExpected: boolean;
  /** The error behind a `failed` recording. */
  readonly failure?: unknown;
  /** See `Recording.clockedMs`. */
  readonly clockedMs?: number;
}

/** A recorder that is stopped this soon may not have written a frame yet. */
const TOO_SHORT_SEC = 1;

/** A file that differs more from the clock has lost its end, and not its start. */
const MAX_SHIFT_MS = 1000;

const WRITE_FAILURES = ["failed", "videoLost", "nothing"];

/** The key of the message that says how the take ended; null when all went well. */
function messageFor(
  take: Take,
  probe: VideoProbe,
  { reason, soundExpected }: RecordingOutcome,
) {
  if (take.videoPath === null) {
    if (hasSessions(take)) return "videoLost";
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

/** Anchors the track on the video's end. Gives the milliseconds by which it moved. */
async function alignTrack(id: string, probe: VideoProbe, clockedMs?: number) {
  if (probe.kind !== "playable" || clockedMs === undefined) return 0;
  const shiftMs = Math.round(probe.durationSec * 1000 - clockedMs);
  if (Math.abs(shiftMs) > MAX_SHIFT_MS) return 0;
  return shiftTrack(trackPathOf(id), shiftMs);
}

/** A recovered video can end before a hold, which then has no clip. */
function withDuration(take: Take, seconds: number, shiftMs: number): Take {
  // In whole milliseconds, so that it equals the time in the track.
  const shifted = (atSec: number) =>
    Math.max(0, Math.round(atSec * 1000) + shiftMs) / 1000;
  return {
    ...take,
    durationSec: Math.round(seconds),
    holds: take.holds.map((hold) => ({
      ...hold,
      atSec: shifted(hold.atSec),
    })),
  };
}

/** Idempotent, so the next launch can repeat it after a kill at any step. */
export async function finishRecording(
  id: string,
  outcome: RecordingOutcome,
): Promise<void> {
  const path = takes.find(id)?.videoPath;
  const [probe, diskFull] = await Promise.all([
    path ? probeVideo(path) : ({ kind: "broken" } as const),
    isDiskFull(outcome.failure),
    picturesWritten(),
  ]);
  const lost = probe.kind === "broken" && outcome.reason !== "unconfirmed";
  // Freeing the space first gives the record room on a full disk.
  if (lost && path) await removeFiles([path, trackPathOf(id)]);
  const shiftMs = await alignTrack(id, probe, outcome.clockedMs);

  const recorded = takes.find(id);
  if (!recorded) return;
  const take: Take = {
    ...(probe.kind === "playable"
      ? withDuration(recorded, probe.durationSec, shiftMs)
      : recorded),
    videoPath: lost ? null : recorded.videoPath,
    stage: "review",
  };
  await (lost && !hasSessions(take) ? deleteTake(id) : takes.put(take));
  announceOutcome(messageFor(take, probe, outcome), diskFull);
}
