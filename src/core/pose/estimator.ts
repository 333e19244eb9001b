// MoveNet follows the dancer in every frame. When she settles, BlazePose gives
// second opinions from another thread, and a vote turns the looks into a pose.
// A frame takes two steps, `cropsFor` and `poseFrom`, with MoveNet run between
// them, so that it may run synchronously or not.
import {
  type Body,
  CLEAR,
  clarityOf,
  gapDeg,
  keypointsOf,
  type Legs,
  reachOf,
  spreadDeg,
  surenessOf,
} from "./body";
import { type Crop, type Pixels, sampleCrop } from "./crop";
import { cropAround, isElsewhere, isPlainlyPerson, searchCrop } from "./framing";
import { MIN_SCORE } from "./leg-angle";
import { decodeMoveNet, MOVENET_SIDE, type MoveNetMaps } from "./movenet";
import {
  type Adviser,
  backingFor,
  consult,
  createPanel,
  voters,
  dismiss,
  type Panel, seesNobody, surestBody,
  updatePanel,
} from "./panel";
import {
  continues,
  type FrameInfo,
  infoOf,
  type PoseEstimator,
  type PoseFrame,
} from "./pose-frame";
import { createLookout, isCheckDue, type Lookout, takesOver } from "./rival";
import { smoothed } from "./smoothing";
import { carriedOn, vote } from "./vote";

export type CameraFrame = FrameInfo & Pixels;

/** The person being followed. */
interface Track {
  readonly lookout: Lookout;
  crop: Crop;
  body: Body;
  /** The last pose given out. Null until a close look has seen her. */
  legs: Legs | null;
  confirmed: boolean;
/** MoveNet sees legs in furniture too, so nothing is shown before this. */
isPerson: boolean;
seenAtMs: number;
  /** A track that never gives a sure pose may be on a chair. */
  sureAtMs: number;
}

export interface Estimation {
  readonly panel: Panel;
  readonly input: Int32Array;
  lastFrame: FrameInfo | null;
  track: Track | null;
  person: number;
  searches: number;
}

/** BlazePose heavy is the better model, and counts double. */
const OPINION_WEIGHT = 2;
const UNSEEN_LIMIT_MS = 300;
const UNSURE_LIMIT_MS = 2000;
const MOVING_DEG_PER_MS = 0.025;

const DANCING_DEG = 60;

export function createEstimation(adviser: Adviser): Estimation {
  "worklet";
  return {
    panel: createPanel(adviser),
    input: new Int32Array(MOVENET_SIDE * MOVENET_SIDE),
    lastFrame: null,
    track: null,
    person: 0,
    searches: 0,
  };
}

function startTrack(state: Estimation, body: Body | null, frame: FrameInfo) {
  "worklet";
  dismiss(state.panel);
  state.person++;
  state.track = body && {
    lookout: createLookout(frame.timestampMs),
    crop: cropAround(body, frame, null),
    body,
    legs: null,
    confirmed: false, isPerson: false,
    seenAtMs: frame.timestampMs,
    sureAtMs: frame.timestampMs,
  };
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

/** The vote on her pose, smoothed, with a question to BlazePose if it is time. */
function settle(
  state: Estimation,
  track: Track,
  frame: CameraFrame,
  seen: Body | null): PoseFrame | null {
  "worklet";
  const { panel, person } = state;
  const { timestampMs } = frame;
  const elapsedMs = timestampMs - track.seenAtMs;
  const ballots = voters(panel).map(({ legs }) => ({
    legs,
    weight: OPINION_WEIGHT,
  }));
  const last = track.legs;
  if (seen) ballots.push({ legs: ballots.length === 0 && last ? carriedOn(last, seen.legs) : seen.legs, weight: 1 });
  const voted = vote(ballots, frame);
  const { confirmed, direction } = backingFor(panel, voted);
  // The first sure opinion is taken at once, as the hold that it confirms may end soon.
  const easeMs = confirmed && !track.confirmed ? Infinity : elapsedMs;
  const legs = last
    ? smoothed(last, voted, reachOf(track.body), easeMs)
    : voted;
  const isSure = surenessOf(legs) >= MIN_SCORE;
  const isMoving =
    isSure &&
    last !== null &&
    gapDeg(last, legs) > 1 + MOVING_DEG_PER_MS * elapsedMs;
  consult(panel, frame, track.body, isMoving);

track.legs = legs;
  track.confirmed = confirmed;
  track.seenAtMs = timestampMs;
  track.isPerson ||= (isSure && panel.opinions.length > 0) || (seen !== null && isPlainlyPerson(seen, frame));
  if (!track.isPerson) return null;
  if (isSure) { track.sureAtMs = timestampMs;
    state.searches = 0;
  }
  if (confirmed && spreadDeg(legs) > DANCING_DEG)
    track.lookout.dancedAtMs = timestampMs;
  const keypoints = keypointsOf(legs);
  return {
    timestampMs,
    keypoints,
    person,
    confirmed,
    direction,
    secondLook: panel.secondLook,
  };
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
  const body = surestBody(panel) ?? seen;
  const isLost = !body && (!track.legs || frame.timestampMs - track.seenAtMs > UNSEEN_LIMIT_MS);
  const isMistake = (!track.isPerson && seesNobody(panel)) || frame.timestampMs - track.sureAtMs > UNSURE_LIMIT_MS;
  if (isLost || isMistake) {
    startTrack(state, seen ? null : found[0], frame);
    return null;
  }
  if (!body) {
    track.isPerson = false;
// MoveNet loses a penché or a tutu that BlazePose can still read.
    consult(panel, frame, track.body, false);
    return null;
  }
  // A vague sighting would drag the crop off her.
  if (clarityOf(body) >= Math.min(CLEAR, clarityOf(track.body))) {
    track.body = body;
    track.crop = cropAround(body, frame, track.crop);
  }
  return settle(state, track, frame, seen);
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
