// Prepares the editor's input from the gallery, the camera or the saved list. Each
// function resolves to false if the user cancelled, or has been told what failed.
import { MAX_MEGAPIXELS } from "@/core/device/photo-decoder/size-limits";
import { pickPhoto } from "@/core/device/photo-picker";
import type { Tilt } from "@/core/geometry/tilt";
import { logError } from "@/core/log/error-log";
import { confirm } from "@/core/notices/confirm";
import { notify } from "@/core/notices/notify";
import { localTimestamp, newId } from "@/core/records/fields";
import type { ManualMeasurement } from "@/core/records/measurements";
import { useEditorInput } from "@/features/protractor/store/editor-input";
import { i18n } from "@/i18n/i18n";
import { importPhoto, type ImportResult } from "./import-photo";
import { deleteMeasurement, loadPhoto } from "./saved-measurements";

const MAX_MEGABYTES = 100;

function refuse(reason: Exclude<ImportResult["kind"], "photo">, format = "") {
  const limits = { megapixels: MAX_MEGAPIXELS, megabytes: MAX_MEGABYTES };
  const text = i18n.t(`protractor:refused.${reason}`, { ...limits, format });
  notify({ tone: "problem", text });
  return false;
}

function openImported(result: ImportResult, { fromCamera = false } = {}) {
  if (result.kind === "unsupported") return refuse(result.kind, result.format);
  if (result.kind !== "photo") return refuse(result.kind);
  useEditorInput.setState(
    {
      id: newId(),
      createdAt: localTimestamp(),
      photo: result.photo,
      fromCamera,
    },
    true,
  );
  return true;
}

export async function openFromGallery(): Promise<boolean> {
  const picked = await pickPhoto(MAX_MEGABYTES * 1e6).catch(
    (error: unknown) => {
      logError("protractor.importPhoto", error);
      return { kind: "unreadable" } as const;
    },
  );
  if (picked.kind === "cancelled") return false;
  if (picked.kind !== "picked") return refuse(picked.kind);
  return openImported(await importPhoto(picked.bytes));
}

export const openFromCamera = async (jpeg: Uint8Array, tilt: Tilt | null) =>
  openImported(await importPhoto(jpeg, tilt), { fromCamera: true });

export async function openSaved(saved: ManualMeasurement): Promise<boolean> {
  const { id, createdAt } = saved;
  const photo = await loadPhoto(saved);
  if (photo) {
    useEditorInput.setState({ id, createdAt, photo, saved }, true);
    return true;
  }
  // Delete is otherwise only in the editor, which cannot open without the photo.
  const agreed = await confirm({
    title: i18n.t("protractor:lost.title"),
    body: i18n.t("protractor:lost.body"),
    confirmLabel: i18n.t("delete"),
    destructive: true,
  });
  if (agreed) await deleteMeasurement(id);
  return false;
}
