import {
  failure,
  type ExportDisk,
  type ExportIo,
  type ExportOutcome,
} from "./job";

/** An export that neither reads, writes nor reports for this long has stalled. */
const STALL_MS = 20_000;

export interface Supervised<Data> {
  /** For the exporter. */
  readonly io: ExportIo<Data>;
  /** Ends the export from either side. The first outcome stands. */
  readonly end: (outcome: ExportOutcome) => void;
  /** Once it resolves, nothing more is written, so the file can be removed. */
  readonly ended: Promise<ExportOutcome>;
}

/**
 * Stands between an exporter and the disk. An export can so be ended at once
 * even when its codec or its WebView no longer answers.
 */
export function supervise<Data>(
  disk: ExportDisk<Data>,
  onProgress: (share: number) => void,
): Supervised<Data> {
  let over = false;
  let writing: Promise<void> = Promise.resolve();
  let watchdog: ReturnType<typeof setTimeout> | undefined;
  let settle: (outcome: Promise<ExportOutcome>) => void;
  const ended = new Promise<ExportOutcome>((resolve) => (settle = resolve));

  function end(outcome: ExportOutcome): void {
    over = true;
    clearTimeout(watchdog);
    settle(writing.then(() => outcome));
  }

  function noteSignOfLife(): void {
    if (over) throw new Error("The export has ended");
    clearTimeout(watchdog);
    watchdog = setTimeout(() => end(failure("stalled")), STALL_MS);
  }

  noteSignOfLife();
  const io: ExportIo<Data> = {
    async read(file, start, end) {
      noteSignOfLife();
      return disk.read(file, start, end);
    },
    async write(position, data) {
      noteSignOfLife();
      const written = writing.then(() => disk.write(position, data));
      // No platform names a full disk reliably, and little else fails a write.
      writing = written.catch(() => end(failure("noSpace")));
      await writing;
      return written;
    },
    progress: (share) =>
      Promise.resolve()
        .then(noteSignOfLife)
        .then(() => onProgress(share)),
  };
  return { io, end, ended };
}
