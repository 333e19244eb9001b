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
import { draftOf, initialDraft } from "@/features/protractor/domain/draft";
import { useEditorInput } from "@/features/protractor/store/editor-input";
import { i18n } from "@/i18n/i18n";
import {
  importPhoto,
  type ImportResult,
  type PhotoSource,
} from "./import-photo";
import { deleteMeasurement, loadPhoto } from "./saved-measurements";

const MAX_MEGABYTES = 100;

async function openImported(
  origin: PhotoSource["kind"],
  importing: Promise<ImportResult | null>,
): Promise<boolean> {
  const result = await importing.catch((error: unknown): ImportResult => {
    logError("protractor.importPhoto", error);
    return { kind: "unreadable" };
  });
  if (!result) return false;
  if (result.kind !== "photo") {
    const text = i18n.t(`protractor:refused.${result.kind}`, {
      megapixels: MAX_MEGAPIXELS,
      megabytes: MAX_MEGABYTES,
      format: result.kind === "unsupported" ? result.format : "",
    });
    notify({ tone: "problem", text });
    return false;
  }
  const { photo } = result;
  const initial = initialDraft(photo.size);
  useEditorInput.setState(
    { id: newId(), createdAt: localTimestamp(), photo, initial, origin },
    true,
  );
  return true;
}

async function importFromGallery(): Promise<ImportResult | null> {
  const picked = await pickPhoto(MAX_MEGABYTES * 1e6);
  if (picked.kind === "cancelled") return null;
  return picked.kind === "picked"
    ? importPhoto(picked.bytes, { kind: "gallery" })
    : picked;
}

export const openFromGallery = () =>
  openImported("gallery", importFromGallery());

export const openFromCamera = (jpeg: Uint8Array, tilt: Tilt | null) =>
  openImported("camera", importPhoto(jpeg, { kind: "camera", tilt }));

export async function openSaved(saved: ManualMeasurement): Promise<boolean> {
  const { id, createdAt } = saved;
  const photo = await loadPhoto(saved);
  if (photo) {
    const initial = draftOf(saved);
    useEditorInput.setState(
      { id, createdAt, photo, initial, origin: "list" },
      true,
    );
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
