import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { isConvex } from "@/features/protractor/domain/corners";
import { plainView } from "@/features/protractor/domain/photo-view";
import { VEE_POINTS } from "@/features/protractor/domain/vee";
import {
  outlineShapes,
  veeShapes,
  type DrawTarget,
} from "@/features/protractor/domain/vee-shapes";
import type { Editor } from "@/features/protractor/hooks/use-editor";
import { Stage, type ControlPoint } from "./stage";

interface EditorStageProps {
  readonly jpeg: Uint8Array;
  readonly editor: Editor;
}

const LETTERS = { vertex: undefined, armA: "A", armB: "B" };

/** The stage with the V, or with the four corners during their step. */
export function EditorStage({ jpeg, editor }: EditorStageProps) {
  const { t } = useTranslation("protractor");
  const { state, dispatch, reading, cornerForm: form } = editor;
  const { photo, draft, view } = state;
  const wholePhoto = useMemo(() => plainView(photo.size), [photo]);

  const controlPoints: ControlPoint[] = form
    ? form.corners.map((point, index) => ({
        name: t("handle.corner", { number: index + 1 }),
        point,
        onMove: (to, zoom) => dispatch({ type: "moveCorner", index, to, zoom }),
      }))
    : VEE_POINTS.map((key) => ({
        name: t(`handle.${key}`),
        letter: LETTERS[key],
        point: draft[key],
        onMove: (to) => dispatch({ type: "edit", change: { [key]: to } }),
      }));

  function shapesFor(target: DrawTarget) {
    if (!form) return veeShapes(draft, reading, target);
    const valid = isConvex(photo, form.corners);
    const sides = form.shape === "rectangle" ? form.sides : [];
    // The overlay's fonts have no full-width digits.
    const sideLabels = sides.map((length, index) =>
      `(${index + 1}) ${length.normalize("NFKC")}`.trim(),
    );
    return outlineShapes(form.corners, { valid, sideLabels }, target);
  }

  return (
    <Stage
      jpeg={jpeg}
      view={form ? wholePhoto : view}
      shapesFor={shapesFor}
      controlPoints={controlPoints}
    />
  );
}
