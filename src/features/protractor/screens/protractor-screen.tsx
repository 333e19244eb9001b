import { useTranslation } from "react-i18next";
import { Page } from "@/components/page";

export function ProtractorScreen() {
  const { t } = useTranslation();
  return <Page title={t("tabs.Protractor")}>{null}</Page>;
}
