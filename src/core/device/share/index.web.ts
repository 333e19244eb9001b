import { fileAt } from "@/core/device/files/opfs.web";
import type { ShareSheet, SheetAnswer } from "./contract";

/** Dismissed by the user, or open already. */
const HARMLESS = ["AbortError", "InvalidStateError"];

function open(data: ShareData): Promise<SheetAnswer> {
  return navigator.share(data).then(
    () => "picked",
    (error: Error) => {
      if (!HARMLESS.includes(error.name)) throw error;
      return "dismissed";
    },
  );
}

export const shareSheet: ShareSheet = {
  async shareFile(path, type) {
    const stored = await fileAt(path);
    const data = { files: [new File([stored], stored.name, { type })] };
    if (!navigator.canShare?.(data)) return "noSheet";
    const tapped = navigator.userActivation?.isActive;
    return open(data).catch((error: Error) => {
      if (error.name !== "NotAllowedError") throw error;
      // Straight after a tap, the refusal is of the file, such as for its size.
      return tapped ? "noSheet" : "needsTap";
    });
  },

  async shareText(kind, text) {
    const data = { [kind]: text };
    if (navigator.canShare?.(data)) return open(data);
    await navigator.clipboard.writeText(text);
    return "copied";
  },
};
