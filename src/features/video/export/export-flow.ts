import type { ReactElement } from "react";
import { files } from "@/core/device/files";
import { startExport } from "@/core/device/video-export";
import type { ExportFault, ExportStop } from "@/core/video-export/job";
import type { Session } from "@/core/records/sessions";
import { makeExport, type DrawnVersion } from "./make-export";

export type Prepared =
  | { readonly kind: "ready"; readonly path: string }
  | { readonly kind: "cancelled" }
  /** The export failed, and the dancer chose this in its place. */
  | { readonly kind: "instead"; readonly choice: "original" | "picture" };

export type Choice = "retry" | "original" | "picture";

/** What the sheet shows. */
export type ExportStep =
  | {
      readonly kind: "working";
      readonly version: DrawnVersion;
      readonly picture: ReactElement;
      readonly share: number;
    }
  | {
      readonly kind: "failed";
      readonly fault: ExportFault;
      readonly choices: readonly Choice[];
      readonly choose: (choice: Choice) => void;
    };

export interface ExportFlow {
  readonly result: Promise<Prepared>;
  readonly cancel: () => void;
  /** Fails an export that is running. A failure already shown stays. */
  readonly interrupt: (why: ExportStop) => void;
}

const CANCELLED = { kind: "cancelled" } as const;

const MAY_PASS: readonly ExportFault[] = [
  "noSpace",
  "stalled",
  "background",
  "failed",
];

async function choicesAfter(fault: ExportFault, session: Session) {
  const hasPicture = await files.size(session.thumbnailPath).catch(() => null);
  const choices: Choice[] = [];
  if (MAY_PASS.includes(fault)) choices.push("retry");
  if (fault !== "noVideo") choices.push("original");
  if (hasPicture) choices.push("picture");
  return choices;
}

/** Exports until it works, or the dancer cancels or takes something else. */
export function startExportFlow(
  session: Session,
  version: DrawnVersion,
  show: (step: ExportStep) => void,
): ExportFlow {
  let cancelled = false;
  let stopRunning: ((why: ExportStop) => void) | undefined;
  let dismissFailure: (() => void) | undefined;

  const attempt = () =>
    makeExport(session, version, async (job, paths) => {
      if (cancelled) return CANCELLED;
      const report = (share: number) =>
        show({ kind: "working", version, picture, share });
      const { picture, stop, ended } = startExport(job, paths, report);
      stopRunning = stop;
      report(0);
      return ended;
    });

  async function askAfter(fault: ExportFault): Promise<Choice | null> {
    const choices = await choicesAfter(fault, session);
    if (cancelled) return null;
    return new Promise((choose) => {
      dismissFailure = () => choose(null);
      show({ kind: "failed", fault, choices, choose });
    });
  }

  async function run(): Promise<Prepared> {
    const made = await attempt();
    if (cancelled) return CANCELLED;
    if (made.kind !== "failed") return made;
    const choice = await askAfter(made.fault);
    if (choice === "retry") return run();
    return choice ? { kind: "instead", choice } : CANCELLED;
  }

  return {
    result: run(),
    interrupt: (why) => stopRunning?.(why),
    cancel() {
      cancelled = true;
      stopRunning?.(CANCELLED);
      dismissFailure?.();
    },
  };
}
