// The four-corner step's input and its validation.
import type { Quad } from "@/core/geometry/homography";
import { distance, type Point } from "@/core/geometry/point";
import { isConvex, type TopDownFix } from "./corners";
import type { PhotoInfo } from "./photo";

export const CORNER_SHAPES = ["square", "rectangle"] as const;

export interface CornerForm {
  readonly corners: Quad;
  readonly cornerZooms: TopDownFix["cornerZooms"];
  /** Never preset: a 2:1 mat taken for a square reads 62° for 100°. */
  readonly shape: (typeof CORNER_SHAPES)[number] | null;
  /** A rectangle's first two sides, as typed. */
  readonly sides: readonly [string, string];
}

export interface CornerMove {
  readonly index: number;
  readonly to: Point;
  /** The photo's long side on screen, in points. */
  readonly zoom: number;
}

type CornerProblem =
  "notConvex" | "notPlaced" | "noShape" | "noLens" | "invalidSides";

const MAX_ASPECT = 20;

const INITIAL_CORNERS: Quad = [
  { x: 0.3, y: 0.3 },
  { x: 0.7, y: 0.3 },
  { x: 0.7, y: 0.7 },
  { x: 0.3, y: 0.7 },
];

export function cornerFormOf(fix: TopDownFix): CornerForm {
  const { corners, cornerZooms, square, sideLengths } = fix;
  return {
    corners: corners ?? INITIAL_CORNERS,
    cornerZooms,
    shape: corners && (square ? "square" : "rectangle"),
    sides: [String(sideLengths?.[0] ?? ""), String(sideLengths?.[1] ?? "")],
  };
}

export function withCorner(form: CornerForm, move: CornerMove): CornerForm {
  const corners: [...Quad] = [...form.corners];
  const cornerZooms = [...form.cornerZooms];
  corners[move.index] = move.to;
  cornerZooms[move.index] = move.zoom;
  return { ...form, corners, cornerZooms };
}

const longOverShort = (a: number, b: number) => Math.max(a / b, b / a);

/** Takes a decimal comma and full-width digits. NaN for anything but a number. */
function parseLength(text: string): number {
  const plain = text.normalize("NFKC").trim().replace(",", ".");
  return /^(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}

/** A frame that is neither 4:3 nor 3:2 is not the sensor's, whatever lens it names. */
function lensGivesAspect({ size, focal35Mm, tilt }: PhotoInfo): boolean {
  const frame = longOverShort(size.width, size.height);
  const isWhole = [4 / 3, 3 / 2].some((at) => longOverShort(at, frame) < 1.01);
  return tilt !== null || (focal35Mm !== null && isWhole);
}

/** The fix that the form describes, or the first thing that it still lacks. */
export function validateCorners(
  photo: PhotoInfo,
  { corners, cornerZooms, shape, sides }: CornerForm,
): TopDownFix | CornerProblem {
  if (!isConvex(photo, corners)) return "notConvex";
  if (
    corners.some((at, index) => distance(at, INITIAL_CORNERS[index]) < 1e-6)
  ) {
    return "notPlaced";
  }
  if (!shape) return "noShape";

  const square = shape === "square";
  const [first, second] = sides.map(parseLength);
  const hasSides = longOverShort(first, second) <= MAX_ASPECT;
  if (!square && !hasSides) {
    if (sides.some((text) => text.trim() !== "")) return "invalidSides";
    if (!lensGivesAspect(photo)) return "noLens";
  }
  return {
    topDownMethod: "fourPoint",
    corners,
    cornerZooms,
    square,
    sideLengths: hasSides ? [first, second] : null,
  };
}
