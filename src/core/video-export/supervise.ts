// A watchdog and a gate between the exporter and the disk, so that an export can
// be ended at once even when its codec or its WebView no longer answers.
import PQueue from "p-queue";
import {
  failure,
  type ExportDisk,
  type ExportIo,
  type ExportListener,
  type ExportOutcome,
} from "./job";

/** An export that neither reads, writes nor reports for this long has stalled. */
const STALL_MS = 20_000;

export interface Supervised<Data> {
  /** For the exporter. */
  readonly io: ExportIo<Data>;
  /** Ends the export from either side. The first outcome stands. */
  readonly end: (outcome: ExportOutcome) => void;
  /** Once it resolves, the disk is left alone, so the files can be removed. */
  readonly ended: Promise<ExportOutcome>;
}

/** The first disk call that fails ends the export, with its error as the cause. */
export function supervise<Data>(
  disk: ExportDisk<Data>,
  listener?: ExportListener,
): Supervised<Data> {
  const reads = new PQueue();
  const writes = new PQueue({ concurrency: 1 });
  let isOver = false;
  let watchdog: ReturnType<typeof setTimeout> | undefined;
  let settle: (outcome: Promise<ExportOutcome>) => void;
  const ended = new Promise<ExportOutcome>((resolve) => (settle = resolve));

  function end(outcome: ExportOutcome): void {
    isOver = true;
    clearTimeout(watchdog);
    settle(Promise.all([reads.onIdle(), writes.onIdle()]).then(() => outcome));
  }

  function resetWatchdog(): void {
    clearTimeout(watchdog);
    watchdog = setTimeout(
      () => end(failure("stalled", `No progress for ${STALL_MS / 1000} s`)),
      STALL_MS,
    );
  }

  const onDisk = <Result>(queue: PQueue, call: () => Promise<Result>) =>
    queue.add(async () => {
      if (isOver) throw new Error("The export has ended");
      resetWatchdog();
      try {
        return await call();
      } catch (error) {
        end(failure("disk", error));
        throw error;
      }
    });

  resetWatchdog();
  const io: ExportIo<Data> = {
    read: (file, start, until) =>
      onDisk(reads, () => disk.read(file, start, until)),
    write: (position, data) => onDisk(writes, () => disk.write(position, data)),
    truncate: () => onDisk(writes, () => disk.truncate()),
    onStatus(status) {
      if (isOver) return;
      resetWatchdog();
      listener?.onStatus(status);
    },
    onEncoderError(cause) {
      if (!isOver) listener?.onEncoderError(cause);
    },
  };
  return { io, end, ended };
}
