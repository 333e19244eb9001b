import { useMemo, useState } from "react";
import type { Quad } from "@/core/geometry/homography";
import type { Point } from "@/core/geometry/point";
import {
  OPENING_CORNERS,
  pictureFor,
  type Draft,
  type Photo,
} from "@/features/protractor/domain/draft";
import { isTooSteep } from "@/features/protractor/domain/floor-plane";
import { plainPicture } from "@/features/protractor/domain/picture";
import { broughtIntoView, readingOf } from "@/features/protractor/domain/vee";

/** Four corners on their way into place. The draft takes them on Straighten. */
interface Marking {
  readonly topDownMethod: "fourPoint";
  readonly corners: Quad;
  readonly square: boolean;
}

export type DraftEditing = ReturnType<typeof useDraft>;

/** The V, its label and the top-down fix, as she changes them. */
export function useDraft(photo: Photo, opening: Draft) {
  const [draft, setDraft] = useState(opening);
  const [marking, setMarking] = useState<Marking | null>(null);
  const { topDownMethod, corners, square } = draft;

  const plain = useMemo(() => plainPicture(photo.size), [photo]);
  const measured = useMemo(
    () => pictureFor(photo, { topDownMethod, corners, square }) ?? plain,
    [photo, plain, topDownMethod, corners, square],
  );

  const change = (part: Partial<Draft>) =>
    setDraft((earlier) => ({ ...earlier, ...part }));

  /** False when this fix cannot be made. */
  function applyFix(fix: Partial<Draft>): boolean {
    const picture = pictureFor(photo, { ...draft, ...fix });
    if (!picture) return false;
    change({ ...broughtIntoView(draft, picture), ...fix });
    setMarking(null);
    return true;
  }

  const markCorners = () =>
    setMarking({
      topDownMethod: "fourPoint",
      corners: corners ?? OPENING_CORNERS,
      square,
    });

  function setTopDown(on: boolean) {
    // Corners that she took the trouble to place come before the tilt.
    const method = corners ? "fourPoint" : "tilt";
    if (!applyFix({ topDownMethod: on ? method : "none" })) markCorners();
  }

  return {
    draft,
    change,
    picture: marking ? plain : measured,
    degrees: readingOf(draft, measured),

    topDown: marking !== null || topDownMethod !== "none",
    setTopDown,
    tooSteep: photo.tilt !== null && isTooSteep(photo.tilt),
    lensKnown: photo.focal35Mm !== null,

    marking,
    markCorners,
    moveCorner: (index: number, to: Point) =>
      setMarking((earlier) => {
        if (!earlier) return null;
        const moved: [...Quad] = [...earlier.corners];
        moved[index] = to;
        return { ...earlier, corners: moved };
      }),
    setSquare: (isSquare: boolean) =>
      setMarking((earlier) => earlier && { ...earlier, square: isSquare }),
    canStraighten: marking !== null && pictureFor(photo, marking) !== null,
    straighten: () => void (marking && applyFix(marking)),
  };
}
