// What a test sets on, and reads from, the permissions fake.
import type { PermissionStatus } from "react-native-permissions";
import { phone } from "./fake-phone";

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

phone.onReset(() => {
  fakePermissions.status.clear();
  fakePermissions.answers.clear();
  fakePermissions.prompts = [];
  fakePermissions.settingsOpened = 0;
});
