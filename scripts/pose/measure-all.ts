// Measures many files on a pool of child processes.
import { fork } from "node:child_process";
import { readdirSync, statSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";
import { isMedia } from "./frames";
import {
  DEFAULT_SPEED,
  type DeviceSpeed,
  type Measurement,
} from "./measure-file";

export type Measurer = "app" | "peer";

export interface MeasureJob {
  readonly file: string;
  readonly speed: DeviceSpeed;
}

interface MeasureOptions {
  readonly jobs: number;
  readonly measurer: Measurer;
  readonly speed?: DeviceSpeed;
}

const TSCONFIG = path.join(__dirname, "../../tsconfig.json");

/** Each process holds both models, about 300 MB. */
export const DEFAULT_JOBS = Math.min(8, availableParallelism());

/** A folder stands for the images and videos in it, at any depth. */
export function filesIn(target: string): string[] {
  if (!statSync(target, { throwIfNoEntry: false })?.isDirectory())
    return [target];
  return readdirSync(target, { withFileTypes: true })
    .filter(
      (entry) =>
        !entry.name.startsWith(".") &&
        (entry.isDirectory() || isMedia(entry.name)),
    )
    .map((entry) => path.join(target, entry.name))
    .sort()
    .flatMap(filesIn);
}

/** Measures over several processes, and reports in the files' order. */
export async function measureAll(
  files: readonly string[],
  { jobs, measurer, speed = DEFAULT_SPEED }: MeasureOptions,
  report: (measurement: Measurement) => void,
): Promise<void> {
  const done: Measurement[] = [];
  let taken = 0;
  let reported = 0;

  async function work() {
    const child = fork(path.join(__dirname, "measure-worker.ts"), [measurer], {
      env: { ...process.env, TSX_TSCONFIG_PATH: TSCONFIG },
    });
    const measure = (file: string) =>
      new Promise<Measurement>((resolve, reject) => {
        child.removeAllListeners("exit");
        child.once("exit", () =>
          reject(new Error(`Measuring stopped at ${file}`)),
        );
        child
          .once("message", resolve)
          .send({ file, speed } satisfies MeasureJob);
      });
    while (taken < files.length) {
      const index = taken++;
      done[index] = await measure(files[index]);
      while (done[reported]) report(done[reported++]);
    }
    child.disconnect();
  }

  await Promise.all(Array.from({ length: Math.min(jobs, files.length) }, work));
}
