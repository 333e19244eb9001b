// The state behind a pair of Save and Share buttons. One runs at a time, and
// saving the same content again asks first.
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { onAppReturn } from "@/core/device/app-state";
import { gallery } from "@/core/device/gallery";
import { useTask } from "@/core/hooks/use-task";
import { logError } from "@/core/log/error-log";
import { confirm } from "@/core/notices/confirm";
import { i18n } from "@/i18n/i18n";
import { reachedGallery, reportFailure, wasRefused } from "./outcomes";
import type { OutgoingFile } from "./outgoing-file";
import { saveToGallery } from "./save-to-gallery";
import { shareFile } from "./share";

/** Its `content` is set when it may differ from what was asked for, as after a failed export. */
export type PreparedFile = OutgoingFile & { readonly content?: string };

interface SaveAndShareOptions {
  /** Names what Save would save now. When it changes, Saved turns back to Save. */
  readonly content: string;
  /** Makes or finds the file; null when the user cancelled. */
  readonly prepare: () => Promise<PreparedFile | null>;
  /** What reached the gallery before this screen opened. */
  readonly savedBefore?: readonly string[];
  readonly onSaved?: (content: string) => void;
  /** A receiver was picked. It can come long after Share has stopped being busy. */
  readonly onShared?: (content: string) => void;
}

type Action = "save" | "share";

export interface SaveAndShare {
  readonly busy: Action | null;
  /** Whether the present content is in the gallery. */
  readonly saved: boolean;
  readonly save: () => void;
  readonly share: () => void;
}

const askToSaveAgain = () =>
  confirm({
    title: i18n.t("sharing:again.title"),
    body: i18n.t("sharing:again.body"),
    confirmLabel: i18n.t("sharing:again.confirm"),
  });

export function useSaveAndShare({
  content,
  prepare,
  savedBefore = [],
  onSaved,
  onShared,
}: SaveAndShareOptions): SaveAndShare {
  const [busy, runTask] = useTask<Action>();
  const [savedHere, setSavedHere] = useState<readonly string[]>([]);
  const refusedContent = useRef<string>(null);

  const isSaved = (key: string) =>
    savedBefore.includes(key) || savedHere.includes(key);
  const maySave = async (key: string) => !isSaved(key) || askToSaveAgain();

  async function save() {
    refusedContent.current = null;
    if (!(await maySave(content))) return;
    const file = await prepare();
    if (!file) return;
    const actual = file.content ?? content;
    if (actual !== content && !(await maySave(actual))) return;

    const outcome = await saveToGallery(file);
    if (wasRefused(outcome)) refusedContent.current = content;
    if (!reachedGallery(outcome)) return;
    setSavedHere((earlier) => [...earlier, actual]);
    onSaved?.(actual);
  }

  async function share() {
    const file = await prepare();
    if (file) await shareFile(file, () => onShared?.(file.content ?? content));
  }

  function run(action: Action) {
    runTask(action, () =>
      (action === "save" ? save() : share()).catch((error: unknown) =>
        reportFailure(action, error),
      ),
    );
  }

  // Back from the settings with access given, the refused save goes ahead.
  const resumeRefusedSave = useEffectEvent(async () => {
    if (refusedContent.current !== content) return;
    const allowed = await gallery.hasAccess().catch((error: unknown) => {
      logError("sharing.access", error);
      return false;
    });
    if (allowed && refusedContent.current === content) run("save");
  });
  useEffect(() => onAppReturn(() => void resumeRefusedSave()), []);

  return {
    busy,
    saved: isSaved(content),
    save: () => run("save"),
    share: () => run("share"),
  };
}
