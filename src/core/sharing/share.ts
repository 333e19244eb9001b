import { gallery } from "@/core/device/gallery";
import { shareSheet } from "@/core/device/share";
import { notify } from "@/core/notices/notify";
import { usingFilesOf } from "@/core/records/record-files";
import { i18n } from "@/i18n/i18n";
import { noticeOf } from "./outcomes";
import { formatOf, type OutgoingFile } from "./outgoing-file";
import { copyToShare, type Copy } from "./share-copies";

/** By now the sheet covers the app, so no second tap can reach Share. */
const SHEET_OPEN_MS = 2000;

function sayItFailed(): void {
  notify({ tone: "problem", text: i18n.t("sharing:shareFailed") });
}

/** Ends once the sheet is up or closed, since its promise may never settle. */
function untilSheetIsUp(offering: Promise<void>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, SHEET_OPEN_MS);
    void offering.catch(sayItFailed).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

async function offer(copy: Copy, file: OutgoingFile): Promise<void> {
  const { kind, mimeType } = formatOf(file);
  const answer = await shareSheet.offerFile(copy.path, mimeType);
  if (answer === "noSheet") {
    await gallery.add(copy.path, kind);
    notify({ tone: "info", text: i18n.t("sharing:downloadedInstead") });
  } else if (answer === "needsTap") {
    const run = () => void offer(copy, file).catch(sayItFailed);
    notify({
      tone: "info",
      text: i18n.t("sharing:readyToShare"),
      action: { label: i18n.t("share"), run },
    });
  }
}

/**
 * Opens the share sheet on a copy of the file, and never rejects. Nothing is
 * said afterwards, as no system tells truly whether the file was sent.
 */
export async function shareFile(file: OutgoingFile): Promise<void> {
  try {
    const copy = await usingFilesOf(file.recordId, () => copyToShare(file));
    if (copy.kind === "copied") await untilSheetIsUp(offer(copy, file));
    else notify(noticeOf(copy, file));
  } catch {
    sayItFailed();
  }
}

let linkOffer: Promise<void> | undefined;

/** Opens the share sheet on a link, and never rejects. A double tap opens one. */
export function shareLink(url: string): Promise<void> {
  linkOffer ??= untilSheetIsUp(
    shareSheet.offerLink(url).then((answer) => {
      if (answer === "copied") {
        notify({ tone: "good", text: i18n.t("sharing:linkCopied") });
      }
    }),
  ).finally(() => (linkOffer = undefined));
  return linkOffer;
}
