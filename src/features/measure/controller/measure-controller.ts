// Moves the Measure screen from phase to phase, on taps and on news from the
// camera, the pose pipeline and the app.
import { createStore } from "zustand";
import type { CameraState } from "@/core/device/camera";
import { files } from "@/core/device/files";
import type { PoseFeed } from "@/core/device/pose-feed/pose-feed";
import { holdsVerified } from "@/core/device/pose-feed/status";
import { logError } from "@/core/log/error-log";
import type { Mode } from "@/core/pose/live-sample";
import { newId } from "@/core/records/fields";
import { settings } from "@/core/records/settings";
import {
  acceptsHolds,
  initialState,
  isPresent,
  isRecording,
  type Phase,
  type StopReason,
} from "@/features/measure/domain/measure-state";
import {
  hasRoomToRecord,
  MIN_TAKE_MS,
} from "@/features/measure/domain/recording-limits";
import { createLiveView } from "./live-view";
import { reportHold, saveTake, strikeMode } from "./open-take";
import { finishTake, startTake } from "./recorded-take";

const logFailure = (source: string, work: Promise<void>) =>
  void work.catch((error: unknown) => logError(`measure.${source}`, error));

export function createMeasureController() {
  const store = createStore(() =>
    initialState(newId(), settings.current().defaultMode),
  );
  const { getState, setState } = store;
  const liveView = createLiveView();

  const restartTracking = () =>
    setState({ resetToken: getState().resetToken + 1, modelFailed: false });

  const checkSpace = async () =>
    setState({ lowSpace: !hasRoomToRecord(await files.freeBytes()) });

  function beginTake(takeId: string): void {
    setState({ takeId, latestHoldId: null });
    restartTracking();
  }

  function enter(phase: Phase): void {
    setState({ phase });
    followPresence();
  }

  /** Starts, leaves or stops as the screen and the camera come and go. Other phases end by themselves. */
  function followPresence(): void {
    const { phase, camera, focused } = getState();
    const present = isPresent(getState());
    if (phase.kind === "away" && present) {
      beginTake(newId());
      enter({ kind: "measuring" });
      logFailure("checkSpace", checkSpace());
    } else if (phase.kind === "measuring" && !present) {
      logFailure("leave", leave());
    } else if (!present || camera.kind !== "live") {
      stopRecording(focused ? "interrupted" : "stopped");
    }
  }

  async function leave(): Promise<void> {
    const { takeId } = getState();
    enter({ kind: "leaving" });
    await holdsVerified();
    enter({ kind: "away" });
    await saveTake(takeId);
  }

  async function record(): Promise<void> {
    const { phase, takeId: earlierId } = getState();
    if (phase.kind !== "measuring") return;
    enter({ kind: "starting" });
    const recording = await startTake(store, liveView.store);
    if (!recording) {
      enter({ kind: "measuring" });
      return checkSpace();
    }
    logFailure("saveTake", saveTake(earlierId));
    beginTake(recording.takeId);
    setState({ zeroMs: recording.zeroMs });
    enter({ kind: "recording", recording });
    await finishTake(store, recording).finally(() => enter({ kind: "away" }));
  }

  function stopRecording(reason: StopReason): void {
    const { phase } = getState();
    if (phase.kind !== "recording") return;
    enter({ ...phase, kind: "stopping" });
    phase.recording.stop(reason);
  }

  return {
    store,
    liveView: liveView.store,

    setPresence: (focused: boolean, inFront: boolean) => {
      setState({ focused, inFront });
      followPresence();
    },

    onCameraState: (camera: CameraState) => {
      // Clearing resizes the overlay's canvas, which would hold Summary up.
      const isFinishing = getState().phase.kind === "finishing";
      if (camera.kind !== "live" && !isFinishing) liveView.clear();
      setState({ camera });
      followPresence();
    },

    feed: (resetToken: number): PoseFeed => ({
      resetToken,
      onSample(sample) {
        const { phase } = getState();
        liveView.show(sample);
        if (phase.kind === "recording") phase.recording.track.add(sample);
      },
      onHold(hold, picture) {
        const { phase, resetToken: current } = getState();
        if (resetToken !== current || !acceptsHolds(phase)) return;
        liveView.noteHold();
        if (isRecording(phase)) phase.recording.track.addHold(hold);
        logFailure("storeHold", reportHold(store, hold, picture));
      },
      onModelFailure() {
        liveView.clear();
        setState({ modelFailed: true });
      },
    }),

    retryModel: restartTracking,

    chooseMode: async (mode: Mode) => {
      // A hold that is still being checked belongs to the mode that it was danced in.
      await holdsVerified();
      setState({ mode, latestHoldId: null });
    },

    resetBest: async () => {
      const { takeId, mode } = getState();
      await holdsVerified();
      setState({ latestHoldId: null });
      restartTracking();
      await strikeMode(takeId, mode);
    },

    record: () => logFailure("record", record()),

    stop: () => {
      const { zeroMs, latestHoldId } = getState();
      const justStarted = performance.now() - zeroMs < MIN_TAKE_MS;
      if (!justStarted || latestHoldId) stopRecording("stopped");
    },
  };
}

export type MeasureController = ReturnType<typeof createMeasureController>;
