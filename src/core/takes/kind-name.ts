import { i18n } from "@/i18n/i18n";
import type { HoldKind } from "./sessions";

/** Such as Back or Straddle, in the current language. */
export const kindName = ({ mode, split }: HoldKind): string =>
  split && mode !== "back" ? i18n.t(`split.${mode}`) : i18n.t(`mode.${mode}`);
