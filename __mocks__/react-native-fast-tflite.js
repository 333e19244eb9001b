// Follows HybridTfliteModel.cpp and the asset loaders, and runs the real file.
const { readFileSync } = require("node:fs");
const { basename } = require("node:path");
const { Image, Platform } = require("react-native");
const { disk } = require("@/testing/phone/fake-disk");
const { phone } = require("@/testing/phone/fake-phone");

const { nativeObject } = require("@/testing/phone/worklet-runtime");

/** As in a release build: a file in the iOS bundle, a resource name on Android. */
Image.resolveAssetSource = (asset) => {
  if (typeof asset !== "string") return asset;
  if (Platform.OS === "ios") return { uri: `file://${asset}` };
  const uri = `assets_models_${basename(asset, ".tflite").replace(/\W/g, "")}`;
  disk.resources.set(`${uri}.tflite`, asset);
  return { uri };
};

exports.loadTensorflowModel = async ({ url }, delegates) => {
  if (!Array.isArray(delegates)) throw new Error("Delegates are required");
  if (!url.startsWith("file://")) throw new Error(`no protocol: ${url}`);
  const path = url.slice("file://".length);
  phone.step(`tflite.load ${path}`);
  const { loadInNode } = require("@/testing/litert-in-node");
  const model = await loadInNode(disk.files.get(path) ?? readFileSync(path));
  const { shape, dtype } = model.input;
  const input = new Uint8Array(shape.reduce((a, b) => a * b));
  let outputs;
  let busy = false;

  function copyIn([buffer]) {
    if (busy) throw new Error("A model was run from two threads at once");
    // The library ignores a wrongly sized input, and runs on the last one.
    if (buffer.byteLength === input.length) input.set(new Uint8Array(buffer));
  }

  function invoke() {
    phone.step(`tflite.run ${path}`);
    const values = model.run(input);
    // The same buffers come back from every call.
    outputs ??= values;
    outputs.forEach((output, i) => output.set(values[i]));
    return outputs.map((output) => output.buffer);
  }

  return nativeObject({
    delegates,
    inputs: [{ name: "input", dataType: dtype, shape }],
    runSync(buffers) {
      copyIn(buffers);
      return invoke();
    },
    async run(buffers) {
      copyIn(buffers);
      busy = true;
      await null;
      busy = false;
      return invoke();
    },
  });
};
