// A browser has no gallery, so a file is saved as a download.
import { files } from "@/core/device/files";
import type { Gallery } from "./contract";

/** Long enough for any browser to have begun the download. */
const URL_LIFETIME_MS = 60_000;

export const gallery: Gallery = {
  hasAccess: () => Promise.resolve(true),
  requestAccess: () => Promise.resolve("granted"),

  async add(path) {
    const { uri, release } = await files.openUri(path);
    const link = document.createElement("a");
    link.href = uri;
    link.download = path.slice(path.lastIndexOf("/") + 1);
    link.click();
    setTimeout(release, URL_LIFETIME_MS);
    return "downloading";
  },
};
