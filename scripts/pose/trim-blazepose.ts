// Edits BlazePose's TFLite graph down to what the app feeds it and reads from it.
import { Graph } from "./tflite-graph";

/** BlazePose with an RGBA input, and without its mask and 3D outputs. */
export function trimBlazePose(original: Uint8Array): Uint8Array {
  const graph = new Graph(original);
  const rgb = { id: graph.base.inputs[0], shape: [1, 256, 256, 3] };
  const [landmarks, presence, , heatmaps] = graph.base.outputs;
  const input = graph.rgbaInput(rgb, 1 / 255);
  return graph.finish(input.id, [landmarks, presence, heatmaps]);
}
