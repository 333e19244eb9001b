// Real Skia, through CanvasKit, so that what the app draws off screen is real.
Symbol.dispose ??= Symbol("Symbol.dispose");
const { readFileSync } = require("node:fs");
const { View } = require("react-native");
const {
  JsiSkApi,
} = require("@shopify/react-native-skia/lib/commonjs/skia/web");
const types = require("@shopify/react-native-skia/lib/commonjs/skia/types");

const Skia = {};

beforeAll(async () => {
  const canvasKit = await require("canvaskit-wasm/bin/full/canvaskit")({});
  Object.assign(Skia, JsiSkApi(canvasKit));
});

module.exports = {
  ...types,
  Skia,
  SkiaPictureView: View,
  loadData: async (path, open) =>
    open(Skia.Data.fromBytes(new Uint8Array(readFileSync(path)))),
};
