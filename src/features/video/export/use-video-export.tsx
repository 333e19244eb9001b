import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from "react";
import { useAppInFront } from "@/core/device/app-state";
import { useKeepAwake } from "@/core/device/keep-awake";
import { failure } from "@/core/video-export/job";
import type { Session } from "@/core/records/sessions";
import {
  startExportFlow,
  type ExportFlow,
  type ExportStep,
  type Prepared,
} from "./export-flow";
import { ExportSheet } from "./export-sheet";
import type { DrawnVersion } from "./make-export";

export type { DrawnVersion, Prepared };

export interface VideoExport {
  /** Never rejects. Resolves once `sheet` has closed, or the screen has gone. */
  readonly prepare: (
    session: Session,
    version: DrawnVersion,
  ) => Promise<Prepared>;
  /** Progress, or the cause of a failure. Render it anywhere in the screen. */
  readonly sheet: ReactNode;
}

/** A new object each time, so that closing is always followed by a render. */
type SheetState = ExportStep | { readonly kind: "closed" };

export function useVideoExport(): VideoExport {
  const [state, setState] = useState<SheetState>({ kind: "closed" });
  const flow = useRef<ExportFlow>(null);
  const onClosed = useRef<() => void>(null);
  const mounted = useRef(false);
  const inFront = useAppInFront();
  const working = state.kind === "working";
  useKeepAwake(working);

  // The system freezes the page and takes its codecs back in the background.
  useEffect(() => {
    if (working && !inFront) flow.current?.interrupt(failure("background"));
  }, [working, inFront]);

  useEffect(() => {
    if (state.kind === "closed") onClosed.current?.();
  }, [state]);

  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
      flow.current?.cancel();
      onClosed.current?.();
    };
  }, []);

  const prepare = useCallback<VideoExport["prepare"]>(
    async (session, version) => {
      if (flow.current || !mounted.current) return { kind: "cancelled" };
      flow.current = startExportFlow(session, version, setState);
      const prepared = await flow.current.result;
      // iOS attaches a share sheet to whatever is on top, so ours must be gone.
      await new Promise<void>((resolve) => {
        onClosed.current = resolve;
        if (mounted.current) setState({ kind: "closed" });
        else resolve();
      });
      flow.current = null;
      return prepared;
    },
    [],
  );

  const cancel = useCallback(() => flow.current?.cancel(), []);
  const sheet = state.kind !== "closed" && (
    <ExportSheet step={state} onCancel={cancel} />
  );
  return { prepare, sheet };
}
