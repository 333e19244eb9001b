// How much of her the picture shows, debounced so that the hints do not flicker.
import type { Point } from "@/core/geometry/point";
import type { LegView } from "./live-sample";

type Framing = "nobody" | "cutOff" | "whole";

export interface Visibility {
  shown: Framing;
  /** How much of the wait for a change has passed, from 0 to 1. */
  progress: number;
}

/** Of the frame's long side: about the height of a foot. */
const EDGE_MARGIN = { usual: 0.02, inDoubt: 0.035 };
/** Cut off, she is easily lost or misread, which is no sign that she has stepped back. */
const WAIT_MS = { usual: 500, readAgain: 800, stillUnread: 3500 };

function framingOf({ legs, size }: LegView, margin: number): Framing {
  "worklet";
  if (!legs) return "nobody";
  const { width, height } = size;
  const isAtEdge = ({ x, y }: Point) =>
    Math.min(x, y, width - x, height - y) < margin * Math.max(width, height);
  // MoveNet puts a joint that is outside at the edge, and folds the rest of its leg back in.
  const joints = legs.flatMap(({ hip, knee, ankle }) => [hip, knee, ankle]);
  return joints.some(isAtEdge) ? "cutOff" : "whole";
}

export function updateVisibility(
  state: Visibility,
  view: LegView,
  elapsedMs: number,
): void {
  "worklet";
  const wasCutOff = state.shown === "cutOff";
  const isUnread = view.angleDeg === null;
  const margin = EDGE_MARGIN[wasCutOff || isUnread ? "inDoubt" : "usual"];
  const seen = framingOf(view, margin);
  const wait = !wasCutOff ? "usual" : isUnread ? "stillUnread" : "readAgain";
  state.progress += Math.max(0, elapsedMs) / WAIT_MS[wait];
  if (state.progress >= 1) state.shown = seen;
  if (seen === state.shown) state.progress = 0;
}
