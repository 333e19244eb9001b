// How much of her the picture shows, debounced so that the hints do not flicker.
import type { Point } from "@/core/geometry/point";
import type { LegView, TimedLegView } from "./live-sample";

type Framing = "nobody" | "cutOff" | "whole";

export interface Visibility {
  shown: Framing;
  /** Since when the frames have said otherwise. */
  differsSinceMs: number | null;
}

/** Of the frame's long side: about the height of a foot. */
const EDGE_MARGIN = { toEnter: 0.02, toLeave: 0.035 };
const DEBOUNCE_MS = 450;
/** Cut off, she is easily lost or misread, which is no sign that she has stepped back. */
const UNREAD_DEBOUNCE_MS = 2500;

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

export function createVisibility(): Visibility {
  "worklet";
  return { shown: "nobody", differsSinceMs: null };
}

export function updateVisibility(state: Visibility, view: TimedLegView): void {
  "worklet";
  const wasCutOff = state.shown === "cutOff";
  const seen = framingOf(view, EDGE_MARGIN[wasCutOff ? "toLeave" : "toEnter"]);
  const waitMs =
    wasCutOff && view.angleDeg === null ? UNREAD_DEBOUNCE_MS : DEBOUNCE_MS;
  state.differsSinceMs ??= view.timestampMs;
  if (view.timestampMs - state.differsSinceMs >= waitMs) state.shown = seen;
  if (seen === state.shown) state.differsSinceMs = null;
}
