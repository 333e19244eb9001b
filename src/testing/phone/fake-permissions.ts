// react-native-permissions. iOS prompts once. Android prompts twice, and tells of
// "blocked" only through `request`. Asking pauses its app, even with no prompt.
import type { PermissionStatus } from "react-native-permissions";
import { onAnotherThread, phone } from "./fake-phone";

/** Keyed by the last part of a permission's name, such as `CAMERA` or `RECORD_AUDIO`. */
export const fakePermissions = {
  /** Missing means not yet asked. */
  status: new Map<string, PermissionStatus>(),
  /** Missing means that the user taps Allow. */
  answers: new Map<string, "allow" | "refuse">(),
  /** Each system prompt that was shown. */
  prompts: [] as string[],
  settingsOpened: 0,
};

/** Long enough for the pause to be rendered, and so to close the camera. */
const RETURN_MS = 30;

let returning: ReturnType<typeof setTimeout> | undefined;

phone.onReset(() => {
  clearTimeout(returning);
  fakePermissions.status.clear();
  fakePermissions.answers.clear();
  fakePermissions.prompts = [];
  fakePermissions.settingsOpened = 0;
});

function nameOf(permission: string): string {
  const [system, , name] = permission.split(".");
  if (system !== phone.os) throw new Error(`No handler for ${permission}`);
  return name;
}

export const RNPermissions = {
  check(permission: string): Promise<PermissionStatus> {
    const status = fakePermissions.status.get(nameOf(permission)) ?? "denied";
    const isHidden = phone.os === "android" && status === "blocked";
    return Promise.resolve(isHidden ? "denied" : status);
  },

  async request(permission: string) {
    const name = nameOf(permission);
    const { status, answers, prompts } = fakePermissions;
    if (name === "WRITE_EXTERNAL_STORAGE" && phone.apiLevel >= 33)
      return "blocked";
    const before = status.get(name);
    const android = phone.os === "android";
    const showsPrompt = !before || before === "denied";
    if (!showsPrompt && !(android && before === "blocked")) return before;

    phone.setAppState(android ? "background" : "inactive");
    if (showsPrompt) {
      prompts.push(name);
      await onAnotherThread();
      const refusal = android && !before ? "denied" : "blocked";
      status.set(name, answers.get(name) === "refuse" ? refusal : "granted");
    }
    // The answer reaches the app before it is back in front.
    returning = setTimeout(() => phone.setAppState("active"), RETURN_MS);
    return status.get(name);
  },

  openSettings(): Promise<void> {
    fakePermissions.settingsOpened++;
    return Promise.resolve();
  },
};
