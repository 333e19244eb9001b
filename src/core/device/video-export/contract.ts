import type { ReactElement } from "react";
import type {
  ExportInput,
  ExportJob,
  ExportListener,
  ExportOutcome,
  ExportStop,
} from "@/core/video-export/job";

/** The app's relative paths. On a phone the output must be in `scratch/`. */
export type ExportPaths = Readonly<Record<ExportInput | "output", string>>;

export interface RunningExport {
  /**
   * Shows the frames as they are drawn, and fills its parent. Keep it on screen:
   * on a phone it is the WebView that does the work, and a hidden one stalls.
   */
  readonly preview: ReactElement;
  readonly stop: (why: ExportStop) => void;
  /** Never rejects. Once it resolves, nothing more is written. */
  readonly ended: Promise<ExportOutcome>;
}

/** True in a browser, whose recorder writes no index. */
export declare const recordingsNeedRemux: boolean;

/** Rejects when the exporter cannot be set up, and then leaves no file. */
export declare function startExport(
  job: ExportJob,
  paths: ExportPaths,
  listener?: ExportListener,
): Promise<RunningExport>;
