import { useState } from "react";
import { useTranslation } from "react-i18next";
import { logError } from "@/core/log/error-log";
import { confirm } from "@/core/notices/confirm";
import { notify } from "@/core/notices/notify";
import { videoBytes } from "@/core/records/disk-space";
import { deleteAllVideos } from "@/core/sessions/deletion";

/** Asks, then deletes every video. `onEnd` follows any attempt. */
export function useDeleteVideos(onEnd: () => void) {
  const { t } = useTranslation("settings");
  const [deleting, setDeleting] = useState(false);

  async function deleteVideos(size: string): Promise<void> {
    const confirmed = await confirm({
      title: t("deleteVideos.title"),
      body: t("deleteVideos.body", { size }),
      confirmLabel: t("deleteVideos.confirm"),
      destructive: true,
    });
    if (!confirmed) return;
    setDeleting(true);
    try {
      if (!(await deleteAllVideos())) return;
      const left = await videoBytes();
      if (left > 0) throw new Error(`${left} bytes of video are left`);
      notify({ tone: "good", text: t("deleteVideos.done") });
    } catch (error) {
      logError("settings.deleteVideos", error);
      notify({ tone: "problem", text: t("deleteVideos.failed") });
    } finally {
      setDeleting(false);
      onEnd();
    }
  }

  return { deleting, deleteVideos };
}
