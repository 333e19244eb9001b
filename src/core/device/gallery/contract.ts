// Saving a file to the device's gallery.
import type { Access } from "@/core/device/permissions";

/** `restricted` is set by Screen Time or an administrator, not in the app's settings. */
export type GalleryAccess = Access | "restricted";

export type GalleryAnswer =
  /** The gallery has its own copy, so the file may go. */
  | "saved"
  /** A browser is still reading the file, and never tells when it is done. */
  | "downloading"
  /** The system reported an error that also comes with a saved item. */
  | "unsure"
  | "noSpace"
  | Exclude<GalleryAccess, "granted">;

/** Adds to the gallery and never reads it. In a browser, it is the downloads. */
export interface Gallery {
  /** Never prompts. */
  hasAccess(): Promise<boolean>;
  requestAccess(): Promise<GalleryAccess>;
  /** Each call makes a new item, named after the file. Any other failure rejects. */
  add(path: string, kind: "video" | "photo"): Promise<GalleryAnswer>;
}

export declare const gallery: Gallery;
