// Runs .tflite models in Node, on the same LiteRT.js as the browser build.
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { compileFunction } from "node:vm";
import { loadAndCompile, loadLiteRt, Tensor } from "@litertjs/core";

export interface NodeModel {
  readonly input: { readonly shape: number[]; readonly dtype: string };
  /** Synchronous, as on a phone. */
  readonly run: (input: Uint8Array | Float32Array) => Float32Array[];
}

/** Below its promises, LiteRT.js computes synchronously on the CPU. */
interface CompiledInternals {
  liteRtCompiledModel: {
    run(signature: number, inputs: unknown[]): Tensor["liteRtTensorBuffer"][];
  };
}

type WasmFactory = (settings: object) => unknown;

/** LiteRT.js loads its wasm with `importScripts`, which Node lacks. */
function importScripts(file: string) {
  const script = compileFunction(
    `${readFileSync(file, "utf8")};return ModuleFactory`,
    ["require", "__dirname", "__filename"],
  ) as (...scope: unknown[]) => WasmFactory;
  const factory = script(createRequire(file), path.dirname(file), file);
  const wasmBinary = readFileSync(file.replace(/\.js$/, ".wasm"));
  const ModuleFactory: WasmFactory = (settings) =>
    factory({ ...settings, wasmBinary, printErr() {} });
  Object.assign(globalThis, { ModuleFactory });
}

let runtime: Promise<unknown> | undefined;

function startRuntime() {
  // It asks for a GPU as it starts, and warns if it cannot even ask.
  const noGpu = {
    gpu: {
      requestAdapter: () => ({
        limits: {},
        features: new Set(),
        requestDevice: () => null,
      }),
    },
  };
  Object.assign(globalThis, { self: globalThis, importScripts });
  Object.defineProperty(globalThis, "navigator", {
    value: { ...globalThis.navigator, ...noGpu },
    configurable: true,
  });
  return loadLiteRt(
    path.join(__dirname, "../../node_modules/@litertjs/core/wasm"),
  );
}

export async function loadInNode(file: Uint8Array): Promise<NodeModel> {
  await (runtime ??= startRuntime());
  const model = await loadAndCompile(new Uint8Array(file), {
    accelerator: "wasm",
  });
  const { liteRtCompiledModel } = model as unknown as CompiledInternals;
  const [details] = model.getInputDetails();
  const shape = [...details.shape];
  return {
    input: { shape, dtype: details.dtype },
    run(data) {
      const input = new Tensor(data as Uint8Array<ArrayBuffer>, shape);
      const outputs = liteRtCompiledModel
        .run(0, [input.liteRtTensorBuffer])
        .map((buffer) => new Tensor(buffer));
      const values = outputs.map((out) => out.toTypedArray() as Float32Array);
      [input, ...outputs].forEach((tensor) => tensor.delete());
      return values;
    },
  };
}
