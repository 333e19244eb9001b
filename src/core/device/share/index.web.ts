import { fileAt } from "@/core/device/files/opfs.web";
import type { ShareSheet } from "./contract";

/** Dismissed by the dancer, or open already. */
const HARMLESS = ["AbortError", "InvalidStateError"];

async function open(data: ShareData) {
  await navigator.share(data).catch((error: Error) => {
    if (!HARMLESS.includes(error.name)) throw error;
  });
  return "closed" as const;
}

export const shareSheet: ShareSheet = {
  async offerFile(path, type) {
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

  async offerLink(url) {
    if (navigator.canShare?.({ url })) return open({ url });
    await navigator.clipboard.writeText(url);
    return "copied";
  },
};
