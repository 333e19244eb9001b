import { create } from "zustand";
import type { ManualMeasurement } from "@/core/records/measurements";
import type { Photo } from "@/features/protractor/domain/photo";

/** What the editor opens with. A new photo stays in memory until it is saved. */
export interface EditorInput {
  readonly id: string;
  readonly createdAt: string;
  readonly photo: Photo;
  /** A photo from the camera exists nowhere else, so leaving asks first. */
  readonly fromCamera?: boolean;
  readonly saved?: ManualMeasurement;
}

/** Hands the input to the editor screen; it is too large for a route parameter. */
export const useEditorInput = create<EditorInput | null>(() => null);
