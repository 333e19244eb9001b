// Follows the hooks of VisionCamera 5 and the sessions under them.
const { createElement, useEffect, useMemo, useRef } = require("react");
const { Dimensions, Platform, View } = require("react-native");
const { fakeCamera } = require("@/testing/phone/fake-camera");
const { disk } = require("@/testing/phone/fake-disk");
const { fakePermissions } = require("@/testing/phone/fake-permissions");
const { phone } = require("@/testing/phone/fake-phone");
const { fakeRecorder } = require("@/testing/phone/fake-recorder");
const {
  acrossThreads,
  nativeObject,
} = require("@/testing/phone/worklet-runtime");

exports.CommonResolutions = {
  HD_16_9: { width: 720, height: 1280 },
  UHD_4_3: { width: 3024, height: 4032 },
};
exports.CommonDynamicRanges = { ANY_SDR: { bitDepth: "sdr-8-bit" } };

exports.HybridFrameConverter = nativeObject({
  convertFrameToImage: (frame) => frame.toFakeImage(),
});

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
        return fakeRecorder(settings, this);
      },
    }),
    [targetResolution, targetBitRate, enableAudio],
  );

exports.useFrameOutput = ({ onFrame, targetResolution, ...options }) => {
  const output = useMemo(() => ({ targetResolution }), [targetResolution]);
  output.options = options;
  useEffect(() => {
    output.onFrame = onFrame && acrossThreads(onFrame);
  }, [output, onFrame]);
  return output;
};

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
      async capturePhoto() {
        connected(this);
        phone.step("camera.photo");
        const bytes = () => Uint8Array.from(fakeCamera.photo).buffer;
        return {
          getFileData: bytes,
          getFileDataAsync: async () => bytes(),
          dispose() {},
        };
      },
    }),
    [targetResolution, containerFormat],
  );

function refusal(outputs) {
  if (outputs.length > fakeCamera.maxOutputs)
    return "No supported surface combination";
  const heard = fakePermissions.status.get("MICROPHONE") === "granted";
  const needsSound = outputs.some((output) => output.withSound);
  return Platform.OS === "ios" && needsSound && !heard
    ? "Microphone Permission not yet granted!"
    : null;
}

function screenIsWide() {
  const { width, height } = Dimensions.get("window");
  return width > height;
}

exports.Camera = function Camera(props) {
  const latest = useRef(props);
  latest.current = props;
  const running = useRef(false);
  const { outputs = [], device, mirrorMode } = props;

  useEffect(() => {
    if (fakeCamera.session)
      throw new Error("A second camera unbinds the first");
    const wideAtStart = screenIsWide();
    fakeCamera.session = {
      get props() {
        return latest.current;
      },
      // iOS looks at the screen again only when the phone itself is turned.
      get wide() {
        return Platform.OS === "ios" ? wideAtStart : screenIsWide();
      },
      deliver(frame) {
        const output = latest.current.outputs.find(({ onFrame }) => onFrame);
        if (output?.connected) output.onFrame(frame);
        else frame.dispose();
      },
      interrupt(reason) {
        const ios = Platform.OS === "ios";
        latest.current.onInterruptionStarted?.(ios ? reason : "unknown");
        void fakeCamera.recording?.end("cameraLost");
      },
      resume: () => latest.current.onInterruptionEnded?.(),
      fail() {
        latest.current.onError?.(new Error("ERROR_CAMERA_FATAL_ERROR"));
        void fakeCamera.recording?.end("cameraLost");
      },
    };
    return () => void (fakeCamera.session = null);
  }, []);

  useEffect(() => {
    const configuring = setTimeout(() => {
      const error = refusal(outputs);
      if (error) return latest.current.onError?.(new Error(error));
      outputs.forEach((output) => (output.connected = true));
      latest.current.onConfigured?.();
      if (!running.current) latest.current.onStarted?.();
      running.current = true;
    }, 0);
    // Any change, or unmounting, unbinds everything and so ends a recording.
    return () => {
      clearTimeout(configuring);
      outputs.forEach((output) => (output.connected = false));
      void fakeCamera.recording?.end("cameraLost");
    };
  }, [device, mirrorMode, outputs[0], outputs[1]]);

  return createElement(View, { testID: "camera" });
};
