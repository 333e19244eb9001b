// The spec's rules: from each frame's pose to its reading and the held best.
import { heldFrame, HOLD_FRAMES, HOLD_STEP_MS } from "./holds/hold-rule";
import { readLegs } from "./leg-angle";
import type { HeldBest, LiveSample, Mode } from "./live-sample";
import {
  continues,
  type FrameInfo,
  infoOf,
  type PoseFrame,
  SAME_POSE_DEG,
} from "./pose-frame";

/** A best is known only after its frame has gone, so pictures are taken early. */
export interface Stills<Still> {
  /** Copies the current frame. */
  take(): Still;
  release(still: Still): void;
}

export interface Outcome<Still> {
  readonly round: number;
  readonly sample: LiveSample;
  /** Its still is valid until the next frame is scored. */
  readonly best: { readonly held: HeldBest; readonly still: Still } | null;
  readonly direction: Mode | null;
}

interface Counted<Still> extends Omit<HeldBest, "direction"> {
  /** Null for a frame too low to become the best. */
  readonly still: Still | null;
}

export interface Scorekeeper<Still> {
  round: number | null;
  bestDeg: number;
  lastFrame: FrameInfo | null;
  /** Whose legs the hold is of, and which joints they end in. */
  subject: string;
  /** The latest frames that count towards a hold, oldest first. */
  recent: Counted<Still>[];
  /** The highest hold that waits for its second opinion, which can come after she has lowered her leg. */
  pending: Counted<Still> | null;
  /** Every still that has been taken and not yet released. */
  stills: Still[];
  directionSent: boolean;
}

/** How far from a hold, in time, a second look may be and still vouch for it. */
const NEARBY_MS = 700;
const PENDING_MS = 2500;

export function createScorekeeper<Still>(): Scorekeeper<Still> {
  "worklet";
  return {
    round: null,
    bestDeg: -1,
    lastFrame: null,
    subject: "",
    recent: [],
    pending: null,
    stills: [],
    directionSent: false,
  };
}

/** Drops whatever this frame does not carry on from. */
function forget<Still>(
  keeper: Scorekeeper<Still>,
  round: number,
  frame: FrameInfo,
  subject: string,
) {
  "worklet";
  const isBreak = round !== keeper.round || !continues(keeper.lastFrame, frame);
  if (round !== keeper.round) keeper.bestDeg = -1;
  if (isBreak || subject !== keeper.subject) {
    keeper.recent = [];
    keeper.directionSent = false;
  }
  const { pending } = keeper;
  if (
    pending &&
    (isBreak ||
      pending.angleDeg <= keeper.bestDeg ||
      frame.timestampMs - pending.timestampMs > PENDING_MS)
  ) {
    keeper.pending = null;
  }
  keeper.round = round;
  keeper.subject = subject;
  keeper.lastFrame = infoOf(frame);
}

function releaseUnused<Still>(
  keeper: Scorekeeper<Still>,
  stills: Stills<Still>,
) {
  "worklet";
  keeper.stills = keeper.stills.filter((still) => {
    const isUsed =
      keeper.pending?.still === still ||
      keeper.recent.some((frame) => frame.still === still);
    if (!isUsed) stills.release(still);
    return isUsed;
  });
}

function award<Still>(
  keeper: Scorekeeper<Still>,
  median: Counted<Still>,
  direction: Mode | null,
): Outcome<Still>["best"] {
  "worklet";
  const { size, legs, angleDeg, timestampMs, confidence, still } = median;
  if (angleDeg <= keeper.bestDeg || still === null) return null;
  keeper.bestDeg = angleDeg;
  return {
    held: { size, legs, angleDeg, timestampMs, confidence, direction },
    still,
  };
}

/** Awards the pending hold once a second look, taken at about that time, has read the same. */
function awardPending<Still>(
  keeper: Scorekeeper<Still>,
  { secondLook }: PoseFrame,
): Outcome<Still>["best"] {
  "worklet";
  const { pending } = keeper;
  const agrees =
    pending !== null &&
    secondLook !== null &&
    Math.abs(secondLook.timestampMs - pending.timestampMs) <= NEARBY_MS &&
    Math.abs(secondLook.angleDeg - pending.angleDeg) < SAME_POSE_DEG;
  return agrees ? award(keeper, pending, secondLook.direction) : null;
}

/** Adds a frame to the hold, and returns the median if the hold is complete. */
function count<Still>(
  keeper: Scorekeeper<Still>,
  frame: Counted<Still>,
): Counted<Still> | null {
  "worklet";
  if (frame.still !== null) keeper.stills.push(frame.still);
  keeper.recent = keeper.recent.concat(frame).slice(-HOLD_FRAMES);
  const median = heldFrame(keeper.recent);
  if (!median) keeper.directionSent = false;
  return median;
}

/** A new `round` starts the hold and the best from nothing. */
export function scoreFrame<Still>(
  keeper: Scorekeeper<Still>,
  round: number,
  frame: FrameInfo,
  pose: PoseFrame | null,
  stills: Stills<Still>,
): Outcome<Still> {
  "worklet";
  const { timestampMs } = frame;
  const size = { width: frame.width, height: frame.height };
  const { legs, angleDeg, confidence } = pose
    ? readLegs(pose.keypoints)
    : { legs: null, angleDeg: null, confidence: 0 };
  const counts = pose !== null && legs !== null && angleDeg !== null;
  forget(
    keeper,
    round,
    frame,
    counts ? `${pose.person} ${legs[0].end} ${legs[1].end}` : "",
  );

  let best = null;
  let direction = null;
  const latest = keeper.recent[keeper.recent.length - 1];
  if (counts && (!latest || timestampMs - latest.timestampMs >= HOLD_STEP_MS)) {
    const still = angleDeg > keeper.bestDeg ? stills.take() : null;
    const median = count(keeper, {
      timestampMs,
      size,
      legs,
      angleDeg,
      confidence,
      still,
    });
    if (median && pose.confirmed) {
      // This hold has the better value of the two, with the second opinion in it.
      if (
        Math.abs(median.angleDeg - (keeper.pending?.angleDeg ?? 0)) <
        SAME_POSE_DEG
      )
        keeper.pending = null;
      best = award(keeper, median, pose.direction);
      direction = keeper.directionSent ? null : pose.direction;
      if (direction) keeper.directionSent = true;
    } else if (median && median.angleDeg >= (keeper.pending?.angleDeg ?? 0)) {
      keeper.pending = median;
    }
  }
  if (pose && !best) best = awardPending(keeper, pose);
  releaseUnused(keeper, stills);
  return {
    round,
    sample: {
      timestampMs,
      size,
      legs,
      angleDeg,
      lift: "none",
      footOutside: false,
    },
    best,
    direction,
  };
}
