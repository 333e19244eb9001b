// The two ends of a recorded take: from the tap on Record to a running recording,
// and from that recording's end to its Summary.
import type { StoreApi } from "zustand";
import type { Recorder } from "@/core/device/camera";
import { files } from "@/core/device/files";
import { permissions } from "@/core/device/permissions";
import { holdsVerified } from "@/core/device/pose-feed/status";
import { until } from "@/core/device/waiting";
import { logError } from "@/core/log/error-log";
import { notify } from "@/core/notices/notify";
import { isDiskFull } from "@/core/records/disk-space";
import { localTimestamp, newId } from "@/core/records/fields";
import { videoPathOf } from "@/core/records/record-files";
import { newTake, takes } from "@/core/records/takes";
import { takeInReview } from "@/core/takes/close-take";
import { deleteTake } from "@/core/takes/deletion";
import { changeTake } from "@/core/takes/edits";
import { finishRecording } from "@/core/takes/finish-recording";
import {
  recorderOf,
  type ActiveRecording,
  type MeasureState,
} from "@/features/measure/domain/measure-state";
import type { LiveView } from "@/features/measure/domain/reading";
import { hasRoomToRecord } from "@/features/measure/domain/recording-limits";
import { i18n } from "@/i18n/i18n";
import { openRecording } from "./active-recording";

const CAMERA_TIMEOUT_MS = 8000;
const SUMMARY_TIMEOUT_MS = 8000;

async function microphoneAllowed(): Promise<boolean> {
  try {
    if ((await permissions.check("microphone")) === "granted") return true;
    return (await permissions.request("microphone")) === "granted";
  } catch (error) {
    logError("recording.microphone", error);
    return false;
  }
}

/** Android's microphone prompt puts the app in the background for a moment. */
function waitForRecorder(store: StoreApi<MeasureState>) {
  return until<MeasureState, Recorder | "left">(
    store,
    (state) => {
      if (!state.focused) return "left";
      return state.inFront ? recorderOf(state) : null;
    },
    CAMERA_TIMEOUT_MS,
  );
}

/** Null when no recording could start. It never rejects. */
export async function startTake(
  store: StoreApi<MeasureState>,
  liveView: StoreApi<LiveView>,
): Promise<ActiveRecording | null> {
  const takeId = newId();
  try {
    const withSound = await microphoneAllowed();
    // A hold from before Record must not be lost when tracking restarts.
    await holdsVerified();
    // Frames that have stopped would give an empty take.
    await until(liveView, ({ stale }) => !stale || null, CAMERA_TIMEOUT_MS);
    const recorder = await waitForRecorder(store);
    const freeBytes = await files.freeBytes();
    if (recorder === "left" || !hasRoomToRecord(freeBytes)) return null;

    // The record comes first, so that a kill leaves no video without one.
    const path = videoPathOf(takeId, recorder.extension);
    await takes.put({
      ...newTake(takeId, localTimestamp()),
      videoPath: path,
      earlierId: store.getState().takeId,
    });
    const plan = { takeId, path, withSound, freeBytes };
    return await openRecording(recorder, plan);
  } catch (error) {
    logError("recording.start", error);
    const full = await isDiskFull(error);
    await deleteTake(takeId);
    const text = i18n.t(full ? "measure:diskFull" : "measure:startFailed");
    notify({ tone: "problem", text });
    return null;
  }
}

/** Waits for the recording to end, however it does, and stores its take. */
export async function finishTake(
  store: StoreApi<MeasureState>,
  recording: ActiveRecording,
): Promise<void> {
  const { takeId, zeroMs } = recording;
  const outcome = await recording.ended;
  const durationSec = Math.round((performance.now() - zeroMs) / 1000);
  store.setState({ phase: { kind: "stopping", recording } });
  await holdsVerified();
  store.setState({ phase: { kind: "finishing" } });
  void changeTake(takeId, { durationSec });
  await recording.track.close();
  await finishRecording(takeId, outcome);
  // A leg that is still up must not begin another take before Summary opens.
  if (takeInReview()) {
    await until(store, ({ focused }) => !focused || null, SUMMARY_TIMEOUT_MS);
  }
}
