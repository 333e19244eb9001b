import { gravityDirection, type Tilt } from "@/core/geometry/tilt";
import { phone } from "./fake-phone";

/** The gravity sensor, which emits one fixed reading. Zeros mean that there is none. */
export const fakeTilt = {
  gravity: { x: 0, y: 0, z: 0 },
  screenTurnDeg: 0,

  /** As Reanimated reports it. */
  reading: (): object => ({
    ...fakeTilt.gravity,
    interfaceOrientation: fakeTilt.screenTurnDeg,
  }),

  /** Holds an upright phone at this pitch and roll. */
  hold(tilt: Tilt): void {
    const { x, y, z } = gravityDirection(tilt);
    fakeTilt.gravity = { x: 9.81 * x, y: -9.81 * y, z: -9.81 * z };
  },
};

phone.onReset(() => {
  fakeTilt.gravity = { x: 0, y: 0, z: 0 };
  fakeTilt.screenTurnDeg = 0;
});
