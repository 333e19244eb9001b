import { phone } from "./fake-phone";

export type PickerChoice =
  | "cancel"
  | "fail"
  | {
      readonly bytes: Uint8Array;
      /** The JPEG that the system makes of a HEIC photo, when asked to. */
      readonly asJpeg?: Uint8Array;
      /** On Android, a file manager may offer the original by its path. */
      readonly path?: string;
    };

/** What the user does when the photo picker opens. */
export const fakePicker = { choice: "cancel" as PickerChoice };

phone.onReset(() => {
  fakePicker.choice = "cancel";
});
