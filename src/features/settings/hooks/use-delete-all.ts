import { useState } from "react";
import { useTranslation } from "react-i18next";
import { clearErrorLog, logError } from "@/core/log/error-log";
import { confirm } from "@/core/notices/confirm";
import { notify } from "@/core/notices/notify";
import { eraseEverything } from "@/core/records/all-records";

/** Both questions have their button in one place: a double tap must not answer both. */
const PAUSE_MS = 600;

/** Asks twice, then erases everything. `onEnd` follows any attempt. */
export function useDeleteAll(onEnd: () => void) {
  const { t } = useTranslation("settings");
  const [deleting, setDeleting] = useState(false);

  const ask = (step: "first" | "second") =>
    confirm({
      title: t(`deleteAll.${step}.title`),
      body: t(`deleteAll.${step}.body`),
      confirmLabel: t(`deleteAll.${step}.confirm`),
      destructive: true,
    });

  async function deleteAll(): Promise<void> {
    if (!(await ask("first"))) return;
    setDeleting(true);
    try {
      await new Promise<void>((resolve) => setTimeout(resolve, PAUSE_MS));
      if (!(await ask("second"))) return;
      await eraseEverything();
      clearErrorLog();
      notify({ tone: "good", text: t("deleteAll.done") });
    } catch (error) {
      logError("settings.deleteAll", error);
      notify({ tone: "problem", text: t("deleteAll.failed") });
    } finally {
      setDeleting(false);
      onEnd();
    }
  }

  return { deleting, deleteAll };
}
