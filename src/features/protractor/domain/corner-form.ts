// The four-corner step's input and its validation.
import type { Quad } from "@/core/geometry/homography";
import { distance } from "@/core/geometry/point";
import { INITIAL_CORNERS } from "./draft";
import type { PhotoInfo } from "./photo";
import { isConvex, type TopDownFix } from "./rectification";
import { canUseLens } from "./reliability";

export const CORNER_SHAPES = ["square", "rectangle"] as const;

export interface CornerForm {
  readonly corners: Quad;
  /** Never preset: a 2:1 mat taken for a square reads 62° for 100°. */
  readonly shape: (typeof CORNER_SHAPES)[number] | null;
  /** A rectangle's first two sides, as typed. */
  readonly sides: readonly [string, string];
}

type CornerProblem =
  "notConvex" | "notPlaced" | "noShape" | "noLens" | "invalidSides";

const MAX_ASPECT = 20;

export function cornerFormOf(fix: TopDownFix): CornerForm {
  const { corners, square, sideLengths } = fix;
  return {
    corners: corners ?? INITIAL_CORNERS,
    shape: corners && (square ? "square" : "rectangle"),
    sides: [String(sideLengths?.[0] ?? ""), String(sideLengths?.[1] ?? "")],
  };
}

/** Takes a decimal comma and full-width digits. NaN for anything but a number. */
function parseLength(text: string): number {
  const plain = text.normalize("NFKC").trim().replace(",", ".");
  return /^(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}

/** The fix that the form describes, or the first thing that it still lacks. */
export function validateCorners(
  photo: PhotoInfo,
  { corners, shape, sides }: CornerForm,
): TopDownFix | CornerProblem {
  if (!isConvex(photo, corners)) return "notConvex";
  if (
    corners.some((at, index) => distance(at, INITIAL_CORNERS[index]) < 1e-6)
  ) {
    return "notPlaced";
  }
  if (!shape) return "noShape";

  const fix: TopDownFix = {
    topDownMethod: "fourPoint",
    corners,
    square: shape === "square",
    sideLengths: null,
  };
  if (fix.square) return fix;
  if (sides.every((text) => text.trim() === "")) {
    return canUseLens(photo, corners) ? fix : "noLens";
  }
  const [first, second] = sides.map(parseLength);
  return Math.max(first / second, second / first) <= MAX_ASPECT
    ? { ...fix, sideLengths: [first, second] }
    : "invalidSides";
}
