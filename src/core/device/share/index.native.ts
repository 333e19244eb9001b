import Share, { type ShareOptions } from "react-native-share";
import { fileUrl } from "@/core/device/files/paths.native";
import type { ShareSheet, SheetAnswer } from "./contract";

async function open(options: ShareOptions): Promise<SheetAnswer> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? "picked" : "dismissed";
}

export const shareSheet: ShareSheet = {
  // The file goes alone: with a caption, iOS hides Instagram, and `urls` makes
  // Android offer only the apps that take several files.
  shareFile: (path, type) => open({ url: fileUrl(path), type }),
  shareText: (_, message) => open({ message }),
};
