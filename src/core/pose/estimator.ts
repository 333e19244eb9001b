// MoveNet follows the dancer in every frame. When she settles, BlazePose gives
// second opinions from another thread, and a vote turns the looks into a pose.
// A frame takes two steps, `cropsFor` and `poseFrom`, with MoveNet run between
// them, so that it may run synchronously or not.
import type { Body } from "./body";
import { type Crop, type Pixels, sampleCrop } from "./crop";
import { isElsewhere, searchCrop } from "./framing";
import { decodeMoveNet, MOVENET_SIDE, type MoveNetMaps } from "./movenet";
import {
  type Adviser,
  createPanel,
  dismiss,
  type Panel,
  updatePanel,
} from "./panel";
import {
  continues,
  type FrameInfo,
  infoOf,
  type PoseEstimator,
  type PoseFrame,
} from "./pose-frame";
import { isCheckDue, takesOver } from "./rival";
import { advance, createTrack, isOver, type Track } from "./track";

export type CameraFrame = FrameInfo & Pixels;

interface Estimation {
  readonly panel: Panel;
  readonly input: Int32Array;
  lastFrame: FrameInfo | null;
  track: Track | null;
  /** How many people have been followed. */
  people: number;
  /** Searches since she was last read. Each looks somewhere else. */
  searches: number;
}

export function createEstimation(adviser: Adviser): Estimation {
  "worklet";
  return {
    panel: createPanel(adviser),
    input: new Int32Array(MOVENET_SIDE * MOVENET_SIDE),
    lastFrame: null,
    track: null,
    people: 0,
    searches: 0,
  };
}

function startTrack(state: Estimation, body: Body | null, frame: FrameInfo) {
  "worklet";
  dismiss(state.panel);
  state.track = body && createTrack(++state.people, body, frame);
}

/** Where MoveNet is to look: nearly always in one place. */
export function cropsFor(state: Estimation, frame: FrameInfo): Crop[] {
  "worklet";
  if (!continues(state.lastFrame, frame)) {
    state.track = null;
    state.searches = 0;
  }
  state.lastFrame = infoOf(frame);
  const { track } = state;
  if (!track) return [searchCrop(frame, state.searches++)];
  return isCheckDue(track.lookout, track.body, frame)
    ? [track.crop, searchCrop(frame, 0)]
    : [track.crop];
}

/** MoveNet's input for a crop, valid until the next call. */
export function inputFor(
  state: Estimation,
  frame: Pixels,
  crop: Crop,
): Int32Array {
  "worklet";
  sampleCrop(frame, crop, state.input);
  return state.input;
}

/** The frame's pose, from what MoveNet found in each of `cropsFor`'s crops. */
export function poseFrom(
  state: Estimation,
  frame: CameraFrame,
  found: readonly (Body | null)[],
): PoseFrame | null {
  "worklet";
  const { track, panel } = state;
  // A search only places the crop: its own look is too coarse to read.
  if (
    !track ||
    (found.length > 1 && takesOver(track.lookout, track.body, found[1], frame))
  ) {
    startTrack(state, found[found.length - 1], frame);
    return null;
  }
  const seen = found[0] && !isElsewhere(track.crop, found[0]) ? found[0] : null;
  updatePanel(panel, frame, seen);
  if (isOver(track, panel, seen, frame.timestampMs)) {
    startTrack(state, seen ? null : found[0], frame);
    return null;
  }
  const pose = advance(track, panel, seen, frame);
  if (pose && track.sureAtMs === frame.timestampMs) state.searches = 0;
  return pose;
}

/** Both steps in one, where MoveNet runs synchronously: on a phone and in Node. */
export function createEstimator(
  runMoveNet: (input: Int32Array) => MoveNetMaps,
  adviser: Adviser,
): PoseEstimator<CameraFrame> {
  "worklet";
  const state = createEstimation(adviser);
  return {
    estimate(frame) {
      const found = cropsFor(state, frame).map((crop) =>
        decodeMoveNet(runMoveNet(inputFor(state, frame, crop)), crop),
      );
      return poseFrom(state, frame, found);
    },
  };
}
