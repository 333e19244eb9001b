import type { CameraState, Recorder } from "@/core/device/camera";
import { files } from "@/core/device/files";
import { permissions } from "@/core/device/permissions";
import { until } from "@/core/device/waiting";
import { notify } from "@/core/notices/notify";
import type { HeldBest, LiveSample, Mode } from "@/core/pose/live-sample";
import { discardTake } from "@/core/records/session-actions";
import { takes } from "@/core/records/takes";
import {
  hasRoomToRecord,
  withDuration,
} from "@/features/measure/domain/take-rules";
import { saveBest } from "@/features/measure/takes/finish-take";
import { LiveTake } from "@/features/measure/takes/live-take";
import {
  startRecording,
  type RecordingTake,
} from "@/features/measure/takes/recording-take";
import { i18n } from "@/i18n/i18n";
import { clearLiveView, showSample } from "./live-view";
import { isPresent, useMeasure } from "./measure-store";

// Which take a best belongs to, and when one take gives way to the next.

const CAMERA_BACK_WITHIN_MS = 8000;

const { getState, setState } = useMeasure;

let take: LiveTake | null = null;
let recording: RecordingTake | null = null;

/** Returns the take that it replaces, if that had a best. */
function beginRound(next = new LiveTake(getState().mode)): LiveTake | null {
  const previous = take;
  take = next;
  setState(({ round }) => ({
    round: round + 1,
    bestDeg: null,
    suggestion: null,
  }));
  return previous?.record.bestAngleDeg ? previous : null;
}

async function saveAndBeginRound(): Promise<void> {
  const ended = beginRound();
  if (!ended) return;
  const record = withDuration(ended.record, ended.elapsedSec());
  await ended.thumbnail.written();
  await saveBest(record);
}

const isMeasuring = () => getState().phase.kind === "measuring";

export function resetBest(): void {
  const dropped = isMeasuring() && beginRound();
  if (dropped) void discardTake(dropped.record);
}

export function chooseMode(mode: Mode): void {
  if (!isMeasuring()) return;
  setState({ mode });
  void saveAndBeginRound();
}

/** A best that was not recognised as another direction goes with the correction. */
function bestMayBe(mode: Mode): boolean {
  return (take?.bestDirection ?? mode) === mode;
}

export function acceptSuggestion(): void {
  const mode = getState().suggestion;
  if (!mode) return;
  if (!take?.record.bestAngleDeg && isMeasuring()) chooseMode(mode);
  else if (!bestMayBe(mode)) chooseMode(mode);
  else {
    take?.change({ mode });
    setState({ mode, suggestion: null });
  }
}

export const dismissSuggestion = () => setState({ suggestion: null });

export function onDirection(direction: Mode): void {
  const { mode, phase } = getState();
  // The best's own direction matters most, as that is what History will file.
  const ofBest = take?.bestDirection ?? mode;
  const seen = ofBest !== mode ? ofBest : direction;
  const changeable = phase.kind === "measuring" || bestMayBe(seen);
  setState({ suggestion: seen !== mode && changeable ? seen : null });
}

export function onSample(sample: LiveSample): void {
  showSample(sample);
  recording?.track.add(sample);
}

export function onBest(best: HeldBest, still: Uint8Array): void {
  const state = getState();
  // She still stands in the frame while a Summary is on its way.
  const summaryDue = takes.all().some(({ stage }) => stage === "review");
  if (!isPresent(state) || state.phase.kind === "finishing" || summaryDue)
    return;
  if (!take?.offer(best, still)) return;
  recording?.track.addBest(best);
  setState({ bestDeg: take.record.bestAngleDeg });
}

export function onCameraState(camera: CameraState): void {
  setState({ camera });
  if (camera.kind === "live") return;
  clearLiveView();
  recording?.stop("interrupted");
}

/** Leaving the screen, or the app, ends the take and keeps it. */
export function setPresence(focused: boolean, inFront: boolean): void {
  const wasPresent = isPresent(getState());
  setState({ focused, inFront });
  if (isPresent(getState()) === wasPresent) return;
  if (isMeasuring()) void saveAndBeginRound();
  else if (wasPresent) stopRecording(focused ? "interrupted" : "stopped");
}

export async function checkSpace(): Promise<number> {
  const freeBytes = await files.freeBytes();
  setState({ lowSpace: !hasRoomToRecord(freeBytes) });
  return freeBytes;
}

/** Android's microphone prompt puts the app in the background for a moment. */
async function waitForRecorder(): Promise<Recorder | "left"> {
  return until(
    useMeasure,
    ({ focused, inFront, camera }) => {
      if (!focused) return "left";
      return inFront && camera.kind === "live" ? camera.recorder : null;
    },
    CAMERA_BACK_WITHIN_MS,
  );
}

async function microphoneAllowed(): Promise<boolean> {
  if ((await permissions.check("microphone")) === "granted") return true;
  return (await permissions.request("microphone")) === "granted";
}

async function beginRecording(): Promise<RecordingTake | null> {
  const withSound = await microphoneAllowed().catch(() => false);
  const recorder = await waitForRecorder();
  const freeBytes = await checkSpace();
  if (recorder === "left" || !hasRoomToRecord(freeBytes)) return null;

  const filmed = new LiveTake(getState().mode);
  const earlierId = take?.id ?? null;
  const plan = { recorder, withSound, freeBytes, earlierId };
  recording = await startRecording(filmed, plan);
  beginRound(filmed);
  setState({ phase: { kind: "recording", zeroMs: filmed.zeroMs } });
  return recording;
}

/** Runs one take, from the tap on Record until it has gone to its Summary. */
export async function record(): Promise<void> {
  if (!isMeasuring()) return;
  setState({ phase: { kind: "starting" } });
  const started = await beginRecording().catch(() => {
    notify({ tone: "problem", text: i18n.t("measure:startFailed") });
    return null;
  });
  try {
    if (!started) return;
    if (!isPresent(getState())) stopRecording("interrupted");
    await started.ended;
    setState({ phase: { kind: "finishing" } });
    await started.finished;
  } finally {
    recording = null;
    if (started) beginRound();
    else if (!isPresent(getState())) void saveAndBeginRound();
    setState({ phase: { kind: "measuring" } });
  }
}

export function stopRecording(reason: "stopped" | "interrupted"): void {
  if (!recording) return;
  setState({ phase: { kind: "finishing" } });
  recording.stop(reason);
}
