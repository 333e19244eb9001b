import { useTranslation } from "react-i18next";
import { Page } from "@/components/page";

export function SummaryScreen() {
  const { t } = useTranslation();
  return <Page title={t("tabs.History")}>{null}</Page>;
}
