import type { Tilt } from "@/core/geometry/tilt";

/** Call from a tap: Safari asks before it reports motion. Never rejects. */
export declare function requestTiltPermission(): Promise<void>;

/**
 * Listens while mounted. The function gives the back camera's tilt at that
 * moment, for a picture that is upright on the screen, or null without a sensor.
 */
export declare function useTiltReader(): () => Tilt | null;
