// Rewrites MoveNet's TensorFlow.js graph as a TFLite model that ends at its heatmaps.
import { type Fields, Graph, type Tensor, TYPE } from "./tflite-graph";

interface GraphNode {
  readonly name: string;
  readonly op: string;
  readonly input: readonly string[];
  readonly attr: {
    readonly strides: { list: { i: string[] } };
    readonly fused_ops?: { list: { s?: string[] } };
    readonly half_pixel_centers: { b: boolean };
  };
}

/** The parts of a TensorFlow.js graph model that MoveNet uses. */
export interface TfjsModel {
  readonly modelTopology: { readonly node: readonly GraphNode[] };
  readonly weightsManifest: readonly {
    weights: { name: string; shape: number[]; dtype: string }[];
  }[];
}

interface Weight {
  readonly shape: readonly number[];
  /** Floats are half precision, and are copied bit for bit. */
  readonly data: Uint16Array | Int32Array;
}

/** Centre map, heatmaps, regression from the centre, and offsets in a cell. */
const HEADS = [
  "/Sigmoid_1",
  "/Sigmoid",
  "kpt_regress_0/conv2d_6/BiasAdd",
  "kpt_offset_0/conv2d_7/BiasAdd",
];
const ARITHMETIC = { AddV2: "ADD", Sub: "SUB", Mul: "MUL" } as const;
const ACTIVATIONS: Record<string, number> = { Relu: 1, Relu6: 3 };

function readWeights(model: TfjsModel, file: Uint8Array) {
  const weights = new Map<string, Weight>();
  let at = 0;
  for (const { name, shape, dtype } of model.weightsManifest[0].weights) {
    const Type = dtype === "int32" ? Int32Array : Uint16Array;
    const end = at + shape.reduce((a, b) => a * b, Type.BYTES_PER_ELEMENT);
    const { buffer } = new Uint8Array(file.subarray(at, end));
    weights.set(name, { shape, data: new Type(buffer) });
    at = end;
  }
  return weights;
}

function constant(graph: Graph, { shape, data }: Weight): Tensor {
  const halves = graph.tensor(shape, TYPE.float16, data);
  return graph.add("DEQUANTIZE", [halves], graph.tensor(shape));
}

function convolution(
  graph: Graph,
  node: GraphNode,
  x: Tensor,
  kernel: Weight,
  bias?: Weight,
): Tensor {
  const [height, width, inputs, outputs] = kernel.shape;
  const depthwise = node.op.includes("Depthwise");
  const channels = depthwise ? inputs * outputs : outputs;
  const stride = Number(node.attr.strides.list.i[1]);
  const activation =
    ACTIVATIONS[atob(node.attr.fused_ops?.list.s?.at(-1) ?? "")] ?? 0;
  const taps = height * width * inputs;
  const filter = depthwise
    ? { shape: [1, height, width, channels], data: kernel.data }
    : {
        // TFLite wants the output channel first, where TensorFlow has it last.
        shape: [outputs, height, width, inputs],
        data: kernel.data.map(
          (_, i) => kernel.data[(i % taps) * outputs + Math.floor(i / taps)],
        ),
      };
  const options: Fields = depthwise
    ? { 3: ["Int32", outputs], 4: ["Int8", activation] }
    : { 3: ["Int8", activation] };
  const side = Math.ceil(x.shape[1] / stride);
  const zeros = { shape: [channels], data: new Uint16Array(channels) };
  return graph.add(
    depthwise ? "DEPTHWISE_CONV_2D" : "CONV_2D",
    [x, constant(graph, filter), constant(graph, bias ?? zeros)],
    graph.tensor([1, side, side, channels]),
    { 1: ["Int32", stride], 2: ["Int32", stride], ...options },
  );
}

/** MoveNet as a .tflite file that stops before its decoder, as we have our own. */
export function convertMoveNet(
  model: TfjsModel,
  weightFile: Uint8Array,
  side: number,
): Uint8Array {
  const graph = new Graph();
  const weights = readWeights(model, weightFile);
  const nodes = model.modelTopology.node;
  const rgb = graph.tensor([1, side, side, 3]);
  const input = graph.rgbaInput(rgb, 1);
  const converted = new Map<string, Tensor>();

  function tensorOf(name: string): Tensor {
    if (!converted.has(name)) {
      converted.set(name, convert(nodes.find((node) => node.name === name)!));
    }
    return converted.get(name)!;
  }

  function convert(node: GraphNode): Tensor {
    const { name, op } = node;
    if (op === "Const") return constant(graph, weights.get(name)!);
    // Everything up to this node only casts the picture to floats.
    if (name.endsWith("/stack")) return rgb;
    const x = tensorOf(node.input[0]);
    const weight = (i: number) => weights.get(node.input[i]);
    if (op.includes("Conv2"))
      return convolution(graph, node, x, weight(1)!, weight(2));
    if (op === "Sigmoid")
      return graph.add("LOGISTIC", [x], graph.tensor(x.shape));
    if (op === "AddV2" || op === "Sub" || op === "Mul") {
      const y = tensorOf(node.input[1]);
      const { shape } = x.shape.length >= y.shape.length ? x : y;
      return graph.add(ARITHMETIC[op], [x, y], graph.tensor(shape));
    }
    if (op === "ResizeBilinear") {
      const { data } = weight(1)!;
      return graph.add(
        "RESIZE_BILINEAR",
        [x, graph.tensor([2], TYPE.int32, data)],
        graph.tensor([1, ...data, x.shape[3]]),
        { 3: ["Int8", Number(node.attr.half_pixel_centers.b)] },
      );
    }
    throw new Error(`MoveNet has an operator that we cannot convert: ${op}`);
  }

  const heads = HEADS.map(
    (end) => tensorOf(nodes.find(({ name }) => name.endsWith(end))!.name).id,
  );
  return graph.finish(input.id, heads);
}
