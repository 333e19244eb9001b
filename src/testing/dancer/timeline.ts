import type { DancerPose, Stance } from "./skeleton";

/** Standing with her feet a little apart. */
const STANDING_DEG = 10;

export type Step =
  | {
      readonly kind: "rise";
      readonly seconds: number;
      readonly toDeg: number;
    }
  | {
      readonly kind: "stand" | "hold" | "lower" | "away";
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
      const eased =
        step.kind === "stand"
          ? 1
          : (1 - Math.cos((Math.PI * left) / step.seconds)) / 2;
      return { ...stance, angleDeg: startDeg + (endDeg - startDeg) * eased };
    }
    left -= step.seconds;
    startDeg = endDeg;
  }
  return null;
}
