// Drives the editor: its state, the reading, and saving, sharing and leaving.
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useReducer, useState } from "react";
import { useTranslation } from "react-i18next";
import { files } from "@/core/device/files";
import { useTask } from "@/core/hooks/use-task";
import { confirm } from "@/core/notices/confirm";
import { notify } from "@/core/notices/notify";
import { reportWriteFailure } from "@/core/records/disk-space";
import { removeFilesOf } from "@/core/records/record-files";
import { anglePart } from "@/core/sharing/outgoing-file";
import { useSaveAndShare } from "@/core/sharing/use-save-and-share";
import { renderMeasurement } from "@/features/protractor/data/paint-photo";
import {
  deleteMeasurement,
  saveMeasurement,
  type MeasurementResult,
} from "@/features/protractor/data/saved-measurements";
import {
  editorReducer,
  initialEditorState,
} from "@/features/protractor/domain/editor-state";
import { fixWarning } from "@/features/protractor/domain/reliability";
import { measureAngle } from "@/features/protractor/domain/vee";
import type { EditorInput } from "@/features/protractor/store/editor-input";
import { useReadingText } from "./use-reading-text";

export type Editor = ReturnType<typeof useEditor>;

/** Where the picture waits on its way to the gallery or the share sheet. */
const exportPathOf = (id: string) => `scratch/${id}.jpg`;

export function useEditor(input: EditorInput) {
  const { id, createdAt, photo, initial, origin } = input;
  const { t } = useTranslation(["protractor", "common"]);
  const navigation = useNavigation();
  const readingText = useReadingText();
  const [state, dispatch] = useReducer(editorReducer, null, () =>
    initialEditorState(photo, initial),
  );
  const { draft, view } = state;
  const degrees = measureAngle(draft, view);
  const warning = degrees === null ? null : fixWarning(photo, draft);
  const approximate = warning !== null;
  const reading =
    degrees === null
      ? null
      : { degrees, text: readingText(degrees, approximate) };

  const [busy, run] = useTask<"save" | "delete">();
  const [finished, setFinished] = useState(false);

  const changed = JSON.stringify(draft) !== JSON.stringify(initial);
  const unsaved = changed || state.cornerForm !== null || origin === "camera";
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

  async function render(): Promise<MeasurementResult> {
    if (!reading) throw new Error("There is no reading to draw");
    // Drawing blocks this thread, so let the button show that it is busy first.
    await new Promise((resolve) => setTimeout(resolve));
    return {
      angleDeg: reading.degrees,
      approximate,
      render: renderMeasurement(photo, view, draft, reading),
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
      if (!(await saveMeasurement(input, draft, await render()))) return;
      notify({ tone: "good", text: t("saved") });
      setFinished(true);
    } catch (error) {
      await reportWriteFailure("protractor.render", error);
    }
  }

  async function remove() {
    const agreed = await confirm({
      title: t("delete.title"),
      body: t("delete.body"),
      confirmLabel: t("common:delete"),
      destructive: true,
    });
    if (agreed && (await deleteMeasurement(id))) setFinished(true);
  }

  return {
    state,
    dispatch,
    /** Null outside the corners step. */
    cornerForm: state.step === "corners" ? state.cornerForm : null,
    warning,
    reading,
    outgoing,
    saving: busy === "save",
    save: () => run("save", save),
    remove: origin === "list" ? () => run("delete", remove) : null,
  };
}
