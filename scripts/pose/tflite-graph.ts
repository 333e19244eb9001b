// Writes TFLite flatbuffers. Slot numbers and codes are from its schema.fbs.
import { Builder, ByteBuffer } from "flatbuffers";

export const TYPE = { float32: 0, float16: 1, int32: 2, uint8: 3 } as const;

/** Operator code, options type, version. */
const OPERATORS = {
  ADD: [0, 11, 1],
  CONV_2D: [3, 1, 1],
  DEPTHWISE_CONV_2D: [4, 2, 1],
  DEQUANTIZE: [6, 0, 3],
  LOGISTIC: [14, 0, 1],
  MUL: [18, 21, 1],
  RESIZE_BILINEAR: [23, 15, 3],
  SUB: [41, 28, 1],
  CAST: [53, 0, 1],
} as const;

export type Operator = keyof typeof OPERATORS;
export type Fields = Record<number, ["Int8" | "Int32" | "Offset", number]>;

export interface Tensor {
  readonly id: number;
  readonly shape: readonly number[];
}

interface Step {
  readonly table: number;
  readonly inputs: readonly number[];
  readonly outputs: readonly number[];
}

/** A graph under construction, empty or grown from an existing model. */
export class Graph {
  private readonly builder = new Builder(1 << 20);
  private readonly codes: number[] = [];
  private readonly buffers: number[] = [];
  private readonly tensors: number[] = [];
  private readonly steps: Step[] = [];
  private readonly baseSteps: Step[] = [];
  private readonly codeIds = new Map<Operator, number>();
  /** The tensor ids of the base model's input and outputs. */
  readonly base = { inputs: [] as number[], outputs: [] as number[] };

  constructor(base?: Uint8Array) {
    if (base) this.adopt(base);
    else this.buffers.push(this.table({}));
  }

  /** Embeds the file whole and points at its tables, so no weight changes. */
  private adopt(file: Uint8Array) {
    this.builder.prep(16, file.length);
    for (let i = file.length - 1; i >= 0; i--) this.builder.writeInt8(file[i]);
    const start = this.builder.offset();
    const bytes = new ByteBuffer(file);
    const cells = (table: number, slot: number) => {
      const field = table + bytes.__offset(table, 4 + 2 * slot);
      const length = bytes.__vector_len(field);
      return Array.from({ length }, (_, i) => bytes.__vector(field) + 4 * i);
    };
    const tables = (table: number, slot: number) =>
      cells(table, slot).map((cell) => bytes.__indirect(cell));
    const ints = (table: number, slot: number) =>
      cells(table, slot).map((cell) => bytes.readInt32(cell));
    const model = bytes.__indirect(0);
    const [subgraph] = tables(model, 2);
    this.codes.push(...tables(model, 1).map((at) => start - at));
    this.buffers.push(...tables(model, 4).map((at) => start - at));
    this.tensors.push(...tables(subgraph, 0).map((at) => start - at));
    this.base.inputs = ints(subgraph, 1);
    this.base.outputs = ints(subgraph, 2);
    for (const at of tables(subgraph, 3)) {
      const [inputs, outputs] = [ints(at, 1), ints(at, 2)];
      this.baseSteps.push({ table: start - at, inputs, outputs });
    }
  }

  private table(fields: Fields): number {
    this.builder.startObject(8);
    for (const [slot, [kind, value]] of Object.entries(fields)) {
      this.builder[`addField${kind}`](Number(slot), value, 0);
    }
    return this.builder.endObject();
  }

  private vector(
    kind: "Int32" | "Offset",
    items: readonly number[],
  ): Fields[0] {
    this.builder.startVector(4, items.length, 4);
    for (const item of [...items].reverse()) this.builder[`add${kind}`](item);
    return ["Offset", this.builder.endVector()];
  }

  private buffer(data: ArrayBufferView): number {
    const bytes = new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
    this.builder.startVector(1, bytes.length, 16);
    for (let i = bytes.length - 1; i >= 0; i--)
      this.builder.writeInt8(bytes[i]);
    const table = this.table({ 0: ["Offset", this.builder.endVector()] });
    return this.buffers.push(table) - 1;
  }

  tensor(
    shape: readonly number[],
    type: number = TYPE.float32,
    data?: ArrayBufferView,
  ): Tensor {
    const id = this.tensors.length;
    this.tensors.push(
      this.table({
        0: this.vector("Int32", shape),
        1: ["Int8", type],
        2: ["Int32", data ? this.buffer(data) : 0],
        // react-native-fast-tflite keys its output buffers by name.
        3: ["Offset", this.builder.createString(`t${id}`)],
      }),
    );
    return { id, shape };
  }

  /** Adds a step, which runs before those of the base model. */
  add(
    operator: Operator,
    from: readonly Tensor[],
    output: Tensor,
    options: Fields = {},
  ): Tensor {
    const [code, optionsType, version] = OPERATORS[operator];
    if (!this.codeIds.has(operator)) {
      this.codeIds.set(operator, this.codes.length);
      this.codes.push(
        this.table({
          0: ["Int8", code],
          2: ["Int32", version],
          3: ["Int32", code],
        }),
      );
    }
    const inputs = from.map(({ id }) => id);
    const table = this.table({
      0: ["Int32", this.codeIds.get(operator)!],
      1: this.vector("Int32", inputs),
      2: this.vector("Int32", [output.id]),
      3: ["Int8", optionsType],
      4: ["Offset", optionsType ? this.table(options) : 0],
    });
    this.steps.push({ table, inputs, outputs: [output.id] });
    return output;
  }

  /**
   * Fills `rgb` from a new input of RGBA bytes, times `scale`. The phone's
   * sampler then copies one word a pixel, where it would convert three bytes.
   */
  rgbaInput(rgb: Tensor, scale: number): Tensor {
    const shape = [...rgb.shape.slice(0, 3), 4];
    const input = this.tensor(shape, TYPE.uint8);
    const pick = Float32Array.from({ length: 12 }, (_, i) =>
      i % 5 ? 0 : scale,
    );
    this.add(
      "CONV_2D",
      [
        this.add("CAST", [input], this.tensor(shape)),
        this.tensor([3, 1, 1, 4], TYPE.float32, pick),
        this.tensor([3], TYPE.float32, new Float32Array(3)),
      ],
      rgb,
      { 1: ["Int32", 1], 2: ["Int32", 1] },
    );
    return input;
  }

  /** The model file, without the steps that these outputs do not need. */
  finish(input: number, outputs: readonly number[]): Uint8Array {
    const needed = new Set(outputs);
    const kept: number[] = [];
    for (const step of [...this.steps, ...this.baseSteps].reverse()) {
      if (!step.outputs.some((id) => needed.has(id))) continue;
      step.inputs.forEach((id) => needed.add(id));
      kept.unshift(step.table);
    }
    const subgraph = this.table({
      0: this.vector("Offset", this.tensors),
      1: this.vector("Int32", [input]),
      2: this.vector("Int32", outputs),
      3: this.vector("Offset", kept),
      4: ["Offset", this.builder.createString("main")],
    });
    const model = this.table({
      0: ["Int32", 3],
      1: this.vector("Offset", this.codes),
      2: this.vector("Offset", [subgraph]),
      4: this.vector("Offset", this.buffers),
    });
    this.builder.finish(model, "TFL3");
    return this.builder.asUint8Array();
  }
}
