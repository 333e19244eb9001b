// Drives the protractor's reducer over a rendered floor, as a user would.
import type { Point } from "@/core/geometry/point";
import { initialDraft } from "@/features/protractor/domain/draft";
import {
  editorReducer,
  initialEditorState,
  type EditorAction,
  type EditorState,
} from "@/features/protractor/domain/editor-state";
import type { PhotoInfo } from "@/features/protractor/domain/photo";
import type { Mark } from "./floor";

type Marks = Readonly<Record<Mark, Point>>;

export const applyActions = (state: EditorState, ...actions: EditorAction[]) =>
  actions.reduce(editorReducer, state);

/** A new photo with the V on the feet. */
export function withVee(photo: PhotoInfo, { vertex, armA, armB }: Marks) {
  const draft = { ...initialDraft(photo.size), vertex, armA, armB };
  return initialEditorState(photo, draft);
}

export const placeCorners = (marks: Marks): EditorAction[] =>
  [marks.corner1, marks.corner2, marks.corner3, marks.corner4].map(
    (to, index) => ({ type: "moveCorner", index, to }),
  );

/** Marks the rectangle and names its shape. The sides are given only if asked for. */
export function straighten(state: EditorState, marks: Marks, aspect: number) {
  const shape = aspect === 1 ? "square" : "rectangle";
  const first = applyActions(
    state,
    { type: "openCorners" },
    ...placeCorners(marks),
    { type: "editCorners", change: { shape } },
    { type: "straighten" },
  );
  if (first.step === "vee") return first;
  return applyActions(
    first,
    { type: "editCorners", change: { sides: [String(aspect), "1"] } },
    { type: "straighten" },
  );
}
