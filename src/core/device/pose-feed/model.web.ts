// Runs a .tflite model in the browser, with LiteRT.js on WebAssembly.
import { loadAndCompile, loadLiteRt, Tensor } from "@litertjs/core";

export type RunModel = (input: Int32Array) => Promise<Float32Array[]>;

/** Starts LiteRT.js in this worker with its one model. */
export async function loadModel(asset: BundledAsset): Promise<RunModel> {
  const folder = new URL("litert/", location.href).href;
  // Otherwise it looks for its wasm beside the worker's own script.
  Object.assign(self, {
    Module: { locateFile: (file: string) => folder + file },
  });
  const [file] = await Promise.all([
    fetch(String(asset)).then((response) => response.arrayBuffer()),
    loadLiteRt(folder),
  ]);
  const model = await loadAndCompile(new Uint8Array(file), {
    accelerator: "wasm",
  });
  const { shape } = model.getInputDetails()[0];
  return async (words) => {
    const input = new Tensor(
      new Uint8Array(words.buffer as ArrayBuffer),
      shape,
    );
    const outputs = await model.run([input]);
    const values = outputs.map(
      (output) => output.toTypedArray() as Float32Array,
    );
    [input, ...outputs].forEach((tensor) => tensor.delete());
    return values;
  };
}
