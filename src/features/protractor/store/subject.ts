import { create } from "zustand";
import type { Draft, Photo } from "@/features/protractor/domain/draft";

/** What the editor works on. A new photo stays in memory until it is saved. */
export interface Subject {
  readonly id: string;
  readonly createdAt: string;
  readonly photo: Photo;
  readonly opening: Draft;
  /** A photo taken in the app exists nowhere else. */
  readonly origin: "camera" | "gallery" | "list";
}

export const useSubject = create<Subject | null>(() => null);
