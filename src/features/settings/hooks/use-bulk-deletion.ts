// Settings' two deletions, of all videos and of all data: ask, delete, report.
import { useTranslation } from "react-i18next";
import { useTask } from "@/core/hooks/use-task";
import { clearErrorLog, logError } from "@/core/log/error-log";
import { confirm } from "@/core/notices/confirm";
import { notify } from "@/core/notices/notify";
import { eraseEverything } from "@/core/records/all-records";
import { videoBytes } from "@/core/records/disk-space";
import { deleteAllVideos } from "@/core/sessions/deletion";

/** Each gives false for a failure that it has reported, and rejects for any other. */
const DELETIONS = {
  async deleteVideos() {
    if (!(await deleteAllVideos())) return false;
    const left = await videoBytes();
    if (left > 0) throw new Error(`${left} bytes of video are left`);
    return true;
  },
  async deleteAll() {
    await eraseEverything();
    await clearErrorLog();
    return true;
  },
};

type DeletionName = keyof typeof DELETIONS;

/** `onEnd` follows any attempt. */
export function useBulkDeletion(onEnd: () => void) {
  const { t } = useTranslation("settings");
  const [running, run] = useTask<DeletionName>();

  const ask = (
    question: "deleteVideos" | `deleteAll.${"first" | "second"}`,
    size = "",
  ) =>
    confirm({
      title: t(`${question}.title`),
      body: t(`${question}.body`, { size }),
      confirmLabel: t(`${question}.confirm`),
      destructive: true,
    });

  const start = (name: DeletionName) =>
    run(name, async () => {
      try {
        if (await DELETIONS[name]()) {
          notify({ tone: "good", text: t(`${name}.done`) });
        }
      } catch (error) {
        logError(`settings.${name}`, error);
        notify({ tone: "problem", text: t(`${name}.failed`) });
      }
      onEnd();
    });

  async function deleteVideos(size: string): Promise<void> {
    if (await ask("deleteVideos", size)) start("deleteVideos");
  }

  async function deleteAll(): Promise<void> {
    if (!(await ask("deleteAll.first"))) return;
    if (await ask("deleteAll.second")) start("deleteAll");
  }

  return { running, deleteVideos, deleteAll };
}
