import { useTranslation } from "react-i18next";
import { VEE_POINTS } from "@/features/protractor/domain/vee";
import {
  outlineShapes,
  veeShapes,
  type Easel,
} from "@/features/protractor/domain/vee-shapes";
import type { Editor } from "@/features/protractor/hooks/use-editor";
import { Stage, type MovableSpot } from "./stage";

interface EditorStageProps {
  readonly jpeg: Uint8Array;
  readonly editor: Editor;
}

const MARKS = { vertex: undefined, armA: "A", armB: "B" };

/** The V, or the four corners while she places them. */
export function EditorStage({ jpeg, editor }: EditorStageProps) {
  const { t } = useTranslation("protractor");
  const { draft, reading, marking, picture } = editor;

  const spots: MovableSpot[] = marking
    ? marking.corners.map((spot, index) => ({
        name: t("handle.corner", { number: index + 1 }),
        spot,
        onMove: (to) => editor.moveCorner(index, to),
      }))
    : VEE_POINTS.map((key) => ({
        name: t(`handle.${key}`),
        mark: MARKS[key],
        spot: draft[key],
        onMove: (to) => editor.change({ [key]: to }),
      }));

  const shapesOn = (easel: Easel) =>
    marking
      ? outlineShapes(marking.corners, editor.canStraighten, easel)
      : veeShapes(draft, reading, easel);

  return (
    <Stage jpeg={jpeg} picture={picture} shapesOn={shapesOn} spots={spots} />
  );
}
