// Starts a take's video and overlay track, and watches the disk and the recorder
// while it runs.
import type { Recorder, RecordingEnd } from "@/core/device/camera";
import { files } from "@/core/device/files";
import { logError } from "@/core/log/error-log";
import { startTrack } from "@/core/records/overlay-track";
import { trackPathOf } from "@/core/records/record-files";
import type { RecordingOutcome } from "@/core/takes/finish-recording";
import type { ActiveRecording } from "@/features/measure/domain/measure-state";
import {
  MAX_TAKE_SECONDS,
  videoBudget,
} from "@/features/measure/domain/recording-limits";

/** Other apps write too, so free space is checked during a take. */
const SPACE_CHECK_MS = 5000;

/** Past this, a recorder that has not closed its file no longer holds up the app. */
const CLOSE_TIMEOUT_MS = 20_000;

interface RecordingPlan {
  readonly takeId: string;
  readonly path: string;
  readonly withSound: boolean;
  readonly freeBytes: number;
}

export async function openRecording(
  recorder: Recorder,
  { takeId, path, withSound, freeBytes }: RecordingPlan,
): Promise<ActiveRecording> {
  const recording = await recorder.start({
    path,
    withSound,
    maxSeconds: MAX_TAKE_SECONDS,
    maxBytes: videoBudget(freeBytes),
  });
  const track = startTrack(trackPathOf(takeId), recording.zeroMs);

  let closeTimer: ReturnType<typeof setTimeout> | undefined;
  let onCloseTimeout = () => {};

  function stop(reason: RecordingEnd): void {
    closeTimer ??= setTimeout(onCloseTimeout, CLOSE_TIMEOUT_MS);
    recording.stop(reason);
  }

  const spaceCheck = setInterval(() => {
    files.freeBytes().then(
      (free) => videoBudget(free) <= 0 && stop("sizeLimit"),
      (error: unknown) => logError("recording.freeSpace", error),
    );
  }, SPACE_CHECK_MS);

  const ended = new Promise<RecordingOutcome["reason"]>((resolve) => {
    onCloseTimeout = () => resolve("unconfirmed");
    void recording.ended.then(resolve);
  }).then((reason) => {
    clearInterval(spaceCheck);
    clearTimeout(closeTimer);
    return {
      reason,
      soundExpected: withSound,
      failure: recording.failure(),
      clockedMs: recording.clockedMs?.(),
    };
  });

  return { takeId, zeroMs: recording.zeroMs, track, stop, ended };
}
