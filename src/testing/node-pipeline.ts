// The app's pose pipeline in Node, for tests, benchmarks and `measure`.
import { readFileSync } from "node:fs";
import path from "node:path";
import type { DetectedHold, LiveSample } from "@/core/pose/live-sample";
import {
  acceptVerification,
  analyseFrame,
  createPipeline,
  type PipelineOutput,
} from "@/core/pose/pipeline";
import { frameFromRgba, type RgbaImage } from "@/core/pose/pose-frame";
import {
  decodeVerification,
  type VerifyRequest,
} from "@/core/pose/verification/verification";
import { loadInNode } from "./litert-in-node";

const MODELS = path.join(__dirname, "../../assets/models");
export const MODEL_FILES = {
  moveNet: path.join(MODELS, "movenet-lightning.tflite"),
  blazePose: path.join(MODELS, "blazepose-heavy.tflite"),
};

/** How long BlazePose takes in a desktop browser. */
export const DEFAULT_VERIFY_MS = 190;

export type Models = Record<
  keyof typeof MODEL_FILES,
  (input: Int32Array) => Float32Array[]
>;

/** A still picture gives a model the very same input again, which need not be run. */
export function skipRepeats(run: Models["moveNet"]): Models["moveNet"] {
  let lastInput = Buffer.alloc(0);
  let lastOutput: Float32Array[] = [];
  return (input) => {
    const bytes = Buffer.from(input.buffer);
    if (!bytes.equals(lastInput))
      [lastInput, lastOutput] = [Buffer.from(bytes), run(input)];
    return lastOutput;
  };
}

export async function loadModels(): Promise<Models> {
  const load = async (file: string) => {
    const { run } = await loadInNode(readFileSync(file));
    return (input: Int32Array) => run(new Uint8Array(input.buffer));
  };
  return {
    moveNet: await load(MODEL_FILES.moveNet),
    blazePose: await load(MODEL_FILES.blazePose),
  };
}

export interface NodePipeline {
  readonly analyse: (picture: RgbaImage, timestampMs: number) => LiveSample;
  /** Waits for the holds that are being checked, as Stop does. Returns the best. */
  readonly finish: () => DetectedHold | null;
}

/**
 * A cold pipeline. BlazePose takes `verifyMs` on the frames' clock, so results do
 * not depend on the machine's speed.
 */
export function startPipeline(
  models: Models,
  verifyMs = DEFAULT_VERIFY_MS,
): NodePipeline {
  const pipeline = createPipeline<true>(1);
  const holds = new Map<number, DetectedHold>();
  let running: { request: VerifyRequest; doneAtMs: number } | null = null;
  let isVerifyingHold = false;

  function handle({ report, request }: PipelineOutput<true>, nowMs: number) {
    for (const { hold } of report.holds) holds.set(hold.id, hold);
    isVerifyingHold = report.isVerifyingHold;
    if (request) running = { request, doneAtMs: nowMs + verifyMs };
    return report.sample;
  }

  function verify({ request, doneAtMs }: NonNullable<typeof running>) {
    const result = decodeVerification(request, models.blazePose(request.input));
    running = null;
    handle(acceptVerification(pipeline, result), doneAtMs);
  }

  return {
    analyse(picture, timestampMs) {
      while (running && running.doneAtMs <= timestampMs) verify(running);
      const frame = frameFromRgba(picture, timestampMs, "file");
      const output = analyseFrame<true>(
        pipeline,
        frame,
        models.moveNet,
        () => true,
      );
      return handle(output, timestampMs)!;
    },
    finish() {
      while (running && isVerifyingHold) verify(running);
      return (
        [...holds.values()].sort((a, b) => b.angleDeg - a.angleDeg)[0] ?? null
      );
    },
  };
}
