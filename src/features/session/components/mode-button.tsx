import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Chips } from "@/components/chips";
import { Sheet } from "@/components/sheet";
import { Touchable } from "@/components/touchable";
import { MODES } from "@/core/pose/live-sample";
import type { Session } from "@/core/records/sessions";
import { changeMode } from "@/core/sessions/lookup";
import { colors, radii, space } from "@/theme/tokens";

interface ModeButtonProps {
  readonly session: Session;
  readonly disabled: boolean;
}

/** Shows a session's mode, and opens a sheet to correct it. */
export function ModeButton({ session, disabled }: ModeButtonProps) {
  const { t } = useTranslation(["common", "session", "measure"]);
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const mode = t(`mode.${session.mode}`);
  return (
    <>
      <Touchable
        aria-label={t("session:changeMode.label", { mode })}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={styles.pill}
      >
        <AppText variant="label" color={colors.action}>
          {mode}
        </AppText>
        <ChevronDown color={colors.action} size={16} />
      </Touchable>
      {open && (
        <Sheet title={t("session:changeMode.title")} onDismiss={close}>
          <Chips
            label={t("modeLabel")}
            options={MODES}
            labelOf={(option) => t(`mode.${option}`)}
            captionOf={(option) => t(`measure:term.${option}`)}
            value={session.mode}
            onChange={(option) => {
              close();
              void changeMode(session.id, option);
            }}
          />
          <Button label={t("cancel")} look="outlined" onPress={close} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radii.round,
    backgroundColor: colors.tint,
  },
});
