// Runs one export at a time for a screen, and gives it the sheet to render.
import { useEffect, useRef, useState, type ReactNode } from "react";
import { useAppInFront } from "@/core/device/app-state";
import { useKeepAwake } from "@/core/device/keep-awake";
import { CANCELLED, failure } from "@/core/video-export/job";
import {
  startExportFlow,
  type ExportFlow,
  type ExportStep,
  type Prepared,
} from "./export-flow";
import type { DrawnVersion, ExportRequest } from "./export-plan";
import { ExportSheet } from "./export-sheet";

interface VideoExport {
  /** Never rejects. Leaving the screen cancels it. */
  readonly prepare: (request: ExportRequest<DrawnVersion>) => Promise<Prepared>;
  /** Progress, or the cause of a failure. Render it anywhere in the screen. */
  readonly sheet: ReactNode;
}

export function useVideoExport(): VideoExport {
  const [step, setStep] = useState<ExportStep | null>(null);
  const flow = useRef<ExportFlow>(null);
  const mounted = useRef(false);
  const inFront = useAppInFront();
  const working = step?.kind === "working";
  useKeepAwake(working);

  // The system freezes the page and takes its codecs back in the background.
  useEffect(() => {
    if (!working || inFront) return;
    flow.current?.interrupt(failure("background", "The app left the screen"));
  }, [working, inFront]);

  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
      flow.current?.cancel();
    };
  }, []);

  async function prepare(request: ExportRequest<DrawnVersion>) {
    if (flow.current || !mounted.current) return CANCELLED;
    flow.current = startExportFlow(request, setStep);
    const prepared = await flow.current.result;
    flow.current = null;
    setStep(null);
    return prepared;
  }

  const cancel = () => flow.current?.cancel();
  return {
    prepare,
    sheet: step && <ExportSheet step={step} onCancel={cancel} />,
  };
}
