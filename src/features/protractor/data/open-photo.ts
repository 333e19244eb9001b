import { pickPhoto } from "@/core/device/photo-picker";
import type { Tilt } from "@/core/geometry/tilt";
import { confirm } from "@/core/notices/confirm";
import { notify } from "@/core/notices/notify";
import { localTimestamp, newId } from "@/core/records/fields";
import type { ManualMeasurement } from "@/core/records/measurements";
import { draftOf, openingDraft } from "@/features/protractor/domain/draft";
import { useSubject } from "@/features/protractor/store/subject";
import { i18n } from "@/i18n/i18n";
import { importPhoto, PHOTO_LIMITS, type Imported } from "./import-photo";
import { deleteMeasurement, photoOf } from "./saved-measurements";

// Each gives true once the editor has its subject, and otherwise has said why not.

async function begin(
  origin: "camera" | "gallery",
  importing: Promise<Imported | null>,
): Promise<boolean> {
  const imported = await importing.catch((): Imported => ({
    kind: "unreadable",
  }));
  if (!imported) return false;
  if (imported.kind !== "photo") {
    const key = `protractor:refused.${imported.kind}` as const;
    const format = imported.kind === "unsupported" ? imported.format : "";
    notify({ tone: "problem", text: i18n.t(key, { ...PHOTO_LIMITS, format }) });
    return false;
  }
  const { photo } = imported;
  const opening = openingDraft(photo);
  useSubject.setState(
    { id: newId(), createdAt: localTimestamp(), photo, opening, origin },
    true,
  );
  return true;
}

async function fromGallery(): Promise<Imported | null> {
  const picked = await pickPhoto(PHOTO_LIMITS.megabytes * 1e6);
  if (picked.kind === "cancelled") return null;
  return picked.kind === "picked" ? importPhoto(picked.bytes, null) : picked;
}

export const openFromGallery = () => begin("gallery", fromGallery());

export const openFromCamera = (jpeg: Uint8Array, tilt: Tilt | null) =>
  begin("camera", importPhoto(jpeg, tilt));

export async function openSaved(saved: ManualMeasurement): Promise<boolean> {
  const { id, createdAt } = saved;
  const photo = await photoOf(saved);
  if (photo) {
    const opening = draftOf(saved);
    useSubject.setState(
      { id, createdAt, photo, opening, origin: "list" },
      true,
    );
    return true;
  }
  // The editor holds the only Delete button, and it cannot open.
  const agreed = await confirm({
    title: i18n.t("protractor:lost.title"),
    body: i18n.t("protractor:lost.body"),
    confirmLabel: i18n.t("delete"),
    destructive: true,
  });
  if (agreed) await deleteMeasurement(id);
  return false;
}
