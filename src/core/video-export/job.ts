// What the exporter is asked, how it reaches files, and how it can end.
import type { Caption } from "@/core/overlay/caption";
import type { Span } from "@/core/overlay/track";

interface Mp4Fields {
  readonly videoBytes: number;
  readonly span: Span;
  /** Galleries file the video under this time. */
  readonly startedAt: string;
}

/** The whole take, with its picture untouched. */
export interface RemuxJob extends Mp4Fields {
  readonly kind: "remux";
}

/** A span of the take, with its overlay drawn in. */
export interface VideoJob extends Mp4Fields {
  readonly kind: "video";
  readonly trackBytes: number;
  readonly showSkeleton: boolean;
  readonly caption: Caption;
  /** Each angle as the app writes it, indexed by its tenths of a degree. */
  readonly angleTexts: readonly string[];
}

/** One frame of the take as a JPEG, upright and with nothing drawn on it. */
export interface FrameJob {
  readonly kind: "frame";
  readonly videoBytes: number;
  readonly atSec: number;
}

export type Mp4Job = VideoJob | RemuxJob;

/** What to export. It is plain data, so that it can cross into a WebView. */
export type ExportJob = Mp4Job | FrameJob;

export type ExportInput = "video" | "track";

/** The exporter's only way to files. `Data` is bytes, or text on the bridge. */
export interface ExportDisk<Data> {
  read(file: ExportInput, start: number, end: number): Promise<Data>;
  write(position: number, data: Data): Promise<void>;
  /** Creates the output, or empties it. */
  truncate(): Promise<void>;
}

export type ExportStage =
  "preparing" | "loading" | "opening" | "encoding" | "finishing" | "checking";

export interface ExporterStatus {
  readonly stage: ExportStage;
  /** The encoder setting in use, once there is one. */
  readonly encoder: string | null;
  /** From 0 to 1. */
  readonly progress: number;
}

export interface ExportListener {
  onStatus(status: ExporterStatus): void;
  /** The exporter goes on with its next encoder setting, if it has one. */
  onEncoderError(cause: string): void;
}

/** Every disk call rejects once the export has been stopped, which winds it down. */
export type ExportIo<Data> = ExportDisk<Data> & ExportListener;

export type ExportFault =
  | "unsupported"
  | "noVideo"
  | "noTrack"
  | "noMoment"
  | "noSpace"
  | "disk"
  | "stalled"
  | "background"
  | "failed";

export interface ExportFailure {
  readonly kind: "failed";
  readonly fault: ExportFault;
  /** An error, or text when it comes from the page. */
  readonly cause: unknown;
}

export const CANCELLED = { kind: "cancelled" } as const;

/** Why an export ended without a video. */
export type ExportStop = typeof CANCELLED | ExportFailure;

export type ExportOutcome = { readonly kind: "written" } | ExportStop;

export const failure = (fault: ExportFault, cause: unknown): ExportFailure => ({
  kind: "failed",
  fault,
  cause,
});
