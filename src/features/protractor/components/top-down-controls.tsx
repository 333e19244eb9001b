import { useTranslation } from "react-i18next";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { SwitchRow } from "@/components/switch-row";
import type { DraftEditing } from "@/features/protractor/hooks/use-draft";
import { colors } from "@/theme/tokens";

interface TopDownControlsProps {
  readonly editing: DraftEditing;
}

export function TopDownControls({ editing }: TopDownControlsProps) {
  const { t } = useTranslation("protractor");
  const { marking, tooSteep, lensKnown, draft } = editing;
  const method = draft.topDownMethod;
  const steep = method === "tilt" && tooSteep;

  const toggle = (
    <SwitchRow
      label={t("topDown.label")}
      detail={marking ? undefined : t(`topDown.${method}`)}
      value={editing.topDown}
      onChange={editing.setTopDown}
    />
  );

  if (marking) {
    return (
      <>
        {toggle}
        {editing.canStraighten ? (
          <AppText color={colors.secondText}>{t("corners.hint")}</AppText>
        ) : (
          <AppText role="alert" variant="strong" color={colors.danger}>
            {t("corners.notConvex")}
          </AppText>
        )}
        <SwitchRow
          label={t("corners.square")}
          detail={lensKnown ? undefined : t("corners.lensUnknown")}
          value={marking.square}
          onChange={editing.setSquare}
        />
      </>
    );
  }

  return (
    <>
      {toggle}
      {steep && (
        <AppText role="alert" variant="strong" color={colors.caution}>
          {t("topDown.tooSteep")}
        </AppText>
      )}
      {(steep || method === "fourPoint") && (
        <Button
          label={t(steep ? "corners.useInstead" : "corners.move")}
          look="outlined"
          onPress={editing.markCorners}
        />
      )}
    </>
  );
}
