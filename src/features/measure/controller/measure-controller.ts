// Runs the Measure screen's state machine: it holds the state, feeds it events
// and carries out the effects of each transition.
import { createStore } from "zustand";
import type { CameraState } from "@/core/device/camera";
import { files } from "@/core/device/files";
import type { PoseFeed } from "@/core/device/pose-feed/pose-feed";
import { holdsVerified } from "@/core/device/pose-feed/status";
import { logError } from "@/core/log/error-log";
import type { Mode } from "@/core/pose/live-sample";
import { drafts } from "@/core/records/drafts";
import { newId } from "@/core/records/fields";
import { sessions } from "@/core/records/sessions";
import { settings } from "@/core/records/settings";
import { discardHold, fileHolds } from "@/core/sessions/filing";
import { finishRecording } from "@/core/sessions/finish-recording";
import {
  acceptOffer,
  dismissOffer,
  filedOffersOfToday,
} from "@/core/sessions/offers";
import { draftInReview } from "@/core/sessions/review";
import {
  initialState,
  isTake,
  type Effect,
  type MeasureEvent,
} from "@/features/measure/domain/measure-state";
import { hasRoomToRecord } from "@/features/measure/domain/recording-limits";
import { transition } from "@/features/measure/domain/transition";
import { createLiveView } from "./live-view";
import { createPictureWriter } from "./picture-writer";
import { startTake } from "./start-take";

export function createMeasureController() {
  const store = createStore(() => initialState(settings.current().defaultMode));
  const liveView = createLiveView();
  const pictures = createPictureWriter();

  function dispatch(event: MeasureEvent): void {
    const stamp = {
      newId: newId(),
      date: new Date(),
      nowMs: performance.now(),
    };
    const [state, ...effects] = transition(store.getState(), event, stamp);
    store.setState(state, true);
    for (const effect of effects) {
      run(effect).catch((error: unknown) =>
        logError(`measure.${effect.type}`, error),
      );
    }
  }

  async function checkSpace(): Promise<void> {
    const lowSpace = !hasRoomToRecord(await files.freeBytes());
    dispatch({ type: "spaceChecked", lowSpace });
  }

  async function run(effect: Effect): Promise<unknown> {
    switch (effect.type) {
      case "storeDrafts":
        return Promise.all(effect.drafts.map((draft) => drafts.put(draft)));
      case "storePictures":
        return pictures.write(effect);
      case "discardHolds":
        return Promise.all(effect.drafts.map(discardHold));
      case "fileHolds":
        await pictures.written();
        return fileHolds(effect.drafts);
      case "checkSpace":
        return checkSpace();
      case "awaitLastHold":
        await holdsVerified();
        return dispatch({ type: "left" });
      case "startRecording":
        dispatch(await startTake(store, liveView.store, effect.take));
        return checkSpace();
      case "trackHold":
        return effect.recording.addHold(effect.hold);
      case "stopRecording":
        return effect.recording.stop(effect.reason);
      case "watchRecording": {
        const outcome = await effect.recording.ended;
        dispatch({ type: "recordingEnded" });
        await holdsVerified();
        return dispatch({ type: "takeComplete", outcome });
      }
      case "finishTake":
        try {
          await Promise.all([
            effect.recording.closeTrack(),
            pictures.written(),
          ]);
          return await finishRecording(effect.take, effect.outcome);
        } finally {
          const hasSummary = draftInReview() !== undefined;
          dispatch({ type: "takeStored", hasSummary });
        }
    }
  }

  return {
    store,
    liveView: liveView.store,

    setPresence: (focused: boolean, inFront: boolean) =>
      dispatch({ type: "presenceChanged", focused, inFront }),

    onCameraState: (camera: CameraState) => {
      if (camera.kind !== "live") liveView.clear();
      dispatch({ type: "cameraChanged", camera });
    },

    feed: (resetToken: number): PoseFeed => ({
      resetToken,
      onSample(sample) {
        const { phase } = store.getState();
        liveView.show(sample);
        if (phase.kind === "recording") phase.recording.addSample(sample);
      },
      onHold(hold, picture) {
        liveView.noteHold();
        dispatch({ type: "holdReported", resetToken, hold, picture });
      },
      onModelFailure() {
        liveView.clear();
        dispatch({ type: "modelFailed" });
      },
    }),

    retryModel: () => dispatch({ type: "modelRetried" }),

    /** A change in Settings moves the chip, and answers no offer in History. */
    setDefaultMode: (mode: Mode) => dispatch({ type: "modeChosen", mode }),

    /** For a chip and for an offer's button: both accept that mode's offers. */
    chooseMode: async (mode: Mode) => {
      // A take shows only its own offers.
      const inTake = isTake(store.getState().phase);
      const filed = inTake ? [] : filedOffersOfToday(sessions.all());
      for (const { id, direction } of filed) {
        if (direction === mode) void acceptOffer(id);
      }
      // A hold that is still being checked belongs to the mode that it was danced in.
      await holdsVerified();
      dispatch({ type: "modeChosen", mode });
    },

    dismissOffer: (id: string) => {
      if (sessions.find(id)) void dismissOffer(id);
      else dispatch({ type: "offerDismissed", id });
    },

    resetBest: () => dispatch({ type: "resetTapped" }),
    record: () => dispatch({ type: "recordTapped" }),
    stop: () => dispatch({ type: "stopTapped" }),
  };
}

export type MeasureController = ReturnType<typeof createMeasureController>;
