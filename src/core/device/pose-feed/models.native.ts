// Loads both pose models on a phone, with react-native-fast-tflite.
import blazePoseAsset from "@assets/models/blazepose-heavy.tflite";
import moveNetAsset from "@assets/models/movenet-lightning.tflite";
import {
  CachesDirectoryPath,
  copyFileRes,
  unlink,
} from "@dr.pogodin/react-native-fs";
import PQueue from "p-queue";
import { Image } from "react-native";
import {
  loadTensorflowModel,
  type TfliteModel,
} from "react-native-fast-tflite";
import { logError } from "@/core/log/error-log";
import { BLAZEPOSE_SIDE } from "@/core/pose/models/blazepose";
import { MOVENET_SIDE } from "@/core/pose/models/movenet";
import {
  decodeVerification,
  type Verification,
  type VerifyRequest,
} from "@/core/pose/verification/verification";
import { recordVerifyTime } from "./status";

export interface Models {
  /** For the camera's thread alone. */
  readonly moveNet: TfliteModel;
  /** Runs BlazePose on a background thread. */
  readonly verify: (request: VerifyRequest) => Promise<Verification>;
}

// Both models run on the CPU. fast-tflite passes on a delegate that failed to
// start without checking it, and a crash in native code leaves no way back.
async function open(asset: BundledAsset): Promise<TfliteModel> {
  const { uri } = Image.resolveAssetSource(asset as number);
  if (/^\w+:/.test(uri)) return loadTensorflowModel({ url: uri }, []);
  // In an Android release the asset is a bare resource name, which the library cannot open.
  const copy = `${CachesDirectoryPath}/${uri}.tflite`;
  await copyFileRes(`${uri}.tflite`, copy);
  return loadTensorflowModel({ url: `file://${copy}` }, []).finally(
    () =>
      void unlink(copy).catch((error: unknown) =>
        logError("pose.removeModelCopy", error),
      ),
  );
}

/** The library would run on stale data, silently, if the input's size were wrong. */
async function load(asset: BundledAsset, side: number): Promise<TfliteModel> {
  const model = await open(asset);
  const { dataType, shape } = model.inputs[0];
  if (dataType !== "uint8" || shape.join() !== `1,${side},${side},4`) {
    throw new Error(`A pose model takes ${dataType} ${shape.join("x")}`);
  }
  return model;
}

export function asFloats(outputs: readonly ArrayBuffer[]): Float32Array[] {
  "worklet";
  return outputs.map((buffer) => new Float32Array(buffer));
}

/** Creating a model blocks the JS thread, so the screen is drawn first. */
function afterNextPaint(): Promise<void> {
  return new Promise((resolve) =>
    requestAnimationFrame(() => setTimeout(resolve)),
  );
}

async function loadBoth(): Promise<Models> {
  await afterNextPaint();
  const moveNet = await load(moveNetAsset, MOVENET_SIDE);
  await afterNextPaint();
  const blazePose = await load(blazePoseAsset, BLAZEPOSE_SIDE);
  // A model has no lock and reuses its outputs, so requests run one at a time.
  const queue = new PQueue({ concurrency: 1 });
  return {
    moveNet,
    verify: (request) =>
      queue.add(async () => {
        const startMs = performance.now();
        const input = request.input.buffer as ArrayBuffer;
        const outputs = asFloats(await blazePose.run([input]));
        recordVerifyTime(performance.now() - startMs);
        return decodeVerification(request, outputs);
      }),
  };
}

let loading: Promise<Models> | null = null;

/** Loads the models once, or again after a failure. */
export function poseModels(): Promise<Models> {
  loading ??= loadBoth().catch((error: unknown) => {
    loading = null;
    throw error;
  });
  return loading;
}
