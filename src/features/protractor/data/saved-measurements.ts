// Loads, stores and deletes a measurement together with its two image files.
import { files } from "@/core/device/files";
import { logError } from "@/core/log/error-log";
import { decodeImage } from "@/core/overlay/decode-image";
import { reportWriteFailure } from "@/core/records/disk-space";
import {
  measurements,
  newRenderPathOf,
  photoPathOf,
  type ManualMeasurement,
} from "@/core/records/measurements";
import {
  ownerOf,
  removeFilesOf,
  shareFolderOf,
} from "@/core/records/record-files";
import type { MeasurementDraft } from "@/features/protractor/domain/draft";
import type { Photo } from "@/features/protractor/domain/photo";
import type { EditorInput } from "@/features/protractor/store/editor-input";

/** Null when its file is missing or damaged. */
export async function loadPhoto(
  saved: ManualMeasurement,
): Promise<Photo | null> {
  const jpeg = await files.read(saved.sourcePath).catch((error: unknown) => {
    logError("protractor.loadPhoto", error);
    return null;
  });
  const image = jpeg && decodeImage(jpeg);
  if (!image) return null;
  const size = { width: image.width(), height: image.height() };
  image.dispose();
  const { focal35Mm, tiltPitchDeg: pitchDeg, tiltRollDeg: rollDeg } = saved;
  const tilt =
    pitchDeg !== null && rollDeg !== null ? { pitchDeg, rollDeg } : null;
  return { jpeg, size, focal35Mm, tilt };
}

/** Lists the folder, because an interrupted save may have left an extra render. */
async function removeRenders(id: string, keep?: string): Promise<void> {
  const names = await files.list("renders").catch((error: unknown) => {
    logError("protractor.listRenders", error);
    return [];
  });
  const paths = names
    .filter((name) => ownerOf(name) === id)
    .map((name) => `renders/${name}`);
  await removeFilesOf(
    id,
    paths.filter((path) => path !== keep),
  );
}

/**
 * Writes the files before the record, so that the list never shows a measurement
 * without its pictures. A failure is reported, changes nothing and gives false.
 */
export async function saveMeasurement(
  { id, createdAt, photo }: EditorInput,
  draft: MeasurementDraft &
    Pick<ManualMeasurement, "angleDeg" | "approximate" | "view">,
  render: Uint8Array,
): Promise<boolean> {
  const earlier = measurements.find(id);
  const sourcePath = earlier?.sourcePath ?? photoPathOf(id);
  const renderedPath = newRenderPathOf(id);
  const record: ManualMeasurement = {
    ...draft,
    id,
    createdAt,
    sourcePath,
    renderedPath,
    topDown: draft.topDownMethod !== "none",
    tiltPitchDeg: photo.tilt?.pitchDeg ?? null,
    tiltRollDeg: photo.tilt?.rollDeg ?? null,
    focal35Mm: photo.focal35Mm,
    label: draft.label.trim(),
  };
  try {
    if (!earlier) await files.write(sourcePath, photo.jpeg);
    await files.write(renderedPath, render);
    await measurements.commit(record);
  } catch (error) {
    // Report first: a full disk is recognised only while the files fill it.
    await reportWriteFailure("protractor.save", error);
    await removeFilesOf(id, [renderedPath, earlier ? null : sourcePath]);
    return false;
  }
  await removeRenders(id, renderedPath);
  return true;
}

/** False when the record could not be removed, which the store has reported. */
export async function deleteMeasurement(id: string): Promise<boolean> {
  const saved = measurements.find(id);
  if (!saved) return true;
  // These go first: once the record has gone, nothing would lead to them.
  await removeFilesOf(id, [shareFolderOf(id)]);
  if (!(await measurements.remove(id))) return false;
  await removeFilesOf(id, [saved.sourcePath]);
  await removeRenders(id);
  return true;
}
