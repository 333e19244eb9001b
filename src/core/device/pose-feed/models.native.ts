import blazePoseAsset from "@assets/models/blazepose-heavy.tflite";
import moveNetAsset from "@assets/models/movenet-lightning.tflite";
import {
  CachesDirectoryPath,
  copyFileRes,
  unlink,
} from "@dr.pogodin/react-native-fs";
import { Image } from "react-native";
import {
  loadTensorflowModel,
  type TfliteModel,
} from "react-native-fast-tflite";
import { BLAZEPOSE_SIDE } from "@/core/pose/blazepose";
import { MOVENET_SIDE } from "@/core/pose/movenet";
import { formOpinion, type Opinion, type Question } from "@/core/pose/opinion";

export interface Models {
  /** For the camera's thread alone. */
  readonly moveNet: TfliteModel;
  /** Runs BlazePose on a background thread. */
  readonly consider: (question: Question) => Promise<Opinion>;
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
    () => void unlink(copy).catch(() => {}),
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

async function loadBoth(): Promise<Models> {
  const moveNet = await load(moveNetAsset, MOVENET_SIDE);
  const blazePose = await load(blazePoseAsset, BLAZEPOSE_SIDE);
  // A model has no lock and reuses its outputs, so questions take turns.
  let queue: Promise<unknown> = Promise.resolve();
  return {
    moveNet,
    consider(question) {
      const opinion = queue.then(async () => {
        const outputs = await blazePose.run([
          question.input.buffer as ArrayBuffer,
        ]);
        return formOpinion(question, asFloats(outputs));
      });
      queue = opinion.catch(() => {});
      return opinion;
    },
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
