// Decides how the phone's camera session is configured: when it restarts, and
// whether it has a video output and a microphone. `LiveCamera` renders `config`
// and passes VisionCamera's events back.
import { Platform } from "react-native";
import type {
  CameraVideoOutput,
  InterruptionReason,
} from "react-native-vision-camera";
import { createStore } from "zustand";
import { until } from "@/core/device/waiting";
import { logError } from "@/core/log/error-log";
import { CameraMonitor, OPEN_TIMEOUT_MS } from "./camera-monitor";
import type { Recorder, RecordingRequest } from "./contract";
import { recordFrom } from "./recorder.native";

interface SessionConfig {
  /** Each new number mounts the camera again, which alone creates a session. */
  readonly mounts: number;
  /** Each new number stops the session and starts it again. */
  readonly restarts: number;
  readonly withVideo: boolean;
  readonly withSound: boolean;
}

interface SessionProgress {
  /** `flowing` once a frame has come from the latest configuration. */
  readonly stage: "configuring" | "configured" | "flowing" | "failed";
  readonly videoOutput: CameraVideoOutput | null;
}

export class CameraLifecycle {
  readonly monitor = new CameraMonitor(() => this.tryAgain());

  /**
   * Changing the sound rebuilds the video output, which restarts the camera.
   * Android opens the microphone only while it records, so there the sound
   * stays on. iOS holds it open for as long as the output has sound, which
   * would light the indicator and disturb music while only measuring.
   */
  private readonly soundWhenIdle = Platform.OS === "android";

  readonly config = createStore<SessionConfig>(() => ({
    mounts: 0,
    restarts: 0,
    withVideo: true,
    withSound: this.soundWhenIdle,
  }));

  private readonly progress = createStore<SessionProgress>(() => ({
    stage: "configuring",
    videoOutput: null,
  }));

  private failedAttempts = 0;

  readonly recorder: Recorder = {
    // An iPhone writes QuickTime, whatever the file is called.
    extension: Platform.OS === "ios" ? "mov" : "mp4",
    start: (request) => this.record(request),
  };

  /** Watches a camera that is being opened. Returns the effect's clean-up. */
  open(): () => void {
    this.failedAttempts = 0;
    this.progress.setState({ stage: "configuring" });
    this.monitor.start();
    const unsubscribe = this.monitor.status.subscribe((status, before) => {
      // VisionCamera does not restart a session that iOS has stopped.
      if (status === "stalled" && before === "live") this.restart();
    });
    return () => {
      unsubscribe();
      this.monitor.stop();
      // A recording that is waiting for frames must not begin at the next opening.
      this.progress.setState({ stage: "failed" });
      this.config.setState({ withVideo: true });
    };
  }

  readonly retry = (): void => {
    this.failedAttempts = 0;
    this.monitor.start();
    // A session that has never been configured may not have been created at all.
    const { mounts } = this.config.getState();
    const exists = this.progress.getState().videoOutput !== null;
    this.restart({ withVideo: true, mounts: exists ? mounts : mounts + 1 });
  };

  readonly onConfigured = (videoOutput: CameraVideoOutput): void => {
    this.progress.setState({ stage: "configured", videoOutput });
  };

  readonly onFrame = (): void => {
    const { stage } = this.progress.getState();
    if (stage === "configured") this.progress.setState({ stage: "flowing" });
    else if (stage !== "flowing") return;
    this.failedAttempts = 0;
    this.monitor.onFrame();
  };

  /**
   * Android reports one error several times, and again to the session that
   * replaces the failed one. So a later attempt has failed only if no frame comes.
   */
  readonly onError = (error: Error): void => {
    // On Android a stopped session still hears of the protractor's camera.
    if (this.isOff()) return;
    logError("camera.failed", error);
    if (this.failedAttempts === 0) this.tryAgain();
    else this.monitor.shortenWait();
  };

  readonly onInterruptionStarted = (reason: InterruptionReason): void => {
    if (this.isOff()) return;
    const cause = `Interrupted: ${reason}`;
    if (reason === "audio-device-in-use-by-another-client") {
      // Ending the recording releases the microphone, and frames go on. iOS may
      // have ended it already.
      logError("camera.microphone", cause);
      this.monitor.interruptRecording();
    } else this.monitor.fail("busy", cause);
  };

  readonly onInterruptionEnded = (): void => {
    if (this.monitor.status.getState() === "busy") this.monitor.start();
  };

  private isOff(): boolean {
    return this.monitor.status.getState() === "off";
  }

  /**
   * Tries the same session again, then one without video, as some phones cannot
   * run preview, frames and video together. Only then does it give up.
   */
  private tryAgain(): boolean {
    if (++this.failedAttempts > 2) return false;
    this.progress.setState({ stage: "failed" });
    this.monitor.start();
    this.restart({ withVideo: this.failedAttempts === 1 });
    return true;
  }

  private restart(change: Partial<SessionConfig> = {}): void {
    this.progress.setState({ stage: "configuring" });
    this.config.setState(({ restarts }) => ({
      ...change,
      restarts: restarts + 1,
    }));
  }

  private setSound(withSound: boolean): void {
    if (withSound === this.config.getState().withSound) return;
    this.progress.setState({ stage: "configuring" });
    this.config.setState({ withSound });
  }

  /**
   * The video output, once frames flow with it. Null if the session failed.
   * Rejects if the camera is closed.
   */
  private async videoOutputWith(sound: boolean) {
    if (this.isOff())
      throw new Error("The camera closed before recording began");
    this.setSound(sound);
    const { stage, videoOutput } = await until(
      this.progress,
      (now) => (["flowing", "failed"].includes(now.stage) ? now : null),
      OPEN_TIMEOUT_MS,
    );
    return stage === "flowing" ? videoOutput : null;
  }

  private async record(request: RecordingRequest) {
    const releaseMicrophone = () => {
      if (!this.soundWhenIdle) this.setSound(false);
    };
    try {
      // During a call, iOS fails a session that asks for the microphone. A
      // silent video is better than none.
      const output =
        (await this.videoOutputWith(request.withSound)) ??
        (await this.videoOutputWith(false));
      if (!output) throw new Error("The camera failed before recording began");
      const recording = await recordFrom(output, request);
      void recording.ended.then(releaseMicrophone);
      return recording;
    } catch (error) {
      releaseMicrophone();
      throw error;
    }
  }
}
