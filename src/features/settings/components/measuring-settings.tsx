import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/app-text";
import { Chips } from "@/components/chips";
import { LabelledSwitch } from "@/components/labelled-switch";
import { MODES } from "@/core/pose/live-sample";
import { settings, useSettings } from "@/core/records/settings";
import { formatAngle } from "@/i18n/format";
import { SettingsGroup } from "./settings-group";

const DECIMALS = [0, 1] as const;
const EXAMPLE_DEG = 92.4;

function ChoiceRow<T extends string | number>(
  props: ComponentProps<typeof Chips<T>>,
) {
  return (
    <>
      <AppText variant="strong">{props.label}</AppText>
      <Chips {...props} />
    </>
  );
}

export function MeasuringSettings() {
  const { t } = useTranslation(["settings", "common"]);
  const current = useSettings();
  return (
    <SettingsGroup title={t("groups.measuring")}>
      <ChoiceRow
        label={t("defaultMode")}
        options={MODES}
        labelOf={(mode) => t(`common:mode.${mode}`)}
        value={current.defaultMode}
        onChange={(defaultMode) => settings.change({ defaultMode })}
      />
      <LabelledSwitch
        label={t("keepVideos.label")}
        detail={t("keepVideos.detail")}
        value={current.keepVideos}
        onChange={(keepVideos) => settings.change({ keepVideos })}
      />
      <LabelledSwitch
        label={t("showSkeleton.label")}
        detail={t("showSkeleton.detail")}
        value={current.showSkeleton}
        onChange={(showSkeleton) => settings.change({ showSkeleton })}
      />
      <ChoiceRow
        label={t("decimals")}
        options={DECIMALS}
        labelOf={(digits) => `${digits} (${formatAngle(EXAMPLE_DEG, digits)})`}
        value={current.decimals}
        onChange={(decimals) => settings.change({ decimals })}
      />
    </SettingsGroup>
  );
}
