import { useTranslation } from "react-i18next";
import { Page } from "@/components/page";

export function EditorScreen() {
  const { t } = useTranslation();
  return <Page title={t("tabs.Protractor")}>{null}</Page>;
}
