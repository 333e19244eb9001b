// VisionCamera's session. Follows HybridCameraSession.kt and HybridCameraSession.swift.
import { EventEmitter } from "node:events";
import type { Frame, InterruptionReason } from "react-native-vision-camera";
import { fakeCamera } from "./fake-camera";
import {
  microphoneGranted,
  type FakeFrameOutput,
  type FakeOutput,
} from "./fake-camera-outputs";
import { fakeFrame, unreadableFrame } from "./fake-frame";
import { onAnotherThread, phone } from "./fake-phone";

interface Connection {
  readonly input: string;
  readonly outputs: readonly { output: FakeOutput; mirrorMode: string }[];
}

interface SessionProps {
  /** Beside the preview. */
  readonly outputs: readonly FakeOutput[];
  readonly device?: string;
  readonly mirrorMode?: string;
}

/** Those of the running app. One from before a reset does nothing more. */
const sessions = new Set<FakeSession>();

/** Every session's work runs on one serial queue. */
let queue = Promise.resolve();
const inTurn = () => (queue = queue.then(onAnotherThread));

phone.onReset(() => {
  queue = Promise.resolve();
  sessions.forEach((session) => session.halt());
  sessions.clear();
});

function configurationError(outputs: readonly FakeOutput[]): string | null {
  if (outputs.length > 0 && fakeCamera.configureErrors > 0) {
    fakeCamera.configureErrors--;
    return "ERROR_STREAM_CONFIG";
  }
  if (outputs.length > fakeCamera.maxOutputs)
    return "No supported surface combination";
  const needsSound = outputs.some((output) => output.withSound);
  if (phone.os !== "ios" || !needsSound) return null;
  if (fakeCamera.onCall) return "AVFoundationErrorDomain Code=-11800";
  return microphoneGranted() ? null : "Microphone Permission not yet granted!";
}

export class FakeSession {
  /** What `<Camera>` last configured it with. */
  props: SessionProps = { outputs: [] };

  private readonly events = new EventEmitter();
  private isActive = false;
  private frozen = false;
  private interrupted = false;
  /** Until the camera next opens. */
  private error: Error | null = null;
  private frameTimer?: ReturnType<typeof setInterval>;

  constructor() {
    sessions.add(this);
  }

  readonly addOnStartedListener = this.listenerOf("started");
  readonly addOnErrorListener = this.listenerOf("failed");
  readonly addOnInterruptionStartedListener = this.listenerOf("interrupted");
  readonly addOnInterruptionEndedListener = this.listenerOf("resumed");

  async configure([connection]: readonly Connection[], config?: object) {
    await inTurn();
    if (!sessions.has(this)) return [];
    // Android's `unbindAll()` reaches every session in the process.
    for (const session of phone.os === "android" ? sessions : [this])
      session.unbind();
    if (!connection) return [];

    const [preview, ...others] = connection.outputs;
    const outputs = others.map(({ output }) => output);
    const error = configurationError(outputs);
    if (error) throw new Error(error);
    if (outputs.length > 0) fakeCamera.configurations++;
    outputs.forEach((output) => (output.connected = true));
    const { mirrorMode } = preview;
    this.props = { ...config, outputs, mirrorMode, device: connection.input };
    // ActiveCameraSessionSingle.kt hears the camera's last state again at each binding.
    if (phone.os === "android" && this.error)
      this.events.emit("failed", this.error);
    setTimeout(() => this.run(), 0);
    return [{ dispose() {} }];
  }

  async start(): Promise<void> {
    await inTurn();
    this.isActive = true;
    this.run();
  }

  async stop(): Promise<void> {
    await inTurn();
    this.halt();
  }

  dispose(): void {
    this.halt();
  }

  // The rest is what the system does to a session, for tests to call.

  /** Whether its pictures are in landscape. */
  get wide(): boolean {
    return /left|right/.test(this.props.outputs[0].outputOrientation);
  }

  /** Hands a frame to the frame worklet, as the camera's thread would. */
  deliver(frame: Frame): void {
    const onFrame = this.frameOutput()?.onFrame;
    const silent = this.frozen || this.interrupted || fakeCamera.frozen;
    if (onFrame && !silent) onFrame(frame);
    else frame.dispose();
  }

  interrupt(reason: InterruptionReason): void {
    const ios = phone.os === "ios";
    this.interrupted = !reason.startsWith("audio") || !ios;
    this.events.emit("interrupted", ios ? reason : "unknown");
    void fakeCamera.recording?.end("cameraLost");
  }

  resume(): void {
    this.interrupted = false;
    this.events.emit("resumed");
  }

  /** Stops its frames with no error, until the session is restarted. */
  freeze(): void {
    this.frozen = true;
  }

  reportError(): void {
    this.error = new Error("ERROR_CAMERA_FATAL_ERROR");
    this.events.emit("failed", this.error);
  }

  /** Stops with an error, until the session is restarted. */
  fail(): void {
    this.frozen = true;
    this.reportError();
    void fakeCamera.recording?.end("cameraLost");
  }

  halt(): void {
    clearInterval(this.frameTimer);
    if (fakeCamera.session === this) fakeCamera.session = null;
    this.isActive = this.frozen = this.interrupted = false;
  }

  private listenerOf(event: string) {
    return (listener: (...args: unknown[]) => void) => {
      this.events.on(event, listener);
      return { remove: () => void this.events.off(event, listener) };
    };
  }

  private frameOutput() {
    return this.props.outputs.find(
      (it): it is FakeFrameOutput => "onFrame" in it,
    );
  }

  /** Any change unbinds everything, and so ends a recording. */
  private unbind(): void {
    const { outputs } = this.props;
    outputs.forEach((output) => (output.connected = false));
    if (outputs.length > 0) void fakeCamera.recording?.end("cameraLost");
    this.props = { outputs: [] };
  }

  private run(): void {
    if (!sessions.has(this) || !this.isActive || !this.props.device) return;
    if (fakeCamera.session !== this) {
      if (fakeCamera.session) throw new Error("Two cameras are running");
      fakeCamera.session = this;
      this.error = null;
      this.frameTimer = setInterval(() => this.capture(), fakeCamera.frameMs);
      if (!fakeCamera.neverStarts) this.events.emit("started");
    }
    this.capture();
  }

  private capture(): void {
    const options = this.frameOutput()?.options;
    this.deliver(
      fakeCamera.scene && options?.pixelFormat === "rgb"
        ? fakeFrame(fakeCamera.scene(), {
            mirrored: this.props.mirrorMode === "on",
            upright: options.enablePhysicalBufferRotation,
          })
        : unreadableFrame(),
    );
  }
}
