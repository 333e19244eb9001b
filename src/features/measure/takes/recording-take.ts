import type { Recorder, RecordingEnd } from "@/core/device/camera";
import { files } from "@/core/device/files";
import { startTrack, type TrackWriter } from "@/core/records/overlay-track";
import { trackPathOf, videoPathOf } from "@/core/records/record-files";
import { discardTake } from "@/core/records/session-actions";
import {
  MAX_TAKE_SECONDS,
  videoBudget,
  withDuration,
} from "@/features/measure/domain/take-rules";
import { finishRecording, type Ending } from "./finish-take";
import type { LiveTake } from "./live-take";

/** Other apps write too, so the room left is looked at during a take. */
const SPACE_CHECK_MS = 5000;

/** Past this, a recorder that has not closed its file no longer holds up the app. */
const CLOSE_WITHIN_MS = 20_000;

export interface RecordingTake {
  readonly track: TrackWriter;
  stop(reason: RecordingEnd): void;
  /** Settles when nothing more is being filmed. */
  readonly ended: Promise<unknown>;
  /** Settles when the take has gone on to History and its Summary. */
  readonly finished: Promise<void>;
}

interface RecordingPlan {
  readonly recorder: Recorder;
  readonly withSound: boolean;
  readonly freeBytes: number;
  readonly earlierId: string | null;
}

/** Stores the take, then films it. If that cannot start, nothing is left of it. */
export async function startRecording(
  take: LiveTake,
  { recorder, withSound, freeBytes, earlierId }: RecordingPlan,
): Promise<RecordingTake> {
  const path = videoPathOf(take.id, recorder.extension);
  take.change({ stage: "recording", videoPath: path, earlierId });
  const recording = await recorder
    .start({
      path,
      withSound,
      maxSeconds: MAX_TAKE_SECONDS,
      maxBytes: videoBudget(freeBytes),
    })
    .catch(async (error: unknown) => {
      await discardTake(take.record);
      throw error;
    });
  take.zeroMs = recording.zeroMs;
  const track = startTrack(trackPathOf(take.id), recording.zeroMs);

  let asked: RecordingEnd | undefined;
  let patience: ReturnType<typeof setTimeout> | undefined;
  let giveUp = () => {};

  function stop(reason: RecordingEnd): void {
    if (asked) return;
    asked = reason;
    patience = setTimeout(giveUp, CLOSE_WITHIN_MS);
    recording.stop();
  }

  const spaceCheck = setInterval(() => {
    files.freeBytes().then(
      (free) => videoBudget(free) <= 0 && stop("sizeLimit"),
      () => {},
    );
  }, SPACE_CHECK_MS);

  const ended = new Promise<Ending["reason"]>((resolve) => {
    giveUp = () => resolve("unconfirmed");
    void recording.ended.then((end) =>
      resolve(end === "stopped" ? (asked ?? end) : end),
    );
  });

  const finished = ended.then(async (reason) => {
    asked ??= "stopped";
    clearInterval(spaceCheck);
    clearTimeout(patience);
    const record = withDuration(take.record, take.elapsedSec());
    await Promise.all([track.close(), take.thumbnail.written()]);
    await finishRecording(record, { reason, soundExpected: withSound });
  });

  return { track, stop, ended, finished };
}
