import { useTranslation } from "react-i18next";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Sheet } from "@/components/sheet";
import { colors } from "@/theme/tokens";
import type { ExportStep } from "./export-flow";
import { ExportProgress } from "./export-progress";

interface ExportSheetProps {
  readonly step: ExportStep;
  readonly onCancel: () => void;
}

/** A stray tap beside the sheet must not throw minutes of work away. */
const stayOpen = () => {};

/** One sheet for both steps: iOS cannot present one while another is leaving. */
export function ExportSheet({ step, onCancel }: ExportSheetProps) {
  const { t } = useTranslation(["export", "common"]);
  const working = step.kind === "working";
  return (
    <Sheet
      title={working ? t(`working.${step.version}`) : t("failedTitle")}
      onDismiss={working ? stayOpen : onCancel}
    >
      {working ? (
        <ExportProgress share={step.share}>{step.picture}</ExportProgress>
      ) : (
        <>
          <AppText role="alert" color={colors.secondText}>
            {t(`fault.${step.fault}`)}
          </AppText>
          {step.choices.map((choice, index) => (
            <Button
              key={choice}
              label={
                choice === "retry"
                  ? t("common:tryAgain")
                  : t(`instead.${choice}`)
              }
              look={index === 0 ? "filled" : "outlined"}
              onPress={() => step.choose(choice)}
            />
          ))}
        </>
      )}
      <Button
        label={t("common:cancel")}
        look={working ? "outlined" : "link"}
        onPress={onCancel}
      />
    </Sheet>
  );
}
