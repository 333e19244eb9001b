import { useTranslation } from "react-i18next";
import { Page } from "@/components/page";

export function MeasureScreen() {
  const { t } = useTranslation();
  return <Page title={t("tabs.Measure")}>{null}</Page>;
}
