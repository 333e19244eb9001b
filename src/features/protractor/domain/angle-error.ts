// Estimates whether a corrected angle is within 3°, by carrying each fitted camera's
// uncertainty over to the V.
import { turnDeg } from "@/core/geometry/angles";
import { mapPoint, type Homography } from "@/core/geometry/homography";
import { angleFromVerticalDeg } from "@/core/geometry/tilt";
import type { CameraFit } from "./camera-fit";
import { statedAspect } from "./corners";
import type { EditorState } from "./editor-state";
import { VEE_POINTS } from "./vee";

type FixWarning =
  "tooSteep" | "tooFar" | "checkCorners" | "imprecise" | "needsSides";

/** The margin keeps rounding from calling exactly 60° too steep. */
const MAX_TILT_DEG = 60 + 1e-6;
const MAX_ERROR_DEG = 3;
/** The worst risk that goes unmarked. Most are far lower, so about 1% are wrong. */
const MAX_RISK = 0.09;

/** The chance that a normal variable is over `z` deviations high, to within 0.001. */
const normalTail = (z: number) => 1 / (1 + Math.exp(1.6 * z + 0.07 * z ** 3));

/** The chance that the angle read in the view is more than `MAX_ERROR_DEG` out. */
function riskOfError({ draft, view }: EditorState, fit: CameraFit): number {
  function angleBy(toFloor: Homography) {
    const [at, a, b] = VEE_POINTS.map((key) => mapPoint(toFloor, draft[key]));
    return Math.abs(turnDeg(at, a, b));
  }
  return fit.candidates.reduce((risk, { probability, toFloor, deviations }) => {
    const angle = angleBy(toFloor);
    const bias = angle - angleBy(view.toPixels);
    const sigma = Math.hypot(...deviations.map((off) => angleBy(off) - angle));
    const tooHigh = normalTail((MAX_ERROR_DEG + bias) / sigma);
    const tooLow = normalTail((MAX_ERROR_DEG - bias) / sigma);
    return risk + probability * (tooHigh + tooLow);
  }, 0);
}

/** What would make the corrected angle reliable. Null if it is, or the fix is off. */
export function fixWarning(state: EditorState): FixWarning | null {
  const { photo, draft, fit } = state;
  if (!fit || draft.topDownMethod === "none") return null;
  const tilt = draft.topDownMethod === "tilt" && photo.tilt;
  if (tilt && angleFromVerticalDeg(tilt) > MAX_TILT_DEG) return "tooSteep";
  if (riskOfError(state, fit) <= MAX_RISK) return null;
  if (tilt) return "tooFar";
  if (fit.contradictsShape) return "checkCorners";
  return statedAspect(draft) ? "imprecise" : "needsSides";
}
