// Scripts for the drawn dancer: a list of timed steps, and her pose at any moment.
import type { DancerPose, Stance } from "./skeleton";

/** Standing with her feet a little apart. */
const STANDING_DEG = 10;
/** From her mark to arm's length from the phone, where only her torso is in view. */
const WALK_M = 2.4;

export type Step =
  | {
      readonly kind: "rise";
      readonly seconds: number;
      readonly toDeg: number;
    }
  | {
      readonly kind:
        "stand" | "hold" | "lower" | "away" | "walkBack" | "walkUp";
      readonly seconds: number;
    };

export interface Timeline extends Stance {
  readonly steps: readonly Step[];
}

/** Stand 2 s, rise 3 s, hold 2 s, lower 2 s. */
export function developpe(toDeg: number, stance?: Partial<Stance>): Timeline {
  return {
    direction: "side",
    facing: "right",
    ...stance,
    steps: [
      { kind: "stand", seconds: 2 },
      { kind: "rise", seconds: 3, toDeg },
      { kind: "hold", seconds: 2 },
      { kind: "lower", seconds: 2 },
    ],
  };
}

/** The same, after walking back from the phone and before walking up to it again. */
export function withWalks(timeline: Timeline, seconds = 3): Timeline {
  return {
    ...timeline,
    steps: [
      { kind: "walkBack", seconds },
      ...timeline.steps,
      { kind: "walkUp", seconds },
    ],
  };
}

export function secondsOf({ steps }: Timeline): number {
  return steps.reduce((sum, step) => sum + step.seconds, 0);
}

function endDegOf(step: Step, startDeg: number): number {
  if (step.kind === "rise") return step.toDeg;
  return step.kind === "hold" ? startDeg : STANDING_DEG;
}

/**
 * Her pose at that time, or null while she is away. The timeline loops.
 * A rise of 0 seconds puts her straight into the pose.
 */
export function poseAt(timeline: Timeline, atSec: number): DancerPose | null {
  const { steps, ...stance } = timeline;
  let left = atSec % secondsOf(timeline);
  let startDeg = STANDING_DEG;
  for (const step of steps) {
    const endDeg = endDegOf(step, startDeg);
    if (left < step.seconds) {
      if (step.kind === "away") return null;
      const eased = (1 - Math.cos((Math.PI * left) / step.seconds)) / 2;
      if (step.kind === "walkBack" || step.kind === "walkUp") {
        const walkedM = WALK_M * (step.kind === "walkUp" ? eased : 1 - eased);
        return { ...stance, angleDeg: STANDING_DEG, walkedM };
      }
      const progress = step.kind === "stand" ? 1 : eased;
      return { ...stance, angleDeg: startDeg + (endDeg - startDeg) * progress };
    }
    left -= step.seconds;
    startDeg = endDeg;
  }
  return null;
}
