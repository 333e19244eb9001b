// The spec's rules: from each frame's pose to its reading and the held best.
import { heldFrame, HOLD_FRAMES, HOLD_STEP_MS } from "./hold";
import { readLegs } from "./leg-angle";
import type { HeldBest, LiveSample, Mode } from "./live-sample";
import {
  continues,
  type FrameInfo,
  infoOf,
  type PoseFrame,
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

interface Counted<Still> extends HeldBest {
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
  directionSent: boolean;
}

export function createScorekeeper<Still>(): Scorekeeper<Still> {
  "worklet";
  return {
    round: null,
    bestDeg: -1,
    lastFrame: null,
    subject: "",
    recent: [],
    directionSent: false,
  };
}

function keepLatest<Still>(
  keeper: Scorekeeper<Still>,
  count: number,
  stills: Stills<Still>,
) {
  "worklet";
  while (keeper.recent.length > count) {
    const { still } = keeper.recent.shift()!;
    if (still !== null) stills.release(still);
  }
  if (count === 0) keeper.directionSent = false;
}

/** What the frame just added to `recent` brings about. */
function judgeHold<Still>(
  keeper: Scorekeeper<Still>,
  confirmed: boolean,
): Pick<Outcome<Still>, "best" | "direction"> {
  "worklet";
  const median = heldFrame(keeper.recent);
  if (!median) keeper.directionSent = false;
  if (!median || !confirmed) return { best: null, direction: null };
  const { size, legs, angleDeg, timestampMs, confidence, still } = median;
  const isBest = angleDeg > keeper.bestDeg && still !== null;
  if (isBest) keeper.bestDeg = angleDeg;
  // Only a second opinion tells the direction, and the latest frame has the most.
  const { direction } = keeper.recent[HOLD_FRAMES - 1];
  const news = keeper.directionSent ? null : direction;
  if (news) keeper.directionSent = true;
  const held = { size, legs, angleDeg, timestampMs, confidence, direction };
  return { best: isBest ? { held, still } : null, direction: news };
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
  const reading = pose && readLegs(pose.keypoints);
  const legs = reading ? reading.legs : null;
  const angleDeg = reading ? reading.angleDeg : null;
  const sample = { timestampMs, size, legs, angleDeg };
  const subject =
    pose && legs && angleDeg !== null
      ? `${pose.person} ${legs[0].end} ${legs[1].end}`
      : "";

  if (round !== keeper.round) keeper.bestDeg = -1;
  if (
    round !== keeper.round ||
    subject !== keeper.subject ||
    !continues(keeper.lastFrame, frame)
  ) {
    keepLatest(keeper, 0, stills);
  }
  keeper.round = round;
  keeper.subject = subject;
  keeper.lastFrame = infoOf(frame);

  const latest = keeper.recent[keeper.recent.length - 1];
  const isDue = !latest || timestampMs - latest.timestampMs >= HOLD_STEP_MS;
  if (!pose || !reading || angleDeg === null || !isDue) {
    return { round, sample, best: null, direction: null };
  }
  keeper.recent.push({
    timestampMs,
    size,
    legs,
    angleDeg,
    confidence: reading.confidence,
    direction: pose.direction,
    still: angleDeg > keeper.bestDeg ? stills.take() : null,
  });
  keepLatest(keeper, HOLD_FRAMES, stills);
  const { best, direction } = judgeHold(keeper, pose.confirmed);
  return { round, sample, best, direction };
}
