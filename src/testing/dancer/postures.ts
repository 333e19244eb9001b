// The drawn dancer's repertoire: for each figure, how she holds her body at a given leg angle.
import type { Mode } from "@/core/pose/live-sample";

/** All angles are in degrees clockwise from straight up, as she faces right. */
export interface LegPosture {
  /** Where the ankle lies, seen from the hips' midpoint. */
  readonly deg: number;
  /** See `legAt`. Straight if unset. */
  readonly fold?: number;
  /** From the line of the shin, so 0 is a pointed foot. */
  readonly footDeg: number;
}

type ArmPosture = readonly [upperDeg: number, foreDeg: number];

export interface Posture {
  readonly inProfile: boolean;
  readonly leanDeg: number;
  readonly headTiltDeg: number;
  /** From the standing hip to the working one. */
  readonly pelvisDeg: number;
  readonly standing: LegPosture;
  readonly working: LegPosture;
  readonly farArm: ArmPosture;
  readonly nearArm: ArmPosture;
  /** In body heights. Unset, her lower foot stands on the floor. */
  readonly hipHeight?: number;
}

const STANDING_HIP_HEIGHT = 0.535;
const SEATED_HIP_HEIGHT = 0.06;
const LEAN_AT_180: Record<Mode, number> = { side: -42, front: -36, back: 100 };

const ARMS_LOW = { farArm: [196, 172], nearArm: [164, 188] } as const;
const ARMS_WIDE = { farArm: [-106, -96], nearArm: [106, 96] } as const;
const UPRIGHT = { leanDeg: 0, headTiltDeg: 0, pelvisDeg: 90 };

/** Both legs straight: a dégagé at 30°, a développé, an arabesque, a penché. */
function extension(angleDeg: number, direction: Mode): Posture {
  const lift = angleDeg / 180;
  const leanDeg =
    LEAN_AT_180[direction] * lift ** (direction === "back" ? 1.6 : 2.4);
  const inProfile = direction !== "side";
  const outward = direction === "back" ? -1 : 1;
  const standingDeg = 180 + (inProfile ? 0 : 3);
  const flatness = Math.max(0, 1 - angleDeg / 24);
  const arms: Record<Mode, Pick<Posture, "farArm" | "nearArm">> = {
    side: {
      farArm: [leanDeg / 2 - 106, leanDeg / 2 - 96],
      nearArm: [leanDeg * 1.2 + 28, leanDeg * 1.2 - 32],
    },
    front: {
      farArm: [leanDeg + 24, leanDeg - 16],
      nearArm: [leanDeg / 2 - 116, leanDeg / 2 - 102],
    },
    back: {
      farArm: [72 + leanDeg / 2, 66 + leanDeg / 2],
      nearArm: [122 + leanDeg / 3, 108 + leanDeg / 3],
    },
  };
  return {
    ...arms[direction],
    inProfile,
    leanDeg,
    headTiltDeg: leanDeg * 0.55,
    pelvisDeg: inProfile ? 90 * outward : 90 - 40 * lift ** 2,
    standing: { deg: standingDeg, footDeg: inProfile ? -66 : 63 },
    working: {
      deg: standingDeg - outward * angleDeg,
      footDeg: 6 - 72 * flatness,
    },
    hipHeight: STANDING_HIP_HEIGHT,
  };
}

/** The working knee is bent to about 110°, and points forwards or outwards. */
function attitude(angleDeg: number, direction: Mode): Posture {
  const posture = extension(angleDeg, direction);
  return { ...posture, working: { ...posture.working, fold: -0.18 } };
}

/** The standing knee is bent. */
function fondu(angleDeg: number, direction: Mode): Posture {
  const posture = extension(angleDeg, direction);
  const outward = posture.inProfile ? -1 : 1;
  return {
    ...posture,
    standing: {
      ...posture.standing,
      fold: 0.1 * outward,
      footDeg: 90 * outward,
    },
    hipHeight: undefined,
  };
}

/** On her back, with her head to the left. */
function lying(angleDeg: number): Posture {
  return {
    inProfile: true,
    leanDeg: -90,
    headTiltDeg: -85,
    pelvisDeg: 0,
    standing: { deg: 92, footDeg: -10 },
    working: { deg: 92 - angleDeg, footDeg: 6 },
    farArm: [95, 92],
    nearArm: [102, 94],
    hipHeight: SEATED_HIP_HEIGHT,
  };
}

/** Seated and facing the camera. Her feet are nearer to it, and so lower in the picture. */
function straddle(angleDeg: number): Posture {
  return {
    ...UPRIGHT,
    ...ARMS_WIDE,
    inProfile: false,
    standing: { deg: 180 + angleDeg / 2, footDeg: 10 },
    working: { deg: 180 - angleDeg / 2, footDeg: -10 },
    hipHeight: SEATED_HIP_HEIGHT,
  };
}

/** A front split. Below 180° her hips are still off the floor. */
function split(angleDeg: number): Posture {
  return {
    ...UPRIGHT,
    inProfile: true,
    standing: { deg: 180 + angleDeg / 2, footDeg: 10 },
    working: { deg: 180 - angleDeg / 2, footDeg: -10 },
    farArm: [24, -16],
    nearArm: [60, 40],
  };
}

/** In second position. At 85° it is a grand plié, with level thighs. */
function plie(angleDeg: number): Posture {
  const fold = Math.max(0, angleDeg - 40) / 150;
  return {
    ...UPRIGHT,
    ...ARMS_WIDE,
    inProfile: false,
    standing: { deg: 180 + angleDeg / 2, fold, footDeg: 75 },
    working: { deg: 180 - angleDeg / 2, fold: -fold, footDeg: -75 },
  };
}

/** The front knee is bent and the back leg straight, with both feet on the floor. */
function lunge(angleDeg: number): Posture {
  const fold = Math.max(0, angleDeg - 50) / 200;
  // The fraction of the angle that leaves both ankles level.
  const turn = (angleDeg * Math.PI) / 180;
  const frontDeg =
    (Math.atan2(1 - fold - Math.cos(turn), Math.sin(turn)) * 180) / Math.PI;
  return {
    ...UPRIGHT,
    inProfile: true,
    standing: { deg: 180 - frontDeg + angleDeg, footDeg: -90 },
    working: { deg: 180 - frontDeg, fold: -fold, footDeg: -70 },
    farArm: [24, 10],
    nearArm: [12, 4],
  };
}

/** The working foot is drawn up to the standing knee. About 20° looks right. */
function retire(angleDeg: number, direction: Mode): Posture {
  const posture = extension(angleDeg, direction);
  return {
    ...posture,
    working: { ...posture.working, fold: -0.62, footDeg: 6 },
  };
}

/** Facing the camera. `steps` counts the steps taken, with their fractions. */
export function walking(angleDeg: number, steps: number): Posture {
  const swing = Math.sin(Math.PI * steps);
  return {
    ...UPRIGHT,
    ...ARMS_LOW,
    inProfile: false,
    standing: {
      deg: 180 + angleDeg / 2,
      fold: 0.02 * Math.max(0, swing),
      footDeg: 40,
    },
    working: {
      deg: 180 - angleDeg / 2,
      fold: 0.02 * Math.min(0, swing),
      footDeg: -40,
    },
    hipHeight: STANDING_HIP_HEIGHT,
  };
}

export const FIGURES = {
  extension,
  attitude,
  fondu,
  lying,
  straddle,
  split,
  plie,
  lunge,
  retire,
} satisfies Record<string, (angleDeg: number, direction: Mode) => Posture>;

export type Figure = keyof typeof FIGURES;
