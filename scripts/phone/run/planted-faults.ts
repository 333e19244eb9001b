// Tests the check itself: one wrong argument for each native library, planted in the
// bundle's text, must fail the run with that call's name.
import assert from "node:assert/strict";
import type { Build } from "../build";
import { attempt } from "../report";
import type { Platform } from "../rules/source";
import { InstalledApp, type Remains } from "./installed-app";
import { practise, review, shareFromSettings } from "./practice";
import { measurePhotos } from "./protractor";

type Plant = [
  call: string,
  right: string | RegExp,
  wrong: string,
  journey: typeof practise,
  /** Where only one platform makes the call, or its source gives the rule. */
  platform?: Platform,
];

// prettier-ignore
const PLANTS: Plant[] = [
  ["JsiSkFont.setSubpixel", "font.setLinearMetrics(true)", "font.setSubpixel(true)", practise],
  ["MMKVFactory.createMMKV", '"recover-on-error"', '"recover"', practise],
  ["ReactNativeFs.mkdir", /\.mkdir\(.*DATA_ROOT/, "$&, { NSURLIsExcludedFromBackupKey: 1 }", practise],
  ["RNLocalize.getLocales", "RNLocalize.default.getLocales(", "$&'en'", practise],
  ["RNPermissions.check", /(\.check\)\()(permissionFor\(sensor\))/, "$1[$2]", practise],
  ["ReactNativeKCKeepAwake.activate", "KeepAwake.default.activate(", "$&true", practise],
  ["RNGetRandomValues.getRandomBase64", "getRandomBase64(array.byteLength", "getRandomBase64(array", practise],
  ["CameraFactory.createFrameOutput", 'pixelFormat: "rgb"', 'pixelFormat: "rgba"', practise],
  ["PreviewView.implementationMode", 'implementationMode: "compatible"', 'implementationMode: "texture"', practise],
  ["WorkletQueueFactory.wrapThreadInQueue", "ForThread)(output.thread)", "ForThread)(output)", practise],
  ["scheduleOnRuntime", /\(runtime(, \S+attachProcessor)/, "(output$1", practise],
  ["TfliteModel.runSync", "runSync([input.buffer])", "runSync([input])", practise],
  ["Image.toEncodedImageData", /(toEncodedImageData\(\\")jpg/, "$1jpeg", practise],
  ["RNSVGPath.strokeLinecap", "o.strokeLinecap = strokeLinecap &&", "o.strokeLinecap = props.d ? strokeLinecap :", practise],
  ["RNCSafeAreaView.mode", "edges: nativeEdges,", '$& mode: "inset",', shareFromSettings],
  ["RNShare.open", "failOnCancel: false", "$&, title: 1", shareFromSettings, "android"],
  ["RCTVideo.progressUpdateInterval", "progressUpdateInterval: FRAME_MS", 'progressUpdateInterval: "33"', review],
  ["RNCWebView.allowingReadAccessToURL", /allowingReadAccessToURL: (?=\(0)/, "$&!", review, "ios"],
  ["RNCCameraRoll.saveToCameraRoll", /CameraRoll\.saveAsset\(.*\{/, "$& album: true,", review, "android"],
  ["RNSScreen.screenOrientation", 'orientation: "portrait_up"', "orientation: 1", measurePhotos],
  ["Reanimated.registerSensor", "interval: 20,", 'interval: "20",', measurePhotos],
  ["RNGestureHandlerModule.setGestureHandlerConfig", "minDistance: 0,", 'minDistance: "0",', measurePhotos, "android"],
  ["ImagePicker.launchImageLibrary", 'assetRepresentationMode: "compatible"', '$&, maxWidth: "4096"', measurePhotos, "android"],
  ["RNCImageEditor.cropImage", "displaySize: size", "displaySize: size.width", measurePhotos, "android"],
];

export async function plantFaults(
  build: Build,
  after: Remains,
  only: RegExp,
): Promise<void> {
  for (const [
    call,
    right,
    wrong,
    journey,
    platform = build.platform,
  ] of PLANTS) {
    if (platform !== build.platform || !only.test(call)) continue;
    await attempt(`${platform}: a wrong ${call} fails the run`, async () => {
      const app = new InstalledApp(build, (code) => {
        const planted =
          typeof right === "string"
            ? code.replaceAll(right, wrong)
            : code.replace(right, wrong);
        assert(planted !== code, `The bundle no longer has ${right}`);
        return planted;
      });
      const outcome = await app
        .open(journey, journey === practise ? {} : { after })
        .then(
          () => "The run passed",
          ({ message }: Error) => message,
        );
      assert(outcome.includes(call), outcome);
    });
  }
}
