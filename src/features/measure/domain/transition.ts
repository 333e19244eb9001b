// The Measure screen's state machine, as a pure reducer that returns the next
// state and the effects to run.
import type { DetectedHold, Mode } from "@/core/pose/live-sample";
import type { SessionDraft } from "@/core/records/drafts";
import { hasOffer, withDuration } from "@/core/sessions/draft-rules";
import {
  addHold,
  answerOffers,
  emptyGroup,
  type GroupChange,
  type HoldGroup,
} from "./hold-group";
import {
  isPresent,
  isTake,
  recorderOf,
  type Effect,
  type EventStamp,
  type MeasureEvent,
  type MeasureState,
  type Phase,
  type StopReason,
} from "./measure-state";
import { emptyDraft } from "./new-drafts";
import { MIN_TAKE_MS } from "./recording-limits";

type Step = readonly [MeasureState, ...Effect[]];

const withPhase = (state: MeasureState, phase: Phase): MeasureState => ({
  ...state,
  phase,
});

const restartTracking = (state: MeasureState): MeasureState => ({
  ...state,
  resetToken: state.resetToken + 1,
  modelFailed: false,
});

const storageEffects = ({ changed, removed }: GroupChange): Effect[] => [
  { type: "storeDrafts", drafts: changed },
  { type: "discardHolds", drafts: removed },
];

/** Starts a new, empty hold group if the screen is in view. */
function startOver(state: MeasureState, { newId }: EventStamp): Step {
  if (!isPresent(state)) return [withPhase(state, { kind: "away" })];
  const group = emptyGroup(newId);
  return [
    restartTracking(withPhase(state, { kind: "measuring", group })),
    { type: "checkSpace" },
  ];
}

/** Keeps measuring with this group if the screen is in view, else starts to leave. */
function resume(state: MeasureState, group: HoldGroup): Step {
  return isPresent(state)
    ? [withPhase(state, { kind: "measuring", group })]
    : [withPhase(state, { kind: "leaving", group }), { type: "awaitLastHold" }];
}

function stop(state: MeasureState, reason: StopReason): Step {
  const { phase } = state;
  if (phase.kind !== "recording") return [state];
  return [
    withPhase(state, { ...phase, kind: "stopping" }),
    { type: "stopRecording", recording: phase.recording, reason },
  ];
}

function onPresenceChanged(state: MeasureState, stamp: EventStamp): Step {
  const { phase, focused } = state;
  switch (phase.kind) {
    case "away":
      return startOver(state, stamp);
    case "measuring":
      return resume(state, phase.group);
    case "recording":
      if (isPresent(state)) return [state];
      return stop(state, focused ? "interrupted" : "stopped");
    case "awaitingSummary":
      return focused ? [state] : startOver(state, stamp);
    default:
      // These phases end on their own events, which check `isPresent`.
      return [state];
  }
}

function reportHold(
  state: MeasureState,
  hold: DetectedHold,
  picture: Uint8Array,
  { newId, date, nowMs }: EventStamp,
): Step {
  const { phase } = state;
  if (!("group" in phase)) return [state];
  // Without a video, a session begins with its lift.
  const zeroMs = isTake(phase) ? phase.recording.zeroMs : hold.liftStartMs;
  const startedAt = new Date(date.getTime() - Math.max(0, nowMs - zeroMs));
  const blank = emptyDraft(newId, state.mode, startedAt);
  const change = addHold(phase.group, hold, blank, zeroMs);
  const effects = storageEffects(change);
  for (const draft of change.changed) {
    effects.push({ type: "storePictures", draft, hold, picture });
  }
  if (isTake(phase)) {
    effects.push({ type: "trackHold", recording: phase.recording, hold });
  }
  return [withPhase(state, { ...phase, group: change.group }), ...effects];
}

/** Outside a take, a best is saved as soon as its mode is no longer the chip's. */
function applyAnswers(state: MeasureState, change: GroupChange): Step {
  const { phase, mode } = state;
  if (!("group" in phase)) return [state];
  const isDone = (draft: SessionDraft) =>
    !isTake(phase) && !hasOffer(draft) && draft.mode !== mode;
  const { drafts } = change.group;
  const group = { ...change.group, drafts: drafts.filter((d) => !isDone(d)) };
  return [
    withPhase(state, { ...phase, group }),
    ...storageEffects(change),
    { type: "fileHolds", drafts: drafts.filter(isDone) },
  ];
}

function chooseMode(state: MeasureState, mode: Mode): Step {
  const { phase } = state;
  if (!("group" in phase)) return [{ ...state, mode }];
  const change = answerOffers(
    phase.group,
    ({ suggestedMode }) => suggestedMode === mode && mode,
  );
  if (isTake(phase)) {
    const take = { ...phase.take, mode };
    return [
      { ...state, mode, phase: { ...phase, take, group: change.group } },
      ...storageEffects({ ...change, changed: [...change.changed, take] }),
    ];
  }
  if (mode === state.mode) return applyAnswers(state, change);
  const group = { ...change.group, reported: {}, latest: null };
  return applyAnswers(restartTracking({ ...state, mode }), {
    ...change,
    group,
  });
}

export function transition(
  state: MeasureState,
  event: MeasureEvent,
  stamp: EventStamp,
): Step {
  const { phase } = state;
  switch (event.type) {
    case "presenceChanged": {
      const { focused, inFront } = event;
      return onPresenceChanged({ ...state, focused, inFront }, stamp);
    }

    case "cameraChanged": {
      const next = { ...state, camera: event.camera };
      return event.camera.kind === "live" ? [next] : stop(next, "interrupted");
    }

    case "spaceChecked":
      return [{ ...state, lowSpace: event.lowSpace }];

    case "modelFailed":
      return [{ ...state, modelFailed: true }];

    case "modelRetried":
      return [restartTracking(state)];

    case "holdReported":
      if (event.resetToken !== state.resetToken) break;
      return reportHold(state, event.hold, event.picture, stamp);

    case "modeChosen":
      return chooseMode(state, event.mode);

    case "offerDismissed": {
      if (!("group" in phase)) break;
      const keep = ({ id, mode }: SessionDraft) => id === event.id && mode;
      return applyAnswers(state, answerOffers(phase.group, keep));
    }

    case "resetTapped": {
      if (phase.kind !== "measuring") break;
      const { drafts } = phase.group;
      return [...startOver(state, stamp), { type: "discardHolds", drafts }];
    }

    case "left": {
      if (phase.kind !== "leaving") break;
      const { drafts } = phase.group;
      return [...startOver(state, stamp), { type: "fileHolds", drafts }];
    }

    case "recordTapped": {
      if (phase.kind !== "measuring" || !recorderOf(state)) break;
      const take: SessionDraft = {
        ...emptyDraft(stamp.newId, state.mode, stamp.date),
        stage: "recording",
        earlierId: phase.group.id,
      };
      return [
        withPhase(state, { kind: "starting", group: phase.group }),
        { type: "startRecording", take },
      ];
    }

    case "startAbandoned":
      if (phase.kind !== "starting") break;
      return resume(state, phase.group);

    case "recordingStarted": {
      // The holds from before stay stored, and are filed with the take.
      const { recording } = event;
      const take = { ...event.take, mode: state.mode };
      const group = emptyGroup(take.id);
      const next = restartTracking(
        withPhase(state, { kind: "recording", group, take, recording }),
      );
      const canGoOn = isPresent(next) && next.camera.kind === "live";
      const step = canGoOn ? ([next] as const) : stop(next, "interrupted");
      return [...step, { type: "watchRecording", recording }];
    }

    case "stopTapped": {
      if (phase.kind !== "recording") break;
      const justStarted = stamp.nowMs - phase.recording.zeroMs < MIN_TAKE_MS;
      if (justStarted && phase.group.latest === null) break;
      return stop(state, "stopped");
    }

    case "recordingEnded": {
      if (!isTake(phase)) break;
      const seconds = (stamp.nowMs - phase.recording.zeroMs) / 1000;
      const take = withDuration(phase.take, seconds);
      return [withPhase(state, { ...phase, take, kind: "stopping" })];
    }

    case "takeComplete": {
      if (!isTake(phase)) break;
      const { take, recording } = phase;
      return [
        withPhase(state, { kind: "finishing" }),
        { type: "finishTake", take, recording, outcome: event.outcome },
      ];
    }

    case "takeStored":
      return event.hasSummary && state.focused
        ? [withPhase(state, { kind: "awaitingSummary" })]
        : startOver(state, stamp);
  }
  return [state];
}
