import { useTranslation } from "react-i18next";
import { formatAngle } from "@/i18n/format";
import { settings, useSettings } from "./settings";

/** An angle with the user's decimals and language, such as 92.5° or 92,5°. */
export function angleText(degrees: number): string {
  return formatAngle(degrees, settings.current().decimals);
}

/** `angleText`, rendering again when the decimals or the language change. */
export function useAngleText(): typeof angleText {
  useTranslation();
  useSettings((state) => state.decimals);
  return angleText;
}
