// Finds the fake of a TurboModule or Nitro object, for Jest and `check:phone` alike.

/** Each file exports its fakes under their native names. */
const FILES: Record<string, string> = {
  AssetLoader: "./fake-tflite",
  CameraFactory: "./fake-vision-camera",
  FrameConverter: "./fake-vision-camera",
  ImagePicker: "./fake-picker",
  MMKVFactory: "./fake-mmkv",
  MMKVPlatformContext: "./fake-mmkv",
  ReactNativeFs: "./fake-fs",
  ReactNativeKCKeepAwake: "./fake-camera",
  RNCCameraRoll: "./fake-gallery",
  RNCCameraRollPermission: "./fake-gallery",
  RNCImageEditor: "./fake-picker",
  RNLocalize: "./fake-phone",
  RNPermissions: "./fake-permissions",
  RNShare: "./fake-share-sheet",
  TfliteModule: "./fake-tflite",
  WorkletQueueFactory: "./fake-vision-camera",
};

/** Loaded at first use, as some bring a model runtime or an image library with them. */
export function nativeFake(name: string): object | undefined {
  if (!(name in FILES)) return undefined;
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return (require(FILES[name]) as Record<string, object>)[name];
}
