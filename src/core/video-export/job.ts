/** What to export. It is plain data, so that it can cross into a WebView. */
export interface ExportJob {
  readonly videoBytes: number;
  readonly trackBytes: number;
  readonly part: "whole" | "bestMoment";
  /** The session's own best, which a damaged track may have lost. */
  readonly best: { readonly atSec: number; readonly angleDeg: number } | null;
  /** Galleries file the video under this time. */
  readonly startedAt: string;
  readonly showSkeleton: boolean;
  readonly bestLabel: string;
  /** Each angle as the app writes it, indexed by its tenths of a degree. */
  readonly angleTexts: readonly string[];
}

export type ExportInput = "video" | "track";

/** The exporter's only way to files. `Data` is bytes, or base64 on the bridge. */
export interface ExportDisk<Data> {
  read(file: ExportInput, start: number, end: number): Promise<Data>;
  write(position: number, data: Data): Promise<void>;
}

/** Every call rejects once the export has been stopped, which winds it down. */
export interface ExportIo<Data> extends ExportDisk<Data> {
  /** From 0 to 1. */
  progress(share: number): Promise<void>;
}

export type ExportFault =
  | "unsupported"
  | "noVideo"
  | "noTrack"
  | "noMoment"
  | "noSpace"
  | "stalled"
  | "background"
  | "failed";

/** Why an export ended without a video. */
export type ExportStop =
  | { readonly kind: "cancelled" }
  | { readonly kind: "failed"; readonly fault: ExportFault };

export type ExportOutcome =
  /** With what the new file must hold, for checking it. */
  | {
      readonly kind: "written";
      readonly durationSec: number;
      readonly hasSound: boolean;
    }
  | ExportStop;

export const failure = (fault: ExportFault): ExportStop => ({
  kind: "failed",
  fault,
});

export const VIDEO_BITS_PER_SEC = 4_000_000;
export const BEST_MOMENT_SEC = 6;
