// The editor's reducer. Only `edit` changes the V; the top-down fix never does.
import type { Point } from "@/core/geometry/point";
import { cornerFormOf, validateCorners, type CornerForm } from "./corner-form";
import { withCorner, type MeasurementDraft } from "./draft";
import type { PhotoInfo } from "./photo";
import {
  isOnFloor,
  overheadView,
  plainView,
  type PhotoView,
} from "./photo-view";
import { rectify, type TopDownFix } from "./rectification";
import { VEE_POINTS, type Vee } from "./vee";

export interface EditorState {
  readonly photo: PhotoInfo;
  readonly draft: MeasurementDraft;
  readonly step: "vee" | "corners";
  /**
   * The last request for the fix was refused: the V is not on the floor or, in the
   * corners step, the form was incomplete.
   */
  readonly fixRefused: boolean;
  /** Framed when a step begins, so that it holds still while a handle is dragged. */
  readonly view: PhotoView;
  /** Corners not yet applied. They are kept while the fix is switched off. */
  readonly cornerForm: CornerForm | null;
}

export type EditorAction =
  | { readonly type: "edit"; readonly change: Partial<Vee & { label: string }> }
  | { readonly type: "switchFix"; readonly on: boolean }
  | { readonly type: "openCorners" | "cancelCorners" | "straighten" }
  | { readonly type: "editCorners"; readonly change: Partial<CornerForm> }
  | { readonly type: "moveCorner"; readonly index: number; readonly to: Point };

const pointsOf = (vee: Vee) => VEE_POINTS.map((key) => vee[key]);

export function initialEditorState(
  photo: PhotoInfo,
  draft: MeasurementDraft,
): EditorState {
  const toFloor = rectify(photo, draft);
  const view = toFloor && overheadView(photo.size, toFloor, pointsOf(draft));
  return {
    photo,
    draft: view ? draft : { ...draft, topDownMethod: "none" },
    step: "vee",
    fixRefused: false,
    view: view ?? plainView(photo.size),
    cornerForm: null,
  };
}

function applyFix(state: EditorState, fix: Partial<TopDownFix>): EditorState {
  const draft = { ...state.draft, ...fix };
  const toFloor = rectify(state.photo, draft);
  if (toFloor && pointsOf(draft).every((point) => isOnFloor(toFloor, point))) {
    return initialEditorState(state.photo, draft);
  }
  return {
    ...initialEditorState(state.photo, { ...draft, topDownMethod: "none" }),
    fixRefused: true,
  };
}

function openCorners(state: EditorState): EditorState {
  return {
    ...state,
    step: "corners",
    fixRefused: false,
    view: plainView(state.photo.size),
    cornerForm: state.cornerForm ?? cornerFormOf(state.draft),
  };
}

function switchFix(state: EditorState, on: boolean): EditorState {
  const { photo, draft, cornerForm } = state;
  if (!on) {
    const off: MeasurementDraft = { ...draft, topDownMethod: "none" };
    return { ...initialEditorState(photo, off), cornerForm };
  }
  if (cornerForm) return openCorners(state);
  // Corners that the user placed take precedence over the tilt.
  if (draft.corners) return applyFix(state, { topDownMethod: "fourPoint" });
  if (photo.tilt) return applyFix(state, { topDownMethod: "tilt" });
  return openCorners(state);
}

export function editorReducer(
  state: EditorState,
  action: EditorAction,
): EditorState {
  const { photo, draft, cornerForm: form } = state;
  switch (action.type) {
    case "edit":
      return { ...state, draft: { ...draft, ...action.change } };
    case "switchFix":
      return switchFix(state, action.on);
    case "openCorners":
      return openCorners(state);
    case "cancelCorners":
      return initialEditorState(photo, draft);
    case "editCorners":
      return { ...state, cornerForm: form && { ...form, ...action.change } };
    case "moveCorner": {
      if (!form) return state;
      const corners = withCorner(form.corners, action.index, action.to);
      return { ...state, cornerForm: { ...form, corners } };
    }
    case "straighten": {
      if (!form) return state;
      const result = validateCorners(photo, form);
      return typeof result === "string"
        ? { ...state, fixRefused: true }
        : applyFix(state, result);
    }
  }
}
