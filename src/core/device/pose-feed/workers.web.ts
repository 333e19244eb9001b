import { transfer, wrap } from "comlink";
import type { Opinion } from "@/core/pose/opinion";
import type { AdviserWorker } from "./adviser-worker.web";
import type { FrameWorker, Job } from "./frame-worker.web";
import type { Report } from "./use-delivery";

export type Analyse = (job: Omit<Job, "opinion">) => Promise<Report>;

/** Outlives the screen, so that measuring goes on without a network. */
let started: Promise<Analyse> | null = null;

async function start(): Promise<Analyse> {
  const workers = [
    new Worker(new URL("./frame-worker.web.ts", import.meta.url)),
    new Worker(new URL("./adviser-worker.web.ts", import.meta.url)),
  ];
  const frames = wrap<FrameWorker>(workers[0]);
  const adviser = wrap<AdviserWorker>(workers[1]);
  let opinion: Opinion | null = null;
  let failure: Error | null = null;
  let abort: (error: Error) => void = () => {};

  function fail(cause: unknown) {
    if (failure) return;
    failure = new Error("The pose model stopped", { cause });
    started = null;
    workers.forEach((worker) => worker.terminate());
    abort(failure);
  }

  /** A call to a dead worker never settles, so a failure rejects it here. */
  const guarded = <T>(call: () => Promise<T>) =>
    new Promise<T>((resolve, reject) => {
      abort = reject;
      if (failure) reject(failure);
      else call().then(resolve, fail);
    });

  workers.forEach((worker) => worker.addEventListener("error", fail));
  await guarded(() => Promise.all([frames.ready(), adviser.ready()]));

  // The last frame of one mount may still be under way when the next starts.
  let queue: Promise<unknown> = Promise.resolve();
  return async (job) => {
    const turn = () =>
      guarded(() =>
        frames.analyse(transfer({ ...job, opinion }, [job.picture])),
      );
    const done = queue.then(turn);
    queue = done;
    const { report, question } = await done;
    if (question)
      adviser.consider(question).then((answer) => (opinion = answer), fail);
    return report;
  };
}

/** Loads the models once, or again after a failure. */
export function poseWorkers(): Promise<Analyse> {
  return (started ??= start());
}
