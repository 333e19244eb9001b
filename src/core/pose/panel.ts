// The second opinions that hold for the current pose, and when to ask for another.
import { BLAZEPOSE_SIDE, uprightCrop } from "./blazepose";
import {
  type Body,
  gapDeg,
  type Legs,
  pairedWith,
  spreadDeg,
  surenessOf,
} from "./body";
import { type Crop, type Pixels, sampleCrop } from "./crop";
import type { Mode } from "./live-sample";
import {
  follow,
  type FollowedOpinion,
  type Opinion,
  type Question,
  startFollowing,
} from "./opinion";
import { type FrameInfo, SAME_POSE_DEG, type SecondLook } from "./pose-frame";

/** The way to BlazePose. Each question is answered during some later frame. */
export interface Adviser {
  ask(question: Question): void;
  /** The latest answer, which may have been returned before. */
  answer(): Opinion | null;
}

export interface Panel {
  readonly adviser: Adviser;
  /** Oldest first. */
  opinions: FollowedOpinion[];
  secondLook: SecondLook | null;
  /** Questions asked about the person now followed. */
  asked: number;
  askedAtMs: number;
  waiting: boolean;
}

const SEATS = 3;
const REFRESH_MS = 1000;
const LIFE_MS = 4000;

const SURE = 0.4;

export function createPanel(adviser: Adviser): Panel {
  "worklet";
  return {
    adviser,
    opinions: [],
    secondLook: null,
    asked: 0,
    askedAtMs: -Infinity,
    waiting: false,
  };
}

/** For a new person. An answer that is still on its way will be dropped. */
export function dismiss(panel: Panel): void {
  "worklet";
  panel.opinions = [];
  panel.secondLook = null;
  panel.asked = 0;
}

/** BlazePose's neck carries its score for there being a person in the crop. */
function isPerson(body: Body): boolean {
  "worklet";
  return body.neck.score > 0.5;
}

function seat(panel: Panel, opinion: Opinion) {
  "worklet";
  const { askedAtMs, body, direction } = opinion;
  panel.opinions.push(startFollowing(opinion));
  if (surenessOf(body.legs) > SURE) {
    panel.secondLook = {
      timestampMs: askedAtMs,
      angleDeg: spreadDeg(body.legs),
      direction,
    };
  }
}

function isSamePose(a: Legs, b: Legs): boolean {
  "worklet";
  return gapDeg(a, pairedWith(a, b)) < SAME_POSE_DEG;
}

/**
 * Seats a new answer and moves each opinion on to this frame. One whose patches
 * are lost, as they can be in poor light, stays while MoveNet sees its pose.
 */
export function updatePanel(
  panel: Panel,
  frame: FrameInfo & Pixels,
  seen: Body | null,
): void {
  "worklet";
  const answer = panel.waiting ? panel.adviser.answer() : null;
  if (answer && answer.askedAtMs === panel.askedAtMs) {
    panel.waiting = false;
    if (panel.asked > 0) seat(panel, answer);
  }
  panel.opinions = panel.opinions
    .slice(-SEATS)
    .filter(({ opinion }) => frame.timestampMs - opinion.askedAtMs < LIFE_MS)
    .map((followed) => follow(followed, frame))
    .filter(
      ({ shifts, body }) =>
        shifts !== null || (seen !== null && isSamePose(seen.legs, body.legs)),
    );
}

function currentBodies(panel: Panel): Body[] {
  "worklet";
  return panel.opinions
    .filter(({ shifts }) => shifts !== null)
    .map(({ body }) => body);
}

/**
 * The opinions whose joints are known in this very frame. A look that found no
 * person at all was badly framed if another look is sure, and has no vote then.
 */
export function voters(panel: Panel): Body[] {
  "worklet";
  const bodies = currentBodies(panel);
  const isKnown = bodies.some(({ legs }) => surenessOf(legs) > SURE);
  return isKnown ? bodies.filter(isPerson) : bodies;
}

/** Two looks, and nobody in either. */
export function seesNobody(panel: Panel): boolean {
  "worklet";
  return (
    panel.opinions.length >= 2 &&
    !panel.opinions.some(({ body }) => isPerson(body))
  );
}

/** The latest opinion that is sure of both legs in this frame. */
export function surestBody(panel: Panel): Body | null {
  "worklet";
  return (
    currentBodies(panel)
      .filter(({ legs }) => surenessOf(legs) > SURE)
      .pop() ?? null
  );
}

/** Whether a sure opinion shows these legs, and the direction that all such agree on. */
export function backingFor(
  panel: Panel,
  legs: Legs,
): { confirmed: boolean; direction: Mode | null } {
  "worklet";
  const directions = panel.opinions
    .filter(
      ({ body }) => surenessOf(body.legs) > SURE && isSamePose(legs, body.legs),
    )
    .map(({ opinion }) => opinion.direction);
  const named = directions.filter((direction) => direction !== null);
  const isClear =
    2 * named.length > directions.length &&
    named.every((direction) => direction === named[0]);
  return {
    confirmed: directions.length > 0,
    direction: isClear ? named[0] : null,
  };
}

/** BlazePose frames her better than MoveNet can, once it has seen her. */
function nextCrop(panel: Panel, body: Body): Crop {
  "worklet";
  const last = panel.opinions
    .filter((o) => o.shifts !== null && isPerson(o.body))
    .pop();
  const crop = last ? last.opinion.nextCrop : uprightCrop(body);
  const shift = last?.shifts ? last.shifts[0] : { x: 0, y: 0 };
  // Every other look is a mirror image, which errs in other ways.
  const mirrored = panel.asked % 2 === 1;
  return {
    x: crop.x + shift.x,
    y: crop.y + shift.y,
    side: crop.side,
    turn: crop.turn,
    mirrored,
  };
}

/** Asks while a seat is free, and once a second after that.  */
export function consult(
  panel: Panel,
  frame: FrameInfo & Pixels,
  body: Body,
): void {
  "worklet";
  const sinceMs = Math.abs(frame.timestampMs - panel.askedAtMs);
  const isWanted = currentBodies(panel).length < SEATS || sinceMs > REFRESH_MS;
  if (panel.waiting || !isWanted) return;
  const crop = nextCrop(panel, body);
  // Its own buffer, as it goes to another thread.
  const input = new Int32Array(BLAZEPOSE_SIDE * BLAZEPOSE_SIDE);
  sampleCrop(frame, crop, input);
  panel.asked++;
  panel.askedAtMs = frame.timestampMs;
  panel.waiting = true;
  const size = { width: frame.width, height: frame.height };
  panel.adviser.ask({ input, crop, size, askedAtMs: frame.timestampMs });
}
