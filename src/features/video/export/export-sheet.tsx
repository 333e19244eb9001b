import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Sheet } from "@/components/sheet";
import { ExportFailure } from "./export-failure";
import type { ExportStep } from "./export-flow";
import { ExportProgress } from "./export-progress";

interface ExportSheetProps {
  readonly step: ExportStep;
  readonly onCancel: () => void;
}

/** A stray tap beside the sheet must not throw minutes of work away. */
const stayOpen = () => {};

/** An export's progress, or its failure. */
export function ExportSheet({ step, onCancel }: ExportSheetProps) {
  const { t } = useTranslation(["export", "common"]);
  const working = step.kind === "working";
  return (
    <Sheet
      title={working ? t(`working.${step.version}`) : t("failedTitle")}
      onDismiss={working ? stayOpen : onCancel}
    >
      {working ? (
        <ExportProgress progress={step.progress}>{step.preview}</ExportProgress>
      ) : (
        <ExportFailure step={step} />
      )}
      <Button
        label={t("common:cancel")}
        look={working ? "outlined" : "link"}
        onPress={onCancel}
      />
    </Sheet>
  );
}
