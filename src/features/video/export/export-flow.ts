// An export as the user meets it: progress, then the file or a failure with its
// choices, and round again on "Try again".
import type { ReactElement } from "react";
import { files } from "@/core/device/files";
import { startExport, type RunningExport } from "@/core/device/video-export";
import { logError } from "@/core/log/error-log";
import {
  CANCELLED,
  type ExportFailure,
  type ExportFault,
  type ExporterStatus,
  type ExportStop,
} from "@/core/video-export/job";
import type { DrawnVersion, ExportRequest } from "./export-plan";
import { makeExport } from "./make-export";

export type Prepared =
  | { readonly kind: "ready"; readonly path: string }
  | { readonly kind: "cancelled" }
  /** The export failed, and the user chose this in its place. */
  | { readonly kind: "instead"; readonly choice: "original" | "picture" };

export type Choice = "retry" | "original" | "picture";

/** What the sheet shows. */
export type ExportStep =
  | {
      readonly kind: "working";
      readonly version: DrawnVersion;
      readonly preview: ReactElement;
      readonly progress: number;
    }
  | (ExportFailure & {
      /** How far it had come. */
      readonly status: ExporterStatus;
      readonly choices: readonly Choice[];
      readonly choose: (choice: Choice) => void;
    });

export interface ExportFlow {
  readonly result: Promise<Prepared>;
  readonly cancel: () => void;
  /** Fails an export that is running. A failure already shown stays. */
  readonly interrupt: (why: ExportStop) => void;
}

const RETRYABLE: readonly ExportFault[] = [
  "noSpace",
  "disk",
  "stalled",
  "background",
  "failed",
];

async function choicesAfter(fault: ExportFault, { hold }: ExportRequest) {
  const path = hold?.thumbnailPath ?? hold?.framePath;
  const hasPicture =
    path &&
    (await files
      .size(path)
      .catch((error: unknown) => logError("export.findPicture", error)));
  const choices: Choice[] = [];
  if (RETRYABLE.includes(fault)) choices.push("retry");
  if (fault !== "noVideo") choices.push("original");
  if (hasPicture) choices.push("picture");
  return choices;
}

/** Exports until it works, or the user cancels or takes something else. */
export function startExportFlow(
  request: ExportRequest<DrawnVersion>,
  show: (step: ExportStep) => void,
): ExportFlow {
  const { version } = request;
  let cancelled = false;
  let running: RunningExport | undefined;
  let dismissFailure: (() => void) | undefined;

  async function attempt() {
    let status: ExporterStatus = {
      stage: "preparing",
      encoder: null,
      progress: 0,
    };
    running = undefined;
    function onStatus(next: ExporterStatus): void {
      status = next;
      if (!running) return;
      const { preview } = running;
      show({ kind: "working", version, preview, progress: next.progress });
    }
    const result = await makeExport(request, async (job, paths) => {
      if (cancelled) return CANCELLED;
      onStatus({ ...status, stage: "loading" });
      running = await startExport(job, paths, {
        onStatus,
        onEncoderError: (cause) => logError("export.encoder", cause),
      });
      if (cancelled) running.stop(CANCELLED);
      else onStatus(status);
      const outcome = await running.ended;
      if (outcome.kind === "written") status = { ...status, stage: "checking" };
      return outcome;
    });
    return { result, status };
  }

  async function askAfter(failed: ExportFailure, status: ExporterStatus) {
    const choices = await choicesAfter(failed.fault, request);
    if (cancelled) return null;
    return new Promise<Choice | null>((choose) => {
      dismissFailure = () => choose(null);
      show({ ...failed, status, choices, choose });
    });
  }

  async function run(): Promise<Prepared> {
    const { result, status } = await attempt();
    if (cancelled) return CANCELLED;
    if (result.kind !== "failed") return result;
    const summary = `${result.fault}, with ${status.encoder ?? "no encoder"}`;
    const error = new Error(summary, { cause: result.cause });
    logError(`export.${status.stage}`, error);
    const choice = await askAfter(result, status);
    if (choice === "retry") return run();
    return choice ? { kind: "instead", choice } : CANCELLED;
  }

  return {
    result: run(),
    interrupt: (why) => running?.stop(why),
    cancel() {
      cancelled = true;
      running?.stop(CANCELLED);
      dismissFailure?.();
    },
  };
}
