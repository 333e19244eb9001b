// Drives the protractor's reducer over a rendered floor, as a user would.
import type { Point } from "@/core/geometry/point";
import { fixWarning } from "@/features/protractor/domain/angle-error";
import { initialDraft } from "@/features/protractor/domain/draft";
import {
  editorReducer,
  initialEditorState,
  type EditorAction,
  type EditorState,
} from "@/features/protractor/domain/editor-state";
import type { PhotoInfo } from "@/features/protractor/domain/photo";
import { measureAngle } from "@/features/protractor/domain/vee";
import type { Mark } from "./floor";
import type { FloorTrial } from "./floor-trials";

type Marks = Readonly<Record<Mark, Point>>;

export const applyActions = (state: EditorState, ...actions: EditorAction[]) =>
  actions.reduce(editorReducer, state);

/** A new photo with the V on the feet. */
export function withVee(
  photo: PhotoInfo,
  { vertex, armA, armB }: FloorTrial["vee"],
) {
  const draft = { ...initialDraft(photo.size), vertex, armA, armB };
  return initialEditorState(photo, draft);
}

/** By default, zoomed in far enough for the corners to count as nearly exact. */
export const placeCorners = (marks: Marks, zoom = 2000): EditorAction[] =>
  [marks.corner1, marks.corner2, marks.corner3, marks.corner4].map(
    (to, index) => ({ type: "moveCorner", index, to, zoom }),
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

/** What the user would be shown, and how far it is from the truth. */
export function outcomeOf(state: EditorState, trueDeg: number) {
  const degrees = measureAngle(state.draft, state.view) ?? Infinity;
  return {
    errorDeg: Math.abs(degrees - trueDeg),
    warning: state.fixRefused ? "refused" : fixWarning(state),
    asks: state.fit?.contradictsShape,
  };
}

export function straightenTrial(trial: FloorTrial) {
  const { photo, vee, corners, zoom, sides, angleDeg } = trial;
  const [first = "", second = ""] = sides.map(String);
  const state = applyActions(
    withVee(photo, vee),
    ...corners.map((to, index): EditorAction => ({
      type: "moveCorner",
      index,
      to,
      zoom,
    })),
    {
      type: "editCorners",
      change: { shape: "rectangle", sides: [first, second] },
    },
    { type: "straighten" },
  );
  return outcomeOf(state, angleDeg);
}

/** The error of a free homography, which takes the corners as exact. */
export function errorTakenAsExact(trial: FloorTrial): number {
  const {
    photo,
    vee,
    corners: [p, q, r, s],
    sides,
    angleDeg,
  } = trial;
  const state = initialEditorState(photo, {
    ...withVee(photo, vee).draft,
    topDownMethod: "fourPoint",
    corners: [p, q, r, s],
    sideLengths: [sides[0], sides[1]],
  });
  return outcomeOf(state, angleDeg).errorDeg;
}
