// MoveNet follows the dancer in every frame. When she settles, BlazePose gives
// second opinions from another thread, and a vote turns the looks into a pose.
import { BLAZEPOSE_SIDE, uprightCrop } from "./blazepose";
import {
  type Body,
  gapDeg,
  type Legs,
  pairedWith,
  reachOf,
  surenessOf,
} from "./body";
import { type Crop, type Pixels, sampleCrop } from "./crop";
import { decodeMoveNet, MOVENET_SIDE, type MoveNetMaps } from "./movenet";
import {
  follow,
  type FollowedOpinion,
  type Opinion,
  type Question,
  startFollowing,
} from "./opinion";
import {
  continues,
  type FrameInfo,
  infoOf,
  type PoseEstimator,
  type PoseFrame,
} from "./pose-frame";
import { smoothed } from "./smoothing";
import { cropAround, isElsewhere, searchCrop } from "./tracker";
import { vote } from "./vote";

export type CameraFrame = FrameInfo & Pixels;

/** The way to BlazePose. Every question gets its answer in a later frame. */
export interface Adviser {
  ask(question: Question): void;
  /** The latest answer, which may be one that was returned before. */
  answer(): Opinion | null;
}

interface Track {
  readonly sinceMs: number;
  crop: Crop;
  opinions: FollowedOpinion[];
  legs: Legs | null;
  asked: number;
}

export interface Estimation {
  readonly adviser: Adviser;
  readonly input: Int32Array;
  lastFrame: FrameInfo | null;
  track: Track | null;
  person: number;
  searches: number;
  askedAtMs: number;
  waiting: boolean;
}

const OPINION_WEIGHT = 2;
const MAX_OPINIONS = 3;
const REFRESH_MS = 1000;
const OPINION_LIFE_MS = 4000;
const SETTLED_DEG_PER_SEC = 25;
const SAME_POSE_DEG = 6;
const SURE = 0.4;

export function createEstimation(adviser: Adviser): Estimation {
  "worklet";
  return {
    adviser,
    input: new Int32Array(MOVENET_SIDE * MOVENET_SIDE),
    lastFrame: null,
    track: null,
    person: 0,
    searches: 0,
    askedAtMs: -Infinity,
    waiting: false,
  };
}

/** Step one: fills `state.input` for MoveNet, and returns the crop that it shows. */
export function beginFrame(state: Estimation, frame: CameraFrame): Crop {
  "worklet";
  if (!continues(state.lastFrame, frame)) {
    state.track = null;
    state.searches = 0;
  }
  const crop = state.track
    ? state.track.crop
    : searchCrop(frame, state.searches++);
  sampleCrop(frame, crop, state.input);
  return crop;
}

function updateOpinions(
  state: Estimation,
  track: Track,
  frame: CameraFrame,
  seen: Body | null,
) {
  "worklet";
  const answer = state.waiting ? state.adviser.answer() : null;
  if (answer && answer.askedAtMs === state.askedAtMs) {
    state.waiting = false;
    if (answer.askedAtMs >= track.sinceMs)
      track.opinions.push(startFollowing(answer));
  }
  track.opinions = track.opinions
    .slice(-MAX_OPINIONS)
    .map((followed) => follow(followed, frame))
    .filter(
      ({ opinion, shifts, body }) =>
        frame.timestampMs - opinion.askedAtMs < OPINION_LIFE_MS &&
        (shifts !== null ||
          (seen !== null &&
            gapDeg(seen.legs, pairedWith(seen.legs, body.legs)) <
              SAME_POSE_DEG)),
    );
}

/** Step two: the frame's pose, from MoveNet's output for that crop. */
export function finishFrame(
  state: Estimation,
  frame: CameraFrame,
  crop: Crop,
  maps: MoveNetMaps,
): PoseFrame | null {
  "worklet";
  const { timestampMs } = frame;
  const elapsedMs = state.lastFrame
    ? timestampMs - state.lastFrame.timestampMs
    : 0;
  state.lastFrame = infoOf(frame);
  let seen = decodeMoveNet(maps, crop);
  if (state.track) updateOpinions(state, state.track, frame, seen);
  const pinned = state.track
    ? state.track.opinions.filter((o) => o.shifts !== null)
    : [];
  const anchor = pinned.filter((o) => surenessOf(o.body.legs) > SURE).pop();
  if (state.track && seen && isElsewhere(crop, seen)) {
    if (anchor) seen = null;
    else state.track = null;
  }
  const body = anchor ? anchor.body : seen;
  if (!body) {
    if (state.track) state.searches = 0;
    state.track = null;
    return null;
  }
  const isNew = !state.track;
  if (!state.track) {
    state.person++;
    state.track = {
      sinceMs: timestampMs,
      crop: cropAround(body, frame, null),
      opinions: [],
      legs: null,
      asked: 0,
    };
  }
  const { track } = state;
  track.crop = cropAround(body, frame, track.crop);
  const ballots = pinned.map((o) => ({
    legs: o.body.legs,
    weight: OPINION_WEIGHT,
  }));
  if (seen) ballots.push({ legs: seen.legs, weight: 1 });
  const verdict = vote(
    isNew && seen ? [{ legs: seen.legs, weight: 1 }] : ballots,
    frame,
  );
  const last = track.legs;
  const legs = last
    ? smoothed(last, verdict.legs, reachOf(body), elapsedMs)
    : verdict.legs;
  track.legs = legs;
  const backers = track.opinions.filter(
    (o) =>
      surenessOf(o.body.legs) > SURE &&
      gapDeg(legs, pairedWith(legs, o.body.legs)) < SAME_POSE_DEG,
  );
  const moving =
    last !== null &&
    surenessOf(legs) > 0.5 &&
    gapDeg(last, legs) > (SETTLED_DEG_PER_SEC * elapsedMs) / 1000 + 1;
  const wanted =
    track.opinions.length < MAX_OPINIONS ||
    timestampMs - state.askedAtMs > REFRESH_MS;
  if (!state.waiting && !isNew && wanted && (!moving || track.asked === 0)) {
    const base =
      anchor && anchor.shifts
        ? {
            ...anchor.opinion.nextCrop,
            x: anchor.opinion.nextCrop.x + anchor.shifts[0].x,
            y: anchor.opinion.nextCrop.y + anchor.shifts[0].y,
          }
        : uprightCrop(body);
    const look = { ...base, mirrored: track.asked++ % 2 === 1 };
    const input = new Int32Array(BLAZEPOSE_SIDE * BLAZEPOSE_SIDE);
    sampleCrop(frame, look, input);
    state.waiting = true;
    state.askedAtMs = timestampMs;
    state.adviser.ask({
      input,
      crop: look,
      size: { width: frame.width, height: frame.height },
      askedAtMs: timestampMs,
    });
  }
  return {
    timestampMs,
    keypoints: {
      leftHip: legs[0].hip,
      leftKnee: legs[0].knee,
      leftAnkle: legs[0].ankle,
      rightHip: legs[1].hip,
      rightKnee: legs[1].knee,
      rightAnkle: legs[1].ankle,
    },
    person: state.person,
    confirmed: backers.length > 0,
    direction: null,
  };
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
      const crop = beginFrame(state, frame);
      return finishFrame(state, frame, crop, runMoveNet(state.input));
    },
  };
}
