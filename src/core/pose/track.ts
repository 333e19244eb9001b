// One person, followed from frame to frame.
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
import type { Crop, Pixels } from "./crop";
import { cropAround, isPlainlyPerson } from "./framing";
import { MIN_SCORE } from "./leg-angle";
import {
  backingFor,
  consult,
  type Panel,
  seesNobody,
  surestBody,
  voters,
} from "./panel";
import type { FrameInfo, PoseFrame } from "./pose-frame";
import { createLookout, type Lookout } from "./rival";
import { smoothed } from "./smoothing";
import { carriedOn, vote } from "./vote";

export interface Track {
  readonly person: number;
  readonly lookout: Lookout;
  crop: Crop;
  /** The last clear sighting. */
  body: Body;
  /** The last pose. Null until a close look has seen her. */
  legs: Legs | null;
  confirmed: boolean;
  /** MoveNet sees legs in furniture too, so nothing is shown before this. */
  isPerson: boolean;
  seenAtMs: number;
  sureAtMs: number;
}

/** BlazePose heavy is the better model, and counts double. */
const OPINION_WEIGHT = 2;
const UNSEEN_LIMIT_MS = 300;
const UNSURE_LIMIT_MS = 2000;
const DANCING_DEG = 60;

/** A leg is moving when it turns faster than this, beyond a shiver. */
const MOVING_DEG_PER_MS = 0.025;
const SHIVER_DEG = 1;

export function createTrack(
  person: number,
  body: Body,
  frame: FrameInfo,
): Track {
  "worklet";
  return {
    person,
    lookout: createLookout(frame.timestampMs),
    crop: cropAround(body, frame, null),
    body,
    legs: null,
    confirmed: false,
    isPerson: false,
    seenAtMs: frame.timestampMs,
    sureAtMs: frame.timestampMs,
  };
}

/** She has gone, or there never was anyone. */
export function isOver(
  track: Track,
  panel: Panel,
  seen: Body | null,
  nowMs: number,
): boolean {
  "worklet";
  if (!seen && !surestBody(panel)) {
    return !track.legs || nowMs - track.seenAtMs > UNSEEN_LIMIT_MS;
  }
  // However slow the phone, two second opinions are heard first.
  const isHopeless =
    nowMs - track.sureAtMs > UNSURE_LIMIT_MS && panel.asked > 2;
  return isHopeless || (!track.isPerson && seesNobody(panel));
}

function voteOn(
  track: Track,
  panel: Panel,
  seen: Body | null,
  frame: FrameInfo,
): Legs {
  "worklet";
  const ballots = voters(panel).map(({ legs }) => ({
    legs,
    weight: OPINION_WEIGHT,
  }));
  if (seen) {
    const legs =
      ballots.length === 0 && track.legs
        ? carriedOn(track.legs, seen.legs)
        : seen.legs;
    ballots.push({ legs, weight: 1 });
  }
  return vote(ballots, frame);
}

/** Her pose in this frame, from what MoveNet has `seen` and the second opinions. */
export function advance(
  track: Track,
  panel: Panel,
  seen: Body | null,
  frame: FrameInfo & Pixels,
): PoseFrame | null {
  "worklet";
  const { timestampMs } = frame;
  const body = surestBody(panel) ?? seen;
  if (!body) {
    track.isPerson = false;
    // MoveNet loses a penché or a tutu that BlazePose can still read.
    consult(panel, frame, track.body);
    return null;
  }
  // A vague sighting would drag the crop off her.
  if (clarityOf(body) >= Math.min(CLEAR, clarityOf(track.body))) {
    track.body = body;
    track.crop = cropAround(body, frame, track.crop);
  }

  const last = track.legs;
  const elapsedMs = timestampMs - track.seenAtMs;
  const voted = voteOn(track, panel, seen, frame);
  const { confirmed, direction } = backingFor(panel, voted);
  // The first sure opinion is taken at once, as the hold that it confirms may end soon.
  const easeMs = confirmed && !track.confirmed ? Infinity : elapsedMs;
  const legs = last
    ? smoothed(last, voted, reachOf(track.body), easeMs)
    : voted;
  const isSure = surenessOf(legs) >= MIN_SCORE;
  const isMoving =
    last !== null &&
    gapDeg(last, legs) > SHIVER_DEG + MOVING_DEG_PER_MS * elapsedMs;
  // A leg in flight can be no best, so it is not worth the costly look.
  if (!isSure || !isMoving) consult(panel, frame, track.body);

  track.legs = legs;
  track.confirmed = confirmed;
  track.seenAtMs = timestampMs;
  if (isSure && panel.opinions.length > 0) track.isPerson = true;
  if (seen && isPlainlyPerson(seen, frame)) track.isPerson = true;
  if (!track.isPerson) return null;
  if (isSure) track.sureAtMs = timestampMs;
  if (confirmed && spreadDeg(legs) > DANCING_DEG)
    track.lookout.dancedAtMs = timestampMs;
  const { person } = track;
  const { secondLook } = panel;
  return {
    timestampMs,
    keypoints: keypointsOf(legs),
    person,
    confirmed,
    isExtension: spreadDeg(legs) > 25,
    direction,
    secondLook,
  };
}
