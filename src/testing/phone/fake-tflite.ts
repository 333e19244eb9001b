// react-native-fast-tflite. Follows HybridTfliteModel.cpp and the asset loaders,
// and runs the real file.
import { loadInNode, type NodeModel } from "@/testing/litert-in-node";
import { disk, pathOf } from "./fake-disk";
import { phone } from "./fake-phone";

export const fakeTflite = {
  load: (file: Buffer): Promise<NodeModel> => loadInNode(file),
  /** A run in the background ends when this does. */
  runTime: (): Promise<unknown> => Promise.resolve(),
};

/** `createModel` is synchronous and LiteRT.js is not, so a file is compiled as it is read. */
const compiled = new WeakMap<ArrayBuffer, ReturnType<typeof interpreter>>();

function interpreter(model: NodeModel, path: string) {
  const { shape, dtype } = model.input;
  const input = new Uint8Array(shape.reduce((a, b) => a * b));
  let outputs: Float32Array[] | undefined;
  let busy = false;

  function copyIn(buffers: ArrayBuffer[]) {
    if (busy) throw new Error("A model was run from two threads at once");
    if (buffers.length !== 1) throw new Error("TFLite: wrong input array size");
    // The library ignores a wrongly sized input, and runs on the last one.
    if (buffers[0].byteLength === input.length)
      input.set(new Uint8Array(buffers[0]));
  }

  function invoke() {
    phone.step(`tflite.run ${path}`);
    const values = model.run(input);
    // The same buffers come back from every call.
    outputs ??= values.map((output) => output.slice());
    outputs.forEach((output, i) => output.set(values[i]));
    return outputs.map((output) => output.buffer);
  }

  return {
    inputs: [{ name: "input", dataType: dtype, shape }],
    runSync(buffers: ArrayBuffer[]) {
      copyIn(buffers);
      return invoke();
    },
    async run(buffers: ArrayBuffer[]) {
      copyIn(buffers);
      busy = true;
      await fakeTflite.runTime();
      busy = false;
      return invoke();
    },
  };
}

export const AssetLoader = {
  async loadAsset(url: string): Promise<ArrayBuffer> {
    if (!url.startsWith("file://")) throw new Error(`no protocol: ${url}`);
    const path = pathOf(url);
    phone.step(`tflite.load ${path}`);
    const model = await fakeTflite.load(disk.read(path));
    const data = new ArrayBuffer(0);
    compiled.set(data, interpreter(model, path));
    return data;
  },
};

export const TfliteModule = {
  createModel(data: ArrayBuffer, delegates: string[]) {
    // As in TfliteHelpers.cpp. The Podfile does not enable Core ML.
    const built = phone.os === "android" ? ["nnapi", "android-gpu"] : [];
    const absent = delegates.find((delegate) => !built.includes(delegate));
    if (absent) throw new Error(`The ${absent} delegate is not supported`);
    return compiled.get(data);
  },
};
