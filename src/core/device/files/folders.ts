/** Kept until their record is deleted. */
export const LASTING_FOLDERS = [
  "thumbs",
  "frames",
  "videos",
  "photos",
  "renders",
];

/**
 * These live in the phone's cache: the system may clear them, and Android can
 * share files only from there. `scratch` is emptied at every launch.
 */
export const CACHE_FOLDERS = ["exports", "share", "scratch"];
