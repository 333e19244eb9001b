// A watchdog on a camera's frames. Neither platform reliably reports a camera
// that stops or never starts, so only an arriving frame counts as live.
import { createStore } from "zustand";
import { logError } from "@/core/log/error-log";
import type { CameraFault, Recorder, Recording } from "./contract";

type CameraStatus = "off" | "starting" | "live" | CameraFault;

export const STALL_MS = 3000;
export const OPEN_TIMEOUT_MS = 10_000;

/** Silence is counted in ticks, so a blocked JS thread is not taken for a stall. */
const TICK_MS = 500;

export class CameraMonitor {
  readonly status = createStore<CameraStatus>(() => "off");
  private timer: ReturnType<typeof setInterval> | null = null;
  private silentMs = 0;
  private recording: Recording | null = null;

  /** `tryAgain` is asked when no first frame comes, and gives false to give up. */
  constructor(private readonly tryAgain = () => false) {}

  /** Waits for a first frame. */
  start(): void {
    this.reset("starting");
    this.timer = setInterval(() => this.tick(), TICK_MS);
  }

  /** Waits at most `STALL_MS` more for the first frame. */
  shortenWait(): void {
    this.silentMs = Math.max(this.silentMs, OPEN_TIMEOUT_MS - STALL_MS);
  }

  stop(): void {
    this.reset("off");
  }

  /** Frames are ignored from now until the next `start`. */
  fail(fault: CameraFault, cause: unknown): void {
    logError(`camera.${fault}`, cause);
    this.reset(fault);
  }

  readonly onFrame = (): void => {
    if (this.timer === null) return;
    this.silentMs = 0;
    this.setStatus("live");
  };

  /** Ends the running recording and keeps its file. */
  interruptRecording(): void {
    this.recording?.stop("interrupted");
  }

  /** The same recorder, whose recordings end when the camera stops being live. */
  interruptWhenLost(recorder: Recorder): Recorder {
    return {
      extension: recorder.extension,
      start: async (request) => {
        const recording = await recorder.start(request);
        this.recording = recording;
        void recording.ended.then(() => {
          if (this.recording === recording) this.recording = null;
        });
        if (this.status.getState() !== "live") recording.stop("interrupted");
        return recording;
      },
    };
  }

  private reset(status: CameraStatus): void {
    if (this.timer !== null) clearInterval(this.timer);
    this.timer = null;
    this.silentMs = 0;
    this.setStatus(status);
  }

  private setStatus(status: CameraStatus): void {
    if (status !== "live") this.interruptRecording();
    this.status.setState(status);
  }

  private tick(): void {
    this.silentMs += TICK_MS;
    const status = this.status.getState();
    if (status === "live" && this.silentMs >= STALL_MS) {
      logError("camera.stalled", `No frame for ${STALL_MS} ms`);
      this.setStatus("stalled");
    } else if (status === "starting" && this.silentMs >= OPEN_TIMEOUT_MS) {
      logError("camera.neverOpened", "No first frame");
      if (!this.tryAgain()) this.setStatus("neverOpened");
    }
  }
}
