// Opens the system's share sheet on a stored file, a link or text.
import { gallery } from "@/core/device/gallery";
import { shareSheet } from "@/core/device/share";
import { notify } from "@/core/notices/notify";
import { usingFilesOf } from "@/core/records/record-files";
import { i18n } from "@/i18n/i18n";
import { noticeOf, reportFailure } from "./outcomes";
import { formatOf, type OutgoingFile } from "./outgoing-file";
import { copyToShare, type Copy } from "./share-copies";

/** By now the sheet covers the app, so no second tap can reach Share. */
const SHEET_OPEN_MS = 2000;

const reportShareFailure = (error: unknown) => reportFailure("share", error);

/** Ends once the sheet is up or closed, since its promise may never settle. */
function untilSheetIsUp(sheet: Promise<void>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, SHEET_OPEN_MS);
    void sheet.catch(reportShareFailure).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

async function openFileSheet(
  copy: Copy,
  file: OutgoingFile,
  onShared: () => void,
): Promise<void> {
  const { kind, mimeType } = formatOf(file);
  const answer = await shareSheet.shareFile(copy.path, mimeType);
  if (answer === "picked") {
    onShared();
  } else if (answer === "noSheet") {
    await gallery.add(copy.path, kind);
    onShared();
    notify({ tone: "info", text: i18n.t("sharing:downloadedInstead") });
  } else if (answer === "needsTap") {
    const run = () =>
      void openFileSheet(copy, file, onShared).catch(reportShareFailure);
    notify({
      tone: "info",
      text: i18n.t("sharing:readyToShare"),
      action: { label: i18n.t("share"), run },
    });
  }
}

/**
 * Opens the share sheet on a copy of the file, and never rejects. No toast
 * follows, as no system reliably reports whether the file was sent;
 * `onShared` means only that a receiver was picked.
 */
export async function shareFile(
  file: OutgoingFile,
  onShared = () => {},
): Promise<void> {
  try {
    const copy = await usingFilesOf(file.recordId, () => copyToShare(file));
    if (copy.kind === "copied")
      await untilSheetIsUp(openFileSheet(copy, file, onShared));
    else notify(noticeOf(copy, file));
  } catch (error) {
    await reportShareFailure(error);
  }
}

const COPIED = {
  url: "sharing:linkCopied",
  text: "sharing:textCopied",
} as const;

let pendingTextSheet: Promise<void> | undefined;

/** It never rejects, and a double tap opens one sheet. */
function openTextSheet(kind: "url" | "text", text: string): Promise<void> {
  pendingTextSheet ??= untilSheetIsUp(
    shareSheet.shareText(kind, text).then((answer) => {
      if (answer === "copied")
        notify({ tone: "good", text: i18n.t(COPIED[kind]) });
    }),
  ).finally(() => (pendingTextSheet = undefined));
  return pendingTextSheet;
}

export const shareLink = (url: string) => openTextSheet("url", url);
export const shareText = (text: string) => openTextSheet("text", text);
