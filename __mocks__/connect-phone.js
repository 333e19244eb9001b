// Connects Jest's React Native to the fake phone.
const { basename } = require("node:path");
const { disk } = require("@/testing/phone/fake-disk");
const { phone } = require("@/testing/phone/fake-phone");
const { nativeFake } = require("@/testing/phone/native-fakes");

// React Native reads this as it loads.
global.__turboModuleProxy = nativeFake;
const { AppState, Dimensions, Image, Platform } = require("react-native");

const follow = (object, key, get) =>
  Object.defineProperty(object, key, { get, configurable: true });

const constants = { ...Platform.constants, Manufacturer: "Acme", Model: "One" };
follow(Platform, "constants", () => ({ ...constants, Release: phone.release }));
follow(Platform, "OS", () => phone.os);
follow(Platform, "Version", () => phone.apiLevel || phone.release);

follow(AppState, "currentState", () => phone.appState);
AppState.addEventListener = (event, listener) =>
  event === "change" ? phone.onAppState(listener) : { remove() {} };

phone.screenIsWide = () => {
  const { width, height } = Dimensions.get("window");
  return width > height;
};

/** As in a release build: a file in the iOS bundle, a resource name on Android. */
Image.resolveAssetSource = (asset) => {
  if (typeof asset !== "string") return asset;
  const name = `assets_models_${basename(asset, ".tflite").replace(/\W/g, "")}`;
  disk.resources.set(asset, asset).set(`${name}.tflite`, asset);
  return { uri: phone.os === "ios" ? `file://${asset}` : name };
};
