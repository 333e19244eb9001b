// Converts between the gravity sensor's vector and the camera's pitch and roll.
/**
 * How far the lens was raised from straight down: towards the top of the
 * picture (pitch), then towards its left (roll).
 */
export interface Tilt {
  readonly pitchDeg: number;
  readonly rollDeg: number;
}

export interface Vector {
  readonly x: number;
  readonly y: number;
  readonly z: number;
}

const RADIANS = Math.PI / 180;

/**
 * The back camera's tilt. `gravity` points at the ground in the device's axes
 * (x right, y up, z out of the screen), and the device is turned
 * counter-clockwise from upright by `screenTurnDeg`.
 */
export function tiltFromGravity(gravity: Vector, screenTurnDeg: number): Tilt {
  const cos = Math.cos(screenTurnDeg * RADIANS);
  const sin = Math.sin(screenTurnDeg * RADIANS);
  const right = gravity.x * cos - gravity.y * sin;
  const up = gravity.x * sin + gravity.y * cos;
  return {
    pitchDeg: Math.atan2(-up, -gravity.z) / RADIANS,
    rollDeg: Math.atan2(right, Math.hypot(up, gravity.z)) / RADIANS,
  };
}

/** Straight down, as a unit vector in the picture's axes (x right, y down, z ahead). */
export function gravityDirection({ pitchDeg, rollDeg }: Tilt): Vector {
  const level = Math.cos(rollDeg * RADIANS);
  return {
    x: Math.sin(rollDeg * RADIANS),
    y: level * Math.sin(pitchDeg * RADIANS),
    z: level * Math.cos(pitchDeg * RADIANS),
  };
}

/** The angle between the lens axis and straight down. */
export function angleFromVerticalDeg(tilt: Tilt): number {
  return Math.acos(gravityDirection(tilt).z) / RADIANS;
}
