import type { BlazePoseOutputs } from "./blazepose";
import type { Legs } from "./body";
import type { Mode } from "./live-sample";

export function directionOf(
  _outputs: BlazePoseOutputs,
  _legs: Legs,
): Mode | null {
  "worklet";
  return null;
}
