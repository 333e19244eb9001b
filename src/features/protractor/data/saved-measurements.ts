import { files } from "@/core/device/files";
import { decodeImage } from "@/core/overlay/decode-image";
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
import type { Draft, Photo } from "@/features/protractor/domain/draft";
import type { Subject } from "@/features/protractor/store/subject";

/** Null when its file is missing or damaged. */
export async function photoOf(saved: ManualMeasurement): Promise<Photo | null> {
  const jpeg = await files.read(saved.sourcePath).catch(() => null);
  const image = jpeg && decodeImage(jpeg);
  if (!image) return null;
  const size = { width: image.width(), height: image.height() };
  image.dispose();
  const { focal35Mm, tiltPitchDeg: pitchDeg, tiltRollDeg: rollDeg } = saved;
  const tilted = pitchDeg !== null && rollDeg !== null;
  return { jpeg, size, focal35Mm, tilt: tilted ? { pitchDeg, rollDeg } : null };
}

/** By listing them, as a save that was cut short may have left one over. */
async function removeRenders(id: string, keep?: string): Promise<void> {
  const names = await files.list("renders").catch(() => []);
  const paths = names
    .filter((name) => ownerOf(name) === id)
    .map((name) => `renders/${name}`);
  await removeFilesOf(
    id,
    paths.filter((path) => path !== keep),
  );
}

/**
 * Files first, then the record, so that the list never shows a measurement
 * without its pictures. Rejects when a file cannot be written, and gives false
 * when the record is held in memory only.
 */
export async function storeMeasurement(
  { id, createdAt, photo }: Subject,
  draft: Draft,
  result: { readonly angleDeg: number; readonly render: Uint8Array },
): Promise<boolean> {
  const earlier = measurements.find(id);
  const sourcePath = earlier?.sourcePath ?? photoPathOf(id);
  const renderedPath = newRenderPathOf(id);
  try {
    if (!earlier) await files.write(sourcePath, photo.jpeg);
    await files.write(renderedPath, result.render);
  } catch (error) {
    await removeFilesOf(id, [renderedPath, earlier ? null : sourcePath]);
    throw error;
  }

  const stored = measurements.put({
    ...draft,
    id,
    createdAt,
    sourcePath,
    renderedPath,
    angleDeg: result.angleDeg,
    topDown: draft.topDownMethod !== "none",
    tiltPitchDeg: photo.tilt?.pitchDeg ?? null,
    tiltRollDeg: photo.tilt?.rollDeg ?? null,
    focal35Mm: photo.focal35Mm,
    label: draft.label.trim(),
  });
  if (stored) await removeRenders(id, renderedPath);
  return stored;
}

export async function deleteMeasurement(id: string): Promise<void> {
  const saved = measurements.find(id);
  if (!saved || !measurements.remove(id)) return;
  await removeFilesOf(id, [saved.sourcePath, shareFolderOf(id)]);
  await removeRenders(id);
}
