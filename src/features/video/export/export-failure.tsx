import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AlertText } from "@/components/alert-text";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { describeError } from "@/core/log/describe-error";
import { colors } from "@/theme/tokens";
import type { ExportStep } from "./export-flow";

interface ExportFailureProps {
  readonly step: Extract<ExportStep, { kind: "failed" }>;
}

/** Why an export failed and what to do now, with the technical cause on request. */
export function ExportFailure({ step }: ExportFailureProps) {
  const { t } = useTranslation(["export", "common"]);
  const [showsDetails, setShowsDetails] = useState(false);
  const { stage, encoder } = step.status;
  const details = [
    t("details.stage", { stage: t(`stage.${stage}`) }),
    t("details.encoder", { encoder: encoder ?? t("details.noEncoder") }),
    t("details.cause", { cause: describeError(step.cause) }),
  ];
  return (
    <>
      <AlertText color={colors.secondText}>
        {t(`fault.${step.fault}`)}
      </AlertText>
      {step.choices.map((choice, index) => (
        <Button
          key={choice}
          label={
            choice === "retry" ? t("common:tryAgain") : t(`instead.${choice}`)
          }
          look={index === 0 ? "filled" : "outlined"}
          onPress={() => step.choose(choice)}
        />
      ))}
      {showsDetails ? (
        <AppText selectable variant="caption" color={colors.quietText}>
          {details.join("\n")}
        </AppText>
      ) : (
        <Button
          label={t("details.show")}
          look="link"
          onPress={() => setShowsDetails(true)}
        />
      )}
    </>
  );
}
