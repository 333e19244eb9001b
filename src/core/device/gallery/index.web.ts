import { files } from "@/core/device/files";
import type { Gallery } from "./contract";

/** Long enough for any browser to have begun the download. */
const ADDRESS_LIFE_MS = 60_000;

export const gallery: Gallery = {
  hasAccess: () => Promise.resolve(true),
  requestAccess: () => Promise.resolve("granted"),

  async add(path) {
    const { uri, release } = await files.openUri(path);
    const link = document.createElement("a");
    link.href = uri;
    link.download = path.slice(path.lastIndexOf("/") + 1);
    link.click();
    setTimeout(release, ADDRESS_LIFE_MS);
    return "downloading";
  },
};
