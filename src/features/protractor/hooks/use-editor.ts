// Drives the editor: its state, the reading, and saving, sharing and leaving.
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { files } from "@/core/device/files";
import { useTask } from "@/core/hooks/use-task";
import { confirm } from "@/core/notices/confirm";
import { notify } from "@/core/notices/notify";
import { prepareSkiaPainter } from "@/core/overlay/paint-skia";
import { reportWriteFailure } from "@/core/records/disk-space";
import { measurements } from "@/core/records/measurements";
import { removeFilesOf, shareFolderOf } from "@/core/records/record-files";
import { anglePart } from "@/core/sharing/outgoing-file";
import { useSaveAndShare } from "@/core/sharing/use-save-and-share";
import { renderMeasurement } from "@/features/protractor/data/paint-photo";
import {
  deleteMeasurement,
  saveMeasurement,
} from "@/features/protractor/data/saved-measurements";
import { fixWarning } from "@/features/protractor/domain/angle-error";
import { draftOf, initialDraft } from "@/features/protractor/domain/draft";
import {
  editorReducer,
  initialEditorState,
  type EditorAction,
  type EditorState,
} from "@/features/protractor/domain/editor-state";
import { measureAngle } from "@/features/protractor/domain/vee";
import type { EditorInput } from "@/features/protractor/store/editor-input";
import { useReadingText } from "./use-reading-text";

export type Editor = ReturnType<typeof useEditor>;

/** Where the picture waits on its way to the gallery or the share sheet. */
const exportPathOf = (id: string) => `scratch/${id}.jpg`;

/** The label is not in the picture. */
const pictureKey = ({ draft, view }: EditorState) =>
  JSON.stringify({ ...draft, view, label: "" });

export function useEditor(input: EditorInput) {
  const { id, createdAt, photo, fromCamera, saved } = input;
  const { t } = useTranslation(["protractor", "common"]);
  const navigation = useNavigation();
  const readingText = useReadingText();
  const initial = saved ? draftOf(saved) : initialDraft(photo.size);
  const [opened] = useState(() =>
    initialEditorState(photo, initial, saved?.view),
  );
  const [state, setState] = useState(opened);
  const dispatch = (action: EditorAction) =>
    setState((before) => editorReducer(before, action));
  const { draft, view, cornerForm } = state;
  const degrees = measureAngle(draft, view);
  const warning = degrees === null ? null : fixWarning(state);
  // An older measurement may get a warning now, but its picture stays as it was saved.
  const isAsSaved = saved && pictureKey(state) === pictureKey(opened);
  const approximate = isAsSaved ? saved.approximate : warning !== null;
  const reading =
    degrees === null
      ? null
      : { degrees, text: readingText(degrees, approximate) };

  const [busy, run] = useTask<"save" | "delete">();
  const [finished, setFinished] = useState(false);

  const unsaved =
    fromCamera ||
    JSON.stringify([draft, cornerForm]) !==
      JSON.stringify([initial, opened.cornerForm]);
  usePreventRemove(unsaved && !finished, ({ data }) => {
    if (busy) return;
    void confirm({
      title: t("discard.title"),
      body: t(fromCamera ? "discard.photo" : "discard.changes"),
      confirmLabel: t("discard.confirm"),
      destructive: true,
    }).then((agreed) => agreed && navigation.dispatch(data.action));
  });
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);
  useEffect(
    () => () => {
      const ownerless = measurements.find(id) ? null : shareFolderOf(id);
      void removeFilesOf(id, [ownerless, exportPathOf(id)]);
    },
    [id],
  );

  async function straighten() {
    const next = editorReducer(state, { type: "straighten" });
    const { square, sideLengths } = next.draft;
    const shape = square ? "square" : sideLengths && "rectangle";
    const agreed =
      next.step === "corners" ||
      !next.fit?.contradictsShape ||
      !shape ||
      (await confirm({
        title: t(`corners.doubt.${shape}.title`),
        body: t(`corners.doubt.${shape}.body`),
        confirmLabel: t("corners.doubt.confirm"),
        destructive: true,
      }));
    if (agreed) setState(next);
  }

  async function render() {
    if (!reading) throw new Error("There is no reading to draw");
    await prepareSkiaPainter();
    // Drawing blocks this thread, so let the button show that it is busy first.
    await new Promise((resolve) => setTimeout(resolve));
    const jpeg = renderMeasurement(photo, view, draft, reading);
    return { angleDeg: reading.degrees, jpeg };
  }

  const outgoing = useSaveAndShare({
    content: pictureKey(state),
    async prepare() {
      const { angleDeg, jpeg } = await render();
      await files.write(exportPathOf(id), jpeg);
      return {
        recordId: id,
        path: exportPathOf(id),
        takenAt: createdAt,
        nameParts: ["angle", anglePart(angleDeg)],
      };
    },
  });

  async function save() {
    try {
      const { angleDeg, jpeg } = await render();
      const result = { ...draft, angleDeg, approximate, view };
      if (!(await saveMeasurement(input, result, jpeg))) return;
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
    cornerForm: state.step === "corners" ? cornerForm : null,
    straighten,
    warning,
    reading,
    outgoing,
    saving: busy === "save",
    save: () => run("save", save),
    remove: saved ? () => run("delete", remove) : null,
  };
}
