import type { ReactElement } from "react";
import type {
  ExportInput,
  ExportJob,
  ExportOutcome,
  ExportStop,
} from "@/core/video-export/job";

/** The app's relative paths. The output must exist already, empty. */
export type ExportPaths = Readonly<Record<ExportInput | "output", string>>;

export interface RunningExport {
  /**
   * Shows the frames as they are drawn, and fills its parent. Keep it on screen:
   * on a phone it is the WebView that does the work, and a hidden one stalls.
   */
  readonly picture: ReactElement;
  readonly stop: (why: ExportStop) => void;
  /** Never rejects. Once it resolves, nothing more is written. */
  readonly ended: Promise<ExportOutcome>;
}

export declare function startExport(
  job: ExportJob,
  paths: ExportPaths,
  onProgress: (share: number) => void,
): RunningExport;
