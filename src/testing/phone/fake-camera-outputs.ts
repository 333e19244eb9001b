// VisionCamera's outputs. Follows the Hybrid…Output classes in Kotlin and Swift.
import type {
  CameraOrientation,
  CapturePhotoCallbacks,
  Frame,
  FrameOutputOptions,
  RecorderSettings,
} from "react-native-vision-camera";
import { fakeCamera, nativeResources } from "./fake-camera";
import { disk } from "./fake-disk";
import { fakePermissions } from "./fake-permissions";
import { phone } from "./fake-phone";
import { fakeRecorder } from "./fake-recorder";

export const microphoneGranted = () =>
  fakePermissions.status.get(
    phone.os === "ios" ? "MICROPHONE" : "RECORD_AUDIO",
  ) === "granted";

export class FakeOutput {
  outputOrientation: CameraOrientation = "up";
  connected = false;

  constructor(readonly withSound = false) {}

  protected async whenConnected(): Promise<void> {
    await Promise.resolve();
    if (!this.connected) throw new Error("Not connected to the CameraSession!");
  }
}

export class FakeFrameOutput extends FakeOutput {
  readonly thread = { id: "com.margelo.camera.frame" };
  onFrame?: (frame: Frame) => boolean;

  constructor(readonly options: FrameOutputOptions) {
    super();
  }

  /** The native output holds its callback until it is cleared. */
  setOnFrameCallback(onFrame?: (frame: Frame) => boolean): void {
    this.onFrame = onFrame;
    nativeResources.outputsWithCallbacks[onFrame ? "add" : "delete"](this);
  }
}

export class FakeVideoOutput extends FakeOutput {
  codec = phone.os === "ios" ? "h265" : "h264";

  async setOutputSettings({ codec }: { codec: string }): Promise<void> {
    if (phone.os !== "ios") return;
    await this.whenConnected();
    this.codec = codec;
  }

  async createRecorder(settings: RecorderSettings) {
    await this.whenConnected();
    if (this.withSound && !microphoneGranted())
      throw new Error("SecurityException: RECORD_AUDIO is not granted");
    return fakeRecorder(settings, this);
  }
}

export class FakePhotoOutput extends FakeOutput {
  async capturePhotoToFile(
    _settings: object,
    callbacks: CapturePhotoCallbacks,
  ) {
    await this.whenConnected();
    callbacks.onWillCapturePhoto?.();
    phone.step("camera.photo");
    const filePath = "/caches/VisionCamera_photo.jpg";
    disk.put(filePath, Buffer.from(fakeCamera.photo));
    return { filePath };
  }
}
