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

/** It names its own `content` if the user took something else instead. */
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

/** Drives a pair of Save and Share buttons. One runs at a time, and once. */
export function useSaveAndShare({
  content,
  prepare,
  savedBefore = [],
  onSaved,
  onShared,
}: SaveAndShareOptions): SaveAndShare {
  const [busy, runTask] = useTask<Action>();
  const [savedHere, setSavedHere] = useState<readonly string[]>([]);
  const refused = useRef<string>(null);

  const isSaved = (which: string) =>
    savedBefore.includes(which) || savedHere.includes(which);
  const maySave = async (which: string) => !isSaved(which) || askToSaveAgain();

  async function save() {
    refused.current = null;
    if (!(await maySave(content))) return;
    const file = await prepare();
    if (!file) return;
    const actual = file.content ?? content;
    if (actual !== content && !(await maySave(actual))) return;

    const outcome = await saveToGallery(file);
    if (wasRefused(outcome)) refused.current = content;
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
    if (refused.current !== content) return;
    const allowed = await gallery.hasAccess().catch((error: unknown) => {
      logError("sharing.access", error);
      return false;
    });
    if (allowed && refused.current === content) run("save");
  });
  useEffect(() => onAppReturn(() => void resumeRefusedSave()), []);

  return {
    busy,
    saved: isSaved(content),
    save: () => run("save"),
    share: () => run("share"),
  };
}
