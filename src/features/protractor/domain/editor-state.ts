// The editor's reducer. Only `edit` changes the V; the top-down fix never does.
import { fitCamera, type CameraFit } from "./camera-fit";
import {
  cornerFormOf,
  validateCorners,
  withCorner,
  type CornerForm,
  type CornerMove,
} from "./corner-form";
import type { TopDownFix } from "./corners";
import type { MeasurementDraft } from "./draft";
import type { PhotoInfo } from "./photo";
import {
  isOnFloor,
  overheadView,
  plainView,
  type PhotoView,
} from "./photo-view";
import { rectifyExactly } from "./rectification";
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
  /** The V's. It is framed with the fix, and holds still while a handle is dragged. */
  readonly view: PhotoView;
  /** Of the fix that is on, or was refused. */
  readonly fit: CameraFit | null;
  /** As the user left it. Only Cancel takes it back. */
  readonly cornerForm: CornerForm;
}

export type EditorAction =
  | { readonly type: "edit"; readonly change: Partial<Vee & { label: string }> }
  | { readonly type: "switchFix"; readonly on: boolean }
  | { readonly type: "openCorners" | "cancelCorners" | "straighten" }
  | { readonly type: "editCorners"; readonly change: Partial<CornerForm> }
  | ({ readonly type: "moveCorner" } & CornerMove);

const pointsOf = (vee: Vee) => VEE_POINTS.map((key) => vee[key]);

const withoutFix = ({
  photo,
  draft,
  cornerForm,
}: Pick<EditorState, "photo" | "draft" | "cornerForm">): EditorState => ({
  photo,
  draft: { ...draft, topDownMethod: "none" },
  step: "vee",
  fixRefused: false,
  view: plainView(photo.size),
  fit: null,
  cornerForm,
});

export function initialEditorState(
  photo: PhotoInfo,
  draft: MeasurementDraft,
  savedView?: PhotoView,
): EditorState {
  const plain = withoutFix({ photo, draft, cornerForm: cornerFormOf(draft) });
  const toFloor = rectifyExactly(photo, draft);
  const view =
    toFloor &&
    (savedView ?? overheadView(photo.size, toFloor, pointsOf(draft)));
  return view ? { ...plain, draft, view, fit: fitCamera(photo, draft) } : plain;
}

function applyFix(state: EditorState, fix: Partial<TopDownFix>): EditorState {
  const draft = { ...state.draft, ...fix };
  const plain = withoutFix({ ...state, draft });
  const fit = fitCamera(state.photo, draft);
  const view =
    pointsOf(draft).every((point) => isOnFloor(fit.toFloor, point)) &&
    overheadView(state.photo.size, fit.toFloor, pointsOf(draft));
  return view
    ? { ...plain, fit, draft, view }
    : { ...plain, fit, fixRefused: true };
}

const openCorners = (state: EditorState): EditorState => ({
  ...state,
  step: "corners",
  fixRefused: false,
});

function switchFixOn(state: EditorState): EditorState {
  const { photo, draft, cornerForm } = state;
  if (photo.tilt) return applyFix(state, { topDownMethod: "tilt" });
  return cornerForm.corners === draft.corners
    ? applyFix(state, { topDownMethod: "fourPoint" })
    : openCorners(state);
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
      return action.on ? switchFixOn(state) : withoutFix(state);
    case "openCorners":
      return openCorners(state);
    case "cancelCorners": {
      const cornerForm = cornerFormOf(draft);
      return { ...state, step: "vee", fixRefused: false, cornerForm };
    }
    case "editCorners":
      return { ...state, cornerForm: { ...form, ...action.change } };
    case "moveCorner":
      return { ...state, cornerForm: withCorner(form, action) };
    case "straighten": {
      const result = validateCorners(photo, form);
      return typeof result === "string"
        ? { ...state, fixRefused: true }
        : applyFix(state, result);
    }
  }
}
