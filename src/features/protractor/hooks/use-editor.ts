import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { files } from "@/core/device/files";
import { confirm } from "@/core/notices/confirm";
import { notify } from "@/core/notices/notify";
import { useAngleText } from "@/core/records/angle-text";
import { removeFilesOf } from "@/core/records/record-files";
import { anglePart } from "@/core/sharing/outgoing-file";
import { useSaveAndShare } from "@/core/sharing/use-save-and-share";
import { renderMeasured } from "@/features/protractor/data/paint-photo";
import {
  deleteMeasurement,
  storeMeasurement,
} from "@/features/protractor/data/saved-measurements";
import type { Subject } from "@/features/protractor/store/subject";
import { useDraft } from "./use-draft";
import { useTask } from "./use-task";

export type Editor = ReturnType<typeof useEditor>;

/** Where the picture waits on its way to the gallery or the share sheet. */
const exportPathOf = (id: string) => `scratch/${id}.jpg`;

export function useEditor(subject: Subject) {
  const { id, createdAt, photo, opening, origin } = subject;
  const { t } = useTranslation(["protractor", "common", "storage"]);
  const navigation = useNavigation();
  const angleText = useAngleText();
  const editing = useDraft(photo, opening);
  const { draft, picture, degrees, marking } = editing;
  const reading =
    degrees === null ? null : { degrees, text: angleText(degrees) };

  const [busy, run] = useTask<"save" | "delete">();
  const [finished, setFinished] = useState(false);

  const changed = JSON.stringify(draft) !== JSON.stringify(opening);
  const unsaved = changed || marking !== null || origin === "camera";
  usePreventRemove(unsaved && !finished, ({ data }) => {
    if (busy) return;
    void confirm({
      title: t("discard.title"),
      body: t(origin === "camera" ? "discard.photo" : "discard.changes"),
      confirmLabel: t("discard.confirm"),
      destructive: true,
    }).then((agreed) => agreed && navigation.dispatch(data.action));
  });
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);
  useEffect(() => () => void removeFilesOf(id, [exportPathOf(id)]), [id]);

  async function render() {
    if (!reading) throw new Error("There is no reading to draw");
    // Drawing holds this thread, so let the button show that it is busy first.
    await new Promise((resolve) => setTimeout(resolve));
    return {
      angleDeg: reading.degrees,
      render: renderMeasured(photo, picture, draft, reading),
    };
  }

  const outgoing = useSaveAndShare({
    // The label is not in the picture.
    content: JSON.stringify({ ...draft, label: "" }),
    async prepare() {
      const result = await render();
      await files.write(exportPathOf(id), result.render);
      return {
        recordId: id,
        path: exportPathOf(id),
        takenAt: createdAt,
        nameParts: ["angle", anglePart(result.angleDeg)],
      };
    },
  });

  async function save() {
    try {
      // The store has told her if the record could not be written.
      if (!(await storeMeasurement(subject, draft, await render()))) return;
      notify({ tone: "good", text: t("saved") });
      setFinished(true);
    } catch {
      notify({ tone: "problem", text: t("storage:writeFailed") });
    }
  }

  async function remove() {
    const agreed = await confirm({
      title: t("delete.title"),
      body: t("delete.body"),
      confirmLabel: t("common:delete"),
      destructive: true,
    });
    if (!agreed) return;
    await deleteMeasurement(id);
    setFinished(true);
  }

  return {
    ...editing,
    reading,
    outgoing,
    saving: busy === "save",
    save: () => run("save", save),
    remove: origin === "list" ? () => run("delete", remove) : null,
  };
}
