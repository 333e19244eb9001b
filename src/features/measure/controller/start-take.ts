// From the tap on Record to a running recording: the microphone prompt, the wait
// for the camera, the free-space check and the take's first stored draft.
import type { StoreApi } from "zustand";
import type { Recorder } from "@/core/device/camera";
import { files } from "@/core/device/files";
import { permissions } from "@/core/device/permissions";
import { holdsVerified } from "@/core/device/pose-feed/status";
import { until } from "@/core/device/waiting";
import { logError } from "@/core/log/error-log";
import { notify } from "@/core/notices/notify";
import { isDiskFull } from "@/core/records/disk-space";
import { drafts, type SessionDraft } from "@/core/records/drafts";
import { videoPathOf } from "@/core/records/record-files";
import { deleteSession } from "@/core/sessions/deletion";
import {
  recorderOf,
  type MeasureEvent,
  type MeasureState,
} from "@/features/measure/domain/measure-state";
import type { LiveView } from "@/features/measure/domain/reading";
import { hasRoomToRecord } from "@/features/measure/domain/recording-limits";
import { i18n } from "@/i18n/i18n";
import { openRecording } from "./active-recording";

const CAMERA_TIMEOUT_MS = 8000;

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

/** Resolves with the event that ends the `starting` phase. It never rejects. */
export async function startTake(
  store: StoreApi<MeasureState>,
  liveView: StoreApi<LiveView>,
  blank: SessionDraft,
): Promise<MeasureEvent> {
  try {
    const withSound = await microphoneAllowed();
    // A hold from before Record must not be lost when tracking restarts.
    await holdsVerified();
    // Frames that have stopped would give an empty take.
    await until(liveView, ({ stale }) => !stale || null, CAMERA_TIMEOUT_MS);
    const recorder = await waitForRecorder(store);
    const freeBytes = await files.freeBytes();
    if (recorder === "left" || !hasRoomToRecord(freeBytes)) {
      return { type: "startAbandoned" };
    }

    // The draft comes first, so that a kill leaves no video without one.
    const path = videoPathOf(blank.id, recorder.extension);
    const take = { ...blank, videoPath: path };
    await drafts.put(take);
    const plan = { takeId: take.id, path, withSound, freeBytes };
    const recording = await openRecording(recorder, plan);
    return { type: "recordingStarted", take, recording };
  } catch (error) {
    logError("recording.start", error);
    const full = await isDiskFull(error);
    const stored = drafts.find(blank.id);
    if (stored) await deleteSession(stored);
    const text = i18n.t(full ? "measure:diskFull" : "measure:startFailed");
    notify({ tone: "problem", text });
    return { type: "startAbandoned" };
  }
}
