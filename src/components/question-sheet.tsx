import { useTranslation } from "react-i18next";
import { useOpenQuestion } from "@/core/notices/confirm";
import { colors } from "@/theme/tokens";
import { AppText } from "./app-text";
import { Button } from "./button";
import { Sheet } from "./sheet";

/** Shows what `confirm` asks. */
export function QuestionSheet() {
  const { t } = useTranslation();
  const question = useOpenQuestion();
  if (!question) return null;
  const decline = () => question.answer(false);
  return (
    <Sheet key={question.title} title={question.title} onDismiss={decline}>
      <AppText color={colors.secondText}>{question.body}</AppText>
      <Button
        label={question.confirmLabel}
        look={question.destructive ? "danger" : "filled"}
        onPress={() => question.answer(true)}
      />
      <Button label={t("cancel")} look="outlined" onPress={decline} />
    </Sheet>
  );
}
