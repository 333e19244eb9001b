// Follows the hooks of VisionCamera 5 and the sessions under them.
const {
  createElement,
  useEffect,
  useMemo,
  useRef,
  useState,
} = require("react");
const { AppState, Dimensions, Platform, View } = require("react-native");
const { fakeCamera, nativeResources } = require("@/testing/phone/fake-camera");
const { disk } = require("@/testing/phone/fake-disk");
const { fakePermissions } = require("@/testing/phone/fake-permissions");
const { phone } = require("@/testing/phone/fake-phone");
const { fakeRecorder } = require("@/testing/phone/fake-recorder");
const { nativeObject } = require("@/testing/phone/worklet-runtime");

exports.CommonResolutions = { HD_16_9: { width: 720, height: 1280 } };
exports.CommonDynamicRanges = { ANY_SDR: { bitDepth: "sdr-8-bit" } };

exports.HybridFrameConverter = nativeObject({
  convertFrameToImage: (frame) => frame.toFakeImage(),
});

const microphoneGranted = () =>
  fakePermissions.status.get(
    Platform.OS === "ios" ? "MICROPHONE" : "RECORD_AUDIO",
  ) === "granted";

function connected(output) {
  if (!output.connected) throw new Error("Not connected to the CameraSession!");
}

// As in the library, a new `targetResolution` object makes a new output.
exports.useVideoOutput = ({ targetResolution, targetBitRate, enableAudio }) =>
  useMemo(
    () => ({
      options: { targetResolution, targetBitRate },
      withSound: Boolean(enableAudio),
      codec: Platform.OS === "ios" ? "h265" : "h264",
      async setOutputSettings({ codec }) {
        if (Platform.OS !== "ios") return;
        connected(this);
        this.codec = codec;
      },
      async createRecorder(settings) {
        connected(this);
        if (this.withSound && !microphoneGranted())
          throw new Error("SecurityException: RECORD_AUDIO is not granted");
        return fakeRecorder(settings, this);
      },
    }),
    [targetResolution, targetBitRate, enableAudio],
  );

// The native output holds its two callbacks until they are cleared.
function createFrameOutput({ targetResolution, ...options }) {
  const retain = (name) => (callback) => {
    output[name] = callback;
    const held = output.onFrame || output.onFrameDropped;
    nativeResources.outputsWithCallbacks[held ? "add" : "delete"](output);
  };
  const output = nativeObject({
    targetResolution,
    options,
    thread: nativeObject({}),
    setOnFrameCallback: retain("onFrame"),
    setOnFrameDroppedCallback: retain("onFrameDropped"),
  });
  return output;
}

exports.VisionCamera = { createFrameOutput };

exports.usePhotoOutput = ({ targetResolution, containerFormat } = {}) =>
  useMemo(
    () => ({
      options: { targetResolution, containerFormat },
      async capturePhotoToFile(_settings, callbacks) {
        connected(this);
        await null;
        callbacks.onWillCapturePhoto?.();
        phone.step("camera.photo");
        const filePath = "/caches/VisionCamera_photo.jpg";
        disk.put(filePath, Buffer.from(fakeCamera.photo));
        return { filePath };
      },
    }),
    [targetResolution, containerFormat],
  );

function configurationError(outputs) {
  if (outputs.length > 0 && fakeCamera.configureErrors > 0) {
    fakeCamera.configureErrors--;
    return "ERROR_STREAM_CONFIG";
  }
  if (outputs.length > fakeCamera.maxOutputs)
    return "No supported surface combination";
  const needsSound = outputs.some((output) => output.withSound);
  if (Platform.OS !== "ios" || !needsSound) return null;
  if (fakeCamera.onCall) return "AVFoundationErrorDomain Code=-11800";
  return microphoneGranted() ? null : "Microphone Permission not yet granted!";
}

function screenIsWide() {
  const { width, height } = Dimensions.get("window");
  return width > height;
}

const IDLE_FRAME_MS = 200;

/** Shows that frames arrive, in a format that the pose pipeline skips. */
const idleFrame = () => ({ pixelFormat: "yuv-420-8-bit-full", dispose() {} });

/** The native session under one `<Camera>`. */
function createSession(latest) {
  const session = {
    outputs: [],
    started: false,
    frozen: false,
    interrupted: false,
    wideWhenRead: false,
    get props() {
      return latest.current;
    },
    // iOS looks at the screen again only when the phone itself is turned.
    get wide() {
      return Platform.OS === "ios" ? this.wideWhenRead : screenIsWide();
    },
    deliver(frame) {
      const output = this.outputs.find(({ onFrame }) => onFrame);
      const silent = this.frozen || this.interrupted || fakeCamera.frozen;
      if (output?.connected && !silent) output.onFrame(frame);
      else frame.dispose();
    },
    interrupt(reason) {
      const ios = Platform.OS === "ios";
      this.interrupted = !reason.startsWith("audio") || !ios;
      latest.current.onInterruptionStarted?.(ios ? reason : "unknown");
      void fakeCamera.recording?.end("cameraLost");
    },
    resume() {
      this.interrupted = false;
      latest.current.onInterruptionEnded?.();
    },
    freeze() {
      this.frozen = true;
    },
    fail() {
      this.frozen = true;
      latest.current.onError?.(new Error("ERROR_CAMERA_FATAL_ERROR"));
      void fakeCamera.recording?.end("cameraLost");
    },

    unbind() {
      this.outputs.forEach((output) => (output.connected = false));
      if (this.outputs.length > 0) void fakeCamera.recording?.end("cameraLost");
      this.outputs = [];
    },
    configure(outputs) {
      // Android's `unbindAll()` reaches every session in the process.
      if (Platform.OS === "android") sessions.forEach((any) => any.unbind());
      const error = configurationError(outputs);
      if (error) return latest.current.onError?.(new Error(error));
      if (outputs.length > 0) fakeCamera.configurations++;
      this.outputs = outputs;
      outputs.forEach((output) => (output.connected = true));
      latest.current.onConfigured?.();
      this.start();
    },
    start() {
      if (!latest.current.isActive || this.outputs.length === 0) return;
      if (!this.started) {
        if (fakeCamera.session) throw new Error("Two cameras are running");
        fakeCamera.session = this;
        this.started = true;
        this.timer = setInterval(
          () => this.deliver(idleFrame()),
          IDLE_FRAME_MS,
        );
        if (!fakeCamera.neverStarts) latest.current.onStarted?.();
      }
      this.deliver(idleFrame());
    },
    stop() {
      clearInterval(this.timer);
      if (this.started) fakeCamera.session = null;
      this.started = this.frozen = this.interrupted = false;
    },
  };
  return session;
}

const sessions = new Set();

exports.Camera = function Camera(props) {
  const latest = useRef(props);
  latest.current = props;
  const [session] = useState(() => createSession(latest));
  const { outputs = [], device, mirrorMode, isActive } = props;

  useEffect(() => {
    sessions.add(session);
    return () => void sessions.delete(session);
  }, [session]);

  // A new source makes a new orientation manager, which reads the screen.
  // On iOS it finds no screen unless the app is active.
  useEffect(() => {
    if (
      props.orientationSource === "interface" &&
      AppState.currentState === "active"
    )
      session.wideWhenRead = screenIsWide();
  }, [session, props.orientationSource]);

  useEffect(() => {
    const configuring = setTimeout(() => session.configure(outputs), 0);
    // Any change, or unmounting, unbinds everything and so ends a recording.
    return () => {
      clearTimeout(configuring);
      session.unbind();
    };
  }, [session, device, mirrorMode, outputs[0], outputs[1]]);

  // A session that has stopped starts again only when `isActive` changes.
  useEffect(() => {
    if (!isActive) return undefined;
    session.start();
    return () => session.stop();
  }, [session, isActive]);

  return createElement(View, { testID: "camera" });
};
