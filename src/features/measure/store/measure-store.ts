import { create } from "zustand";
import type { CameraState } from "@/core/device/camera";
import type { Mode } from "@/core/pose/live-sample";

export type Phase =
  | { readonly kind: "measuring" }
  /** Record was tapped: asking for the microphone and waiting for the camera. */
  | { readonly kind: "starting" }
  | { readonly kind: "recording"; readonly zeroMs: number }
  | { readonly kind: "finishing" };

export interface MeasureState {
  readonly phase: Phase;
  readonly mode: Mode;
  /** Counts the takes, so that the pose pipeline starts each from nothing. */
  readonly round: number;
  readonly bestDeg: number | null;
  /** The direction of her last hold, when it is not the chosen mode. */
  readonly suggestion: Mode | null;
  readonly camera: CameraState;
  readonly lowSpace: boolean;
  readonly focused: boolean;
  readonly inFront: boolean;
}

/** What changes now and then. What changes with every frame is in `live-view`. */
export const useMeasure = create<MeasureState>(() => ({
  phase: { kind: "measuring" },
  mode: "side",
  round: 0,
  bestDeg: null,
  suggestion: null,
  camera: { kind: "off" },
  lowSpace: false,
  focused: false,
  inFront: true,
}));

export const isPresent = (state: MeasureState) =>
  state.focused && state.inFront;
