import Toast from "react-native-toast-message";
import { permissions } from "@/core/device/permissions";
import { i18n } from "@/i18n/i18n";

export interface Notice {
  readonly tone: "good" | "info" | "problem";
  readonly text: string;
  readonly action?: { readonly label: string; readonly run: () => void };
}

/** Shows a toast, in place of any that is showing. */
export function notify(notice: Notice): void {
  Toast.show({
    type: "notice",
    props: notice,
    visibilityTime: notice.tone === "good" && !notice.action ? 4000 : 8000,
  });
}

export const dismissNotice = () => Toast.hide();

/** A browser cannot open its settings, so there this says where to find them. */
export function openSystemSettings(): void {
  if (permissions.openSettings) void permissions.openSettings();
  else notify({ tone: "info", text: i18n.t("browserSettings") });
}
