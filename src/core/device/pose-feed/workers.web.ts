// Starts the browser's two pose workers, and passes messages between them.
import { transfer, wrap } from "comlink";
import PQueue from "p-queue";
import type { VerifyRequest } from "@/core/pose/verification/verification";
import type { FrameJob, FrameWorker, WorkerOutput } from "./frame-worker.web";
import { recordVerifyTime } from "./status";
import { type Delivery, nextHoldId } from "./use-delivery";
import type { VerifierWorker } from "./verifier-worker.web";

/** Resolves when the frame worker is free again. */
export type Analyse = (job: FrameJob, delivery: Delivery) => Promise<void>;

/** Outlives the screen, so that measuring goes on without a network. */
let started: Promise<Analyse> | null = null;

async function start(): Promise<Analyse> {
  const workers = [
    new Worker(new URL("./frame-worker.web.ts", import.meta.url)),
    new Worker(new URL("./verifier-worker.web.ts", import.meta.url)),
  ];
  const frames = wrap<FrameWorker>(workers[0]);
  const verifier = wrap<VerifierWorker>(workers[1]);
  const failure = new AbortController();

  function fail(cause: unknown): void {
    if (failure.signal.aborted) return;
    started = null;
    workers.forEach((worker) => worker.terminate());
    failure.abort(new Error("The pose model stopped", { cause }));
  }

  // A call to a dead worker never settles, so one failure rejects every call.
  function createQueue() {
    const queue = new PQueue({ concurrency: 1 });
    return <T>(call: () => Promise<T>) =>
      queue.add(call, { signal: failure.signal }).catch((error: unknown) => {
        fail(error);
        throw failure.signal.reason;
      });
  }
  const callFrames = createQueue();
  const callVerifier = createQueue();

  async function verify(request: VerifyRequest, delivery: Delivery) {
    const startMs = performance.now();
    const result = await callVerifier(() => verifier.verify(request));
    recordVerifyTime(performance.now() - startMs);
    handle(await callFrames(() => frames.accept(result)), delivery);
  }

  function handle({ report, request }: WorkerOutput, delivery: Delivery) {
    // In a later task, so that the worker has its next frame before the screen draws this one.
    setTimeout(() => delivery.deliver(report));
    if (request) verify(request, delivery).catch(delivery.fail);
  }

  for (const worker of workers)
    worker.addEventListener("error", ({ message }) =>
      fail(message ?? "A worker's script did not load"),
    );
  await Promise.all([
    callFrames(() => frames.start(nextHoldId())),
    callVerifier(() => verifier.ready()),
  ]);
  return async (job, delivery) =>
    handle(
      await callFrames(() => frames.analyse(transfer(job, [job.videoFrame]))),
      delivery,
    );
}

/** Loads the models once, or again after a failure. */
export function poseWorkers(): Promise<Analyse> {
  return (started ??= start());
}
